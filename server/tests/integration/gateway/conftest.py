"""The production entry point, run by uvicorn, with Dovecot, PostgreSQL and a private Redis."""

import secrets
from contextlib import ExitStack

import httpx2
import pytest

from dev.mailserver.accounts import build_account
from tests.support.processes import WAIT_TIMEOUT_SECONDS, run_gateway, run_redis


@pytest.fixture(scope="session")
def gateway_settings(database_url, mail_server):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "ALLOWED_PRIVATE_NETWORKS": mail_server.host,
        "EXTRA_CA_FILE": str(mail_server.ca_path),
    }


@pytest.fixture(scope="session")
def shared_gateway(tmp_path_factory, gateway_settings):
    with run_gateway(tmp_path_factory.mktemp("gateway"), gateway_settings) as gateway:
        yield gateway


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def start_gateway(exit_stack, tmp_path, gateway_settings):
    """Starts an instance for one test. Keyword arguments override environment variables."""
    return lambda **overrides: exit_stack.enter_context(
        run_gateway(tmp_path, gateway_settings | overrides)
    )


@pytest.fixture
def connect_client(exit_stack):
    return lambda gateway: exit_stack.enter_context(
        httpx2.Client(base_url=gateway.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
    )


@pytest.fixture
def client(shared_gateway, connect_client, engine):
    return connect_client(shared_gateway)


@pytest.fixture
def redis_server(exit_stack, tmp_path):
    return exit_stack.enter_context(run_redis(tmp_path))


@pytest.fixture
def account(mail_server, mail_user):
    return build_account(mail_server, mail_user)


@pytest.fixture
def recipient(mail_server):
    return mail_server.users.create_user()


@pytest.fixture
def list_messages(mail_server):
    def fetch_raw_messages(user, mailbox="INBOX"):
        with mail_server.connect_imap(user) as imap:
            imap.select_folder(mailbox)
            return [item[b"BODY[]"] for item in imap.fetch(imap.search(), ["BODY[]"]).values()]

    return fetch_raw_messages
