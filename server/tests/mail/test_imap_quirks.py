import pytest

from tests.mail.scripted_server import INBOX_STATE, format_literal, format_summary
from tests.support.backend_client import get_subjects
from tests.support.error_codes import expect_error_code

ICLOUD_HOST, YAHOO_HOST = "imap.mail.me.com", "imap.mail.yahoo.com"


@pytest.fixture
def client(imap_server, connect_client):
    imap_server.add_rule("UID FETCH .*RFC822.SIZE", format_summary(1), format_summary(2))
    return connect_client(imap_server)


def test_repeated_mailbox_is_listed_once(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" Inbox', *['* LIST () "/" Work'] * 2)
    assert list(client.list_mailboxes()) == ["INBOX", "Work"]


def test_parent_follows_the_servers_delimiter(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "|" "Work|a/b"')
    mailbox = client.list_mailboxes()["Work|a/b"]
    assert (mailbox.parent_path, mailbox.display_name) == ("Work", "a/b")


def test_unusual_names_do_not_fail_the_listing(client, imap_server):
    names = ["2024", "R&D", format_literal('a "b"')]
    imap_server.add_rule("LIST", *(f"* LIST () NIL {name}" for name in names))
    assert list(client.list_mailboxes()) == ["INBOX", "2024", "R&D", 'a "b"']


def test_unreadable_mailbox_leaves_the_other_counts(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" Shared', '* LIST () "/" Work')
    imap_server.add_rule('STATUS "Shared"', "NO Permission denied")
    imap_server.add_rule('STATUS "Work"', "* STATUS Work (MESSAGES 5 UNSEEN 2)")
    assert client.list_mailboxes()["Work"].unread_count == 2


def test_mailbox_is_created_in_the_personal_namespace(client, imap_server):
    imap_server.set_capabilities("NAMESPACE")
    imap_server.add_rule("NAMESPACE", '* NAMESPACE (("INBOX." ".")) NIL NIL')
    assert client.apply_action("create_mailbox", name="Archive").created_path == "INBOX.Archive"


def test_name_that_differs_only_in_case_is_the_existing_mailbox(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" Work')
    imap_server.add_rule("CREATE", "NO [ALREADYEXISTS] Duplicate folder name")
    assert client.apply_action("create_mailbox", name="work").created_path == "Work"


def test_listed_mailbox_that_fails_to_open_is_not_reported_missing(client, imap_server):
    imap_server.add_rule("LIST", '* LIST () "/" INBOX')
    imap_server.add_rule("EXAMINE", "NO Internal error")
    assert client.request_sync("INBOX").failures[0].error.code == "mail_server_error"


def test_read_only_mailbox_refuses_only_its_action(client, imap_server):
    imap_server.add_rule("SELECT", *INBOX_STATE, "OK [READ-ONLY] Done")
    imap_server.add_rule("UID STORE", "NO Mailbox is read-only")
    result = client.apply_action("set_seen", uids=["1:2"], value=True)
    assert result.error.code == "mail_server_error"


def test_mailbox_is_unselected_for_status_after_a_refused_sort(client, imap_server):
    imap_server.set_capabilities("UNSELECT SORT")
    imap_server.add_rule("UID SORT", "NO Internal error")
    client.request_sync("INBOX")
    client.list_mailboxes()
    assert imap_server.find_commands("UNSELECT") == ["UNSELECT"]


def test_body_fetched_under_another_uid_validity_is_not_returned(client, imap_server):
    message = client.sync_mailbox().messages[0]
    imap_server.add_rule("UID FETCH", '* 2 FETCH (UID 2 BODY[1] "Another message")')
    with expect_error_code("uid_validity_changed"):
        client.fetch_message(message.uid, body_ref=message.body_ref, uid_validity=9)


def test_body_in_a_missing_mailbox_is_reported_as_such(client, imap_server):
    message = client.sync_mailbox().messages[0]
    imap_server.add_rule("EXAMINE", "NO Failed")
    imap_server.add_rule("UID FETCH", "BAD No mailbox selected")
    with expect_error_code("mailbox_not_found"):
        client.fetch_message(message.uid, body_ref=message.body_ref)


def test_select_without_uidnext_syncs(client, imap_server):
    imap_server.add_rule("EXAMINE", "* 2 EXISTS", "* OK [UIDVALIDITY 1] .")
    assert get_subjects(client.sync_mailbox()) == ["message 2", "message 1"]


def test_message_with_invalid_structure_keeps_its_headers(client, imap_server):
    broken_summary = format_summary(1, structure='("text" "unterminated)')
    imap_server.add_rule("UID FETCH .*BODYSTRUCTURE", broken_summary, format_summary(2))
    assert get_subjects(client.sync_mailbox()) == ["message 2", "message 1"]


def test_message_that_the_server_cannot_read_does_not_spoil_its_page(client, imap_server):
    imap_server.add_rule(
        "UID FETCH .*HEADER", format_summary(2), "NO Some messages could not be FETCHed"
    )
    imap_server.add_rule(
        r"UID FETCH 1 \(FLAGS INTERNALDATE RFC822.SIZE\)",
        '* 1 FETCH (UID 1 FLAGS () INTERNALDATE "invalid" RFC822.SIZE 9)',
    )
    assert get_subjects(client.sync_mailbox()) == ["message 2", ""]


def test_message_behind_an_unreadable_one_is_fetched_separately(client, imap_server):
    imap_server.add_rule("UID FETCH 1", "NO Internal error")
    imap_server.add_rule("UID FETCH 2", format_summary(2))
    assert get_subjects(client.sync_mailbox()) == ["message 2"]


def test_message_that_failed_once_arrives_with_the_next_refresh(client, imap_server):
    imap_server.set_capabilities("CONDSTORE")
    imap_server.add_rule("EXAMINE", *INBOX_STATE, "* OK [HIGHESTMODSEQ 10] .")
    imap_server.add_rule("UID FETCH", format_summary(2), "NO Internal error")
    client.sync_mailbox()
    imap_server.add_rule("UID FETCH", format_summary(1))
    assert get_subjects(client.sync_mailbox()) == ["message 1"]


def test_refresh_shows_a_changed_count(client, imap_server):
    imap_server.add_rule("STATUS", "* STATUS INBOX (MESSAGES 5 UNSEEN 2)")
    client.list_mailboxes()
    imap_server.add_rule("STATUS", "* STATUS INBOX (MESSAGES 5 UNSEEN 1)")
    assert client.list_mailboxes()["INBOX"].unread_count == 1


def test_outage_yields_a_failure_and_no_blank_summaries(client, imap_server):
    items = 'FLAGS () INTERNALDATE "01-Jan-2027 10:00:00 +0000" RFC822.SIZE 9'
    imap_server.add_rule("UID SEARCH", "* SEARCH 1 2 3")
    imap_server.add_rule("UID FETCH", *(f"* {uid} FETCH (UID {uid} {items})" for uid in (1, 2, 3)))
    imap_server.add_rule("UID FETCH .*BODY", "NO Storage is offline")
    assert client.request_sync("INBOX").failures[0].error.code == "mail_server_error"


def test_refused_flag_fetch_reports_no_removal(client, imap_server):
    client.sync_mailbox()
    imap_server.add_rule(r"UID FETCH .*\(FLAGS\)", "NO [UNAVAILABLE] Try again")
    response = client.request_sync("INBOX")
    assert (response.changes, response.failures[0].error.code) == ([], "rate_limited")


def test_search_without_a_search_response_is_empty(client, imap_server):
    imap_server.add_rule("UID SEARCH")
    assert client.search_messages(text=["a"]).messages == []


def test_search_continues_past_the_message_limit(client, imap_server):
    imap_server.add_rule("UID SEARCH", "* SEARCH 2", "OK [MESSAGELIMIT 1000 2] Partial")
    imap_server.add_rule("UID SEARCH .*UID 1:1", "* SEARCH 1")
    assert get_subjects(client.search_messages(text=["a"])) == ["message 2", "message 1"]


def test_charset_is_named_in_upper_case_and_only_when_needed(client, imap_server):
    client.search_messages(text=["cafe"])
    client.search_messages(text=["café"])
    assert imap_server.find_commands("UID SEARCH") == [
        "UID SEARCH UNDELETED TEXT cafe",
        "UID SEARCH CHARSET UTF-8 UNDELETED TEXT {5}café",
    ]


@pytest.mark.parametrize("response", ["NO [BADCHARSET (US-ASCII)] No", "BAD Command Error"])
def test_refused_charset_has_its_own_code(client, imap_server, response):
    imap_server.add_rule("UID SEARCH CHARSET", response)
    with expect_error_code("search_charset_unsupported"):
        client.search_messages(text=["café"])


@pytest.mark.parametrize(
    ("host", "code", "expected_uids"),
    [
        ("mail.test", "9 2,1 11:12", {"2": "11", "1": "12"}),
        ("mail.test", "9 1:2 11", None),
        (YAHOO_HOST, "9 1:2 11:12", None),
        (YAHOO_HOST, "9 1 11", {"1": "11"}),
    ],
)
def test_copyuid_is_used_only_when_reliable(imap_server, connect_client, host, code, expected_uids):
    imap_server.add_rule("UID MOVE", f"* OK [COPYUID {code}] Moved")
    result = connect_client(imap_server, host).apply_action("move", uids=["1:2"], destination="A")
    assert result.destination_uids == expected_uids


def test_large_uid_set_is_sent_in_batches_below_yahoos_limit(client, imap_server):
    client.apply_action("move", uids=["1:1500"], destination="A")
    batches = [command.split()[2] for command in imap_server.find_commands("UID MOVE")]
    assert batches == ["1:700", "701:1400", "1401:1500"]


def test_move_without_move_capability_expunges_only_its_uids(client, imap_server):
    imap_server.set_capabilities("UIDPLUS")
    client.apply_action("move", uids=["1"], destination="A")
    assert imap_server.commands[-3:] == [
        'UID COPY 1 "A"',
        "UID STORE 1 +FLAGS.SILENT (\\Deleted)",
        "UID EXPUNGE 1",
    ]


def test_move_keeps_the_source_when_copy_fails(client, imap_server):
    imap_server.set_capabilities("UIDPLUS")
    imap_server.add_rule("UID COPY", "NO [OVERQUOTA] Mailbox is full")
    assert client.apply_action("move", uids=["1"], destination="A").error
    assert imap_server.find_commands("UID STORE|UID EXPUNGE") == []


def test_move_expunges_no_message_that_it_did_not_copy(client, imap_server):
    imap_server.set_capabilities("UIDPLUS")
    imap_server.add_rule("UID SEARCH", "* SEARCH 2")
    client.apply_action("move", uids=["1:2"], destination="A")
    assert imap_server.find_commands("UID COPY|UID EXPUNGE") == ['UID COPY 2 "A"', "UID EXPUNGE 2"]


def test_refusal_for_a_vanished_uid_is_retried_with_the_rest(client, imap_server):
    imap_server.add_rule("UID MOVE 2:3", "NO Some of the requested messages no longer exist.")
    assert client.apply_action("move", uids=["2:3"], destination="A").error is None
    assert imap_server.commands[-1] == 'UID MOVE 2 "A"'


def test_append_finds_its_copy_where_header_search_is_unreliable(imap_server, connect_client):
    header = format_literal("Message-ID: <sent@example.test>\r\n\r\n")
    imap_server.add_rule("UID SEARCH .*HEADER")
    imap_server.add_rule(
        "UID FETCH", f"* 2 FETCH (UID 2 BODY[HEADER.FIELDS (MESSAGE-ID)] {header})"
    )
    response = connect_client(imap_server, ICLOUD_HOST).append_message("sent", skip_if_present=True)
    assert (response.uid, imap_server.find_commands("APPEND")) == ("2", [])


def test_malformed_status_response_is_a_server_error(client, imap_server):
    imap_server.add_rule("STATUS", "* STATUS INBOX (MESSAGES)")
    with expect_error_code("mail_server_error"):
        client.list_mailboxes()
