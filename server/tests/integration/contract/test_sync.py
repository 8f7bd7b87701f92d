from tests.support.backend_client import get_subjects
from tests.support.error_codes import expect_error_code
from tests.support.raw_messages import NOW, get_past_time

PROTOCOLS = ["IMAP", "POP"]
SINCE = get_past_time(30)


def deliver_by_age(other_client, ages):
    for age_days in ages:
        other_client.deliver_message(f"{age_days} days", age_days=age_days)


def test_login_reports_whether_mailboxes_are_on_the_server(client):
    assert client.verify_login().has_server_mailboxes == (client.account.protocol == "IMAP")


def test_wrong_password_fails_even_after_a_successful_login(client):
    client.sync_mailbox()
    client.account = client.account.model_copy(update={"secret": "wrong"})
    with expect_error_code("auth_failed"):
        client.sync_mailbox()


def test_empty_mailbox_is_fully_known(client):
    changes = client.sync_mailbox(since=SINCE)
    assert (changes.messages, changes.has_more, changes.synced_since) == ([], False, None)


def test_summary_holds_decoded_headers_and_snippet(client, other_client):
    headers = {"References": "<a@x.test> <b@x.test>", "Cc": "Zoë <zoe@x.test>"}
    other_client.deliver_message("Grüße * 你好", text="See you\n\n> quoted", headers=headers)
    [message] = client.sync_mailbox().messages
    assert (message.subject, message.snippet) == ("Grüße * 你好", "See you")
    assert (message.sender.email, message.cc[0].name) == ("ann@example.test", "Zoë")
    assert (message.references, message.received_at) == (["a@x.test", "b@x.test"], NOW)


def test_future_date_header_gives_way_to_arrival_time(client, other_client):
    other_client.deliver_message("spam", headers={"Date": "Mon, 1 Jan 2091 00:00:00 +0000"})
    assert client.sync_mailbox().messages[0].date == NOW


def test_first_page_holds_the_newest_messages(client, other_client):
    deliver_by_age(other_client, [5, 4, 3, 2, 1])
    changes = client.sync_mailbox(since=SINCE, limit=2)
    assert get_subjects(changes) == ["1 days", "2 days"]
    assert (changes.has_more, changes.remaining_count) == (True, 3)


def test_pages_follow_arrival_order_where_uid_order_differs(client, other_client):
    deliver_by_age(other_client, [1, 9, 2, 20, 3, 8])
    assert [get_subjects(page) for page in client.sync_pages(since=SINCE, limit=2)] == [
        ["1 days", "2 days"],
        ["3 days", "8 days"],
        ["9 days", "20 days"],
    ]


def test_synced_since_separates_known_from_unknown_messages(client, other_client):
    deliver_by_age(other_client, [1, 9, 2, 20, 3])
    assert get_past_time(3) < client.sync_mailbox(limit=2).synced_since <= get_past_time(2)


def test_synced_since_excludes_unknown_messages_of_the_same_second(client, other_client):
    for subject in "abc":
        other_client.deliver_message(subject, age_days=1)
    assert client.sync_mailbox(limit=2).synced_since > get_past_time(1)


def test_messages_before_since_are_left_out(client, other_client):
    deliver_by_age(other_client, [90, 30.01, 29.99])
    changes = client.sync_mailbox(since=SINCE)
    assert get_subjects(changes) == ["29.99 days"]
    assert (changes.has_more, changes.remaining_count, changes.synced_since) == (False, 0, SINCE)


def test_request_without_since_loads_older_mail(client, other_client):
    deliver_by_age(other_client, [90, 60, 1])
    client.sync_mailbox(since=SINCE)
    changes = client.sync_mailbox()
    assert (get_subjects(changes), changes.synced_since) == (["60 days", "90 days"], None)


def test_refresh_without_changes_returns_nothing(client, other_client):
    deliver_by_age(other_client, [90, 30.01, 1])
    client.sync_mailbox(since=SINCE)
    changes = client.sync_mailbox(since=SINCE)
    assert (changes.messages, changes.removed_uids, changes.synced_since) == ([], [], SINCE)


def test_refresh_returns_new_mail(client, other_client):
    deliver_by_age(other_client, [1])
    client.sync_mailbox(since=SINCE)
    other_client.deliver_message("new")
    assert get_subjects(client.sync_mailbox(since=SINCE)) == ["new"]


def test_old_messages_added_after_the_cursor_arrive_across_pages(client, other_client):
    deliver_by_age(other_client, [90, 1])
    client.sync_mailbox(since=SINCE)
    deliver_by_age(other_client, [300, 100, 200])
    pages = client.sync_pages(since=SINCE, limit=2)
    assert [get_subjects(page) for page in pages] == [["100 days", "200 days"], ["300 days"]]


def test_refresh_reports_a_removed_message(client, other_client):
    deliver_by_age(other_client, [2, 1])
    uids = client.sync_uids()
    other_client.remove_message("2 days")
    assert client.sync_mailbox().removed_uids == [uids["2 days"]]


def test_message_that_the_caller_dropped_is_returned_again(client, other_client):
    deliver_by_age(other_client, [2, 1])
    uids = client.sync_uids()
    client.known_uids["INBOX"].remove(uids["2 days"])
    assert get_subjects(client.sync_mailbox()) == ["2 days"]


def test_missing_mailbox_fails_alone(client):
    response = client.request_sync("Missing", "INBOX")
    assert [(item.path, item.error.code) for item in response.failures] == [
        ("Missing", "mailbox_not_found")
    ]
    assert [changes.path for changes in response.changes] == ["INBOX"]
