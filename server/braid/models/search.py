"""Server-side search of one mailbox."""

from pydantic import Field

from braid.models.base import ApiModel, MailboxPath, ProtocolText
from braid.models.message import MessageSummary

MAX_SEARCH_TERMS = 20
MAX_SEARCH_PAGE_SIZE = 200


class SearchCriteria(ApiModel):
    """A message matches when every term and every true flag does."""

    text: list[ProtocolText] = Field(default_factory=list, max_length=MAX_SEARCH_TERMS)
    sender: list[ProtocolText] = Field(default_factory=list, max_length=MAX_SEARCH_TERMS)
    recipient: list[ProtocolText] = Field(default_factory=list, max_length=MAX_SEARCH_TERMS)
    subject: list[ProtocolText] = Field(default_factory=list, max_length=MAX_SEARCH_TERMS)
    message_id_header: ProtocolText | None = None
    unread: bool = False
    flagged: bool = False
    has_attachment: bool = False


class SearchRequest(ApiModel):
    mailbox: MailboxPath
    criteria: SearchCriteria
    before_uid: int | None = Field(default=None, ge=1, description="From the last response.")
    limit: int = Field(default=50, ge=1, le=MAX_SEARCH_PAGE_SIZE)


class SearchResponse(ApiModel):
    uid_validity: int
    messages: list[MessageSummary] = Field(description="Highest UID first.")
    next_before_uid: int | None
