"""Server discovery for a mail domain, cached in PostgreSQL."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert

from braid.db.domain_config import DomainConfig
from braid.db.engine import open_session
from braid.dependencies import Dependencies
from braid.discovery.lookup import DomainLookup, LookupResult, describe_provider_servers
from braid.errors import ErrorCode, GatewayError
from braid.models.providers import DiscoveredServers
from braid.network.hostname import to_ascii_domain

logger = logging.getLogger(__name__)

CACHE_LIFETIME = timedelta(days=1)
# For an empty result, and for one that an unreachable source might have outranked.
SHORT_CACHE_LIFETIME = timedelta(minutes=15)


def parse_mail_domain(domain: str) -> str:
    try:
        ascii_domain = to_ascii_domain(domain.strip())
    except GatewayError as error:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "domain is not a DNS name.") from error
    parent, _, top_level_label = ascii_domain.rpartition(".")
    if not parent or top_level_label.isdigit():
        raise GatewayError(ErrorCode.INVALID_REQUEST, "domain has no top-level domain.")
    return ascii_domain


def discover_servers(domain: str, dependencies: Dependencies) -> DiscoveredServers | None:
    """Blocks. `domain` is a result of `parse_mail_domain`."""
    if provider := dependencies.providers.find_by_domain(domain):
        return describe_provider_servers(provider, "provider")

    now = dependencies.clock()
    if config := _read_cache(dependencies.engine, domain, now):
        servers_json = config.servers_json
        return DiscoveredServers.model_validate_json(servers_json) if servers_json else None

    result = DomainLookup(
        domain, dependencies.providers, dependencies.dns_resolver, dependencies.https_fetcher
    ).find_servers()
    if result.servers or not result.is_incomplete:
        _write_cache(dependencies.engine, domain, result, now)
    return result.servers


def _read_cache(engine: Engine, domain: str, now: datetime) -> DomainConfig | None:
    try:
        with open_session(engine) as session:
            config = session.get(DomainConfig, domain)
    except GatewayError as error:
        logger.warning("The discovery cache was not read: %s", error.code)
        return None
    return config if config and config.expires_at > now else None


def _write_cache(engine: Engine, domain: str, result: LookupResult, now: datetime) -> None:
    is_definitive = result.servers is not None and not result.is_incomplete
    values = {
        "servers_json": result.servers.model_dump_json() if result.servers else None,
        "expires_at": now + (CACHE_LIFETIME if is_definitive else SHORT_CACHE_LIFETIME),
    }
    statement = insert(DomainConfig).values(domain=domain, **values)
    try:
        with open_session(engine) as session:
            session.exec(statement.on_conflict_do_update(index_elements=["domain"], set_=values))
    except GatewayError as error:
        logger.warning("The discovery cache was not written: %s", error.code)
