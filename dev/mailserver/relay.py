"""The SMTP relay between Dovecot's submission service and its LMTP delivery."""

import asyncio
import smtplib

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mailserver.users import UserDirectory


class RelayHandler:
    """Delivers to the server's own users and refuses every other recipient."""

    def __init__(self, users: UserDirectory, lmtp_port: int) -> None:
        self._users = users
        self._lmtp_port = lmtp_port

    async def handle_RCPT(  # noqa: N802 (aiosmtpd hook name)
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if not self._users.has_user(address):
            return "550 5.1.1 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802 (aiosmtpd hook name)
        self, server: SMTP, session: Session, envelope: Envelope
    ) -> str:
        await asyncio.to_thread(self._deliver_message, envelope)
        return "250 OK"

    def _deliver_message(self, envelope: Envelope) -> None:
        with smtplib.LMTP("127.0.0.1", self._lmtp_port, local_hostname="localhost") as client:
            # smtplib reads one reply to DATA, while LMTP sends one per recipient.
            for recipient in envelope.rcpt_tos:
                client.sendmail(envelope.mail_from or "", recipient, envelope.content or b"")
