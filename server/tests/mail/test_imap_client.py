"""Each reliance on IMAPClient's and imaplib's internals, so that an upgrade fails here first."""

import socket
import tracemalloc
from contextlib import closing

import pytest

from braid.mail.imap.client import PIPELINE_WINDOW_BYTES, StreamImapClient
from braid.mail.stream import MailStream, create_response_budget
from tests.mail.scripted_server import format_literal


@pytest.fixture
def client(imap_server):
    connection = socket.create_connection(("127.0.0.1", imap_server.port))
    with closing(
        MailStream(connection, "unresolvable.test", 20, create_response_budget())
    ) as stream:
        client = StreamImapClient(stream)
        client.login("user", "inert")
        client.capabilities()
        client.allow_mailbox_commands()
        yield client


def test_client_uses_the_given_stream(client, imap_server):
    client.noop()
    assert imap_server.find_commands("NOOP") == ["NOOP"]


def test_capabilities_come_from_the_greeting(client, imap_server):
    assert imap_server.find_commands("CAPABILITY") == []


def test_every_command_is_sent_before_a_response_is_read(client, imap_server):
    imap_server.add_rule("NOOP", "* OK [ALERT] Received")
    alerts = []
    client.send_commands(["NOOP", "NOOP"], lambda: alerts.extend(client.pop_responses("ALERT")))
    assert (alerts, len(client.pop_responses("ALERT"))) == ([], 2)


def test_refusals_are_returned_in_order(client, imap_server):
    imap_server.add_rule("CREATE", "NO First")
    imap_server.add_rule("DELETE", "BAD Second")
    assert client.send_commands(["CREATE a", "NOOP", "DELETE a"]) == ["First", "Second"]


def test_refusal_in_an_earlier_pipeline_window_is_kept(client, imap_server):
    imap_server.add_rule("CREATE", "NO Too long")
    assert client.send_commands([f"CREATE {'a' * PIPELINE_WINDOW_BYTES}", "NOOP"]) == ["Too long"]


def test_response_with_a_literal_is_one_group(client, imap_server):
    imap_server.add_rule("LIST", f"* LIST () NIL {format_literal('a')}", "* LIST () NIL b")
    client.send_commands(['LIST "" *'])
    assert client.pop_grouped_responses("LIST") == [[(b"() NIL {1}", b"a"), b""], [b"() NIL b"]]


def test_discarded_responses_are_not_returned(client):
    client.send_commands(["EXAMINE INBOX"])
    client.discard_responses()
    assert client.pop_responses("EXISTS") == []


def test_discarded_responses_free_their_memory(client, imap_server):
    long_text = "a" * 2**22
    imap_server.add_rule("NOOP", f"* OK {long_text}", f"OK {long_text}")
    tracemalloc.start()
    client.send_commands(["NOOP"])
    client.discard_responses()
    allocated_bytes, _ = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert allocated_bytes < len(long_text)


def test_library_command_works_after_a_read_only_selection(client, imap_server):
    imap_server.add_rule("EXAMINE", "OK [READ-ONLY] Done")
    client.send_commands(["EXAMINE INBOX"])
    assert client.search() == [1, 2]
