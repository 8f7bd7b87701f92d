"""Observes ASGI messages, because the test client buffers a whole response."""

import asyncio
from urllib.parse import urlencode

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.main import create_app
from tests.support.gateway_requests import MESSAGE_QUERY, build_headers, build_settings

END_OF_RESPONSE = "end of response"


@pytest.fixture
def events():
    return []


@pytest.fixture
def download_attachment(database_url, dependencies, events):
    app = create_app(build_settings(database_url), dependencies)
    scope = {
        "type": "http",
        "method": "GET",
        "path": "/mail/attachment",
        "query_string": urlencode(MESSAGE_QUERY | {"partId": "2"}).encode(),
        "headers": [(b"authorization", build_headers()["Authorization"].encode())],
    }

    async def record_message(message):
        if message["type"] == "http.response.body":
            events.append(("sent", message["body"]) if message["more_body"] else END_OF_RESPONSE)

    return lambda: app(scope, asyncio.Event().wait, record_message)


async def test_chunk_is_sent_before_the_next_is_read(download_attachment, backend, events):
    def generate_chunks():
        for chunk in (b"1", b"2"):
            events.append(("read", chunk))
            yield chunk

    backend.attachment_chunks = generate_chunks()

    await download_attachment()

    assert events == [
        ("read", b"1"),
        ("sent", b"1"),
        ("read", b"2"),
        ("sent", b"2"),
        END_OF_RESPONSE,
    ]


async def test_failed_download_never_looks_complete(download_attachment, backend, events):
    def generate_chunks():
        yield b"1"
        raise GatewayError(ErrorCode.TIMEOUT, "No response.")

    backend.attachment_chunks = generate_chunks()

    await download_attachment()

    assert events == [("sent", b"1")]
