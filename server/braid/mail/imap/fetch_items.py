"""Typed access to the items of a FETCH response."""

from datetime import UTC, datetime

from braid.mail.imap.fetch_parser import FetchItems

EPOCH = datetime.fromtimestamp(0, UTC)


def get_section(items: FetchItems, section: str) -> bytes | None:
    """Returns BODY[`section`], ignoring the origin and the field list, whose spelling varies."""
    prefixes = (f"BODY[{section}]".encode(), f"BODY[{section} (".encode())
    for name, value in items.items():
        if name.startswith(prefixes):
            return value if isinstance(value, bytes) else b""
    return None


def get_arrival_time(items: FetchItems) -> datetime:
    """Returns INTERNALDATE, or the epoch if the server sent an invalid one."""
    arrival_time: datetime | None = items.get(b"INTERNALDATE")
    return (
        max(arrival_time, EPOCH).astimezone(UTC) if arrival_time and arrival_time.tzinfo else EPOCH
    )


def has_flag(items: FetchItems, flag: bytes) -> bool:
    return any(
        value.lower() == flag.lower() for value in items[b"FLAGS"] if isinstance(value, bytes)
    )
