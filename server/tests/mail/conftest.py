from contextlib import ExitStack, closing

import pytest

from braid.providers import KNOWN_PROVIDERS
from tests.mail.scripted_server import INBOX_STATE, ScriptedServer
from tests.support.backend_client import BackendClient, create_backend
from tests.support.gateway_requests import build_account, build_server


@pytest.fixture
def imap_server():
    with closing(ScriptedServer("IMAP")) as server:
        server.set_capabilities("UIDPLUS MOVE")
        server.add_rule("EXAMINE|SELECT", *INBOX_STATE)
        server.add_rule("UID SEARCH", "* SEARCH 1 2")
        yield server


@pytest.fixture
def pop_server():
    with closing(ScriptedServer("POP")) as server:
        server.add_rule("UIDL", "+OK", "1 first", "2 second", ".")
        server.add_rule("LIST", "+OK", "1 50", "2 50", ".")
        server.add_rule("CAPA", "-ERR Unknown command")
        server.add_rule("TOP|RETR", "+OK", "Subject: Hello", "", "Text", ".")
        yield server


@pytest.fixture
def connect_client():
    """Returns a client whose `host`, which selects the provider, resolves to `server`."""
    with ExitStack() as stack:

        def connect(
            server, host="mail.test", security="NONE", timeout_seconds=20, budget=None, **fields
        ):
            protocol = "IMAP" if server.is_imap else "POP"
            backend = create_backend(protocol, None, KNOWN_PROVIDERS, timeout_seconds, budget)
            stack.callback(backend.close)
            incoming = build_server(host, server.port, security)
            return BackendClient(
                backend, build_account(protocol=protocol, incoming=incoming, **fields)
            )

        yield connect
