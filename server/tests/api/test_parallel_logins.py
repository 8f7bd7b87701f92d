import asyncio
from contextlib import suppress

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.throttling.login_throttle import LoginThrottle
from braid.throttling.rate_limiter import RateLimiter
from tests.support.error_codes import expect_error_code
from tests.support.gateway_fakes import VALID_SECRET, FakeClock
from tests.support.gateway_requests import build_account, build_settings

HOST = "imap.example.test"
CLIENT = "192.0.2.1"


def create_throttle(**overrides):
    settings = build_settings("postgresql://unused.test/braid", **overrides)
    return LoginThrottle(settings, RateLimiter(settings, FakeClock()))


async def run_parallel_logins(throttle, accounts):
    """Returns the number of logins that reached the server."""
    admitted_accounts = []

    async def log_in(account):
        with suppress(GatewayError):
            async with throttle.guard_login(account, HOST, CLIENT):
                admitted_accounts.append(account)
                # Lets every other login start before this one ends.
                await asyncio.sleep(0)
                if account.secret != VALID_SECRET:
                    raise GatewayError(ErrorCode.AUTH_FAILED, "The login was refused.")

    await asyncio.gather(*map(log_in, accounts))
    return len(admitted_accounts)


@pytest.fixture
def guesses():
    return [build_account(secret=f"guess-{index}") for index in range(8)]


@pytest.mark.parametrize("setting", ["failed_logins_per_account", "failed_logins_per_client"])
async def test_parallel_guesses_stay_within_the_limit(setting, guesses):
    assert await run_parallel_logins(create_throttle(**{setting: "3 per hour"}), guesses) == 3


async def test_parallel_guesses_get_only_the_remaining_capacity(guesses):
    throttle = create_throttle(failed_logins_per_account="3 per hour")
    await run_parallel_logins(throttle, guesses[:2])

    assert await run_parallel_logins(throttle, guesses[2:]) == 1


async def test_correct_passwords_past_the_limit_wait_and_succeed():
    throttle = create_throttle(failed_logins_per_client="2 per hour")
    accounts = [build_account(username=name) for name in "abc"]

    assert await run_parallel_logins(throttle, accounts) == 3


async def test_login_is_refused_when_earlier_ones_outlast_the_timeout(guesses):
    throttle = create_throttle(failed_logins_per_account="1 per hour", mail_timeout_seconds=1e-9)

    async with throttle.guard_login(guesses[0], HOST, CLIENT):
        with expect_error_code("rate_limited"):
            await throttle.guard_login(guesses[1], HOST, CLIENT).__aenter__()


async def test_accepted_password_does_not_wait_for_guesses(guesses):
    throttle = create_throttle(failed_logins_per_account="1 per hour")
    throttle.record_accepted_password(build_account(), HOST)

    async with throttle.guard_login(guesses[0], HOST, CLIENT):
        assert await run_parallel_logins(throttle, [build_account()]) == 1
