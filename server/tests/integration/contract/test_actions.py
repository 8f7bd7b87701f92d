import pytest
from imapclient import FLAGGED, SEEN

from braid.mail.imap.uid_set import expand_uids

PROTOCOLS = ["IMAP"]


@pytest.fixture
def uids(client, other_client):
    other_client.deliver_message("first")
    other_client.deliver_message("second", flags=[FLAGGED])
    other_client.deliver_message("third", flags=[SEEN])
    return client.sync_uids()


def test_set_seen_marks_the_named_message(client, other_client, uids):
    client.apply_action("set_seen", uids=[uids["first"]], value=True)
    assert other_client.list_subjects(criterion="SEEN") == ["first", "third"]


def test_set_flagged_removes_the_flag(client, other_client, uids):
    client.apply_action("set_flagged", uids=["1:3"], value=False)
    assert other_client.list_subjects(criterion="FLAGGED") == []


def test_move_takes_the_message_to_the_destination(client, other_client, uids):
    client.apply_action("move", uids=[uids["first"]], destination="Archive")
    assert other_client.list_subjects() == ["second", "third"]
    assert other_client.list_subjects("Archive") == ["first"]


def test_moved_message_stays_unread_and_leaves_the_unread_count(client, uids):
    client.apply_action("move", uids=[uids["first"]], destination="Archive")
    mailboxes = client.list_mailboxes()
    assert (mailboxes["INBOX"].unread_count, mailboxes["Archive"].unread_count) == (1, 1)


@pytest.mark.parametrize("is_retry", [False, True])
def test_repeated_move_leaves_one_copy(client, other_client, uids, is_retry):
    move = {"uids": [uids["first"]], "destination": "Archive"}
    client.apply_action("move", **move)
    assert client.apply_action("move", **move, is_retry=is_retry).error is None
    assert other_client.list_subjects("Archive") == ["first"]


def test_move_to_a_missing_mailbox_keeps_the_source(client, other_client, uids):
    result = client.apply_action("move", uids=[uids["first"]], destination="Missing")
    assert result.error.code == "mailbox_not_found"
    assert other_client.list_subjects() == ["first", "second", "third"]


def test_move_to_the_same_mailbox_keeps_the_message(client, other_client, uids):
    client.apply_action("move", uids=[uids["first"]], destination="INBOX", is_retry=True)
    assert other_client.list_subjects() == ["first", "second", "third"]


def test_copy_keeps_the_source(client, other_client, uids):
    client.apply_action("copy", uids=[uids["first"]], destination="Archive")
    assert other_client.list_subjects() == ["first", "second", "third"]
    assert other_client.list_subjects("Archive") == ["first"]


def test_retried_copy_copies_only_what_is_missing(client, other_client, uids):
    client.apply_action("copy", uids=[uids["first"]], destination="Archive")
    client.apply_action("copy", uids=["1:2"], destination="Archive", is_retry=True)
    assert other_client.list_subjects("Archive") == ["first", "second"]


def test_retried_move_keeps_a_different_message_with_the_same_message_id(client, other_client):
    other_client.deliver_message("same", text="Another text", mailbox="Archive")
    other_client.deliver_message("same")
    uids = [client.sync_uids()["same"]]
    client.apply_action("move", uids=uids, destination="Archive", is_retry=True)
    assert other_client.list_subjects("Archive") == ["same", "same"]


def test_stale_uid_validity_touches_nothing(client, other_client, uids):
    result = client.apply_action("expunge", uids=["1:3"], uid_validity=7)
    assert result.error.code == "uid_validity_changed"
    assert other_client.list_subjects() == ["first", "second", "third"]


def test_refused_action_does_not_stop_the_next(client, other_client, uids):
    actions = [
        client.build_action("move", uids=["1"], destination="Missing"),
        client.build_action("move", uids=["2"], destination="Trash"),
    ]
    results = client.backend.apply_actions(client.account, actions)
    assert [result.error is None for result in results] == [False, True]
    assert other_client.list_subjects("Trash") == ["second"]


def test_uid_that_is_not_a_number_is_refused(client, uids):
    assert client.apply_action("expunge", uids=["1:*"]).error.code == "invalid_request"


def test_labels_are_unsupported_on_plain_imap(client, uids):
    result = client.apply_action("set_label", uids=["1"], label="Archive", value=True)
    assert result.error.code == "operation_unsupported"


@pytest.mark.parametrize(
    ("options", "expected_uids"),
    [
        ({"max_uid": 3}, [1, 2]),
        ({"max_uid": 1}, [1]),
        ({"max_uid": 3, "excluded_uids": ["1"]}, [2]),
        ({"max_uid": 3, "flagged_only": True}, [2]),
    ],
)
def test_mark_all_seen_changes_and_reports_the_matches(
    client, other_client, uids, options, expected_uids
):
    result = client.apply_action("mark_all_seen", **options)
    seen_uids = [int(uids[subject]) for subject in other_client.list_subjects(criterion="SEEN")]
    assert expand_uids(result.affected_uids) == expected_uids
    assert seen_uids == [*expected_uids, 3]
