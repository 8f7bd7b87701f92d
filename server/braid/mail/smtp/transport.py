"""Submission of mail over SMTP."""

import ssl
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from functools import partial

from aiosmtplib import SMTP, SMTPException, SMTPRecipientRefused, SMTPResponseException, SMTPStatus

from braid.concurrency import run_in_dedicated_thread
from braid.errors import ErrorCode, GatewayError
from braid.mail.smtp.errors import format_reply, is_refusal, translate_smtp_error
from braid.models.account import MailAccount
from braid.network.guard import GuardedConnector
from braid.network.hostname import to_ascii_host

# Servers copy the EHLO name into the Received header. An address literal reveals no host name,
# and passes the check for a fully qualified name that "localhost" fails.
EHLO_NAME = "[127.0.0.1]"
QUIT_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class SmtpTransport:
    connector: GuardedConnector
    tls_context: ssl.SSLContext
    timeout_seconds: float
    # Servers scan a message before they accept it, and giving up leaves the outcome unknown.
    data_timeout_seconds: float = 120

    async def verify_login(self, account: MailAccount) -> None:
        async with self._open_session(account):
            pass

    async def send_message(
        self, account: MailAccount, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> list[str]:
        host = account.outgoing.host
        async with self._open_session(account) as client:
            options = _build_mail_options(client, sender, recipients, raw_message)
            await client.mail(sender, options=options, encoding="utf-8")
            refused_recipients = await _add_recipients(client, recipients, host)
            try:
                await client.data(raw_message, timeout=self.data_timeout_seconds)
            except (SMTPException, OSError) as error:
                if is_refusal(error):
                    raise
                raise GatewayError(
                    ErrorCode.SEND_OUTCOME_UNKNOWN, "No valid reply followed DATA.", host=host
                ) from error
        return refused_recipients

    @asynccontextmanager
    async def _open_session(self, account: MailAccount) -> AsyncIterator[SMTP]:
        server = account.outgoing
        connection = await run_in_dedicated_thread(
            partial(self.connector.connect, server.host, server.port, self.timeout_seconds)
        )
        client = SMTP(
            sock=connection,
            hostname=to_ascii_host(server.host),
            local_hostname=EHLO_NAME,
            use_tls=server.security == "SSL",
            start_tls=False,
            tls_context=self.tls_context,
            timeout=self.timeout_seconds,
        )
        try:
            await client.connect()
            await client.ehlo()
            if server.security == "STARTTLS":
                await _start_tls(client, server.host)
            await _authenticate(client, account)
            yield client
            # The work is done, so a failed QUIT changes no outcome.
            with suppress(SMTPException, OSError):
                await client.quit(timeout=QUIT_TIMEOUT_SECONDS)
        except (SMTPException, OSError) as error:
            raise translate_smtp_error(error, server.host) from error
        finally:
            client.close()


async def _start_tls(client: SMTP, host: str) -> None:
    unavailable_error = GatewayError(
        ErrorCode.STARTTLS_UNAVAILABLE, "The server does not offer STARTTLS.", host=host
    )
    if not client.supports_extension("starttls"):
        raise unavailable_error
    try:
        await client.starttls()
    except SMTPResponseException as error:
        raise unavailable_error from error
    await client.ehlo()


async def _authenticate(client: SMTP, account: MailAccount) -> None:
    """Tries one mechanism. SMTP.login tries each, so a wrong password would fail three times.

    A server without AUTH is refused, because anyone could otherwise deliver mail to it directly
    from the gateway's address.
    """
    if account.auth_type == "OAUTH":
        mechanisms = {"xoauth2": client.auth_xoauth2}
    else:
        mechanisms = {
            "plain": client.auth_plain,
            "login": client.auth_login,
            "cram-md5": client.auth_crammd5,
        }
    for name, authenticate in mechanisms.items():
        if name in client.server_auth_methods:
            await authenticate(account.username, account.secret)
            return
    raise GatewayError(
        ErrorCode.OPERATION_UNSUPPORTED,
        f"With security {account.outgoing.security}, the server offers none of the AUTH "
        f"mechanisms {', '.join(mechanisms).upper()}.",
        host=account.outgoing.host,
    )


def _build_mail_options(
    client: SMTP, sender: str, recipients: Sequence[str], raw_message: bytes
) -> list[str]:
    options = [f"SIZE={len(raw_message)}"] if client.supports_extension("size") else []
    non_ascii_recipients = [recipient for recipient in recipients if not recipient.isascii()]
    if sender.isascii() and not non_ascii_recipients:
        return options
    if client.supports_extension("smtputf8"):
        return [*options, "SMTPUTF8", "BODY=8BITMIME"]
    message = "The server lacks SMTPUTF8, which a non-ASCII address requires."
    if non_ascii_recipients:
        raise GatewayError(
            ErrorCode.RECIPIENTS_REFUSED, message, refused_recipients=non_ascii_recipients
        )
    raise GatewayError(ErrorCode.SENDER_REFUSED, message)


async def _add_recipients(client: SMTP, recipients: Sequence[str], host: str) -> list[str]:
    """Returns the refused recipients, or raises if the server accepts none."""
    refusals: dict[str, SMTPRecipientRefused] = {}
    for recipient in recipients:
        try:
            await client.rcpt(recipient, encoding="utf-8")
        except SMTPRecipientRefused as refusal:
            if refusal.code == SMTPStatus.domain_unavailable:
                raise
            refusals[recipient] = refusal
    if len(refusals) == len(recipients):
        raise GatewayError(
            ErrorCode.RECIPIENTS_REFUSED,
            format_reply(refusals[recipients[0]]),
            host=host,
            refused_recipients=list(refusals),
        )
    return list(refusals)
