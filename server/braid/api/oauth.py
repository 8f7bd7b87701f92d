"""Routes that exchange and refresh OAuth tokens. Nothing is stored."""

from fastapi import APIRouter, Depends

from braid.api.context import GatewayContext
from braid.api.rate_limits import limit_token_requests
from braid.dependencies import Dependencies
from braid.errors import ErrorCode, GatewayError
from braid.models.oauth import OAuthExchangeRequest, OAuthRefreshRequest, OAuthTokens
from braid.oauth.token_client import TokenClient

router = APIRouter(tags=["oauth"], dependencies=[Depends(limit_token_requests)])


@router.post("/oauth/exchange", operation_id="exchangeOAuthCode")
async def exchange_code(request: OAuthExchangeRequest, context: GatewayContext) -> OAuthTokens:
    return await _create_client(request.server_id, context.dependencies).exchange_code(request)


@router.post("/oauth/refresh", operation_id="refreshOAuthTokens")
async def refresh_tokens(request: OAuthRefreshRequest, context: GatewayContext) -> OAuthTokens:
    return await _create_client(request.server_id, context.dependencies).refresh_tokens(request)


def _create_client(server_id: str, dependencies: Dependencies) -> TokenClient:
    server = dependencies.providers.find_oauth_server(server_id)
    client_id = dependencies.oauth_client_ids.get(server_id)
    if server is None or client_id is None:
        raise GatewayError(ErrorCode.OAUTH_NOT_CONFIGURED, "No client id is set for serverId.")
    return TokenClient(server.token_endpoint, client_id, dependencies.oauth_transport)
