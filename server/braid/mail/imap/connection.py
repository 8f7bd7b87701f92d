"""A logged-in IMAP connection and the commands that several operations share."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from imapclient.exceptions import ProtocolError
from imapclient.response_parser import parse_response

from braid.errors import ErrorCode, GatewayError
from braid.mail.errors import ConnectionFailedError
from braid.mail.imap.client import ResponseRecord, StreamImapClient, quote_mailbox
from braid.mail.imap.errors import create_refusal_error, is_unexplained_refusal
from braid.mail.imap.fetch_parser import FetchItems, parse_fetch_records
from braid.mail.imap.uid_set import format_uid_batches
from braid.mail.stream import MailStream
from braid.models.account import Capabilities
from braid.models.sync import MailboxRole
from braid.providers import Provider

_RESPONSE_CACHE_SIZE = 1024
_MAX_CACHED_RESPONSE_BYTES = 256


@dataclass(frozen=True)
class MailboxState:
    uid_validity: int
    uid_next: int
    message_count: int
    # None without CONDSTORE.
    highest_modseq: int | None


class ImapConnection:
    def __init__(
        self, stream: MailStream, client: StreamImapClient, provider: Provider | None
    ) -> None:
        self.stream = stream
        self.client = client
        self.provider = provider
        self.has_responded = False
        self.selected_path: str | None = None
        # Set by each mailbox listing.
        self.role_paths: dict[MailboxRole, str] | None = None
        # Every refresh repeats the LIST and STATUS responses of the unchanged mailboxes.
        self._parse_cached_records = lru_cache(_RESPONSE_CACHE_SIZE)(_parse_records)
        self._capabilities = {name.decode("ascii", "replace") for name in client.capabilities()}
        self.has_labels = self.has_capability("X-GM-EXT-1")

    def begin_operation(self) -> None:
        self.stream.begin_operation()
        self.has_responded = False

    def end_operation(self) -> None:
        self.client.discard_responses()
        self.stream.end_operation()

    def close(self) -> None:
        self.stream.close()

    def has_capability(self, name: str) -> bool:
        return name in self._capabilities

    def get_capabilities(self) -> Capabilities:
        return Capabilities(
            has_server_mailboxes=True,
            has_labels=self.has_labels,
            has_priority=self.has_labels,
            has_server_search=True,
        )

    def parse_response(self, records: list[ResponseRecord]) -> Any:
        """Parses one LIST or STATUS response."""
        is_short = isinstance(records[0], bytes) and len(records[0]) <= _MAX_CACHED_RESPONSE_BYTES
        return self._parse_cached_records(tuple(records)) if is_short else _parse_records(records)

    def run_commands(self, *commands: str) -> None:
        """Runs `commands` in one round trip and raises for the first that the server refused."""
        if refusals := self.client.send_commands(commands):
            raise create_refusal_error(refusals[0], self.stream.host)
        self.has_responded = True

    def run_optional_commands(
        self, *commands: str, while_waiting: Callable[[], None] | None = None
    ) -> bool:
        """Returns whether all succeeded. Raises only for throttling and a failed connection."""
        refusals = self.client.send_commands(commands, while_waiting)
        for refusal in refusals:
            error = create_refusal_error(refusal, self.stream.host)
            if error.code == ErrorCode.RATE_LIMITED or isinstance(error, ConnectionFailedError):
                raise error
        return not refusals

    def select_mailbox(
        self,
        path: str,
        *,
        is_writable: bool = False,
        uid_validity: int | None = None,
        read_commands: Sequence[str] = (),
    ) -> MailboxState:
        """Raises UID_VALIDITY_CHANGED unless the mailbox has `uid_validity`, where given.

        `read_commands` share the round trip. They run before that check, so must change nothing.
        """
        command = f"{'SELECT' if is_writable else 'EXAMINE'} {quote_mailbox(path)}"
        if self.has_capability("CONDSTORE"):
            command += " (CONDSTORE)"
        self.client.discard_responses()
        self.selected_path = None
        try:
            self.run_commands(command, *read_commands)
        except GatewayError as error:
            if self.client.pop_response_line("UIDVALIDITY"):
                # The server refused only one of `read_commands`.
                self.selected_path = path
            # Few servers say in a response code that the mailbox does not exist.
            elif is_unexplained_refusal(error) and not self._is_selectable(path):
                raise GatewayError(ErrorCode.MAILBOX_NOT_FOUND, "No such mailbox.") from error
            raise
        self.selected_path = path
        state = self._read_mailbox_state()
        if uid_validity is not None and uid_validity != state.uid_validity:
            raise GatewayError(
                ErrorCode.UID_VALIDITY_CHANGED,
                f"uidValidity is {state.uid_validity}, not {uid_validity}.",
            )
        return state

    def prepare_for_status(self) -> list[str]:
        """Returns the commands to send before STATUS, which is stale for the selected mailbox."""
        if self.selected_path is None:
            return []
        if not self.has_capability("UNSELECT"):
            self.run_commands("NOOP")
            return []
        self.selected_path = None
        return ["UNSELECT"]

    def search_uids(self, criteria: Sequence[object], charset: str | None = None) -> list[int]:
        """Returns the matches in ascending order. A message marked \\Deleted never matches."""
        uids = set(self.client.search(["UNDELETED", *criteria], charset))
        # RFC 9738, Yahoo: the server stops after its limit and names the last UID that it read.
        last_uid = None
        while limit_code := self.client.pop_response_line("MESSAGELIMIT"):
            previous_uid, last_uid = last_uid, int(limit_code.split()[-1])
            if last_uid <= 1 or (previous_uid is not None and last_uid >= previous_uid):
                break
            remaining_range = ["UID", f"1:{last_uid - 1}"]
            uids.update(self.client.search(["UNDELETED", *remaining_range, *criteria], charset))
        return sorted(uids)

    def find_existing_uids(self, uids: set[int]) -> set[int]:
        return uids.intersection(self.search_uids(["UID", f"{min(uids)}:{max(uids)}"]))

    def fetch_items(self, uids: Iterable[int], items: str) -> dict[int, FetchItems]:
        """Raises unless the response is complete, so a UID that is absent no longer exists."""
        requested_uids = set(uids)
        batches = format_uid_batches(requested_uids)
        self.client.pop_responses("FETCH")
        self.run_commands(*(f"UID FETCH {batch} ({items})" for batch in batches))
        return self._read_fetch_responses(requested_uids)

    def select_and_fetch_items(
        self, path: str, uid_validity: int, uid: int, items: str
    ) -> FetchItems | None:
        """Takes one round trip. Returns None if the message no longer exists."""
        self.select_mailbox(
            path, uid_validity=uid_validity, read_commands=[f"UID FETCH {uid} ({items})"]
        )
        return self._read_fetch_responses({uid}).get(uid)

    def fetch_changed_items(self, uids: set[int], items: str, modseq: int) -> dict[int, FetchItems]:
        self.client.pop_responses("FETCH")
        self.run_commands(f"UID FETCH {min(uids)}:{max(uids)} ({items}) (CHANGEDSINCE {modseq})")
        return self._read_fetch_responses(uids)

    def fetch_readable_items(
        self,
        uids_by_items: Mapping[str, list[int]],
        while_waiting: Callable[[], None] | None = None,
    ) -> dict[int, FetchItems]:
        """Omits each message that the server cannot read or describes with invalid syntax."""
        requests = [(uid, items) for items, uids in uids_by_items.items() for uid in uids]
        is_complete = self.run_optional_commands(
            *(
                f"UID FETCH {batch} ({items})"
                for items, uids in uids_by_items.items()
                for batch in format_uid_batches(uids)
            ),
            while_waiting=while_waiting,
        )
        requested_uids = {uid for uid, _ in requests}
        messages = self._read_valid_responses(requested_uids)
        if not is_complete and len(requests) > 1:
            # Some servers abandon a command at the first message that they cannot read.
            self.run_optional_commands(
                *(f"UID FETCH {uid} ({items})" for uid, items in requests if uid not in messages)
            )
            messages = self._read_valid_responses(requested_uids) | messages
        return messages

    def _read_valid_responses(self, uids: set[int]) -> dict[int, FetchItems]:
        messages: dict[int, FetchItems] = {}
        for records in self.client.pop_grouped_responses("FETCH"):
            try:
                parsed_messages = _parse_fetch_records(records, uids)
            except (ProtocolError, RecursionError):
                continue
            for uid, items in parsed_messages.items():
                messages.setdefault(uid, {}).update(items)
        return messages

    def _read_fetch_responses(self, uids: set[int]) -> dict[int, FetchItems]:
        return _parse_fetch_records(self.client.pop_responses("FETCH"), uids)

    def _is_selectable(self, path: str) -> bool:
        return any(
            name == path and b"\\noselect" not in map(bytes.lower, attributes)
            for attributes, _, name in self.client.list_folders(pattern=path)
        )

    def _read_mailbox_state(self) -> MailboxState:
        def pop_number(name: str) -> int:
            return int(self.client.pop_response_line(name) or 0)

        return MailboxState(
            uid_validity=pop_number("UIDVALIDITY"),
            message_count=pop_number("EXISTS"),
            highest_modseq=pop_number("HIGHESTMODSEQ") or None,
            # NetEase omits UIDNEXT.
            uid_next=pop_number("UIDNEXT") or max(self.client.search("UID *"), default=0) + 1,
        )


def _parse_records(records: Any) -> Any:
    # The parser's annotations allow neither literals as input nor indexing of its output.
    return parse_response(list(records))


def _parse_fetch_records(records: list[ResponseRecord], uids: set[int]) -> dict[int, FetchItems]:
    return {uid: items for uid, items in parse_fetch_records(records).items() if uid in uids}
