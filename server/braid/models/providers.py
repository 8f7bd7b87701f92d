"""Providers, and the server settings discovered for a domain."""

from typing import Literal

from pydantic import Field

from braid.models.account import ServerSettings
from braid.models.base import ApiModel

PasswordKind = Literal["PASSWORD", "APP_PASSWORD"]
DiscoverySource = Literal["provider", "autoconfig", "mx", "srv"]
UsernameFormat = Literal["ADDRESS", "LOCAL_PART"]


class OAuthConfig(ApiModel):
    server_id: str = Field(description='Such as "google" or "microsoft". Sent to /oauth routes.')
    client_id: str | None = Field(description="Null when the operator has configured none.")
    authorization_endpoint: str
    scopes: list[str]
    authorization_params: dict[str, str]


class ProviderInfo(ApiModel):
    id: str
    name: str
    domains: list[str]
    imap: ServerSettings
    pop: ServerSettings | None
    smtp: ServerSettings
    password_kind: PasswordKind | None = Field(description="Null when only OAuth is accepted.")
    app_password_url: str | None
    oauth: OAuthConfig | None
    requires_enabling_imap: bool


class ProvidersResponse(ApiModel):
    providers: list[ProviderInfo] = Field(description="In picker order.")


class DiscoveredServers(ApiModel):
    source: DiscoverySource = Field(description="mx and srv come from unauthenticated DNS.")
    provider_id: str | None = None
    imap: ServerSettings | None
    pop: ServerSettings | None
    smtp: ServerSettings | None
    username_format: UsernameFormat = "ADDRESS"


class DiscoveryResponse(ApiModel):
    servers: DiscoveredServers | None = Field(description="Null when nothing was found.")
    provider: ProviderInfo | None = Field(description="Set when a known provider runs the servers.")
