"""Outgoing messages. Each request is the JSON `request` field of a multipart form whose
`attachments` fields hold the files, in the order of `OutgoingMessage.attachments`."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, StringConstraints

from braid.models.base import ApiModel, MailboxPath, ProtocolText

MAX_RECIPIENTS_PER_FIELD = 500
MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024

SentCopyState = Literal["appended", "saved_by_provider", "not_stored"]

MessageId = Annotated[str, StringConstraints(pattern=r"^[^\s<>\x00]+$", max_length=900)]


class OutgoingAddress(ApiModel):
    name: ProtocolText | None = None
    email: ProtocolText


class OutgoingAttachment(ApiModel):
    filename: ProtocolText
    mime_type: ProtocolText


class OutgoingMessage(ApiModel):
    message_id_header: MessageId
    date: AwareDatetime
    sender: OutgoingAddress
    to: list[OutgoingAddress] = Field(max_length=MAX_RECIPIENTS_PER_FIELD)
    cc: list[OutgoingAddress] = Field(max_length=MAX_RECIPIENTS_PER_FIELD)
    bcc: list[OutgoingAddress] = Field(max_length=MAX_RECIPIENTS_PER_FIELD)
    subject: ProtocolText
    body_text: str
    body_html: str | None = None
    in_reply_to: MessageId | None = None
    references: list[MessageId] = Field(default_factory=list)
    attachments: list[OutgoingAttachment] = Field(default_factory=list)


class SendRequest(ApiModel):
    idempotency_key: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9-]{16,100}$")]
    message: OutgoingMessage
    sent_mailbox: MailboxPath | None = Field(
        default=None, description="Receives a copy, unless the provider saves its own."
    )


class AppendResponse(ApiModel):
    uid_validity: int | None
    uid: str | None


class SendResponse(ApiModel):
    refused_recipients: list[str] = Field(description="The other recipients were accepted.")
    sent_copy: SentCopyState = Field(
        description="After not_stored, an IMAP caller stores the copy with POST /mail/append."
    )


class AppendRequest(ApiModel):
    mailbox: MailboxPath
    message: OutgoingMessage
    is_draft: bool
    skip_if_present: bool = Field(
        default=False, description="Appends nothing if the mailbox holds this Message-ID."
    )
