"""The byte stream beneath imaplib and poplib, bounded in time and size."""

import io
import socket
import ssl
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from braid.errors import ErrorCode
from braid.mail.errors import ConnectionFailedError
from braid.mime.limits import MAX_MESSAGE_BYTES
from braid.network.errors import to_gateway_error
from braid.network.hostname import to_ascii_host

MIN_BYTES_PER_SECOND = 16 * 1024
MAX_OPERATION_BYTES = 2 * MAX_MESSAGE_BYTES
BUFFER_BYTES = 64 * 1024


class _CallbackReader(io.RawIOBase):
    def __init__(self, receive_into: Callable[[memoryview], int]) -> None:
        self._receive_into = receive_into

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: memoryview) -> int:  # type: ignore[override]  # BufferedReader passes a memoryview.
        return self._receive_into(buffer)


class MailStream:
    """A socket whose methods raise only ConnectionFailedError.

    A socket timeout restarts with every byte, so a server that drips bytes could hold a thread
    forever. Each response therefore has a deadline: `timeout_seconds` after the command was sent,
    extended by one second for every MIN_BYTES_PER_SECOND received.
    """

    def __init__(
        self,
        connection: socket.socket,
        host: str,
        timeout_seconds: float,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self.host = host
        self.socket = connection
        self.timeout_seconds = timeout_seconds
        self._get_time = get_time
        self._reader = self._create_reader()
        self.begin_operation()

    def begin_operation(self) -> None:
        self._received_bytes = 0
        self._deadline = self._get_time() + self.timeout_seconds

    def start_tls(self, context: ssl.SSLContext) -> None:
        with self._translate_errors():
            self.socket.settimeout(self.timeout_seconds)
            self.socket = context.wrap_socket(self.socket, server_hostname=to_ascii_host(self.host))
        # Bytes that were buffered before the handshake are not authenticated.
        self._reader = self._create_reader()

    def send(self, data: bytes) -> None:
        with self._translate_errors():
            self.socket.settimeout(self.timeout_seconds)
            for offset in range(0, len(data), BUFFER_BYTES * 4):
                self.socket.sendall(data[offset : offset + BUFFER_BYTES * 4])
        self._deadline = self._get_time() + self.timeout_seconds

    def read(self, byte_count: int) -> bytes:
        self._check_size(byte_count)
        return self._reader.read(byte_count)

    def read_line(self) -> bytes:
        return self._reader.readline()

    def close(self) -> None:
        self.socket.close()

    @property
    def is_closed(self) -> bool:
        return self.socket.fileno() == -1

    def _create_reader(self) -> io.BufferedReader:
        return io.BufferedReader(_CallbackReader(self._receive_into), BUFFER_BYTES)

    def _receive_into(self, buffer: memoryview) -> int:
        with self._translate_errors():
            remaining_seconds = self._deadline - self._get_time()
            if remaining_seconds <= 0:
                raise TimeoutError
            self.socket.settimeout(min(remaining_seconds, self.timeout_seconds))
            byte_count = self.socket.recv_into(buffer)
            if byte_count == 0:
                raise ConnectionResetError
        self._deadline += byte_count / MIN_BYTES_PER_SECOND
        self._received_bytes += byte_count
        self._check_size(self._received_bytes)
        return byte_count

    def _check_size(self, byte_count: int) -> None:
        if byte_count > MAX_OPERATION_BYTES:
            raise ConnectionFailedError(
                ErrorCode.SIZE_LIMIT_EXCEEDED,
                f"The response exceeds {MAX_OPERATION_BYTES} bytes.",
                host=self.host,
            )

    @contextmanager
    def _translate_errors(self) -> Iterator[None]:
        try:
            yield
        except OSError as error:
            response = to_gateway_error(error, self.host).response
            raise ConnectionFailedError(response.code, response.message, host=self.host) from error
