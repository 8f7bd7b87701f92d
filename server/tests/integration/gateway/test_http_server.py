"""Behaviour that depends on the real HTTP server."""

import http.client
from contextlib import closing

from braid.api.upload import MAX_UPLOAD_BYTES
from tests.support.gateway_requests import MESSAGE_QUERY, build_headers
from tests.support.processes import WAIT_TIMEOUT_SECONDS, wait_until


def test_process_log_has_no_query_string(client, shared_gateway, account):
    query = MESSAGE_QUERY | {"mailbox": "privatemarker"}

    client.get("/mail/message", params=query, headers=build_headers(account))

    wait_until(lambda: "GET /mail/message" in shared_gateway.log_path.read_text())
    assert "privatemarker" not in shared_gateway.log_path.read_text()


def test_oversize_upload_is_refused_before_it_is_sent(client, account):
    headers = {
        **build_headers(account),
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": str(MAX_UPLOAD_BYTES + 1),
    }
    url = client.base_url

    with closing(
        http.client.HTTPConnection(url.host, url.port, WAIT_TIMEOUT_SECONDS)
    ) as connection:
        connection.request("POST", "/mail/send", headers=headers)

        assert connection.getresponse().status == 413
