"""Response headers and logging that keep user data private."""

import logging
import time
import traceback
from dataclasses import dataclass

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from braid.api.errors import create_error_response
from braid.errors import ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)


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


def silence_uvicorn_access_log() -> None:
    """That log has query strings."""
    # Uvicorn resets its loggers' levels when it starts, but keeps their filters.
    logging.getLogger("uvicorn.access").addFilter(_reject_record)
