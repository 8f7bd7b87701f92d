"""Rate limit counters that instances share through Redis."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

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


class RateLimiter:
    """Counts in this process and in Redis. Without Redis, each instance enforces a limit alone.

    `scope` names the limit, and `subject`, of which only a keyed hash is stored, who is limited.
    """

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._secret_key = settings.secret_key
        self._clock = clock
        self._local = LocalWindow(MemoryStorage())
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
                    key_prefix="braid:rate-limit",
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
            lambda shared: shared.hit(limit, key)
        )

    async def require_capacity(self, limit_text: str, scope: str, subject: str) -> None:
        """Raises RATE_LIMITED if one more event would exceed the limit. Counts nothing."""
        limit, key = self._build_counter(limit_text, scope, subject)
        has_capacity = self._local.test(limit, key) and await self._query_redis(
            lambda shared: shared.test(limit, key)
        )
        if not has_capacity:
            raise _create_error(limit_text, scope)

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

    async def _query_redis(self, query: Callable[[SharedWindow], Awaitable[bool]]) -> bool:
        if self._shared is None or self._clock() < self._retry_at:
            return True
        try:
            return await query(self._shared)
        except RedisError as error:
            logger.warning(
                "Redis failed (%s); rate limits apply per instance", type(error).__name__
            )
            self._retry_at = self._clock() + REDIS_RETRY_INTERVAL
            return True


def _create_error(limit_text: str, scope: str) -> GatewayError:
    return GatewayError(ErrorCode.RATE_LIMITED, f"The limit {scope} ({limit_text}) is exceeded.")
