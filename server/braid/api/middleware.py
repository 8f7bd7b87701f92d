"""Rules that apply to every HTTP request."""

import logging
import time
import traceback
from collections.abc import Mapping
from dataclasses import dataclass

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from braid.api.errors import create_error_response
from braid.errors import ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)


@dataclass
class BodyLimitMiddleware:
    """Refuses a declared length before reading the body, and a chunked body once it is too long.

    Starlette's equivalent responds in plain text, without an error code.
    """

    app: ASGIApp
    default_max_bytes: int
    max_bytes_by_path: Mapping[str, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.max_bytes_by_path.get(scope["path"], self.default_max_bytes)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


@dataclass
class PrivacyMiddleware:
    """Keeps user data out of caches and logs.

    The access log has the route template in place of the URL. An exception is logged with its type
    and stack but without its message, which can quote mail or a credential.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("Unhandled %s\n%s", type(error).__qualname__, stack)
            # A response that has started stays incomplete, so the server closes the connection.
            if status_code is None:
                body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="The gateway failed.")
                await create_error_response(body)(scope, receive, send_with_headers)

        route_path = getattr(scope.get("route"), "path", "-")
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.0f ms", scope["method"], route_path, status_code, duration_ms)


def _reject_record(record: logging.LogRecord) -> bool:
    return False


def silence_library_logs() -> None:
    """Uvicorn's access log has query strings, and IMAPClient's debug log has mail."""
    # Uvicorn resets its loggers' levels when it starts, but keeps their filters.
    logging.getLogger("uvicorn.access").addFilter(_reject_record)
    logging.getLogger("imapclient").setLevel(logging.WARNING)
