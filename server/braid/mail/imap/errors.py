"""Translation of imaplib and IMAPClient exceptions."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

from imapclient.exceptions import IMAPClientAbortError, IMAPClientError

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import ConnectionFailedError, find_transient_error_code

_RESPONSE_CODES = {
    "TRYCREATE": ErrorCode.MAILBOX_NOT_FOUND,
    "NONEXISTENT": ErrorCode.MAILBOX_NOT_FOUND,
    "BADCHARSET": ErrorCode.SEARCH_CHARSET_UNSUPPORTED,
    "TOOBIG": ErrorCode.SIZE_LIMIT_EXCEEDED,
}
_RESPONSE_CODE_PATTERN = re.compile(rf"\[({'|'.join(_RESPONSE_CODES)})\b")
# Microsoft keeps such a session open but refuses every command.
_DEAD_SESSION_PATTERN = re.compile("authenticated but not connected|AccessTokenExpired")
# IMAPClient's parsers return whatever shape the server sent, without validation.
_MALFORMED_RESPONSE_ERRORS = (
    ValueError,
    TypeError,
    LookupError,
    AttributeError,
    OverflowError,
    RecursionError,
)


def create_refusal_error(response_text: str, host: str) -> GatewayError:
    """Returns the error for a NO or BAD response."""
    code = _find_error_code(response_text) or ErrorCode.MAIL_SERVER_ERROR
    is_dead = _DEAD_SESSION_PATTERN.search(response_text)
    error_type = ConnectionFailedError if is_dead else GatewayError
    return error_type(code, "The server refused the command.", host=host)


def is_unexplained_refusal(error: GatewayError) -> bool:
    """Whether the server refused a command without a reason that has its own error code."""
    is_refusal = not isinstance(error, ConnectionFailedError)
    return is_refusal and error.code == ErrorCode.MAIL_SERVER_ERROR


@contextmanager
def translate_imap_errors(host: str) -> Iterator[None]:
    try:
        yield
    except IMAPClientAbortError as error:
        code = _find_error_code(str(error)) or ErrorCode.HOST_UNREACHABLE
        raise ConnectionFailedError(code, "The server ended the session.", host=host) from error
    except IMAPClientError as error:
        raise create_refusal_error(str(error), host) from error
    except _MALFORMED_RESPONSE_ERRORS as error:
        raise ConnectionFailedError(
            ErrorCode.MAIL_SERVER_ERROR, "The server's response is malformed.", host=host
        ) from error


def _find_error_code(response_text: str) -> ErrorCode | None:
    if match := _RESPONSE_CODE_PATTERN.search(response_text):
        return _RESPONSE_CODES[match[1]]
    return find_transient_error_code(response_text)
