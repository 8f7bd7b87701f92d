"""The real gateway, in this process, in front of the private mail server."""

import base64
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from ipaddress import ip_network

from fastapi.testclient import TestClient
from pydantic import SecretStr

from braid.main import create_app
from braid.models.account import MailAccount
from braid.models.message import MessageBody, MessageSummary
from braid.models.sync import MailboxSyncRequest, SyncRequest, SyncResponse
from braid.production import build_dependencies
from braid.settings import Settings
from dev.mailserver.server import MailServer

INBOX_PATH = "INBOX"


class RequestFailedError(Exception):
    pass


@contextmanager
def run_gateway(mail_server: MailServer) -> Iterator[TestClient]:
    settings = Settings(
        # Reading mail never opens a database connection.
        database_url="postgresql:///unused",
        secret_key=SecretStr(secrets.token_hex(32)),
        allowed_private_networks=[ip_network(mail_server.host)],
        extra_ca_file=mail_server.ca_path,
    )
    app = create_app(settings, build_dependencies(settings))
    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


@dataclass
class InboxClient:
    http: TestClient
    account: MailAccount
    uid_validity: int = 0

    def list_summaries(self) -> list[MessageSummary]:
        """Returns every message in the order of delivery."""
        summaries: list[MessageSummary] = []
        has_more = True
        while has_more:
            known_uids = [summary.uid for summary in summaries]
            request = SyncRequest(
                mailboxes=[MailboxSyncRequest(path=INBOX_PATH, known_uids=known_uids)]
            )
            response = self.http.post(
                "/mail/sync",
                headers=self._build_headers(),
                json=request.model_dump(mode="json", by_alias=True),
            )
            [changes] = SyncResponse.model_validate(response.raise_for_status().json()).changes
            summaries += changes.messages
            self.uid_validity = changes.uid_validity
            has_more = changes.has_more
        # Dovecot's UIDLs start with the UID in fixed-width hexadecimal.
        return sorted(summaries, key=lambda summary: (len(summary.uid), summary.uid))

    def fetch_body(self, summary: MessageSummary) -> MessageBody:
        parameters = {"bodyRef": summary.body_ref} if summary.body_ref else {}
        return MessageBody.model_validate_json(self._get("/mail/message", summary, parameters))

    def fetch_attachment(self, summary: MessageSummary, part_id: str) -> bytes:
        return self._get("/mail/attachment", summary, {"partId": part_id})

    def _get(self, route: str, summary: MessageSummary, parameters: dict[str, str]) -> bytes:
        location = {
            "mailbox": INBOX_PATH,
            "uidValidity": str(self.uid_validity),
            "uid": summary.uid,
        }
        response = self.http.get(route, headers=self._build_headers(), params=location | parameters)
        if not response.is_success:
            raise RequestFailedError(f"GET {route}: {response.status_code} {response.text}")
        return response.content

    def _build_headers(self) -> dict[str, str]:
        token = base64.urlsafe_b64encode(self.account.model_dump_json(by_alias=True).encode())
        return {"Authorization": f"Bearer {token.decode()}"}
