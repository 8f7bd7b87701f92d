"""Makes the HTML of a message safe to display.

Remote URLs stay in the result. The app's content security policy blocks them until the user asks.
"""

import re
from html import escape

import nh3
from selectolax.lexbor import LexborHTMLParser

from braid.mime.html_limits import check_html_limits

_TAGS = (nh3.ALLOWED_TAGS - {"map", "area"}) | {
    *("address", "big", "font", "main", "section", "style", "tfoot", "picture")
}
_TAGS_REMOVED_WITH_CONTENT = {
    *("script", "title", "template", "iframe", "object", "svg", "math", "select", "textarea", "xml")
}
_ATTRIBUTES = {
    "*": {
        *("style", "class", "id", "dir", "lang", "title", "role", "hidden", "aria-hidden"),
        *("align", "valign", "width", "height", "bgcolor", "background", "border", "color"),
    },
    "a": {"href", "name"},
    "img": {"src", "alt", "hspace", "vspace"},
    "font": {"face", "size"},
    "table": {"cellpadding", "cellspacing"},
    "td": {"colspan", "rowspan", "nowrap"},
    "th": {"colspan", "rowspan", "nowrap", "scope"},
    "col": {"span"},
    "ol": {"start", "type"},
    "ul": {"type"},
    "li": {"value"},
    "blockquote": {"type"},
    "style": {"media"},
}
_LINK_SCHEMES = {"http", "https", "mailto", "tel"}
_IMAGE_SCHEMES = {"http", "https", "cid", "data"}

_REMOTE_URL = re.compile(
    r"""(?: \s(?:src|background)=" | (?:url\(|image-set\(|@import)\s*+(?:["']|&quot;)? )
    \s*+(?:https?:|//)""",
    re.IGNORECASE | re.VERBOSE,
)
_IMAGE = re.compile(r'<img|url\(|\sbackground="', re.IGNORECASE)
_MARKUP = re.compile(r"<style.*?</style>|<[^>]*>|&nbsp;", re.DOTALL)


def sanitize_html(html: str) -> str:
    """Returns a fragment without scripts, forms, frames or event handlers.

    Raises MIME_DEPTH_EXCEEDED or SIZE_LIMIT_EXCEEDED for markup past the limits.
    """
    check_html_limits(html)
    return nh3.clean(
        _convert_to_fragment(html),
        tags=_TAGS,
        clean_content_tags=_TAGS_REMOVED_WITH_CONTENT,
        attributes=_ATTRIBUTES,
        attribute_filter=_filter_attribute,
        url_schemes=_LINK_SCHEMES | _IMAGE_SCHEMES,
    )


def has_remote_content(sanitized_html: str) -> bool:
    return _REMOTE_URL.search(sanitized_html) is not None


def has_visible_content(sanitized_html: str) -> bool:
    return bool(_IMAGE.search(sanitized_html) or _MARKUP.sub("", sanitized_html).strip())


def _convert_to_fragment(html: str) -> str:
    """Keeps the head's style sheets and the body's attributes, which nh3 would drop."""
    document = LexborHTMLParser(html)
    if document.head is None or document.body is None:
        return ""
    style_sheets = "".join(style.html or "" for style in document.head.css("style"))
    attributes = {name: value or "" for name, value in document.body.attributes.items()}
    declarations = [
        f"{css_property}:{attributes[name]};"
        for name, css_property in (("bgcolor", "background-color"), ("text", "color"))
        if attributes.get(name)
    ]
    attributes["style"] = "".join(declarations) + attributes.get("style", "")
    attribute_html = "".join(
        f' {name}="{escape(attributes[name])}"'
        for name in ("style", "class", "id", "dir")
        if attributes.get(name)
    )
    content = document.body.inner_html or ""
    return style_sheets + (f"<div{attribute_html}>{content}</div>" if attribute_html else content)


def _filter_attribute(_tag: str, name: str, value: str) -> str | None:
    if name not in ("href", "src", "background"):
        return value

    url = value.strip()
    if url.startswith("//"):
        url = f"https:{url}"
    elif url.startswith("www."):
        url = f"https://{url}"
    scheme, colon, rest = url.partition(":")
    scheme = scheme.lower() if colon else ""
    if name == "href":
        return url if scheme in _LINK_SCHEMES or url.startswith("#") else None
    if scheme == "data":
        return url if rest.lower().startswith("image/") else None
    return url if scheme in _IMAGE_SCHEMES else None
