"""Choosing and fetching a page of the messages that the caller does not know."""

from dataclasses import dataclass
from datetime import datetime

from braid.clock import get_current_time
from braid.mail.cursor import get_synced_since
from braid.mail.imap.arrival_order import fetch_arrival_times, find_newest_uids
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.summaries import fetch_summaries
from braid.models.message import MessageSummary
from braid.models.sync import MailboxSyncRequest


@dataclass(frozen=True)
class MessagePage:
    messages: list[MessageSummary]
    # May count messages from up to two days before `since`, but is 0 only when none is left.
    remaining_count: int
    synced_since: datetime | None
    # The lowest UID that was added after the cursor and did not fit the page.
    first_pending_uid: int | None
    # The server did not return a message of the page. It may do so at the next sync.
    has_skipped_messages: bool


def fetch_message_page(
    connection: ImapConnection,
    request: MailboxSyncRequest,
    unknown_uids: list[int],
    first_added_uid: int | None,
) -> MessagePage:
    """`unknown_uids` is in the order of `search_candidates`.

    Messages from `first_added_uid` on are exempt from `since`, and fill the page first.
    """
    added_uids, backlog_uids = _split_unknown_uids(
        connection, request, unknown_uids, first_added_uid
    )
    added_page, next_added = _take_newest(connection, added_uids, request.limit)
    backlog_limit = request.limit - len(added_page)
    backlog_page, next_backlog = _take_newest(connection, backlog_uids, backlog_limit)
    summaries = fetch_summaries(
        connection, request.path, added_page + backlog_page + next_added + next_backlog
    )

    def get_arrival(uid: int) -> datetime:
        # A message that vanished meanwhile says nothing about the ones behind it.
        return summaries[uid].received_at if uid in summaries else get_current_time()

    def is_within_since(uid: int) -> bool:
        return request.since is None or get_arrival(uid) >= request.since

    page_uids = summaries.keys() & [*added_page, *filter(is_within_since, backlog_page)]
    pending_uids = set(added_uids).difference(added_page) if next_added else set()
    has_backlog = any(map(is_within_since, next_backlog))
    return MessagePage(
        messages=[
            summaries[uid]
            for uid in sorted(page_uids, key=lambda uid: (get_arrival(uid), uid), reverse=True)
        ],
        remaining_count=len(pending_uids)
        + (len(backlog_uids) - len(backlog_page) if has_backlog else 0),
        synced_since=get_synced_since(request.since, map(get_arrival, next_added + next_backlog)),
        first_pending_uid=min(pending_uids, default=None),
        has_skipped_messages=any(uid not in summaries for uid in added_page + backlog_page),
    )


def _split_unknown_uids(
    connection: ImapConnection,
    request: MailboxSyncRequest,
    unknown_uids: list[int],
    first_added_uid: int | None,
) -> tuple[list[int], list[int]]:
    """Returns the UIDs added after the cursor, and the earlier ones that may be within `since`."""
    since = request.since
    if first_added_uid is None:
        return [], unknown_uids
    backlog_uids = [uid for uid in unknown_uids if uid < first_added_uid]
    if since and len(backlog_uids) <= request.limit:
        # On a refresh these are from just before `since`, and dates cost less than summaries.
        arrival_times = fetch_arrival_times(connection, backlog_uids)
        recent_uids = {uid for uid, time in arrival_times.items() if time >= since}
        backlog_uids = [uid for uid in backlog_uids if uid in recent_uids]
    return [uid for uid in unknown_uids if uid >= first_added_uid], backlog_uids


def _take_newest(
    connection: ImapConnection, uids: list[int], count: int
) -> tuple[list[int], list[int]]:
    """Returns the `count` newest UIDs, and a list with the next one if there is any."""
    newest_uids = uids if len(uids) <= count else find_newest_uids(connection, uids, count + 1)
    return newest_uids[:count], newest_uids[count:]
