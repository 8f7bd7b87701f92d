import email
import email.policy
import random

import pytest

from dev.mailserver.accounts import build_account
from tests.support.gateway_requests import build_send_request, post_send


@pytest.fixture
def send_request(mail_user, recipient):
    return build_send_request(
        sender={"email": mail_user.username}, to=[{"email": recipient.username}]
    )


@pytest.mark.parametrize("security", ["SSL", "STARTTLS", "NONE"])
def test_message_arrives(
    client, mail_server, mail_user, recipient, send_request, list_messages, security
):
    post_send(client, send_request, build_account(mail_server, mail_user, security=security))

    assert len(list_messages(recipient)) == 1


def test_sent_mailbox_has_one_copy_after_a_retry(
    client, account, mail_user, send_request, list_messages
):
    post_send(client, send_request, account)
    post_send(client, send_request, account)

    assert len(list_messages(mail_user, "Sent")) == 1


def test_attachment_arrives_unchanged(client, account, recipient, send_request, list_messages):
    content = random.Random(0).randbytes(3_000_000)
    send_request["message"]["attachments"] = [{"filename": "ü.jpg", "mimeType": "image/jpeg"}]

    post_send(client, send_request, account, [content])

    message = email.message_from_bytes(list_messages(recipient)[0], policy=email.policy.default)
    assert [part.get_content() for part in message.iter_attachments()] == [content]


def test_unknown_recipient_is_named(client, account, send_request):
    send_request["message"]["cc"] = [{"email": "unknown@braid.test"}]

    response = post_send(client, send_request, account)

    assert response.json()["refusedRecipients"] == ["unknown@braid.test"]


def test_submission_server_records_the_neutral_ehlo_name(
    client, account, recipient, send_request, list_messages
):
    post_send(client, send_request, account)

    first_hop = email.message_from_bytes(list_messages(recipient)[0]).get_all("Received")[-1]
    assert first_hop.startswith("from [127.0.0.1]")
