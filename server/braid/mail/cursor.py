"""What IMAP and POP sync cursors have in common."""

import hashlib
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Self

from pydantic import AwareDatetime, BaseModel, ValidationError

# Arrival times have a resolution of one second.
ARRIVAL_RESOLUTION = timedelta(seconds=1)


class SyncCursor(BaseModel):
    """Records what the caller knows once it has applied a response."""

    known_digest: str
    synced_since: AwareDatetime | None

    @classmethod
    def parse_cursor(cls, text: str | None) -> Self | None:
        """Returns None for a missing or foreign cursor, which makes the sync compare everything."""
        try:
            return cls.model_validate_json(text or "")
        except ValidationError:
            return None

    def covers_request(self, known_digest: str, since: datetime | None) -> bool:
        """Whether only messages added after this cursor can be unknown within `since`."""
        if known_digest != self.known_digest:
            return False
        return self.synced_since is None or (since is not None and since >= self.synced_since)


def hash_uids(uids: Iterable[int] | Iterable[str]) -> str:
    return hashlib.blake2b(repr(sorted(uids)).encode(), digest_size=12).hexdigest()


def get_synced_since(
    since: datetime | None, remaining_arrivals: Iterable[datetime]
) -> datetime | None:
    """Returns the earliest time, not before `since`, that is later than every unknown message."""
    bounds = [arrival + ARRIVAL_RESOLUTION for arrival in remaining_arrivals]
    return max([*bounds, since] if since else bounds, default=None)
