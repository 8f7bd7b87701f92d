"""Conversion of bytes to text."""

import re
from functools import lru_cache

import webencodings
from chardetng_py import detect  # type: ignore[import-untyped]  # It ships no py.typed marker.

# Labels that mail uses and that the WHATWG table lacks or maps to a narrower Python codec.
_CODEC_OVERRIDES = {
    "utf-7": "utf-7",
    "unicode-1-1-utf-7": "utf-7",
    "utf-16": "utf-16",
    "iso-2022-kr": "iso2022_kr",
    "iso-2022-jp": "iso2022_jp_ext",
    "hz-gb-2312": "hz",
    "gbk": "gb18030",
    "shift_jis": "cp932",
    "cp932": "cp932",
    "euc-kr": "cp949",
    "cp949": "cp949",
    "cp850": "cp850",
    "ibm850": "cp850",
}

# Mailers write these labels by default, whatever the content is.
_UNINFORMATIVE_LABELS = {"us-ascii", "ascii", "ansi_x3.4-1968"}

# WHATWG pseudo-encodings, which have no Python codec.
_BROWSER_ENCODINGS = {"replacement", "x-user-defined"}

# NUL, the byte order mark, and the lone surrogates that UTF-7 can encode and JSON cannot.
_NON_TEXT_CHARACTERS = re.compile("[\x00\ufeff\ud800-\udfff]")


def decode_text(content: bytes, charset: str = "") -> str:
    """Decodes `content`. Invalid bytes become U+FFFD.

    Raw 8-bit headers and many bodies have no usable `charset`, so chardetng names theirs.
    """
    codec_name = _get_codec_name(charset) or _get_codec_name(detect(content, allow_utf8=True))
    return _NON_TEXT_CHARACTERS.sub("", content.decode(codec_name or "utf-8", "replace"))


@lru_cache(maxsize=256)
def _get_codec_name(charset: str) -> str | None:
    label = charset.strip("\"' \t").lower()
    if label in _CODEC_OVERRIDES:
        return _CODEC_OVERRIDES[label]
    encoding = webencodings.lookup(label)
    if encoding is None or label in _UNINFORMATIVE_LABELS or encoding.name in _BROWSER_ENCODINGS:
        return None
    return _CODEC_OVERRIDES.get(encoding.name, encoding.codec_info.name)
