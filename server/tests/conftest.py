"""Fixtures shared by all server tests."""

import socket
import uuid

import pytest
import trustme
from hypothesis import settings as hypothesis_settings
from sqlalchemy import inspect, make_url, text
from sqlalchemy.exc import OperationalError

from braid.db.engine import create_database_engine
from braid.db.migrate import upgrade_database
from braid.network.tls import create_tls_context
from tests.support.environment import read_setting

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    """A migrated database that exists for one test run, on the server at DATABASE_URL."""
    server_url = make_url(read_setting("DATABASE_URL"))
    database_name = f"braid_test_{uuid.uuid4().hex}"
    admin_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    admin_engine = create_database_engine(admin_url).execution_options(isolation_level="AUTOCOMMIT")
    try:
        with admin_engine.connect() as connection:
            connection.execute(text(f"CREATE DATABASE {database_name}"))
    except OperationalError as error:
        pytest.exit(f"PostgreSQL is not reachable at DATABASE_URL: {error.orig}", returncode=1)

    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    try:
        upgrade_database(url)
        yield url
    finally:
        with admin_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
        admin_engine.dispose()


@pytest.fixture
def engine(database_url):
    """An engine on the test database, whose tables are emptied after each test."""
    engine = create_database_engine(database_url)
    yield engine
    with engine.begin() as connection:
        for table_name in set(inspect(engine).get_table_names()) - {"alembic_version"}:
            connection.execute(text(f"DELETE FROM {table_name}"))
    engine.dispose()


@pytest.fixture
def closed_port():
    """A loopback port that the test owns and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def tls_context(certificate_authority):
    """The gateway's TLS client context, which also trusts `certificate_authority`."""
    with certificate_authority.cert_pem.tempfile() as ca_path:
        return create_tls_context(ca_path)
