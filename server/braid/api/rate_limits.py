"""Route dependencies that identify and limit the client."""

import ipaddress
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from braid.api.context import GatewayContext
from braid.network.guard import unwrap_ipv4_address

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_client_id(connection: HTTPConnection) -> str:
    """Returns the client's IPv4 address, or its IPv6 network, all of which one subscriber owns."""
    host = connection.client.host if connection.client else ""
    try:
        address = unwrap_ipv4_address(ipaddress.ip_address(host))
    except ValueError:
        # A Unix socket has no address, and a proxy may forward an opaque identifier.
        return host
    if address.version == 4:
        return str(address)
    return str(ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientId = Annotated[str, Depends(get_client_id)]


async def limit_lookups(context: GatewayContext, client: ClientId) -> None:
    limit = context.settings.lookups_per_client
    await context.rate_limiter.consume(limit, "lookups_per_client", client)


async def limit_token_requests(context: GatewayContext, client: ClientId) -> None:
    """Has its own counter, so that logo lookups cannot block a token refresh."""
    limit = context.settings.lookups_per_client
    await context.rate_limiter.consume(limit, "token_requests_per_client", client)
