"""Conversion of exceptions to ErrorResponse bodies."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from braid.errors import ErrorCode, ErrorResponse, GatewayError

STATUS_BY_CODE = {
    ErrorCode.AUTH_FAILED: 401,
    ErrorCode.OAUTH_GRANT_INVALID: 401,
    ErrorCode.HOST_NOT_ALLOWED: 403,
    ErrorCode.MAILBOX_NOT_FOUND: 404,
    ErrorCode.MESSAGE_NOT_FOUND: 404,
    ErrorCode.UID_VALIDITY_CHANGED: 409,
    ErrorCode.SEND_OUTCOME_UNKNOWN: 409,
    ErrorCode.SIZE_LIMIT_EXCEEDED: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.OAUTH_NOT_CONFIGURED: 422,
    ErrorCode.OPERATION_UNSUPPORTED: 422,
    ErrorCode.SEARCH_CHARSET_UNSUPPORTED: 422,
    ErrorCode.MIME_DEPTH_EXCEEDED: 422,
    ErrorCode.RECIPIENTS_REFUSED: 422,
    ErrorCode.SENDER_REFUSED: 422,
    ErrorCode.MESSAGE_REFUSED: 422,
    # 502 and 504 would make a proxy retry the request or replace the body.
    ErrorCode.TLS_CERTIFICATE_INVALID: 424,
    ErrorCode.TLS_HANDSHAKE_FAILED: 424,
    ErrorCode.STARTTLS_UNAVAILABLE: 424,
    ErrorCode.HOST_NOT_FOUND: 424,
    ErrorCode.HOST_UNREACHABLE: 424,
    ErrorCode.TIMEOUT: 424,
    ErrorCode.MAIL_SERVER_ERROR: 424,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

# What BodyLimitMiddleware raises.
CODE_BY_BODY_LIMIT_STATUS = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.SIZE_LIMIT_EXCEEDED,
    HTTPStatus.REQUEST_TIMEOUT: ErrorCode.TIMEOUT,
    HTTPStatus.SERVICE_UNAVAILABLE: ErrorCode.SERVICE_UNAVAILABLE,
}

SIZE_ERROR_TYPES = {"too_long", "string_too_long"}
MAX_REPORTED_VALIDATION_ERRORS = 5


def create_error_response(error: ErrorResponse, status_code: int | None = None) -> JSONResponse:
    return JSONResponse(error.model_dump(by_alias=True), status_code or STATUS_BY_CODE[error.code])


def create_validation_error(errors: Sequence[Mapping[str, Any]]) -> GatewayError:
    """Names each field and the rule that it breaks. Pydantic's messages can echo the input."""
    descriptions = [
        f"{'.'.join(map(str, error['loc'])) or 'request'}: {error['type']}"
        for error in errors[:MAX_REPORTED_VALIDATION_ERRORS]
    ]
    is_too_large = any(error["type"] in SIZE_ERROR_TYPES for error in errors)
    code = ErrorCode.SIZE_LIMIT_EXCEEDED if is_too_large else ErrorCode.INVALID_REQUEST
    return GatewayError(code, "; ".join(descriptions))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(GatewayError)
    async def handle_gateway_error(_: Request, error: GatewayError) -> JSONResponse:
        return create_error_response(error.response)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return create_error_response(create_validation_error(error.errors()).response)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        if code := CODE_BY_BODY_LIMIT_STATUS.get(status):
            body = ErrorResponse(code=code, message=error.detail)
        else:
            body = ErrorResponse(code=ErrorCode.INVALID_REQUEST, message=status.phrase)
        response = create_error_response(body, status)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_client_disconnect(_: Request, error: ClientDisconnect) -> JSONResponse:
        body = ErrorResponse(code=ErrorCode.INVALID_REQUEST, message="The upload is incomplete.")
        return create_error_response(body)
