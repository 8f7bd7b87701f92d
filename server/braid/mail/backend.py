"""The contracts that IMAP, POP and SMTP implement."""

from collections.abc import Iterator, Sequence
from typing import Protocol

from braid.models.account import Capabilities, MailAccount
from braid.models.actions import Action, ActionResult
from braid.models.message import AttachmentQuery, MessageBody, MessageQuery
from braid.models.outgoing import AppendRequest, AppendResponse
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import SyncRequest, SyncResponse


class MailBackend(Protocol):
    """Access to stored mail. Methods block, are thread-safe and raise only GatewayError."""

    def verify_login(self, account: MailAccount) -> Capabilities: ...

    def sync_mailboxes(self, account: MailAccount, request: SyncRequest) -> SyncResponse: ...

    def fetch_message(self, account: MailAccount, query: MessageQuery) -> MessageBody: ...

    def stream_attachment(self, account: MailAccount, query: AttachmentQuery) -> Iterator[bytes]:
        """Yields the decoded content in chunks."""

    def apply_actions(self, account: MailAccount, actions: Sequence[Action]) -> list[ActionResult]:
        """Reports a refused action in its result; raises when the connection or login fails."""

    def append_message(
        self, account: MailAccount, request: AppendRequest, raw_message: bytes
    ) -> AppendResponse: ...

    def search_messages(self, account: MailAccount, request: SearchRequest) -> SearchResponse: ...

    def close(self) -> None:
        """Closes idle connections at shutdown."""


class MailTransport(Protocol):
    """Submission of outgoing mail. Methods raise only GatewayError."""

    async def verify_login(self, account: MailAccount) -> None: ...

    async def send_message(
        self, account: MailAccount, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> list[str]:
        """Returns the refused recipients.

        Raises SEND_OUTCOME_UNKNOWN if the server may have accepted the message. Any other code
        means that it did not.
        """
