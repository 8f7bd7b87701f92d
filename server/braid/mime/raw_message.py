"""Splits a whole message into the part tree that an IMAP server reports for it.

`email.parser` has no depth limit, ends the header at the first malformed line, and does not keep
the bytes of an attached message.
"""

import re
from dataclasses import dataclass, replace

from braid.mime.header_text import HeaderFields, get_first_value, parse_header_fields
from braid.mime.limits import (
    MAX_MESSAGE_BYTES,
    MAX_MIME_DEPTH,
    MAX_PART_COUNT,
    check_depth,
    check_size,
)
from braid.mime.parameters import decode_parameters, split_parameterized_value
from braid.mime.structure import MimePart

_HEADER_END = re.compile(rb"\A\r?\n|\n\r?\n")
_NON_FIELD_LINE = re.compile(rb"^(?![!-9;-~]+[ \t]*:|[ \t]|From )", re.MULTILINE)
_UTF8_BYTE_ORDER_MARK = b"\xef\xbb\xbf"


@dataclass(frozen=True, slots=True)
class SplitMessage:
    header_block: bytes
    root: MimePart
    # The content of each leaf, still transfer-encoded, by part id.
    contents: dict[str, bytes]


def split_header_block(entity: bytes) -> tuple[bytes, bytes]:
    """Returns the header block and the body of a message or a part."""
    header_end = _HEADER_END.search(entity)
    if header_end is None:
        # Without an empty line, the body starts at the first line that is not a field.
        header_end = _NON_FIELD_LINE.search(entity)
    if header_end is None:
        return entity, b""
    return entity[: header_end.start()], entity[header_end.end() :]


def split_message(raw_message: bytes) -> SplitMessage:
    """Raises SIZE_LIMIT_EXCEEDED or MIME_DEPTH_EXCEEDED past the limits."""
    check_size("message size", len(raw_message), MAX_MESSAGE_BYTES)
    raw_message = _convert_line_endings(raw_message.removeprefix(_UTF8_BYTE_ORDER_MARK))
    contents: dict[str, bytes] = {}
    root = _split_entity(raw_message, (), "text/plain", contents)
    return SplitMessage(split_header_block(raw_message)[0], root, contents)


def _convert_line_endings(raw_message: bytes) -> bytes:
    """Mail servers count and serve every line with CRLF."""
    if b"\n" not in raw_message:
        return raw_message.replace(b"\r", b"\r\n")
    if raw_message.count(b"\n") == raw_message.count(b"\r\n"):
        return raw_message
    return raw_message.replace(b"\r\n", b"\n").replace(b"\n", b"\r\n")


def parse_part_headers(
    fields: HeaderFields, part_id: str, default_mime_type: str = "text/plain"
) -> MimePart:
    """Returns the part that `fields` describe, without its size or children."""
    mime_type, pairs = split_parameterized_value(get_first_value(fields, "content-type"))
    disposition, disposition_pairs = split_parameterized_value(
        get_first_value(fields, "content-disposition")
    )
    encoding, _ = split_parameterized_value(get_first_value(fields, "content-transfer-encoding"))
    return MimePart(
        part_id=part_id,
        mime_type=mime_type if "/" in mime_type else default_mime_type,
        parameters=decode_parameters(pairs),
        disposition=disposition,
        disposition_parameters=decode_parameters(disposition_pairs),
        transfer_encoding=encoding,
        content_id=get_first_value(fields, "content-id").decode("latin-1"),
    )


def _get_boundary(fields: HeaderFields) -> bytes:
    """Returns the raw value: decoding would change one that resembles an encoded word."""
    _, pairs = split_parameterized_value(get_first_value(fields, "content-type"))
    raw_boundary = next((value for name, value in pairs if name.lower() == b"boundary"), b"")
    return raw_boundary.rstrip() or decode_parameters(pairs).get("boundary", "").encode()


def _split_entity(
    entity: bytes, path: tuple[int, ...], default_mime_type: str, contents: dict[str, bytes]
) -> MimePart:
    check_depth("MIME depth", len(path), MAX_MIME_DEPTH)
    header_block, body = split_header_block(entity)
    fields = parse_header_fields(header_block)
    part = parse_part_headers(fields, ".".join(map(str, path)), default_mime_type)

    if part.is_multipart:
        boundary = _get_boundary(fields)
        child_mime_type = "message/rfc822" if part.mime_type == "multipart/digest" else "text/plain"
        children = tuple(
            _split_entity(child, (*path, number), child_mime_type, contents)
            for number, child in enumerate(_split_multipart_body(body, boundary), start=1)
        )
        if children:
            return replace(part, children=children)
        # The boundary never occurs, so the body is all that there is to read.
        part = replace(part, mime_type="text/plain")

    part = replace(part, part_id=part.part_id or "1", encoded_size=len(body))
    contents[part.part_id] = body
    check_size("part count", len(contents), MAX_PART_COUNT)
    return part


def _split_multipart_body(body: bytes, boundary: bytes) -> list[bytes]:
    if not boundary:
        return []
    delimiter = re.compile(rb"\r\n--%b(--)?[ \t]*(?=\r\n|\Z)" % re.escape(boundary))
    _preamble, *pieces = delimiter.split(b"\r\n" + body, maxsplit=MAX_PART_COUNT + 1)
    entities = []
    for closing_marker, entity in zip(pieces[::2], pieces[1::2], strict=True):
        if closing_marker:
            break
        entities.append(entity.removeprefix(b"\r\n"))
    return entities
