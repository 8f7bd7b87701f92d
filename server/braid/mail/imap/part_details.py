"""The second fetch of a summary, for what depends on the message's structure."""

from collections import defaultdict
from dataclasses import replace

from braid.mail.imap.connection import FetchItems, ImapConnection
from braid.mail.imap.fetch_items import get_section
from braid.mime.header_text import parse_header_fields
from braid.mime.message import parse_message_outline
from braid.mime.raw_message import parse_part_headers
from braid.mime.selection import PartSelection
from braid.mime.snippets import build_snippet, get_snippet_source_size
from braid.mime.structure import MimePart

# The snippet source of a message that has no usable BODYSTRUCTURE.
_MESSAGE_PREFIX_ITEM = "BODY.PEEK[]<0.32768>"


def fetch_part_details(
    connection: ImapConnection, selections: dict[int, PartSelection | None]
) -> dict[int, FetchItems]:
    """Takes one round trip, with one command for the messages that need the same item."""
    uids_by_item = defaultdict(list)
    for uid, selection in selections.items():
        for item in _list_items(selection) if selection else [_MESSAGE_PREFIX_ITEM]:
            uids_by_item[item].append(uid)
    return connection.fetch_readable_items(uids_by_item)


def read_snippet(selection: PartSelection | None, items: FetchItems) -> str:
    if selection is None:
        return parse_message_outline(get_section(items, "") or b"").snippet
    part = selection.snippet_part
    return build_snippet(part, get_section(items, part.part_id) or b"") if part else ""


def restore_filenames(selection: PartSelection | None, items: FetchItems) -> PartSelection | None:
    if selection is None:
        return None
    parts = [_restore_filename(part, items) for part in selection.attachment_parts]
    return replace(selection, attachment_parts=parts)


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
