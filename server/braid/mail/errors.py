"""Error handling shared by IMAP and POP. No message repeats the server's text, which can hold an
address or mail content."""

import re

from braid.errors import ErrorCode, GatewayError

# The response codes of RFC 5530, 2449 and 3206, and the wording of Gmail and Microsoft.
_THROTTLING_PATTERN = re.compile(
    r"\[(UNAVAILABLE|LIMIT|INUSE|THROTTLED|IN-USE|LOGIN-DELAY|SYS/TEMP)\]"
    r"|bandwidth limits|too many (\w+ )?(connections|logins|requests)|is throttled"
    r"|try again later|(unable to|can't) lock",
    re.IGNORECASE,
)
# Microsoft reports an outage, or a disabled protocol, as "authenticated but not connected".
_SERVER_FAULT_PATTERN = re.compile(
    r"\[(SERVERBUG|SYS/PERM)\]|authenticated but not connected", re.IGNORECASE
)


class ConnectionFailedError(GatewayError):
    """The connection is unusable. Any other GatewayError leaves it ready for the next command."""


def find_transient_error_code(response_text: str) -> ErrorCode | None:
    if _THROTTLING_PATTERN.search(response_text):
        return ErrorCode.RATE_LIMITED
    if _SERVER_FAULT_PATTERN.search(response_text):
        return ErrorCode.MAIL_SERVER_ERROR
    return None


def create_login_error(response_text: str, host: str) -> GatewayError:
    code = find_transient_error_code(response_text) or ErrorCode.AUTH_FAILED
    return GatewayError(code, "The server refused the login.", host=host)


def create_starttls_error(host: str) -> GatewayError:
    return GatewayError(
        ErrorCode.STARTTLS_UNAVAILABLE, "The server does not offer STARTTLS.", host=host
    )


def create_message_not_found_error() -> GatewayError:
    return GatewayError(ErrorCode.MESSAGE_NOT_FOUND, "No message or part matches the request.")
