"""Downloads of small public documents from hosts that the caller chooses."""

import http.client
import socket
import ssl
import threading
import time
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from typing import Protocol

import httpx2

from braid.errors import ErrorCode, GatewayError
from braid.network.errors import translate_network_errors
from braid.network.guard import GuardedConnector

HTTPS_PORT = 443
MAX_REDIRECTS = 3


class HttpsFetcher(Protocol):
    def fetch_document(self, url: str, max_bytes: int) -> bytes | None:
        """Blocks, and returns the body of a 200 response, or None if the server has no document.

        Raises GatewayError: TIMEOUT or HOST_UNREACHABLE (which includes status 429 and 5xx) for
        a temporary failure, SIZE_LIMIT_EXCEEDED above `max_bytes`, HOST_NOT_ALLOWED for a URL
        that is not public HTTPS, and the host and TLS codes.
        """


@contextmanager
def _enforce_deadline(connection: socket.socket, deadline: float) -> Iterator[None]:
    """Shuts `connection` down at `deadline`. A socket timeout alone restarts with each byte."""
    # Starting TLS detaches the original socket object from its file descriptor.
    duplicate = connection.dup()

    def shut_down_connection() -> None:
        with suppress(OSError):  # The peer has already closed the connection.
            duplicate.shutdown(socket.SHUT_RDWR)

    timer = threading.Timer(deadline - time.monotonic(), shut_down_connection)
    timer.start()
    try:
        yield
    finally:
        timer.cancel()
        duplicate.close()
        if time.monotonic() >= deadline:
            raise TimeoutError


def _parse_https_url(url: str, base_url: httpx2.URL | None = None) -> httpx2.URL:
    try:
        parsed_url = base_url.join(url) if base_url else httpx2.URL(url)
    except (httpx2.InvalidURL, ValueError) as error:
        raise GatewayError(ErrorCode.HOST_NOT_ALLOWED, "The URL is malformed.") from error
    if parsed_url.scheme != "https" or parsed_url.port not in (None, HTTPS_PORT):
        raise GatewayError(ErrorCode.HOST_NOT_ALLOWED, "The URL must use HTTPS on port 443.")
    return parsed_url


@dataclass(frozen=True)
class _HttpResponse:
    status: int
    location: str | None
    body: bytes


@dataclass(frozen=True)
class GuardedHttpsFetcher:
    connector: GuardedConnector
    tls_context: ssl.SSLContext
    timeout_seconds: float = 8.0

    def fetch_document(self, url: str, max_bytes: int) -> bytes | None:
        deadline = time.monotonic() + self.timeout_seconds
        current_url = _parse_https_url(url)
        for _ in range(MAX_REDIRECTS + 1):
            response = self._send_request(current_url, max_bytes, deadline)
            if httpx2.codes.is_redirect(response.status) and response.location:
                current_url = _parse_https_url(response.location, current_url)
            else:
                return _get_document(response)
        return None

    def _send_request(self, url: httpx2.URL, max_bytes: int, deadline: float) -> _HttpResponse:
        host = url.raw_host.decode("ascii")
        timeout = max(deadline - time.monotonic(), 0.001)
        with (
            translate_network_errors(host),
            self.connector.connect(host, HTTPS_PORT, timeout) as tcp_socket,
            _enforce_deadline(tcp_socket, deadline),
            closing(
                http.client.HTTPSConnection(host, HTTPS_PORT, context=self.tls_context)
            ) as client,
        ):
            client.sock = self.tls_context.wrap_socket(tcp_socket, server_hostname=host)
            try:
                client.request("GET", url.raw_path.decode("ascii"), headers={"User-Agent": "Braid"})
                with client.getresponse() as response:
                    body = _read_body(response, max_bytes) if response.status == 200 else b""
            except http.client.HTTPException as error:
                raise ConnectionError("The HTTP response is malformed.") from error
        return _HttpResponse(response.status, response.getheader("Location"), body)


def _read_body(response: http.client.HTTPResponse, max_bytes: int) -> bytes:
    body = response.read(max_bytes + 1)
    if len(body) > max_bytes:
        raise GatewayError(ErrorCode.SIZE_LIMIT_EXCEEDED, f"The body exceeds {max_bytes} bytes.")
    # `length` counts the declared bytes that have not arrived.
    if response.length:
        raise http.client.IncompleteRead(body)
    return body


def _get_document(response: _HttpResponse) -> bytes | None:
    if response.status == 429 or httpx2.codes.is_server_error(response.status):
        raise GatewayError(ErrorCode.HOST_UNREACHABLE, f"HTTP status {response.status}.")
    return response.body if response.status == 200 else None
