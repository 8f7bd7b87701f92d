"""Reading a message whose raw bytes are at hand."""

import base64
from collections.abc import Iterable
from dataclasses import dataclass

from braid.errors import ErrorCode, GatewayError
from braid.mime.body import build_message_body
from braid.mime.headers import MessageHeaders, parse_headers
from braid.mime.limits import MAX_MESSAGE_BYTES, check_size
from braid.mime.raw_message import SplitMessage, split_header_block, split_message
from braid.mime.selection import PartSelection, find_part, select_parts
from braid.mime.snippets import build_snippet
from braid.mime.structure import MimePart
from braid.mime.transfer_encoding import decode_transfer_encoding
from braid.models.attached_message import AttachedMessage
from braid.models.message import Address, BodyAttachment, MessageBody


@dataclass(frozen=True, slots=True)
class MessageOutline:
    """The arguments of build_message_summary that come from the message itself."""

    headers: MessageHeaders
    selection: PartSelection | None
    snippet: str


@dataclass(frozen=True, slots=True)
class ParsedMessage:
    headers: MessageHeaders
    subject: str
    sender: Address
    body_text: str | None
    body_html: str | None
    # Includes inline images. `filename` is "" for an unnamed part.
    attachments: list[BodyAttachment]


def parse_message(raw_message: bytes) -> ParsedMessage:
    """Raises GatewayError only for a message past the limits in braid.mime.limits."""
    message = split_message(raw_message)
    headers = parse_headers(message.header_block)
    body = _build_body(message, include_attachment_content=False)
    return ParsedMessage(
        headers=headers,
        subject=headers.subject,
        sender=headers.sender,
        body_text=body.body_text,
        body_html=body.body_html,
        attachments=body.attachments or [],
    )


def parse_message_outline(raw_message: bytes) -> MessageOutline:
    """Reads a whole or truncated message. Past the limits, the outline has only its headers."""
    try:
        message = split_message(raw_message)
    except GatewayError:
        # The message stays in the list, and opening it reports the error.
        return MessageOutline(parse_headers(split_header_block(raw_message)[0]), None, "")
    selection = select_parts(message.root)
    part = selection.snippet_part
    snippet = build_snippet(part, message.contents[part.part_id]) if part else ""
    return MessageOutline(parse_headers(message.header_block), selection, snippet)


def parse_message_body(
    raw_message: bytes, *, include_attachment_content: bool = False
) -> MessageBody:
    return _build_body(split_message(raw_message), include_attachment_content)


def parse_attached_message(chunks: Iterable[bytes]) -> AttachedMessage:
    """Stops reading `chunks` and raises SIZE_LIMIT_EXCEEDED past MAX_MESSAGE_BYTES."""
    content = bytearray()
    for chunk in chunks:
        content += chunk
        check_size("message size", len(content), MAX_MESSAGE_BYTES)
    message = split_message(bytes(content))
    headers = parse_headers(message.header_block)
    return AttachedMessage(
        subject=headers.subject,
        sender=headers.sender,
        to=headers.to,
        cc=headers.cc,
        date=headers.date,
        body=_build_body(message, include_attachment_content=False),
    )


def extract_attachment(raw_message: bytes, part_id: str) -> bytes:
    """Returns the decoded content of a part, or raises MESSAGE_NOT_FOUND."""
    message = split_message(raw_message)
    part = find_part(message.root, part_id)
    if part is None:
        raise GatewayError(ErrorCode.MESSAGE_NOT_FOUND, "The message has no part with this partId")
    return _decode_content(message, part)


def _build_body(message: SplitMessage, include_attachment_content: bool) -> MessageBody:
    selection = select_parts(message.root)
    body = build_message_body(selection.body, lambda _parts: message.contents)
    body.attachments = [BodyAttachment(**info.model_dump()) for info in selection.attachments]
    if include_attachment_content:
        for attachment, part in zip(body.attachments, selection.attachment_parts, strict=True):
            attachment.content_base64 = base64.b64encode(_decode_content(message, part)).decode()
    return body


def _decode_content(message: SplitMessage, part: MimePart) -> bytes:
    return decode_transfer_encoding(message.contents[part.part_id], part.transfer_encoding)
