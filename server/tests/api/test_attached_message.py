from braid.mime.limits import MAX_MESSAGE_BYTES
from tests.support.gateway_requests import MESSAGE_QUERY, build_headers, get_error_code
from tests.support.mime_entities import build_html


def get_attached_message(client):
    query = {**MESSAGE_QUERY, "partId": "2"}
    return client.get("/mail/attached-message", params=query, headers=build_headers())


def test_decodes_the_header(client, backend):
    backend.attachment_chunks = [b"Subject: =?utf-8?Q?Caf", b"=C3=A9?=\r\n\r\nHi"]

    assert get_attached_message(client).json()["subject"] == "Café"


def test_sanitizes_the_body(client, backend):
    backend.attachment_chunks = [build_html("Hi<script>alert(1)</script>")]

    assert get_attached_message(client).json()["body"]["bodyHtml"] == "Hi"


def test_refuses_a_message_past_the_size_limit(client, backend):
    backend.attachment_chunks = [bytes(MAX_MESSAGE_BYTES), b"x"]

    assert get_error_code(get_attached_message(client)) == "size_limit_exceeded"
