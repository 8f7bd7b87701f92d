"""Address lists.

`email.utils.getaddresses` returns nothing or extra mailboxes for display names with an unquoted
comma, bracket or "@", and its handling of them differs between Python patch releases.
"""

import re
from dataclasses import dataclass

from braid.mime.charsets import decode_text
from braid.mime.header_text import (
    ENCODED_WORD_PATTERN,
    decode_header_text,
    normalize_line,
    unescape_quoted_pairs,
)
from braid.models.message import Address

_COMMENT_PATTERN = rb"\((?P<comment>(?:[^()\\]|\\.|\([^()]*+\))*+)\)"
_TOKEN = re.compile(
    rb"""(?P<encoded_word>%b)
    | "(?P<quoted>(?:[^"\\]|\\.)*+)"
    | <(?P<angle_address>[^<>]*+)>
    | %b
    | (?P<separator>[,;])
    | (?P<colon>:)
    | (?P<text>[^"<(,;:=\\]++|\\?.)"""
    % (ENCODED_WORD_PATTERN.encode(), _COMMENT_PATTERN),
    re.VERBOSE | re.DOTALL,
)
_COMMENT = re.compile(_COMMENT_PATTERN, re.DOTALL)
_PLAIN_ADDRESS = re.compile(rb"[\w.+=-]++@[\w.-]++")
_SPACED_DELIMITER = re.compile(r" ?([@.]) ?")
_QUOTED_LOCAL_PART_ADDRESS = re.compile(r'"[^"]*"@\S+')
_SOURCE_ROUTE_OR_SCHEME = re.compile(r"^(?:@[^:]*|mailto|smtp):", re.IGNORECASE)

# Longer values are cut, which bounds the time that unbalanced quotes and brackets can take.
_MAX_VALUE_BYTES = 32 * 1024


@dataclass
class _Mailbox:
    # The text outside angle brackets and comments: unquoted, and as it was written.
    phrase: bytes = b""
    source: bytes = b""
    comment: bytes = b""
    angle_address: bytes | None = None

    @property
    def has_address(self) -> bool:
        return self.angle_address is not None or b"@" in self.phrase


def parse_addresses(value: bytes) -> list[Address]:
    """Returns the mailboxes of an address header, with groups flattened."""
    addresses = map(_build_address, _split_mailboxes(value[:_MAX_VALUE_BYTES]))
    return [address for address in addresses if address.email or address.name]


def _split_mailboxes(value: bytes) -> list[_Mailbox]:
    mailboxes = [_Mailbox()]
    last_group_end = value.rfind(b";")
    for token in _TOKEN.finditer(value):
        mailbox = mailboxes[-1]
        kind = token.lastgroup
        if kind == "separator" and (mailbox.has_address or not mailbox.phrase.strip()):
            mailboxes.append(_Mailbox())
        elif kind == "colon" and not mailbox.has_address and token.end() <= last_group_end:
            # The text so far is the name of a group.
            mailboxes[-1] = _Mailbox()
        elif kind == "angle_address":
            mailbox.angle_address = token[kind]
        elif kind == "comment":
            mailbox.comment = mailbox.comment or unescape_quoted_pairs(token[kind])
        elif mailbox.angle_address is None:
            mailbox.phrase += unescape_quoted_pairs(token[kind]) if kind == "quoted" else token[0]
            mailbox.source += token[0]
    return mailboxes


def _build_address(mailbox: _Mailbox) -> Address:
    if mailbox.angle_address is not None:
        email = _extract_email(_COMMENT.sub(b"", mailbox.angle_address))
        name = decode_header_text(mailbox.phrase.strip(b" "))
    elif mailbox.has_address:
        email = _extract_email(mailbox.source)
        name = decode_header_text(mailbox.phrase).rpartition(email or "@")[0].strip(" <,")
    else:
        email = ""
        name = decode_header_text(mailbox.phrase)
    return Address(name=name or decode_header_text(mailbox.comment) or None, email=email)


def _extract_email(value: bytes) -> str:
    """Drops a source route, stray words and whitespace from around an address."""
    if _PLAIN_ADDRESS.fullmatch(value):
        return value.decode("ascii")
    text = normalize_line(decode_text(value))
    if _QUOTED_LOCAL_PART_ADDRESS.fullmatch(text):
        return text
    words = _SPACED_DELIMITER.sub(r"\1", text).split(" ")
    email = next((word for word in reversed(words) if "@" in word), text)
    return _SOURCE_ROUTE_OR_SCHEME.sub("", email.strip("<>'\""))
