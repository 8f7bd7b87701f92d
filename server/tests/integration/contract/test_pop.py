from tests.support.error_codes import expect_error_code

PROTOCOLS = ["POP"]


def test_inbox_is_the_only_mailbox(client, other_client):
    other_client.deliver_message("a")
    [inbox] = client.list_mailboxes().values()
    assert (inbox.path, inbox.message_count, inbox.unread_count) == ("INBOX", 1, 0)


def test_uidl_is_the_stable_id(client, other_client):
    other_client.deliver_message("a")
    [message] = client.sync_mailbox().messages
    assert message.stable_id == message.uid


def test_flags_are_unsupported(client):
    result = client.apply_action("set_seen", uids=["1"], value=True)
    assert result.error.code == "operation_unsupported"


def test_search_is_unsupported(client):
    with expect_error_code("operation_unsupported"):
        client.search_messages(text=["a"])


def test_append_is_unsupported(client):
    with expect_error_code("operation_unsupported"):
        client.append_message("a")


def test_download_leaves_the_message_on_the_server(client, other_client):
    other_client.deliver_message("a")
    client.fetch_message(client.sync_uids()["a"])
    client.backend.close()
    assert other_client.list_subjects() == ["a"]
