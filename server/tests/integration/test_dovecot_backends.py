"""Behaviour of the real backends that the fixture backend does not share."""

import random
import re
import ssl
from contextlib import ExitStack, closing

import pytest
from imapclient import DELETED

from braid.mail.imap.backend import ATTACHMENT_CHUNK_BYTES
from dev.mailserver.accounts import build_account
from tests.support.backend_client import BackendClient, create_backend, get_subjects
from tests.support.cutting_proxy import CuttingProxy
from tests.support.error_codes import expect_error_code
from tests.support.other_clients import DovecotClient
from tests.support.raw_messages import get_past_time

each_protocol = pytest.mark.parametrize("protocol", ["IMAP", "POP"])
each_capability_set = pytest.mark.parametrize("is_minimal", [False, True])


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def connect_clients(mail_server, exit_stack):
    def connect(protocol="IMAP", security="SSL", tls_context=None, **user_options):
        user = mail_server.users.create_user(**user_options)
        backend = create_backend(protocol, tls_context or mail_server.create_ssl_context())
        exit_stack.callback(backend.close)
        client = BackendClient(backend, build_account(mail_server, user, protocol, security))
        return client, DovecotClient(exit_stack.enter_context(mail_server.connect_imap(user)))

    return connect


@pytest.fixture
def connect_through_proxy(mail_server, exit_stack, connect_clients):
    proxy = exit_stack.enter_context(closing(CuttingProxy(mail_server.ports["imap"])))

    def connect(**user_options):
        client, other_client = connect_clients(security="NONE", **user_options)
        client.account.incoming.port = proxy.port
        return client, other_client, proxy

    return connect


@each_protocol
@pytest.mark.parametrize("security", ["SSL", "STARTTLS"])
def test_untrusted_certificate_is_refused_with_its_host(connect_clients, protocol, security):
    client, _ = connect_clients(protocol, security, ssl.create_default_context())
    with expect_error_code("tls_certificate_invalid") as raised:
        client.verify_login()
    assert raised.value.response.host == client.account.incoming.host


@each_protocol
def test_certificate_for_another_host_is_refused(connect_clients, protocol):
    client, _ = connect_clients(protocol)
    client.account.incoming.host = "other.test"
    with expect_error_code("tls_certificate_invalid"):
        client.verify_login()


@each_protocol
def test_access_token_logs_in(connect_clients, mail_server, protocol):
    client, _ = connect_clients(protocol)
    client.account.auth_type = "OAUTH"
    client.account.secret = mail_server.users.issue_token(client.account.username)
    assert "INBOX" in client.list_mailboxes()


@each_protocol
def test_expired_access_token_is_auth_failed(connect_clients, mail_server, protocol):
    client, _ = connect_clients(protocol)
    client.account.auth_type = "OAUTH"
    client.account.secret = mail_server.users.issue_token(
        client.account.username, expires_in_seconds=0
    )
    with expect_error_code("auth_failed"):
        client.verify_login()


@each_protocol
def test_non_ascii_password_logs_in(connect_clients, protocol):
    client, _ = connect_clients(protocol, password="pässword-密码")
    assert "INBOX" in client.list_mailboxes()


def test_login_test_notices_a_changed_password(connect_clients, mail_server):
    client, _ = connect_clients()
    client.verify_login()
    mail_server.users.create_user(username=client.account.username, password="changed")
    with expect_error_code("auth_failed"):
        client.verify_login()


def test_move_reports_the_destination_uids(connect_clients):
    client, other_client = connect_clients()
    other_client.deliver_message("earlier", mailbox="Archive")
    other_client.deliver_message("a")
    result = client.apply_action("move", uids=[client.sync_uids()["a"]], destination="Archive")
    assert result.destination_uids == {"1": client.sync_uids("Archive")["a"]}
    assert result.destination_uid_validity == client.uid_validities["Archive"]


@each_capability_set
def test_message_marked_deleted_elsewhere_is_reported_removed(connect_clients, is_minimal):
    client, other_client = connect_clients(is_minimal=is_minimal)
    other_client.deliver_message("a")
    uid = client.sync_uids()["a"]
    other_client.add_flag("a", DELETED)
    assert client.sync_mailbox().removed_uids == [uid]


@each_capability_set
def test_move_spares_what_another_client_marked_deleted(connect_clients, is_minimal):
    client, other_client = connect_clients(is_minimal=is_minimal)
    other_client.deliver_message("moved")
    other_client.deliver_message("marked", flags=[DELETED])
    client.apply_action("move", uids=[client.sync_uids()["moved"]], destination="Trash")
    client.list_mailboxes()
    assert "marked" in other_client.list_subjects(criterion="ALL")


@each_capability_set
def test_newest_message_is_found_below_a_large_import(connect_clients, is_minimal):
    client, other_client = connect_clients(is_minimal=is_minimal)
    other_client.deliver_message("newest")
    for _ in range(300):
        other_client.store_message(b"Subject: imported\r\n\r\n", get_past_time(400))
    assert get_subjects(client.sync_mailbox(limit=1)) == ["newest"]


def test_large_attachment_streams_in_chunks(connect_clients):
    client, other_client = connect_clients()
    content = random.Random(1).randbytes(2 * ATTACHMENT_CHUNK_BYTES)
    other_client.deliver_message("a", attachment=content)
    chunks = client.stream_attachment(client.sync_uids()["a"], "2")
    assert b"".join(chunks) == content
    assert max(map(len, chunks)) <= ATTACHMENT_CHUNK_BYTES


def test_refresh_without_changes_selects_no_mailbox(connect_through_proxy):
    client, other_client, proxy = connect_through_proxy()
    other_client.deliver_message("a")
    client.sync_mailbox()
    proxy.client_bytes = b""
    client.sync_mailbox()
    assert re.findall(rb"^\w+ (\w+)", proxy.client_bytes, re.MULTILINE) == [b"UNSELECT", b"LIST"]


def test_minimal_server_receives_no_extension(connect_through_proxy):
    client, other_client, proxy = connect_through_proxy(is_minimal=True)
    other_client.deliver_message("a")
    client.apply_action("move", uids=[client.sync_uids()["a"]], destination="Trash")
    client.apply_action("create_mailbox", name="Work")
    client.sync_mailbox()
    extensions = rb"CONDSTORE|MODSEQ|CHANGEDSINCE|SORT|MOVE|EXPUNGE|RETURN|UNSELECT|NAMESPACE"
    assert re.findall(extensions, proxy.client_bytes) == []
