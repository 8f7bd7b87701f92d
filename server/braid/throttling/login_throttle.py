"""Keeps the gateway from being used to guess passwords."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from limits import RateLimitItem, parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from braid.errors import ErrorCode, GatewayError
from braid.hashing import compute_keyed_hash
from braid.models.account import MailAccount
from braid.settings import Settings
from braid.throttling.rate_limiter import RateLimiter

ACCEPTED_PASSWORD_LIFETIME = parse("1 per day")
REJECTED_PASSWORD_LIFETIME = parse("1 per hour")
ADMISSION_RETRY_SECONDS = 0.2

# The limit's text, scope and subject.
_Limit = tuple[str, str, str]


class ExpiringSet:
    """A set in process memory whose members expire."""

    def __init__(self, lifetime: RateLimitItem) -> None:
        self._lifetime = lifetime
        self._window = FixedWindowRateLimiter(MemoryStorage())

    def __contains__(self, member: str) -> bool:
        return not self._window.test(self._lifetime, member)

    def add(self, member: str) -> None:
        if member not in self:
            self._window.hit(self._lifetime, member)


class LoginThrottle:
    """Limits distinct wrong passwords per account and per client.

    A password that the server has accepted is exempt, so that guesses by others cannot lock a
    user out. A repeated wrong password is one guess, so that a phone that retries an outdated
    password does not block its replacement.

    A login in progress counts as a guess until it ends, so parallel logins cannot exceed a limit:
    those that might exceed it wait for the earlier ones.
    """

    def __init__(self, settings: Settings, rate_limiter: RateLimiter) -> None:
        self._settings = settings
        self._rate_limiter = rate_limiter
        self._accepted_passwords = ExpiringSet(ACCEPTED_PASSWORD_LIFETIME)
        self._rejected_passwords = ExpiringSet(REJECTED_PASSWORD_LIFETIME)

    @asynccontextmanager
    async def guard_login(
        self, account: MailAccount, host: str, client: str
    ) -> AsyncIterator[None]:
        """Wraps an operation that logs in to `host`."""
        if account.auth_type == "OAUTH":
            # Access tokens cannot be guessed, and they expire as a matter of course.
            yield
            return

        login = f"{host} {account.normalized_username}"
        password_hash = self._hash_password(account, host)
        limits = [
            (self._settings.failed_logins_per_account, "failed_logins_per_account", login),
            (self._settings.failed_logins_per_client, "failed_logins_per_client", client),
        ]
        async with await self._wait_for_admission(password_hash, limits):
            try:
                yield
            except GatewayError as error:
                if (
                    error.code is ErrorCode.AUTH_FAILED
                    and password_hash not in self._rejected_passwords
                ):
                    self._rejected_passwords.add(password_hash)
                    for limit in limits:
                        await self._rate_limiter.record(*limit)
                raise

    def record_accepted_password(self, account: MailAccount, host: str) -> None:
        """Separate from `guard_login`, because an operation can succeed without logging in."""
        if account.auth_type == "PASSWORD":
            self._accepted_passwords.add(self._hash_password(account, host))

    async def _wait_for_admission(self, password_hash: str, limits: list[_Limit]) -> AsyncExitStack:
        """Returns the pending events of the login, for the caller to close."""
        loop = asyncio.get_running_loop()
        deadline = loop.time() + self._settings.mail_timeout_seconds
        while password_hash not in self._accepted_passwords:
            for limit in limits:
                await self._rate_limiter.require_capacity(*limit)
            async with AsyncExitStack() as stack:
                events = [self._rate_limiter.hold_pending_event(*limit) for limit in limits]
                if all([await stack.enter_async_context(event) for event in events]):
                    return stack.pop_all()
            if loop.time() >= deadline:
                raise GatewayError(ErrorCode.RATE_LIMITED, "Too many logins are in progress.")
            # Another instance cannot signal the end of its logins.
            await asyncio.sleep(ADMISSION_RETRY_SECONDS)
        return AsyncExitStack()

    def _hash_password(self, account: MailAccount, host: str) -> str:
        return compute_keyed_hash(self._settings.secret_key, host, account.username, account.secret)
