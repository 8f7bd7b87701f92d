"""Copying, moving and expunging. Each function needs the source mailbox selected as writable."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta

from braid.mail.imap.client import quote_mailbox
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.fetch_items import get_arrival_time, get_section
from braid.mail.imap.uid_set import expand_uids, format_uid_batches
from braid.models.actions import ActionResult, TransferAction

_FINGERPRINT_ITEMS = (
    "INTERNALDATE RFC822.SIZE BODY.PEEK[HEADER.FIELDS (MESSAGE-ID DATE FROM TO SUBJECT)]"
)
# SINCE and BEFORE compare dates in the server's time zone.
_DATE_MARGIN = timedelta(days=2)


@dataclass(frozen=True)
class _Fingerprint:
    """What COPY preserves. A Message-ID alone may be missing or shared by different messages."""

    received_at: datetime
    size_bytes: int
    headers: bytes


def transfer_messages(
    connection: ImapConnection, action: TransferAction, uids: set[int]
) -> ActionResult:
    if action.destination == action.mailbox:
        return ActionResult()
    if action.kind == "move" and connection.has_capability("MOVE"):
        return run_transfer_command(connection, "MOVE", uids, action.destination)
    if action.is_retry:
        uncopied_uids = _find_uncopied_uids(connection, action, uids)
    else:
        # A message that is marked \Deleted is not copied, so it must not be expunged either.
        uids = uncopied_uids = connection.find_existing_uids(uids)
    result = run_transfer_command(connection, "COPY", uncopied_uids, action.destination)
    if action.kind == "move":
        expunge_messages(connection, uids)
    return result


def expunge_messages(connection: ImapConnection, uids: set[int]) -> None:
    # A plain EXPUNGE would also remove what another client has marked \Deleted, so without
    # UIDPLUS the messages stay, hidden. \Seen then keeps them out of the unread count.
    can_expunge = connection.has_capability("UIDPLUS")
    flags = "\\Deleted" if can_expunge else "\\Deleted \\Seen"
    for batch in format_uid_batches(uids):
        connection.run_commands(f"UID STORE {batch} +FLAGS.SILENT ({flags})")
        if can_expunge:
            connection.run_commands(f"UID EXPUNGE {batch}")


def run_transfer_command(
    connection: ImapConnection, command: str, uids: set[int], destination: str
) -> ActionResult:
    uid_validity = None
    destination_uids: dict[str, str] = {}
    for batch in format_uid_batches(uids):
        connection.client.discard_responses()
        connection.run_commands(f"UID {command} {batch} {quote_mailbox(destination)}")
        fields = (connection.client.pop_response_line("COPYUID") or "").split()
        if len(fields) == 3 and connection.has_capability("UIDPLUS"):
            uid_validity = int(fields[0])
            destination_uids.update(_pair_uids(connection, fields[1], fields[2]))
    return ActionResult(
        destination_uid_validity=uid_validity, destination_uids=destination_uids or None
    )


def _pair_uids(connection: ImapConnection, source_set: str, destination_set: str) -> dict[str, str]:
    source_uids = expand_uids(source_set.split(","))
    destination_uids = expand_uids(destination_set.split(","))
    # Yahoo pairs the UIDs of several messages in the wrong order.
    is_reliable = connection.provider is None or connection.provider.has_reliable_copyuid
    if len(source_uids) != len(destination_uids) or (len(source_uids) > 1 and not is_reliable):
        return {}
    return dict(zip(map(str, source_uids), map(str, destination_uids), strict=True))


def _find_uncopied_uids(
    connection: ImapConnection, action: TransferAction, uids: set[int]
) -> set[int]:
    source_uids = _fetch_fingerprints(connection, uids)
    if not source_uids:
        return set()
    arrival_times = [fingerprint.received_at for fingerprint in source_uids]
    sizes = [fingerprint.size_bytes for fingerprint in source_uids]
    connection.select_mailbox(action.destination)
    candidate_uids = connection.search_uids(
        [
            *("SINCE", min(arrival_times) - _DATE_MARGIN),
            *("BEFORE", max(arrival_times) + _DATE_MARGIN),
            *("SMALLER", max(sizes) + 1),
        ]
    )
    copied_uids = _fetch_fingerprints(connection, set(candidate_uids))
    connection.select_mailbox(action.mailbox, is_writable=True, uid_validity=action.uid_validity)
    # Each copy accounts for one of several identical messages.
    return {
        uid
        for fingerprint, identical_uids in source_uids.items()
        for uid in identical_uids[len(copied_uids.get(fingerprint, [])) :]
    }


def _fetch_fingerprints(
    connection: ImapConnection, uids: set[int]
) -> dict[_Fingerprint, list[int]]:
    uids_by_fingerprint = defaultdict(list)
    for uid, items in connection.fetch_items(uids, _FINGERPRINT_ITEMS).items():
        headers = get_section(items, "HEADER.FIELDS") or b""
        fingerprint = _Fingerprint(get_arrival_time(items), items[b"RFC822.SIZE"], headers)
        uids_by_fingerprint[fingerprint].append(uid)
    return uids_by_fingerprint
