"""Finding the messages that arrived last. A moved or imported message has a high UID and an old
arrival time, so UID order does not tell."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, datetime, timedelta

from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.fetch_items import EPOCH, get_arrival_time

_SAMPLE_MARGIN = 200


def get_search_date(time: datetime) -> date:
    """Returns a date for SINCE, which compares whole days in the server's time zone."""
    return max(time, EPOCH).astimezone(UTC).date() - timedelta(days=1)


def search_candidates(connection: ImapConnection, criteria: Sequence[object]) -> list[int]:
    """Returns the matches, newest first with SORT, and otherwise highest UID first."""
    if not _can_sort(connection):
        return connection.search_uids(criteria)[::-1]
    # REVERSE ARRIVAL would leave messages of the same second in ascending order.
    uids: list[int] = connection.client.sort("ARRIVAL", ["UNDELETED", *criteria], "US-ASCII")
    return uids[::-1]


def find_newest_uids(connection: ImapConnection, candidates: list[int], count: int) -> list[int]:
    """Returns the `count` newest of a subsequence of `search_candidates`, newest first."""
    if _can_sort(connection) or not candidates:
        return candidates[:count]
    arrival_times = fetch_arrival_times(connection, candidates[: count + _SAMPLE_MARGIN])
    if unsampled_uids := set(candidates[count + _SAMPLE_MARGIN :]):
        # Only a message at least as new as the sample's last place can displace it.
        threshold = min(sorted(arrival_times.values(), reverse=True)[:count], default=EPOCH)
        recent_uids = connection.search_uids(["SINCE", get_search_date(threshold)])
        arrival_times |= fetch_arrival_times(connection, unsampled_uids.intersection(recent_uids))
    return sorted(arrival_times, key=lambda uid: (arrival_times[uid], uid), reverse=True)[:count]


def fetch_arrival_times(connection: ImapConnection, uids: Iterable[int]) -> dict[int, datetime]:
    messages = connection.fetch_items(uids, "INTERNALDATE")
    return {uid: get_arrival_time(items) for uid, items in messages.items()}


def _can_sort(connection: ImapConnection) -> bool:
    return connection.has_capability("SORT")
