"""Domain name normalization and public suffix rules."""

from functools import cache

from publicsuffixlist import PublicSuffixList

from braid.errors import GatewayError
from braid.network.hostname import to_ascii_domain


def normalize_domain(domain: str) -> str | None:
    """Return `domain` as lowercase ASCII labels, or None if it is not a valid host name."""
    try:
        return to_ascii_domain(domain)
    except GatewayError:
        return None


def get_organizational_domain(domain: str) -> str | None:
    """Return the registrable part of `domain`, or None if `domain` is a public suffix."""
    organizational_domain: str | None = _load_public_suffix_list().privatesuffix(domain)
    return organizational_domain


@cache
def _load_public_suffix_list() -> PublicSuffixList:
    return PublicSuffixList()
