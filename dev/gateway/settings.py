"""The dev gateway's own settings, read from DEV_GATEWAY_* environment variables."""

import httpx2
from pydantic_settings import BaseSettings, SettingsConfigDict

from braid.models.base import ApiModel


class MailServerDescription(ApiModel):
    """The line that `python -m dev.mailserver` prints."""

    host: str
    ports: dict[str, int]
    control_url: str

    def register_token(self, email: str, access_token: str, lifetime_seconds: int) -> None:
        """Tells Dovecot's introspection endpoint about an access token."""
        body = {"username": email, "token": access_token, "expiresInSeconds": lifetime_seconds}
        httpx2.post(f"{self.control_url}/tokens", json=body, trust_env=False).raise_for_status()


class DevSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="DEV_GATEWAY_", env_ignore_empty=True)

    host: str = "127.0.0.1"
    port: int = 8000
    # Where the app's device reaches this server, for the sign-in page and remote images.
    public_url: str = "http://127.0.0.1:8000"
    # Set by the e2e tests.
    mail_server: MailServerDescription | None = None
