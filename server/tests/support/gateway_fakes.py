"""Fakes for the gateway's Dependencies."""

from datetime import UTC, datetime
from urllib.parse import parse_qsl

import httpx2

from braid.errors import ErrorCode, GatewayError
from braid.models.account import Capabilities
from braid.models.actions import ActionResult
from braid.models.message import MessageBody
from braid.models.outgoing import AppendResponse
from braid.models.search import SearchResponse
from braid.models.sync import SyncResponse

VALID_SECRET = "valid-secret"
CAPABILITIES = Capabilities(
    has_server_mailboxes=True, has_labels=False, has_priority=False, has_server_search=True
)


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 1, 11, tzinfo=UTC)

    def __call__(self):
        return self.now


class FakeServer:
    """Accepts VALID_SECRET. `on_login` runs first, to raise or to block."""

    def __init__(self):
        self.logins = []
        self.on_login = lambda account: None

    def log_in(self, account):
        self.logins.append(account)
        self.on_login(account)
        if account.secret != VALID_SECRET:
            raise GatewayError(ErrorCode.AUTH_FAILED, "The login was refused.")

    def fail_with(self, error):
        def raise_error(account):
            raise error

        self.on_login = raise_error

    def recover(self):
        self.on_login = lambda account: None


class FakeMailBackend(FakeServer):
    def __init__(self):
        super().__init__()
        self.appended = []
        self.attachment_chunks = [b"first ", b"second"]
        self.is_closed = False

    def verify_login(self, account):
        self.log_in(account)
        return CAPABILITIES

    def sync_mailboxes(self, account, request):
        return SyncResponse(capabilities=self.verify_login(account), mailbox_list=None, changes=[])

    def fetch_message(self, account, query):
        self.log_in(account)
        text = f"{query.mailbox} {query.uid}"
        return MessageBody(
            body_html=None, body_text=text, snippet=text, has_remote_content=False, attachments=None
        )

    def stream_attachment(self, account, query):
        self.log_in(account)
        yield from self.attachment_chunks

    def apply_actions(self, account, actions):
        self.log_in(account)
        return [ActionResult() for _ in actions]

    def append_message(self, account, request, raw_message):
        self.log_in(account)
        self.appended.append((request, raw_message))
        return AppendResponse(uid_validity=1, uid=str(len(self.appended)))

    def search_messages(self, account, request):
        self.log_in(account)
        return SearchResponse(uid_validity=1, messages=[], next_before_uid=None)

    def close(self):
        self.is_closed = True


class FakeMailTransport(FakeServer):
    def __init__(self):
        super().__init__()
        self.sent = []
        self.refused_recipients = []

    async def verify_login(self, account):
        self.log_in(account)

    async def send_message(self, account, sender, recipients, raw_message):
        self.log_in(account)
        self.sent.append((list(recipients), raw_message))
        return self.refused_recipients


class FakeLookupSource:
    """`responses` maps a DNS name or a URL to a result, or to an exception to raise."""

    def __init__(self):
        self.responses = {}
        self.queries = []

    def look_up(self, query, default):
        self.queries.append(query)
        response = self.responses.get(query, default)
        if isinstance(response, Exception):
            raise response
        return response


class FakeDnsResolver(FakeLookupSource):
    def resolve_records(self, name):
        return self.look_up(name, [])

    resolve_txt = resolve_mx = resolve_srv = resolve_records


class FakeHttpsFetcher(FakeLookupSource):
    def fetch_document(self, url, max_bytes):
        return self.look_up(url, None)


class FakeTokenEndpoint(httpx2.AsyncBaseTransport):
    def __init__(self):
        self.forms = []
        self.response = httpx2.Response(200, json={"access_token": "access", "expires_in": 1800})

    async def handle_async_request(self, request):
        self.forms.append(dict(parse_qsl((await request.aread()).decode())))
        if isinstance(self.response, Exception):
            raise self.response
        return self.response
