"""The HTTP endpoints of the fixture authorization server, and its controls for tests."""

import json
import secrets
from html import escape
from pathlib import Path
from string import Template
from typing import Annotated, Literal
from urllib.parse import urlencode

from fastapi import APIRouter, Body, Form, Response
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import OctKey
from pydantic import BaseModel

from dev.gateway.demo_accounts import DEMO_ACCOUNTS
from dev.gateway.oauth.authorization_server import AuthorizationServer, CodeGrant, InvalidGrantError

OAUTH_PATH = "/dev/oauth"
CONSENT_PAGE = Template(Path(__file__).with_name("consent.html").read_text(encoding="utf-8"))


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


def create_oauth_router(server: AuthorizationServer) -> APIRouter:
    router = APIRouter(prefix=OAUTH_PATH)
    signing_key = OctKey.import_key(secrets.token_bytes())

    @router.get("/authorize")
    def show_consent_page(login_hint: str = "") -> HTMLResponse:
        email = login_hint or DEMO_ACCOUNTS[0].email
        return HTMLResponse(CONSENT_PAGE.substitute(email=escape(email)))

    @router.post("/authorize")
    def submit_consent(
        email: Annotated[str, Form()],
        decision: Annotated[Literal["allow", "deny"], Form()],
        code_challenge: str,
        redirect_uri: str,
        state: str,
        response_mode: Literal["query", "web_message"] = "query",
    ) -> Response:
        grant = CodeGrant(email.lower(), code_challenge, redirect_uri)
        code = server.issue_code(grant) if decision == "allow" else None
        if response_mode == "web_message":
            message = json.dumps({"code": code})
            return HTMLResponse(f"<script>opener.postMessage({message}, '*')</script>")
        result = {"code": code} if code else {"error": "access_denied"}
        return RedirectResponse(f"{redirect_uri}?{urlencode(result | {'state': state})}", 303)

    @router.post("/token")
    def issue_tokens(request: Annotated[TokenRequest, Form()]) -> JSONResponse:
        try:
            if request.grant_type == "refresh_token":
                tokens = server.refresh_tokens(request.refresh_token)
            else:
                tokens = server.exchange_code(
                    request.code, request.code_verifier, request.redirect_uri
                )
        except InvalidGrantError:
            return JSONResponse({"error": "invalid_grant"}, 400)
        return JSONResponse(
            {
                "token_type": "Bearer",
                "access_token": tokens.access_token,
                "refresh_token": tokens.refresh_token,
                "expires_in": tokens.expires_in,
                "id_token": jwt.encode({"alg": "HS256"}, {"email": tokens.email}, signing_key),
            }
        )

    @router.post("/token-lifetime")
    def set_token_lifetime(seconds: Annotated[int, Body(embed=True)]) -> None:
        server.token_lifetime_seconds = seconds

    @router.post("/expire")
    def expire_access_tokens(email: Annotated[str, Body(embed=True)]) -> None:
        server.expire_access_tokens(email)

    @router.post("/revoke")
    def revoke_access(email: Annotated[str, Body(embed=True)]) -> None:
        server.revoke_access(email)

    return router
