"""The network lookups that find a domain's mail servers."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial

from pydantic import ValidationError

from braid.discovery.autoconfig import MAX_AUTOCONFIG_BYTES, build_autoconfig_urls, parse_autoconfig
from braid.errors import ErrorCode, GatewayError
from braid.logos.domains import get_organizational_domain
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


def run_lookups(lookups: Sequence[Lookup]) -> LookupResult:
    """Returns the first result in list order. Runs in parallel, so that timeouts do not add up."""
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(lookup) for lookup in lookups]
    is_incomplete = False
    for future in futures:
        try:
            if servers := future.result():
                return LookupResult(servers, is_incomplete)
        except GatewayError as error:
            is_incomplete = is_incomplete or error.code in TEMPORARY_ERROR_CODES
    return LookupResult(None, is_incomplete)


def _list_hosting_domains(mx_host: str) -> list[str]:
    """Returns the parent of `mx_host` and its registrable domain, but never a public suffix."""
    parent = mx_host.partition(".")[2]
    registrable_domain = get_organizational_domain(mx_host)
    candidates = dict.fromkeys((parent, registrable_domain))
    return [domain for domain in candidates if domain and get_organizational_domain(domain)]


@dataclass(frozen=True)
class DomainLookup:
    domain: str
    providers: ProviderTable
    dns_resolver: DnsResolver
    https_fetcher: HttpsFetcher

    def find_servers(self) -> LookupResult:
        urls = build_autoconfig_urls(self.domain)
        file_lookups = [partial(self._fetch_autoconfig, url, "autoconfig") for url in urls]
        return run_lookups([*file_lookups, self._look_up_mx, self._look_up_srv])

    def _fetch_autoconfig(self, url: str, source: DiscoverySource) -> DiscoveredServers | None:
        document = self.https_fetcher.fetch_document(url, MAX_AUTOCONFIG_BYTES)
        servers = parse_autoconfig(document, self.domain) if document else None
        if servers is None:
            return None
        return self._identify_provider(servers.model_copy(update={"source": source}))

    def _look_up_mx(self) -> DiscoveredServers | None:
        # A backup MX can belong to a provider that holds none of the domain's mailboxes.
        mx_host = next(iter(self.dns_resolver.resolve_mx(self.domain)), None)
        if mx_host is None:
            return None
        if provider := self.providers.find_by_mx_host(mx_host):
            return describe_provider_servers(provider, "mx")
        # A hosting company publishes one autoconfig file for all the domains that it serves.
        urls = [
            build_autoconfig_urls(domain)[0]
            for domain in _list_hosting_domains(mx_host)
            if domain != self.domain
        ]
        return run_lookups([partial(self._fetch_autoconfig, url, "mx") for url in urls]).servers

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
