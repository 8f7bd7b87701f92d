"""The opaque `bodyRef` of a summary, which saves a BODYSTRUCTURE fetch when the message opens."""

from typing import Annotated

from pydantic import StringConstraints, TypeAdapter, ValidationError

from braid.errors import ErrorCode, GatewayError
from braid.mime.selection import BodyParts
from braid.mime.structure import MimePart

# The reference travels in a URL, where percent-encoding can triple its length.
_MAX_BODY_REF_LENGTH = 2000
_TEXT_PARAMETER_NAMES = ("charset", "format", "delsp")

# The app returns the reference, and the part id then becomes part of an IMAP command.
_PartId = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,6}(\.[0-9]{1,6})*$")]
_PartRow = tuple[_PartId, str, str, int, str, dict[str, str]]
_PartRows = list[_PartRow]
_ADAPTER = TypeAdapter(tuple[_PartRows, _PartRows, _PartRows, _PartRows])


def encode_body_ref(body: BodyParts) -> str | None:
    """Returns None when the reference would be too long."""
    rows = (
        _build_rows(body.text_parts),
        _build_rows(body.html_parts),
        _build_rows(body.inline_images),
        _build_rows(body.referable_images),
    )
    body_ref = _ADAPTER.dump_json(rows).decode()
    return body_ref if len(body_ref) <= _MAX_BODY_REF_LENGTH else None


def decode_body_ref(body_ref: str) -> BodyParts:
    try:
        row_lists = _ADAPTER.validate_json(body_ref)
    except ValidationError as error:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "bodyRef is malformed") from error
    return BodyParts(*([_build_part(row) for row in rows] for rows in row_lists))


def _build_rows(parts: list[MimePart]) -> _PartRows:
    return [
        (
            part.part_id,
            part.effective_mime_type,
            part.transfer_encoding,
            part.encoded_size,
            part.bare_content_id,
            {
                name: part.parameters[name]
                for name in _TEXT_PARAMETER_NAMES
                if name in part.parameters
            },
        )
        for part in parts
    ]


def _build_part(row: _PartRow) -> MimePart:
    part_id, mime_type, transfer_encoding, encoded_size, content_id, parameters = row
    return MimePart(
        part_id=part_id,
        mime_type=mime_type,
        parameters=parameters,
        transfer_encoding=transfer_encoding,
        content_id=content_id,
        encoded_size=encoded_size,
    )
