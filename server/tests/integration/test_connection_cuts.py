"""Cuts the connection around each protocol step, then retries as the app does."""

from contextlib import ExitStack, closing

import pytest
from imapclient import DELETED

from dev.mailserver.accounts import build_account
from tests.support.backend_client import BackendClient, create_backend
from tests.support.cutting_proxy import CuttingProxy
from tests.support.error_codes import expect_error_code
from tests.support.other_clients import DovecotClient

pytestmark = pytest.mark.parametrize("moment", ["before", "after"])


@pytest.fixture
def set_up_cut(mail_server, moment):
    """Delivers "target" and "other", and returns (client, other client, the target's UIDs)."""
    with ExitStack() as stack:

        def set_up(server_kind, command):
            protocol = "POP" if server_kind == "pop" else "IMAP"
            user = mail_server.users.create_user(is_minimal=server_kind == "minimal")
            other_client = DovecotClient(stack.enter_context(mail_server.connect_imap(user)))
            other_client.deliver_message("target")
            other_client.deliver_message("other")
            account = build_account(mail_server, user, protocol, "NONE")
            proxy = stack.enter_context(closing(CuttingProxy(account.incoming.port)))
            account.incoming.port = proxy.port
            if server_kind == "uidplus":
                proxy.hidden_capability = b" MOVE"
            with closing(create_backend(protocol)) as first_backend:
                client = BackendClient(first_backend, account)
                uids = [client.sync_uids()["target"]]
            # A pooled connection would hide a cut of the first command by reconnecting.
            client.backend = stack.enter_context(closing(create_backend(protocol)))
            proxy.schedule_cut(moment, command)
            return client, other_client, uids

        yield set_up


@pytest.mark.parametrize(
    ("server_kind", "command"),
    [
        *[("full", command) for command in ("LOGIN", "SELECT", "UID MOVE")],
        *[("uidplus", command) for command in ("UID COPY", "UID STORE", "UID EXPUNGE")],
        *[("minimal", command) for command in ("UID SEARCH", "UID COPY", "UID STORE")],
    ],
)
def test_retried_move_leaves_exactly_one_copy(set_up_cut, server_kind, command):
    client, other_client, uids = set_up_cut(server_kind, command)
    with expect_error_code("host_unreachable"):
        client.apply_action("move", uids=uids, destination="Trash")
    assert client.apply_action("move", uids=uids, destination="Trash", is_retry=True).error is None
    assert (other_client.list_subjects(), other_client.list_subjects("Trash")) == (
        ["other"],
        ["target"],
    )


def test_retried_copy_leaves_exactly_one_copy(set_up_cut):
    client, other_client, uids = set_up_cut("full", "UID COPY")
    with expect_error_code("host_unreachable"):
        client.apply_action("copy", uids=uids, destination="Archive")
    client.apply_action("copy", uids=uids, destination="Archive", is_retry=True)
    assert other_client.list_subjects("Archive") == ["target"]


@pytest.mark.parametrize("command", ["SELECT", "UID STORE", "UID EXPUNGE"])
def test_retried_expunge_spares_what_another_client_marked_deleted(set_up_cut, command):
    client, other_client, uids = set_up_cut("full", command)
    other_client.add_flag("other", DELETED)
    with expect_error_code("host_unreachable"):
        client.apply_action("expunge", uids=uids)
    assert client.apply_action("expunge", uids=uids).error is None
    assert other_client.list_subjects(criterion="ALL") == ["other"]


@pytest.mark.parametrize("server_kind", ["full", "minimal"])
@pytest.mark.parametrize("command", ["EXAMINE", "APPEND"])
def test_retried_append_leaves_exactly_one_copy(set_up_cut, server_kind, command):
    client, other_client, _ = set_up_cut(server_kind, command)
    with expect_error_code("host_unreachable"):
        client.append_message("sent")
    client.append_message("sent", skip_if_present=True)
    assert other_client.list_subjects("Sent") == ["sent"]


@pytest.mark.parametrize("command", ["PASS", "UIDL", "DELE", "QUIT"])
def test_pop_delete_counts_only_after_quit_succeeds(set_up_cut, command):
    client, other_client, uids = set_up_cut("pop", command)
    with expect_error_code("host_unreachable"):
        client.apply_action("expunge", uids=uids)
    assert client.apply_action("expunge", uids=uids).error is None
    assert other_client.list_subjects() == ["other"]
