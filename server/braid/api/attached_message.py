"""The route that reads a message/rfc822 attachment."""

from typing import Annotated

from fastapi import APIRouter, Query

from braid.api.mail_session import CurrentSession
from braid.mime.message import parse_attached_message
from braid.models.attached_message import AttachedMessage
from braid.models.message import AttachmentQuery

router = APIRouter(tags=["mail"])


@router.get("/mail/attached-message", operation_id="getAttachedMessage")
async def get_attached_message(
    query: Annotated[AttachmentQuery, Query()], session: CurrentSession
) -> AttachedMessage:
    return await session.run_blocking(
        lambda: parse_attached_message(session.backend.stream_attachment(session.account, query))
    )
