"""The network lookups that find a domain's mail servers."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial

from pydantic import ValidationError

from braid.discovery.autoconfig import MAX_AUTOCONFIG_BYTES, build_autoconfig_urls, parse_autoconfig
from braid.errors import ErrorCode, GatewayError
from braid.models.account import Security, ServerSettings
from braid.models.providers import DiscoveredServers, DiscoverySource
from braid.network.dns import DnsResolver
from braid.network.https import HttpsFetcher
from braid.providers import Provider, ProviderTable

TEMPORARY_ERROR_CODES = {ErrorCode.TIMEOUT, ErrorCode.HOST_UNREACHABLE}

Lookup = Callable[[], DiscoveredServers | None]


@dataclass(frozen=True)
class LookupResult:
    servers: DiscoveredServers | None
    # True when a source that could have given a better result was unreachable.
    is_incomplete: bool


def describe_provider_servers(provider: Provider, source: DiscoverySource) -> DiscoveredServers:
    return DiscoveredServers(
        source=source,
        provider_id=provider.id,
        imap=provider.imap,
        pop=provider.pop,
        smtp=provider.smtp,
    )


@dataclass(frozen=True)
class DomainLookup:
    domain: str
    providers: ProviderTable
    dns_resolver: DnsResolver
    https_fetcher: HttpsFetcher

    def find_servers(self) -> LookupResult:
        """Queries the sources in parallel, so that their timeouts do not add up, and returns the
        result of the first in this order: the domain's own file, MX, SRV."""
        lookups: list[Lookup] = [
            *(partial(self._fetch_autoconfig, url) for url in build_autoconfig_urls(self.domain)),
            self._look_up_mx,
            self._look_up_srv,
        ]
        with ThreadPoolExecutor(len(lookups)) as executor:
            futures = [executor.submit(lookup) for lookup in lookups]
        is_incomplete = False
        for future in futures:
            try:
                if servers := future.result():
                    return LookupResult(servers, is_incomplete)
            except GatewayError as error:
                is_incomplete = is_incomplete or error.code in TEMPORARY_ERROR_CODES
        return LookupResult(None, is_incomplete)

    def _fetch_autoconfig(self, url: str) -> DiscoveredServers | None:
        document = self.https_fetcher.fetch_document(url, MAX_AUTOCONFIG_BYTES)
        servers = parse_autoconfig(document, self.domain) if document else None
        return self._identify_provider(servers) if servers else None

    def _look_up_mx(self) -> DiscoveredServers | None:
        # A backup MX can belong to a provider that holds none of the domain's mailboxes.
        preferred_host = next(iter(self.dns_resolver.resolve_mx(self.domain)), "")
        provider = self.providers.find_by_mx_host(preferred_host)
        return describe_provider_servers(provider, "mx") if provider else None

    def _look_up_srv(self) -> DiscoveredServers | None:
        imap = self._find_srv_server("_imaps", "_imap")
        pop = self._find_srv_server("_pop3s", "_pop3")
        if imap is None and pop is None:
            return None
        smtp = self._find_srv_server("_submissions", "_submission")
        return self._identify_provider(
            DiscoveredServers(source="srv", imap=imap, pop=pop, smtp=smtp)
        )

    def _find_srv_server(self, ssl_service: str, starttls_service: str) -> ServerSettings | None:
        services: dict[str, Security] = {ssl_service: "SSL", starttls_service: "STARTTLS"}
        for service, security in services.items():
            for record in self.dns_resolver.resolve_srv(f"{service}._tcp.{self.domain}"):
                try:
                    return ServerSettings(host=record.host, port=record.port, security=security)
                except ValidationError:
                    continue
        return None

    def _identify_provider(self, servers: DiscoveredServers) -> DiscoveredServers:
        """Names a provider only if it runs both servers. Otherwise a domain could list one real
        server to start an OAuth sign-in, and one of its own to receive the token."""
        incoming = servers.imap or servers.pop
        if not (incoming and servers.smtp):
            return servers
        provider = self.providers.find_by_hosts(incoming.host, servers.smtp.host)
        return describe_provider_servers(provider, servers.source) if provider else servers
