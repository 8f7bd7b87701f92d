"""Requests to a provider's token endpoint. The gateway is a public client: PKCE, no secret."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from joserfc import jws
from joserfc.errors import JoseError
from pydantic import BaseModel

from braid.errors import ErrorCode, GatewayError
from braid.models.oauth import OAuthExchangeRequest, OAuthRefreshRequest, OAuthTokens

TOKEN_TIMEOUT_SECONDS = 15
DEFAULT_TOKEN_LIFETIME_SECONDS = 3600

# Other errors are treated as temporary, so that an outage does not sign users out.
CODE_BY_OAUTH_ERROR = {
    "invalid_grant": ErrorCode.OAUTH_GRANT_INVALID,
    "interaction_required": ErrorCode.OAUTH_GRANT_INVALID,
    "consent_required": ErrorCode.OAUTH_GRANT_INVALID,
    "access_denied": ErrorCode.OAUTH_GRANT_INVALID,
    "admin_policy_enforced": ErrorCode.OAUTH_GRANT_INVALID,
    "invalid_client": ErrorCode.OAUTH_NOT_CONFIGURED,
    "unauthorized_client": ErrorCode.OAUTH_NOT_CONFIGURED,
}


class TokenResponse(BaseModel):
    access_token: str
    refresh_token: str | None = None
    expires_in: int = DEFAULT_TOKEN_LIFETIME_SECONDS
    id_token: str | None = None


class IdTokenClaims(BaseModel):
    email: str | None = None
    # Microsoft omits `email` for some accounts.
    preferred_username: str | None = None


def read_email_claim(id_token: str) -> str | None:
    """The token came directly from the issuer over TLS, so its signature needs no check."""
    claims = IdTokenClaims.model_validate_json(jws.extract_compact(id_token.encode()).payload)
    return claims.email or claims.preferred_username


@dataclass(frozen=True)
class TokenClient:
    token_endpoint: str
    client_id: str
    transport: httpx2.AsyncBaseTransport

    async def exchange_code(self, request: OAuthExchangeRequest) -> OAuthTokens:
        return await self._request_tokens(
            lambda client: client.fetch_token(
                self.token_endpoint,
                grant_type="authorization_code",
                code=request.code,
                code_verifier=request.code_verifier,
                redirect_uri=request.redirect_uri,
            )
        )

    async def refresh_tokens(self, request: OAuthRefreshRequest) -> OAuthTokens:
        """Authlib keeps the request's refresh token when the response has none, as Google's."""
        return await self._request_tokens(
            lambda client: client.refresh_token(
                self.token_endpoint, refresh_token=request.refresh_token
            )
        )

    async def _request_tokens(
        self, send_request: Callable[[AsyncOAuth2Client], Awaitable[object]]
    ) -> OAuthTokens:
        # An Authlib client holds one user's tokens, so each request has its own. It is not closed,
        # because its only resource is the shared transport.
        client = AsyncOAuth2Client(
            self.client_id,
            token_endpoint_auth_method="none",
            transport=self.transport,
            timeout=TOKEN_TIMEOUT_SECONDS,
        )
        try:
            response = TokenResponse.model_validate(await send_request(client))
            email = read_email_claim(response.id_token) if response.id_token else None
        except (OAuthError, httpx2.HTTPError, JoseError, ValueError) as error:
            raise self._translate_error(error) from error
        return OAuthTokens(
            access_token=response.access_token,
            refresh_token=response.refresh_token,
            expires_in_seconds=response.expires_in,
            email=email,
        )

    def _translate_error(self, error: Exception) -> GatewayError:
        if isinstance(error, OAuthError):
            code = CODE_BY_OAUTH_ERROR.get(str(error.error), ErrorCode.MAIL_SERVER_ERROR)
            message = f"The token endpoint responded with {error.error}."
        elif isinstance(error, httpx2.TimeoutException):
            code, message = ErrorCode.TIMEOUT, "The token endpoint did not respond."
        elif isinstance(error, httpx2.TransportError):
            code, message = ErrorCode.HOST_UNREACHABLE, "The token endpoint is unreachable."
        else:
            code, message = ErrorCode.MAIL_SERVER_ERROR, "The token response is invalid."
        return GatewayError(code, message, host=httpx2.URL(self.token_endpoint).host)
