"""Connections to PostgreSQL."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, make_url
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlmodel import Session, create_engine

from braid.errors import ErrorCode, GatewayError

TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str) -> Engine:
    """Connects on first use, so that the gateway starts while PostgreSQL is down."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_pre_ping=True,
        pool_timeout=TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": TIMEOUT_SECONDS, "tcp_user_timeout": 10_000},
    )


@contextmanager
def open_session(engine: Engine) -> Iterator[Session]:
    """Commits on success. Raises SERVICE_UNAVAILABLE when PostgreSQL cannot be reached."""
    try:
        with Session(engine, expire_on_commit=False) as session, session.begin():
            yield session
    except (OperationalError, InterfaceError, PoolTimeoutError) as error:
        raise GatewayError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable.") from error


def is_database_available(engine: Engine) -> bool:
    try:
        with open_session(engine) as session:
            session.connection()
    except GatewayError:
        return False
    return True
