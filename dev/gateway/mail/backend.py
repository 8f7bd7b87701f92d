"""The MailBackend and MailTransport of the in-memory mail server."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from braid.clock import Clock, get_current_time
from braid.errors import ErrorCode, GatewayError
from braid.mime.message import extract_attachment, parse_message_body
from braid.models.account import Capabilities, MailAccount
from braid.models.actions import Action, ActionResult
from braid.models.message import AttachmentQuery, MessageBody, MessageLocation, MessageQuery
from braid.models.outgoing import AppendRequest, AppendResponse
from braid.models.search import SearchRequest, SearchResponse
from braid.models.sync import MailboxFailure, SyncRequest, SyncResponse
from braid.providers import ProviderTable
from dev.gateway.mail.account import StoredMessage
from dev.gateway.mail.actions import apply_action
from dev.gateway.mail.search import matches_criteria
from dev.gateway.mail.store import MailStore, receive_message
from dev.gateway.mail.sync import build_summary, describe_mailbox, sync_mailbox


@dataclass(frozen=True)
class FixtureBackend:
    store: MailStore
    providers: ProviderTable
    clock: Clock = get_current_time

    def verify_login(self, account: MailAccount) -> Capabilities:
        with self.store.open_account(account) as fixture:
            return fixture.capabilities

    def sync_mailboxes(self, account: MailAccount, request: SyncRequest) -> SyncResponse:
        provider = self.providers.find_by_host(account.incoming.host)
        with self.store.open_account(account) as fixture:
            mailboxes = [describe_mailbox(fixture, item) for item in fixture.mailboxes.values()]
            response = SyncResponse(
                capabilities=fixture.capabilities,
                mailbox_list=mailboxes if request.include_mailbox_list else None,
                changes=[],
            )
            for mailbox_request in request.mailboxes:
                try:
                    response.changes.append(sync_mailbox(fixture, mailbox_request, provider))
                except GatewayError as error:
                    failure = MailboxFailure(path=mailbox_request.path, error=error.response)
                    response.failures.append(failure)
            return response

    def fetch_message(self, account: MailAccount, query: MessageQuery) -> MessageBody:
        return parse_message_body(
            self._get_raw_message(account, query),
            include_attachment_content=query.include_attachment_content,
        )

    def stream_attachment(self, account: MailAccount, query: AttachmentQuery) -> Iterator[bytes]:
        yield extract_attachment(self._get_raw_message(account, query), query.part_id)

    def apply_actions(self, account: MailAccount, actions: Sequence[Action]) -> list[ActionResult]:
        results = []
        with self.store.open_account(account) as fixture:
            for action in actions:
                try:
                    results.append(apply_action(fixture, action))
                except GatewayError as error:
                    results.append(ActionResult(error=error.response))
        return results

    def append_message(
        self, account: MailAccount, request: AppendRequest, raw_message: bytes
    ) -> AppendResponse:
        with self.store.open_account(account) as fixture:
            fixture.require_server_mailboxes()
            mailbox = fixture.get_mailbox(request.mailbox)
            if request.skip_if_present:
                for uid, stored in mailbox.messages.items():
                    if stored.outline.headers.message_id == request.message.message_id_header:
                        return AppendResponse(uid_validity=fixture.uid_validity, uid=str(uid))
            uid = fixture.add_message(StoredMessage(raw_message, self.clock(), seen=True), mailbox)
            return AppendResponse(uid_validity=fixture.uid_validity, uid=str(uid))

    def search_messages(self, account: MailAccount, request: SearchRequest) -> SearchResponse:
        provider = self.providers.find_by_host(account.incoming.host)
        with self.store.open_account(account) as fixture:
            fixture.require_server_mailboxes()
            mailbox = fixture.get_mailbox(request.mailbox)
            uids = [
                uid
                for uid, message in reversed(mailbox.messages.items())
                if uid < (request.before_uid or mailbox.next_uid)
                and matches_criteria(message, request.criteria)
            ]
            page = uids[: request.limit]
            return SearchResponse(
                uid_validity=fixture.uid_validity,
                messages=[
                    build_summary(fixture, uid, mailbox.messages[uid], provider) for uid in page
                ],
                next_before_uid=page[-1] if len(uids) > len(page) else None,
            )

    def close(self) -> None:
        """There are no connections to close."""

    def _get_raw_message(self, account: MailAccount, location: MessageLocation) -> bytes:
        with self.store.open_account(account) as fixture:
            mailbox = fixture.get_mailbox(location.mailbox, location.uid_validity)
            for message in fixture.select_messages(mailbox, [location.uid]).values():
                return message.raw_message
        raise GatewayError(ErrorCode.MESSAGE_NOT_FOUND, "The message does not exist.")


@dataclass(frozen=True)
class FixtureTransport:
    """Delivers to fixture accounts, discards other mail to .test, and refuses the rest."""

    store: MailStore
    clock: Clock = get_current_time

    async def verify_login(self, account: MailAccount) -> None:
        with self.store.open_account(account, is_outgoing=True):
            pass

    async def send_message(
        self, account: MailAccount, sender: str, recipients: Sequence[str], raw_message: bytes
    ) -> list[str]:
        with self.store.open_account(account, is_outgoing=True) as fixture:
            refused = [address for address in recipients if not address.lower().endswith(".test")]
            if len(refused) == len(recipients):
                raise GatewayError(
                    ErrorCode.RECIPIENTS_REFUSED,
                    "Fixture accounts send only to addresses under .test.",
                    refused_recipients=refused,
                )
            sender_domain = sender.rpartition("@")[2]
            for address in recipients:
                if recipient := self.store.accounts.get(address.lower()):
                    message = receive_message(recipient, raw_message, self.clock(), sender_domain)
                    recipient.add_message(message, recipient.get_mailbox("INBOX"))
            # Like Gmail, the provider with labels saves its own Sent copy.
            if fixture.has_labels:
                sent_copy = StoredMessage(raw_message, self.clock(), seen=True)
                fixture.add_message(sent_copy, fixture.get_mailbox("Sent"))
            return refused
