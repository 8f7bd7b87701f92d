import base64
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.mail.scripted_server import CLOSE
from tests.support.backend_client import get_subjects
from tests.support.error_codes import expect_error_code


@pytest.fixture
def client(pop_server, connect_client):
    return connect_client(pop_server)


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        ("-ERR [AUTH] Authentication failed.", "auth_failed"),
        ("-ERR [IN-USE] Mailbox is locked by another POP3 session.", "rate_limited"),
        ("-ERR [LOGIN-DELAY] Wait 15 minutes", "rate_limited"),
        ("-ERR [SYS/TEMP] Temporary failure", "rate_limited"),
        (CLOSE, "host_unreachable"),
    ],
)
def test_only_a_refused_credential_is_auth_failed(client, pop_server, response, expected_code):
    pop_server.add_rule("PASS", response)
    with expect_error_code(expected_code):
        client.verify_login()


def test_password_is_never_sent_when_starttls_fails(pop_server, connect_client):
    pop_server.add_rule("STLS", "-ERR Unknown command")
    with expect_error_code("starttls_unavailable"):
        connect_client(pop_server, security="STARTTLS").verify_login()
    assert pop_server.commands == ["STLS"]


def test_xoauth2_payload_goes_on_its_own_line(pop_server, connect_client):
    pop_server.add_rule("AUTH XOAUTH2$", "+ ", "+OK")
    connect_client(pop_server, auth_type="OAUTH", username="ann", secret="token").verify_login()
    assert base64.b64decode(pop_server.commands[1]) == b"user=ann\x01auth=Bearer token\x01\x01"


def test_xoauth2_error_challenge_is_a_failed_login(pop_server, connect_client):
    pop_server.add_rule("AUTH", "+ ", "+ e30=", "-ERR Invalid credentials")
    with expect_error_code("auth_failed"):
        connect_client(pop_server, auth_type="OAUTH").verify_login()


def test_server_without_uidl_is_refused(client, pop_server):
    pop_server.add_rule("UIDL", "-ERR Unknown command")
    with expect_error_code("operation_unsupported"):
        client.verify_login()


def test_server_without_top_syncs_from_whole_messages(client, pop_server):
    pop_server.add_rule("TOP", "-ERR Unknown command")
    assert get_subjects(client.sync_mailbox()) == ["Hello", "Hello"]


def test_unreadable_message_does_not_spoil_its_page(client, pop_server):
    pop_server.add_rule("(TOP|RETR) 1", "-ERR Corrupt message")
    assert sorted(get_subjects(client.sync_mailbox())) == ["", "Hello"]


def test_refresh_without_new_mail_reads_no_header(client, pop_server):
    client.sync_mailbox()
    pop_server.commands.clear()
    client.sync_mailbox()
    assert pop_server.find_commands("TOP") == []


def test_message_past_the_size_limit_is_refused_before_download(client, pop_server):
    pop_server.add_rule("LIST", "+OK", f"1 {2**30}", ".")
    with expect_error_code("size_limit_exceeded"):
        client.fetch_message("first")
    assert pop_server.find_commands("RETR") == []


def test_consecutive_downloads_share_a_session(client, pop_server):
    client.fetch_message("first")
    client.fetch_message("second")
    assert len(pop_server.find_commands("PASS")) == 1


def test_download_replaces_a_dropped_session(client, pop_server):
    client.fetch_message("first")
    pop_server.drop_connections()
    assert client.fetch_message("second").body_text == "Text"


def test_parallel_requests_never_overlap_sessions(client, pop_server):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: client.list_mailboxes(), range(4)))
    client.backend.close()
    assert [command[:4] for command in pop_server.find_commands("PASS|QUIT")] == [
        "PASS",
        "QUIT",
    ] * 4


def test_delete_fails_when_quit_is_refused(client, pop_server):
    pop_server.add_rule("QUIT", "-ERR Some deleted messages were not removed")
    assert client.apply_action("expunge", uids=["first"]).error.code == "mail_server_error"


def test_refused_delete_is_not_committed(client, pop_server):
    pop_server.add_rule("DELE 2", "-ERR Refused")
    assert client.apply_action("expunge", uids=["first", "second"]).error
    assert pop_server.find_commands("QUIT") == []
