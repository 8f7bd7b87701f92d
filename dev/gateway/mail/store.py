"""The accounts of the in-memory mail server."""

import threading
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from braid.errors import ErrorCode, GatewayError
from braid.models.account import MailAccount
from braid.models.message import DmarcResult
from dev.gateway.demo_accounts import DEMO_PASSWORD, AccountKind
from dev.gateway.mail.account import FixtureAccount, StoredMessage


class MailStore:
    """Accounts and their messages may be used only while `lock` is held."""

    def __init__(
        self,
        get_token_owner: Callable[[str], str | None] = lambda _access_token: None,
        is_known_host: Callable[[str], bool] = lambda _host: True,
    ) -> None:
        self.lock = threading.RLock()
        self.accounts: dict[str, FixtureAccount] = {}
        self._get_token_owner = get_token_owner
        self._is_known_host = is_known_host
        self._last_uid_validity = int(time.time())

    def create_account(
        self, email: str, kind: AccountKind, password: str = DEMO_PASSWORD
    ) -> FixtureAccount:
        """Replaces any account with this address by an empty one with a new UIDVALIDITY."""
        with self.lock:
            self._last_uid_validity += 1
            self.accounts[email] = FixtureAccount(email, password, kind, self._last_uid_validity)
            return self.accounts[email]

    @contextmanager
    def open_account(
        self, login: MailAccount, *, is_outgoing: bool = False
    ) -> Iterator[FixtureAccount]:
        """Checks the host and the credential, and holds the lock until the block ends."""
        host = (login.outgoing if is_outgoing else login.incoming).host
        if not self._is_known_host(host):
            raise GatewayError(ErrorCode.HOST_NOT_FOUND, "No fixture has this host.", host=host)
        with self.lock:
            account = self.accounts.get(login.username.lower())
            if account is None or not self._is_credential_valid(account, login):
                raise GatewayError(ErrorCode.AUTH_FAILED, "The server refused the credential.")
            yield account

    def _is_credential_valid(self, account: FixtureAccount, login: MailAccount) -> bool:
        if login.auth_type == "OAUTH":
            return self._get_token_owner(login.secret) == account.email
        return login.secret == account.password


def receive_message(
    account: FixtureAccount,
    raw_message: bytes,
    received_at: datetime,
    sender_domain: str,
    dmarc: DmarcResult = "pass",
) -> StoredMessage:
    """Adds the headers that the account's provider writes on arrival."""
    trace_headers = (
        f"Delivered-To: {account.email}\r\n"
        f"Authentication-Results: mx.{account.email.partition('@')[2]};"
        f" dmarc={dmarc} header.from={sender_domain}\r\n"
    )
    return StoredMessage(trace_headers.encode() + raw_message, received_at)
