"""Everything through which the gateway reaches the outside world."""

from collections.abc import Mapping
from dataclasses import dataclass

import httpx
from sqlalchemy import Engine

from braid.clock import Clock, get_current_time
from braid.mail.backend import MailBackend, MailTransport
from braid.network.dns import DnsResolver
from braid.network.https import HttpsFetcher
from braid.providers import ProviderTable


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    engine: Engine
    providers: ProviderTable
    imap_backend: MailBackend
    pop_backend: MailBackend
    mail_transport: MailTransport
    dns_resolver: DnsResolver
    https_fetcher: HttpsFetcher
    # Keyed by OAuthServer.id.
    oauth_client_ids: Mapping[str, str]
    # Carries requests to token endpoints. None selects httpx's default transport.
    oauth_transport: httpx.AsyncBaseTransport | None = None
    clock: Clock = get_current_time
