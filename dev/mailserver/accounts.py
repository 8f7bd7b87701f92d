"""Account settings that point at the private mail server."""

from braid.models.account import MailAccount, MailProtocol, Security, ServerSettings
from dev.mailserver.server import MailServer
from dev.mailserver.users import MailUser


def build_account(
    server: MailServer, user: MailUser, protocol: MailProtocol = "IMAP", security: Security = "SSL"
) -> MailAccount:
    def build_settings(service: str) -> ServerSettings:
        port = server.ports[f"{service}s" if security == "SSL" else service]
        return ServerSettings(host=server.host, port=port, security=security)

    return MailAccount(
        protocol=protocol,
        incoming=build_settings("imap" if protocol == "IMAP" else "pop3"),
        outgoing=build_settings("submission"),
        username=user.username,
        auth_type="PASSWORD",
        secret=user.password,
    )
