"""Runs every route with a marker in each private value, then searches for the marker."""

import json
import logging
from dataclasses import replace

import pytest
import redis
from fastapi.testclient import TestClient
from sqlalchemy import inspect, text

from braid.main import create_app
from braid.openapi import OPENAPI_PATH
from braid.production import build_dependencies
from dev.mailserver.accounts import build_account
from tests.support.gateway_fakes import FakeDnsResolver, FakeHttpsFetcher, FakeTokenEndpoint
from tests.support.gateway_requests import (
    build_headers,
    build_send_request,
    build_settings,
    post_send,
    post_upload,
)

MARKER = "privatemarker"
MAILBOX = f"{MARKER}-mailbox"


def call_mail_routes(client, account):
    headers = build_headers(account)
    address = {"name": MARKER, "email": account.username}
    send_request = build_send_request(
        sender=address,
        to=[address, {"email": f"{MARKER}-unknown@braid.test"}],
        messageIdHeader=f"{MARKER}@braid.test",
        subject=MARKER,
        bodyText=MARKER,
        attachments=[{"filename": f"{MARKER}.txt", "mimeType": "text/plain"}],
    ) | {"idempotencyKey": f"{MARKER}-{account.protocol}-{account.secret}"}
    append_request = {"mailbox": MAILBOX, "message": send_request["message"], "isDraft": True}

    def post_json(path, **body):
        return client.post(path, json=body, headers=headers).json()

    post_json("/mail/test-login", steps=["incoming", "outgoing"])
    post_send(client, send_request, account, [MARKER.encode()])
    post_json("/mail/actions", actions=[{"kind": "create_mailbox", "name": MAILBOX}])
    post_upload(client, "/mail/append", append_request, account, [MARKER.encode()])
    post_json("/mail/search", mailbox=MAILBOX, criteria={"text": [MARKER]})
    post_json("/mail/search", mailbox=f"{MAILBOX}\n", criteria={})
    for changes in post_json("/mail/sync", mailboxes=[{"path": "INBOX"}]).get("changes", []):
        location = {"uidValidity": changes["uidValidity"], "uid": changes["messages"][0]["uid"]}
        for mailbox in ("INBOX", MAILBOX):
            query = {**location, "mailbox": mailbox, "partId": "2"}
            client.get("/mail/message", params=query, headers=headers)
            client.get("/mail/attachment", params=query, headers=headers)
            client.get("/mail/attached-message", params=query, headers=headers)


def call_other_routes(client):
    exchange_request = {"code": MARKER, "codeVerifier": MARKER, "redirectUri": "app.example:/oauth"}
    client.post("/oauth/exchange", json={"serverId": "google", **exchange_request})
    client.post("/oauth/refresh", json={"serverId": "google", "refreshToken": MARKER})
    client.post("/logos/lookup", json={"domains": ["braid.test"]})
    for path in ("/logos/status", "/discovery/braid.test", "/providers", "/health"):
        client.get(path)


@pytest.fixture
def client(database_url, engine, mail_server, redis_server):
    """Production dependencies, except for those that would leave this machine."""
    settings = build_settings(
        database_url,
        redis_url=redis_server.url,
        allowed_private_networks=mail_server.host,
        extra_ca_file=mail_server.ca_path,
        google_oauth_client_id="client-id",
    )
    dependencies = replace(
        build_dependencies(settings),
        dns_resolver=FakeDnsResolver(),
        https_fetcher=FakeHttpsFetcher(),
        oauth_transport=FakeTokenEndpoint(),
    )
    with TestClient(create_app(settings, dependencies)) as client:
        yield client


@pytest.fixture(autouse=True)
def log_text(client, mail_server, caplog):
    """Calls every route and returns what was logged, at the most verbose level."""
    caplog.set_level(logging.DEBUG)
    user = mail_server.users.create_user(username=f"{MARKER}@braid.test", password=MARKER)
    for protocol in ("IMAP", "POP"):
        account = build_account(mail_server, user, protocol)
        call_mail_routes(client, account)
        call_mail_routes(client, account.model_copy(update={"secret": f"{MARKER}-wrong"}))
    call_other_routes(client)
    # These two belong to the test's HTTP client and to its SMTP relay.
    records = [record for record in caplog.records if record.name not in ("httpx2", "mail.log")]
    return "\n".join(map(logging.Formatter().format, records))


def test_every_route_was_served(log_text):
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]

    assert [path for path in paths if f" {path} 200 " not in log_text] == []


def test_logs_hold_no_marker(log_text):
    assert MARKER not in log_text


def test_postgresql_holds_no_marker(engine):
    with engine.connect() as connection:
        rows = [
            row
            for table_name in inspect(engine).get_table_names()
            for row in connection.execute(text(f"SELECT * FROM {table_name}"))
        ]

    assert "sent" in repr(rows)
    assert MARKER not in repr(rows)


def test_redis_holds_no_marker(redis_server):
    with redis.Redis.from_url(redis_server.url) as store:
        entries = {key: store.dump(key) for key in store.scan_iter()}

    assert entries
    assert MARKER not in repr(entries)
