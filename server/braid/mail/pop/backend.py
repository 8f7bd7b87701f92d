"""The MailBackend for POP accounts."""

import poplib
import ssl
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from functools import partial
from typing import TypeVar

from braid.byte_budget import ByteBudget
from braid.errors import ErrorCode, ErrorResponse, GatewayError
from braid.mail.errors import ConnectionFailedError, create_message_not_found_error
from braid.mail.opener import StreamOpener
from braid.mail.pool import ConnectionPool, PoolLimits
from braid.mail.pop.session import PopSession, create_refusal_error
from braid.mail.pop.sync import INBOX, MAILBOX_NOT_FOUND, POP_CAPABILITIES, sync_mailboxes
from braid.mime.limits import MAX_MESSAGE_BYTES, check_size
from braid.mime.message import extract_attachment, parse_message_body
from braid.models.account import Capabilities, MailAccount
from braid.models.actions import Action, ActionResult, ExpungeAction
from braid.models.message import AttachmentQuery, MessageBody, MessageLocation, MessageQuery
from braid.models.outgoing import AppendRequest, AppendResponse
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import SyncRequest, SyncResponse
from braid.network.guard import GuardedConnector
from braid.providers import ProviderTable

# A session locks the mailbox, so it is kept only to bridge consecutive downloads.
IDLE_SECONDS = 3

ResultT = TypeVar("ResultT")


class PopBackend:
    def __init__(
        self,
        connector: GuardedConnector,
        tls_context: ssl.SSLContext,
        providers: ProviderTable,
        response_budget: ByteBudget,
        *,
        timeout_seconds: float = 20,
    ) -> None:
        self._opener = StreamOpener(connector, tls_context, timeout_seconds, response_budget)
        self._providers = providers
        limits = PoolLimits(idle_seconds=IDLE_SECONDS, wait_seconds=timeout_seconds)
        self._pool = ConnectionPool(self._open_session, lambda account: 1, limits)

    def verify_login(self, account: MailAccount) -> Capabilities:
        # Listing refuses a server without UIDL, on which messages have no identity.
        self._run(account, lambda session: session.message_numbers)
        return POP_CAPABILITIES

    def sync_mailboxes(self, account: MailAccount, request: SyncRequest) -> SyncResponse:
        provider = self._providers.find_by_host(account.incoming.host)
        return self._run(account, partial(sync_mailboxes, request=request, provider=provider))

    def fetch_message(self, account: MailAccount, query: MessageQuery) -> MessageBody:
        return parse_message_body(
            self._fetch_raw_message(account, query),
            include_attachment_content=query.include_attachment_content,
        )

    def stream_attachment(self, account: MailAccount, query: AttachmentQuery) -> Iterator[bytes]:
        # POP can transfer only whole messages.
        yield extract_attachment(self._fetch_raw_message(account, query), query.part_id)

    def apply_actions(self, account: MailAccount, actions: Sequence[Action]) -> list[ActionResult]:
        errors = [_find_action_error(action) for action in actions]
        uidls = {
            uidl
            for action in actions
            if isinstance(action, ExpungeAction) and action.mailbox == INBOX
            for uidl in action.uids
        }
        delete_error = self._run(account, partial(_delete_messages, uidls=uidls)) if uidls else None
        return [ActionResult(error=error or delete_error) for error in errors]

    def append_message(
        self, account: MailAccount, request: AppendRequest, raw_message: bytes
    ) -> AppendResponse:
        raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "POP cannot store messages.")

    def search_messages(self, account: MailAccount, request: SearchRequest) -> SearchResponse:
        raise GatewayError(ErrorCode.OPERATION_UNSUPPORTED, "POP cannot search.")

    def close(self) -> None:
        self._pool.close()

    def _fetch_raw_message(self, account: MailAccount, location: MessageLocation) -> bytes:
        if location.mailbox != INBOX:
            raise GatewayError(MAILBOX_NOT_FOUND.code, MAILBOX_NOT_FOUND.message)
        fetch_message = partial(_fetch_message, uidl=location.uid)
        # A session that is kept open does not see mail that arrived after its login.
        raw_message = self._run(account, fetch_message, needs_new_session=False)
        raw_message = raw_message or self._run(account, fetch_message)
        if raw_message is None:
            raise create_message_not_found_error()
        return raw_message

    def _run(
        self,
        account: MailAccount,
        operation: Callable[[PopSession], ResultT],
        *,
        needs_new_session: bool = True,
    ) -> ResultT:
        def run_with_translated_errors(session: PopSession) -> ResultT:
            with _translate_pop_errors():
                return operation(session)

        return self._pool.run_operation(
            account, run_with_translated_errors, needs_new_connection=needs_new_session
        )

    def _open_session(self, account: MailAccount) -> PopSession:
        with self._opener.open_stream(account.incoming) as stream, _translate_pop_errors():
            return PopSession(stream, account, self._opener.tls_context)


@contextmanager
def _translate_pop_errors() -> Iterator[None]:
    try:
        yield
    except poplib.error_proto as error:
        raise create_refusal_error(error) from None
    except (ValueError, LookupError) as error:
        raise ConnectionFailedError(
            ErrorCode.MAIL_SERVER_ERROR, "The server's response is malformed."
        ) from error


def _fetch_message(session: PopSession, uidl: str) -> bytes | None:
    number = session.message_numbers.get(uidl)
    if number is None:
        return None
    check_size("message size", session.message_sizes[number], MAX_MESSAGE_BYTES)
    return session.fetch_message(number)


def _find_action_error(action: Action) -> ErrorResponse | None:
    if not isinstance(action, ExpungeAction):
        return ErrorResponse(
            code=ErrorCode.OPERATION_UNSUPPORTED, message=f"POP does not support {action.kind}."
        )
    return None if action.mailbox == INBOX else MAILBOX_NOT_FOUND


def _delete_messages(session: PopSession, uidls: set[str]) -> ErrorResponse | None:
    numbers = [number for uidl, number in session.message_numbers.items() if uidl in uidls]
    try:
        session.delete_messages(numbers)
    except poplib.error_proto as error:
        return create_refusal_error(error).response
    return None
