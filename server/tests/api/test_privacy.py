import logging

import pytest

from tests.support.gateway_requests import (
    MESSAGE_QUERY,
    build_account,
    build_headers,
    build_send_request,
    get_error_code,
    post_send,
    post_sync,
)

MARKER = "privatemarker"


@pytest.mark.parametrize("account", [build_account(), build_account(secret="wrong")])
def test_mail_responses_are_not_cacheable(client, account):
    assert post_sync(client, account).headers["Cache-Control"] == "no-store"


def test_access_log_has_the_route_without_its_query(client, caplog):
    caplog.set_level(logging.INFO, "braid")

    client.get("/mail/message", params=MESSAGE_QUERY | {"mailbox": MARKER}, headers=build_headers())

    assert "GET /mail/message 200" in caplog.text
    assert MARKER not in caplog.text


def test_access_log_omits_the_looked_up_domain(client, caplog):
    caplog.set_level(logging.INFO, "braid")

    client.get(f"/discovery/{MARKER}.test")

    assert "GET /discovery/{domain} 200" in caplog.text


def test_unexpected_exception_has_a_typed_error(client, backend):
    backend.fail_with(RuntimeError())

    assert get_error_code(post_sync(client)) == "internal_error"


def test_unexpected_exception_is_logged_without_its_message(client, backend, caplog):
    backend.fail_with(RuntimeError(MARKER))

    response = post_sync(client)

    assert "RuntimeError" in caplog.text
    assert MARKER not in caplog.text + response.text


def test_account_validation_error_names_the_field_without_its_value(client):
    response = post_sync(client, headers=build_headers(secret=f"{MARKER}\n"))

    assert response.json()["message"] == "secret: string_pattern_mismatch"


def test_body_validation_error_does_not_echo_the_input(client):
    body = {"actions": [{"kind": MARKER}]}

    response = client.post("/mail/actions", json=body, headers=build_headers())

    assert response.json()["message"] == "body.actions.0: union_tag_invalid"


def test_upload_validation_error_does_not_echo_the_input(client):
    response = post_send(client, build_send_request(subject=f"{MARKER}\r\nBcc: a@example.test"))

    assert response.json()["message"] == "message.subject: string_pattern_mismatch"
