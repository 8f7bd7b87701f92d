"""The autoconfig file (config-v1.1.xml) that a domain publishes for mail clients."""

from xml.etree.ElementTree import Element, ParseError

from defusedxml import ElementTree
from pydantic import ValidationError

from braid.models.account import ServerSettings
from braid.models.providers import DiscoveredServers, UsernameFormat

MAX_AUTOCONFIG_BYTES = 256 * 1024

# In order of preference. Unencrypted servers are never suggested.
SOCKET_TYPES = ("SSL", "STARTTLS")


def build_autoconfig_urls(domain: str) -> list[str]:
    return [
        f"https://autoconfig.{domain}/mail/config-v1.1.xml",
        f"https://{domain}/.well-known/autoconfig/mail/config-v1.1.xml",
    ]


def parse_autoconfig(document: bytes, domain: str) -> DiscoveredServers | None:
    """Returns None unless `document` names a usable incoming server."""
    try:
        root = ElementTree.fromstring(document.strip())
    except (ParseError, ValueError, LookupError):
        # Many sites respond to an unknown path with status 200 and an HTML page.
        return None
    imap = _select_server(root, "incomingServer[@type='imap']", domain)
    pop = _select_server(root, "incomingServer[@type='pop3']", domain)
    if imap is None and pop is None:
        return None
    return DiscoveredServers(
        source="autoconfig",
        imap=imap,
        pop=pop,
        smtp=_select_server(root, "outgoingServer[@type='smtp']", domain),
        username_format=_get_username_format(root),
    )


def _select_server(root: Element, path: str, domain: str) -> ServerSettings | None:
    servers = [_parse_server(element, domain) for element in root.iterfind(f"emailProvider/{path}")]
    encrypted = [server for server in servers if server and server.security in SOCKET_TYPES]
    return min(encrypted, key=lambda server: SOCKET_TYPES.index(server.security), default=None)


def _parse_server(element: Element, domain: str) -> ServerSettings | None:
    host = element.findtext("hostname", "").strip().replace("%EMAILDOMAIN%", domain).lower()
    values = {
        "host": host,
        "port": element.findtext("port", "").strip(),
        "security": element.findtext("socketType", "").strip().upper(),
    }
    try:
        return ServerSettings.model_validate(values)
    except ValidationError:
        return None


def _get_username_format(root: Element) -> UsernameFormat:
    username = root.findtext("emailProvider/incomingServer/username", "").strip()
    return "LOCAL_PART" if username == "%EMAILLOCALPART%" else "ADDRESS"
