"""The cid: URLs (RFC 2392) of sanitized HTML, in attributes and in style sheets."""

import re
from collections import Counter
from collections.abc import Mapping
from html import unescape
from urllib.parse import unquote

_CID_URL = re.compile(
    r"""(?:(?<=\ssrc=")|(?<=\sbackground="))cid:(?P<attribute>[^"<>]*+)
    | (?<=url\() \s*+ (?P<quote>["']|&quot;|) cid:(?P<css>[^"'()<>\s]*?) (?P=quote) (?=\s*\))""",
    re.IGNORECASE | re.VERBOSE,
)


def normalize_content_id(content_id: str) -> str:
    return unquote(content_id).lower()


def count_content_id_references(html: str) -> Counter[str]:
    return Counter(map(_get_content_id, _CID_URL.finditer(html)))


def replace_content_id_references(html: str, urls: Mapping[str, str]) -> str:
    """`urls` is keyed by normalized Content-ID. A reference that it lacks becomes empty."""
    return _CID_URL.sub(lambda cid_url: urls.get(_get_content_id(cid_url), ""), html)


def _get_content_id(cid_url: re.Match[str]) -> str:
    return normalize_content_id(unescape(cid_url["attribute"] or cid_url["css"] or ""))
