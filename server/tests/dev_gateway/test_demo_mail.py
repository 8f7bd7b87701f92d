from datetime import UTC, datetime, timedelta

import pytest

from braid.mime import parse_message
from dev.gateway.demo_mail import DemoMail
from dev.gateway.mail.store import MailStore

NOW = datetime(2030, 6, 15, 9, 41, tzinfo=UTC)


@pytest.fixture(scope="module")
def store():
    return MailStore()


@pytest.fixture(scope="module")
def demo_mail(store):
    return DemoMail(store, "http://127.0.0.1/images", clock=lambda: NOW)


@pytest.fixture(autouse=True)
def reset_accounts(demo_mail):
    demo_mail.reset_accounts()


def list_inbox_messages(store):
    return [
        message
        for account in store.accounts.values()
        for message in account.get_mailbox("INBOX").messages.values()
    ]


def test_every_inbox_message_has_a_readable_body(store):
    bodies = [parse_message(item.raw_message).body_text for item in list_inbox_messages(store)]

    assert bodies
    assert all(bodies)


def test_newest_message_is_dated_just_before_now(store):
    newest_date = max(message.received_at for message in list_inbox_messages(store))

    assert NOW - timedelta(hours=1) < newest_date < NOW


def test_reset_changes_uid_validity(store, demo_mail):
    uid_validity = store.accounts["sam@rivera.test"].uid_validity

    demo_mail.reset_accounts()

    assert store.accounts["sam@rivera.test"].uid_validity != uid_validity


def test_reset_keeps_the_stable_ids(store, demo_mail):
    stable_ids = [message.stable_id for message in list_inbox_messages(store)]

    demo_mail.reset_accounts()

    assert [message.stable_id for message in list_inbox_messages(store)] == stable_ids


def test_each_delivery_adds_an_unread_message(store, demo_mail):
    earlier_messages = set(list_inbox_messages(store))

    for _ in range(5):
        demo_mail.deliver_next_message()

    new_messages = set(list_inbox_messages(store)) - earlier_messages
    assert [message.seen for message in new_messages] == [False] * 5
