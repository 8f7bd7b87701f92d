import asyncio
from contextlib import AsyncExitStack

import httpx2
import pytest
from fastapi import FastAPI, Request

from braid.api.body_limits import (
    BODY_TIMEOUT_SECONDS,
    MAX_RESERVED_BYTES,
    MAX_RESERVED_BYTES_PER_CLIENT,
    MAX_UNRESERVED_BYTES,
    BodyLimitMiddleware,
)
from braid.api.errors import add_error_handlers
from tests.support.gateway_requests import get_error_code

CLIENT_ADDRESS = "192.0.2.1"
LARGE_BODY = b"x" * (MAX_UNRESERVED_BYTES + 1)


class FakeTimer:
    seconds = 0

    def __call__(self):
        return self.seconds


@pytest.fixture
def timer():
    return FakeTimer()


@pytest.fixture
def post_body(timer):
    app = FastAPI()
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_RESERVED_BYTES_PER_CLIENT,
        max_bytes_by_path={},
        get_time=timer,
    )

    @app.post("/")
    async def read_body(request: Request):
        return {"size": len(await request.body())}

    def post(content, client_address=CLIENT_ADDRESS, headers=None):
        transport = httpx2.ASGITransport(app, client=(client_address, 1))
        client = httpx2.AsyncClient(transport=transport)
        return client.post("http://gateway.test/", content=content, headers=headers)

    return post


@pytest.fixture
async def uploads():
    """Closing it completes the uploads that `start_upload` holds open."""
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
def start_upload(post_body, uploads):
    """Returns once an upload holds the whole budget of `client_address`."""

    async def start(client_address=CLIENT_ADDRESS):
        has_started, may_finish = asyncio.Event(), asyncio.Event()

        async def generate_chunks():
            has_started.set()
            await may_finish.wait()
            yield b""

        headers = {"Content-Length": str(MAX_RESERVED_BYTES_PER_CLIENT)}
        task = asyncio.create_task(post_body(generate_chunks(), client_address, headers))
        uploads.push_async_callback(asyncio.gather, task)
        uploads.callback(may_finish.set)
        await has_started.wait()

    return start


async def fill_total_budget(start_upload):
    for index in range(MAX_RESERVED_BYTES // MAX_RESERVED_BYTES_PER_CLIENT):
        await start_upload(f"203.0.113.{index}")


async def test_upload_past_the_clients_budget_is_refused(post_body, start_upload):
    await start_upload()

    assert get_error_code(await post_body(LARGE_BODY)) == "service_unavailable"


async def test_chunked_upload_counts_against_the_budget(post_body, start_upload):
    async def generate_chunks():
        yield LARGE_BODY

    await start_upload()

    assert get_error_code(await post_body(generate_chunks())) == "service_unavailable"


async def test_one_client_cannot_block_the_uploads_of_another(post_body, start_upload):
    await start_upload("203.0.113.1")

    assert (await post_body(LARGE_BODY)).status_code == 200


async def test_upload_past_the_total_budget_is_refused(post_body, start_upload):
    await fill_total_budget(start_upload)

    assert get_error_code(await post_body(LARGE_BODY)) == "service_unavailable"


async def test_small_request_passes_while_the_budget_is_full(post_body, start_upload):
    await fill_total_budget(start_upload)

    assert (await post_body(b"{}")).status_code == 200


async def test_finished_upload_releases_its_bytes(post_body, start_upload, uploads):
    await start_upload()
    await uploads.aclose()

    assert (await post_body(LARGE_BODY)).status_code == 200


def generate_slow_chunks(timer, chunk):
    async def generate_chunks():
        for _ in range(4):
            timer.seconds += BODY_TIMEOUT_SECONDS / 2
            yield chunk

    return generate_chunks()


async def test_dripping_upload_times_out(post_body, timer):
    assert get_error_code(await post_body(generate_slow_chunks(timer, b"x"))) == "timeout"


async def test_steady_upload_may_outlast_the_timeout(post_body, timer):
    assert (await post_body(generate_slow_chunks(timer, LARGE_BODY))).status_code == 200
