"""Conversion between UIDs and IMAP sequence sets."""

import re
from collections.abc import Iterable

from braid.errors import ErrorCode, GatewayError

MAX_UID = 2**32 - 1
MAX_UID_COUNT = 1_000_000
# Keeps a command under 8,192 bytes (RFC 7162) and within Yahoo's limit of 1,000 messages.
BATCH_SIZE = 700

_ENTRY_PATTERN = re.compile(r"([0-9]{1,10})(?::([0-9]{1,10}))?")


def expand_uids(entries: Iterable[str]) -> list[int]:
    """Returns the UIDs of entries such as "7" and "10:25", in the order given."""
    uids: list[int] = []
    for entry in entries:
        match = _ENTRY_PATTERN.fullmatch(entry)
        first, last = sorted((int(match[1]), int(match[2] or match[1]))) if match else (0, 0)
        if first < 1 or last > MAX_UID:
            raise GatewayError(
                ErrorCode.INVALID_REQUEST, f"An IMAP UID must be between 1 and {MAX_UID}."
            )
        if len(uids) + last - first >= MAX_UID_COUNT:
            raise GatewayError(
                ErrorCode.SIZE_LIMIT_EXCEEDED, f"A UID set may hold {MAX_UID_COUNT} UIDs."
            )
        uids.extend(range(first, last + 1))
    return uids


def parse_uid(text: str) -> int:
    if ":" in text:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "uid must not be a range.")
    return expand_uids([text])[0]


def compress_uids(uids: Iterable[int]) -> list[str]:
    """Returns ascending entries in which consecutive UIDs form one range."""
    ranges: list[list[int]] = []
    for uid in sorted(set(uids)):
        if ranges and ranges[-1][1] == uid - 1:
            ranges[-1][1] = uid
        else:
            ranges.append([uid, uid])
    return [str(first) if first == last else f"{first}:{last}" for first, last in ranges]


def format_uid_batches(uids: Iterable[int]) -> list[str]:
    """Returns one sequence set for every BATCH_SIZE UIDs."""
    sorted_uids = sorted(set(uids))
    return [
        ",".join(compress_uids(sorted_uids[offset : offset + BATCH_SIZE]))
        for offset in range(0, len(sorted_uids), BATCH_SIZE)
    ]
