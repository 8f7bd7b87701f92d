"""Builders for the gateway's settings and HTTP requests."""

import base64
import json
import uuid

from braid.models.account import MailAccount, ServerSettings
from braid.settings import Settings
from tests.support.gateway_fakes import VALID_SECRET

MESSAGE_QUERY = {"mailbox": "INBOX", "uidValidity": 1, "uid": "1"}


def build_settings(database_url, **overrides):
    values = {"secret_key": "0" * 32, "redis_url": None, "trusted_proxies": [], **overrides}
    return Settings(database_url=database_url, **values)


def build_server(host, port=993, security="SSL"):
    return ServerSettings(host=host, port=port, security=security)


def build_account(**overrides):
    values = {
        "protocol": "IMAP",
        "incoming": build_server("imap.example.test"),
        "outgoing": build_server("smtp.example.test", 465),
        "username": "ada@example.test",
        "auth_type": "PASSWORD",
        "secret": VALID_SECRET,
    }
    return MailAccount(**values | overrides)


def build_headers(account=None, **json_overrides):
    values = (account or build_account()).model_dump(by_alias=True) | json_overrides
    token = base64.urlsafe_b64encode(json.dumps(values).encode()).decode().rstrip("=")
    return {"Authorization": f"Bearer {token}"}


def build_outgoing_message(**overrides):
    return {
        "messageIdHeader": f"{uuid.uuid4()}@example.test",
        "date": "2027-01-11T09:00:00Z",
        "sender": {"email": "ada@example.test"},
        "to": [{"email": "grace@example.test"}],
        "cc": [],
        "bcc": [],
        "subject": "Subject",
        "bodyText": "Body",
        **overrides,
    }


def build_send_request(**message_overrides):
    return {
        "idempotencyKey": str(uuid.uuid4()),
        "message": build_outgoing_message(**message_overrides),
        "sentMailbox": "Sent",
    }


def post_upload(client, path, request, account=None, contents=()):
    parts = [("request", (None, json.dumps(request)))]
    parts += [("attachments", ("file", content)) for content in contents]
    return client.post(path, files=parts, headers=build_headers(account))


def post_send(client, request=None, account=None, contents=()):
    return post_upload(client, "/mail/send", request or build_send_request(), account, contents)


def post_sync(client, account=None, headers=None):
    all_headers = build_headers(account) | (headers or {})
    return client.post("/mail/sync", json={"mailboxes": []}, headers=all_headers)


def get_error_code(response):
    return response.json().get("code")
