from unittest.mock import Mock

from braid.mail.stream import (
    MAX_OPERATION_BYTES,
    MIN_BYTES_PER_SECOND,
    MailStream,
    create_response_budget,
)
from tests.support.error_codes import expect_error_code

TIMEOUT_SECONDS = 20


class FakeSocket(Mock):
    """Receives `chunk` once a second on its own clock, forever."""

    now = 0

    def recv_into(self, buffer):
        self.now += 1
        chunk = self.chunk[: len(buffer)]
        buffer[: len(chunk)] = chunk
        return len(chunk)


def create_stream(chunk):
    connection = FakeSocket(chunk=chunk)
    return MailStream(
        connection, "mail.test", TIMEOUT_SECONDS, create_response_budget(), lambda: connection.now
    )


def test_server_that_drips_bytes_times_out_at_the_deadline():
    stream = create_stream(b"x")
    with expect_error_code("timeout"):
        stream.read_line()
    assert stream.socket.now <= TIMEOUT_SECONDS + 1


def test_steady_download_may_outlast_the_timeout():
    byte_count = MIN_BYTES_PER_SECOND * TIMEOUT_SECONDS * 5
    assert len(create_stream(b"x" * MIN_BYTES_PER_SECOND).read(byte_count)) == byte_count


def test_each_command_restarts_the_deadline():
    stream = create_stream(b"\n")
    stream.socket.now = TIMEOUT_SECONDS * 2
    stream.send(b"NOOP\r\n")
    assert stream.read_line() == b"\n"


def test_endless_response_is_refused():
    stream = create_stream(b"x" * 2**16)
    with expect_error_code("size_limit_exceeded"):
        stream.read_line()


def test_oversized_literal_is_refused_before_reading():
    stream = create_stream(b"x")
    with expect_error_code("size_limit_exceeded"):
        stream.read(MAX_OPERATION_BYTES + 1)


def test_end_of_stream_is_a_failed_connection():
    with expect_error_code("host_unreachable"):
        create_stream(b"").read_line()
