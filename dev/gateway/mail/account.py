"""One account of the in-memory mail server: its mailboxes and messages."""

import time
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from itertools import count

from braid.errors import ErrorCode, GatewayError
from braid.mime.message import MessageOutline, parse_message_outline
from braid.models.account import Capabilities
from braid.models.sync import MailboxRole
from dev.gateway.demo_accounts import AccountKind

SYSTEM_MAILBOXES: dict[AccountKind, dict[str, MailboxRole]] = {
    "labels": {
        "INBOX": "INBOX",
        "All Mail": "ALL",
        "Important": "IMPORTANT",
        "Starred": "STARRED",
        "Sent": "SENT",
        "Drafts": "DRAFTS",
        "Spam": "SPAM",
        "Trash": "TRASH",
    },
    "imap": {
        "INBOX": "INBOX",
        "Sent": "SENT",
        "Drafts": "DRAFTS",
        "Archive": "ARCHIVE",
        "Junk": "SPAM",
        "Trash": "TRASH",
    },
    "pop": {"INBOX": "INBOX"},
}

# With labels, a message in one of these mailboxes is in no other.
EXCLUSIVE_ROLES = ("TRASH", "SPAM")

# Like Gmail's, these ids exceed JavaScript's safe integers.
_stable_ids = count(time.time_ns())


@dataclass(eq=False)
class StoredMessage:
    raw_message: bytes
    received_at: datetime
    seen: bool = False
    flagged: bool = False
    stable_id: str = field(init=False, default_factory=lambda: str(next(_stable_ids)))

    @cached_property
    def outline(self) -> MessageOutline:
        return parse_message_outline(self.raw_message)


@dataclass
class FixtureMailbox:
    path: str
    role: MailboxRole
    messages: dict[int, StoredMessage] = field(default_factory=dict)
    next_uid: int = 1

    def find_uid(self, message: StoredMessage) -> int | None:
        return next((uid for uid, stored in self.messages.items() if stored is message), None)

    def add_message(self, message: StoredMessage) -> int:
        uid = self.find_uid(message)
        if uid is None:
            uid = self.next_uid
            self.next_uid += 1
            self.messages[uid] = message
        return uid

    def remove_message(self, message: StoredMessage) -> None:
        if (uid := self.find_uid(message)) is not None:
            del self.messages[uid]


class FixtureAccount:
    """With labels, several mailboxes share one StoredMessage. Otherwise each has its own."""

    def __init__(self, email: str, password: str, kind: AccountKind, uid_validity: int) -> None:
        self.email = email
        self.password = password
        self.is_pop = kind == "pop"
        self.has_labels = kind == "labels"
        self.uid_validity = 0 if self.is_pop else uid_validity
        self.mailboxes = {
            path: FixtureMailbox(path, role) for path, role in SYSTEM_MAILBOXES[kind].items()
        }
        self.capabilities = Capabilities(
            has_server_mailboxes=not self.is_pop,
            has_labels=self.has_labels,
            has_priority=self.has_labels,
            has_server_search=not self.is_pop,
        )

    def get_mailbox(self, path: str, uid_validity: int | None = None) -> FixtureMailbox:
        if path not in self.mailboxes:
            raise GatewayError(ErrorCode.MAILBOX_NOT_FOUND, "The mailbox does not exist.")
        if uid_validity not in (None, self.uid_validity):
            raise GatewayError(ErrorCode.UID_VALIDITY_CHANGED, "UIDVALIDITY has changed.")
        return self.mailboxes[path]

    def create_mailbox(self, path: str) -> FixtureMailbox:
        """Returns the existing mailbox if `path` is taken."""
        role: MailboxRole = "LABEL" if self.has_labels else "FOLDER"
        return self.mailboxes.setdefault(path, FixtureMailbox(path, role))

    def require_server_mailboxes(self) -> None:
        if self.is_pop:
            raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "POP lacks this operation.")

    def add_message(self, message: StoredMessage, mailbox: FixtureMailbox) -> int:
        if self.has_labels:
            is_exclusive = mailbox.role in EXCLUSIVE_ROLES
            for other in self.mailboxes.values():
                if other is not mailbox and (is_exclusive or other.role in EXCLUSIVE_ROLES):
                    other.remove_message(message)
            if not is_exclusive:
                self.mailboxes["All Mail"].add_message(message)
                self.set_flagged(message, message.flagged or mailbox.role == "STARRED")
        return mailbox.add_message(message)

    def remove_message(self, message: StoredMessage, mailbox: FixtureMailbox) -> None:
        """A message leaves the ALL mailbox only by a move to Trash or Spam."""
        if mailbox.role != "ALL":
            mailbox.remove_message(message)

    def set_flagged(self, message: StoredMessage, is_flagged: bool) -> None:
        message.flagged = is_flagged
        if not self.has_labels:
            return
        if is_flagged and self.mailboxes["All Mail"].find_uid(message):
            self.mailboxes["Starred"].add_message(message)
        else:
            self.mailboxes["Starred"].remove_message(message)

    def list_labels(self, message: StoredMessage) -> list[str] | None:
        if not self.has_labels:
            return None
        return [path for path, mailbox in self.mailboxes.items() if mailbox.find_uid(message)]

    def format_uid(self, uid: int, message: StoredMessage) -> str:
        """POP identifies a message by its UIDL."""
        return message.stable_id if self.is_pop else str(uid)

    def select_messages(
        self, mailbox: FixtureMailbox, uid_set: list[str]
    ) -> dict[int, StoredMessage]:
        if self.is_pop:
            return {
                uid: item for uid, item in mailbox.messages.items() if item.stable_id in uid_set
            }
        ranges = parse_uid_ranges(uid_set)
        return {
            uid: message
            for uid, message in mailbox.messages.items()
            if any(uid in uid_range for uid_range in ranges)
        }


def parse_uid_ranges(uid_set: list[str]) -> list[range]:
    try:
        bounds = [[int(number) for number in entry.split(":")] for entry in uid_set]
    except ValueError as error:
        raise GatewayError(ErrorCode.INVALID_REQUEST, "A UID is not a number.") from error
    return [range(min(numbers), max(numbers) + 1) for numbers in bounds]
