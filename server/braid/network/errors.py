"""Translation of socket and TLS errors to error codes."""

import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager

from braid.errors import ErrorCode, GatewayError

TLS_DISCONNECT_ERRORS = (ssl.SSLEOFError, ssl.SSLZeroReturnError, ssl.SSLSyscallError)


def to_gateway_error(error: OSError, host: str) -> GatewayError:
    if isinstance(error, ssl.SSLCertVerificationError):
        code = ErrorCode.TLS_CERTIFICATE_INVALID
        message = f"Certificate verification failed: {error.verify_message}"
    elif isinstance(error, ssl.SSLError) and not isinstance(error, TLS_DISCONNECT_ERRORS):
        code, message = ErrorCode.TLS_HANDSHAKE_FAILED, "The TLS handshake failed."
    elif isinstance(error, socket.gaierror):
        code, message = ErrorCode.HOST_NOT_FOUND, "The host name did not resolve."
    elif isinstance(error, TimeoutError):
        code, message = ErrorCode.TIMEOUT, "The server did not respond before the timeout."
    else:
        code, message = ErrorCode.HOST_UNREACHABLE, "The connection was refused or closed."
    return GatewayError(code, message, host=host)


@contextmanager
def translate_network_errors(host: str) -> Iterator[None]:
    """Re-raises any OSError, which includes TLS errors and timeouts, as a GatewayError."""
    try:
        yield
    except OSError as error:
        raise to_gateway_error(error, host) from error
