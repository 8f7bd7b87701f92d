"""The HTTP endpoint for token introspection and for callers outside Python.

POST /users   {username?, password?, minimal?, mailboxes?} -> {username, password}
POST /tokens  {username, token?, expiresInSeconds?} -> {token}
"""

import json
from dataclasses import asdict
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qs

from dev.mailserver.users import (
    DEFAULT_MAILBOXES,
    DEFAULT_PASSWORD,
    UserDirectory,
)


class ControlServer(ThreadingHTTPServer):
    def __init__(self, users: UserDirectory) -> None:
        super().__init__(("127.0.0.1", 0), ControlHandler)
        self.users = users


class ControlHandler(BaseHTTPRequestHandler):
    server: ControlServer

    def do_POST(self) -> None:
        routes = {
            "/users": self._create_user,
            "/tokens": self._issue_token,
            "/introspect": self._introspect_token,
        }
        if self.path not in routes:
            self.send_error(404)
            return
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        content = json.dumps(routes[self.path](body)).encode()
        self.send_response(200)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, format: str, *args: object) -> None:
        """Silences the access log."""

    def _create_user(self, body: str) -> object:
        options = json.loads(body or "{}")
        user = self.server.users.create_user(
            username=options.get("username"),
            password=options.get("password", DEFAULT_PASSWORD),
            is_minimal=options.get("minimal", False),
            mailboxes=options.get("mailboxes", DEFAULT_MAILBOXES),
        )
        return asdict(user)

    def _issue_token(self, body: str) -> object:
        options = json.loads(body)
        token = self.server.users.issue_token(
            options["username"],
            token=options.get("token"),
            expires_in_seconds=options.get("expiresInSeconds", 3600),
        )
        return {"token": token}

    def _introspect_token(self, body: str) -> object:
        owner = self.server.users.get_token_owner(parse_qs(body)["token"][0])
        return {"active": owner is not None, "email": owner or ""}
