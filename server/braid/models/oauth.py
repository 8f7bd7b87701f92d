"""OAuth code exchange and token refresh."""

from typing import Annotated

from pydantic import Field, StringConstraints

from braid.models.base import ApiModel, ProtocolText

OAuthToken = Annotated[str, StringConstraints(pattern=r"^[\x20-\x7e]+$", max_length=8192)]


class OAuthExchangeRequest(ApiModel):
    server_id: ProtocolText
    code: OAuthToken = Field(repr=False)
    code_verifier: OAuthToken = Field(repr=False)
    redirect_uri: ProtocolText


class OAuthRefreshRequest(ApiModel):
    server_id: ProtocolText
    refresh_token: OAuthToken = Field(repr=False)


class OAuthTokens(ApiModel):
    access_token: str = Field(repr=False)
    refresh_token: str | None = Field(
        repr=False, description="After a refresh, the rotated token, or else the one that was sent."
    )
    expires_in_seconds: int
    email: str | None = Field(repr=False, description="The signed-in address, from the ID token.")
