"""Addresses and header values of outgoing mail, encoded and folded for the wire.

The `email` package's header classes are not used for user text: they decode anything that looks
like an RFC 2047 encoded word, and they break long Message-IDs when folding.
"""

import re
from collections.abc import Sequence
from email.header import Header
from email.utils import quote

import idna

from braid.models.outgoing import OutgoingAddress

MAX_LOCAL_PART_BYTES = 64
MAX_UNENCODED_WORD_LENGTH = 900

ATOM = r"[\w!#$%&'*+/=?^`{|}~-]+"
QUOTED_STRING = r'"(?:[ !#-;=?-\[\]-~]|\\["\\])+"'
LOCAL_PART_PATTERN = re.compile(rf"{ATOM}(?:\.{ATOM})*|{QUOTED_STRING}")
MESSAGE_ID_PATTERN = re.compile(r"[!-~]+")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028\u2029]")


def encode_address(email: str) -> str | None:
    """Returns `email` with its domain in IDNA form, or None if it is not a valid address."""
    local_part, _, domain = email.strip().rpartition("@")
    if not LOCAL_PART_PATTERN.fullmatch(local_part):
        return None
    if len(local_part.encode()) > MAX_LOCAL_PART_BYTES:
        return None
    try:
        ascii_domain = idna.encode(domain, uts46=True).decode()
    except idna.IDNAError:
        return None
    return f"{local_part}@{ascii_domain.removesuffix('.')}"


def replace_control_characters(text: str) -> str:
    return CONTROL_CHARACTER_PATTERN.sub(" ", text)


def needs_encoding(text: str) -> bool:
    return not text.isascii() or "=?" in text or len(text) > MAX_UNENCODED_WORD_LENGTH


def format_subject(subject: str) -> str:
    text = replace_control_characters(subject).strip()
    charset = "utf-8" if needs_encoding(text) else "us-ascii"
    return Header(text, charset, header_name="Subject").encode()


def format_address(address: OutgoingAddress) -> str:
    """Requires an address that `encode_address` accepts."""
    email = encode_address(address.email)
    name = replace_control_characters(address.name or "").strip()
    if not name:
        return f"{email}"
    phrase = Header(name, "utf-8").encode() if needs_encoding(name) else f'"{quote(name)}"'
    separator = " " if len(phrase) < MAX_UNENCODED_WORD_LENGTH // 2 else "\n "
    return f"{phrase}{separator}<{email}>"


def format_address_list(addresses: Sequence[OutgoingAddress]) -> str:
    return ",\n ".join(format_address(address) for address in addresses)


def format_message_ids(message_ids: Sequence[str]) -> str:
    """Omits identifiers with characters outside printable ASCII, which a header cannot carry."""
    return "\n ".join(f"<{value}>" for value in message_ids if MESSAGE_ID_PATTERN.fullmatch(value))
