"""The production entry point: `uvicorn --factory braid.production:create_production_app`."""

import gc
import logging

import httpx2
from fastapi import FastAPI

from braid.db.engine import create_database_engine
from braid.dependencies import Dependencies
from braid.mail.imap.backend import ImapBackend
from braid.mail.pop.backend import PopBackend
from braid.mail.smtp.transport import SmtpTransport
from braid.mail.stream import create_response_budget
from braid.main import create_app
from braid.network.dns import SystemDnsResolver
from braid.network.guard import GuardedConnector
from braid.network.https import GuardedHttpsFetcher
from braid.network.tls import create_tls_context
from braid.providers import KNOWN_PROVIDERS, ProviderTable
from braid.providers.known import GOOGLE_OAUTH, MICROSOFT_OAUTH
from braid.settings import Settings


def build_dependencies(
    settings: Settings, providers: ProviderTable = KNOWN_PROVIDERS
) -> Dependencies:
    connector = GuardedConnector(settings.allowed_private_networks)
    tls_context = create_tls_context(settings.extra_ca_file)
    timeout_seconds = settings.mail_timeout_seconds
    response_budget = create_response_budget()
    client_ids = {
        GOOGLE_OAUTH.id: settings.google_oauth_client_id,
        MICROSOFT_OAUTH.id: settings.microsoft_oauth_client_id,
    }
    return Dependencies(
        engine=create_database_engine(settings.database_url),
        providers=providers,
        imap_backend=ImapBackend(
            connector, tls_context, providers, response_budget, timeout_seconds=timeout_seconds
        ),
        pop_backend=PopBackend(
            connector, tls_context, providers, response_budget, timeout_seconds=timeout_seconds
        ),
        mail_transport=SmtpTransport(connector, tls_context, timeout_seconds),
        dns_resolver=SystemDnsResolver(),
        https_fetcher=GuardedHttpsFetcher(connector, tls_context),
        oauth_client_ids={server_id: value for server_id, value in client_ids.items() if value},
        oauth_transport=httpx2.AsyncHTTPTransport(verify=tls_context),
    )


def freeze_startup_objects() -> None:
    """Otherwise each full garbage collection scans every imported module while requests wait."""
    gc.freeze()


def create_production_app() -> FastAPI:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    settings = Settings()
    app = create_app(settings, build_dependencies(settings))
    freeze_startup_objects()
    return app
