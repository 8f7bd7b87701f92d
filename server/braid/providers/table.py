"""The facts that describe a mail provider, and lookups over them."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, field

from braid.models.account import ServerSettings
from braid.models.providers import PasswordKind
from braid.network.hostname import is_within_domain

DEFAULT_MAX_CONNECTIONS = 4


@dataclass(frozen=True)
class OAuthServer:
    id: str
    authorization_endpoint: str
    token_endpoint: str
    scopes: tuple[str, ...]
    authorization_params: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class Provider:
    id: str
    name: str
    imap: ServerSettings
    smtp: ServerSettings
    pop: ServerSettings | None = None
    domains: tuple[str, ...] = ()
    mx_suffixes: tuple[str, ...] = ()
    # False for a regional or business variant, which only discovery returns.
    is_listed: bool = True
    # None when the provider accepts only OAuth.
    password_kind: PasswordKind | None = "PASSWORD"
    app_password_url: str | None = None
    oauth: OAuthServer | None = None
    requires_enabling_imap: bool = False
    saves_sent_copy: bool = False
    max_connections: int = DEFAULT_MAX_CONNECTIONS
    # fnmatch patterns for the authserv-id of the provider's own DMARC result. "" matches a header
    # without an authserv-id. Empty when the provider does not add a result to every message.
    authserv_id_patterns: tuple[str, ...] = ()
    has_reliable_copyuid: bool = True
    has_reliable_header_search: bool = True


class ProviderTable:
    def __init__(self, providers: Iterable[Provider]) -> None:
        self._providers = tuple(providers)

    def __iter__(self) -> Iterator[Provider]:
        return iter(self._providers)

    def find_by_id(self, provider_id: str | None) -> Provider | None:
        return next((provider for provider in self if provider.id == provider_id), None)

    def find_by_host(self, host: str) -> Provider | None:
        """Finds the provider that runs the IMAP, POP or SMTP server `host`."""
        return self.find_by_hosts(host)

    def find_by_hosts(self, *hosts: str) -> Provider | None:
        """Finds the provider that runs all of the servers `hosts`."""
        normalized_hosts = {host.lower().removesuffix(".") for host in hosts}
        for provider in self:
            servers = filter(None, (provider.imap, provider.pop, provider.smtp))
            if normalized_hosts <= {server.host for server in servers}:
                return provider
        return None

    def find_by_domain(self, domain: str) -> Provider | None:
        """Finds the provider that gives out addresses at the lowercase `domain`."""
        for provider in self:
            if any(is_within_domain(domain, candidate) for candidate in provider.domains):
                return provider
        return None

    def find_by_mx_host(self, mx_host: str) -> Provider | None:
        """The longest suffix wins, because AOL's MX hosts are within Yahoo's domain."""
        matches = {
            suffix: provider
            for provider in self
            for suffix in provider.mx_suffixes
            if is_within_domain(mx_host, suffix)
        }
        return matches[max(matches, key=len)] if matches else None

    def find_oauth_server(self, server_id: str) -> OAuthServer | None:
        servers = filter(None, (provider.oauth for provider in self))
        return next((server for server in servers if server.id == server_id), None)
