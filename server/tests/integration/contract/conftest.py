"""Runs each test on every backend for the PROTOCOLS of its module."""

from contextlib import closing

import pytest

from braid.providers import ProviderTable
from dev.gateway.mail.backend import FixtureBackend
from dev.gateway.mail.store import MailStore
from dev.mailserver.accounts import build_account
from dev.mailserver.users import DEFAULT_PASSWORD, MailUser
from tests.support.backend_client import BackendClient, create_backend
from tests.support.other_clients import DovecotClient, FixtureClient

VARIANTS = {"IMAP": ["full", "minimal", "fixture"], "POP": ["SSL", "STARTTLS", "fixture"]}


def pytest_generate_tests(metafunc):
    names = [
        f"{name}-{variant}" for name in metafunc.module.PROTOCOLS for variant in VARIANTS[name]
    ]
    metafunc.parametrize("clients", names, indirect=True)


@pytest.fixture
def clients(request, mail_server):
    protocol, variant = request.param.split("-")
    if variant == "fixture":
        store = MailStore()
        user = MailUser("ann@fixture.test", DEFAULT_PASSWORD)
        fixture_account = store.create_account(user.username, protocol.lower(), user.password)
        backend = FixtureBackend(store, ProviderTable([]))
        account = build_account(mail_server, user, protocol)
        yield BackendClient(backend, account), FixtureClient(fixture_account)
        return
    user = mail_server.users.create_user(is_minimal=variant == "minimal")
    security = "STARTTLS" if variant in ("minimal", "STARTTLS") else "SSL"
    account = build_account(mail_server, user, protocol, security)
    with (
        closing(create_backend(protocol, mail_server.create_ssl_context())) as backend,
        mail_server.connect_imap(user) as imap,
    ):
        yield BackendClient(backend, account), DovecotClient(imap)


@pytest.fixture
def client(clients):
    return clients[0]


@pytest.fixture
def other_client(clients):
    return clients[1]
