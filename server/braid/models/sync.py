"""Mailbox listing and synchronization."""

from datetime import datetime
from typing import Literal

from pydantic import AwareDatetime, Field

from braid.errors import ErrorResponse
from braid.models.account import Capabilities
from braid.models.base import ApiModel, MailboxPath, ProtocolText, UidSet
from braid.models.message import MessageFlags, MessageSummary

MAX_SYNC_PAGE_SIZE = 1000
MAX_SYNC_MAILBOXES = 20

MailboxRole = Literal[
    "INBOX",
    "SENT",
    "DRAFTS",
    "ARCHIVE",
    "ALL",
    "TRASH",
    "SPAM",
    "IMPORTANT",
    "STARRED",
    "LABEL",
    "FOLDER",
]


class MailboxInfo(ApiModel):
    path: str = Field(description='Decoded from modified UTF-7. The inbox is always "INBOX".')
    display_name: str
    parent_path: str | None
    role: MailboxRole
    is_selectable: bool
    message_count: int
    unread_count: int = Field(description="0 for POP, where read state is local.")


class MailboxSyncRequest(ApiModel):
    """Asks for changes to the known messages and for the newest unknown ones.

    The same request serves a first sync, a refresh and a page of older mail. A caller repeats it
    with the returned UIDs added to `known_uids` while the response has `has_more`.
    """

    path: MailboxPath
    cursor: ProtocolText | None = Field(default=None, description="From the last response.")
    known_uids: UidSet = Field(default_factory=list)
    since: AwareDatetime | None = Field(
        default=None,
        description="Unknown messages that arrived earlier are left out, unless they were added "
        "to the mailbox after `cursor` was issued. Null asks for older mail without a bound.",
    )
    limit: int = Field(default=50, ge=1, le=MAX_SYNC_PAGE_SIZE)


class SyncRequest(ApiModel):
    mailboxes: list[MailboxSyncRequest] = Field(max_length=MAX_SYNC_MAILBOXES)
    include_mailbox_list: bool = False


class MailboxChanges(ApiModel):
    path: str
    uid_validity: int
    cursor: str
    is_reset: bool = Field(description="UIDVALIDITY changed, so `known_uids` was ignored.")
    messages: list[MessageSummary] = Field(description="Unknown messages, newest first.")
    flag_changes: list[MessageFlags] = Field(description="May repeat unchanged flags.")
    removed_uids: list[str] = Field(description="Known UIDs that are gone, without ranges.")
    remaining_count: int = Field(description="Unknown messages left within `since`.")
    has_more: bool
    synced_since: datetime | None = Field(
        description="Every message that arrived at or after this time is now known. "
        "Null when the whole mailbox is known."
    )


class MailboxFailure(ApiModel):
    path: str
    error: ErrorResponse


class SyncResponse(ApiModel):
    capabilities: Capabilities
    mailbox_list: list[MailboxInfo] | None
    changes: list[MailboxChanges]
    failures: list[MailboxFailure] = Field(default_factory=list)
