"""Reads the account provider's DMARC result from Authentication-Results headers (RFC 8601)."""

import re
from collections.abc import Sequence
from fnmatch import fnmatchcase

from braid.logos.domains import get_organizational_domain, normalize_domain
from braid.models.message import DmarcResult
from braid.providers import Provider

_TOKEN_PATTERN = re.compile(r'\\.?|[()"]|[^\\()"]+', re.DOTALL)
_DMARC_PATTERN = re.compile(r"\s*dmarc\s*=\s*(\w+)", re.IGNORECASE)
_HEADER_FROM_PATTERN = re.compile(r"\sheader\.from\s*=\s*(\S+)", re.IGNORECASE)


def get_trusted_dmarc_result(
    header_values: Sequence[str], from_address: str, provider: Provider | None
) -> DmarcResult:
    """Return the topmost DMARC result that carries the authserv-id of `provider`.

    `header_values` are in message order. Headers that the sender supplied survive delivery,
    below those of the provider. A pass counts only if it names the domain of `from_address` or its
    organizational domain.
    """
    if provider is None:
        return "none"
    for index, header_value in enumerate(header_values):
        text = _remove_comments_and_quoted_strings(header_value)
        if text is None:
            # A malformed header could hide the provider's result and expose a forged one.
            return "none"
        clauses = text.split(";")
        authserv_id = _get_authserv_id(clauses[0])
        # Microsoft writes no authserv-id, so only position identifies its header.
        if not authserv_id and index > 0:
            continue
        if not any(fnmatchcase(authserv_id, pattern) for pattern in provider.authserv_id_patterns):
            continue
        results = {
            _read_dmarc_clause(match, from_address)
            for clause in clauses
            if (match := _DMARC_PATTERN.match(clause))
        }
        if results:
            return _get_least_trusting_result(results)
    return "none"


def _remove_comments_and_quoted_strings(header_value: str) -> str | None:
    """Drop the parts that echo sender-controlled text. Return None if one is unterminated."""
    kept_tokens = []
    comment_depth = 0
    is_quoted = False
    for token in _TOKEN_PATTERN.findall(header_value):
        if token == '"' and comment_depth == 0:
            is_quoted = not is_quoted
        elif is_quoted:
            continue
        elif token == "(":
            comment_depth += 1
        elif token == ")":
            if comment_depth == 0:
                return None
            comment_depth -= 1
            kept_tokens.append(" ")
        elif comment_depth == 0:
            kept_tokens.append(token)
    return None if is_quoted or comment_depth else "".join(kept_tokens)


def _get_authserv_id(first_clause: str) -> str:
    words = first_clause.lower().split()
    return words[0] if words and "=" not in words[0] else ""


def _read_dmarc_clause(match: re.Match[str], from_address: str) -> DmarcResult:
    result = match[1].lower()
    if result == "fail":
        return "fail"
    header_from = _HEADER_FROM_PATTERN.search(match.string)
    from_domain = normalize_domain(from_address.rpartition("@")[2])
    if result != "pass" or header_from is None or from_domain is None:
        return "none"
    # For a subdomain that has no DMARC record, Gmail reports the domain whose policy it applied.
    policy_domains = {from_domain, get_organizational_domain(from_domain) or from_domain}
    return "pass" if normalize_domain(header_from[1]) in policy_domains else "none"


def _get_least_trusting_result(results: set[DmarcResult]) -> DmarcResult:
    if "fail" in results:
        return "fail"
    return "none" if "none" in results else "pass"
