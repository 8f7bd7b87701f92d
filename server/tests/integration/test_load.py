"""Many accounts on one gateway process, through HTTP."""

import asyncio
import os
import socket
import subprocess
import sys
import time

import httpx2
import psutil
import pytest

from dev.mailserver.accounts import build_account
from tests.support.gateway_requests import build_headers
from tests.support.other_clients import DovecotClient

ACCOUNT_COUNT = 200
ROUND_COUNT = 5
MAX_MEMORY_GROWTH_BYTES = 40 * 2**20
WAIT_TIMEOUT_SECONDS = 60
SYNC_REQUEST = {"mailboxes": [{"path": "INBOX"}], "includeMailboxList": True}


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Not true within {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)


@pytest.fixture(scope="module")
def gateway(mail_server, database_url):
    """Yields the process and the URL of the production application."""
    environment = os.environ | {
        "DATABASE_URL": database_url,
        "REDIS_URL": "",
        "SECRET_KEY": "0" * 32,
        "ALLOWED_PRIVATE_NETWORKS": mail_server.host,
        "EXTRA_CA_FILE": str(mail_server.ca_path),
        "MAIL_TIMEOUT_SECONDS": "120",
        # All requests come from one client, whose unverified logins would otherwise wait in turn.
        "FAILED_LOGINS_PER_CLIENT": "1000 per hour",
    }
    with socket.create_server(("127.0.0.1", 0), backlog=2 * ACCOUNT_COUNT) as listener:
        command = [sys.executable, "-m", "uvicorn", "--fd", str(listener.fileno())]
        command += ["--factory", "braid.production:create_production_app"]
        with subprocess.Popen(command, env=environment, pass_fds=[listener.fileno()]) as process:
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            try:
                httpx2.get(f"{url}/health", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
                yield psutil.Process(process.pid), url
            finally:
                process.terminate()


@pytest.fixture(scope="module")
def accounts(mail_server):
    """Each account holds one message, whose subject is its user name."""
    users = [mail_server.users.create_user() for _ in range(ACCOUNT_COUNT)]
    for user in users:
        with mail_server.connect_imap(user) as imap:
            DovecotClient(imap).deliver_message(user.username)
    return [build_account(mail_server, user) for user in users]


def create_http_client(url):
    limits = httpx2.Limits(max_connections=None, max_keepalive_connections=0)
    return httpx2.AsyncClient(base_url=url, limits=limits, timeout=None, trust_env=False)


async def sync_subjects(client, account):
    response = await client.post("/mail/sync", json=SYNC_REQUEST, headers=build_headers(account))
    response.raise_for_status()
    return [message["subject"] for message in response.json()["changes"][0]["messages"]]


async def sync_all_accounts(url, accounts):
    async with create_http_client(url) as client:
        return await asyncio.gather(*(sync_subjects(client, account) for account in accounts))


def test_parallel_syncs_return_their_own_mail_and_leak_nothing(gateway, accounts, mail_server):
    process, url = gateway
    idle_thread_count = process.num_threads()
    memory_sizes = []
    for _ in range(ROUND_COUNT):
        subjects = asyncio.run(sync_all_accounts(url, accounts))
        assert subjects == [[account.username] for account in accounts]
        memory_sizes.append(process.memory_info().rss)

    remote_ports = [item.raddr.port for item in process.net_connections() if item.raddr]
    assert remote_ports.count(mail_server.ports["imaps"]) == ACCOUNT_COUNT
    assert memory_sizes[-1] - memory_sizes[1] < MAX_MEMORY_GROWTH_BYTES

    def has_released_threads():
        # AnyIO stops workers that have been idle for 10 seconds when it next runs a task.
        asyncio.run(sync_all_accounts(url, accounts[:1]))
        # What remains is that task's worker and the pool's expiry timer.
        return process.num_threads() <= idle_thread_count + 2

    wait_until(has_released_threads)


async def test_stalled_server_does_not_delay_another_account(gateway, accounts):
    stalled_count = 100
    writers = asyncio.Queue()
    server = await asyncio.start_server(lambda _, writer: writers.put(writer), "127.0.0.1")
    incoming = accounts[0].incoming.model_copy(update={"port": server.sockets[0].getsockname()[1]})
    async with server, create_http_client(gateway[1]) as client:
        stalled_requests = [
            asyncio.create_task(
                sync_subjects(client, item.model_copy(update={"incoming": incoming}))
            )
            for item in accounts[:stalled_count]
        ]
        stalled_writers = [await writers.get() for _ in range(stalled_count)]
        await sync_subjects(client, accounts[-1])
        finished_count = sum(request.done() for request in stalled_requests)
        for writer in stalled_writers:
            writer.close()
        await asyncio.gather(*stalled_requests, return_exceptions=True)
    assert finished_count == 0
