"""The users of the private mail server: passwords, access tokens and initial mailboxes."""

import secrets
import shutil
import time
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from imapclient.imap_utf7 import encode as encode_utf7

DOMAIN = "braid.test"
DEFAULT_PASSWORD = "dovecot-test-password"
DEFAULT_MAILBOXES = ("Sent", "Drafts", "Archive", "Trash", "Junk")


@dataclass(frozen=True)
class MailUser:
    username: str
    password: str


class UserDirectory:
    def __init__(self, root: Path, system_user: str, system_group: str) -> None:
        self._root = root
        self._owner = (system_user, system_group)
        self._tokens: dict[str, tuple[str, float]] = {}
        for name in ("users", "mail"):
            (root / name).mkdir()
            shutil.chown(root / name, *self._owner)

    def create_user(
        self,
        *,
        username: str | None = None,
        password: str = DEFAULT_PASSWORD,
        is_minimal: bool = False,
        mailboxes: Sequence[str] = DEFAULT_MAILBOXES,
    ) -> MailUser:
        """Creates a user, or replaces the password and capabilities of an existing one.

        With `is_minimal`, IMAP advertises no extension after login, though all still work.
        """
        username = username or f"user-{secrets.token_hex(5)}@{DOMAIN}"
        if self.has_user(username):
            # Dovecot does not reread a user's file within the second of its last read.
            time.sleep(1)
        home = self._root / "mail" / username
        for mailbox in ("", *mailboxes):
            for name in ("cur", "new", "tmp"):
                directory = home / "Maildir" / encode_utf7(mailbox).decode() / name
                directory.mkdir(parents=True, exist_ok=True)
        for directory in (home, *home.glob("**/")):
            shutil.chown(directory, *self._owner)
        extra = "userdb_imap_capability=IMAP4rev1" if is_minimal else ""
        row = f"{username}:{{PLAIN}}{password}::::::{extra}\n"
        (self._root / "users" / username).write_text(row, encoding="utf-8")
        return MailUser(username, password)

    def has_user(self, username: str) -> bool:
        return (self._root / "users" / username.lower()).is_file()

    def issue_token(
        self, username: str, *, token: str | None = None, expires_in_seconds: float = 3600
    ) -> str:
        """Makes an access token valid for XOAUTH2. A lifetime of 0 revokes it."""
        token = token or secrets.token_urlsafe()
        self._tokens[token] = (username, time.monotonic() + expires_in_seconds)
        return token

    def get_token_owner(self, token: str) -> str | None:
        username, expiry = self._tokens.get(token, (None, 0))
        return username if time.monotonic() < expiry else None
