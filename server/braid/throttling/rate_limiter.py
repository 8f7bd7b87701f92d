"""Rate limit counters that instances share through Redis."""

import logging
from collections import Counter
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import uuid4

from limits import RateLimitItem, parse
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter as SharedWindow
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter as LocalWindow
from redis import RedisError
from redis.asyncio import ConnectionPool, Redis

from braid.clock import Clock
from braid.errors import ErrorCode, GatewayError
from braid.hashing import compute_keyed_hash
from braid.settings import Settings

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_RETRY_INTERVAL = timedelta(seconds=30)
REDIS_KEY_PREFIX = "braid:rate-limit"
# Removes from Redis the pending events of an instance that was killed.
PENDING_EVENT_LIFETIME = timedelta(minutes=5)

T = TypeVar("T")


class RateLimiter:
    """Counts in this process and in Redis. Without Redis, each instance enforces a limit alone.

    `scope` names the limit, and `subject`, of which only a keyed hash is stored, who is limited.
    """

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._secret_key = settings.secret_key
        self._clock = clock
        self._local = LocalWindow(MemoryStorage())
        self._pending_counts: Counter[str] = Counter()
        self._shared: SharedWindow | None = None
        self._pool: ConnectionPool | None = None
        self._retry_at = clock()
        if settings.redis_url:
            self._pool = ConnectionPool.from_url(
                settings.redis_url,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
            self._shared = SharedWindow(
                RedisStorage(
                    f"async+{settings.redis_url}",
                    implementation="redispy",
                    key_prefix=REDIS_KEY_PREFIX,
                    connection_pool=self._pool,  # type: ignore[arg-type]  # Typed for coredis only.
                )
            )

    async def consume(self, limit_text: str, scope: str, subject: str) -> None:
        """Counts one event, and raises RATE_LIMITED if it exceeds the limit."""
        if not await self.record(limit_text, scope, subject):
            raise _create_error(limit_text, scope)

    async def record(self, limit_text: str, scope: str, subject: str) -> bool:
        """Counts one event, and returns whether it is within the limit."""
        limit, key = self._build_counter(limit_text, scope, subject)
        return self._local.hit(limit, key) and await self._query_redis(
            lambda shared: shared.hit(limit, key), default=True
        )

    async def require_capacity(self, limit_text: str, scope: str, subject: str) -> None:
        """Raises RATE_LIMITED if one more event would exceed the limit. Counts nothing."""
        limit, key = self._build_counter(limit_text, scope, subject)
        if not await self._has_capacity(limit, key, event_count=1):
            raise _create_error(limit_text, scope)

    @asynccontextmanager
    async def hold_pending_event(
        self, limit_text: str, scope: str, subject: str
    ) -> AsyncIterator[bool]:
        """Marks an event that the block may `record`. Yields whether the limit holds even if all
        pending events are recorded."""
        limit, key = self._build_counter(limit_text, scope, subject)
        set_name, event_id = f"{REDIS_KEY_PREFIX}:pending:{key}", uuid4().hex
        self._pending_counts[key] += 1
        local_count = self._pending_counts[key]
        try:
            shared_count = await self._query_redis(
                lambda _: self._add_shared_event(set_name, event_id), default=0
            )
            # An event is recorded before it stops being pending, so this order misses none.
            yield await self._has_capacity(limit, key, max(local_count, shared_count))
        finally:
            # Subtraction also removes a key whose count reaches zero.
            self._pending_counts -= Counter([key])
            await self._query_redis(
                lambda _: Redis(connection_pool=self._pool).zrem(set_name, event_id), default=0
            )

    async def is_redis_available(self) -> bool:
        if self._pool is None:
            return False
        try:
            return bool(await Redis(connection_pool=self._pool).ping())
        except RedisError:
            return False

    async def close(self) -> None:
        if self._pool is not None:
            await self._pool.aclose()

    def _build_counter(
        self, limit_text: str, scope: str, subject: str
    ) -> tuple[RateLimitItem, str]:
        return parse(limit_text), compute_keyed_hash(self._secret_key, scope, subject)

    async def _has_capacity(self, limit: RateLimitItem, key: str, event_count: int) -> bool:
        return self._local.test(limit, key, cost=event_count) and await self._query_redis(
            lambda shared: shared.test(limit, key, cost=event_count), default=True
        )

    async def _add_shared_event(self, set_name: str, event_id: str) -> int:
        """Returns the number of pending events on all instances."""
        now = self._clock()
        async with Redis(connection_pool=self._pool).pipeline(transaction=True) as pipeline:
            pipeline.zremrangebyscore(set_name, 0, (now - PENDING_EVENT_LIFETIME).timestamp())
            pipeline.zadd(set_name, {event_id: now.timestamp()})
            pipeline.expire(set_name, PENDING_EVENT_LIFETIME)
            pipeline.zcard(set_name)
            *_, event_count = await pipeline.execute()
        return int(event_count)

    async def _query_redis(self, query: Callable[[SharedWindow], Awaitable[T]], default: T) -> T:
        if self._shared is None or self._clock() < self._retry_at:
            return default
        try:
            return await query(self._shared)
        except RedisError as error:
            logger.warning(
                "Redis failed (%s); rate limits apply per instance", type(error).__name__
            )
            self._retry_at = self._clock() + REDIS_RETRY_INTERVAL
            return default


def _create_error(limit_text: str, scope: str) -> GatewayError:
    return GatewayError(ErrorCode.RATE_LIMITED, f"The limit {scope} ({limit_text}) is exceeded.")
