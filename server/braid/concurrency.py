"""Bounds on work that waits for remote servers."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from typing import TypeVar
from weakref import WeakValueDictionary

from anyio import CapacityLimiter, to_thread

from braid.errors import ErrorCode, GatewayError

T = TypeVar("T")

MAX_OPERATIONS_PER_ACCOUNT = 8
MAX_OPERATIONS_PER_HOST = 256
MAX_OPERATIONS_PER_CLIENT = 512
MAX_OPERATIONS = 2048


async def run_in_dedicated_thread(function: Callable[[], T]) -> T:
    """Bypasses the shared pool of 40 threads, which a few stalled servers would exhaust.

    The caller holds a ConcurrencyLimiter slot, which bounds the thread count.
    """
    return await to_thread.run_sync(function, limiter=CapacityLimiter(1))


class ConcurrencyLimiter:
    """Keeps one stalled account, host or client from taking the slots that the others need."""

    def __init__(self, timeout_seconds: float) -> None:
        self._timeout_seconds = timeout_seconds
        # A semaphore lives as long as an operation holds it or waits for it.
        self._semaphores = WeakValueDictionary[tuple[str, ...], asyncio.Semaphore]()

    @asynccontextmanager
    async def acquire_slot(self, *, client: str, host: str, username: str) -> AsyncIterator[None]:
        # Narrowest first, so that a waiting operation holds no slot of a wider scope.
        limits = {
            ("account", host, username): MAX_OPERATIONS_PER_ACCOUNT,
            ("host", host): MAX_OPERATIONS_PER_HOST,
            ("client", client): MAX_OPERATIONS_PER_CLIENT,
            ("total",): MAX_OPERATIONS,
        }
        async with AsyncExitStack() as stack:
            try:
                async with asyncio.timeout(self._timeout_seconds):
                    for key, limit in limits.items():
                        semaphore = self._semaphores.setdefault(key, asyncio.Semaphore(limit))
                        await stack.enter_async_context(semaphore)
            except TimeoutError as error:
                raise GatewayError(
                    ErrorCode.TIMEOUT, "Earlier requests to this host have not finished.", host=host
                ) from error
            yield
