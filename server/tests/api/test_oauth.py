import base64
import json

import httpx2
import pytest

from tests.support.gateway_requests import get_error_code

EXCHANGE_REQUEST = {
    "serverId": "google",
    "code": "4/a+b&c",
    "codeVerifier": "verifier",
    "redirectUri": "app.example:/oauthredirect",
}


@pytest.fixture
def endpoint(dependencies):
    return dependencies.oauth_transport


def build_id_token(claims):
    segments = [json.dumps(value).encode() for value in ({"alg": "RS256"}, claims, "signature")]
    return ".".join(base64.urlsafe_b64encode(segment).decode().rstrip("=") for segment in segments)


def build_token_response(**values):
    return httpx2.Response(200, json={"access_token": "access", "expires_in": 1800, **values})


def post_refresh(client, server_id="google"):
    return client.post("/oauth/refresh", json={"serverId": server_id, "refreshToken": "old"})


def test_exchange_sends_the_verifier_and_no_client_secret(client, endpoint):
    client.post("/oauth/exchange", json=EXCHANGE_REQUEST)

    assert endpoint.forms == [
        {
            "grant_type": "authorization_code",
            "client_id": "client-id",
            "code": "4/a+b&c",
            "code_verifier": "verifier",
            "redirect_uri": "app.example:/oauthredirect",
        }
    ]


def test_exchange_returns_the_tokens(client, endpoint):
    endpoint.response = build_token_response(refresh_token="refresh")

    assert client.post("/oauth/exchange", json=EXCHANGE_REQUEST).json() == {
        "accessToken": "access",
        "refreshToken": "refresh",
        "expiresInSeconds": 1800,
        "email": None,
    }


@pytest.mark.parametrize("claim", ["email", "preferred_username"])
def test_exchange_reads_the_address_from_the_id_token(client, endpoint, claim):
    endpoint.response = build_token_response(id_token=build_id_token({claim: "ada@example.test"}))

    response = client.post("/oauth/exchange", json=EXCHANGE_REQUEST)

    assert response.json()["email"] == "ada@example.test"


def test_refresh_returns_a_rotated_token(client, endpoint):
    endpoint.response = build_token_response(refresh_token="new")

    assert post_refresh(client).json()["refreshToken"] == "new"


def test_refresh_keeps_the_token_when_the_response_omits_one(client):
    assert post_refresh(client).json()["refreshToken"] == "old"


def test_token_requests_are_limited(start_gateway):
    client = start_gateway(lookups_per_client="1 per hour")
    post_refresh(client)

    assert get_error_code(post_refresh(client)) == "rate_limited"


def test_lookups_do_not_block_a_refresh(start_gateway):
    client = start_gateway(lookups_per_client="1 per hour")
    client.get("/discovery/gmail.com")

    assert post_refresh(client).status_code == 200


def test_tokens_are_not_cacheable(client):
    assert post_refresh(client).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("server_id", ["microsoft", "unknown"])
def test_server_without_a_client_id_is_not_configured(client, server_id):
    assert get_error_code(post_refresh(client, server_id)) == "oauth_not_configured"


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        (httpx2.Response(400, json={"error": "invalid_grant"}), "oauth_grant_invalid"),
        (httpx2.Response(400, json={"error": "interaction_required"}), "oauth_grant_invalid"),
        (httpx2.Response(401, json={"error": "invalid_client"}), "oauth_not_configured"),
        (httpx2.Response(400, json={"error": "temporarily_unavailable"}), "mail_server_error"),
        (httpx2.Response(503, text="Unavailable"), "mail_server_error"),
        (httpx2.Response(200, text="<html>"), "mail_server_error"),
        (httpx2.Response(200, json=[]), "mail_server_error"),
        (httpx2.Response(200, json={}), "mail_server_error"),
        (build_token_response(id_token="malformed"), "mail_server_error"),
        (httpx2.ReadTimeout("Timeout"), "timeout"),
        (httpx2.ConnectError("Refused"), "host_unreachable"),
    ],
)
def test_failed_refresh_has_its_code(client, endpoint, response, expected_code):
    endpoint.response = response

    assert get_error_code(post_refresh(client)) == expected_code
