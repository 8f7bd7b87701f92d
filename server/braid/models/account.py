"""The account settings and credential that travel with every mail request."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from braid.errors import ErrorResponse
from braid.models.base import SINGLE_LINE_PATTERN, ApiModel, ProtocolText

MailProtocol = Literal["IMAP", "POP"]
Security = Literal["SSL", "STARTTLS", "NONE"]
AuthType = Literal["PASSWORD", "OAUTH"]


class ServerSettings(ApiModel):
    host: Annotated[str, StringConstraints(pattern=r"^[^\s\x00]+$", max_length=253)]
    port: int = Field(ge=1, le=65535)
    security: Security


class MailAccount(ApiModel):
    """Sent as `Authorization: Bearer <base64url of this object's UTF-8 JSON>`."""

    protocol: MailProtocol
    incoming: ServerSettings
    outgoing: ServerSettings
    username: ProtocolText = Field(repr=False)
    auth_type: AuthType
    secret: str = Field(
        pattern=SINGLE_LINE_PATTERN,
        max_length=8192,
        repr=False,
        description="The password or the OAuth access token.",
    )

    @property
    def normalized_username(self) -> str:
        """For rate limits: servers accept a username in any letter case."""
        return self.username.strip().lower()


class Capabilities(ApiModel):
    has_server_mailboxes: bool = Field(description="False for POP: only INBOX is on the server.")
    has_labels: bool
    has_priority: bool
    has_server_search: bool


class LoginTestRequest(ApiModel):
    steps: list[Literal["incoming", "outgoing"]] = Field(min_length=1, max_length=2)


class LoginTestResponse(ApiModel):
    """Steps run in order and stop at the first failure."""

    failed_step: Literal["incoming", "outgoing"] | None = None
    error: ErrorResponse | None = None
    capabilities: Capabilities | None = None
