"""Translation of aiosmtplib's exceptions to error codes."""

import ssl

from aiosmtplib import (
    SMTPAuthenticationError,
    SMTPDataError,
    SMTPException,
    SMTPResponseException,
    SMTPSenderRefused,
)

from braid.errors import ErrorCode, GatewayError
from braid.network.errors import to_gateway_error

AUTHENTICATION_REQUIRED = 530
STORAGE_EXCEEDED = 552
# Replies to AUTH that ask for another mechanism or for encryption.
MECHANISM_REFUSAL_CODES = {504, 523, 530, 538}
# Microsoft 365 tenants can turn SMTP AUTH off.
MICROSOFT_AUTH_DISABLED_TEXT = "SmtpClientAuthentication is disabled"
MAX_QUOTED_REPLY_LENGTH = 300

# Enhanced status codes (RFC 3463). Class x.7 is a refusal for policy or security reasons.
TEMPORARY_POLICY_PREFIX = "4.7."
PERMANENT_POLICY_PREFIX = "5.7."


def is_temporary_reply(reply: SMTPResponseException) -> bool:
    return 400 <= reply.code < 500


def is_refusal(error: Exception) -> bool:
    """False for a lost connection, a timeout or a malformed reply."""
    return isinstance(error, SMTPResponseException) and 400 <= error.code < 600


def format_reply(reply: SMTPResponseException) -> str:
    # The reply to AUTH can quote the credential.
    if isinstance(reply, SMTPAuthenticationError):
        return f"SMTP reply {reply.code} to AUTH"
    printable_text = "".join(char if char.isprintable() else " " for char in reply.message)
    return f"{reply.code} {printable_text[:MAX_QUOTED_REPLY_LENGTH]}"


def translate_smtp_error(error: SMTPException | OSError, host: str) -> GatewayError:
    if isinstance(error, SMTPResponseException):
        return GatewayError(_classify_reply(error), format_reply(error), host=host)
    if isinstance(error.__cause__, ssl.SSLError):
        return to_gateway_error(error.__cause__, host)
    if isinstance(error, OSError):
        return to_gateway_error(error, host)
    return GatewayError(ErrorCode.MAIL_SERVER_ERROR, "The SMTP exchange failed.", host=host)


def _classify_reply(reply: SMTPResponseException) -> ErrorCode:
    if reply.message.startswith(TEMPORARY_POLICY_PREFIX):
        return ErrorCode.RATE_LIMITED
    if is_temporary_reply(reply) or not is_refusal(reply):
        return ErrorCode.MAIL_SERVER_ERROR
    if isinstance(reply, SMTPAuthenticationError):
        return _classify_login_refusal(reply)
    if reply.code == AUTHENTICATION_REQUIRED:
        return ErrorCode.AUTH_FAILED
    # Gmail also uses 552 for blocked attachment types.
    if reply.code == STORAGE_EXCEEDED and not reply.message.startswith(PERMANENT_POLICY_PREFIX):
        return ErrorCode.SIZE_LIMIT_EXCEEDED
    if isinstance(reply, SMTPSenderRefused):
        return ErrorCode.SENDER_REFUSED
    if isinstance(reply, SMTPDataError):
        return ErrorCode.MESSAGE_REFUSED
    return ErrorCode.MAIL_SERVER_ERROR


def _classify_login_refusal(reply: SMTPAuthenticationError) -> ErrorCode:
    """AUTH_FAILED makes the app ask for a new credential, which fixes neither of these cases."""
    if reply.code in MECHANISM_REFUSAL_CODES or MICROSOFT_AUTH_DISABLED_TEXT in reply.message:
        return ErrorCode.OPERATION_UNSUPPORTED
    return ErrorCode.AUTH_FAILED
