"""An authorization server with PKCE, short-lived access tokens and rotating refresh tokens."""

import hashlib
import secrets
from base64 import urlsafe_b64encode
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from braid.clock import Clock, get_current_time

DEFAULT_TOKEN_LIFETIME_SECONDS = 300

# Receives the owner's address, the access token and its lifetime in seconds, which 0 revokes.
TokenListener = Callable[[str, str, int], None]


class InvalidGrantError(Exception):
    """The code or refresh token is unknown, used or revoked."""


@dataclass(frozen=True)
class CodeGrant:
    email: str
    code_challenge: str
    redirect_uri: str


@dataclass(frozen=True)
class IssuedTokens:
    email: str
    access_token: str
    refresh_token: str
    expires_in: int


def compute_code_challenge(code_verifier: str) -> str:
    """The S256 method of RFC 7636."""
    return urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest()).decode().rstrip("=")


class AuthorizationServer:
    def __init__(
        self, on_token_change: TokenListener | None = None, clock: Clock = get_current_time
    ) -> None:
        self.token_lifetime_seconds = DEFAULT_TOKEN_LIFETIME_SECONDS
        self._on_token_change = on_token_change
        self._clock = clock
        self._code_grants: dict[str, CodeGrant] = {}
        self._access_tokens: dict[str, tuple[str, datetime]] = {}
        self._refresh_token_owners: dict[str, str] = {}

    def issue_code(self, grant: CodeGrant) -> str:
        code = secrets.token_urlsafe()
        self._code_grants[code] = grant
        return code

    def exchange_code(self, code: str, code_verifier: str, redirect_uri: str) -> IssuedTokens:
        grant = self._code_grants.pop(code, None)
        if (
            grant is None
            or grant.redirect_uri != redirect_uri
            or grant.code_challenge != compute_code_challenge(code_verifier)
        ):
            raise InvalidGrantError
        return self._issue_tokens(grant.email)

    def refresh_tokens(self, refresh_token: str) -> IssuedTokens:
        email = self._refresh_token_owners.pop(refresh_token, None)
        if email is None:
            raise InvalidGrantError
        return self._issue_tokens(email)

    def get_token_owner(self, access_token: str) -> str | None:
        email, expiry = self._access_tokens.get(access_token, (None, self._clock()))
        return email if self._clock() < expiry else None

    def expire_access_tokens(self, email: str) -> None:
        for access_token, (owner, _) in list(self._access_tokens.items()):
            if owner == email:
                self._set_token_lifetime(email, access_token, 0)

    def revoke_access(self, email: str) -> None:
        self.expire_access_tokens(email)
        self._refresh_token_owners = {
            token: owner for token, owner in self._refresh_token_owners.items() if owner != email
        }

    def _issue_tokens(self, email: str) -> IssuedTokens:
        access_token, refresh_token = secrets.token_urlsafe(), secrets.token_urlsafe()
        self._set_token_lifetime(email, access_token, self.token_lifetime_seconds)
        self._refresh_token_owners[refresh_token] = email
        return IssuedTokens(email, access_token, refresh_token, self.token_lifetime_seconds)

    def _set_token_lifetime(self, email: str, access_token: str, seconds: int) -> None:
        self._access_tokens[access_token] = (email, self._clock() + timedelta(seconds=seconds))
        if self._on_token_change:
            self._on_token_change(email, access_token, seconds)
