"""Synchronization of mailboxes against what the caller knows."""

from imapclient import DELETED

from braid.errors import GatewayError
from braid.mail.cursor import SyncCursor, hash_uids
from braid.mail.errors import ConnectionFailedError
from braid.mail.imap.connection import ImapConnection, MailboxState
from braid.mail.imap.errors import translate_imap_errors
from braid.mail.imap.fetch_items import has_flag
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
    known_digest = hash_uids(known_uids)
    cursor = ImapCursor.parse_cursor(request.cursor)

    def is_unchanged(state: MailboxState | None) -> bool:
        # Without CONDSTORE, a flag change leaves no trace in the mailbox state.
        if cursor is None or state is None or state.highest_modseq is None:
            return False
        return (state, known_digest) == (cursor.state, cursor.known_digest)

    is_covered = (
        cursor is not None
        and cursor.first_added_uid == cursor.state.uid_next
        and cursor.covers_request(known_digest, request.since)
    )
    if cursor and is_covered and is_unchanged(status):
        return _build_empty_changes(request.path, cursor)
    state = connection.select_mailbox(request.path)
    if cursor and is_covered and is_unchanged(state):
        return _build_empty_changes(request.path, cursor)

    is_reset = cursor is not None and cursor.state.uid_validity != state.uid_validity
    if is_reset:
        cursor, known_uids = None, set()
    flag_changes, existing_uids = (
        ([], known_uids)
        if is_unchanged(state)
        else _fetch_known_changes(connection, request.path, known_uids, state, cursor)
    )
    page = MessagePage([], remaining_count=0, synced_since=None, first_pending_uid=None)
    if state.message_count > len(existing_uids):
        first_added_uid = cursor.first_added_uid if cursor else None
        page = fetch_message_page(connection, request, known_uids, first_added_uid)
    next_cursor = _build_cursor(state, existing_uids, page)
    return MailboxChanges(
        path=request.path,
        uid_validity=state.uid_validity,
        cursor=next_cursor.model_dump_json(),
        is_reset=is_reset,
        messages=page.messages,
        flag_changes=flag_changes,
        removed_uids=[str(uid) for uid in sorted(known_uids - existing_uids)],
        remaining_count=page.remaining_count,
        has_more=page.remaining_count > 0,
        synced_since=next_cursor.synced_since,
    )


def _fetch_known_changes(
    connection: ImapConnection,
    path: str,
    known_uids: set[int],
    state: MailboxState,
    cursor: ImapCursor | None,
) -> tuple[list[MessageFlags], set[int]]:
    """Returns the flags that may have changed, and the known UIDs that still exist."""
    if not known_uids or state.message_count == 0:
        return [], set()
    flag_items = get_flag_items(connection)
    last_modseq = cursor.state.highest_modseq if cursor else None
    if last_modseq and state.highest_modseq and last_modseq <= state.highest_modseq:
        messages = connection.fetch_changed_items(known_uids, flag_items, last_modseq)
        existing_uids = connection.find_existing_uids(known_uids)
    else:
        messages = connection.fetch_items(known_uids, flag_items)
        existing_uids = {uid for uid, items in messages.items() if not has_flag(items, DELETED)}
    flag_changes = [
        read_flags(connection, path, uid, items)
        for uid, items in messages.items()
        if uid in existing_uids
    ]
    return flag_changes, existing_uids


def _build_cursor(state: MailboxState, existing_uids: set[int], page: MessagePage) -> ImapCursor:
    known_uids = existing_uids.union(int(message.uid) for message in page.messages)
    is_complete = page.remaining_count == 0 and len(known_uids) >= state.message_count
    return ImapCursor(
        state=state,
        first_added_uid=min(page.first_pending_uid or state.uid_next, state.uid_next),
        known_digest=hash_uids(known_uids),
        synced_since=None if is_complete else page.synced_since,
    )


def _build_empty_changes(path: str, cursor: ImapCursor) -> MailboxChanges:
    return MailboxChanges(
        path=path,
        uid_validity=cursor.state.uid_validity,
        cursor=cursor.model_dump_json(),
        is_reset=False,
        messages=[],
        flag_changes=[],
        removed_uids=[],
        remaining_count=0,
        has_more=False,
        synced_since=cursor.synced_since,
    )
