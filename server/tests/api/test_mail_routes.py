import pytest
from fastapi.testclient import TestClient

from braid.api.errors import STATUS_BY_CODE
from braid.errors import ErrorCode, GatewayError
from braid.main import create_app
from tests.support.gateway_requests import (
    MESSAGE_QUERY,
    build_account,
    build_headers,
    build_outgoing_message,
    build_settings,
    get_error_code,
    post_sync,
    post_upload,
)


def post_login_test(client):
    body = {"steps": ["incoming", "outgoing"]}
    return client.post("/mail/test-login", json=body, headers=build_headers()).json()


def get_attachment(client, account=None):
    query = {**MESSAGE_QUERY, "partId": "2"}
    return client.get("/mail/attachment", params=query, headers=build_headers(account))


def test_login_test_returns_capabilities(client):
    assert post_login_test(client)["capabilities"]["hasServerSearch"] is True


def test_login_test_stops_at_a_failed_incoming_step(client, backend, transport):
    backend.fail_with(GatewayError(ErrorCode.AUTH_FAILED, "Refused."))

    assert post_login_test(client)["failedStep"] == "incoming"
    assert transport.logins == []


def test_login_test_reports_the_outgoing_error_with_its_host(client, transport):
    transport.fail_with(GatewayError(ErrorCode.TLS_CERTIFICATE_INVALID, "Expired.", host="a.test"))

    response = post_login_test(client)

    assert response["failedStep"] == "outgoing"
    assert response["error"]["code"] == "tls_certificate_invalid"
    assert response["error"]["host"] == "a.test"


def test_pop_account_uses_the_pop_backend(client, dependencies):
    account = build_account(protocol="POP")

    post_sync(client, account)

    assert dependencies.pop_backend.logins == [account]


def test_non_ascii_credential_reaches_the_backend_unchanged(client, backend):
    post_sync(client, build_account(secret="пароль ?>~ 🔑"))

    assert backend.logins[0].secret == "пароль ?>~ 🔑"


def test_message_query_keeps_reserved_characters(client):
    query = {**MESSAGE_QUERY, "mailbox": "R&D/Счета+#"}

    response = client.get("/mail/message", params=query, headers=build_headers())

    assert response.json()["bodyText"] == "R&D/Счета+# 1"


def test_attachment_joins_all_chunks(client):
    assert get_attachment(client).content == b"first second"


def test_empty_attachment_has_an_empty_body(client, backend):
    backend.attachment_chunks = []

    response = get_attachment(client)

    assert (response.status_code, response.content) == (200, b"")


def test_attachment_failure_before_the_first_chunk_has_its_code(client):
    assert get_error_code(get_attachment(client, build_account(secret="wrong"))) == "auth_failed"


def test_appended_draft_keeps_its_bcc_header(client, backend):
    message = build_outgoing_message(bcc=[{"email": "hidden@example.test"}])

    post_upload(client, "/mail/append", {"mailbox": "Drafts", "message": message, "isDraft": True})

    assert b"Bcc: hidden@example.test" in backend.appended[0][1]


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_mail_is_readable_without_the_database(client_without_database):
    assert post_sync(client_without_database).status_code == 200


def test_shutdown_closes_idle_connections(database_url, dependencies):
    with TestClient(create_app(build_settings(database_url), dependencies)):
        pass

    assert dependencies.imap_backend.is_closed


@pytest.mark.parametrize(
    ("client_fixture", "expected"), [("client", True), ("client_without_database", False)]
)
def test_health_reports_the_database(request, client_fixture, expected):
    response = request.getfixturevalue(client_fixture).get("/health")

    assert (response.status_code, response.json()["isDatabaseAvailable"]) == (200, expected)
