from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from braid.db.purge import purge_expired_rows
from braid.db.send_records import SEND_RECORD_LIFETIME
from braid.errors import ErrorCode, GatewayError
from tests.support.gateway_requests import (
    build_account,
    build_send_request,
    build_server,
    get_error_code,
    post_send,
)

TIMEOUT_ERROR = GatewayError(ErrorCode.TIMEOUT, "No response.")
UNKNOWN_OUTCOME_ERROR = GatewayError(ErrorCode.SEND_OUTCOME_UNKNOWN, "No reply.")
BCC = [{"email": "hidden@example.test"}]


@pytest.fixture
def send_request():
    return build_send_request()


def fail_next_statement(engine):
    def raise_error(*arguments):
        raise OperationalError(None, None, ConnectionError())

    event.listen(engine, "before_cursor_execute", raise_error, once=True)


class TestDelivery:
    def test_bcc_recipient_is_only_in_the_envelope(self, client, transport):
        post_send(client, build_send_request(bcc=BCC))

        [(recipients, raw_message)] = transport.sent
        assert "hidden@example.test" in recipients
        assert b"hidden" not in raw_message

    def test_refused_recipients_are_named(self, client, transport):
        transport.refused_recipients = ["hidden@example.test"]

        response = post_send(client, build_send_request(bcc=BCC))

        assert response.json()["refusedRecipients"] == ["hidden@example.test"]

    def test_refused_recipient_keeps_its_unicode_domain(self, client, transport):
        transport.refused_recipients = ["post@xn--bcher-kva.test"]

        response = post_send(client, build_send_request(bcc=[{"email": "post@bücher.test"}]))

        assert response.json()["refusedRecipients"] == ["post@bücher.test"]

    def test_nothing_is_sent_without_the_database(self, client_without_database, transport):
        response = post_send(client_without_database)

        assert (get_error_code(response), transport.sent) == ("service_unavailable", [])


class TestIdempotency:
    def test_retry_after_a_lost_response_does_not_deliver_twice(
        self, client, transport, send_request
    ):
        post_send(client, send_request)

        assert post_send(client, send_request).status_code == 200
        assert len(transport.sent) == 1

    def test_retry_names_the_same_refused_recipients(self, client, transport):
        transport.refused_recipients = ["hidden@example.test"]
        request = build_send_request(bcc=BCC)
        post_send(client, request)

        assert post_send(client, request).json()["refusedRecipients"] == ["hidden@example.test"]

    def test_retry_after_a_definite_failure_delivers(self, client, transport, send_request):
        transport.fail_with(TIMEOUT_ERROR)
        post_send(client, send_request)
        transport.recover()

        post_send(client, send_request)

        assert len(transport.sent) == 1

    @pytest.mark.parametrize("error", [UNKNOWN_OUTCOME_ERROR, RuntimeError("crash")])
    def test_retry_after_an_unknown_outcome_sends_nothing(
        self, client, transport, send_request, error
    ):
        transport.fail_with(error)
        post_send(client, send_request)
        transport.recover()

        response = post_send(client, send_request)

        assert (get_error_code(response), transport.sent) == ("send_outcome_unknown", [])

    def test_same_key_from_another_sender_is_another_message(self, client, transport, send_request):
        other_request = build_send_request(sender={"email": "other@example.test"})
        post_send(client, send_request)

        post_send(client, other_request | {"idempotencyKey": send_request["idempotencyKey"]})

        assert len(transport.sent) == 2

    def test_parallel_requests_to_two_instances_deliver_once(
        self, start_gateway, transport, send_request
    ):
        clients = [start_gateway(), start_gateway()] * 5

        with ThreadPoolExecutor(len(clients)) as executor:
            responses = list(executor.map(lambda client: post_send(client, send_request), clients))

        assert {get_error_code(response) for response in responses} <= {
            None,
            "send_outcome_unknown",
        }
        assert len(transport.sent) == 1

    def test_database_failure_after_delivery_still_reports_success(self, client, transport, engine):
        transport.on_login = lambda account: fail_next_statement(engine)

        assert post_send(client).status_code == 200

    def test_retry_after_a_database_failure_does_not_deliver_twice(
        self, client, transport, engine, send_request
    ):
        transport.on_login = lambda account: fail_next_statement(engine)
        post_send(client, send_request)

        post_send(client, send_request)

        assert len(transport.sent) == 1

    @pytest.mark.parametrize(
        ("age", "expected_count"),
        [(SEND_RECORD_LIFETIME - timedelta(seconds=1), 1), (SEND_RECORD_LIFETIME, 2)],
    )
    def test_purge_forgets_only_expired_keys(
        self, client, dependencies, send_request, age, expected_count
    ):
        post_send(client, send_request)

        purge_expired_rows(dependencies.engine, dependencies.clock() + age)
        post_send(client, send_request)

        assert len(dependencies.mail_transport.sent) == expected_count


class TestSentCopy:
    def test_copy_is_appended_with_its_bcc_header(self, client, backend):
        response = post_send(client, build_send_request(bcc=BCC))

        [(append_request, raw_message)] = backend.appended
        assert (response.json()["sentCopy"], append_request.mailbox) == ("appended", "Sent")
        assert b"Bcc: hidden@example.test" in raw_message

    def test_no_copy_is_appended_when_the_provider_saves_one(self, client, backend):
        account = build_account(
            incoming=build_server("imap.gmail.com"), outgoing=build_server("smtp.gmail.com")
        )

        response = post_send(client, account=account)

        assert (response.json()["sentCopy"], backend.appended) == ("saved_by_provider", [])

    def test_copy_is_appended_when_another_provider_relays_the_message(self, client):
        account = build_account(outgoing=build_server("smtp.gmail.com"))

        assert post_send(client, account=account).json()["sentCopy"] == "appended"

    def test_pop_account_stores_no_copy(self, client):
        account = build_account(protocol="POP")

        assert post_send(client, account=account).json()["sentCopy"] == "not_stored"

    def test_failed_append_does_not_fail_the_send(self, client, backend):
        backend.fail_with(TIMEOUT_ERROR)

        assert post_send(client).json()["sentCopy"] == "not_stored"

    def test_failed_send_appends_nothing(self, client, backend, transport):
        transport.fail_with(TIMEOUT_ERROR)

        post_send(client)

        assert backend.appended == []

    def test_retry_appends_no_second_copy(self, client, backend, send_request):
        post_send(client, send_request)

        post_send(client, send_request)

        assert len(backend.appended) == 1
