"""Fetching message summaries and flags."""

from collections.abc import Iterable

from imapclient import FLAGGED, SEEN

from braid.errors import ErrorCode, GatewayError
from braid.logos.authentication_results import get_trusted_dmarc_result
from braid.mail.imap.body_structure import get_part_tree
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.fetch_items import get_arrival_time, get_section, has_flag
from braid.mail.imap.fetch_parser import FetchItems
from braid.mail.imap.labels import get_label_paths
from braid.mail.imap.mailboxes import get_role_paths
from braid.mail.imap.part_details import add_part_details, fetch_part_details
from braid.mime.headers import SUMMARY_HEADER_NAMES, parse_headers
from braid.mime.selection import PartSelection, select_parts
from braid.mime.summary import build_message_summary
from braid.models.message import MessageFlags, MessageSummary

_HEADER_ITEM = f"BODY.PEEK[HEADER.FIELDS ({' '.join(SUMMARY_HEADER_NAMES).upper()})]"
# When more messages than this are unreadable and none is readable, the fault is the server's.
_MAX_BLANK_PAGE_SIZE = 2


def get_flag_items(connection: ImapConnection) -> str:
    return "FLAGS X-GM-LABELS" if connection.has_labels else "FLAGS"


def read_flags(connection: ImapConnection, path: str, uid: int, items: FetchItems) -> MessageFlags:
    labels = None
    if connection.has_labels:
        labels = get_label_paths(items[b"X-GM-LABELS"] or (), path, get_role_paths(connection))
    return MessageFlags(
        uid=str(uid), seen=has_flag(items, SEEN), flagged=has_flag(items, FLAGGED), labels=labels
    )


def fetch_summaries(
    connection: ImapConnection, path: str, uids: Iterable[int]
) -> dict[int, MessageSummary]:
    """Fetches from the selected mailbox `path`. A UID that no longer exists is absent."""
    messages = _fetch_summary_items(connection, list(uids))
    flags = {uid: read_flags(connection, path, uid, items) for uid, items in messages.items()}
    selections = {uid: _select_parts(items) for uid, items in messages.items()}
    summaries: dict[int, MessageSummary] = {}

    def build_summaries() -> None:
        for uid, items in messages.items():
            summaries[uid] = _build_summary(connection, flags[uid], items, selections[uid])

    details = fetch_part_details(connection, selections, while_waiting=build_summaries)
    for uid, summary in summaries.items():
        add_part_details(summary, selections[uid], details.get(uid, {}))
    return summaries


def _build_summary(
    connection: ImapConnection,
    flags: MessageFlags,
    items: FetchItems,
    selection: PartSelection | None,
) -> MessageSummary:
    """Leaves the snippet empty."""
    headers = parse_headers(get_section(items, "HEADER.FIELDS") or b"")
    return build_message_summary(
        headers,
        selection,
        flags=flags,
        stable_id=str(items[b"X-GM-MSGID"]) if connection.has_labels else None,
        received_at=get_arrival_time(items),
        size_bytes=items[b"RFC822.SIZE"],
        snippet="",
        dmarc=get_trusted_dmarc_result(
            headers.authentication_results, headers.sole_from_address, connection.provider
        ),
    )


def _fetch_summary_items(connection: ImapConnection, uids: list[int]) -> dict[int, FetchItems]:
    """Asks again, for less, about each message that the server fails to describe."""
    basic_items = f"{get_flag_items(connection)} INTERNALDATE RFC822.SIZE"
    if connection.has_labels:
        basic_items += " X-GM-MSGID"
    required_names = set(basic_items.encode().split())
    messages: dict[int, FetchItems] = {}
    for extra_items in (f" {_HEADER_ITEM} BODYSTRUCTURE", f" {_HEADER_ITEM}", ""):
        missing_uids = [uid for uid in uids if uid not in messages]
        responses = connection.fetch_readable_items({basic_items + extra_items: missing_uids})
        messages.update(
            (uid, items) for uid, items in responses.items() if required_names <= items.keys()
        )
    has_headers = any(
        get_section(items, "HEADER.FIELDS") is not None for items in messages.values()
    )
    # Blank summaries would stay on the phone after an outage has passed.
    if len(messages) > _MAX_BLANK_PAGE_SIZE and not has_headers:
        raise GatewayError(ErrorCode.MAIL_SERVER_ERROR, "The server returned no message's header.")
    return messages


def _select_parts(items: FetchItems) -> PartSelection | None:
    root = get_part_tree(items)
    try:
        return select_parts(root) if root else None
    except GatewayError:
        # The message is past a limit. It stays in the list, and opening it reports the error.
        return None
