"""Routes that tell the app which servers an address uses."""

from collections.abc import Mapping
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Path

from braid.api.context import GatewayContext
from braid.api.rate_limits import ClientId, limit_lookups
from braid.concurrency import run_in_dedicated_thread
from braid.discovery.discover import discover_servers, parse_mail_domain
from braid.models.providers import DiscoveryResponse, OAuthConfig, ProviderInfo, ProvidersResponse
from braid.providers import Provider

router = APIRouter(tags=["providers"])


@router.get("/providers", operation_id="listProviders")
async def list_providers(context: GatewayContext) -> ProvidersResponse:
    dependencies = context.dependencies
    return ProvidersResponse(
        providers=[
            _describe_provider(provider, dependencies.oauth_client_ids)
            for provider in dependencies.providers
            if provider.is_listed
        ]
    )


@router.get(
    "/discovery/{domain}", operation_id="discoverServers", dependencies=[Depends(limit_lookups)]
)
async def get_domain_servers(
    domain: Annotated[str, Path(max_length=253)], context: GatewayContext, client: ClientId
) -> DiscoveryResponse:
    dependencies = context.dependencies
    domain = parse_mail_domain(domain)
    async with context.concurrency_limiter.acquire_slot(client=client, host=domain, username=""):
        servers = await run_in_dedicated_thread(partial(discover_servers, domain, dependencies))
    provider = dependencies.providers.find_by_id(servers.provider_id) if servers else None
    return DiscoveryResponse(
        servers=servers,
        provider=_describe_provider(provider, dependencies.oauth_client_ids) if provider else None,
    )


def _describe_provider(provider: Provider, client_ids: Mapping[str, str]) -> ProviderInfo:
    oauth = None
    if server := provider.oauth:
        oauth = OAuthConfig(
            server_id=server.id,
            client_id=client_ids.get(server.id),
            authorization_endpoint=server.authorization_endpoint,
            scopes=list(server.scopes),
            authorization_params=dict(server.authorization_params),
        )
    return ProviderInfo(
        id=provider.id,
        name=provider.name,
        domains=list(provider.domains),
        imap=provider.imap,
        pop=provider.pop,
        smtp=provider.smtp,
        password_kind=provider.password_kind,
        app_password_url=provider.app_password_url,
        oauth=oauth,
        requires_enabling_imap=provider.requires_enabling_imap,
    )
