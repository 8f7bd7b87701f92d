"""Parameters of Content-Type and Content-Disposition, with RFC 2231 continuations."""

import re
from collections import defaultdict
from collections.abc import Iterable
from urllib.parse import unquote_to_bytes

from braid.mime.charsets import decode_text
from braid.mime.header_text import decode_header_text, normalize_line, unescape_quoted_pairs

# An unquoted value runs to the next semicolon, because mailers leave file names with spaces bare.
_PARAMETER = re.compile(rb'[;\s]([^\s;="]++)\s*+=\s*+(?:"((?:[^"\\]|\\.)*+)"?|([^;]*+))', re.DOTALL)
_MAIN_VALUE = re.compile(rb"(?:\([^()]*\)\s*)?([^;,\s(/]*)(?:\s*(/)\s*([^;,\s(]*))?")
_EXTENDED_NAME = re.compile(r"([^*]+)\*(\d{0,4})(\*?)")
_CHARSET_PREFIX = re.compile(rb"([\w.:-]*)'[A-Za-z-]*'")


def split_parameterized_value(value: bytes) -> tuple[str, list[tuple[bytes, bytes]]]:
    """Splits `text/plain; charset=utf-8` into its lowercase main value and raw parameters."""
    main_value = b"".join(_MAIN_VALUE.findall(value)[0])
    pairs = [
        (name, unescape_quoted_pairs(quoted_value) or bare_value.strip())
        for name, quoted_value, bare_value in _PARAMETER.findall(value)
    ]
    return main_value.decode("latin-1").strip('"').lower(), pairs


def decode_parameters(pairs: Iterable[tuple[bytes, bytes]]) -> dict[str, str]:
    """Returns decoded values by lowercase name. An RFC 2231 value replaces a plain one."""
    parameters: dict[str, str] = {}
    sections: dict[str, dict[int, tuple[bytes, bool]]] = defaultdict(dict)
    for raw_name, value in pairs:
        name = raw_name.decode("latin-1").lower()
        if extended_name := _EXTENDED_NAME.fullmatch(name):
            base_name, index, marker = extended_name.groups()
            sections[base_name][int(index or 0)] = (value, bool(marker) or not index)
        else:
            parameters.setdefault(name, decode_header_text(value))
    for name, sections_by_index in sections.items():
        parameters[name] = _join_sections(
            [section for _, section in sorted(sections_by_index.items())]
        )
    return parameters


def _join_sections(sections: list[tuple[bytes, bool]]) -> str:
    """Joins (value, is_percent_encoded) pairs. The first encoded one may name the charset."""
    charset = ""
    content = b""
    for value, is_percent_encoded in sections:
        if is_percent_encoded and not content and (prefix := _CHARSET_PREFIX.match(value)):
            charset = prefix[1].decode("latin-1")
            value = value[prefix.end() :]
        content += unquote_to_bytes(value) if is_percent_encoded else value
    if not charset or content.startswith(b"=?"):
        return decode_header_text(content)
    return normalize_line(decode_text(content, charset))
