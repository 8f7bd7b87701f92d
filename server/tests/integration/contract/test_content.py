import base64
import random

from braid.mime.limits import MAX_MIME_DEPTH
from tests.support.backend_client import get_subjects
from tests.support.error_codes import expect_error_code
from tests.support.raw_messages import NOW, create_raw_message

PROTOCOLS = ["IMAP", "POP"]
FILE_CONTENT = random.Random(1).randbytes(1000)


def store_deeply_nested_message(other_client):
    levels = (
        f"Content-Type: multipart/mixed; boundary={depth}x\r\n\r\n--{depth}x\r\n"
        for depth in range(MAX_MIME_DEPTH + 5)
    )
    other_client.store_message(f"Subject: deep\r\n{''.join(levels)}\r\nText\r\n".encode(), NOW)


def test_body_ref_opens_the_text_and_the_sanitized_html(client, other_client):
    other_client.deliver_message("a", text="Café", html="<b>Café</b><script>run()</script>")
    [message] = client.sync_mailbox().messages
    body = client.fetch_message(message.uid, body_ref=message.body_ref)
    assert (body.body_text, body.body_html) == ("Café", "<b>Café</b>")


def test_message_opens_without_body_ref(client, other_client):
    other_client.deliver_message("a", text="Café", attachment=FILE_CONTENT)
    assert client.fetch_message(client.sync_uids()["a"]).body_text == "Café"


def test_opening_does_not_mark_the_message_seen(client, other_client):
    other_client.deliver_message("a")
    client.fetch_message(client.sync_uids()["a"])
    assert other_client.list_subjects(criterion="SEEN") == []


def test_very_long_lines_and_leading_dots_survive(client, other_client):
    text = f"{'x' * 200_000}\n.\n..dots"
    other_client.store_message(f"Subject: a\n\n{text}\n".replace("\n", "\r\n").encode(), NOW)
    assert client.fetch_message(client.sync_uids()["a"]).body_text == text


def test_attachment_downloads_by_the_part_id_of_its_summary(client, other_client):
    other_client.deliver_message("a", attachment=FILE_CONTENT)
    [message] = client.sync_mailbox().messages
    [attachment] = message.attachments
    assert attachment.filename == "résumé.pdf"
    assert b"".join(client.stream_attachment(message.uid, attachment.part_id)) == FILE_CONTENT


def test_unquoted_filename_keeps_its_spaces(client, other_client):
    raw_message = create_raw_message("a", attachment=FILE_CONTENT)
    parameter = b"filename*=utf-8''r%C3%A9sum%C3%A9.pdf"
    other_client.store_message(raw_message.replace(parameter, b"filename=My new file.pdf"), NOW)
    assert client.sync_mailbox().messages[0].attachments[0].filename == "My new file.pdf"


def test_attachment_content_is_included_on_request(client, other_client):
    other_client.deliver_message("a", attachment=FILE_CONTENT)
    body = client.fetch_message(client.sync_uids()["a"], include_attachment_content=True)
    assert base64.b64decode(body.attachments[0].content_base64) == FILE_CONTENT


def test_unknown_part_is_not_found(client, other_client):
    other_client.deliver_message("a")
    with expect_error_code("message_not_found"):
        client.stream_attachment(client.sync_uids()["a"], "7] FLAGS")


def test_removed_message_is_not_found(client, other_client):
    other_client.deliver_message("a")
    [message] = client.sync_mailbox().messages
    other_client.remove_message("a")
    with expect_error_code("message_not_found"):
        client.fetch_message(message.uid, body_ref=message.body_ref)


def test_multipart_without_its_boundary_reads_as_text(client, other_client):
    other_client.store_message(b"Content-Type: multipart/mixed; boundary=b\r\n\r\nText\r\n", NOW)
    [message] = client.sync_mailbox().messages
    body = client.fetch_message(message.uid, body_ref=message.body_ref)
    assert (message.snippet, body.body_text) == ("Text", "Text")


def test_content_type_without_a_semicolon_reads_as_text(client, other_client):
    raw_message = b"Subject: a\r\nContent-Type: text/plain charset=utf-8\r\n\r\nText\r\n"
    other_client.store_message(raw_message, NOW)
    [message] = client.sync_mailbox().messages
    assert client.fetch_message(message.uid, body_ref=message.body_ref).body_text == "Text"


def test_body_that_directly_follows_the_header_is_read(client, other_client):
    other_client.store_message(b"Subject: a\r\nHello there\r\n", NOW)
    [message] = client.sync_mailbox().messages
    assert client.fetch_message(message.uid, body_ref=message.body_ref).body_text == "Hello there"


def test_message_past_the_depth_limit_does_not_spoil_its_page(client, other_client):
    other_client.deliver_message("plain", age_days=1)
    store_deeply_nested_message(other_client)
    assert get_subjects(client.sync_mailbox()) == ["deep", "plain"]


def test_message_past_the_depth_limit_reports_it_when_opened(client, other_client):
    store_deeply_nested_message(other_client)
    with expect_error_code("mime_depth_exceeded"):
        client.fetch_message(client.sync_uids()["deep"])


def test_expunge_removes_only_the_named_message(client, other_client):
    other_client.deliver_message("removed")
    other_client.deliver_message("kept")
    client.apply_action("expunge", uids=[client.sync_uids()["removed"]])
    assert other_client.list_subjects() == ["kept"]


def test_repeated_expunge_succeeds(client, other_client):
    other_client.deliver_message("a")
    uids = [client.sync_uids()["a"]]
    client.apply_action("expunge", uids=uids)
    assert client.apply_action("expunge", uids=uids).error is None


def test_expunged_message_is_reported_removed_and_never_returns(client, other_client):
    other_client.deliver_message("a")
    uids = [client.sync_uids()["a"]]
    client.apply_action("expunge", uids=uids)
    assert client.sync_mailbox().removed_uids == uids
    assert client.sync_mailbox().messages == []
