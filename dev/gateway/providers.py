"""The providers and DNS records of the domains under .test."""

from braid.models.account import ServerSettings
from braid.network.dns import SrvRecord
from braid.providers import OAuthServer, Provider
from dev.gateway.demo_accounts import DEMO_ACCOUNTS, DemoAccount
from dev.gateway.oauth.routes import OAUTH_PATH
from dev.gateway.settings import DevSettings, MailServerDescription
from dev.mailserver.users import DOMAIN as MAIL_SERVER_DOMAIN

OAUTH_SERVER_ID = "fixture"
OAUTH_CLIENT_ID = "braid-dev-client"


def build_fixture_providers(settings: DevSettings) -> list[Provider]:
    oauth_server = OAuthServer(
        id=OAUTH_SERVER_ID,
        authorization_endpoint=f"{settings.public_url}{OAUTH_PATH}/authorize",
        token_endpoint=f"http://127.0.0.1:{settings.port}{OAUTH_PATH}/token",
        scopes=("mail", "openid", "email"),
    )
    providers = [_build_demo_provider(account, oauth_server) for account in DEMO_ACCOUNTS]
    if settings.mail_server:
        providers.append(_build_dovecot_provider(settings.mail_server, oauth_server))
    return providers


def _build_demo_provider(account: DemoAccount, oauth_server: OAuthServer) -> Provider:
    """The provider with labels behaves like Gmail: it is in the picker and has OAuth."""
    domain, has_labels = account.domain, account.kind == "labels"
    name = domain.removesuffix(".test")
    return Provider(
        id=name,
        name=f"{name.title()} (demo)",
        imap=ServerSettings(host=f"imap.{domain}", port=993, security="SSL"),
        pop=ServerSettings(host=f"pop.{domain}", port=995, security="SSL"),
        smtp=ServerSettings(host=f"smtp.{domain}", port=465, security="SSL"),
        mx_suffixes=(f"mx.{domain}",),
        is_listed=has_labels,
        oauth=oauth_server if has_labels else None,
        saves_sent_copy=has_labels,
        authserv_id_patterns=(f"mx.{domain}",),
    )


def _build_dovecot_provider(server: MailServerDescription, oauth_server: OAuthServer) -> Provider:
    return Provider(
        id="dovecot",
        name="Dovecot (test)",
        imap=ServerSettings(host=server.host, port=server.ports["imaps"], security="SSL"),
        pop=ServerSettings(host=server.host, port=server.ports["pop3s"], security="SSL"),
        smtp=ServerSettings(host=server.host, port=server.ports["submissions"], security="SSL"),
        oauth=oauth_server,
        authserv_id_patterns=(f"mx.{MAIL_SERVER_DOMAIN}",),
    )


class FixtureDnsResolver:
    """Discovery finds the account with labels by MX, and the plain IMAP account by SRV."""

    def __init__(self) -> None:
        domains = {account.kind: account.domain for account in DEMO_ACCOUNTS}
        self._mx_records = {domains["labels"]: [f"mx.{domains['labels']}"]}
        self._srv_records = {
            f"_imaps._tcp.{domains['imap']}": [SrvRecord(f"imap.{domains['imap']}", 993)],
            f"_submissions._tcp.{domains['imap']}": [SrvRecord(f"smtp.{domains['imap']}", 465)],
        }

    def resolve_txt(self, name: str) -> list[str]:
        return []

    def resolve_mx(self, name: str) -> list[str]:
        return self._mx_records.get(name, [])

    def resolve_srv(self, name: str) -> list[SrvRecord]:
        return self._srv_records.get(name, [])


class FixtureHttpsFetcher:
    """No domain under .test publishes an autoconfig file."""

    def fetch_document(self, url: str, max_bytes: int) -> bytes | None:
        return None
