"""Synchronization of the one POP mailbox.

Reading an arrival time costs a command per message, so the scan relies on servers listing
messages in the order of delivery, and tolerates LOOKAHEAD_COUNT of them out of order.
"""

from collections.abc import Callable, Sequence
from datetime import datetime

from braid.errors import ErrorCode, ErrorResponse
from braid.mail.cursor import SyncCursor, get_synced_since, hash_uids
from braid.mail.pop.session import PopSession
from braid.mail.pop.summaries import fetch_summaries
from braid.models.account import Capabilities
from braid.models.message import MessageSummary
from braid.models.sync import (
    MailboxChanges,
    MailboxFailure,
    MailboxInfo,
    MailboxSyncRequest,
    SyncRequest,
    SyncResponse,
)
from braid.providers import Provider

INBOX = "INBOX"
LOOKAHEAD_COUNT = 10
SCAN_BATCH_SIZE = 200
# Without pipelining every message costs a round trip, and the app waits 30 seconds at most.
MAX_UNPIPELINED_PAGE_SIZE = 50

POP_CAPABILITIES = Capabilities(
    has_server_mailboxes=False, has_labels=False, has_priority=False, has_server_search=False
)
MAILBOX_NOT_FOUND = ErrorResponse(code=ErrorCode.MAILBOX_NOT_FOUND, message="POP has only INBOX.")

SummaryLoader = Callable[[Sequence[str]], list[MessageSummary]]


class PopCursor(SyncCursor):
    # Messages listed after this one were added later. None when that holds for all of them.
    anchor_uidl: str | None


def sync_mailboxes(
    session: PopSession, request: SyncRequest, provider: Provider | None
) -> SyncResponse:
    inbox = MailboxInfo(
        path=INBOX,
        display_name="Inbox",
        parent_path=None,
        role="INBOX",
        is_selectable=True,
        message_count=len(session.message_numbers),
        unread_count=0,
    )
    return SyncResponse(
        capabilities=POP_CAPABILITIES,
        mailbox_list=[inbox] if request.include_mailbox_list else None,
        changes=[
            _sync_inbox(session, mailbox, lambda uidls: fetch_summaries(session, uidls, provider))
            for mailbox in request.mailboxes
            if mailbox.path == INBOX
        ],
        failures=[
            MailboxFailure(path=mailbox.path, error=MAILBOX_NOT_FOUND)
            for mailbox in request.mailboxes
            if mailbox.path != INBOX
        ],
    )


def _sync_inbox(
    session: PopSession, request: MailboxSyncRequest, load_summaries: SummaryLoader
) -> MailboxChanges:
    uidls = list(session.message_numbers)
    known_uidls = set(request.known_uids)
    cursor = PopCursor.parse_cursor(request.cursor)
    added_index = _find_first_added_index(uidls, cursor, known_uidls)
    added_uidls = [uidl for uidl in reversed(uidls[added_index:]) if uidl not in known_uidls]
    backlog_uidls = [uidl for uidl in reversed(uidls[:added_index]) if uidl not in known_uidls]
    limit = request.limit
    if limit > MAX_UNPIPELINED_PAGE_SIZE and not session.can_pipeline:
        limit = MAX_UNPIPELINED_PAGE_SIZE

    since = request.since
    added = _scan_messages(load_summaries, added_uidls, limit, since=None)
    backlog = []
    # Without its anchor, a cursor cannot tell added messages from the backlog.
    has_anchor = cursor is not None and cursor.anchor_uidl in (None, *uidls)
    if cursor and has_anchor and cursor.covers_request(hash_uids(known_uidls), since):
        since = cursor.synced_since
    else:
        backlog = _scan_messages(load_summaries, backlog_uidls, max(limit - len(added), 0), since)
    page, remaining = (added + backlog)[:limit], (added + backlog)[limit:]

    page_uidls = {message.uid for message in page}
    pending_uidls = set(added_uidls) - page_uidls
    remaining_count = len(pending_uidls)
    if remaining and backlog:
        backlog_count = _estimate_backlog_count(backlog, len(backlog_uidls), since)
        remaining_count += backlog_count - len(page_uidls.intersection(backlog_uidls))
    next_known_uidls = known_uidls.intersection(uidls) | page_uidls
    synced_since = get_synced_since(since, (message.received_at for message in remaining))
    next_cursor = PopCursor(
        known_digest=hash_uids(next_known_uidls),
        synced_since=None if len(next_known_uidls) == len(uidls) else synced_since,
        anchor_uidl=_find_anchor_uidl(uidls, pending_uidls),
    )
    return MailboxChanges(
        path=INBOX,
        uid_validity=0,
        cursor=next_cursor.model_dump_json(),
        is_reset=False,
        messages=_sort_newest_first(page),
        flag_changes=[],
        removed_uids=sorted(known_uidls.difference(uidls)),
        remaining_count=max(remaining_count, len(remaining)),
        has_more=bool(remaining),
        synced_since=next_cursor.synced_since,
    )


def _find_first_added_index(
    uidls: list[str], cursor: PopCursor | None, known_uidls: set[str]
) -> int:
    if cursor is None:
        return len(uidls)
    if cursor.anchor_uidl is None:
        return 0
    if cursor.anchor_uidl in uidls:
        return uidls.index(cursor.anchor_uidl) + 1
    known_indexes = (index for index, uidl in enumerate(uidls) if uidl in known_uidls)
    return max(known_indexes, default=len(uidls) - 1) + 1


def _find_anchor_uidl(uidls: list[str], pending_uidls: set[str]) -> str | None:
    pending_indexes = (index for index, uidl in enumerate(uidls) if uidl in pending_uidls)
    index = next(pending_indexes, len(uidls))
    return uidls[index - 1] if index else None


def _scan_messages(
    load_summaries: SummaryLoader, uidls: list[str], count: int, since: datetime | None
) -> list[MessageSummary]:
    """Returns the `count` newest messages within `since` and up to LOOKAHEAD_COUNT more."""
    matches: list[MessageSummary] = []
    offset = consecutive_old_count = 0
    while offset < len(uidls) and consecutive_old_count < LOOKAHEAD_COUNT:
        batch_size = min(count + LOOKAHEAD_COUNT - len(matches), SCAN_BATCH_SIZE)
        if batch_size == 0:
            break
        for message in load_summaries(uidls[offset : offset + batch_size]):
            if since is None or message.received_at >= since:
                matches.append(message)
                consecutive_old_count = 0
            else:
                consecutive_old_count += 1
        offset += batch_size
    return _sort_newest_first(matches)


def _estimate_backlog_count(
    scanned: list[MessageSummary], backlog_count: int, since: datetime | None
) -> int:
    """Extends the rate at which the `scanned` messages arrived back to `since`."""
    newest_time, oldest_time = scanned[0].received_at, scanned[-1].received_at
    if since is None or newest_time == oldest_time:
        return backlog_count
    estimate = round(len(scanned) * ((newest_time - since) / (newest_time - oldest_time)))
    return min(estimate, backlog_count)


def _sort_newest_first(messages: list[MessageSummary]) -> list[MessageSummary]:
    return sorted(messages, key=lambda message: message.received_at, reverse=True)
