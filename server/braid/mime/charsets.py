"""Conversion of bytes to text."""

import re

from w3lib.encoding import html_to_unicode

# Charsets of mail that the WHATWG Encoding Standard, and so w3lib, excludes.
_MAIL_ONLY_CHARSETS = {"utf-7", "unicode-1-1-utf-7", "iso-2022-kr", "hz-gb-2312"}

# NUL, the byte order mark, and the lone surrogates that UTF-7 can encode and JSON cannot.
_NON_TEXT_CHARACTERS = re.compile("[\x00\ufeff\ud800-\udfff]")


def decode_text(content: bytes, charset: str = "") -> str:
    """Decodes as a browser does, also with an empty or unknown `charset`. Never raises."""
    if charset.lower() in _MAIL_ONLY_CHARSETS:
        text = content.decode(charset, "replace")
    else:
        _, text = html_to_unicode(f"charset={charset}", content)
    return _NON_TEXT_CHARACTERS.sub("", text)
