"""Fetching bodies and attachments."""

from collections.abc import Sequence
from functools import partial

from braid.mail.errors import create_message_not_found_error
from braid.mail.imap.body_structure import get_part_tree
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.fetch_items import get_section
from braid.mail.imap.fetch_parser import FetchItems
from braid.mail.imap.uid_set import parse_uid
from braid.mime.body import build_message_body
from braid.mime.body_ref import decode_body_ref
from braid.mime.limits import MAX_MESSAGE_BYTES, check_size
from braid.mime.message import extract_attachment, parse_message_body
from braid.mime.selection import find_part, select_parts
from braid.mime.structure import MimePart
from braid.models.message import AttachmentQuery, MessageBody, MessageLocation, MessageQuery


def fetch_message(connection: ImapConnection, query: MessageQuery) -> MessageBody:
    if query.include_attachment_content:
        raw_message = _fetch_raw_message(connection, query)
        return parse_message_body(raw_message, include_attachment_content=True)
    load_parts = partial(_fetch_parts, connection, query)
    if query.body_ref:
        return build_message_body(decode_body_ref(query.body_ref), load_parts)
    if root := _fetch_part_tree(connection, query):
        return build_message_body(select_parts(root).body, load_parts)
    return parse_message_body(_fetch_raw_message(connection, query))


def locate_attachment(connection: ImapConnection, query: AttachmentQuery) -> MimePart | bytes:
    """Returns the part, or its decoded content if the server cannot describe the message."""
    root = _fetch_part_tree(connection, query)
    if root is None:
        return extract_attachment(_fetch_raw_message(connection, query), query.part_id)
    part = find_part(root, query.part_id)
    if part is None:
        raise create_message_not_found_error()
    return part


def fetch_part_range(
    connection: ImapConnection, location: MessageLocation, part: MimePart, offset: int, size: int
) -> bytes:
    item = f"BODY.PEEK[{part.part_id}]<{offset}.{size}>"
    return _require_section(_fetch_message_items(connection, location, item), part.part_id)


def _fetch_part_tree(connection: ImapConnection, location: MessageLocation) -> MimePart | None:
    uid = parse_uid(location.uid)
    connection.select_mailbox(location.mailbox, uid_validity=location.uid_validity)
    return get_part_tree(connection.fetch_readable_items({"BODYSTRUCTURE": [uid]}).get(uid, {}))


def _fetch_parts(
    connection: ImapConnection, location: MessageLocation, parts: Sequence[MimePart]
) -> dict[str, bytes]:
    part_ids = list(dict.fromkeys(part.part_id for part in parts))
    items = _fetch_message_items(
        connection, location, " ".join(f"BODY.PEEK[{part_id}]" for part_id in part_ids)
    )
    return {part_id: _require_section(items, part_id) for part_id in part_ids}


def _fetch_raw_message(connection: ImapConnection, location: MessageLocation) -> bytes:
    size_bytes = _fetch_message_items(connection, location, "RFC822.SIZE")[b"RFC822.SIZE"]
    check_size("message size", size_bytes, MAX_MESSAGE_BYTES)
    return _require_section(_fetch_message_items(connection, location, "BODY.PEEK[]"), "")


def _fetch_message_items(
    connection: ImapConnection, location: MessageLocation, items: str
) -> FetchItems:
    fetched_items = connection.select_and_fetch_items(
        location.mailbox, location.uid_validity, parse_uid(location.uid), items
    )
    if fetched_items is None:
        raise create_message_not_found_error()
    return fetched_items


def _require_section(items: FetchItems, section: str) -> bytes:
    content = get_section(items, section)
    if content is None:
        raise create_message_not_found_error()
    return content
