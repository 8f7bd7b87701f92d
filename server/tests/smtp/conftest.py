import pytest

from braid.errors import GatewayError
from braid.mail.smtp.transport import SmtpTransport
from tests.support.gateway_requests import build_account, build_server
from tests.support.loopback import create_loopback_connector, create_server_context
from tests.support.scripted_smtp_server import ScriptedSmtpServer


@pytest.fixture
async def server(certificate_authority):
    context = create_server_context(certificate_authority, "smtp.example.test", "bücher.test")
    async with ScriptedSmtpServer(context).listen() as server:
        yield server


@pytest.fixture
def send_message(server, tls_context):
    async def send_to_server(
        *,
        security="NONE",
        host="smtp.example.test",
        sender="ada@example.test",
        recipients=("grace@example.test",),
        raw_message=b"Subject: A\r\n\r\nBody\r\n",
        timeout_seconds=10,
        data_timeout_seconds=10,
        **account_overrides,
    ):
        transport = SmtpTransport(
            create_loopback_connector(server.port),
            tls_context,
            timeout_seconds,
            data_timeout_seconds,
        )
        account = build_account(outgoing=build_server(host, 587, security), **account_overrides)
        return await transport.send_message(account, sender, recipients, raw_message)

    return send_to_server


@pytest.fixture
def get_send_error(send_message):
    async def send_and_get_error(**arguments):
        with pytest.raises(GatewayError) as error:
            await send_message(**arguments)
        return error.value.response

    return send_and_get_error
