"""Greeting, TLS and authentication."""

import ssl

from imapclient.exceptions import IMAPClientAbortError, LoginError

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import create_login_error, create_starttls_error
from braid.mail.imap.client import StreamImapClient, quote_string
from braid.mail.stream import MailStream
from braid.mail.xoauth2 import build_xoauth2_payload
from braid.models.account import MailAccount
from braid.network.hostname import is_within_domain

# NetEase refuses SELECT until the client has sent ID.
_DOMAINS_REQUIRING_ID = ("163.com", "126.com", "188.com", "yeah.net")


def log_in(stream: MailStream, account: MailAccount, context: ssl.SSLContext) -> StreamImapClient:
    client = StreamImapClient(stream)
    if account.incoming.security == "STARTTLS":
        _start_tls(client, stream, context)
    try:
        _authenticate(client, account)
    except LoginError as error:
        # IMAPClient also reports a closed session as LoginError.
        if isinstance(error.__context__, IMAPClientAbortError):
            raise error.__context__ from None
        raise create_login_error(str(error), stream.host) from None
    if any(is_within_domain(stream.host.lower(), domain) for domain in _DOMAINS_REQUIRING_ID):
        client.id_({"name": "Braid"})
    client.allow_mailbox_commands()
    return client


def _start_tls(client: StreamImapClient, stream: MailStream, context: ssl.SSLContext) -> None:
    # STARTTLS is illegal after a PREAUTH greeting, which an attacker can forge to prevent it.
    is_offered = client.has_capability("STARTTLS") and b" PREAUTH" not in client.welcome[:9].upper()
    if not is_offered or client.send_commands(["STARTTLS"]):
        raise create_starttls_error(stream.host)
    client.discard_responses()
    stream.start_tls(context)


def _authenticate(client: StreamImapClient, account: MailAccount) -> None:
    if account.auth_type == "OAUTH":
        # Gmail sends a second challenge with the error, and expects an empty response to it.
        responses = iter([build_xoauth2_payload(account)])
        client.sasl_login("XOAUTH2", lambda challenge: next(responses, b""))
        return
    # The greeting's capabilities do not hold after STARTTLS.
    has_login = account.incoming.security == "STARTTLS" or not client.has_capability(
        "LOGINDISABLED"
    )
    if has_login and f"{account.username}{account.secret}".isascii():
        # imaplib quotes only the password.
        client.login(quote_string(account.username), account.secret)
    elif has_login or client.has_capability("AUTH=PLAIN"):
        client.plain_login(account.username, account.secret)
    else:
        raise GatewayError(
            ErrorCode.OPERATION_UNSUPPORTED,
            f"With security {account.incoming.security}, the server accepts no password.",
            host=account.incoming.host,
        )
