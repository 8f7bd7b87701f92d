"""Listing, counting and creating mailboxes."""

from dataclasses import dataclass
from typing import Any

from braid.errors import GatewayError
from braid.mail.imap.client import decode_mailbox, quote_mailbox
from braid.mail.imap.connection import ImapConnection, MailboxState
from braid.mail.imap.errors import is_unexplained_refusal
from braid.mail.imap.roles import INBOX, ListedMailbox, assign_roles
from braid.models.base import MAX_MAILBOX_PATH_LENGTH
from braid.models.sync import MailboxInfo, MailboxRole

_LIST_COMMAND = 'LIST "" "*"'


@dataclass(frozen=True)
class MailboxListing:
    mailboxes: list[MailboxInfo]
    states: dict[str, MailboxState]


def list_mailboxes(connection: ImapConnection) -> MailboxListing:
    mailboxes = _list_with_status(connection)
    statuses = {
        _decode_path(name): dict(zip(values[::2], values[1::2], strict=True))
        for name, values in _pop_responses(connection, "STATUS", field_count=2)
    }
    roles = {path: role for role, path in get_role_paths(connection).items()}
    default_role: MailboxRole = "LABEL" if connection.has_labels else "FOLDER"
    return MailboxListing(
        mailboxes=[
            MailboxInfo(
                path=mailbox.path,
                display_name="Inbox" if mailbox.path == INBOX else mailbox.name,
                parent_path=mailbox.parent_path,
                role=roles.get(mailbox.path, default_role if mailbox.is_selectable else "FOLDER"),
                is_selectable=mailbox.is_selectable,
                message_count=statuses.get(mailbox.path, {}).get(b"MESSAGES", 0),
                unread_count=statuses.get(mailbox.path, {}).get(b"UNSEEN", 0),
            )
            for mailbox in mailboxes
        ],
        states={path: _to_mailbox_state(status) for path, status in statuses.items()},
    )


def get_role_paths(connection: ImapConnection) -> dict[MailboxRole, str]:
    if connection.role_paths is None:
        _run_list(connection, _LIST_COMMAND)
    return connection.role_paths or {}


def create_mailbox(connection: ImapConnection, name: str) -> str:
    """Returns the path of the mailbox `name` in the personal namespace, creating it if needed."""
    paths = [item.path for item in _run_list(connection, _LIST_COMMAND) if item.is_selectable]
    prefix = _get_personal_prefix(connection)
    path = name if name.startswith(prefix) else prefix + name
    if path in paths:
        return path
    try:
        connection.run_commands(f"CREATE {quote_mailbox(path)}")
    except GatewayError as error:
        # Gmail and Microsoft compare names without case.
        matches = [existing for existing in paths if existing.casefold() == path.casefold()]
        if matches and is_unexplained_refusal(error):
            return matches[0]
        raise
    # Other clients show only subscribed mailboxes. The mailbox works even if this is refused.
    connection.run_optional_commands(f"SUBSCRIBE {quote_mailbox(path)}")
    return path


def _get_personal_prefix(connection: ImapConnection) -> str:
    if not connection.has_capability("NAMESPACE"):
        return ""
    namespaces = connection.client.namespace().personal
    return str(namespaces[0][0]) if namespaces else ""


def _list_with_status(connection: ImapConnection) -> list[ListedMailbox]:
    """Leaves the STATUS responses to be read."""
    items = "MESSAGES UNSEEN UIDNEXT UIDVALIDITY"
    if connection.has_capability("CONDSTORE"):
        items += " HIGHESTMODSEQ"
    commands = connection.prepare_for_status()
    if connection.has_capability("LIST-STATUS"):
        options = "SPECIAL-USE " if connection.has_capability("SPECIAL-USE") else ""
        return _run_list(
            connection, *commands, f"{_LIST_COMMAND} RETURN ({options}STATUS ({items}))"
        )
    mailboxes = _run_list(connection, *commands, _LIST_COMMAND)
    # A mailbox that the user may list but not read is shown without counts.
    paths = [mailbox.path for mailbox in mailboxes if mailbox.is_selectable]
    connection.run_optional_commands(*(f"STATUS {quote_mailbox(path)} ({items})" for path in paths))
    return mailboxes


def _run_list(connection: ImapConnection, *commands: str) -> list[ListedMailbox]:
    connection.client.discard_responses()
    connection.run_commands(*commands)
    # Keyed by path because Zoho repeats mailboxes. INBOX exists even where it is not listed.
    mailboxes = {INBOX: ListedMailbox(INBOX, INBOX, None, frozenset())}
    for attributes, delimiter, encoded_path in _pop_responses(connection, "LIST", field_count=3):
        path = _decode_path(encoded_path)
        parent_path, _, name = path.rpartition(delimiter.decode()) if delimiter else ("", "", path)
        attribute_names = frozenset(attribute.decode().lower() for attribute in attributes)
        if name:
            parent_path = _normalize_inbox(parent_path)
            mailboxes[path] = ListedMailbox(path, name, parent_path or None, attribute_names)
    # The connection keeps these paths, and no request can name a longer one.
    addressable = [item for item in mailboxes.values() if len(item.path) <= MAX_MAILBOX_PATH_LENGTH]
    connection.role_paths = assign_roles(addressable, connection.has_labels)
    return list(mailboxes.values())


def _pop_responses(connection: ImapConnection, name: str, field_count: int) -> list[Any]:
    responses = connection.client.pop_grouped_responses(name)
    return [connection.parse_response(records)[:field_count] for records in responses]


def _decode_path(encoded_path: bytes | int) -> str:
    return _normalize_inbox(decode_mailbox(encoded_path))


def _normalize_inbox(path: str) -> str:
    return INBOX if path.upper() == INBOX else path


def _to_mailbox_state(status: dict[bytes, int]) -> MailboxState:
    return MailboxState(
        uid_validity=status.get(b"UIDVALIDITY", 0),
        uid_next=status.get(b"UIDNEXT", 0),
        message_count=status.get(b"MESSAGES", 0),
        highest_modseq=status.get(b"HIGHESTMODSEQ") or None,
    )
