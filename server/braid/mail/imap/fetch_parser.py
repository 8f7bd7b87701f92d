"""Parsing of FETCH responses, with the same results as IMAPClient.

IMAPClient's lexer runs Python code for every byte. A regular expression reads the syntax that
servers commonly send several times faster, and IMAPClient parses everything else.
"""

import re
from collections.abc import Sequence
from typing import Any

from imapclient.datetime_util import parse_to_datetime
from imapclient.response_parser import parse_fetch_response
from imapclient.response_types import BodyData

from braid.mail.imap.client import ResponseRecord

# One message's FETCH items by name. The type of a value depends on the item.
FetchItems = dict[bytes, Any]

_MAX_DEPTH = 100
_TOKEN = re.compile(
    rb"""[ ]*+ (?:
      (?P<parenthesis> [()] )
    | (?P<quoted> "[^"\\]*+" )
    | (?P<atom> [^\x00-\x20()%"\[]++
        (?: \[ [\w. ]*+ (?: \( [\w -]*+ \) )? \] (?: <\d++> )? )?  # BODY[section]<origin>
        (?! [^ ()] ) )
    | (?P<unsupported> .+ )
    | \Z )""",
    re.VERBOSE | re.DOTALL,
)


def parse_fetch_records(records: Sequence[ResponseRecord]) -> dict[int, FetchItems]:
    """Returns the items by UID, without unsolicited responses. Raises ProtocolError."""
    try:
        return parse_common_syntax(records)
    except ValueError:
        # Any, because the parser's annotation omits the tuples that it accepts.
        untyped_records: list[Any] = list(records)
        return dict(
            parse_fetch_response(untyped_records, normalise_times=False, skip_missing_uid=True)
        )


def parse_common_syntax(records: Sequence[ResponseRecord]) -> dict[int, FetchItems]:
    """Raises ValueError for invalid syntax and for rare forms, such as an escaped quote."""
    values = _parse_values(records)
    messages: dict[int, FetchItems] = {}
    for sequence_number, fields in zip(values[::2], values[1::2], strict=True):
        if not isinstance(sequence_number, int) or not isinstance(fields, tuple):
            raise ValueError("A response is not a number followed by a list.")
        items = {b"SEQ": sequence_number} | dict(
            _convert_item(name, value)
            for name, value in zip(fields[::2], fields[1::2], strict=True)
        )
        if b"UID" not in items:
            raise ValueError("A response has no UID.")
        messages.setdefault(items.pop(b"UID"), {}).update(items)
    return messages


def _parse_values(records: Sequence[ResponseRecord]) -> list[Any]:
    """Returns bytes, integers and None, nested in tuples."""
    values: list[Any] = []
    parents: list[list[Any]] = []
    for record in records:
        line, literal = record if isinstance(record, tuple) else (record, None)
        for parenthesis, quoted, atom, unsupported in _TOKEN.findall(line):
            if quoted:
                values.append(quoted[1:-1])
            elif atom:
                values.append(None if atom == b"NIL" else _convert_atom(atom, literal))
            elif parenthesis == b"(" and len(parents) < _MAX_DEPTH:
                parents.append(values)
                values = []
            elif parenthesis == b")" and parents:
                parents[-1].append(tuple(values))
                values = parents.pop()
            elif parenthesis or unsupported:
                raise ValueError("The token is unsupported or unbalanced.")
    if parents:
        raise ValueError("A list is not closed.")
    return values


def _convert_atom(atom: bytes, literal: bytes | None) -> bytes | int:
    if atom.isdigit() and (atom == b"0" or not atom.startswith(b"0")):
        return int(atom)
    if not atom.startswith((b"{", b"~{")):
        return atom
    if literal is None or atom != b"{%d}" % len(literal):
        raise ValueError("The size marker does not match the literal.")
    return literal


def _convert_item(name: object, value: Any) -> tuple[bytes, Any]:
    if not isinstance(name, bytes):
        raise ValueError("An item name is not a string.")
    match name.upper(), value:
        case b"UID", int():
            return b"UID", value
        case b"INTERNALDATE", bytes():
            return b"INTERNALDATE", parse_to_datetime(value, normalise=False)
        case b"BODYSTRUCTURE", tuple():
            return b"BODYSTRUCTURE", BodyData.create(value)
        case b"UID" | b"INTERNALDATE" | b"BODYSTRUCTURE" | b"BODY" | b"ENVELOPE", _:
            raise ValueError("The item needs a conversion that only IMAPClient has.")
    return name.upper(), value
