"""Building summaries from the first lines of POP messages."""

from collections.abc import Sequence
from datetime import UTC, datetime

from braid.logos.authentication_results import get_trusted_dmarc_result
from braid.mail.pop.session import PopSession
from braid.mime.header_text import get_first_value, parse_header_fields
from braid.mime.headers import parse_headers
from braid.mime.message import parse_message_outline
from braid.mime.raw_message import split_header_block
from braid.mime.summary import build_message_summary
from braid.models.message import MessageFlags, MessageSummary
from braid.providers import Provider

PREFIX_LINE_COUNT = 100


def fetch_summaries(
    session: PopSession, uidls: Sequence[str], provider: Provider | None
) -> list[MessageSummary]:
    numbers = [session.message_numbers[uidl] for uidl in uidls]
    prefixes = session.fetch_prefixes(numbers, PREFIX_LINE_COUNT)
    return [
        _build_summary(uidl, prefix, session.message_sizes[number], provider)
        for uidl, number, prefix in zip(uidls, numbers, prefixes, strict=True)
    ]


def _build_summary(
    uidl: str, prefix: bytes, size_bytes: int, provider: Provider | None
) -> MessageSummary:
    outline = parse_message_outline(prefix)
    headers = outline.headers
    header_block, body_prefix = split_header_block(prefix)
    # The attachments of a truncated message are listed when it is fetched.
    is_whole = body_prefix.count(b"\n") < PREFIX_LINE_COUNT
    now = datetime.now(UTC).replace(microsecond=0)
    return build_message_summary(
        headers,
        outline.selection if is_whole else None,
        flags=MessageFlags(uid=uidl, seen=False, flagged=False),
        stable_id=uidl,
        received_at=min(_get_delivery_time(header_block) or headers.date or now, now),
        size_bytes=size_bytes,
        snippet=outline.snippet,
        dmarc=get_trusted_dmarc_result(
            headers.authentication_results, headers.sole_from_address, provider
        ),
    )


def _get_delivery_time(header_block: bytes) -> datetime | None:
    """POP has no arrival time, but the topmost Received field ends with it."""
    received = get_first_value(parse_header_fields(header_block), "received")
    return parse_headers(b"Date:" + received.rpartition(b";")[2]).date
