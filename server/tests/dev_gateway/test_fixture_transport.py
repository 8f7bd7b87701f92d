import pytest

from braid.errors import ErrorCode, GatewayError
from braid.models.account import MailAccount, ServerSettings
from dev.gateway.demo_accounts import DEMO_PASSWORD
from dev.gateway.mail.backend import FixtureTransport
from dev.gateway.mail.store import MailStore

SENDER = "sender@example.test"
RAW_MESSAGE = b"Subject: Hello\r\n\r\nBody\r\n"
SERVER = ServerSettings(host="mail.example.test", port=465, security="SSL")
LOGIN = MailAccount(
    protocol="IMAP",
    incoming=SERVER,
    outgoing=SERVER,
    username=SENDER,
    auth_type="PASSWORD",
    secret=DEMO_PASSWORD,
)


@pytest.fixture
def store():
    store = MailStore()
    store.create_account(SENDER, "labels")
    return store


async def test_mail_to_a_fixture_account_arrives(store):
    recipient = store.create_account("recipient@example.test", "pop")

    await FixtureTransport(store).send_message(LOGIN, SENDER, [recipient.email], RAW_MESSAGE)

    [message] = recipient.get_mailbox("INBOX").messages.values()
    assert message.raw_message.endswith(RAW_MESSAGE)


async def test_provider_with_labels_saves_a_sent_copy(store):
    await FixtureTransport(store).send_message(LOGIN, SENDER, ["other@example.test"], RAW_MESSAGE)

    assert len(store.accounts[SENDER].get_mailbox("Sent").messages) == 1


async def test_mail_to_a_real_domain_is_refused(store):
    with pytest.raises(GatewayError) as failure:
        await FixtureTransport(store).send_message(LOGIN, SENDER, ["a@example.com"], RAW_MESSAGE)

    assert failure.value.code is ErrorCode.RECIPIENTS_REFUSED


async def test_login_at_an_unknown_host_fails():
    transport = FixtureTransport(MailStore(is_known_host=lambda _host: False))

    with pytest.raises(GatewayError) as failure:
        await transport.verify_login(LOGIN)

    assert failure.value.code is ErrorCode.HOST_NOT_FOUND
