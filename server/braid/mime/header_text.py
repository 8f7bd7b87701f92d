"""Header fields and their RFC 2047 encoded words.

These run for every message of a sync. `email.policy.default` takes several times as long, and it
garbles raw 8-bit values and characters that are split across encoded words.
"""

import binascii
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from itertools import groupby

from braid.mime.charsets import decode_text
from braid.mime.limits import MAX_HEADER_BYTES
from braid.mime.transfer_encoding import decode_transfer_encoding

# Lowercase field name to its raw values, top to bottom.
HeaderFields = dict[str, list[bytes]]

# Some mailers leave a question mark in the payload unencoded.
ENCODED_WORD_PATTERN = r"=\?([^?\s]*)\?([bBqQ])\?((?:[^?]++|(?<!=)\?(?!=))*+)\?="

_FIELD = re.compile(rb"^([!-9;-~]+)[ \t]*:(.*(?:\n[ \t].*)*)", re.MULTILINE)
_ENCODED_WORD = re.compile(ENCODED_WORD_PATTERN.encode())
_ENCODED_WORD_RUN = re.compile(rb"%b(?:\s*%b)*" % ((_ENCODED_WORD.pattern,) * 2))
_PRINTABLE_ASCII = re.compile(rb"[\t -~]*")
_QUOTED_PAIR = re.compile(rb"\\(.)", re.DOTALL)
# Bidirectional overrides can disguise a file's extension or a sender's name.
_CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def parse_header_fields(header_block: bytes) -> HeaderFields:
    """Splits and unfolds `header_block`. Lines that are not fields are skipped."""
    fields = defaultdict(list)
    for name, value in _FIELD.findall(header_block, 0, MAX_HEADER_BYTES):
        fields[name.decode("ascii").lower()].append(value.translate(None, b"\r\n").strip())
    return dict(fields)


def get_first_value(fields: HeaderFields, name: str) -> bytes:
    return fields[name][0] if name in fields else b""


def decode_header_text(value: bytes) -> str:
    """Decodes an unstructured header value to one line of text."""
    if b"=?" not in value and _PRINTABLE_ASCII.fullmatch(value):
        # Most values, which need neither charset detection nor normalization.
        return " ".join(value.decode("ascii").split())
    if _ENCODED_WORD_RUN.fullmatch(value):
        return normalize_line(_decode_encoded_words(value))
    segments = []
    index = 0
    for run in _ENCODED_WORD_RUN.finditer(value):
        segments += [decode_text(value[index : run.start()]), _decode_encoded_words(run[0])]
        index = run.end()
    # Without its line ending, a Latin-1 "José" is also a valid prefix of UTF-8 text.
    segments.append(decode_text(value[index:] + b"\n"))
    return normalize_line("".join(segments))


def unescape_quoted_pairs(value: bytes) -> bytes:
    return _QUOTED_PAIR.sub(rb"\1", value) if b"\\" in value else value


def normalize_line(text: str) -> str:
    return unicodedata.normalize("NFC", " ".join(_CONTROL_CHARACTERS.sub(" ", text).split()))


def _decode_encoded_words(run: bytes) -> str:
    return "".join(
        decode_text(_join_word_payloads(words), charset)
        for charset, words in groupby(_ENCODED_WORD.finditer(run), _get_word_charset)
    )


def _join_word_payloads(words: Iterable[re.Match[bytes]]) -> bytes:
    """Adjacent words are decoded as one, because mailers split multi-byte characters."""
    # Each ISO-2022-JP word ends with the escape to ASCII, which is invalid before another escape.
    return b"".join(map(_decode_word_payload, words)).replace(b"\x1b(B\x1b", b"\x1b")


def _get_word_charset(word: re.Match[bytes]) -> str:
    charset, _, _language = word[1].decode("latin-1").lower().partition("*")
    return charset


def _decode_word_payload(word: re.Match[bytes]) -> bytes:
    if word[2] in b"bB":
        return decode_transfer_encoding(word[3], "base64")
    return binascii.a2b_qp(word[3], header=True)
