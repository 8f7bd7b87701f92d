"""Server-side search."""

import re

from imapclient.imapclient import literal

from braid.errors import ErrorCode, GatewayError
from braid.mail.imap.connection import ImapConnection
from braid.mail.imap.errors import is_unexplained_refusal, translate_imap_errors
from braid.mail.imap.fetch_items import get_section
from braid.mail.imap.summaries import fetch_summaries
from braid.mime.headers import parse_headers
from braid.models.message import MessageSummary
from braid.models.search import SearchCriteria, SearchRequest, SearchResponse

# IMAP cannot search for attachments, so a request reads at most this many summaries to find them.
MAX_SCANNED_MESSAGES = 1000
_SCAN_BATCH_SIZE = 200
_RECENT_MESSAGE_COUNT = 100

# IMAPClient would send these characters unquoted, which is a syntax error.
_UNQUOTED_SPECIALS = re.compile(r"[%*\]]")


def search_messages(connection: ImapConnection, request: SearchRequest) -> SearchResponse:
    state = connection.select_mailbox(request.mailbox)
    criteria = request.criteria
    uids = set(_search_criteria(connection, criteria))
    if criteria.message_id_header:
        uids &= find_by_message_id(connection, criteria.message_id_header)
    before_uid = request.before_uid
    candidates = sorted((uid for uid in uids if not before_uid or uid < before_uid), reverse=True)

    needs_scan = criteria.has_attachment and not connection.has_labels
    batch_size = _SCAN_BATCH_SIZE if needs_scan else request.limit
    messages: list[MessageSummary] = []
    summaries: dict[int, MessageSummary] = {}
    next_before_uid = None
    for index, uid in enumerate(candidates):
        if len(messages) == request.limit or index == MAX_SCANNED_MESSAGES:
            next_before_uid = candidates[index - 1]
            break
        if index % batch_size == 0:
            batch = candidates[index : index + batch_size]
            summaries = fetch_summaries(connection, request.mailbox, batch)
        if uid in summaries and (not needs_scan or _has_attachment(summaries[uid])):
            messages.append(summaries[uid])
    return SearchResponse(
        uid_validity=state.uid_validity, messages=messages, next_before_uid=next_before_uid
    )


def find_by_message_id(connection: ImapConnection, message_id: str) -> set[int]:
    """Searches the selected mailbox. `message_id` has no angle brackets."""
    value = f"<{message_id}>"
    # Outlook.com replaces the Message-ID of sent mail and keeps the original in its own header.
    keys = ["OR", "HEADER", "Message-ID", value, "HEADER", "X-Microsoft-Original-Message-ID", value]
    uids = set(_search_terms(connection, keys))
    if uids or connection.provider is None or connection.provider.has_reliable_header_search:
        return uids
    # iCloud indexes headers some time after an APPEND.
    recent_uids = connection.search_uids([])[-_RECENT_MESSAGE_COUNT:]
    messages = connection.fetch_items(recent_uids, "BODY.PEEK[HEADER.FIELDS (MESSAGE-ID)]")
    return {
        uid
        for uid, items in messages.items()
        if parse_headers(get_section(items, "HEADER.FIELDS") or b"").message_id == message_id
    }


def _search_criteria(connection: ImapConnection, criteria: SearchCriteria) -> list[int]:
    keys: list[str] = []
    for key, terms in (
        ("TEXT", criteria.text),
        ("FROM", criteria.sender),
        ("SUBJECT", criteria.subject),
    ):
        for term in filter(None, terms):
            keys += [key, term]
    for term in filter(None, criteria.recipient):
        keys += ["OR", "TO", term, "OR", "CC", term, "BCC", term]
    if criteria.unread:
        keys.append("UNSEEN")
    if criteria.flagged:
        keys.append("FLAGGED")
    if criteria.has_attachment and connection.has_labels:
        keys += ["X-GM-RAW", "has:attachment"]
    return _search_terms(connection, keys)


def _search_terms(connection: ImapConnection, keys: list[str]) -> list[int]:
    arguments = [literal(key.encode()) if _UNQUOTED_SPECIALS.search(key) else key for key in keys]
    if all(key.isascii() for key in keys):
        return connection.search_uids(arguments)
    try:
        with translate_imap_errors(connection.stream.host):
            # Yahoo accepts the charset name only in upper case.
            return connection.search_uids(arguments, "UTF-8")
    except GatewayError as error:
        # Older servers refuse the charset without the BADCHARSET response code.
        if is_unexplained_refusal(error):
            raise GatewayError(
                ErrorCode.SEARCH_CHARSET_UNSUPPORTED, "The server refused a UTF-8 search."
            ) from error
        raise


def _has_attachment(message: MessageSummary) -> bool:
    return any(not attachment.is_inline for attachment in message.attachments)
