import asyncio
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest
from sqlalchemy import text

from tests.support.gateway_requests import (
    build_send_request,
    build_server,
    get_error_code,
    post_send,
    post_sync,
)
from tests.support.processes import wait_until
from tests.support.scripted_smtp_server import STALL, ScriptedSmtpServer


@pytest.fixture
def send_request(recipient):
    return build_send_request(to=[{"email": recipient.username}])


@pytest.fixture
async def smtp_server():
    async with ScriptedSmtpServer(tls_context=None).listen() as server:
        yield server


async def test_retry_after_the_gateway_is_killed_mid_send_delivers_nothing(
    start_gateway, connect_client, client, account, smtp_server, send_request
):
    smtp_server.replies["END_OF_DATA"] = STALL
    account.outgoing = build_server("127.0.0.1", smtp_server.port, "NONE")
    gateway = start_gateway()
    first_attempt = asyncio.create_task(
        asyncio.to_thread(post_send, connect_client(gateway), send_request, account)
    )
    await asyncio.to_thread(wait_until, lambda: smtp_server.messages)
    gateway.kill()
    with pytest.raises(httpx2.TransportError):
        await first_attempt

    response = await asyncio.to_thread(post_send, client, send_request, account)

    assert (get_error_code(response), len(smtp_server.messages)) == ("send_outcome_unknown", 1)


def test_retry_at_another_instance_does_not_deliver_twice(
    start_gateway, connect_client, client, account, recipient, send_request, list_messages
):
    post_send(client, send_request, account)

    response = post_send(connect_client(start_gateway()), send_request, account)

    assert (response.status_code, len(list_messages(recipient))) == (200, 1)


def test_send_recovers_after_postgresql_drops_its_connections(
    client, engine, account, send_request
):
    client.get("/health")
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() "
                "AND backend_type = 'client backend'"
            )
        )

    assert post_send(client, send_request, account).status_code == 200


def test_instances_share_rate_limits(start_gateway, connect_client, redis_server, account):
    settings = {"REDIS_URL": redis_server.url, "FAILED_LOGINS_PER_ACCOUNT": "1 per hour"}
    first_client, second_client = (connect_client(start_gateway(**settings)) for _ in range(2))

    post_sync(first_client, account.model_copy(update={"secret": "wrong"}))

    assert get_error_code(post_sync(second_client, account)) == "rate_limited"


def test_parallel_guesses_on_two_instances_stay_within_the_limit(
    start_gateway, connect_client, redis_server, account
):
    settings = {"REDIS_URL": redis_server.url, "FAILED_LOGINS_PER_ACCOUNT": "3 per hour"}
    clients = [connect_client(start_gateway(**settings)) for _ in range(2)]
    guesses = [account.model_copy(update={"secret": f"guess-{index}"}) for index in range(16)]

    with ThreadPoolExecutor(len(guesses)) as executor:
        error_codes = list(map(get_error_code, executor.map(post_sync, clients * 8, guesses)))

    assert (error_codes.count("auth_failed"), error_codes.count("rate_limited")) == (3, 13)


def test_send_works_after_redis_stops(
    start_gateway, connect_client, redis_server, account, send_request
):
    client = connect_client(start_gateway(REDIS_URL=redis_server.url))
    post_sync(client, account)
    redis_server.kill()

    assert post_send(client, send_request, account).status_code == 200


def test_health_follows_redis(start_gateway, connect_client, redis_server):
    client = connect_client(start_gateway(REDIS_URL=redis_server.url))
    was_available = client.get("/health").json()["isRedisAvailable"]
    redis_server.kill()

    assert (was_available, client.get("/health").json()["isRedisAvailable"]) == (True, False)
