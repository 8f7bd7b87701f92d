"""The MailBackend for IMAP accounts."""

import ssl
from collections.abc import Callable, Iterator, Sequence
from functools import partial
from typing import TypeVar

from braid.byte_budget import ByteBudget
from braid.mail.imap import actions as imap_actions
from braid.mail.imap import append, content, search, sync
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.errors import translate_imap_errors
from braid.mail.imap.login import log_in
from braid.mail.opener import StreamOpener
from braid.mail.pool import ConnectionPool, PoolLimits
from braid.mime.structure import MimePart
from braid.mime.transfer_encoding import stream_transfer_decoding
from braid.models.account import Capabilities, MailAccount
from braid.models.actions import Action, ActionResult
from braid.models.message import AttachmentQuery, MessageBody, MessageQuery
from braid.models.outgoing import AppendRequest, AppendResponse
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import SyncRequest, SyncResponse
from braid.network.guard import GuardedConnector
from braid.providers import DEFAULT_MAX_CONNECTIONS, ProviderTable

IDLE_SECONDS = 120
ATTACHMENT_CHUNK_BYTES = 2 * 1024 * 1024

ResultT = TypeVar("ResultT")


class ImapBackend:
    def __init__(
        self,
        connector: GuardedConnector,
        tls_context: ssl.SSLContext,
        providers: ProviderTable,
        response_budget: ByteBudget,
        *,
        timeout_seconds: float = 20,
    ) -> None:
        self._opener = StreamOpener(connector, tls_context, timeout_seconds, response_budget)
        self._providers = providers
        limits = PoolLimits(idle_seconds=IDLE_SECONDS, wait_seconds=timeout_seconds)
        self._pool = ConnectionPool(self._open_connection, self._get_connection_limit, limits)

    def verify_login(self, account: MailAccount) -> Capabilities:
        return self._pool.run_operation(
            account, ImapConnection.get_capabilities, needs_new_connection=True
        )

    def sync_mailboxes(self, account: MailAccount, request: SyncRequest) -> SyncResponse:
        return self._run(account, partial(sync.sync_mailboxes, request=request))

    def fetch_message(self, account: MailAccount, query: MessageQuery) -> MessageBody:
        return self._run(account, partial(content.fetch_message, query=query))

    def stream_attachment(self, account: MailAccount, query: AttachmentQuery) -> Iterator[bytes]:
        part = self._run(account, partial(content.locate_attachment, query=query))
        if isinstance(part, bytes):
            yield part
        else:
            chunks = self._stream_encoded_part(account, query, part)
            yield from stream_transfer_decoding(chunks, part.transfer_encoding)

    def apply_actions(self, account: MailAccount, actions: Sequence[Action]) -> list[ActionResult]:
        return self._run(account, partial(imap_actions.apply_actions, actions=actions))

    def append_message(
        self, account: MailAccount, request: AppendRequest, raw_message: bytes
    ) -> AppendResponse:
        return self._run(
            account, partial(append.append_message, request=request, raw_message=raw_message)
        )

    def search_messages(self, account: MailAccount, request: SearchRequest) -> SearchResponse:
        return self._run(account, partial(search.search_messages, request=request))

    def close(self) -> None:
        self._pool.close()

    def _stream_encoded_part(
        self, account: MailAccount, query: AttachmentQuery, part: MimePart
    ) -> Iterator[bytes]:
        """Holds no connection between chunks, so a slow or abandoned download blocks nothing."""
        fetch_range = partial(
            content.fetch_part_range, location=query, part=part, size=ATTACHMENT_CHUNK_BYTES
        )
        offset = 0
        # Microsoft reports estimated sizes, so only a short chunk marks the end.
        while True:
            chunk = self._run(account, partial(fetch_range, offset=offset))
            yield chunk
            if len(chunk) != ATTACHMENT_CHUNK_BYTES:
                return
            offset += len(chunk)

    def _run(self, account: MailAccount, operation: Callable[[ImapConnection], ResultT]) -> ResultT:
        def run_with_translated_errors(connection: ImapConnection) -> ResultT:
            with translate_imap_errors(account.incoming.host):
                return operation(connection)

        return self._pool.run_operation(account, run_with_translated_errors)

    def _open_connection(self, account: MailAccount) -> ImapConnection:
        host = account.incoming.host
        with self._opener.open_stream(account.incoming) as stream, translate_imap_errors(host):
            client = log_in(stream, account, self._opener.tls_context)
            return ImapConnection(stream, client, self._providers.find_by_host(host))

    def _get_connection_limit(self, account: MailAccount) -> int:
        provider = self._providers.find_by_host(account.incoming.host)
        return provider.max_connections if provider else DEFAULT_MAX_CONNECTIONS
