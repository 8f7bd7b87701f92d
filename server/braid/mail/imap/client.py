"""IMAPClient over a MailStream. The only module that uses protected members of IMAPClient and
imaplib; tests/mail/test_imap_client.py has a test for each use."""

import imaplib
import logging
from collections.abc import Callable, Sequence
from typing import Any

from imapclient import IMAPClient
from imapclient.imap_utf7 import decode as decode_utf7
from imapclient.imap_utf7 import encode as encode_utf7

from braid.mail.stream import MailStream

# Below WARNING, IMAPClient logs user names, search terms and appended messages.
logging.getLogger("imapclient").setLevel(logging.ERROR)

# Commands in flight must fit the socket buffers, or both sides could block on writing.
PIPELINE_WINDOW_BYTES = 32 * 1024

# A line, or a line that ends in a literal together with that literal.
ResponseRecord = bytes | tuple[bytes, bytes]


def quote_string(text: str) -> str:
    escaped_text = text.replace("\\", "\\\\").replace('"', '\\"')
    return f'"{escaped_text}"'


def quote_mailbox(path: str) -> str:
    return quote_string(encode_utf7(path).decode("ascii"))


def decode_mailbox(name: bytes | int) -> str:
    # The parser returns an unquoted name that consists of digits as a number.
    if isinstance(name, int):
        return str(name)
    try:
        return str(decode_utf7(name))
    except UnicodeDecodeError:
        # One name that is not modified UTF-7, such as "R&D", must not fail the whole listing.
        return name.decode("utf-8", "replace")


class _StreamImap(imaplib.IMAP4):
    """Overrides the transport methods that imaplib documents for subclasses."""

    def __init__(self, stream: MailStream) -> None:
        self._stream = stream
        super().__init__(stream.host)

    def open(self, host: str = "", port: int = 0, timeout: float | None = None) -> None:
        self.sock = self._stream.socket

    def read(self, size: int) -> bytes:
        return self._stream.read(size)

    def readline(self) -> bytes:
        return self._stream.read_line()

    def send(self, data: Any) -> None:  # imaplib declares a buffer and always passes bytes.
        self._stream.send(data)

    def shutdown(self) -> None:
        self._stream.close()

    def _log(self, line: str) -> None:
        """imaplib would keep the last ten lines, of any length, for debugging."""

    def _get_capabilities(self) -> None:
        """imaplib sends CAPABILITY even when the greeting lists them, which costs a round trip."""
        _, lines = self.response("CAPABILITY")
        if lines == [None]:
            _, lines = self.capability()
        self.capabilities = tuple((lines[-1] or b"").decode("ascii", "replace").upper().split())


class StreamImapClient(IMAPClient):  # type: ignore[misc]  # IMAPClient has no type annotations.
    """Adds what IMAPClient lacks for LIST-STATUS, CONDSTORE and COPYUID: sending a command line
    and reading the untagged responses."""

    def __init__(self, stream: MailStream) -> None:
        self._stream = stream
        super().__init__(stream.host, ssl=False)
        # IMAPClient turns on a trace that formats every response.
        self._protocol.debug = 0

    def _create_IMAP4(self) -> imaplib.IMAP4:  # noqa: N802 (overrides IMAPClient)
        """IMAPClient accepts no connected socket, and would resolve the host past the guard."""
        self._protocol = _StreamImap(self._stream)
        return self._protocol

    def send_commands(
        self, commands: Sequence[str], while_waiting: Callable[[], None] | None = None
    ) -> list[str]:
        """Pipelines `commands`, which hold no literal. Returns the text of each NO or BAD.

        `while_waiting` runs during the round trip, and must not use the connection.
        """
        refusals: list[str] = []
        tags: list[bytes] = []
        pending_bytes = 0
        for command in commands:
            # Every public method waits for its response before it returns.
            tags.append(self._protocol._command(*command.split(" ", 1)))
            pending_bytes += len(command)
            if pending_bytes > PIPELINE_WINDOW_BYTES:
                refusals += self._read_refusals(tags)
                tags, pending_bytes = [], 0
        if while_waiting:
            while_waiting()
        return refusals + self._read_refusals(tags)

    def pop_responses(self, name: str) -> list[ResponseRecord]:
        """Removes and returns the untagged responses, or the response codes, called `name`."""
        _, records = self._protocol.response(name)
        return [record for record in records if record is not None]

    def pop_grouped_responses(self, name: str) -> list[list[ResponseRecord]]:
        """Returns one list per response: a tuple for each literal, followed by one line."""
        responses: list[list[ResponseRecord]] = [[]]
        for record in self.pop_responses(name):
            responses[-1].append(record)
            if isinstance(record, bytes):
                responses.append([])
        return responses[:-1]

    def pop_response_line(self, name: str) -> str | None:
        """Removes the single-line responses called `name` and returns the data of the last."""
        lines = [record for record in self.pop_responses(name) if isinstance(record, bytes)]
        return lines[-1].decode("ascii", "replace") if lines else None

    def discard_responses(self) -> None:
        self._protocol.untagged_responses.clear()
        # The last line and the last continuation request.
        vars(self._protocol).update(mo=None, continuation_response="")

    def allow_mailbox_commands(self) -> None:
        """imaplib does not see a SELECT in `send_commands`, so the server checks the state."""
        self._protocol.state = "SELECTED"
        # Otherwise imaplib aborts the next command after a READ-ONLY response code.
        self._protocol.is_readonly = True

    def _read_refusals(self, tags: list[bytes]) -> list[str]:
        # Only this method reads the response to a command that was sent earlier.
        responses = [self._protocol._get_tagged_response(tag) for tag in tags]
        return [data[0].decode("ascii", "replace") for status, data in responses if status != "OK"]
