"""Routes that build a message and send or store it."""

import logging
from collections.abc import Sequence

from fastapi import APIRouter, Request
from starlette.concurrency import run_in_threadpool

from braid.api.idempotent_send import send_once
from braid.api.mail_session import CurrentSession, MailSession
from braid.api.upload import describe_upload, read_upload
from braid.errors import ErrorCode, GatewayError
from braid.mime.build import build_envelope, build_message, find_recipient_emails
from braid.models.outgoing import (
    AppendRequest,
    AppendResponse,
    SendRequest,
    SendResponse,
    SentCopyState,
)

logger = logging.getLogger(__name__)

router = APIRouter(tags=["mail"])

SEND_PATH = "/mail/send"
APPEND_PATH = "/mail/append"


@router.post(SEND_PATH, operation_id="sendMessage", openapi_extra=describe_upload(SendRequest))
async def send_message(http_request: Request, session: CurrentSession) -> SendResponse:
    """For 30 days, a repeated idempotencyKey returns the first outcome and sends nothing."""
    request, contents = await read_upload(http_request, SendRequest)
    envelope = build_envelope(request.message)
    if not envelope.recipients:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "to, cc and bcc are all empty.")
    raw_message = await run_in_threadpool(build_message, request.message, contents)
    outcome = await send_once(session, request.idempotency_key, envelope, raw_message)

    sent_copy: SentCopyState
    if _is_sent_copy_saved_by_provider(session):
        sent_copy = "saved_by_provider"
    elif outcome.is_replay:
        # A stalled IMAP server may be why the first response was lost.
        sent_copy = "not_stored"
    else:
        sent_copy = await _store_sent_copy(session, request, contents)
    refused_recipients = find_recipient_emails(request.message, outcome.refused_recipients)
    return SendResponse(refused_recipients=refused_recipients, sent_copy=sent_copy)


@router.post(
    APPEND_PATH, operation_id="appendMessage", openapi_extra=describe_upload(AppendRequest)
)
async def append_message(http_request: Request, session: CurrentSession) -> AppendResponse:
    request, contents = await read_upload(http_request, AppendRequest)
    return await _append_to_mailbox(session, request, contents)


def _is_sent_copy_saved_by_provider(session: MailSession) -> bool:
    """The SMTP server's copy is only visible when the same provider holds the mailboxes."""
    providers = session.context.dependencies.providers
    provider = providers.find_by_hosts(session.account.incoming.host, session.account.outgoing.host)
    return provider is not None and provider.saves_sent_copy


async def _store_sent_copy(
    session: MailSession, request: SendRequest, contents: Sequence[bytes]
) -> SentCopyState:
    if session.account.protocol == "POP" or request.sent_mailbox is None:
        return "not_stored"
    # A server that is not in the provider table may also have saved a copy.
    append_request = AppendRequest(
        mailbox=request.sent_mailbox, message=request.message, is_draft=False, skip_if_present=True
    )
    try:
        await _append_to_mailbox(session, append_request, contents)
    except GatewayError as error:
        # The message is delivered, so the request must not fail.
        logger.warning("The Sent copy was not stored: %s", error.code)
        return "not_stored"
    return "appended"


async def _append_to_mailbox(
    session: MailSession, request: AppendRequest, contents: Sequence[bytes]
) -> AppendResponse:
    raw_message = await run_in_threadpool(
        build_message, request.message, contents, include_bcc=True
    )
    return await session.call_backend(session.backend.append_message, request, raw_message)
