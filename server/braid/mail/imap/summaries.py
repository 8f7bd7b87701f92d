"""Fetching message summaries and flags."""

from collections import defaultdict
from collections.abc import Iterable

from imapclient import FLAGGED, SEEN

from braid.errors import GatewayError
from braid.logos.authentication_results import get_trusted_dmarc_result
from braid.mail.imap.body_structure import get_part_tree
from braid.mail.imap.connection import FetchItems, ImapConnection
from braid.mail.imap.fetch_items import get_arrival_time, get_section, has_flag
from braid.mail.imap.labels import get_label_paths
from braid.mail.imap.mailboxes import get_role_paths
from braid.mime.headers import SUMMARY_HEADER_NAMES, parse_headers
from braid.mime.message import parse_message_outline
from braid.mime.selection import PartSelection, select_parts
from braid.mime.snippets import build_snippet, get_snippet_source_size
from braid.mime.summary import build_message_summary
from braid.models.message import MessageFlags, MessageSummary

_HEADER_ITEM = f"BODY.PEEK[HEADER.FIELDS ({' '.join(SUMMARY_HEADER_NAMES).upper()})]"
# The snippet source of a message that has no usable BODYSTRUCTURE.
_MESSAGE_PREFIX_ITEM = "BODY.PEEK[]<0.32768>"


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
    selections = {uid: _select_parts(items) for uid, items in messages.items()}
    snippets = _fetch_snippets(connection, selections)
    summaries = {}
    for uid, items in messages.items():
        headers = parse_headers(get_section(items, "HEADER.FIELDS") or b"")
        summaries[uid] = build_message_summary(
            headers,
            selections[uid],
            flags=read_flags(connection, path, uid, items),
            stable_id=str(items[b"X-GM-MSGID"]) if connection.has_labels else None,
            received_at=get_arrival_time(items),
            size_bytes=items[b"RFC822.SIZE"],
            snippet=snippets.get(uid, ""),
            dmarc=get_trusted_dmarc_result(
                headers.authentication_results, headers.sole_from_address, connection.provider
            ),
        )
    return summaries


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
    return messages


def _select_parts(items: FetchItems) -> PartSelection | None:
    root = get_part_tree(items)
    try:
        return select_parts(root) if root else None
    except GatewayError:
        # The message is past a limit. It stays in the list, and opening it reports the error.
        return None


def _fetch_snippets(
    connection: ImapConnection, selections: dict[int, PartSelection | None]
) -> dict[int, str]:
    uids_by_item = defaultdict(list)
    for uid, selection in selections.items():
        if selection is None:
            uids_by_item[_MESSAGE_PREFIX_ITEM].append(uid)
        elif part := selection.snippet_part:
            item = f"BODY.PEEK[{part.part_id}]<0.{get_snippet_source_size(part)}>"
            uids_by_item[item].append(uid)
    snippets = {}
    for uid, items in connection.fetch_readable_items(uids_by_item).items():
        selection = selections[uid]
        if selection and (part := selection.snippet_part):
            snippets[uid] = build_snippet(part, get_section(items, part.part_id) or b"")
        else:
            snippets[uid] = parse_message_outline(get_section(items, "") or b"").snippet
    return snippets
