import select
import threading
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.network.https import GuardedHttpsFetcher
from tests.support.loopback import create_loopback_connector, create_server_context

MAX_BYTES = 10
REDIRECTS = {
    "/relative": "document",
    "/loop": "/loop",
    "/insecure": "http://site.test/document",
    "/private": "https://private.test/document",
    "/malformed": "https://site.test:port",
}
RESPONSES = {
    "/document": b"HTTP/1.1 200 OK\r\nContent-Length: 7\r\n\r\ncontent",
    "/chunked": b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n7\r\ncontent\r\n0\r\n\r\n",
    "/large": b"HTTP/1.1 200 OK\r\n\r\n" + bytes(MAX_BYTES + 1),
    "/truncated": b"HTTP/1.1 200 OK\r\nContent-Length: 7\r\n\r\ncon",
    "/missing": b"HTTP/1.1 404 Not Found\r\n\r\n",
    "/unavailable": b"HTTP/1.1 503 Service Unavailable\r\n\r\n",
    "/garbage": b"not HTTP\r\n",
} | {
    path: f"HTTP/1.1 302 Found\r\nLocation: {location}\r\n\r\n".encode()
    for path, location in REDIRECTS.items()
}


class DocumentHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        if self.path != "/endless":
            self.wfile.write(RESPONSES[self.path])
            return
        self.wfile.write(b"HTTP/1.1 200 OK\r\n\r\n")
        # Drips bytes until the client closes the connection, which makes the socket readable.
        while not select.select([self.connection], [], [], 0.01)[0]:
            self.wfile.write(b"x")


@pytest.fixture(scope="module")
def server_port(certificate_authority):
    context = create_server_context(certificate_authority, "site.test")
    with HTTPServer(("127.0.0.1", 0), DocumentHandler) as server:
        server.socket = context.wrap_socket(server.socket, server_side=True)
        threading.Thread(target=server.serve_forever).start()
        yield server.server_port
        server.shutdown()


@pytest.fixture
def fetcher(server_port, tls_context):
    connector = replace(
        create_loopback_connector(server_port),
        resolve_host=lambda host: ["10.0.0.1" if host == "private.test" else "127.0.0.1"],
    )
    return GuardedHttpsFetcher(connector, tls_context)


def get_error_code(fetcher, url, max_bytes=MAX_BYTES):
    with pytest.raises(GatewayError) as error:
        fetcher.fetch_document(url, max_bytes)
    return error.value.code


@pytest.mark.parametrize("path", ["/document", "/chunked", "/relative"])
def test_returns_the_document(fetcher, path):
    assert fetcher.fetch_document(f"https://site.test{path}", MAX_BYTES) == b"content"


@pytest.mark.parametrize("path", ["/missing", "/loop"])
def test_returns_none_without_a_document(fetcher, path):
    assert fetcher.fetch_document(f"https://site.test{path}", MAX_BYTES) is None


@pytest.mark.parametrize(
    ("url", "expected_code"),
    [
        ("http://site.test/document", ErrorCode.HOST_NOT_ALLOWED),
        ("https://site.test:8443/document", ErrorCode.HOST_NOT_ALLOWED),
        ("https://site.test/insecure", ErrorCode.HOST_NOT_ALLOWED),
        ("https://site.test/private", ErrorCode.HOST_NOT_ALLOWED),
        ("https://site.test/malformed", ErrorCode.HOST_NOT_ALLOWED),
        ("https://site.test/large", ErrorCode.SIZE_LIMIT_EXCEEDED),
        ("https://site.test/unavailable", ErrorCode.HOST_UNREACHABLE),
        ("https://site.test/garbage", ErrorCode.HOST_UNREACHABLE),
        ("https://site.test/truncated", ErrorCode.HOST_UNREACHABLE),
        ("https://other.test/document", ErrorCode.TLS_CERTIFICATE_INVALID),
    ],
)
def test_failure_has_its_code(fetcher, url, expected_code):
    assert get_error_code(fetcher, url) is expected_code


def test_response_that_never_ends_times_out(fetcher):
    fetcher = replace(fetcher, timeout_seconds=0.2)

    assert get_error_code(fetcher, "https://site.test/endless", 10_000) is ErrorCode.TIMEOUT
