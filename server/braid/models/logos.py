"""Verified company logos (BIMI)."""

from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from braid.models.base import ApiModel

MAX_DOMAINS_PER_REQUEST = 50


class LogoStatusResponse(ApiModel):
    is_enabled: bool = Field(description="False when the gateway has no BIMI roots or no Redis.")


class LogoRequest(ApiModel):
    domains: list[Annotated[str, StringConstraints(max_length=253, pattern=r"^[^\x00]*$")]] = Field(
        min_length=1,
        max_length=MAX_DOMAINS_PER_REQUEST,
        description="From domains, as `<selector>._bimi.<domain>` for a BIMI selector.",
    )


class LogoResult(ApiModel):
    domain: str = Field(description="As spelled in the request.")
    png_base64: str | None = Field(description="Null when the domain has no verified logo.")
    expires_at: datetime


class LogoResponse(ApiModel):
    results: list[LogoResult]
    pending_domains: list[str] = Field(
        description="Send these as a LogoRequest to the WebSocket /logos/updates, which sends one "
        "LogoResult for each and then closes."
    )
