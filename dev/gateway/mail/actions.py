"""Applies actions to a fixture account."""

from dataclasses import replace

from braid.errors import ErrorCode, GatewayError
from braid.models.actions import (
    Action,
    ActionResult,
    CreateMailboxAction,
    ExpungeAction,
    MarkAllSeenAction,
    SetFlaggedAction,
    SetLabelAction,
    SetSeenAction,
    TransferAction,
)
from dev.gateway.mail.account import FixtureAccount, FixtureMailbox, StoredMessage


def apply_action(account: FixtureAccount, action: Action) -> ActionResult:
    if action.kind != "expunge":
        account.require_server_mailboxes()
    if isinstance(action, CreateMailboxAction):
        return ActionResult(created_path=account.create_mailbox(action.name).path)

    mailbox = account.get_mailbox(action.mailbox, action.uid_validity)
    if isinstance(action, MarkAllSeenAction):
        return _mark_all_seen(account, mailbox, action)
    if isinstance(action, TransferAction):
        return _transfer_messages(account, mailbox, action)

    for message in account.select_messages(mailbox, action.uids).values():
        match action:
            case SetSeenAction():
                message.seen = action.value
            case SetFlaggedAction():
                account.set_flagged(message, action.value)
            case SetLabelAction():
                _set_label(account, message, action)
            case ExpungeAction():
                account.remove_message(message, mailbox)
    return ActionResult()


def _set_label(account: FixtureAccount, message: StoredMessage, action: SetLabelAction) -> None:
    if not account.has_labels:
        raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "The server has no labels.")
    if action.value:
        account.add_message(message, account.get_mailbox(action.label))
    else:
        account.remove_message(message, account.get_mailbox(action.label))


def _matches_filters(
    account: FixtureAccount, message: StoredMessage, action: MarkAllSeenAction
) -> bool:
    roles = {account.get_mailbox(path).role for path in account.list_labels(message) or []}
    return (
        (message.flagged or not action.flagged_only)
        and ("IMPORTANT" in roles or not action.important_only)
        and ("INBOX" not in roles or not action.archived_only)
    )


def _mark_all_seen(
    account: FixtureAccount, mailbox: FixtureMailbox, action: MarkAllSeenAction
) -> ActionResult:
    excluded = account.select_messages(mailbox, action.excluded_uids)
    affected_uids = []
    for uid, message in mailbox.messages.items():
        is_selected = uid <= action.max_uid and uid not in excluded
        if is_selected and not message.seen and _matches_filters(account, message, action):
            message.seen = True
            affected_uids.append(str(uid))
    return ActionResult(affected_uids=affected_uids)


def _transfer_messages(
    account: FixtureAccount, source: FixtureMailbox, action: TransferAction
) -> ActionResult:
    destination = account.get_mailbox(action.destination)
    destination_uids = {}
    for uid, message in account.select_messages(source, action.uids).items():
        earlier_copy = _find_copy(destination, message) if action.is_retry else None
        copy = earlier_copy or (message if account.has_labels else replace(message))
        if action.kind == "move":
            account.remove_message(message, source)
        destination_uids[str(uid)] = str(account.add_message(copy, destination))
    return ActionResult(
        destination_uid_validity=account.uid_validity, destination_uids=destination_uids
    )


def _find_copy(mailbox: FixtureMailbox, message: StoredMessage) -> StoredMessage | None:
    candidates = mailbox.messages.values()
    return next((other for other in candidates if other.raw_message == message.raw_message), None)
