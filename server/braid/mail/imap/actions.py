"""Applying a batch of actions."""

from collections.abc import Sequence

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import ConnectionFailedError
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.errors import is_unexplained_refusal, translate_imap_errors
from braid.mail.imap.labels import ROLE_LABELS, format_label
from braid.mail.imap.mailboxes import create_mailbox, get_role_paths
from braid.mail.imap.transfer import expunge_messages, run_transfer_command, transfer_messages
from braid.mail.imap.uid_set import MAX_UID, compress_uids, expand_uids, format_uid_batches
from braid.models.actions import (
    Action,
    ActionResult,
    CreateMailboxAction,
    MarkAllSeenAction,
    MessagesAction,
    SetFlaggedAction,
    SetLabelAction,
    SetSeenAction,
    TransferAction,
)

# The label that keeps archived mail reachable when a Gmail user hides All Mail from IMAP.
FALLBACK_ARCHIVE_NAME = "Archived"


def apply_actions(connection: ImapConnection, actions: Sequence[Action]) -> list[ActionResult]:
    results = []
    # Consecutive actions on one mailbox share a SELECT.
    selection: tuple[str, int] | None = None
    for action in actions:
        try:
            with translate_imap_errors(connection.stream.host):
                if isinstance(action, CreateMailboxAction):
                    results.append(
                        ActionResult(created_path=create_mailbox(connection, action.name))
                    )
                    continue
                if selection != (action.mailbox, action.uid_validity):
                    connection.select_mailbox(
                        action.mailbox, is_writable=True, uid_validity=action.uid_validity
                    )
                    selection = (action.mailbox, action.uid_validity)
                if isinstance(action, MarkAllSeenAction):
                    results.append(_mark_all_seen(connection, action))
                else:
                    results.append(_apply_to_existing_messages(connection, action))
        except ConnectionFailedError:
            raise
        except GatewayError as error:
            selection = None
            results.append(ActionResult(error=error.response))
    return results


def _apply_to_existing_messages(connection: ImapConnection, action: MessagesAction) -> ActionResult:
    uids = set(expand_uids(action.uids))
    try:
        return _apply_to_messages(connection, action, uids)
    except GatewayError as error:
        # Cyrus and Microsoft refuse some commands that name a message that no longer exists.
        if not is_unexplained_refusal(error) or connection.selected_path != action.mailbox:
            raise
        existing_uids = connection.find_existing_uids(uids)
        if existing_uids == uids:
            raise
    if not existing_uids:
        return ActionResult()
    if isinstance(action, TransferAction):
        action = action.model_copy(update={"is_retry": True})
    return _apply_to_messages(connection, action, existing_uids)


def _apply_to_messages(
    connection: ImapConnection, action: MessagesAction, uids: set[int]
) -> ActionResult:
    match action:
        case TransferAction():
            return transfer_messages(connection, action, uids)
        case SetSeenAction():
            _store_value(connection, uids, "FLAGS.SILENT (\\Seen)", action.value)
        case SetFlaggedAction():
            _store_value(connection, uids, "FLAGS.SILENT (\\Flagged)", action.value)
        case SetLabelAction():
            _set_label(connection, action, uids)
        case _:
            expunge_messages(connection, uids)
    return ActionResult()


def _store_value(connection: ImapConnection, uids: set[int], value: str, is_added: bool) -> None:
    sign = "+" if is_added else "-"
    connection.run_commands(
        *(f"UID STORE {batch} {sign}{value}" for batch in format_uid_batches(uids))
    )


def _set_label(connection: ImapConnection, action: SetLabelAction, uids: set[int]) -> None:
    if not connection.has_labels:
        raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "The server has no labels.")
    role_paths = get_role_paths(connection)
    all_path = role_paths.get("ALL")
    if action.label == all_path:
        raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "The ALL mailbox is not a label.")
    if action.value or action.label != action.mailbox:
        label = format_label(action.label, role_paths)
        _store_value(connection, uids, f"X-GM-LABELS.SILENT ({label})", action.value)
        return
    # Gmail ignores STORE for the selected mailbox's own label. Expunging would remove the label,
    # but deletes the message under some settings.
    destination = all_path or create_mailbox(connection, FALLBACK_ARCHIVE_NAME)
    if destination == action.mailbox:
        raise GatewayError(ErrorCode.MAILBOX_NOT_FOUND, "The ALL mailbox is hidden from IMAP.")
    run_transfer_command(connection, "MOVE", uids, destination)


def _mark_all_seen(connection: ImapConnection, action: MarkAllSeenAction) -> ActionResult:
    criteria = ["UNSEEN", "UID", f"1:{min(action.max_uid, MAX_UID)}"]
    if action.flagged_only:
        criteria.append("FLAGGED")
    if action.important_only:
        criteria += ["X-GM-LABELS", ROLE_LABELS["IMPORTANT"]]
    if action.archived_only:
        criteria += ["NOT", "X-GM-LABELS", ROLE_LABELS["INBOX"]]
    uids = set(connection.search_uids(criteria)).difference(expand_uids(action.excluded_uids))
    _store_value(connection, uids, "FLAGS.SILENT (\\Seen)", is_added=True)
    return ActionResult(affected_uids=compress_uids(uids))
