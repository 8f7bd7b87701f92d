"""The operator's settings, read from environment variables and validated at start-up."""

from typing import Annotated

from limits import parse
from pydantic import AfterValidator, BeforeValidator, Field, FilePath, IPvAnyNetwork, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def _validate_rate_limit(value: str) -> str:
    parse(value)
    return value


NetworkList = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(_split_commas)]
RateLimitText = Annotated[str, AfterValidator(_validate_rate_limit)]


class DatabaseSettings(BaseSettings):
    """All that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)

    allowed_private_networks: NetworkList = []
    trusted_proxies: NetworkList = []
    extra_ca_file: FilePath | None = None
    bimi_roots_file: FilePath | None = None

    google_oauth_client_id: str | None = None
    microsoft_oauth_client_id: str | None = None

    mail_timeout_seconds: float = Field(default=20, gt=0)

    failed_logins_per_account: RateLimitText = "10 per 15 minutes"
    failed_logins_per_client: RateLimitText = "30 per 15 minutes"
    sends_per_account: RateLimitText = "200 per hour"
    sends_per_client: RateLimitText = "600 per hour"
    lookups_per_client: RateLimitText = "120 per minute"
