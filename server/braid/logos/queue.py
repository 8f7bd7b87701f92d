"""The Redis link that carries tasks to the worker and completion notices back."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager, closing
from functools import partial

import redis
import redis.asyncio
from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy import make_url

from braid.errors import ErrorCode, GatewayError

FETCH_LOGO_TASK = "braid.fetch_logo"
REDIS_TIMEOUT_SECONDS = 2


class LogoQueue:
    def __init__(self, redis_url: str, database_url: str) -> None:
        self._redis_url = redis_url
        # Results go to PostgreSQL, so deployments that share a Redis must not share tasks.
        self._name = f"braid.{make_url(database_url).database}"
        self.celery = Celery("braid", broker=redis_url, set_as_current=False)
        self.celery.conf.update(
            task_default_queue=self._name,
            task_ignore_result=True,
            task_publish_retry=False,
            broker_transport_options={
                "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                "socket_timeout": REDIS_TIMEOUT_SECONDS,
            },
        )

    def enqueue_domains(self, domains: Iterable[str], expires_in_seconds: float) -> None:
        """Raise SERVICE_UNAVAILABLE at once when Redis cannot be reached."""
        try:
            with self.celery.connection_for_write(
                transport_options={"max_retries": 0}
            ) as connection:
                for domain in domains:
                    self.celery.send_task(
                        FETCH_LOGO_TASK, [domain], expires=expires_in_seconds, connection=connection
                    )
        except (OperationalError, redis.RedisError) as error:
            raise GatewayError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.") from error

    def publish_completion(self, domain: str) -> None:
        client = redis.Redis.from_url(self._redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
        with closing(client):
            client.publish(self._get_channel(domain), "")

    @asynccontextmanager
    async def subscribe_to_completions(
        self, domains: Iterable[str]
    ) -> AsyncIterator[Callable[[], Awaitable[object]]]:
        """Yield a function that waits until the task of one of `domains` finishes."""
        client = redis.asyncio.Redis.from_url(
            self._redis_url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=None
        )
        try:
            async with client, client.pubsub() as subscription:
                for domain in domains:
                    await subscription.subscribe(self._get_channel(domain))
                for _ in subscription.channels:
                    # Consumes the confirmation, after which no notice on the channel is lost.
                    await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
                yield partial(subscription.get_message, timeout=None)
        except redis.RedisError as error:
            raise GatewayError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.") from error

    def _get_channel(self, domain: str) -> str:
        return f"{self._name}.logo.{domain}"
