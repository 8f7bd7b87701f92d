"""Builds the list entry of a message."""

from datetime import datetime

from braid.mime.body_ref import encode_body_ref
from braid.mime.headers import MessageHeaders
from braid.mime.selection import PartSelection
from braid.models.message import DmarcResult, MessageFlags, MessageSummary


def build_message_summary(
    headers: MessageHeaders,
    selection: PartSelection | None,
    *,
    flags: MessageFlags,
    stable_id: str | None,
    received_at: datetime,
    size_bytes: int,
    snippet: str,
    dmarc: DmarcResult,
) -> MessageSummary:
    """`selection` is None when the structure is unknown or past the limits.

    `received_at` has a time zone.
    """
    return MessageSummary(
        uid=flags.uid,
        seen=flags.seen,
        flagged=flags.flagged,
        labels=flags.labels,
        stable_id=stable_id,
        message_id_header=headers.message_id,
        in_reply_to=headers.in_reply_to,
        references=headers.references,
        sender=headers.sender,
        to=headers.to,
        cc=headers.cc,
        bcc=headers.bcc,
        reply_to=headers.reply_to,
        delivered_to=headers.delivered_to,
        list_id=headers.list_id,
        subject=headers.subject,
        date=min(headers.date or received_at, received_at),
        header_date=headers.date,
        received_at=received_at,
        snippet=snippet,
        size_bytes=size_bytes,
        attachments=selection.attachments if selection else [],
        body_ref=encode_body_ref(selection.body) if selection else None,
        dmarc=dmarc,
        bimi_selector=headers.bimi_selector,
    )
