import asyncio
import threading

import httpx2
import pytest

from braid.concurrency import MAX_OPERATIONS_PER_ACCOUNT, MAX_OPERATIONS_PER_HOST
from braid.main import create_app
from tests.support.gateway_requests import (
    build_account,
    build_server,
    build_settings,
    get_error_code,
    post_send,
    post_sync,
)

STALLED_SERVER = build_server("stalled.test")
# Only reached when a test is about to fail.
DEADLOCK_TIMEOUT_SECONDS = 30


def create_client(database_url, dependencies, **overrides):
    # All requests come from one client, whose unverified logins would otherwise wait in turn.
    settings = build_settings(database_url, failed_logins_per_client="1000 per hour", **overrides)
    app = create_app(settings, dependencies)
    return httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://gateway.test")


@pytest.fixture
async def stall_requests(backend):
    """Starts a sync for each username, and returns once `blocked_count` of them hold a thread."""
    loop = asyncio.get_running_loop()
    blocked_threads = asyncio.Semaphore(0)
    release = threading.Event()
    tasks = []

    def block_login(account):
        if account.incoming == STALLED_SERVER:
            loop.call_soon_threadsafe(blocked_threads.release)
            release.wait()

    async def start_requests(client, usernames, blocked_count):
        accounts = [build_account(incoming=STALLED_SERVER, username=name) for name in usernames]
        tasks.extend(asyncio.create_task(post_sync(client, account)) for account in accounts)
        async with asyncio.timeout(DEADLOCK_TIMEOUT_SECONDS):
            for _ in range(blocked_count):
                await blocked_threads.acquire()

    backend.on_login = block_login
    yield start_requests
    release.set()
    await asyncio.gather(*tasks)


async def test_200_accounts_sync_at_the_same_time(database_url, dependencies, backend):
    barrier = threading.Barrier(200, timeout=DEADLOCK_TIMEOUT_SECONDS)
    backend.on_login = lambda account: barrier.wait()
    client = create_client(database_url, dependencies)
    accounts = [build_account(username=f"user{index}") for index in range(200)]

    responses = await asyncio.gather(*(post_sync(client, account) for account in accounts))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("send_request", [post_sync, post_send])
async def test_stalled_host_does_not_block_other_hosts(
    database_url, dependencies, stall_requests, send_request
):
    client = create_client(database_url, dependencies)
    usernames = [f"user{index}" for index in range(MAX_OPERATIONS_PER_HOST + 10)]
    await stall_requests(client, usernames, MAX_OPERATIONS_PER_HOST)

    assert (await send_request(client)).status_code == 200


async def test_request_times_out_while_its_account_has_no_free_slot(
    database_url, dependencies, stall_requests
):
    client = create_client(database_url, dependencies, mail_timeout_seconds=0.05)
    await stall_requests(client, ["ada"] * MAX_OPERATIONS_PER_ACCOUNT, MAX_OPERATIONS_PER_ACCOUNT)

    response = await post_sync(client, build_account(incoming=STALLED_SERVER, username="ada"))

    assert get_error_code(response) == "timeout"
