"""Serialization of an OutgoingMessage to RFC 5322 bytes, and its SMTP envelope."""

import base64
import binascii
import hashlib
import re
import secrets
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from email.message import MIMEPart
from email.policy import SMTPUTF8
from email.utils import format_datetime

import pybase64

from braid.errors import ErrorCode, GatewayError
from braid.mime.build_headers import (
    encode_address,
    format_address,
    format_address_list,
    format_message_ids,
    format_subject,
    replace_control_characters,
)
from braid.models.outgoing import MAX_ATTACHMENT_BYTES, OutgoingAttachment, OutgoingMessage

# Bodies and MIME parameters are 7-bit, so the server needs no 8BITMIME.
PART_POLICY = SMTPUTF8.clone(utf8=False, cte_type="7bit")
# Top-level headers arrive already folded. Only a non-ASCII local part is written as raw UTF-8.
MESSAGE_POLICY = SMTPUTF8.clone(cte_type="7bit", refold_source="none")

# multipart/* and message/* are excluded because RFC 2046 forbids base64 for them.
MIME_TYPE_PATTERN = re.compile(r"(?!multipart/|message/)[a-z]{1,30}/[a-z0-9][a-z0-9.+_-]{0,126}")
DATA_IMAGE_PATTERN = re.compile(
    r"""(?<=["'(])data:image/(?P<subtype>[a-z0-9.+-]{1,30});base64,(?P<data>[a-z0-9+/=]+)""",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Envelope:
    """Domains are in IDNA form. A non-ASCII local part requires the SMTPUTF8 extension."""

    sender: str
    recipients: list[str]


@dataclass(frozen=True)
class InlineImage:
    subtype: str
    content: bytes


def build_envelope(message: OutgoingMessage) -> Envelope:
    """Returns the sender and the distinct To, Cc and Bcc addresses.

    Raises SENDER_REFUSED or RECIPIENTS_REFUSED for an invalid address.
    """
    sender = encode_address(message.sender.email)
    if sender is None:
        raise GatewayError(ErrorCode.SENDER_REFUSED, "message.sender is not a valid address")

    recipients: list[str] = []
    invalid_emails: list[str] = []
    for address in (*message.to, *message.cc, *message.bcc):
        if recipient := encode_address(address.email):
            recipients.append(recipient)
        else:
            invalid_emails.append(address.email)
    if invalid_emails:
        raise GatewayError(
            ErrorCode.RECIPIENTS_REFUSED,
            f"{len(invalid_emails)} of the addresses in to, cc and bcc are invalid",
            refused_recipients=invalid_emails,
        )
    return Envelope(sender, list(dict.fromkeys(recipients)))


def find_recipient_emails(message: OutgoingMessage, envelope_addresses: Sequence[str]) -> list[str]:
    """Returns the recipients that `envelope_addresses` stand for, as `message` spells them."""
    emails = dict.fromkeys(address.email for address in (*message.to, *message.cc, *message.bcc))
    return [email for email in emails if encode_address(email) in envelope_addresses]


def build_message(
    message: OutgoingMessage, attachment_contents: Sequence[bytes], *, include_bcc: bool = False
) -> bytes:
    """Returns the message with CRLF line endings. `include_bcc` is for Sent and Drafts copies.

    Raises the errors of `build_envelope`, INVALID_REQUEST and SIZE_LIMIT_EXCEEDED.
    """
    build_envelope(message)
    validate_attachments(message.attachments, attachment_contents)

    content = MIMEPart(PART_POLICY)
    content.set_content(message.body_text, cte="quoted-printable")
    if message.body_html is not None:
        add_html_alternative(content, message.body_html)
    attachment_parts = list(map(build_attachment_part, message.attachments, attachment_contents))

    header_lines = [
        MESSAGE_POLICY.fold_binary(name, value)
        for name, value in build_headers(message, include_bcc=include_bcc).items()
    ]
    if not attachment_parts:
        return b"".join([*header_lines, content.as_bytes()])
    return b"".join([*header_lines, *frame_mixed_parts([content.as_bytes(), *attachment_parts])])


def frame_mixed_parts(parts: Sequence[bytes]) -> Iterator[bytes]:
    """The email package writes and scans a body line by line, which takes a second for 25 MB."""
    boundary = f"=_{secrets.token_hex(16)}".encode()
    yield b'Content-Type: multipart/mixed;\r\n boundary="%b"\r\n' % boundary
    for part in parts:
        yield b"\r\n--%b\r\n" % boundary
        yield part
    yield b"\r\n--%b--\r\n" % boundary


def validate_attachments(
    attachments: Sequence[OutgoingAttachment], contents: Sequence[bytes]
) -> None:
    if len(attachments) != len(contents):
        raise GatewayError(
            ErrorCode.INVALID_REQUEST,
            f"message.attachments has {len(attachments)} entries for {len(contents)} files",
        )
    total_bytes = sum(map(len, contents))
    if total_bytes > MAX_ATTACHMENT_BYTES:
        raise GatewayError(
            ErrorCode.SIZE_LIMIT_EXCEEDED,
            f"attachments total {total_bytes} bytes; the limit is {MAX_ATTACHMENT_BYTES}",
        )


def build_headers(message: OutgoingMessage, *, include_bcc: bool) -> dict[str, str]:
    message_id = format_message_ids([message.message_id_header])
    if not message_id:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "messageIdHeader must be printable ASCII")
    headers = {
        "Date": format_datetime(message.date),
        "Message-ID": message_id,
        "From": format_address(message.sender),
        "To": format_address_list(message.to),
        "Cc": format_address_list(message.cc),
        "Bcc": format_address_list(message.bcc if include_bcc else []),
        "Subject": format_subject(message.subject),
        "In-Reply-To": format_message_ids([message.in_reply_to] if message.in_reply_to else []),
        "References": format_message_ids(message.references),
        "MIME-Version": "1.0",
    }
    return {name: value for name, value in headers.items() if value}


def add_html_alternative(content: MIMEPart, body_html: str) -> None:
    html, images = extract_inline_images(body_html)
    html_part = MIMEPart(PART_POLICY)
    html_part.set_content(html, subtype="html", cte="quoted-printable")
    for content_id, image in images.items():
        html_part.add_related(
            image.content, "image", image.subtype, cid=f"<{content_id}>", disposition="inline"
        )
    content.make_alternative()
    content.attach(html_part)


def extract_inline_images(body_html: str) -> tuple[str, dict[str, InlineImage]]:
    """Replaces data: image URLs, which Gmail and Outlook do not display, with cid: URLs."""
    images: dict[str, InlineImage] = {}

    def replace_url(match: re.Match[str]) -> str:
        try:
            data = base64.b64decode(match["data"])
        except binascii.Error:
            # A URL that does not decode is no image; it is forwarded as it was received.
            return match[0]
        content_id = f"{hashlib.sha256(data).hexdigest()[:24]}@inline.invalid"
        images[content_id] = InlineImage(match["subtype"].lower(), data)
        return f"cid:{content_id}"

    return DATA_IMAGE_PATTERN.sub(replace_url, body_html), images


def build_attachment_part(attachment: OutgoingAttachment, data: bytes) -> bytes:
    mime_type = attachment.mime_type.strip().lower()
    if not MIME_TYPE_PATTERN.fullmatch(mime_type):
        mime_type = "application/octet-stream"
    maintype, subtype = mime_type.split("/")
    # The email package would decode "=?" in a parameter as an encoded word.
    filename = replace_control_characters(attachment.filename).replace("=?", "=_").strip()
    empty_part = MIMEPart(PART_POLICY)
    empty_part.set_content(b"", maintype, subtype, filename=filename or "attachment")
    return empty_part.as_bytes() + pybase64.encodebytes(data).replace(b"\n", b"\r\n")
