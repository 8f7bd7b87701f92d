"""Reads and changes a mail store directly, as the user's other mail program would."""

from imapclient import FLAGGED, SEEN

from braid.mime.headers import parse_headers
from dev.gateway.mail.account import StoredMessage
from tests.support.raw_messages import create_raw_message, get_past_time


class OtherClient:
    def deliver_message(self, subject, *, age_days=0, mailbox="INBOX", flags=(), **content):
        received_at = get_past_time(age_days)
        raw_message = create_raw_message(subject, received_at=received_at, **content)
        self.store_message(raw_message, received_at, mailbox, flags)


class DovecotClient(OtherClient):
    def __init__(self, imap):
        self.imap = imap

    def store_message(self, raw_message, received_at=None, mailbox="INBOX", flags=()):
        self.imap.append(mailbox, raw_message, flags, received_at)

    def list_subjects(self, mailbox="INBOX", criterion="UNDELETED"):
        self.imap.select_folder(mailbox, readonly=True)
        messages = self.imap.fetch(self.imap.search(criterion), ["BODY.PEEK[HEADER]"])
        return sorted(parse_headers(items[b"BODY[HEADER]"]).subject for items in messages.values())

    def add_flag(self, subject, flag):
        self.imap.add_flags(self._find_uids(subject), [flag])

    def remove_message(self, subject):
        uids = self._find_uids(subject)
        self.imap.delete_messages(uids)
        self.imap.expunge(uids)

    def recreate_mailbox(self, mailbox):
        self.imap.delete_folder(mailbox)
        self.imap.create_folder(mailbox)

    def _find_uids(self, subject):
        self.imap.select_folder("INBOX")
        return self.imap.search(["SUBJECT", subject])


class FixtureClient(OtherClient):
    def __init__(self, account):
        self.account = account

    def store_message(self, raw_message, received_at, mailbox="INBOX", flags=()):
        message = StoredMessage(raw_message, received_at, SEEN in flags, FLAGGED in flags)
        self.account.add_message(message, self.account.get_mailbox(mailbox))

    def list_subjects(self, mailbox="INBOX", criterion="UNDELETED"):
        return sorted(
            message.outline.headers.subject
            for message in self.account.get_mailbox(mailbox).messages.values()
            if {"UNDELETED": True, "SEEN": message.seen, "FLAGGED": message.flagged}[criterion]
        )

    def add_flag(self, subject, flag):
        setattr(self._find_message(subject), {SEEN: "seen", FLAGGED: "flagged"}[flag], True)

    def remove_message(self, subject):
        self.account.get_mailbox("INBOX").remove_message(self._find_message(subject))

    def recreate_mailbox(self, mailbox):
        self.account.get_mailbox(mailbox).messages.clear()
        self.account.uid_validity += 1

    def _find_message(self, subject):
        messages = self.account.get_mailbox("INBOX").messages.values()
        return next(item for item in messages if item.outline.headers.subject == subject)
