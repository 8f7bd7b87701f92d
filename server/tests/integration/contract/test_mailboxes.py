from imapclient import FLAGGED, SEEN

from tests.support.backend_client import get_subjects
from tests.support.error_codes import expect_error_code

PROTOCOLS = ["IMAP"]


def test_mailboxes_have_roles(client):
    assert {path: mailbox.role for path, mailbox in client.list_mailboxes().items()} == {
        "INBOX": "INBOX",
        "Sent": "SENT",
        "Drafts": "DRAFTS",
        "Archive": "ARCHIVE",
        "Trash": "TRASH",
        "Junk": "SPAM",
    }


def test_counts_are_current_for_the_mailbox_synced_last(client, other_client):
    other_client.deliver_message("read", flags=[SEEN])
    client.sync_mailbox()
    other_client.deliver_message("unread")
    inbox = client.list_mailboxes()["INBOX"]
    assert (inbox.message_count, inbox.unread_count) == (2, 1)


def test_created_mailbox_keeps_special_characters_in_its_name(client):
    name = 'R&D "été" 日本 \\ (1)'
    path = client.apply_action("create_mailbox", name=name).created_path
    assert client.list_mailboxes()[path].display_name == name
    assert client.sync_mailbox(path).path == path


def test_nested_mailbox_names_its_parent(client):
    client.apply_action("create_mailbox", name="Archive/2024")
    mailbox = client.list_mailboxes()["Archive/2024"]
    assert (mailbox.display_name, mailbox.parent_path, mailbox.role) == (
        "2024",
        "Archive",
        "FOLDER",
    )


def test_creating_an_existing_mailbox_returns_its_path(client):
    assert client.apply_action("create_mailbox", name="Archive").created_path == "Archive"


def test_refresh_reports_a_flag_set_by_another_client(client, other_client):
    other_client.deliver_message("a")
    uid = client.sync_uids()["a"]
    other_client.add_flag("a", FLAGGED)
    [flags] = client.sync_mailbox().flag_changes
    assert (flags.uid, flags.flagged, flags.seen) == (uid, True, False)


def test_known_uids_may_be_ranges(client, other_client):
    for subject in "abc":
        other_client.deliver_message(subject)
    client.known_uids["INBOX"] = {"1:2"}
    assert get_subjects(client.sync_mailbox()) == ["c"]


def test_uid_validity_change_resets_the_mailbox(client, other_client):
    other_client.deliver_message("old", mailbox="Archive")
    client.sync_mailbox("Archive")
    other_client.recreate_mailbox("Archive")
    other_client.deliver_message("new", mailbox="Archive")
    changes = client.sync_mailbox("Archive")
    assert (changes.is_reset, get_subjects(changes)) == (True, ["new"])


def test_opening_with_a_stale_uid_validity_is_refused(client, other_client):
    other_client.deliver_message("a")
    with expect_error_code("uid_validity_changed"):
        client.fetch_message(client.sync_uids()["a"], uid_validity=7)


def test_appended_message_is_stored_as_seen(client, other_client):
    client.append_message("sent")
    assert other_client.list_subjects("Sent", "SEEN") == ["sent"]


def test_append_skips_a_message_that_is_present(client, other_client):
    client.append_message("sent")
    response = client.append_message("sent", skip_if_present=True)
    assert client.sync_uids("Sent") == {"sent": response.uid}
    assert other_client.list_subjects("Sent") == ["sent"]


def test_append_does_not_mistake_a_longer_message_id_for_its_own(client, other_client):
    client.append_message("resent")
    client.append_message("sent", skip_if_present=True)
    assert other_client.list_subjects("Sent") == ["resent", "sent"]


def test_append_to_a_missing_mailbox_is_refused(client):
    with expect_error_code("mailbox_not_found"):
        client.append_message("sent", mailbox="Missing")
