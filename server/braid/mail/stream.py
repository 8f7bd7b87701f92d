"""The byte stream beneath imaplib and poplib, bounded in time and size."""

import io
import socket
import ssl
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from braid.byte_budget import ByteBudget
from braid.errors import ErrorCode
from braid.mail.errors import ConnectionFailedError
from braid.mime.limits import MAX_MESSAGE_BYTES
from braid.network.errors import to_gateway_error
from braid.network.hostname import to_ascii_host

MIN_BYTES_PER_SECOND = 16 * 1024
MAX_OPERATION_BYTES = 2 * MAX_MESSAGE_BYTES
BUFFER_BYTES = 64 * 1024

# A stream may hold this much without a reservation, so that downloads cannot block a refresh.
MAX_UNRESERVED_BYTES = 256 * 1024
MAX_RESERVED_BYTES_PER_HOST = 256 * 1024 * 1024
MAX_RESERVED_BYTES = 512 * 1024 * 1024


def create_response_budget() -> ByteBudget:
    """The streams of an instance share one budget. The owner of a reservation is the host."""
    return ByteBudget(max_bytes=MAX_RESERVED_BYTES, max_bytes_per_owner=MAX_RESERVED_BYTES_PER_HOST)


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

    Received bytes count against `budget` until the operation ends or the stream closes.
    """

    def __init__(
        self,
        connection: socket.socket,
        host: str,
        timeout_seconds: float,
        budget: ByteBudget,
        get_time: Callable[[], float] = time.monotonic,
    ) -> None:
        self.host = host
        self.socket = connection
        self.timeout_seconds = timeout_seconds
        self._budget = budget
        self._budget_owner = to_ascii_host(host)
        self._get_time = get_time
        self._received_bytes = 0
        self._retained_bytes = 0
        self._reserved_bytes = 0
        self._reader = self._create_reader()
        self.begin_operation()

    def begin_operation(self) -> None:
        self._deadline = self._get_time() + self.timeout_seconds

    def end_operation(self) -> None:
        """The caller no longer holds what it received, apart from the retained bytes."""
        self._received_bytes = self._retained_bytes
        self._update_reservation()

    def retain_received_bytes(self) -> None:
        """Counts the bytes received so far until the stream closes, for responses that are kept."""
        self._retained_bytes = self._received_bytes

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
        self._retained_bytes = 0
        self.end_operation()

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
        self._update_reservation()
        return byte_count

    def _update_reservation(self) -> None:
        added_bytes = max(self._received_bytes - MAX_UNRESERVED_BYTES, 0) - self._reserved_bytes
        if added_bytes < 0:
            self._budget.release_bytes(self._budget_owner, -added_bytes)
        elif added_bytes > 0 and not self._budget.reserve_bytes(self._budget_owner, added_bytes):
            raise ConnectionFailedError(
                ErrorCode.SERVICE_UNAVAILABLE, "Too many downloads are in progress.", host=self.host
            )
        self._reserved_bytes += added_bytes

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
