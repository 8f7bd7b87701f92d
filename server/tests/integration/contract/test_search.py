import pytest
from imapclient import FLAGGED, SEEN

from tests.support.backend_client import get_subjects

PROTOCOLS = ["IMAP"]


@pytest.fixture(autouse=True)
def _deliver_messages(other_client):
    other_client.deliver_message("invoice", text='100% "paid" (a*b)', age_days=400, attachment=b"x")
    other_client.deliver_message("Grüße", text="東京で会いましょう", flags=[SEEN, FLAGGED])
    headers = {"From": "zed@other.test", "Cc": "cat@x.test", "Message-ID": "<id@x.test>"}
    other_client.deliver_message("lunch", flags=[SEEN], headers=headers)


@pytest.mark.parametrize(
    ("criteria", "expected_subjects"),
    [
        ({}, ["lunch", "Grüße", "invoice"]),
        ({"text": ["PAID"]}, ["invoice"]),
        ({"text": ["100%", '"paid"', "(a*b)"]}, ["invoice"]),
        ({"text": ["東京"], "subject": ["grüße"]}, ["Grüße"]),
        ({"text": ["paid", "東京"]}, []),
        ({"text": ["x OR ALL"]}, []),
        ({"sender": ["zed"]}, ["lunch"]),
        ({"recipient": ["cat@x.test"]}, ["lunch"]),
        ({"message_id_header": "id@x.test"}, ["lunch"]),
        ({"unread": True}, ["invoice"]),
        ({"flagged": True}, ["Grüße"]),
        ({"has_attachment": True}, ["invoice"]),
    ],
)
def test_search_returns_the_matches(client, criteria, expected_subjects):
    assert get_subjects(client.search_messages(**criteria)) == expected_subjects


def test_next_page_continues_below_the_last_uid(client):
    first_page = client.search_messages(limit=2)
    last_page = client.search_messages(limit=2, before_uid=first_page.next_before_uid)
    assert (get_subjects(last_page), last_page.next_before_uid) == (["invoice"], None)
