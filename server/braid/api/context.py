"""The objects that live as long as the application, as a route dependency."""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from braid.concurrency import ConcurrencyLimiter
from braid.dependencies import Dependencies
from braid.logos.lookup import create_logo_lookup
from braid.settings import Settings
from braid.throttling.login_throttle import LoginThrottle
from braid.throttling.rate_limiter import RateLimiter


class Context:
    def __init__(self, settings: Settings, dependencies: Dependencies) -> None:
        self.settings = settings
        self.dependencies = dependencies
        self.concurrency_limiter = ConcurrencyLimiter(settings.mail_timeout_seconds)
        self.rate_limiter = RateLimiter(settings, dependencies.clock)
        self.login_throttle = LoginThrottle(settings, self.rate_limiter)
        self.logo_lookup = create_logo_lookup(settings, dependencies)


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


GatewayContext = Annotated[Context, Depends(get_context)]
