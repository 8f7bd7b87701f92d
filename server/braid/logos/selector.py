"""BIMI selectors, with which a domain gives each of its brands a logo.

A logo is requested and cached under the From domain, or under `<selector>._bimi.<From domain>`.
"""

import re

from braid.logos.domains import normalize_domain
from braid.logos.records import parse_tags

DEFAULT_SELECTOR = "default"

_SEPARATOR = "._bimi."
_SELECTOR_PATTERN = re.compile(r"[a-z0-9_-]{1,63}")


def parse_selector_header(header_value: str) -> str | None:
    """Return the selector of a BIMI-Selector header, or None if the default one applies.

    Whether DKIM signs the header is not checked: it only selects among the certified logos of the
    authenticated domain.
    """
    tags = parse_tags(header_value)
    selector = tags.get("s", "").lower()
    is_valid = tags.get("v") == "BIMI1" and _SELECTOR_PATTERN.fullmatch(selector)
    return selector if is_valid and selector != DEFAULT_SELECTOR else None


def split_selector(logo_domain: str) -> tuple[str, str]:
    """Return the selector and the From domain."""
    selector, _, domain = logo_domain.rpartition(_SEPARATOR)
    return selector or DEFAULT_SELECTOR, domain


def normalize_logo_domain(logo_domain: str) -> str | None:
    """Return the cache key of `logo_domain`, or None if its selector or domain is invalid."""
    selector, domain = split_selector(logo_domain.lower())
    ascii_domain = normalize_domain(domain)
    if ascii_domain is None or not _SELECTOR_PATTERN.fullmatch(selector):
        return None
    return ascii_domain if selector == DEFAULT_SELECTOR else selector + _SEPARATOR + ascii_domain
