"""Generated requests, valid and invalid, never make the gateway fail."""

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from braid.openapi import OPENAPI_PATH
from tests.support.gateway_requests import build_headers, build_send_request, post_send, post_sync

UNLIMITED = "1000000 per hour"

schema = schemathesis.openapi.from_path(OPENAPI_PATH)
share_fixtures = settings(suppress_health_check=list(HealthCheck))

any_text = st.text(st.characters(), max_size=30)
addresses = st.fixed_dictionaries(
    {"name": any_text, "email": st.emails() | any_text.map("{}@example.test".format)}
)
message_fields = st.one_of(
    st.dictionaries(
        st.sampled_from(["subject", "bodyText", "bodyHtml", "messageIdHeader", "inReplyTo"]),
        any_text,
    ),
    st.fixed_dictionaries({"sender": addresses}),
    st.fixed_dictionaries({"to": st.lists(addresses, max_size=3)}),
    st.fixed_dictionaries({"date": st.datetimes().map(lambda value: f"{value.isoformat()}+14:00")}),
)


@pytest.fixture
def client(start_gateway):
    return start_gateway(
        failed_logins_per_account=UNLIMITED,
        failed_logins_per_client=UNLIMITED,
        sends_per_account=UNLIMITED,
        sends_per_client=UNLIMITED,
        lookups_per_client=UNLIMITED,
    )


@schema.parametrize()
@settings(share_fixtures, max_examples=25)
def test_route_responds_as_described(case, client):
    response = case.call(app=client.app, headers=build_headers())

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])


@given(message_fields)
@share_fixtures
def test_any_message_is_sent_or_refused(client, fields):
    assert post_send(client, build_send_request(**fields)).status_code in (200, 422)


@given(host=any_text, username=any_text, secret=any_text)
@share_fixtures
def test_any_account_is_served_or_refused(client, host, username, secret):
    incoming = {"host": host, "port": 993, "security": "SSL"}
    headers = build_headers(incoming=incoming, username=username, secret=secret)

    assert post_sync(client, headers=headers).status_code in (401, 422, 424)
