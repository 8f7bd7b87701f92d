"""Bounds on the size, duration and total memory of request bodies."""

import asyncio
import time
from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from braid.api.rate_limits import get_client_id
from braid.byte_budget import ByteBudget

# A body up to this size needs no reservation, so that uploads cannot block a sync or an action.
MAX_UNRESERVED_BYTES = 256 * 1024
MAX_RESERVED_BYTES_PER_CLIENT = 80 * 1024 * 1024
MAX_RESERVED_BYTES = 240 * 1024 * 1024

BODY_TIMEOUT_SECONDS = 60
MIN_BODY_BYTES_PER_SECOND = 4 * 1024


def create_body_budget() -> ByteBudget:
    """The owner of a reservation is the client."""
    return ByteBudget(
        max_bytes=MAX_RESERVED_BYTES, max_bytes_per_owner=MAX_RESERVED_BYTES_PER_CLIENT
    )


@dataclass
class _BodyReader:
    """Raises HTTPException, because FastAPI reports any other error as an unparsable body."""

    receive: Receive
    client: str
    declared_bytes: int
    max_bytes: int
    budget: ByteBudget
    get_time: Callable[[], float]
    deadline: float
    received_bytes: int = 0
    reserved_bytes: int = 0
    is_complete: bool = False

    async def receive_message(self) -> Message:
        if self.is_complete:
            return await self.receive()
        self._admit_size(self.declared_bytes)
        try:
            message = await asyncio.wait_for(self.receive(), self.deadline - self.get_time())
        except TimeoutError:
            raise HTTPException(HTTPStatus.REQUEST_TIMEOUT, "The request body stalled.") from None
        byte_count = len(message.get("body", b""))
        self.received_bytes += byte_count
        self._admit_size(self.received_bytes)
        self.is_complete = not message.get("more_body")
        self.deadline = min(
            self.deadline + byte_count / MIN_BODY_BYTES_PER_SECOND,
            self.get_time() + BODY_TIMEOUT_SECONDS,
        )
        return message

    def _admit_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                f"The request body exceeds {self.max_bytes} bytes.",
            )
        if byte_count > max(self.reserved_bytes, MAX_UNRESERVED_BYTES):
            if not self.budget.reserve_bytes(self.client, byte_count - self.reserved_bytes):
                raise HTTPException(
                    HTTPStatus.SERVICE_UNAVAILABLE, "Too many uploads are in progress."
                )
            self.reserved_bytes = byte_count


@dataclass
class BodyLimitMiddleware:
    """Checks a declared length before reading the body, and a chunked body as it arrives.

    Starlette's equivalent has no total limit, and responds in plain text, without an error code.
    """

    app: ASGIApp
    default_max_bytes: int
    max_bytes_by_path: Mapping[str, int]
    get_time: Callable[[], float] = time.monotonic
    budget: ByteBudget = field(default_factory=create_body_budget)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET route reads a body.
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        reader = _BodyReader(
            receive,
            client=await get_client_id(HTTPConnection(scope)),
            declared_bytes=int(Headers(scope=scope).get("content-length", 0)),
            max_bytes=self.max_bytes_by_path.get(scope["path"], self.default_max_bytes),
            budget=self.budget,
            get_time=self.get_time,
            deadline=self.get_time() + BODY_TIMEOUT_SECONDS,
        )
        try:
            await self.app(scope, reader.receive_message, send)
        finally:
            self.budget.release_bytes(reader.client, reader.reserved_bytes)
