"""The second fetch of a summary, for what depends on the message's structure."""

from collections import defaultdict
from collections.abc import Callable
from dataclasses import replace

from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.fetch_items import get_section
from braid.mail.imap.fetch_parser import FetchItems
from braid.mime.header_text import parse_header_fields
from braid.mime.message import parse_message_outline
from braid.mime.raw_message import parse_part_headers
from braid.mime.selection import PartSelection
from braid.mime.snippets import build_snippet, get_snippet_source_size
from braid.mime.structure import MimePart
from braid.models.message import MessageSummary

# The snippet source of a message that has no usable BODYSTRUCTURE.
_MESSAGE_PREFIX_ITEM = "BODY.PEEK[]<0.32768>"


def fetch_part_details(
    connection: ImapConnection,
    selections: dict[int, PartSelection | None],
    while_waiting: Callable[[], None],
) -> dict[int, FetchItems]:
    """Takes one round trip, with one command for the messages that need the same item."""
    uids_by_item = defaultdict(list)
    for uid, selection in selections.items():
        for item in _list_items(selection) if selection else [_MESSAGE_PREFIX_ITEM]:
            uids_by_item[item].append(uid)
    return connection.fetch_readable_items(uids_by_item, while_waiting)


def add_part_details(
    summary: MessageSummary, selection: PartSelection | None, items: FetchItems
) -> None:
    """Sets the snippet and the complete file names from the result of `fetch_part_details`."""
    if selection is None:
        summary.snippet = parse_message_outline(get_section(items, "") or b"").snippet
        return
    if part := selection.snippet_part:
        summary.snippet = build_snippet(part, get_section(items, part.part_id) or b"")
    if selection.attachment_parts:
        parts = [_restore_filename(part, items) for part in selection.attachment_parts]
        summary.attachments = replace(selection, attachment_parts=parts).attachments


def _list_items(selection: PartSelection) -> list[str]:
    # Dovecot cuts an unquoted file name at its first space, which also drops the extension.
    items = [
        f"BODY.PEEK[{part.part_id}.MIME]"
        for part in selection.attachment_parts
        if part.filename and "." not in part.filename
    ]
    if part := selection.snippet_part:
        items.append(f"BODY.PEEK[{part.part_id}]<0.{get_snippet_source_size(part)}>")
    return items


def _restore_filename(part: MimePart, items: FetchItems) -> MimePart:
    header_block = get_section(items, f"{part.part_id}.MIME")
    if not header_block:
        return part
    filename = parse_part_headers(parse_header_fields(header_block), part.part_id).filename
    return replace(part, disposition_parameters={"filename": filename or part.filename})
