import socket

import pytest

from dev.mailserver.accounts import build_account
from tests.support.gateway_requests import build_headers, build_server

STEPS = ["incoming", "outgoing"]


def get_login_error_code(client, account, steps):
    response = client.post(
        "/mail/test-login", json={"steps": steps}, headers=build_headers(account)
    )
    error = response.json()["error"]
    return error and error["code"]


def replace_port(account, step, port):
    return account.model_copy(update={step: build_server("127.0.0.1", port)})


@pytest.mark.parametrize("protocol", ["IMAP", "POP"])
@pytest.mark.parametrize("security", ["SSL", "STARTTLS", "NONE"])
def test_valid_settings_pass(client, mail_server, mail_user, protocol, security):
    account = build_account(mail_server, mail_user, protocol, security)

    assert get_login_error_code(client, account, STEPS) is None


def test_access_token_passes(client, mail_server, account):
    token = mail_server.users.issue_token(account.username)
    account = account.model_copy(update={"auth_type": "OAUTH", "secret": token})

    assert get_login_error_code(client, account, STEPS) is None


@pytest.mark.parametrize("step", STEPS)
@pytest.mark.parametrize("auth_type", ["PASSWORD", "OAUTH"])
def test_wrong_credential_fails(client, account, step, auth_type):
    account = account.model_copy(update={"auth_type": auth_type, "secret": "wrong"})

    assert get_login_error_code(client, account, [step]) == "auth_failed"


@pytest.mark.parametrize("step", STEPS)
def test_closed_port_is_unreachable(client, account, closed_port, step):
    account = replace_port(account, step, closed_port)

    assert get_login_error_code(client, account, [step]) == "host_unreachable"


@pytest.mark.parametrize("step", STEPS)
def test_silent_server_times_out(start_gateway, connect_client, account, step):
    client = connect_client(start_gateway(MAIL_TIMEOUT_SECONDS="0.2"))

    with socket.create_server(("127.0.0.1", 0)) as listener:
        account = replace_port(account, step, listener.getsockname()[1])

        assert get_login_error_code(client, account, [step]) == "timeout"


@pytest.mark.parametrize("step", STEPS)
def test_certificate_from_an_unknown_authority_fails(start_gateway, connect_client, account, step):
    client = connect_client(start_gateway(EXTRA_CA_FILE=""))

    assert get_login_error_code(client, account, [step]) == "tls_certificate_invalid"


@pytest.mark.parametrize("step", STEPS)
def test_private_address_is_refused_by_default(start_gateway, connect_client, account, step):
    client = connect_client(start_gateway(ALLOWED_PRIVATE_NETWORKS=""))

    assert get_login_error_code(client, account, [step]) == "host_not_allowed"
