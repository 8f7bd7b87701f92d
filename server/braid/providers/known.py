"""The providers that Braid supports by name, in the order of the app's picker."""

from dataclasses import replace

from braid.models.account import ServerSettings
from braid.providers.table import OAuthServer, Provider, ProviderTable


def _create_imap(host: str) -> ServerSettings:
    return ServerSettings(host=host, port=993, security="SSL")


def _create_pop(host: str) -> ServerSettings:
    return ServerSettings(host=host, port=995, security="SSL")


def _create_smtp(host: str) -> ServerSettings:
    return ServerSettings(host=host, port=465, security="SSL")


def _create_starttls_smtp(host: str) -> ServerSettings:
    return ServerSettings(host=host, port=587, security="STARTTLS")


def _expand_domains(name: str, suffixes: str) -> tuple[str, ...]:
    return tuple(f"{name}.{suffix}" for suffix in suffixes.split())


GOOGLE_OAUTH = OAuthServer(
    id="google",
    authorization_endpoint="https://accounts.google.com/o/oauth2/v2/auth",
    token_endpoint="https://oauth2.googleapis.com/token",
    scopes=("https://mail.google.com/", "openid", "email"),
    authorization_params={"access_type": "offline", "prompt": "consent"},
)

MICROSOFT_OAUTH = OAuthServer(
    id="microsoft",
    authorization_endpoint="https://login.microsoftonline.com/common/oauth2/v2.0/authorize",
    token_endpoint="https://login.microsoftonline.com/common/oauth2/v2.0/token",
    scopes=(
        "https://outlook.office.com/IMAP.AccessAsUser.All",
        "https://outlook.office.com/POP.AccessAsUser.All",
        "https://outlook.office.com/SMTP.Send",
        "offline_access",
        "openid",
        "email",
    ),
    authorization_params={"prompt": "select_account"},
)

GMAIL = Provider(
    id="gmail",
    name="Gmail",
    domains=("gmail.com", "googlemail.com"),
    imap=_create_imap("imap.gmail.com"),
    pop=_create_pop("pop.gmail.com"),
    smtp=_create_smtp("smtp.gmail.com"),
    password_kind="APP_PASSWORD",
    app_password_url="https://myaccount.google.com/apppasswords",
    oauth=GOOGLE_OAUTH,
    saves_sent_copy=True,
    max_connections=8,
    authserv_id_patterns=("mx.google.com",),
)

GOOGLE_WORKSPACE = replace(
    GMAIL,
    id="google-workspace",
    name="Google Workspace",
    domains=(),
    mx_suffixes=("l.google.com", "smtp.google.com", "googlemail.com"),
)

OUTLOOK = Provider(
    id="outlook",
    name="Outlook",
    domains=(
        *_expand_domains("outlook", "com de es fr it jp at be pt in com.au com.br"),
        *_expand_domains("hotmail", "com co.uk de es fr it be ca nl se co.jp com.au com.br"),
        *_expand_domains("live", "com co.uk de fr it at be ca dk jp nl no se com.au com.mx"),
        "msn.com",
    ),
    mx_suffixes=("olc.protection.outlook.com",),
    imap=_create_imap("outlook.office365.com"),
    pop=_create_pop("outlook.office365.com"),
    smtp=_create_starttls_smtp("smtp-mail.outlook.com"),
    password_kind=None,
    oauth=MICROSOFT_OAUTH,
    saves_sent_copy=True,
    max_connections=8,
    authserv_id_patterns=("",),
)

MICROSOFT_365 = replace(
    OUTLOOK,
    id="microsoft-365",
    name="Microsoft 365",
    domains=("onmicrosoft.com",),
    mx_suffixes=("mail.protection.outlook.com", "mx.microsoft"),
    smtp=_create_starttls_smtp("smtp.office365.com"),
)

ICLOUD = Provider(
    id="icloud",
    name="iCloud",
    domains=("icloud.com", "me.com", "mac.com"),
    mx_suffixes=("icloud.com",),
    imap=_create_imap("imap.mail.me.com"),
    smtp=_create_starttls_smtp("smtp.mail.me.com"),
    password_kind="APP_PASSWORD",
    app_password_url="https://account.apple.com/account/manage",
    max_connections=3,
    authserv_id_patterns=("dmarc.icloud.com",),
    has_reliable_header_search=False,
)

YAHOO = Provider(
    id="yahoo",
    name="Yahoo",
    domains=(
        *_expand_domains("yahoo", "com co.uk ca de es fr ie in it se co.in com.au com.br com.mx"),
        "ymail.com",
        "rocketmail.com",
    ),
    mx_suffixes=("yahoodns.net",),
    imap=_create_imap("imap.mail.yahoo.com"),
    pop=_create_pop("pop.mail.yahoo.com"),
    smtp=_create_smtp("smtp.mail.yahoo.com"),
    password_kind="APP_PASSWORD",
    app_password_url="https://login.yahoo.com/account/security",
    saves_sent_copy=True,
    max_connections=3,
    authserv_id_patterns=("*.yahoo.com",),
    has_reliable_copyuid=False,
)

AOL = replace(
    YAHOO,
    id="aol",
    name="AOL",
    domains=("aol.com", "aim.com"),
    mx_suffixes=("gm0.yahoodns.net",),
    imap=_create_imap("imap.aol.com"),
    pop=_create_pop("pop.aol.com"),
    smtp=_create_smtp("smtp.aol.com"),
    app_password_url="https://login.aol.com/account/security",
)

FASTMAIL = Provider(
    id="fastmail",
    name="Fastmail",
    domains=("fastmail.com", "fastmail.fm"),
    mx_suffixes=("messagingengine.com",),
    imap=_create_imap("imap.fastmail.com"),
    pop=_create_pop("pop.fastmail.com"),
    smtp=_create_smtp("smtp.fastmail.com"),
    password_kind="APP_PASSWORD",
    app_password_url="https://app.fastmail.com/settings/security",
    authserv_id_patterns=("mx*.messagingengine.com",),
)


def _create_zoho_providers(service_domain: str, *domains: str) -> tuple[Provider, Provider]:
    """Returns one region's personal and business providers, which use different hosts."""
    is_default_region = service_domain == "zoho.com"
    personal = Provider(
        id="zoho" if is_default_region else service_domain,
        name="Zoho",
        is_listed=is_default_region,
        domains=(service_domain, *domains),
        imap=_create_imap(f"imap.{service_domain}"),
        pop=_create_pop(f"pop.{service_domain}"),
        smtp=_create_smtp(f"smtp.{service_domain}"),
        app_password_url=f"https://accounts.{service_domain}/home#security/app_password",
        requires_enabling_imap=True,
        saves_sent_copy=True,
        authserv_id_patterns=("mx.zohomail.*",),
    )
    business = replace(
        personal,
        id=f"{personal.id}-business",
        is_listed=False,
        domains=(),
        mx_suffixes=(service_domain,),
        imap=_create_imap(f"imappro.{service_domain}"),
        pop=_create_pop(f"poppro.{service_domain}"),
        smtp=_create_smtp(f"smtppro.{service_domain}"),
    )
    return personal, business


ZOHO_PROVIDERS = (
    *_create_zoho_providers("zoho.com", "zohomail.com"),
    *_create_zoho_providers("zoho.eu", "zohomail.eu"),
    *_create_zoho_providers("zoho.in", "zohomail.in"),
    *_create_zoho_providers("zoho.com.au", "zohomail.com.au"),
    *_create_zoho_providers("zoho.jp", "zohomail.jp"),
    *_create_zoho_providers("zohocloud.ca", "zohomail.ca"),
)

GMX = Provider(
    id="gmx",
    name="GMX",
    domains=_expand_domains("gmx", "net de at ch"),
    mx_suffixes=("gmx.net",),
    imap=_create_imap("imap.gmx.net"),
    pop=_create_pop("pop.gmx.net"),
    smtp=_create_smtp("mail.gmx.net"),
    requires_enabling_imap=True,
)

GMX_INTERNATIONAL = replace(
    GMX,
    id="gmx.com",
    is_listed=False,
    domains=_expand_domains("gmx", "com us co.uk"),
    mx_suffixes=(),
    imap=_create_imap("imap.gmx.com"),
    pop=_create_pop("pop.gmx.com"),
    smtp=_create_smtp("mail.gmx.com"),
)

YANDEX = Provider(
    id="yandex",
    name="Yandex",
    domains=("yandex.com", "yandex.ru", "ya.ru"),
    mx_suffixes=("yandex.net", "yandex.ru"),
    imap=_create_imap("imap.yandex.com"),
    pop=_create_pop("pop.yandex.com"),
    smtp=_create_smtp("smtp.yandex.com"),
    password_kind="APP_PASSWORD",
    app_password_url="https://id.yandex.com/security/app-passwords",
    requires_enabling_imap=True,
)

KNOWN_PROVIDERS = ProviderTable(
    [
        GMAIL,
        GOOGLE_WORKSPACE,
        OUTLOOK,
        MICROSOFT_365,
        ICLOUD,
        YAHOO,
        AOL,
        FASTMAIL,
        *ZOHO_PROVIDERS,
        GMX,
        GMX_INTERNATIONAL,
        YANDEX,
    ]
)
