"""The real application, with fixtures for the hosts under .test."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from braid.dependencies import Dependencies
from braid.main import create_app
from braid.production import build_dependencies
from braid.providers import KNOWN_PROVIDERS, ProviderTable
from braid.settings import Settings
from dev.gateway.demo_mail import DemoMail
from dev.gateway.mail.backend import FixtureBackend, FixtureTransport
from dev.gateway.mail.store import MailStore
from dev.gateway.oauth.authorization_server import AuthorizationServer
from dev.gateway.oauth.routes import create_oauth_router
from dev.gateway.providers import (
    OAUTH_CLIENT_ID,
    OAUTH_SERVER_ID,
    FixtureDnsResolver,
    FixtureHttpsFetcher,
    build_fixture_providers,
)
from dev.gateway.routes import IMAGES_PATH, create_fixture_router
from dev.gateway.routing import (
    RoutedBackend,
    RoutedDnsResolver,
    RoutedHttpsFetcher,
    RoutedTransport,
)
from dev.gateway.settings import DevSettings

# The preview needs a secure context, which plain HTTP is only on loopback.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(settings: Settings, dev_settings: DevSettings) -> FastAPI:
    mail_server = dev_settings.mail_server
    authorization_server = AuthorizationServer(mail_server.register_token if mail_server else None)
    providers = ProviderTable([*KNOWN_PROVIDERS, *build_fixture_providers(dev_settings)])
    store = MailStore(
        authorization_server.get_token_owner,
        is_known_host=lambda host: providers.find_by_host(host) is not None,
    )
    demo_mail = DemoMail(store, f"{dev_settings.public_url}{IMAGES_PATH}")
    demo_mail.reset_accounts()

    app = create_app(settings, _add_fixtures(build_dependencies(settings, providers), store))
    app.include_router(create_fixture_router(store, demo_mail))
    app.include_router(create_oauth_router(authorization_server))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app


def _add_fixtures(real: Dependencies, store: MailStore) -> Dependencies:
    backend = FixtureBackend(store, real.providers)
    return replace(
        real,
        imap_backend=RoutedBackend(backend, real.imap_backend),
        pop_backend=RoutedBackend(backend, real.pop_backend),
        mail_transport=RoutedTransport(FixtureTransport(store), real.mail_transport),
        dns_resolver=RoutedDnsResolver(FixtureDnsResolver(), real.dns_resolver),
        https_fetcher=RoutedHttpsFetcher(FixtureHttpsFetcher(), real.https_fetcher),
        oauth_client_ids={**real.oauth_client_ids, OAUTH_SERVER_ID: OAUTH_CLIENT_ID},
    )
