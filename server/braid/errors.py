"""The typed errors that the app switches on."""

from enum import StrEnum

from braid.models.base import ApiModel


class ErrorCode(StrEnum):
    AUTH_FAILED = "auth_failed"
    OAUTH_GRANT_INVALID = "oauth_grant_invalid"
    OAUTH_NOT_CONFIGURED = "oauth_not_configured"
    TLS_CERTIFICATE_INVALID = "tls_certificate_invalid"
    TLS_HANDSHAKE_FAILED = "tls_handshake_failed"
    STARTTLS_UNAVAILABLE = "starttls_unavailable"
    HOST_NOT_FOUND = "host_not_found"
    HOST_NOT_ALLOWED = "host_not_allowed"
    HOST_UNREACHABLE = "host_unreachable"
    TIMEOUT = "timeout"
    RATE_LIMITED = "rate_limited"
    MAIL_SERVER_ERROR = "mail_server_error"
    UID_VALIDITY_CHANGED = "uid_validity_changed"
    MAILBOX_NOT_FOUND = "mailbox_not_found"
    MESSAGE_NOT_FOUND = "message_not_found"
    OPERATION_UNSUPPORTED = "operation_unsupported"
    SEARCH_CHARSET_UNSUPPORTED = "search_charset_unsupported"
    SIZE_LIMIT_EXCEEDED = "size_limit_exceeded"
    MIME_DEPTH_EXCEEDED = "mime_depth_exceeded"
    RECIPIENTS_REFUSED = "recipients_refused"
    SENDER_REFUSED = "sender_refused"
    MESSAGE_REFUSED = "message_refused"
    SEND_OUTCOME_UNKNOWN = "send_outcome_unknown"
    INVALID_REQUEST = "invalid_request"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    host: str | None = None
    refused_recipients: list[str] | None = None


class GatewayError(Exception):
    """A failure with a typed code. `message` never contains a credential or mail content."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        host: str | None = None,
        refused_recipients: list[str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.response = ErrorResponse(
            code=code, message=message, host=host, refused_recipients=refused_recipients
        )
