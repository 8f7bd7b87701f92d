"""Conversion of BODYSTRUCTURE (RFC 3501, section 7.4.2) to a part tree."""

from typing import Any

from braid.mail.imap.fetch_parser import FetchItems
from braid.mime.parameters import decode_parameters
from braid.mime.structure import MimePart


def get_part_tree(items: FetchItems) -> MimePart | None:
    """Returns None when the structure is of no use, so the caller parses the message itself."""
    try:
        root = _convert_part(items[b"BODYSTRUCTURE"], "")
    except (LookupError, TypeError, ValueError, RecursionError):
        return None
    # Without an empty line after the header, servers count the body as part of the header.
    return root if root.is_multipart or root.encoded_size > 0 else None


# A structure is nested tuples whose length and types depend on the part and on the server.
def _convert_part(fields: Any, part_id: str) -> MimePart:
    if isinstance(fields[0], list):
        return _convert_multipart(fields, part_id)
    mime_type = f"{_decode_token(fields[0])}/{_decode_token(fields[1])}"
    disposition, disposition_parameters = _read_disposition(fields, _get_md5_index(fields) + 1)
    part = MimePart(
        part_id=part_id or "1",
        mime_type=mime_type,
        parameters=_read_parameters(fields[2]),
        content_id=_to_bytes(fields[3]).decode("latin-1"),
        transfer_encoding=_decode_token(fields[5]),
        encoded_size=int(fields[6]),
        disposition=disposition,
        disposition_parameters=disposition_parameters,
    )
    # Dovecot reports no type for "text/plain charset=utf-8", which would hide the text.
    if not (fields[0] and fields[1]) and not part.filename:
        raise ValueError("An unnamed part has no type or no subtype.")
    return part


def _convert_multipart(fields: Any, part_id: str) -> MimePart:
    prefix = f"{part_id}." if part_id else ""
    children = tuple(
        _convert_part(child, f"{prefix}{number}") for number, child in enumerate(fields[0], start=1)
    )
    # IMAP has no syntax for an empty multipart, so servers invent one empty part.
    if len(children) == 1 and not children[0].is_multipart and children[0].encoded_size == 0:
        raise ValueError("The multipart boundary does not occur in the body.")
    disposition, disposition_parameters = _read_disposition(fields, 3)
    return MimePart(
        part_id=part_id,
        mime_type=f"multipart/{_decode_token(fields[1])}",
        parameters=_read_parameters(fields[2] if len(fields) > 2 else None),
        disposition=disposition,
        disposition_parameters=disposition_parameters,
        children=children,
    )


def _get_md5_index(fields: Any) -> int:
    """Text has a line count after the size. A message has an envelope, a body and a line count."""
    if _decode_token(fields[0]) == "text":
        return 8
    has_envelope = len(fields) > 9 and isinstance(fields[7], tuple)
    return 10 if has_envelope else 7


def _read_disposition(fields: Any, index: int) -> tuple[str, dict[str, str]]:
    disposition = fields[index] if index < len(fields) else None
    if not isinstance(disposition, tuple):
        return "", {}
    return _decode_token(disposition[0]), _read_parameters(disposition[1])


def _read_parameters(values: Any) -> dict[str, str]:
    strings = [_to_bytes(value) for value in values or ()]
    return decode_parameters(zip(strings[::2], strings[1::2], strict=True))


def _decode_token(value: object) -> str:
    return _to_bytes(value).decode("latin-1").lower()


def _to_bytes(value: object) -> bytes:
    if isinstance(value, bytes):
        return value
    return b"" if value is None else str(value).encode()
