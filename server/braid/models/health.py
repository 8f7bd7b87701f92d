"""The state of the gateway's backing services."""

from pydantic import Field

from braid.models.base import ApiModel


class HealthResponse(ApiModel):
    is_database_available: bool = Field(description="When false, reading works and sending fails.")
    is_redis_available: bool = Field(description="When false, mail works and logos wait.")
