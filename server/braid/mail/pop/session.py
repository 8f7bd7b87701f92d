"""A POP session: poplib over a MailStream."""

import base64
import poplib
import ssl
from collections.abc import Sequence
from contextlib import suppress
from functools import cached_property

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import (
    ConnectionFailedError,
    create_login_error,
    create_starttls_error,
    find_transient_error_code,
)
from braid.mail.pop.client import StreamPopClient
from braid.mail.stream import MailStream
from braid.mail.xoauth2 import build_xoauth2_payload
from braid.models.account import MailAccount

PIPELINE_WINDOW_SIZE = 200
_CLOSE_TIMEOUT_SECONDS = 2


class PopSession:
    def __init__(self, stream: MailStream, account: MailAccount, context: ssl.SSLContext) -> None:
        self.stream = stream
        self.has_responded = False
        self._client = StreamPopClient(stream)
        if account.incoming.security == "STARTTLS":
            self._start_tls(context)
        try:
            self._authenticate(account)
        except poplib.error_proto as error:
            raise create_login_error(str(error), stream.host) from None

    def begin_operation(self) -> None:
        self.stream.begin_operation()
        self.has_responded = False

    def end_operation(self) -> None:
        self.stream.end_operation()

    def close(self) -> None:
        """Waits for QUIT, after which the server has released its lock on the mailbox."""
        if not self.stream.is_closed:
            self.stream.timeout_seconds = _CLOSE_TIMEOUT_SECONDS
            # Nothing depends on the outcome: `delete_messages` sends its own QUIT.
            with suppress(poplib.error_proto, ConnectionFailedError):
                self._client.quit()
        self.stream.close()

    @cached_property
    def message_numbers(self) -> dict[str, int]:
        """Maps each UIDL to its message number, in the server's order."""
        try:
            lines = self._client.uidl()[1]
        except poplib.error_proto as error:
            raise create_refusal_error(error, ErrorCode.OPERATION_UNSUPPORTED) from None
        self.stream.retain_received_bytes()
        return {uidl.decode("ascii"): int(number) for number, uidl in map(_split_listing, lines)}

    @cached_property
    def message_sizes(self) -> dict[int, int]:
        lines = self._client.list()[1]
        self.stream.retain_received_bytes()
        return {int(number): int(size) for number, size in map(_split_listing, lines)}

    @cached_property
    def can_pipeline(self) -> bool:
        try:
            return "PIPELINING" in self._client.capa()
        except poplib.error_proto:
            return False

    def fetch_prefixes(self, numbers: Sequence[int], line_count: int) -> list[bytes]:
        """Returns the header and first lines of each message; b"" for an unreadable one."""
        window_size = PIPELINE_WINDOW_SIZE if self.can_pipeline else 1
        prefixes = []
        for offset in range(0, len(numbers), window_size):
            window = numbers[offset : offset + window_size]
            responses = self._client.run_pipeline([f"TOP {n} {line_count}" for n in window])
            for number, response in zip(window, responses, strict=True):
                # TOP is an optional command.
                content = response if isinstance(response, bytes) else self.fetch_message(number)
                prefixes.append(content or b"")
        return prefixes

    def fetch_message(self, number: int) -> bytes | None:
        """Returns None if the server no longer has the message."""
        [response] = self._client.run_pipeline([f"RETR {number}"])
        if isinstance(response, bytes):
            self.has_responded = True
            return response
        if find_transient_error_code(str(response)):
            raise create_refusal_error(response)
        return None

    def delete_messages(self, numbers: Sequence[int]) -> None:
        """Ends the session. The server deletes nothing unless QUIT succeeds."""
        try:
            for number in numbers:
                self._client.dele(number)
            self._client.quit()
        finally:
            self.stream.close()

    def _start_tls(self, context: ssl.SSLContext) -> None:
        try:
            self._client.run_command("STLS")
        except poplib.error_proto:
            raise create_starttls_error(self.stream.host) from None
        self.stream.start_tls(context)

    def _authenticate(self, account: MailAccount) -> None:
        if account.auth_type == "PASSWORD":
            self._client.user(account.username)
            self._client.pass_(account.secret)
            return
        # Microsoft requires the payload on its own line.
        self._client.run_command("AUTH XOAUTH2")
        payload = base64.b64encode(build_xoauth2_payload(account)).decode()
        if not self._client.run_command(payload).startswith(b"+OK"):
            # Gmail sends a second challenge with the error, and expects an empty response to it.
            self._client.run_command("")


def create_refusal_error(
    refusal: poplib.error_proto, default_code: ErrorCode = ErrorCode.MAIL_SERVER_ERROR
) -> GatewayError:
    code = find_transient_error_code(str(refusal)) or default_code
    return GatewayError(code, "The server refused the command.")


def _split_listing(line: bytes) -> tuple[bytes, bytes]:
    number, value, *_ = line.split()
    return number, value
