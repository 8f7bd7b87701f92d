"""Routes that test a login and read or change stored mail."""

from collections.abc import AsyncIterator, Iterator
from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from braid.api.mail_session import CurrentSession, MailSession
from braid.errors import GatewayError
from braid.models.account import Capabilities, LoginTestRequest, LoginTestResponse
from braid.models.actions import ActionsRequest, ActionsResponse
from braid.models.message import AttachmentQuery, MessageBody, MessageQuery
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import SyncRequest, SyncResponse

router = APIRouter(tags=["mail"])

# Never the sender's type, which could make a browser run the content.
ATTACHMENT_MEDIA_TYPE = "application/octet-stream"


@router.post("/mail/test-login", operation_id="testLogin")
async def verify_login(request: LoginTestRequest, session: CurrentSession) -> LoginTestResponse:
    response = LoginTestResponse()
    for step in request.steps:
        try:
            if step == "incoming":
                response.capabilities = await _verify_incoming_login(session)
            else:
                await _verify_outgoing_login(session)
        except GatewayError as error:
            response.failed_step, response.error = step, error.response
            break
    return response


@router.post("/mail/sync", operation_id="syncMailboxes")
async def sync_mailboxes(request: SyncRequest, session: CurrentSession) -> SyncResponse:
    response = await session.call_backend(session.backend.sync_mailboxes, request)
    session.record_accepted_password(session.account.incoming)
    return response


@router.post("/mail/actions", operation_id="applyActions")
async def apply_actions(request: ActionsRequest, session: CurrentSession) -> ActionsResponse:
    results = await session.call_backend(session.backend.apply_actions, request.actions)
    return ActionsResponse(results=results)


@router.post("/mail/search", operation_id="searchMessages")
async def search_messages(request: SearchRequest, session: CurrentSession) -> SearchResponse:
    return await session.call_backend(session.backend.search_messages, request)


@router.get("/mail/message", operation_id="getMessage")
async def get_message(
    query: Annotated[MessageQuery, Query()], session: CurrentSession
) -> MessageBody:
    return await session.call_backend(session.backend.fetch_message, query)


@router.get(
    "/mail/attachment",
    operation_id="getAttachment",
    response_class=StreamingResponse,
    responses={
        200: {
            "content": {ATTACHMENT_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}
        }
    },
)
async def get_attachment(
    query: Annotated[AttachmentQuery, Query()], session: CurrentSession
) -> StreamingResponse:
    """A failure after the first chunk closes the connection before the response is complete."""

    def generate_chunks() -> Iterator[bytes]:
        # A generator defers the backend call to the first read, which runs in a worker thread.
        yield from session.backend.stream_attachment(session.account, query)

    read_chunk = partial(next, generate_chunks(), None)
    # Read before the response starts, so that a failed login or fetch gets its error code.
    first_chunk = await session.run_blocking(read_chunk)

    async def stream_chunks() -> AsyncIterator[bytes]:
        chunk = first_chunk
        while chunk is not None:
            yield chunk
            chunk = await session.run_blocking(read_chunk)

    return StreamingResponse(stream_chunks(), media_type=ATTACHMENT_MEDIA_TYPE)


async def _verify_incoming_login(session: MailSession) -> Capabilities:
    capabilities = await session.call_backend(session.backend.verify_login)
    session.record_accepted_password(session.account.incoming)
    return capabilities


async def _verify_outgoing_login(session: MailSession) -> None:
    async with session.access_server(session.account.outgoing):
        await session.context.dependencies.mail_transport.verify_login(session.account)
    session.record_accepted_password(session.account.outgoing)
