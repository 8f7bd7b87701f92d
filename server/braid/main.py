"""Assembles the application from its settings and dependencies."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.concurrency import run_in_threadpool
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from braid.api.body_limits import BodyLimitMiddleware
from braid.api.context import Context
from braid.api.errors import add_error_handlers
from braid.api.middleware import PrivacyMiddleware, silence_uvicorn_access_log
from braid.api.outgoing import APPEND_PATH, SEND_PATH
from braid.api.router import router
from braid.api.upload import MAX_UPLOAD_BYTES
from braid.dependencies import Dependencies
from braid.settings import Settings

MAX_JSON_BODY_BYTES = 8 * 1024 * 1024


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    context = Context(settings, dependencies)

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        yield
        await run_in_threadpool(dependencies.imap_backend.close)
        await run_in_threadpool(dependencies.pop_backend.close)
        await dependencies.oauth_transport.aclose()
        await context.rate_limiter.close()
        dependencies.engine.dispose()

    silence_uvicorn_access_log()
    app = FastAPI(
        lifespan=run_lifespan,
        # The API description is the committed openapi.json; the service does not publish it.
        openapi_url=None,
        # Spans and log events would export query strings and exception messages.
        telemetry={"tracing": False, "logs": False},
    )
    app.state.context = context
    app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_JSON_BODY_BYTES,
        max_bytes_by_path={SEND_PATH: MAX_UPLOAD_BYTES, APPEND_PATH: MAX_UPLOAD_BYTES},
    )
    app.add_middleware(PrivacyMiddleware)
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(network) for network in settings.trusted_proxies]
    )
    return app
