"""Storing Sent copies and drafts."""

from imapclient import DRAFT, SEEN

from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.search import find_by_message_id
from braid.models.outgoing import AppendRequest, AppendResponse


def append_message(
    connection: ImapConnection, request: AppendRequest, raw_message: bytes
) -> AppendResponse:
    # Selecting first finds a dead connection or a missing mailbox before the upload.
    state = connection.select_mailbox(request.mailbox)
    if request.skip_if_present and (
        uids := find_by_message_id(connection, request.message.message_id_header)
    ):
        return AppendResponse(uid_validity=state.uid_validity, uid=str(max(uids)))
    connection.client.append(
        request.mailbox, raw_message, [SEEN, DRAFT] if request.is_draft else [SEEN]
    )
    append_uid = connection.client.pop_response_line("APPENDUID")
    if append_uid and connection.has_capability("UIDPLUS"):
        uid_validity, uid = append_uid.split()
        return AppendResponse(uid_validity=int(uid_validity), uid=uid)
    return AppendResponse(uid_validity=None, uid=None)
