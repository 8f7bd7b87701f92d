import asyncio
from dataclasses import dataclass

import httpx2
import psutil
import pytest

from dev.mailserver.accounts import build_account
from tests.support.gateway_requests import build_headers
from tests.support.processes import WAIT_TIMEOUT_SECONDS, run_gateway

ACCOUNT_COUNT = 200
WARM_UP_ROUND_COUNT = 2
ROUND_COUNT = 8
# Worker threads are reused, and their number follows the highest concurrency so far.
MAX_THREAD_COUNT = ACCOUNT_COUNT + 20
MAX_MEMORY_GROWTH_BYTES = 32 * 1024 * 1024
SYNC_REQUEST = {"mailboxes": [{"path": "INBOX"}], "includeMailboxList": True}


@dataclass(frozen=True)
class RoundResult:
    error_bodies: list[str]
    memory_bytes: int
    thread_count: int
    imap_connection_count: int


async def run_round(gateway, accounts):
    async with httpx2.AsyncClient(
        base_url=gateway.url,
        timeout=WAIT_TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_connections=None, max_keepalive_connections=0),
        trust_env=False,
    ) as client:
        responses = await asyncio.gather(
            *(
                client.post("/mail/sync", json=SYNC_REQUEST, headers=build_headers(account))
                for account in accounts
            )
        )
    process = psutil.Process(gateway.process.pid)
    remote_ports = [item.raddr.port for item in process.net_connections() if item.raddr]
    return RoundResult(
        error_bodies=[response.text for response in responses if response.is_error],
        memory_bytes=process.memory_info().rss,
        thread_count=process.num_threads(),
        imap_connection_count=remote_ports.count(accounts[0].incoming.port),
    )


@pytest.fixture(scope="module")
def rounds(tmp_path_factory, gateway_settings, mail_server):
    """In each round, all accounts sync at once on one instance."""
    accounts = [
        build_account(mail_server, mail_server.users.create_user()) for _ in range(ACCOUNT_COUNT)
    ]
    with run_gateway(tmp_path_factory.mktemp("load"), gateway_settings) as gateway:
        return [asyncio.run(run_round(gateway, accounts)) for _ in range(ROUND_COUNT)]


def test_no_request_fails(rounds):
    assert [body for result in rounds for body in result.error_bodies] == []


def test_each_account_keeps_one_connection(rounds):
    assert rounds[-1].imap_connection_count == ACCOUNT_COUNT


def test_threads_do_not_accumulate(rounds):
    assert rounds[-1].thread_count <= MAX_THREAD_COUNT


def test_memory_stays_flat(rounds):
    growth_bytes = rounds[-1].memory_bytes - rounds[WARM_UP_ROUND_COUNT].memory_bytes

    assert growth_bytes < MAX_MEMORY_GROWTH_BYTES
