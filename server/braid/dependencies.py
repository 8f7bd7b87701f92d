"""Everything through which the gateway reaches the outside world."""

from collections.abc import Mapping
from dataclasses import dataclass, field

import httpx2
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
    # Carries requests to the token endpoints in `providers`.
    oauth_transport: httpx2.AsyncBaseTransport = field(default_factory=httpx2.AsyncHTTPTransport)
    clock: Clock = get_current_time
