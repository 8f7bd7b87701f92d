"""poplib over a MailStream. The only module that uses poplib's protected members: poplib has no
public way to take a connected socket, read a long line, authenticate with XOAUTH2 or pipeline."""

import io
import poplib
import socket
from collections.abc import Callable, Sequence

from braid.mail.stream import MailStream


class StreamPopClient(poplib.POP3):
    """Replaces poplib's line transport, which refuses lines over 2,048 bytes."""

    # Inherited, but missing from the type stubs.
    _shortcmd: Callable[[str], bytes]
    _getlongresp: Callable[[], tuple[bytes, list[bytes], int]]

    def __init__(self, stream: MailStream) -> None:
        self._stream = stream
        self.file = io.BytesIO()
        try:
            super().__init__(stream.host)
        finally:
            # poplib opens a reader of its own, which would keep the socket from closing.
            self.file.close()

    def _create_socket(self, timeout: float) -> socket.socket:
        return self._stream.socket

    def _putline(self, line: bytes) -> None:
        self._stream.send(line + b"\r\n")

    def _getline(self) -> tuple[bytes, int]:
        line = self._stream.read_line()
        return line.removesuffix(b"\n").removesuffix(b"\r"), len(line)

    def close(self) -> None:
        self._stream.close()

    def run_command(self, command: str) -> bytes:
        """For the commands that poplib lacks, and for STLS, which must go through the stream."""
        return self._shortcmd(command)

    def run_pipeline(self, commands: Sequence[str]) -> list[bytes | poplib.error_proto]:
        """Returns the content of each multi-line response, or its refusal."""
        self._putline("\r\n".join(commands).encode())
        responses: list[bytes | poplib.error_proto] = []
        for _ in commands:
            try:
                responses.append(b"\r\n".join([*self._getlongresp()[1], b""]))
            except poplib.error_proto as refusal:
                responses.append(refusal)
        return responses
