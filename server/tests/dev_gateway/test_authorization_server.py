from datetime import UTC, datetime, timedelta

import pytest

from dev.gateway.oauth.authorization_server import AuthorizationServer, CodeGrant, InvalidGrantError

EMAIL = "user@example.test"
REDIRECT_URI = "app:/redirect"
# The example in RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
GRANT = CodeGrant(EMAIL, "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM", REDIRECT_URI)


def sign_in(server):
    return server.exchange_code(server.issue_code(GRANT), CODE_VERIFIER, REDIRECT_URI)


def test_access_token_identifies_its_owner():
    server = AuthorizationServer()

    assert server.get_token_owner(sign_in(server).access_token) == EMAIL


def test_exchange_refuses_a_wrong_code_verifier():
    server = AuthorizationServer()

    with pytest.raises(InvalidGrantError):
        server.exchange_code(server.issue_code(GRANT), "wrong", REDIRECT_URI)


def test_access_token_expires():
    now = datetime(2030, 1, 1, tzinfo=UTC)
    server = AuthorizationServer(clock=lambda: now)
    tokens = sign_in(server)

    now += timedelta(seconds=tokens.expires_in)

    assert server.get_token_owner(tokens.access_token) is None


def test_refresh_token_works_only_once():
    server = AuthorizationServer()
    refresh_token = sign_in(server).refresh_token
    server.refresh_tokens(refresh_token)

    with pytest.raises(InvalidGrantError):
        server.refresh_tokens(refresh_token)


def test_revocation_invalidates_the_refresh_token():
    server = AuthorizationServer()
    refresh_token = sign_in(server).refresh_token

    server.revoke_access(EMAIL)

    with pytest.raises(InvalidGrantError):
        server.refresh_tokens(refresh_token)
