"""The text of one body part."""

import re

from braid.mime.charsets import decode_text
from braid.mime.selection import HTML_MIME_TYPE
from braid.mime.structure import MimePart

# XHTML generators write these. An HTML parser reads the rest of the document as their content.
_SELF_CLOSED_RAW_TEXT_TAG = re.compile(r"<(?:title|style|script)\b[^<>]*/>", re.IGNORECASE)
_SIGNATURE_SEPARATOR = "-- "


def decode_part_text(part: MimePart, content: bytes) -> str:
    """Converts transfer-decoded `content` to LF-ended lines, one per format=flowed paragraph."""
    text = decode_text(content, part.charset)
    text = text.replace("\r\n", "\n").replace("\r", "\n")
    if part.mime_type == HTML_MIME_TYPE:
        return _SELF_CLOSED_RAW_TEXT_TAG.sub("", text)
    if part.mime_type == "text/plain" and part.parameters.get("format", "").lower() == "flowed":
        return _join_flowed_lines(text, part.parameters.get("delsp", "").lower() == "yes")
    return text


def _join_flowed_lines(text: str, deletes_space: bool) -> str:
    """Implements RFC 3676 section 4.1."""
    paragraphs: list[list[str]] = []
    open_quote_depth = None
    for line in text.split("\n"):
        unquoted_line = line.lstrip(">")
        quote_depth = len(line) - len(unquoted_line)
        content = unquoted_line.removeprefix(" ")
        is_separator = content == _SIGNATURE_SEPARATOR
        if quote_depth != open_quote_depth or is_separator:
            paragraphs.append([">" * quote_depth + " " if quote_depth else ""])
        is_flowed = content.endswith(" ") and not is_separator
        paragraphs[-1].append(content[:-1] if is_flowed and deletes_space else content)
        open_quote_depth = quote_depth if is_flowed else None
    return "\n".join(map("".join, paragraphs))
