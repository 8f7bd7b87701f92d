"""The preview line of a message."""

import re
from collections.abc import Iterator

from braid.mime.header_text import normalize_line
from braid.mime.html_text import convert_html_to_text
from braid.mime.part_text import decode_part_text
from braid.mime.selection import HTML_MIME_TYPE
from braid.mime.structure import MimePart
from braid.mime.transfer_encoding import decode_transfer_encoding

SNIPPET_LENGTH = 200

_PLAIN_SOURCE_BYTES = 2048
# The text of a newsletter starts after its style sheets.
_HTML_SOURCE_BYTES = 24 * 1024
_MAX_SOURCE_LENGTH = 4096

# A partial fetch can end inside a quoted-printable escape.
_TRUNCATED_ESCAPE = re.compile(rb"=[0-9A-F]?\Z")

_HISTORY_START = re.compile(
    r"""^(?: --[ ]$ | _{20,}\s*\n\s*\*?\w{2,12}[ ]?:
    | [ \t]*-{2,}[ ]?(?:original|reply|urspr|message[ ]d|mensaje|messaggio|oorspr)[^\n]*--
    | \*?(?:from|von|de|da|van|från|fra|od|от)[ ]?:[^\n]*\n
      \*?(?:sent|date|gesendet|datum|envoyé|enviad[oa]|inviato|verzonden|skickat|sendt|отправлено)
    | -----BEGIN[ ]PGP[ ]SIGNATURE )""",
    re.VERBOSE | re.MULTILINE | re.IGNORECASE,
)
_ARMOR_HEADER = re.compile(r"^-----BEGIN PGP SIGNED MESSAGE-----\n(?:Hash: .*\n)*", re.MULTILINE)
_ATTRIBUTION_STARTS = ("On ", "Am ", "Le ", "El ", "Il ", "Op ")
_ATTRIBUTION_END = re.compile(r"(?:wrote|writes|said|schrieb|écrit|escribió|scritto|schreef)\s*:$")
_MARKUP = re.compile(
    r"""\[(?:image|cid):[^\]]{0,200}\]
    | [<(\[][ ]?(?:https?://|mailto:)[^\s<>()\[\]]*[ ]?(?:[>)\]]|$)
    | </?(?:html|head|body|div|p|br|span|table|tr|td|a|b|i|img|font)(?:\s[^<>]*)?/?>
    | [-=_*~\#]{3,}
    | &(?:nbsp|zwnj);
    | [\u00ad\u034f\u200b\u2060\ufffc] | [\u200c\u200e\u200f](?!\w)""",
    re.VERBOSE,
)
# Only markup that starts with a bracket can contain a space, so none crosses the end of this match.
_LEADING_WORDS = re.compile(rf"[^<(\[]{{{SNIPPET_LENGTH},{SNIPPET_LENGTH + 50}}}(?= )")


def get_snippet_source_size(part: MimePart) -> int:
    """The number of leading encoded bytes of `part` that build_snippet reads."""
    return _HTML_SOURCE_BYTES if part.mime_type == HTML_MIME_TYPE else _PLAIN_SOURCE_BYTES


def build_snippet(part: MimePart, encoded_content: bytes) -> str:
    """Builds the snippet from the whole content of `part`, or from its leading bytes."""
    source_size = get_snippet_source_size(part)
    content = decode_transfer_encoding(encoded_content[:source_size], part.transfer_encoding)
    if len(encoded_content) >= source_size:
        content = _TRUNCATED_ESCAPE.sub(b"", content)
    text = decode_part_text(part, content).rstrip("\ufffd")
    return summarize_text(convert_html_to_text(text) if part.mime_type == HTML_MIME_TYPE else text)


def summarize_text(text: str) -> str:
    """Returns the start of what the sender wrote, or of the quoted text if there is no other."""
    text = _ARMOR_HEADER.sub("", text[:_MAX_SOURCE_LENGTH])
    history_start = _HISTORY_START.search(text)
    own_text = text[: history_start.start()] if history_start else text
    snippet = _remove_markup(" ".join(_iterate_unquoted_lines(own_text)))
    snippet = snippet or _remove_markup(" ".join(line.lstrip("> ") for line in text.split("\n")))
    return snippet[:SNIPPET_LENGTH].rstrip()


def _remove_markup(text: str) -> str:
    """May omit the text after the first SNIPPET_LENGTH characters of the result."""
    if leading_words := _LEADING_WORDS.match(text):
        snippet = normalize_line(_MARKUP.sub(" ", leading_words[0]))
        if len(snippet) >= SNIPPET_LENGTH:
            return snippet
    return normalize_line(_MARKUP.sub(" ", text))


def _iterate_unquoted_lines(text: str) -> Iterator[str]:
    lines = [line for line in map(str.strip, text.split("\n")) if line]
    for index, line in enumerate(lines):
        if not line.startswith(">") and not _is_attribution(lines[index : index + 3]):
            yield line


def _is_attribution(lines: list[str]) -> bool:
    """Whether `lines[0]` is "On Monday, Ann wrote:", or the first half of such a line."""
    line, next_line, third_line = [*lines, "", ""][:3]
    if line.endswith(":"):
        return next_line.startswith(">") or bool(_ATTRIBUTION_END.search(line))
    is_wrapped = next_line.endswith(":") and third_line.startswith(">") and len(next_line) < 50
    return is_wrapped and (line.startswith(_ATTRIBUTION_STARTS) or line.endswith("<"))
