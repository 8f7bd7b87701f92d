"""Changes to mail on the server. Each action is safe to repeat."""

from typing import Annotated, Literal

from pydantic import Field

from braid.errors import ErrorResponse
from braid.models.base import ApiModel, MailboxPath, UidSet

MAX_ACTIONS_PER_REQUEST = 100
MAX_UID_ENTRIES_PER_ACTION = 20_000


class MailboxAction(ApiModel):
    mailbox: MailboxPath
    uid_validity: int


class MessagesAction(MailboxAction):
    """UIDs that no longer exist are ignored."""

    uids: UidSet = Field(min_length=1, max_length=MAX_UID_ENTRIES_PER_ACTION)


class SetSeenAction(MessagesAction):
    kind: Literal["set_seen"]
    value: bool


class SetFlaggedAction(MessagesAction):
    kind: Literal["set_flagged"]
    value: bool


class SetLabelAction(MessagesAction):
    """Only on servers with labels. `label` is a mailbox path and may be INBOX."""

    kind: Literal["set_label"]
    label: MailboxPath
    value: bool


class TransferAction(MessagesAction):
    kind: Literal["copy", "move"]
    destination: MailboxPath
    is_retry: bool = Field(default=False, description="Checks the destination before copying.")


class ExpungeAction(MessagesAction):
    """Removes the named messages from `mailbox`. The only action that POP supports."""

    kind: Literal["expunge"]


class MarkAllSeenAction(MailboxAction):
    """Marks unread messages up to `max_uid` as seen, except `excluded_uids`."""

    kind: Literal["mark_all_seen"]
    max_uid: int = Field(ge=1)
    excluded_uids: UidSet = Field(default_factory=list)
    flagged_only: bool = False
    important_only: bool = Field(default=False, description="Only on servers with labels.")
    archived_only: bool = Field(
        default=False, description="Leaves out the Inbox's messages. Only on servers with labels."
    )


class CreateMailboxAction(ApiModel):
    kind: Literal["create_mailbox"]
    name: MailboxPath


Action = Annotated[
    SetSeenAction
    | SetFlaggedAction
    | SetLabelAction
    | TransferAction
    | ExpungeAction
    | MarkAllSeenAction
    | CreateMailboxAction,
    Field(discriminator="kind"),
]


class ActionsRequest(ApiModel):
    actions: list[Action] = Field(min_length=1, max_length=MAX_ACTIONS_PER_REQUEST)


class ActionResult(ApiModel):
    error: ErrorResponse | None = None
    destination_uid_validity: int | None = None
    destination_uids: dict[str, str] | None = Field(
        default=None, description="Source UID to destination UID, when COPYUID can be trusted."
    )
    affected_uids: list[str] | None = Field(
        default=None, description="For mark_all_seen: the UID set that was changed."
    )
    created_path: str | None = None


class ActionsResponse(ApiModel):
    results: list[ActionResult] = Field(description="One per action, in request order.")
