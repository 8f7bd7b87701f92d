"""Refuses markup that would be slow to parse, before any parser reads it.

HTML parsers take time quadratic in the nesting depth and in the attribute count of a tag.
"""

import re
from collections import Counter

from braid.mime.limits import (
    MAX_HTML_ATTRIBUTE_COUNT,
    MAX_HTML_DEPTH,
    MAX_HTML_TAG_COUNT,
    check_depth,
    check_size,
)

_QUOTED_VALUE = r"""=\s*+(?:"[^"]*+"|'[^']*+')"""
_COMMENT_OR_TAG = re.compile(
    rf"<!--.*?(?:-->|\Z)|<(/?)([a-zA-Z][^\s/>]*+)((?:{_QUOTED_VALUE}|[^>])*+)", re.DOTALL
)
_ATTRIBUTE = re.compile(rf"[^\s/=]++(?:{_QUOTED_VALUE})?")
# Void elements, and elements that the next one closes.
_NON_NESTING_TAGS = {
    *("br", "img", "hr", "meta", "link", "input", "col", "area", "wbr"),
    *("p", "li", "dt", "dd", "tr", "td", "th", "option"),
}


def check_html_limits(html: str) -> None:
    """Raises MIME_DEPTH_EXCEEDED or SIZE_LIMIT_EXCEEDED. The depth is an estimate."""
    check_size("HTML tag count", html.count("<"), MAX_HTML_TAG_COUNT)
    open_counts: Counter[str] = Counter()
    depth = 0
    for closing_marker, name, attributes in _COMMENT_OR_TAG.findall(html):
        if len(attributes) > MAX_HTML_ATTRIBUTE_COUNT:
            attribute_count = len(_ATTRIBUTE.findall(attributes))
            check_size("HTML attribute count", attribute_count, MAX_HTML_ATTRIBUTE_COUNT)
        tag = name.lower()
        if not tag or tag in _NON_NESTING_TAGS or (closing_marker and not open_counts[tag]):
            continue
        depth_change = -1 if closing_marker else 1
        open_counts[tag] += depth_change
        depth += depth_change
        check_depth("HTML depth", depth, MAX_HTML_DEPTH)
