"""Fills the demo accounts from the files in fixtures/mail/."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import cycle
from uuid import uuid4
from zlib import crc32

from braid.clock import Clock, get_current_time
from dev.gateway.demo_accounts import DEMO_ACCOUNTS
from dev.gateway.fixtures.specs import IncomingSpec, ThreadSpec, read_fixture_file
from dev.gateway.fixtures.threads import FixtureMessage, build_thread
from dev.gateway.mail.account import StoredMessage
from dev.gateway.mail.store import MailStore, receive_message

# Building takes about a second, so a reset within this time reuses the messages.
REBUILD_INTERVAL = timedelta(minutes=10)


@dataclass(frozen=True)
class Delivery:
    account_email: str
    mailbox_paths: list[str]
    message: FixtureMessage


class DemoMail:
    def __init__(self, store: MailStore, images_url: str, clock: Clock = get_current_time) -> None:
        self._store = store
        self._images_url = images_url
        self._clock = clock
        self._built_at: datetime | None = None
        self._deliveries: list[Delivery] = []
        self._incoming = cycle(read_fixture_file("mail/incoming.yaml", list[IncomingSpec]))

    def reset_accounts(self) -> None:
        with self._store.lock:
            now = self._clock()
            if self._built_at is None or now - self._built_at > REBUILD_INTERVAL:
                self._built_at, self._deliveries = now, self._build_deliveries(now)
            self._incoming = cycle(read_fixture_file("mail/incoming.yaml", list[IncomingSpec]))
            for account in DEMO_ACCOUNTS:
                self._store.create_account(account.email, account.kind)
            for delivery in self._deliveries:
                self._deliver_message(delivery)

    def deliver_next_message(self) -> None:
        with self._store.lock:
            incoming = next(self._incoming)
            spec = incoming.message.model_copy(update={"unread": True})
            thread = ThreadSpec(subject=incoming.subject, messages=[spec])
            [message] = build_thread(
                thread, uuid4().hex, incoming.account, self._clock(), self._images_url
            )
            self._deliver_message(Delivery(incoming.account, ["INBOX"], message))

    def _build_deliveries(self, now: datetime) -> list[Delivery]:
        """Returns the oldest first, so that UIDs ascend with the date."""
        deliveries = []
        for account in DEMO_ACCOUNTS:
            threads = read_fixture_file(f"mail/{account.short_name.lower()}.yaml", list[ThreadSpec])
            for index, thread in enumerate(threads):
                thread_id = f"{account.short_name.lower()}-{index}"
                for message in build_thread(
                    thread, thread_id, account.email, now, self._images_url
                ):
                    is_sent = message.spec.sender == "me" and thread.mailboxes != ["Drafts"]
                    paths = ["Sent"] if is_sent else thread.mailboxes
                    deliveries.append(Delivery(account.email, paths, message))
                    if thread.also_delivered_to:
                        deliveries.append(Delivery(thread.also_delivered_to, ["INBOX"], message))
        return sorted(deliveries, key=lambda delivery: delivery.message.date)

    def _deliver_message(self, delivery: Delivery) -> None:
        account = self._store.accounts[delivery.account_email]
        message, spec = delivery.message, delivery.message.spec
        if spec.sender == "me":
            stored = StoredMessage(message.raw_message, message.date)
        else:
            stored = receive_message(
                account, message.raw_message, message.date, message.sender.domain, spec.dmarc
            )
        stored.seen, stored.flagged = not spec.unread, spec.starred
        # A restart keeps the id, so that the app does not store a POP message a second time.
        stored.stable_id = str(crc32(message.message_id.encode()))
        for path in delivery.mailbox_paths:
            account.add_message(stored, account.create_mailbox(path))
