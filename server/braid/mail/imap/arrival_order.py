"""Finding the messages that arrived last. A moved or imported message has a high UID and an old
arrival time, so UID order does not tell."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta

from imapclient.datetime_util import format_criteria_date

from braid.mail.imap.connection import ImapConnection, MailboxState
from braid.mail.imap.fetch_items import EPOCH, get_arrival_time

_SAMPLE_MARGIN = 200


def search_candidates(
    connection: ImapConnection, since: datetime | None, first_added_uid: int | None
) -> list[int]:
    """Returns the UIDs from `first_added_uid` on and all that may have arrived since `since`.

    The order is newest first with SORT, and otherwise highest UID first.
    """
    criteria = _build_criteria(since, first_added_uid)
    if not _can_sort(connection):
        return connection.search_uids(criteria)[::-1]
    connection.run_commands(_build_sort_command(criteria))
    return _read_sorted_uids(connection)


def select_and_search_candidates(
    connection: ImapConnection, path: str, since: datetime | None, first_added_uid: int | None
) -> tuple[MailboxState, list[int]]:
    """Saves a round trip when the search is needed whatever the state of the mailbox."""
    if not _can_sort(connection):
        state = connection.select_mailbox(path)
        return state, search_candidates(connection, since, first_added_uid)
    sort_command = _build_sort_command(_build_criteria(since, first_added_uid))
    state = connection.select_mailbox(path, read_commands=[sort_command])
    return state, _read_sorted_uids(connection)


def find_newest_uids(connection: ImapConnection, candidates: list[int], count: int) -> list[int]:
    """Returns the `count` newest of a subsequence of `search_candidates`, newest first."""
    if _can_sort(connection) or not candidates:
        return candidates[:count]
    arrival_times = fetch_arrival_times(connection, candidates[: count + _SAMPLE_MARGIN])
    if unsampled_uids := set(candidates[count + _SAMPLE_MARGIN :]):
        # Only a message at least as new as the sample's last result can displace it.
        threshold = min(sorted(arrival_times.values(), reverse=True)[:count], default=EPOCH)
        recent_uids = connection.search_uids(_build_criteria(threshold, None))
        arrival_times |= fetch_arrival_times(connection, unsampled_uids.intersection(recent_uids))
    return sorted(arrival_times, key=lambda uid: (arrival_times[uid], uid), reverse=True)[:count]


def fetch_arrival_times(connection: ImapConnection, uids: Iterable[int]) -> dict[int, datetime]:
    messages = connection.fetch_items(uids, "INTERNALDATE")
    return {uid: get_arrival_time(items) for uid, items in messages.items()}


def _can_sort(connection: ImapConnection) -> bool:
    return connection.has_capability("SORT")


def _build_criteria(since: datetime | None, first_added_uid: int | None) -> list[str]:
    if since is None:
        return []
    # SINCE compares whole days in the server's time zone.
    date = max(since, EPOCH).astimezone(UTC) - timedelta(days=1)
    criteria = ["SINCE", format_criteria_date(date).decode()]
    return ["OR", *criteria, "UID", f"{first_added_uid}:*"] if first_added_uid else criteria


def _build_sort_command(criteria: list[str]) -> str:
    # REVERSE ARRIVAL would leave messages of the same second in ascending order.
    return " ".join(["UID SORT (ARRIVAL) US-ASCII UNDELETED", *criteria])


def _read_sorted_uids(connection: ImapConnection) -> list[int]:
    uids = (connection.client.pop_response_line("SORT") or "").split()
    return [int(uid) for uid in reversed(uids)]
