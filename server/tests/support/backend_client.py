"""Calls a MailBackend as the app does, remembering cursors and UIDs between syncs."""

import ssl
from collections import defaultdict
from ipaddress import ip_network

from pydantic import TypeAdapter

from braid.mail.imap.backend import ImapBackend
from braid.mail.pop.backend import PopBackend
from braid.mail.stream import create_response_budget
from braid.models.actions import Action
from braid.models.message import AttachmentQuery, MessageQuery
from braid.models.outgoing import AppendRequest, OutgoingAddress, OutgoingMessage
from braid.models.search import SearchCriteria, SearchRequest
from braid.models.sync import MailboxSyncRequest, SyncRequest
from braid.network.guard import GuardedConnector
from braid.providers import ProviderTable
from tests.support.raw_messages import NOW, create_raw_message

ACTION_ADAPTER = TypeAdapter(Action)


def create_backend(protocol, tls_context=None, providers=(), timeout_seconds=20, budget=None):
    """Returns a real backend that resolves every host to loopback."""
    connector = GuardedConnector([ip_network("127.0.0.1")], resolve_host=lambda _: ["127.0.0.1"])
    return (ImapBackend if protocol == "IMAP" else PopBackend)(
        connector,
        tls_context or ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT),
        ProviderTable(providers),
        budget or create_response_budget(),
        timeout_seconds=timeout_seconds,
    )


def get_subjects(response):
    return [message.subject for message in response.messages]


class BackendClient:
    def __init__(self, backend, account):
        self.backend = backend
        self.account = account
        self.cursors = {}
        self.uid_validities = {}
        self.known_uids = defaultdict(set)

    def verify_login(self):
        return self.backend.verify_login(self.account)

    def list_mailboxes(self):
        request = SyncRequest(mailboxes=[], include_mailbox_list=True)
        response = self.backend.sync_mailboxes(self.account, request)
        return {mailbox.path: mailbox for mailbox in response.mailbox_list}

    def request_sync(self, *paths, **options):
        mailboxes = [
            MailboxSyncRequest(
                path=path,
                cursor=self.cursors.get(path),
                known_uids=sorted(self.known_uids[path]),
                **options,
            )
            for path in paths
        ]
        request = SyncRequest(mailboxes=mailboxes, include_mailbox_list=True)
        return self.backend.sync_mailboxes(self.account, request)

    def sync_mailbox(self, path="INBOX", **options):
        response = self.request_sync(path, **options)
        assert response.failures == []
        [changes] = response.changes
        known_uids = set() if changes.is_reset else self.known_uids[path]
        new_uids = {message.uid for message in changes.messages}
        self.known_uids[path] = known_uids.difference(changes.removed_uids) | new_uids
        self.cursors[path] = changes.cursor
        self.uid_validities[path] = changes.uid_validity
        return changes

    def sync_pages(self, **options):
        pages = [self.sync_mailbox(**options)]
        while pages[-1].has_more:
            pages.append(self.sync_mailbox(**options))
        return pages

    def sync_uids(self, path="INBOX"):
        """Returns the UIDs of the new messages by subject."""
        return {item.subject: item.uid for item in self.sync_mailbox(path, limit=1000).messages}

    def build_action(self, kind, **fields):
        mailbox = fields.setdefault("mailbox", "INBOX")
        fields.setdefault("uid_validity", self.uid_validities.get(mailbox, 1))
        return ACTION_ADAPTER.validate_python({"kind": kind, **fields})

    def apply_action(self, kind, **fields):
        return self.backend.apply_actions(self.account, [self.build_action(kind, **fields)])[0]

    def fetch_message(self, uid, **fields):
        query = MessageQuery(**{**self._get_location(uid), **fields})
        return self.backend.fetch_message(self.account, query)

    def stream_attachment(self, uid, part_id):
        query = AttachmentQuery(**self._get_location(uid), part_id=part_id)
        return list(self.backend.stream_attachment(self.account, query))

    def search_messages(self, *, limit=50, before_uid=None, **criteria):
        request = SearchRequest(
            mailbox="INBOX", criteria=SearchCriteria(**criteria), limit=limit, before_uid=before_uid
        )
        return self.backend.search_messages(self.account, request)

    def append_message(self, subject, *, mailbox="Sent", is_draft=False, skip_if_present=False):
        message_id = f"{subject}@example.test"
        message = OutgoingMessage(
            message_id_header=message_id,
            date=NOW,
            sender=OutgoingAddress(email="ann@example.test"),
            to=[],
            cc=[],
            bcc=[],
            subject=subject,
            body_text="",
        )
        request = AppendRequest(
            mailbox=mailbox, message=message, is_draft=is_draft, skip_if_present=skip_if_present
        )
        raw_message = create_raw_message(subject, headers={"Message-ID": f"<{message_id}>"})
        return self.backend.append_message(self.account, request, raw_message)

    def _get_location(self, uid):
        return {"mailbox": "INBOX", "uid_validity": self.uid_validities.get("INBOX", 1), "uid": uid}
