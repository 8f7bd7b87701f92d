"""Describes a fixture account's mailboxes and their changes."""

from braid.logos.authentication_results import get_trusted_dmarc_result
from braid.mail.cursor import get_synced_since
from braid.mime.summary import build_message_summary
from braid.models.message import MessageFlags, MessageSummary
from braid.models.sync import MailboxChanges, MailboxInfo, MailboxSyncRequest
from braid.providers import Provider
from dev.gateway.mail.account import (
    FixtureAccount,
    FixtureMailbox,
    StoredMessage,
    parse_uid_ranges,
)


def describe_mailbox(account: FixtureAccount, mailbox: FixtureMailbox) -> MailboxInfo:
    parent_path, _, name = mailbox.path.rpartition("/")
    unread_count = sum(not message.seen for message in mailbox.messages.values())
    return MailboxInfo(
        path=mailbox.path,
        display_name="Inbox" if mailbox.role == "INBOX" else name,
        parent_path=parent_path or None,
        role=mailbox.role,
        is_selectable=True,
        message_count=len(mailbox.messages),
        unread_count=0 if account.is_pop else unread_count,
    )


def build_flags(account: FixtureAccount, uid: int, message: StoredMessage) -> MessageFlags:
    return MessageFlags(
        uid=account.format_uid(uid, message),
        seen=message.seen and not account.is_pop,
        flagged=message.flagged and not account.is_pop,
        labels=account.list_labels(message),
    )


def build_summary(
    account: FixtureAccount, uid: int, message: StoredMessage, provider: Provider | None
) -> MessageSummary:
    headers = message.outline.headers
    return build_message_summary(
        headers,
        message.outline.selection,
        flags=build_flags(account, uid, message),
        stable_id=message.stable_id if account.has_labels or account.is_pop else None,
        received_at=message.received_at,
        size_bytes=len(message.raw_message),
        snippet=message.outline.snippet,
        dmarc=get_trusted_dmarc_result(
            headers.authentication_results, headers.sole_from_address, provider
        ),
    )


def sync_mailbox(
    account: FixtureAccount, request: MailboxSyncRequest, provider: Provider | None
) -> MailboxChanges:
    """A cursor is "<UIDVALIDITY>:<the lowest UID that counts as newly added>"."""
    mailbox = account.get_mailbox(request.path)
    cursor_uid_validity, _, cursor_uid = (request.cursor or "").partition(":")
    is_reset = request.cursor is not None and cursor_uid_validity != str(account.uid_validity)
    first_new_uid = int(cursor_uid) if cursor_uid and not is_reset else mailbox.next_uid
    known_uids = [] if is_reset else request.known_uids

    known = account.select_messages(mailbox, known_uids)
    unknown = sorted(
        ((uid, message) for uid, message in mailbox.messages.items() if uid not in known),
        key=lambda entry: (entry[1].received_at, entry[0]),
        reverse=True,
    )
    eligible = [
        (uid, message)
        for uid, message in unknown
        if request.since is None or message.received_at >= request.since or uid >= first_new_uid
    ]
    page = dict(eligible[: request.limit])
    remaining_count = len(eligible) - len(page)

    if len(page) == len(unknown):
        synced_since = None
    elif remaining_count:
        synced_since = get_synced_since(request.since, [eligible[request.limit][1].received_at])
    else:
        synced_since = request.since

    return MailboxChanges(
        path=mailbox.path,
        uid_validity=account.uid_validity,
        cursor=f"{account.uid_validity}:{first_new_uid if remaining_count else mailbox.next_uid}",
        is_reset=is_reset,
        messages=[build_summary(account, uid, item, provider) for uid, item in page.items()],
        flag_changes=[
            build_flags(account, uid, item) for uid, item in known.items() if not account.is_pop
        ],
        removed_uids=_list_removed_uids(account, mailbox, known_uids),
        remaining_count=remaining_count,
        has_more=remaining_count > 0,
        synced_since=synced_since,
    )


def _list_removed_uids(
    account: FixtureAccount, mailbox: FixtureMailbox, known_uids: list[str]
) -> list[str]:
    if account.is_pop:
        present_uidls = {message.stable_id for message in mailbox.messages.values()}
        return [uidl for uidl in known_uids if uidl not in present_uidls]
    return [
        str(uid)
        for uid_range in parse_uid_ranges(known_uids)
        for uid in range(uid_range.start, min(uid_range.stop, mailbox.next_uid))
        if uid not in mailbox.messages
    ]
