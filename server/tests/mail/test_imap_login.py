import base64

import pytest

from tests.mail.scripted_server import CLOSE, STALL
from tests.support.error_codes import expect_error_code


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        ("NO [AUTHENTICATIONFAILED] Invalid credentials", "auth_failed"),
        ("NO LOGIN failed.", "auth_failed"),
        ("NO [ALERT] Application-specific password required", "auth_failed"),
        ("NO [ALERT] Account exceeded command or bandwidth limits. (Failure)", "rate_limited"),
        ("NO [ALERT] Too many simultaneous connections. (Failure)", "rate_limited"),
        ("NO [UNAVAILABLE] Temporary authentication failure", "rate_limited"),
        ("NO [LIMIT] LOGIN Rate limit hit.", "rate_limited"),
        ("NO [INUSE] Mailbox is locked", "rate_limited"),
        ("BAD Request is throttled. Suggested Backoff Time: 5000 milliseconds", "rate_limited"),
        ("NO [SERVERBUG] LOGIN Server error", "mail_server_error"),
        ("BAD User is authenticated but not connected.", "mail_server_error"),
        ("* BYE Shutting down", "host_unreachable"),
        (CLOSE, "host_unreachable"),
    ],
)
def test_only_a_refused_credential_is_auth_failed(
    imap_server, connect_client, response, expected_code
):
    imap_server.add_rule("LOGIN", response)
    with expect_error_code(expected_code):
        connect_client(imap_server).verify_login()


def test_error_does_not_repeat_the_servers_text(imap_server, connect_client):
    imap_server.add_rule("LOGIN", "NO Unknown user marker@example.test")
    with expect_error_code("auth_failed") as raised:
        connect_client(imap_server).verify_login()
    assert "marker" not in raised.value.response.model_dump_json()


def test_silent_server_times_out(imap_server, connect_client):
    imap_server.greeting = STALL
    with expect_error_code("timeout"):
        connect_client(imap_server, timeout_seconds=0.05).verify_login()


def test_greeting_of_another_protocol_is_refused(imap_server, connect_client):
    imap_server.greeting = "220 smtp.example.test ESMTP"
    with expect_error_code("host_unreachable"):
        connect_client(imap_server).verify_login()


@pytest.mark.parametrize(
    "greeting",
    [
        "* OK [CAPABILITY IMAP4rev1] STARTTLS is not offered",
        "* OK [CAPABILITY IMAP4rev1 STARTTLS] STARTTLS is refused",
        "* PREAUTH [CAPABILITY IMAP4rev1 STARTTLS] Logged in",
    ],
)
def test_password_is_never_sent_when_starttls_fails(imap_server, connect_client, greeting):
    imap_server.greeting = greeting
    imap_server.add_rule("CAPABILITY", "* CAPABILITY IMAP4rev1 STARTTLS")
    imap_server.add_rule("STARTTLS", "NO Unavailable")
    with expect_error_code("starttls_unavailable"):
        connect_client(imap_server, security="STARTTLS").verify_login()
    assert imap_server.find_commands("LOGIN") == []


def test_password_is_not_sent_where_login_is_disabled(imap_server, connect_client):
    imap_server.greeting = "* OK [CAPABILITY IMAP4rev1 STARTTLS LOGINDISABLED] Ready"
    with expect_error_code("operation_unsupported"):
        connect_client(imap_server).verify_login()
    assert imap_server.commands == []


def test_sasl_plain_replaces_a_disabled_login(imap_server, connect_client):
    imap_server.greeting = "* OK [CAPABILITY IMAP4rev1 LOGINDISABLED AUTH=PLAIN] Ready"
    connect_client(imap_server).verify_login()
    assert imap_server.commands == ["AUTHENTICATE PLAIN"]


def test_username_and_password_are_quoted(imap_server, connect_client):
    connect_client(imap_server, username="CORP\\ann lee", secret='a "b').verify_login()
    assert imap_server.commands == ['LOGIN "CORP\\\\ann lee" "a \\"b"']


def test_capabilities_are_requested_when_not_announced(imap_server, connect_client):
    imap_server.greeting = "* OK Ready"
    imap_server.add_rule("LOGIN", "OK Logged in")
    imap_server.add_rule("CAPABILITY", "* CAPABILITY IMAP4rev1 X-GM-EXT-1")
    assert connect_client(imap_server).verify_login().has_labels


def test_missing_capability_response_is_a_server_error(imap_server, connect_client):
    imap_server.add_rule("LOGIN", "OK Logged in")
    with expect_error_code("mail_server_error"):
        connect_client(imap_server).verify_login()


def test_xoauth2_error_challenge_gets_an_empty_response(imap_server, connect_client):
    challenge = base64.b64encode(b'{"status":"401"}').decode()
    imap_server.add_rule("AUTHENTICATE", "+ ", f"+ {challenge}", "NO [AUTHENTICATIONFAILED] No")
    with expect_error_code("auth_failed"):
        connect_client(imap_server, auth_type="OAUTH").verify_login()
    assert imap_server.commands[-1] == ""


@pytest.mark.parametrize(("host", "id_count"), [("imap.163.com", 1), ("imap.mail.me.com", 0)])
def test_id_is_sent_only_where_it_is_required(imap_server, connect_client, host, id_count):
    imap_server.set_capabilities("ID")
    connect_client(imap_server, host).verify_login()
    assert len(imap_server.find_commands("ID")) == id_count


def test_consecutive_requests_share_a_login(imap_server, connect_client):
    client = connect_client(imap_server)
    client.list_mailboxes()
    client.list_mailboxes()
    assert len(imap_server.find_commands("LOGIN")) == 1


def test_dropped_idle_connection_is_replaced(imap_server, connect_client):
    client = connect_client(imap_server)
    client.list_mailboxes()
    imap_server.drop_connections()
    assert client.apply_action("move", uids=["1"], destination="Archive").error is None


def test_connection_lost_during_an_action_does_not_repeat_it(imap_server, connect_client):
    client = connect_client(imap_server)
    client.list_mailboxes()
    imap_server.add_rule("UID COPY", CLOSE)
    with expect_error_code("host_unreachable"):
        client.apply_action("copy", uids=["1"], destination="Archive")
    assert len(imap_server.find_commands("UID COPY")) == 1


def test_pooled_session_with_an_expired_token_ends_as_auth_failed(imap_server, connect_client):
    client = connect_client(imap_server, auth_type="OAUTH")
    client.list_mailboxes()
    imap_server.add_rule("LIST", "BAD Session invalidated - AccessTokenExpired")
    imap_server.add_rule("AUTHENTICATE", "NO AUTHENTICATE failed.")
    with expect_error_code("auth_failed"):
        client.list_mailboxes()
