import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import ConnectionFailedError
from braid.mail.pool import ConnectionPool, PoolLimits
from tests.support.error_codes import expect_error_code
from tests.support.gateway_requests import build_account, build_server

IDLE_SECONDS = 100
LIFETIME_SECONDS = 150
ACCOUNT = build_account()


class FakeConnection:
    """Is its own stream."""

    def __init__(self, account):
        self.stream = self
        self.is_closed = False

    def begin_operation(self):
        self.has_responded = False

    def end_operation(self):
        pass

    def close(self):
        self.is_closed = True


class FakeClock:
    now = 1

    def __call__(self):
        return self.now


@pytest.fixture
def clock():
    return FakeClock()


def create_pool(clock, wait_seconds=0, open_connection=FakeConnection):
    """Allows one connection per account and two in total."""
    limits = PoolLimits(
        idle_seconds=IDLE_SECONDS,
        lifetime_seconds=LIFETIME_SECONDS,
        wait_seconds=wait_seconds,
        max_connections=2,
    )
    return closing(ConnectionPool(open_connection, lambda account: 1, limits, clock))


@pytest.fixture
def pool(clock):
    with create_pool(clock) as pool:
        yield pool


def get_connection(pool, **fields):
    return pool.run_operation(build_account(**fields), lambda connection: connection)


def run_failing_operation(pool, error):
    def raise_error(connection):
        connection.has_responded = True
        raise error

    with suppress(type(error)):
        pool.run_operation(ACCOUNT, raise_error)


def test_same_account_reuses_its_connection(pool):
    assert get_connection(pool) is get_connection(pool)


@pytest.mark.parametrize(
    "fields",
    [
        {"secret": "another"},
        {"username": "another@example.test"},
        {"auth_type": "OAUTH"},
        {"incoming": build_server("another.example.test")},
        {"incoming": build_server("imap.example.test", port=143)},
        {"incoming": build_server("imap.example.test", security="NONE")},
    ],
)
def test_connection_never_goes_to_another_credential(pool, fields):
    assert get_connection(pool) is not get_connection(pool, **fields)


def test_idle_connection_is_closed_after_the_idle_time(pool, clock):
    connection = get_connection(pool)
    clock.now += IDLE_SECONDS
    pool.close_expired_connections()
    assert connection.is_closed


def test_busy_connection_is_replaced_after_its_lifetime(pool, clock):
    connection = get_connection(pool)
    clock.now += IDLE_SECONDS - 1
    get_connection(pool)
    clock.now += IDLE_SECONDS - 1
    assert get_connection(pool) is not connection


def test_full_pool_evicts_the_oldest_idle_connection(pool):
    connections = [get_connection(pool, username=name) for name in "abc"]
    assert [connection.is_closed for connection in connections] == [True, False, False]


def test_account_limit_refuses_another_connection(pool):
    with expect_error_code("rate_limited"):
        pool.run_operation(ACCOUNT, lambda _: get_connection(pool))


def test_busy_account_does_not_block_another(pool):
    assert pool.run_operation(ACCOUNT, lambda _: get_connection(pool, username="b"))


def test_total_limit_refuses_another_connection(pool):
    def hold_second_connection(_):
        pool.run_operation(
            build_account(username="b"), lambda _: get_connection(pool, username="c")
        )

    with expect_error_code("rate_limited"):
        pool.run_operation(ACCOUNT, hold_second_connection)


def test_waiting_requests_take_turns_on_the_connection(clock):
    barrier = threading.Barrier(8)

    def request_connection(_):
        barrier.wait()
        return get_connection(pool)

    with create_pool(clock, wait_seconds=60) as pool, ThreadPoolExecutor(8) as executor:
        assert len(set(executor.map(request_connection, range(8)))) == 1


@pytest.mark.parametrize(
    ("error", "is_closed"),
    [
        (GatewayError(ErrorCode.MAILBOX_NOT_FOUND, "Refused"), False),
        (ConnectionFailedError(ErrorCode.TIMEOUT, "Timeout"), True),
        (RuntimeError("Unexpected"), True),
    ],
)
def test_connection_survives_only_a_refusal(pool, error, is_closed):
    connection = get_connection(pool)
    run_failing_operation(pool, error)
    assert connection.is_closed == is_closed


def test_failed_login_frees_its_slot(clock):
    def refuse_login(account):
        raise GatewayError(ErrorCode.AUTH_FAILED, "Refused")

    with create_pool(clock, open_connection=refuse_login) as pool:
        for _ in range(3):
            with expect_error_code("auth_failed"):
                get_connection(pool)


def test_connection_in_use_at_shutdown_is_closed_on_release(pool):
    assert pool.run_operation(ACCOUNT, lambda connection: pool.close() or connection).is_closed
