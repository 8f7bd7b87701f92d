"""The account of a mail request, and throttled access to its servers."""

import base64
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import ValidationError

from braid.api.context import Context, GatewayContext
from braid.api.errors import create_validation_error
from braid.api.rate_limits import ClientId
from braid.concurrency import run_in_dedicated_thread
from braid.errors import ErrorCode, GatewayError
from braid.mail.backend import MailBackend
from braid.models.account import MailAccount, ServerSettings
from braid.network.hostname import to_ascii_host

P = ParamSpec("P")
T = TypeVar("T")

bearer_scheme = HTTPBearer(
    scheme_name="MailAccount",
    description="The base64url encoding of a MailAccount's UTF-8 JSON.",
    auto_error=False,
)


def decode_account(token: str) -> MailAccount:
    try:
        return MailAccount.model_validate_json(base64.urlsafe_b64decode(f"{token}=="))
    except ValidationError as error:
        raise create_validation_error(error.errors()) from None
    except ValueError:
        raise GatewayError(
            ErrorCode.INVALID_REQUEST, "The Authorization token is not base64url."
        ) from None


@dataclass(frozen=True)
class MailSession:
    context: Context
    account: MailAccount
    client: str

    @property
    def backend(self) -> MailBackend:
        dependencies = self.context.dependencies
        is_imap = self.account.protocol == "IMAP"
        return dependencies.imap_backend if is_imap else dependencies.pop_backend

    @asynccontextmanager
    async def access_server(self, server: ServerSettings) -> AsyncIterator[None]:
        """Wraps one operation on `server` in the concurrency and failed-login limits."""
        host = to_ascii_host(server.host)
        async with (
            self.context.concurrency_limiter.acquire_slot(
                client=self.client, host=host, username=self.account.normalized_username
            ),
            self.context.login_throttle.guard_login(self.account, host, self.client),
        ):
            yield

    def record_accepted_password(self, server: ServerSettings) -> None:
        self.context.login_throttle.record_accepted_password(
            self.account, to_ascii_host(server.host)
        )

    async def run_blocking(self, operation: Callable[[], T]) -> T:
        async with self.access_server(self.account.incoming):
            return await run_in_dedicated_thread(operation)

    async def call_backend(
        self, method: Callable[Concatenate[MailAccount, P], T], *args: P.args, **kwargs: P.kwargs
    ) -> T:
        return await self.run_blocking(partial(method, self.account, *args, **kwargs))


async def get_mail_session(
    context: GatewayContext,
    client: ClientId,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> MailSession:
    if credentials is None:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "The Authorization header is missing.")
    return MailSession(context, decode_account(credentials.credentials), client)


CurrentSession = Annotated[MailSession, Depends(get_mail_session)]
