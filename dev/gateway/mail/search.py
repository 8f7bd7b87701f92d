"""Matches fixture messages against search criteria, as IMAP SEARCH does."""

from braid.mime import parse_message
from braid.models.message import Address
from braid.models.search import SearchCriteria
from dev.gateway.mail.account import StoredMessage


def matches_criteria(message: StoredMessage, criteria: SearchCriteria) -> bool:
    headers, selection = message.outline.headers, message.outline.selection
    attachments = selection.attachments if selection else []
    return (
        not (criteria.unread and message.seen)
        and (message.flagged or not criteria.flagged)
        and (any(not item.is_inline for item in attachments) or not criteria.has_attachment)
        and criteria.message_id_header in (None, headers.message_id)
        and _contains_terms(headers.subject, criteria.subject)
        and _contains_terms(_format_addresses([headers.sender]), criteria.sender)
        and _contains_terms(_format_addresses(headers.to + headers.cc), criteria.recipient)
        and (not criteria.text or _contains_terms(_get_full_text(message), criteria.text))
    )


def _contains_terms(text: str, terms: list[str]) -> bool:
    return all(term.casefold() in text.casefold() for term in terms)


def _format_addresses(addresses: list[Address]) -> str:
    return ", ".join(f"{address.name or ''} <{address.email}>" for address in addresses)


def _get_full_text(message: StoredMessage) -> str:
    parsed = parse_message(message.raw_message)
    addresses = _format_addresses([parsed.sender, *parsed.headers.to, *parsed.headers.cc])
    return "\n".join([parsed.subject, addresses, parsed.body_text or "", parsed.body_html or ""])
