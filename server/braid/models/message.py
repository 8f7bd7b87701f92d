"""Received messages: summaries for lists, and bodies."""

from datetime import datetime
from typing import Literal

from pydantic import Field

from braid.models.base import ApiModel, MailboxPath, ProtocolText, Uid

# "none" means that the account's own provider reported no result that can be trusted.
DmarcResult = Literal["pass", "fail", "none"]


class Address(ApiModel):
    name: str | None = None
    email: str


class AttachmentInfo(ApiModel):
    part_id: str = Field(description="Opaque. Identifies the part to GET /mail/attachment.")
    filename: str
    mime_type: str
    size_bytes: int
    is_inline: bool = Field(description="True for an image that the HTML body displays.")


class MessageFlags(ApiModel):
    uid: str
    seen: bool
    flagged: bool
    labels: list[str] | None = Field(
        default=None,
        description="On servers with labels, the path of every mailbox that holds the message, "
        "including the selected one and the ALL mailbox. Null elsewhere.",
    )


class MessageSummary(MessageFlags):
    stable_id: str | None = Field(description="X-GM-MSGID or the POP UIDL; null on plain IMAP.")
    message_id_header: str | None = Field(description="Without angle brackets.")
    in_reply_to: str | None
    references: list[str]
    sender: Address
    to: list[Address]
    cc: list[Address]
    bcc: list[Address]
    reply_to: list[Address]
    delivered_to: list[str]
    list_id: str | None
    subject: str
    date: datetime = Field(
        description="The Date header; the arrival time if that is missing, invalid or later."
    )
    header_date: datetime | None
    received_at: datetime
    snippet: str
    size_bytes: int
    attachments: list[AttachmentInfo]
    body_ref: str | None = Field(description="Opaque. Lets GET /mail/message use one fetch.")
    dmarc: DmarcResult
    bimi_selector: str | None = Field(description="Null selects the default logo of the domain.")


class MessageLocation(ApiModel):
    mailbox: MailboxPath
    uid_validity: int = Field(description="0 for POP.")
    uid: Uid


class MessageQuery(MessageLocation):
    body_ref: str | None = Field(default=None, max_length=8000)
    include_attachment_content: bool = False


class AttachmentQuery(MessageLocation):
    part_id: ProtocolText


class BodyAttachment(AttachmentInfo):
    content_base64: str | None = Field(
        default=None, description="Set only when includeAttachmentContent is true."
    )


class MessageBody(ApiModel):
    body_html: str | None = Field(description="Sanitized, with cid: images as data: URLs.")
    body_text: str | None
    snippet: str
    has_remote_content: bool
    attachments: list[BodyAttachment] | None = Field(
        description="Null when only the body parts were fetched; the summary's list then holds."
    )
