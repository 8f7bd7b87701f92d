"""Sends requests for hosts under .test to a fixture, and all others to the real implementation."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from urllib.parse import urlsplit

from braid.mail.backend import MailBackend, MailTransport
from braid.models.account import Capabilities, MailAccount
from braid.models.actions import Action, ActionResult
from braid.models.message import AttachmentQuery, MessageBody, MessageQuery
from braid.models.outgoing import AppendRequest, AppendResponse
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import SyncRequest, SyncResponse
from braid.network.dns import DnsResolver, SrvRecord
from braid.network.hostname import is_within_domain
from braid.network.https import HttpsFetcher

Implementation = TypeVar("Implementation")


@dataclass(frozen=True)
class HostRouter(Generic[Implementation]):
    fixture: Implementation
    real: Implementation

    def select(self, host: str) -> Implementation:
        is_fixture_host = is_within_domain(host.lower().removesuffix("."), "test")
        return self.fixture if is_fixture_host else self.real


class RoutedBackend(HostRouter[MailBackend]):
    def verify_login(self, account: MailAccount) -> Capabilities:
        return self.select(account.incoming.host).verify_login(account)

    def sync_mailboxes(self, account: MailAccount, request: SyncRequest) -> SyncResponse:
        return self.select(account.incoming.host).sync_mailboxes(account, request)

    def fetch_message(self, account: MailAccount, query: MessageQuery) -> MessageBody:
        return self.select(account.incoming.host).fetch_message(account, query)

    def stream_attachment(self, account: MailAccount, query: AttachmentQuery) -> Iterator[bytes]:
        return self.select(account.incoming.host).stream_attachment(account, query)

    def apply_actions(self, account: MailAccount, actions: Sequence[Action]) -> list[ActionResult]:
        return self.select(account.incoming.host).apply_actions(account, actions)

    def append_message(
        self, account: MailAccount, request: AppendRequest, raw_message: bytes
    ) -> AppendResponse:
        return self.select(account.incoming.host).append_message(account, request, raw_message)

    def search_messages(self, account: MailAccount, request: SearchRequest) -> SearchResponse:
        return self.select(account.incoming.host).search_messages(account, request)

    def close(self) -> None:
        self.fixture.close()
        self.real.close()


class RoutedTransport(HostRouter[MailTransport]):
    async def verify_login(self, account: MailAccount) -> None:
        await self.select(account.outgoing.host).verify_login(account)

    async def send_message(
        self, account: MailAccount, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> list[str]:
        transport = self.select(account.outgoing.host)
        return await transport.send_message(account, sender, recipients, raw_message)


class RoutedDnsResolver(HostRouter[DnsResolver]):
    def resolve_txt(self, name: str) -> list[str]:
        return self.select(name).resolve_txt(name)

    def resolve_mx(self, name: str) -> list[str]:
        return self.select(name).resolve_mx(name)

    def resolve_srv(self, name: str) -> list[SrvRecord]:
        return self.select(name).resolve_srv(name)


class RoutedHttpsFetcher(HostRouter[HttpsFetcher]):
    def fetch_document(self, url: str, max_bytes: int) -> bytes | None:
        return self.select(urlsplit(url).hostname or "").fetch_document(url, max_bytes)
