import pytest
from imapclient.imap_utf7 import encode as encode_utf7

from tests.mail.scripted_server import INBOX_STATE, format_summary

ALL, TRASH, SENT = "[Gmail]/Вся почта", "[Gmail]/Корзина", "[Gmail]/Отправленные"
IMPORTANT = "[Gmail]/Важное"
MAILBOX_ATTRIBUTES = {
    "INBOX": "",
    "Archive": "",
    "Работа": "",
    "[Gmail]": "\\Noselect",
    ALL: "\\All",
    TRASH: "\\Trash",
    SENT: "\\Sent",
    IMPORTANT: "\\Important",
}
MESSAGE_ID = 2**64 - 1


def encode_path(path):
    return f'"{encode_utf7(path).decode()}"'


@pytest.fixture
def client(imap_server, connect_client):
    imap_server.set_capabilities("X-GM-EXT-1 UIDPLUS MOVE CONDSTORE LIST-STATUS SPECIAL-USE")
    imap_server.add_rule(
        "LIST",
        *(f'* LIST ({flag}) "/" {encode_path(path)}' for path, flag in MAILBOX_ATTRIBUTES.items()),
    )
    imap_server.add_rule("EXAMINE", *INBOX_STATE, "* OK [HIGHESTMODSEQ 10] .")
    imap_server.add_rule("UID SEARCH", "* SEARCH 1")
    return connect_client(imap_server)


def script_labels(server, labels):
    items = f" X-GM-MSGID {MESSAGE_ID} X-GM-LABELS ({labels})"
    server.add_rule("UID FETCH .*BODYSTRUCTURE", format_summary(1, items))


def test_labels_are_detected_by_capability(client):
    capabilities = client.verify_login()
    assert (capabilities.has_labels, capabilities.has_priority) == (True, True)


def test_localized_mailboxes_take_their_roles_from_attributes(client):
    assert {path: mailbox.role for path, mailbox in client.list_mailboxes().items()} == {
        "INBOX": "INBOX",
        "Archive": "LABEL",
        "Работа": "LABEL",
        "[Gmail]": "FOLDER",
        ALL: "ALL",
        TRASH: "TRASH",
        SENT: "SENT",
        IMPORTANT: "IMPORTANT",
    }


def test_stable_id_keeps_all_64_bits(client, imap_server):
    script_labels(imap_server, "")
    assert client.sync_mailbox().messages[0].stable_id == str(MESSAGE_ID)


def test_labels_name_every_mailbox_that_holds_the_message(client, imap_server):
    script_labels(imap_server, f'\\Sent "\\\\Important" \\Muted 2024 {encode_path("Работа")}')
    [message] = client.sync_mailbox().messages
    assert set(message.labels) == {"INBOX", ALL, SENT, IMPORTANT, "2024", "Работа"}


def test_message_in_trash_is_in_no_other_mailbox(client, imap_server):
    script_labels(imap_server, "\\Important Archive")
    assert client.sync_mailbox(TRASH).messages[0].labels == [TRASH]


def test_refresh_reports_a_label_added_elsewhere(client, imap_server):
    script_labels(imap_server, "")
    client.sync_mailbox()
    imap_server.add_rule("EXAMINE", *INBOX_STATE, "* OK [HIGHESTMODSEQ 11] .")
    imap_server.add_rule(
        r"UID FETCH .*\(CHANGEDSINCE 10\)", "* 1 FETCH (UID 1 FLAGS () X-GM-LABELS (Archive))"
    )
    assert set(client.sync_mailbox().flag_changes[0].labels) == {"INBOX", ALL, "Archive"}


def test_user_label_is_added_in_modified_utf7(client, imap_server):
    client.apply_action("set_label", uids=["1"], label="Работа", value=True)
    assert imap_server.commands[-1] == f"UID STORE 1 +X-GM-LABELS.SILENT ({encode_path('Работа')})"


def test_inbox_label_is_removed_from_the_all_mailbox(client, imap_server):
    client.apply_action("set_label", mailbox=ALL, uids=["1"], label="INBOX", value=False)
    assert imap_server.commands[-1] == "UID STORE 1 -X-GM-LABELS.SILENT (\\Inbox)"


def test_removing_the_selected_mailboxs_label_moves_to_the_all_mailbox(client, imap_server):
    client.apply_action("set_label", uids=["1"], label="INBOX", value=False)
    assert imap_server.commands[-1] == f"UID MOVE 1 {encode_path(ALL)}"


def test_archive_moves_to_a_label_when_the_all_mailbox_is_hidden(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" INBOX')
    client.apply_action("set_label", uids=["1"], label="INBOX", value=False)
    assert imap_server.find_commands("CREATE|UID") == ['CREATE "Archived"', 'UID MOVE 1 "Archived"']


def test_fallback_archive_label_is_not_removed_while_the_all_mailbox_is_hidden(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" Archived')
    result = client.apply_action(
        "set_label", mailbox="Archived", uids=["1"], label="Archived", value=False
    )
    assert (result.error.code, imap_server.find_commands("UID")) == ("mailbox_not_found", [])


@pytest.mark.parametrize(
    ("option", "expected_keys"),
    [
        ("important_only", r'UID 1:5 X-GM-LABELS "\\Important"'),
        ("archived_only", r'UID 1:5 NOT X-GM-LABELS "\\Inbox"'),
    ],
)
def test_mark_all_seen_selects_by_label(client, imap_server, option, expected_keys):
    client.apply_action("mark_all_seen", max_uid=5, **{option: True})
    assert imap_server.find_commands("UID SEARCH")[-1].endswith(expected_keys)


def test_attachment_search_runs_on_the_server(client, imap_server):
    script_labels(imap_server, "")
    assert len(client.search_messages(has_attachment=True).messages) == 1
    assert imap_server.find_commands("UID SEARCH .*X-GM-RAW has:attachment")
