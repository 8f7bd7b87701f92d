import pytest

from braid.errors import ErrorCode, GatewayError
from tests.support.gateway_requests import (
    build_account,
    build_headers,
    build_send_request,
    build_server,
    get_error_code,
    post_send,
    post_sync,
)

TWO_PER_HOUR = "2 per hour"
PROXY_NETWORK = "192.0.2.0/24"


def guess_passwords(client, count=2, **account_overrides):
    for index in range(count):
        post_sync(client, build_account(secret=f"guess-{index}", **account_overrides))


def look_up_domain(client, forwarded_for):
    return client.get("/discovery/gmail.com", headers={"X-Forwarded-For": forwarded_for})


class TestFailedLogins:
    @pytest.fixture
    def client(self, start_gateway):
        return start_gateway(failed_logins_per_account=TWO_PER_HOUR)

    def test_guess_past_the_limit_never_reaches_the_server(self, client, backend):
        guess_passwords(client)

        assert (get_error_code(post_sync(client)), len(backend.logins)) == ("rate_limited", 2)

    def test_limit_ignores_the_spelling_of_the_login(self, client):
        guess_passwords(
            client, username="ADA@example.test", incoming=build_server("IMAP.example.test.")
        )

        assert get_error_code(post_sync(client)) == "rate_limited"

    def test_guesses_do_not_lock_out_an_accepted_password(self, client):
        post_sync(client)
        guess_passwords(client)

        assert post_sync(client).status_code == 200

    def test_password_accepted_by_one_host_is_not_exempt_at_another(self, client):
        post_sync(client, build_account(incoming=build_server("imap.other.test")))
        guess_passwords(client)

        assert get_error_code(post_sync(client)) == "rate_limited"

    def test_operation_that_may_skip_the_login_grants_no_exemption(self, client):
        body = {"actions": [{"kind": "create_mailbox", "name": "A"}]}
        client.post("/mail/actions", json=body, headers=build_headers())
        guess_passwords(client)

        assert get_error_code(post_sync(client)) == "rate_limited"

    def test_repeated_outdated_password_counts_once(self, client):
        for _ in range(3):
            guess_passwords(client, count=1)

        assert post_sync(client).status_code == 200

    def test_expired_access_tokens_are_not_counted(self, client):
        guess_passwords(client, auth_type="OAUTH")

        assert post_sync(client, build_account(auth_type="OAUTH")).status_code == 200

    def test_timeouts_are_not_counted(self, client, backend):
        backend.fail_with(GatewayError(ErrorCode.TIMEOUT, "No response."))
        guess_passwords(client)
        backend.recover()

        assert post_sync(client).status_code == 200

    def test_other_accounts_are_unaffected(self, client):
        guess_passwords(client, username="other@example.test")

        assert post_sync(client).status_code == 200

    def test_smtp_guesses_are_limited(self, client):
        for index in range(2):
            post_send(client, account=build_account(secret=f"guess-{index}"))

        assert get_error_code(post_send(client)) == "rate_limited"

    def test_client_is_limited_across_accounts(self, start_gateway):
        client = start_gateway(failed_logins_per_client=TWO_PER_HOUR)
        guess_passwords(client, username="other@example.test")

        assert get_error_code(post_sync(client)) == "rate_limited"

    def test_limit_holds_while_redis_is_down(self, start_gateway, closed_port):
        redis_url = f"redis://127.0.0.1:{closed_port}"
        client = start_gateway(failed_logins_per_account=TWO_PER_HOUR, redis_url=redis_url)
        guess_passwords(client)

        assert get_error_code(post_sync(client)) == "rate_limited"


class TestSends:
    @pytest.mark.parametrize("setting", ["sends_per_account", "sends_per_client"])
    def test_send_past_the_limit_is_refused(self, start_gateway, setting):
        client = start_gateway(**{setting: TWO_PER_HOUR})

        assert [post_send(client).status_code for _ in range(3)] == [200, 200, 429]

    def test_wrong_passwords_do_not_use_the_account_quota(self, start_gateway):
        client = start_gateway(sends_per_account="1 per hour")
        post_send(client, account=build_account(secret="wrong"))

        assert post_send(client).status_code == 200

    def test_retry_of_a_delivered_message_is_not_limited(self, start_gateway):
        client = start_gateway(sends_per_account="1 per hour")
        request = build_send_request()
        post_send(client, request)

        assert post_send(client, request).status_code == 200

    def test_send_works_while_redis_is_down(self, start_gateway, closed_port):
        client = start_gateway(redis_url=f"redis://127.0.0.1:{closed_port}")

        assert post_send(client).status_code == 200


class TestClientAddress:
    @pytest.fixture
    def proxied_client(self, start_gateway):
        return start_gateway(lookups_per_client="1 per hour", trusted_proxies=PROXY_NETWORK)

    def test_forwarded_header_is_ignored_without_a_trusted_proxy(self, start_gateway):
        client = start_gateway(lookups_per_client="1 per hour")
        look_up_domain(client, "203.0.113.1")

        assert get_error_code(look_up_domain(client, "203.0.113.2")) == "rate_limited"

    def test_clients_behind_a_trusted_proxy_have_separate_limits(self, proxied_client):
        look_up_domain(proxied_client, "203.0.113.1")

        assert look_up_domain(proxied_client, "203.0.113.2").status_code == 200

    def test_address_prepended_by_the_client_is_ignored(self, proxied_client):
        look_up_domain(proxied_client, "203.0.113.1")

        assert look_up_domain(proxied_client, "203.0.113.2, 203.0.113.1").status_code == 429

    def test_addresses_in_one_ipv6_network_share_a_limit(self, proxied_client):
        look_up_domain(proxied_client, "2001:db8::1")

        assert look_up_domain(proxied_client, "2001:db8::2").status_code == 429
