import pytest

from braid.api.upload import MAX_UPLOAD_BYTES
from braid.main import MAX_JSON_BODY_BYTES
from braid.models.actions import MAX_ACTIONS_PER_REQUEST
from braid.models.outgoing import MAX_ATTACHMENT_BYTES, MAX_RECIPIENTS_PER_FIELD
from tests.support.gateway_requests import (
    build_headers,
    build_send_request,
    get_error_code,
    post_send,
    post_sync,
)

ATTACHMENT = {"filename": "photo.jpg", "mimeType": "image/jpeg"}


def post_json_bytes(client, path, content, **headers):
    all_headers = {**build_headers(), "Content-Type": "application/json", **headers}
    return client.post(path, content=content, headers=all_headers)


def test_missing_authorization_is_not_reported_as_a_wrong_password(client):
    assert get_error_code(client.post("/mail/sync", json={"mailboxes": []})) == "invalid_request"


@pytest.mark.parametrize(
    "value", ["Bearer a", "Bearer e30", "Bearer /w", "Basic e30", b"Bearer \xff"]
)
def test_malformed_authorization_is_refused(client, value):
    assert get_error_code(post_sync(client, headers={"Authorization": value})) == "invalid_request"


@pytest.mark.parametrize("field", ["username", "secret"])
@pytest.mark.parametrize("value", ["a\r\nb", "a\n", "a\x00"])
def test_control_character_in_the_account_never_reaches_the_backend(client, backend, field, value):
    response = post_sync(client, headers=build_headers(**{field: value}))

    assert (get_error_code(response), backend.logins) == ("invalid_request", [])


def test_line_break_in_a_search_term_is_refused(client):
    body = {"mailbox": "INBOX", "criteria": {"text": ["a\r\nA1 LOGOUT"]}}

    response = client.post("/mail/search", json=body, headers=build_headers())

    assert get_error_code(response) == "invalid_request"


@pytest.mark.parametrize("content", [b"{", b"\xff", b"[" * 100_000, b'{"mailboxes": NaN}'], ids=len)
def test_malformed_json_is_refused(client, content):
    assert get_error_code(post_json_bytes(client, "/mail/sync", content)) == "invalid_request"


def test_unknown_path_has_a_typed_error(client):
    assert get_error_code(client.get("/unknown")) == "invalid_request"


def test_declared_oversize_upload_is_refused_without_its_body(client):
    headers = {
        **build_headers(),
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(MAX_UPLOAD_BYTES + 1),
    }

    assert get_error_code(client.post("/mail/send", headers=headers)) == "size_limit_exceeded"


def test_chunked_oversize_body_is_refused(client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b"{}"])

    assert get_error_code(post_json_bytes(client, "/mail/sync", chunks)) == "size_limit_exceeded"


def test_too_many_actions_are_refused(client):
    actions = [{"kind": "create_mailbox", "name": "A"}] * (MAX_ACTIONS_PER_REQUEST + 1)

    response = client.post("/mail/actions", json={"actions": actions}, headers=build_headers())

    assert get_error_code(response) == "size_limit_exceeded"


def test_too_many_recipients_are_refused(client):
    request = build_send_request(to=[{"email": "a@example.test"}] * (MAX_RECIPIENTS_PER_FIELD + 1))

    assert get_error_code(post_send(client, request)) == "size_limit_exceeded"


def test_attachments_at_the_limit_are_sent(client):
    request = build_send_request(attachments=[ATTACHMENT]) | {"sentMailbox": None}

    assert post_send(client, request, contents=[bytes(MAX_ATTACHMENT_BYTES)]).status_code == 200


def test_attachments_above_the_limit_are_refused(client):
    request = build_send_request(attachments=[ATTACHMENT] * 2)

    response = post_send(client, request, contents=[bytes(MAX_ATTACHMENT_BYTES), b"x"])

    assert get_error_code(response) == "size_limit_exceeded"


def test_request_field_above_one_megabyte_is_accepted(client):
    request = build_send_request(bodyText="A line of a long forward.\n" * 50_000)

    assert post_send(client, request).status_code == 200


def test_missing_file_is_refused(client):
    request = build_send_request(attachments=[ATTACHMENT])

    assert get_error_code(post_send(client, request)) == "invalid_request"


def test_message_without_recipients_is_refused(client):
    assert get_error_code(post_send(client, build_send_request(to=[]))) == "invalid_request"


@pytest.mark.parametrize(
    "content_type", ["multipart/form-data; boundary=x", "multipart/form-data", "text/plain"]
)
def test_malformed_upload_is_refused(client, content_type):
    headers = {**build_headers(), "Content-Type": content_type}

    response = client.post("/mail/send", content=b"not a form", headers=headers)

    assert get_error_code(response) == "invalid_request"
