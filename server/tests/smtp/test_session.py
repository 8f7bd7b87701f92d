import base64

import pytest

from braid.errors import ErrorCode, GatewayError
from braid.mail.smtp.transport import SmtpTransport
from tests.support.gateway_requests import build_account
from tests.support.loopback import create_loopback_connector


def decode_auth_payload(server):
    return base64.b64decode(server.list_commands("AUTH")[0].split()[2]).decode()


@pytest.mark.parametrize("security", ["SSL", "STARTTLS", "NONE"])
async def test_delivers_with_each_security_type(server, send_message, security):
    server.has_implicit_tls = security == "SSL"

    await send_message(security=security, raw_message=b"Subject: A\r\n\r\nB\r\n")

    assert server.messages == [b"Subject: A\r\n\r\nB\r\n"]


async def test_starttls_precedes_the_login(server, send_message):
    await send_message(security="STARTTLS")

    assert [command.split()[0] for command in server.plaintext_commands] == ["EHLO", "STARTTLS"]


async def test_missing_starttls_never_falls_back_to_plain_text(server, get_send_error):
    server.set_extensions("AUTH PLAIN")

    error = await get_send_error(security="STARTTLS")

    assert (error.code, server.list_commands("AUTH")) == (ErrorCode.STARTTLS_UNAVAILABLE, [])


async def test_refused_starttls_never_falls_back_to_plain_text(server, get_send_error):
    server.replies["STARTTLS"] = "454 TLS not available"

    error = await get_send_error(security="STARTTLS")

    assert (error.code, server.list_commands("AUTH")) == (ErrorCode.STARTTLS_UNAVAILABLE, [])


@pytest.mark.parametrize("security", ["SSL", "STARTTLS"])
async def test_certificate_for_another_name_is_refused(server, get_send_error, security):
    server.has_implicit_tls = security == "SSL"

    error = await get_send_error(security=security, host="other.test")

    assert (error.code, error.host) == (ErrorCode.TLS_CERTIFICATE_INVALID, "other.test")


async def test_ssl_on_a_plain_text_port_fails_the_handshake(get_send_error):
    assert (await get_send_error(security="SSL")).code is ErrorCode.TLS_HANDSHAKE_FAILED


async def test_international_host_name_matches_its_certificate(server, send_message):
    await send_message(security="STARTTLS", host="Bücher.test")

    assert len(server.messages) == 1


async def test_closed_port_is_unreachable(closed_port, tls_context):
    transport = SmtpTransport(create_loopback_connector(closed_port), tls_context, 10)

    with pytest.raises(GatewayError) as error:
        await transport.verify_login(build_account())

    assert error.value.code is ErrorCode.HOST_UNREACHABLE


async def test_ehlo_does_not_reveal_the_host_name(server, send_message):
    await send_message(security="STARTTLS")

    assert set(server.list_commands("EHLO")) == {"EHLO [127.0.0.1]"}


async def test_non_ascii_password_is_sent_as_utf8(server, send_message):
    await send_message(secret="pässword")

    assert decode_auth_payload(server) == "\0ada@example.test\0pässword"


async def test_wrong_password_is_tried_once(server, get_send_error):
    server.replies["AUTH"] = "535 5.7.8 Invalid credentials"

    error = await get_send_error()

    assert (error.code, len(server.list_commands("AUTH"))) == (ErrorCode.AUTH_FAILED, 1)


async def test_login_error_omits_the_reply_text(server, get_send_error):
    server.replies["AUTH"] = "535 5.7.8 Invalid password marker"

    assert "marker" not in (await get_send_error()).message


async def test_uses_auth_login_where_plain_is_not_offered(server, send_message):
    server.set_extensions("AUTH LOGIN")
    server.replies |= {"AUTH": "334 UGFzc3dvcmQ6", base64.b64encode(b"pass").decode(): "235 OK"}

    await send_message(secret="pass")

    assert len(server.messages) == 1


async def test_server_without_auth_receives_no_mail(server, get_send_error):
    server.set_extensions()

    error = await get_send_error()

    assert (error.code, server.messages) == (ErrorCode.OPERATION_UNSUPPORTED, [])


async def test_oauth_account_uses_xoauth2(server, send_message):
    await send_message(auth_type="OAUTH", secret="token")

    assert decode_auth_payload(server) == "user=ada@example.test\x01auth=Bearer token\x01\x01"


async def test_xoauth2_failure_challenge_is_answered(server, get_send_error):
    server.replies |= {"AUTH": "334 eyJzdGF0dXMiOiI0MDEifQ==", "": "535 5.7.8 Not accepted"}

    assert (await get_send_error(auth_type="OAUTH")).code is ErrorCode.AUTH_FAILED
