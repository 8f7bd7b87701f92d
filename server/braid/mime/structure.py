"""The part tree of a message, independent of whether it came from BODYSTRUCTURE or raw bytes."""

import mimetypes
import re
from collections.abc import Mapping
from dataclasses import dataclass, field

from braid.mime.transfer_encoding import estimate_decoded_size

_MIME_TYPE = re.compile(r"[\w.+-]+/[\w.+-]+", re.ASCII)
_OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
# A new MimeTypes, because the module's own table also reads the host's files.
_MIME_TYPES_BY_EXTENSION = mimetypes.MimeTypes().types_map[True] | {
    ".docx": f"{_OFFICE_PREFIX}.wordprocessingml.document",
    ".pptx": f"{_OFFICE_PREFIX}.presentationml.presentation",
    ".xlsx": f"{_OFFICE_PREFIX}.spreadsheetml.sheet",
    ".ics": "text/calendar",
    ".webp": "image/webp",
}
_GENERIC_MIME_TYPE = "application/octet-stream"
_UNINFORMATIVE_MIME_TYPE = re.compile(r"(?:octet-?stream|download|/unknown|/binary|/x-pdf)$")


@dataclass(frozen=True, slots=True)
class MimePart:
    """An attached message (message/rfc822) is a leaf. All tokens are lowercase."""

    # The IMAP section number: "1" for the body of a single-part message, "" for a multipart root.
    part_id: str
    mime_type: str
    # Both mappings come from decode_parameters.
    parameters: Mapping[str, str] = field(default_factory=dict)
    disposition: str = ""
    disposition_parameters: Mapping[str, str] = field(default_factory=dict)
    transfer_encoding: str = ""
    # With or without angle brackets.
    content_id: str = ""
    encoded_size: int = 0
    children: tuple["MimePart", ...] = ()

    @property
    def is_multipart(self) -> bool:
        return self.mime_type.startswith("multipart/")

    @property
    def filename(self) -> str:
        """Empty for an unnamed part. Not safe to use as a path."""
        return self.disposition_parameters.get("filename") or self.parameters.get("name", "")

    @property
    def charset(self) -> str:
        """Empty for "us-ascii", which IMAP servers report for a part that declares no charset."""
        charset = self.parameters.get("charset", "").strip("'").lower()
        return "" if charset == "us-ascii" else charset

    @property
    def bare_content_id(self) -> str:
        return self.content_id.strip("<> \t")

    @property
    def decoded_size(self) -> int:
        return estimate_decoded_size(self.encoded_size, self.transfer_encoding)

    @property
    def effective_mime_type(self) -> str:
        """`mime_type`, or the type of the file name's extension where that says more."""
        is_valid = _MIME_TYPE.fullmatch(self.mime_type)
        if is_valid and not _UNINFORMATIVE_MIME_TYPE.search(self.mime_type):
            return self.mime_type
        extension = "." + self.filename.rpartition(".")[2].lower()
        return _MIME_TYPES_BY_EXTENSION.get(extension, _GENERIC_MIME_TYPE)
