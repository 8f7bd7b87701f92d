"""The header fields of a message that the app uses."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime

from braid.logos.selector import parse_selector_header
from braid.mime.addresses import parse_addresses
from braid.mime.charsets import decode_text
from braid.mime.header_text import (
    HeaderFields,
    decode_header_text,
    get_first_value,
    parse_header_fields,
)
from braid.models.message import Address

# The fields that parse_headers reads, for an IMAP HEADER.FIELDS fetch.
SUMMARY_HEADER_NAMES = (
    "From",
    "Sender",
    "To",
    "Cc",
    "Bcc",
    "Reply-To",
    "Delivered-To",
    "X-Original-To",
    "Subject",
    "Date",
    "Message-ID",
    "In-Reply-To",
    "References",
    "List-Id",
    "Authentication-Results",
    "BIMI-Selector",
)

_BRACKETED_ID = re.compile(r"<([^<>]+)>")


@dataclass(frozen=True, slots=True)
class MessageHeaders:
    subject: str
    # `email` is empty when the message names no sender address.
    sender: Address
    # The address that DMARC can vouch for: empty unless From holds exactly one mailbox.
    sole_from_address: str
    to: list[Address]
    cc: list[Address]
    bcc: list[Address]
    reply_to: list[Address]
    delivered_to: list[str]
    date: datetime | None
    message_id: str | None
    in_reply_to: str | None
    references: list[str]
    list_id: str | None
    authentication_results: list[str]
    bimi_selector: str | None


def parse_headers(header_block: bytes) -> MessageHeaders:
    """Decodes a header block. Malformed fields are read leniently and never raise."""
    fields = parse_header_fields(header_block)
    authors = _get_addresses(fields, "from")
    senders = authors or _get_addresses(fields, "sender") or [Address(email="")]
    delivered_to = _get_recipients(fields, "delivered-to") + _get_recipients(
        fields, "x-original-to"
    )
    selector = get_first_value(fields, "bimi-selector")
    return MessageHeaders(
        subject=decode_header_text(get_first_value(fields, "subject")),
        sender=senders[0],
        sole_from_address=authors[0].email if len(authors) == 1 else "",
        to=_get_recipients(fields, "to"),
        cc=_get_recipients(fields, "cc"),
        bcc=_get_recipients(fields, "bcc"),
        reply_to=_get_recipients(fields, "reply-to"),
        delivered_to=list(dict.fromkeys(address.email for address in delivered_to)),
        date=_parse_date(get_first_value(fields, "date")),
        message_id=next(iter(_get_ids(fields, "message-id")), None),
        in_reply_to=next(iter(_get_ids(fields, "in-reply-to")), None),
        references=_get_ids(fields, "references"),
        list_id=next(iter(_get_ids(fields, "list-id")), None),
        authentication_results=[
            decode_text(value) for value in fields.get("authentication-results", [])
        ],
        bimi_selector=parse_selector_header(decode_text(selector)) if selector else None,
    )


def _get_addresses(fields: HeaderFields, name: str) -> list[Address]:
    return [address for value in fields.get(name, []) for address in parse_addresses(value)]


def _get_recipients(fields: HeaderFields, name: str) -> list[Address]:
    return [address for address in _get_addresses(fields, name) if address.email]


def _get_ids(fields: HeaderFields, name: str) -> list[str]:
    """Returns the field's identifiers without angle brackets or folding whitespace."""
    if name not in fields:
        return []
    value = decode_header_text(get_first_value(fields, name))
    ids = [text.replace(" ", "") for text in _BRACKETED_ID.findall(value)]
    if "<" not in value:
        words = value.replace(",", " ").split()
        ids = words if len(words) == 1 else [word for word in words if "@" in word]
    return [identifier for identifier in ids if identifier]


def _parse_date(value: bytes) -> datetime | None:
    try:
        date = parsedate_to_datetime(value.decode("latin-1"))
        return date.astimezone(UTC) if date.tzinfo else date.replace(tzinfo=UTC)
    except (ValueError, OverflowError, IndexError):
        return None
