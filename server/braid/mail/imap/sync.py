"""Synchronization of mailboxes against what the caller knows."""

from dataclasses import dataclass
from datetime import datetime

from imapclient import DELETED

from braid.errors import GatewayError
from braid.mail.cursor import SyncCursor, hash_uids
from braid.mail.errors import ConnectionFailedError
from braid.mail.imap.arrival_order import search_candidates, select_and_search_candidates
from braid.mail.imap.connection import ImapConnection, MailboxState
from braid.mail.imap.errors import translate_imap_errors
from braid.mail.imap.fetch_items import has_flag
from braid.mail.imap.fetch_parser import FetchItems
from braid.mail.imap.mailboxes import list_mailboxes
from braid.mail.imap.new_messages import MessagePage, fetch_message_page
from braid.mail.imap.summaries import get_flag_items, read_flags
from braid.mail.imap.uid_set import expand_uids
from braid.models.message import MessageFlags
from braid.models.sync import (
    MailboxChanges,
    MailboxFailure,
    MailboxSyncRequest,
    SyncRequest,
    SyncResponse,
)


class ImapCursor(SyncCursor):
    state: MailboxState
    # Below `state.uid_next` while added messages wait for a later page.
    first_added_uid: int
    has_skipped_messages: bool = False

    def covers_request(self, known_digest: str, since: datetime | None) -> bool:
        has_pending_messages = (
            self.has_skipped_messages or self.first_added_uid < self.state.uid_next
        )
        return not has_pending_messages and super().covers_request(known_digest, since)

    def matches_state(self, state: MailboxState | None) -> bool:
        # Without CONDSTORE, a flag change leaves no trace in the mailbox state.
        return state == self.state and self.state.highest_modseq is not None


@dataclass(frozen=True)
class _KnownChanges:
    existing_uids: set[int]
    removed_uids: list[str]
    flag_changes: list[MessageFlags]


def sync_mailboxes(connection: ImapConnection, request: SyncRequest) -> SyncResponse:
    listing = list_mailboxes(connection) if request.include_mailbox_list else None
    changes, failures = [], []
    for mailbox in request.mailboxes:
        try:
            with translate_imap_errors(connection.stream.host):
                status = listing.states.get(mailbox.path) if listing else None
                changes.append(_sync_mailbox(connection, mailbox, status))
        except ConnectionFailedError:
            raise
        except GatewayError as error:
            failures.append(MailboxFailure(path=mailbox.path, error=error.response))
    return SyncResponse(
        capabilities=connection.get_capabilities(),
        mailbox_list=listing.mailboxes if listing else None,
        changes=changes,
        failures=failures,
    )


def _sync_mailbox(
    connection: ImapConnection, request: MailboxSyncRequest, status: MailboxState | None
) -> MailboxChanges:
    known_uids = set(expand_uids(request.known_uids))
    cursor = ImapCursor.parse_cursor(request.cursor)
    if cursor is None:
        return _sync_without_cursor(connection, request, known_uids)

    known_digest = hash_uids(known_uids)
    is_covered = cursor.covers_request(known_digest, request.since)
    if is_covered and cursor.matches_state(status):
        return _build_changes(request.path, cursor)
    candidates = None
    if is_covered:
        state = connection.select_mailbox(request.path)
        if cursor.matches_state(state):
            return _build_changes(request.path, cursor)
    else:
        state, candidates = select_and_search_candidates(
            connection, request.path, request.since, cursor.first_added_uid
        )
    if state.uid_validity != cursor.state.uid_validity:
        changes = _sync_without_cursor(connection, request, set())
        return changes.model_copy(update={"is_reset": True})

    known = _KnownChanges(known_uids, [], [])
    if known_digest != cursor.known_digest or not cursor.matches_state(state):
        last_modseq = cursor.state.highest_modseq
        known = _fetch_known_changes(connection, request.path, known_uids, state, last_modseq)
    if candidates is None and state.message_count > len(known.existing_uids):
        candidates = search_candidates(connection, request.since, cursor.first_added_uid)
    unknown_uids = [uid for uid in candidates or () if uid not in known_uids]
    page = fetch_message_page(connection, request, unknown_uids, cursor.first_added_uid)
    return _build_changes(request.path, _build_cursor(state, known, page), known, page)


def _sync_without_cursor(
    connection: ImapConnection, request: MailboxSyncRequest, known_uids: set[int]
) -> MailboxChanges:
    state, candidates = select_and_search_candidates(connection, request.path, request.since, None)
    known = _fetch_known_changes(connection, request.path, known_uids, state, None)
    unknown_uids = [uid for uid in candidates if uid not in known_uids]
    page = fetch_message_page(connection, request, unknown_uids, None)
    return _build_changes(request.path, _build_cursor(state, known, page), known, page)


def _fetch_known_changes(
    connection: ImapConnection,
    path: str,
    known_uids: set[int],
    state: MailboxState,
    last_modseq: int | None,
) -> _KnownChanges:
    flag_items = get_flag_items(connection)
    messages: dict[int, FetchItems] = {}
    if not known_uids or state.message_count == 0:
        existing_uids: set[int] = set()
    elif last_modseq and state.highest_modseq and last_modseq <= state.highest_modseq:
        messages = connection.fetch_changed_items(known_uids, flag_items, last_modseq)
        existing_uids = connection.find_existing_uids(known_uids)
    else:
        messages = connection.fetch_items(known_uids, flag_items)
        existing_uids = {uid for uid, items in messages.items() if not has_flag(items, DELETED)}
    return _KnownChanges(
        existing_uids,
        removed_uids=[str(uid) for uid in sorted(known_uids - existing_uids)],
        flag_changes=[
            read_flags(connection, path, uid, items)
            for uid, items in messages.items()
            if uid in existing_uids
        ],
    )


def _build_cursor(state: MailboxState, known: _KnownChanges, page: MessagePage) -> ImapCursor:
    known_uids = known.existing_uids.union(int(message.uid) for message in page.messages)
    is_complete = page.remaining_count == 0 and len(known_uids) >= state.message_count
    return ImapCursor(
        state=state,
        first_added_uid=min(page.first_pending_uid or state.uid_next, state.uid_next),
        has_skipped_messages=page.has_skipped_messages,
        known_digest=hash_uids(known_uids),
        synced_since=None if is_complete else page.synced_since,
    )


def _build_changes(
    path: str,
    cursor: ImapCursor,
    known: _KnownChanges | None = None,
    page: MessagePage | None = None,
) -> MailboxChanges:
    remaining_count = page.remaining_count if page else 0
    return MailboxChanges(
        path=path,
        uid_validity=cursor.state.uid_validity,
        cursor=cursor.model_dump_json(),
        is_reset=False,
        messages=page.messages if page else [],
        flag_changes=known.flag_changes if known else [],
        removed_uids=known.removed_uids if known else [],
        remaining_count=remaining_count,
        has_more=remaining_count > 0,
        synced_since=cursor.synced_since,
    )
