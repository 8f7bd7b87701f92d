"""Answers logo requests from the cache, and queues the domains that it lacks."""

import base64
import logging
from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import Engine

from braid.clock import Clock
from braid.db.brand_logo import claim_domains, list_finished_logos
from braid.db.engine import open_session
from braid.dependencies import Dependencies
from braid.errors import GatewayError
from braid.logos.queue import LogoQueue
from braid.logos.selector import normalize_logo_domain
from braid.models.logos import LogoResponse, LogoResult
from braid.settings import Settings

TASK_LEASE = timedelta(minutes=2)
INVALID_DOMAIN_LIFETIME = timedelta(days=365)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class LogoLookup:
    engine: Engine
    queue: LogoQueue
    clock: Clock

    def request_logos(self, domains: Collection[str]) -> LogoResponse:
        response = self.read_cache(domains)
        if response.pending_domains:
            try:
                self._queue_tasks(normalize_domains(response.pending_domains))
            except GatewayError as error:
                # The cached results are still worth returning.
                logger.warning("Logo tasks were not queued: %s", error)
        return response

    def read_cache(self, domains: Collection[str]) -> LogoResponse:
        now = self.clock()
        with open_session(self.engine) as session:
            rows = list_finished_logos(session, normalize_domains(domains), now)
        rows_by_domain = {row.domain: row for row in rows}

        response = LogoResponse(results=[], pending_domains=[])
        for domain in dict.fromkeys(domains):
            ascii_domain = normalize_logo_domain(domain)
            if ascii_domain is None:
                png, expires_at = None, now + INVALID_DOMAIN_LIFETIME
            elif row := rows_by_domain.get(ascii_domain):
                png, expires_at = row.png, row.expires_at
            else:
                response.pending_domains.append(domain)
                continue
            png_base64 = base64.b64encode(png).decode() if png else None
            response.results.append(
                LogoResult(domain=domain, png_base64=png_base64, expires_at=expires_at)
            )
        return response

    def _queue_tasks(self, domains: Collection[str]) -> None:
        now = self.clock()
        # A failure to enqueue rolls the claims back, so the next request tries again.
        with open_session(self.engine) as session:
            if claimed_domains := claim_domains(session, domains, now, now + TASK_LEASE):
                self.queue.enqueue_domains(claimed_domains, TASK_LEASE.total_seconds())


def create_logo_lookup(settings: Settings, dependencies: Dependencies) -> LogoLookup | None:
    """Return None when the operator has not configured logos."""
    if settings.bimi_roots_file is None or settings.redis_url is None:
        return None
    queue = LogoQueue(settings.redis_url, settings.database_url)
    return LogoLookup(dependencies.engine, queue, dependencies.clock)


def normalize_domains(domains: Collection[str]) -> set[str]:
    return set(filter(None, map(normalize_logo_domain, domains)))
