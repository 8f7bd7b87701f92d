import pytest

from braid.byte_budget import ByteBudget
from braid.mail.stream import MAX_UNRESERVED_BYTES
from tests.support.error_codes import expect_error_code

HOST = "mail.test"
HOST_BYTES = 2 * MAX_UNRESERVED_BYTES
# Needs about half of one host's share.
LONG_TEXT = "a" * (2 * MAX_UNRESERVED_BYTES)


@pytest.fixture
def budget():
    return ByteBudget(max_bytes=2 * HOST_BYTES, max_bytes_per_owner=HOST_BYTES)


@pytest.fixture
def client(connect_client, imap_server, budget):
    return connect_client(imap_server, HOST, budget=budget)


@pytest.fixture
def long_listing(imap_server):
    imap_server.add_rule("LIST", f"* OK {LONG_TEXT}")


def exhaust_budget(budget):
    assert all(budget.reserve_bytes(host, HOST_BYTES) for host in ("a.test", "b.test"))


def is_host_share_free(budget):
    return budget.reserve_bytes(HOST, HOST_BYTES)


def test_large_response_is_refused_when_the_total_is_reserved(client, budget, long_listing):
    exhaust_budget(budget)
    with expect_error_code("service_unavailable"):
        client.list_mailboxes()


def test_small_response_needs_no_reservation(client, budget):
    exhaust_budget(budget)
    assert "INBOX" in client.list_mailboxes()


def test_host_cannot_exceed_its_share(client, budget, long_listing):
    budget.reserve_bytes(HOST, HOST_BYTES)
    with expect_error_code("service_unavailable"):
        client.list_mailboxes()


def test_one_host_does_not_block_another(client, budget, long_listing):
    budget.reserve_bytes("other.test", HOST_BYTES)
    assert "INBOX" in client.list_mailboxes()


def test_completed_operation_releases_its_bytes(client, budget, long_listing):
    client.list_mailboxes()
    assert is_host_share_free(budget)


def test_refused_operation_releases_its_bytes(client, budget, imap_server):
    imap_server.add_rule("LIST", f"* OK {LONG_TEXT * 2}")
    with expect_error_code("service_unavailable"):
        client.list_mailboxes()
    assert is_host_share_free(budget)


def test_failed_login_releases_its_bytes(client, budget, imap_server):
    imap_server.add_rule("LOGIN", f"NO {LONG_TEXT}")
    with expect_error_code("auth_failed"):
        client.verify_login()
    assert is_host_share_free(budget)


def test_idle_connection_keeps_its_greeting_reserved(client, budget, imap_server):
    imap_server.greeting += LONG_TEXT
    client.verify_login()
    assert not is_host_share_free(budget)


def test_pop_listing_stays_reserved_until_the_session_closes(connect_client, pop_server, budget):
    pop_server.add_rule("UIDL", "+OK", f"1 {LONG_TEXT}", ".")
    client = connect_client(pop_server, HOST, budget=budget)
    client.verify_login()
    was_free = is_host_share_free(budget)
    client.backend.close()
    assert (was_free, is_host_share_free(budget)) == (False, True)
