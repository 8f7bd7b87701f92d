"""PostgreSQL stops and returns while an instance that has used it keeps running."""

from dataclasses import replace

import httpx2
import pytest

from braid.db.engine import create_database_engine
from braid.main import create_app
from tests.support.gateway_requests import (
    build_send_request,
    build_settings,
    get_error_code,
    post_send,
    post_sync,
)
from tests.support.postgres_proxy import PostgresProxy


@pytest.fixture
async def postgres(engine, database_url):
    proxy = PostgresProxy(engine, database_url)
    await proxy.start()
    yield proxy
    await proxy.stop()


@pytest.fixture
async def client(postgres, dependencies):
    engine = create_database_engine(postgres.url)
    app = create_app(build_settings(postgres.url), replace(dependencies, engine=engine))
    client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://gateway.test")
    assert (await client.get("/health")).json()["isDatabaseAvailable"]
    yield client
    engine.dispose()


@pytest.fixture
def stop_postgres_during_send(postgres, transport):
    send_message = transport.send_message

    async def stop_and_send(*arguments):
        await postgres.stop()
        return await send_message(*arguments)

    transport.send_message = stop_and_send


async def test_sync_works_during_the_outage(client, postgres):
    await postgres.stop()

    assert (await post_sync(client)).status_code == 200


async def test_health_reports_the_outage(client, postgres):
    await postgres.stop()

    assert not (await client.get("/health")).json()["isDatabaseAvailable"]


async def test_send_during_the_outage_delivers_nothing(client, postgres, transport):
    await postgres.stop()

    assert (get_error_code(await post_send(client)), transport.sent) == ("service_unavailable", [])


async def test_retry_after_the_outage_delivers_once(client, postgres, transport):
    request = build_send_request()
    await postgres.stop()
    await post_send(client, request)
    await postgres.start()

    response = await post_send(client, request)

    assert (response.status_code, len(transport.sent)) == (200, 1)


@pytest.mark.usefixtures("stop_postgres_during_send")
async def test_send_that_the_outage_interrupts_reports_its_delivery(client):
    assert (await post_send(client)).status_code == 200


@pytest.mark.usefixtures("stop_postgres_during_send")
async def test_retry_of_an_interrupted_send_does_not_deliver_twice(client, postgres, transport):
    request = build_send_request()
    await post_send(client, request)
    await postgres.start()

    response = await post_send(client, request)

    assert (get_error_code(response), len(transport.sent)) == ("send_outcome_unknown", 1)
