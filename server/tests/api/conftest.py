from contextlib import ExitStack
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from braid.db.engine import create_database_engine
from braid.dependencies import Dependencies
from braid.main import create_app
from braid.providers import KNOWN_PROVIDERS
from tests.support.gateway_fakes import (
    FakeClock,
    FakeDnsResolver,
    FakeHttpsFetcher,
    FakeMailBackend,
    FakeMailTransport,
    FakeTokenEndpoint,
)
from tests.support.gateway_requests import build_settings


@pytest.fixture
def dependencies(engine):
    return Dependencies(
        engine=engine,
        providers=KNOWN_PROVIDERS,
        imap_backend=FakeMailBackend(),
        pop_backend=FakeMailBackend(),
        mail_transport=FakeMailTransport(),
        dns_resolver=FakeDnsResolver(),
        https_fetcher=FakeHttpsFetcher(),
        oauth_client_ids={"google": "client-id"},
        oauth_transport=FakeTokenEndpoint(),
        clock=FakeClock(),
    )


@pytest.fixture
def start_gateway(database_url, dependencies):
    """Starts one more instance. Keyword arguments override settings."""
    with ExitStack() as stack:

        def start_instance(dependencies=dependencies, client_address="192.0.2.1", **overrides):
            app = create_app(build_settings(database_url, **overrides), dependencies)
            return stack.enter_context(TestClient(app, client=(client_address, 1)))

        yield start_instance


@pytest.fixture
def client(start_gateway):
    return start_gateway()


@pytest.fixture
def client_without_database(start_gateway, dependencies, closed_port):
    engine = create_database_engine(f"postgresql://127.0.0.1:{closed_port}/braid")
    return start_gateway(replace(dependencies, engine=engine))


@pytest.fixture
def backend(dependencies):
    return dependencies.imap_backend


@pytest.fixture
def transport(dependencies):
    return dependencies.mail_transport
