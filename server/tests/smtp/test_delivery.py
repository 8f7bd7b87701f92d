import pytest

from braid.errors import ErrorCode
from tests.support.scripted_smtp_server import DISCONNECT, STALL

STEPS_BEFORE_DATA = ["CONNECT", "EHLO", "STARTTLS", "AUTH", "MAIL", "RCPT"]
SHORT_TIMEOUT_SECONDS = 0.2


async def test_line_with_a_single_dot_does_not_end_the_message(server, send_message):
    await send_message(raw_message=b"\r\nA\r\n.\r\nB\r\n")

    assert server.messages == [b"\r\nA\r\n..\r\nB\r\n"]


async def test_declares_the_size_so_that_the_server_can_refuse_early(server, send_message):
    server.set_extensions("AUTH PLAIN", "SIZE 1000")

    await send_message(raw_message=b"\r\nA\r\n")

    assert server.list_commands("MAIL") == ["MAIL FROM:<ada@example.test> SIZE=5"]


async def test_delivers_to_the_accepted_recipients_and_names_the_others(server, send_message):
    server.replies["RCPT TO:<unknown@example.test>"] = "550 5.1.1 No such user"

    refused = await send_message(recipients=["unknown@example.test", "grace@example.test"])

    assert (refused, len(server.messages)) == (["unknown@example.test"], 1)


async def test_fails_when_every_recipient_is_refused(server, get_send_error):
    server.replies["RCPT"] = "550 5.1.1 No such user"

    error = await get_send_error(recipients=["a@example.test", "b@example.test"])

    assert error.code is ErrorCode.RECIPIENTS_REFUSED
    assert error.refused_recipients == ["a@example.test", "b@example.test"]


async def test_non_ascii_local_part_uses_smtputf8(server, send_message):
    server.set_extensions("AUTH PLAIN", "SMTPUTF8", "8BITMIME")

    await send_message(recipients=["josé@example.test"])

    assert "SMTPUTF8" in server.list_commands("MAIL")[0]
    assert server.list_commands("RCPT") == ["RCPT TO:<josé@example.test>"]


async def test_non_ascii_recipient_is_named_when_the_server_lacks_smtputf8(get_send_error):
    error = await get_send_error(recipients=["josé@example.test", "grace@example.test"])

    assert error.refused_recipients == ["josé@example.test"]


async def test_non_ascii_sender_is_refused_when_the_server_lacks_smtputf8(get_send_error):
    assert (await get_send_error(sender="josé@example.test")).code is ErrorCode.SENDER_REFUSED


@pytest.mark.parametrize(
    ("step", "reply", "expected_code"),
    [
        ("CONNECT", "554 No service", ErrorCode.MAIL_SERVER_ERROR),
        ("CONNECT", "* OK IMAP4rev1 ready", ErrorCode.MAIL_SERVER_ERROR),
        ("AUTH", "454 4.7.0 Too many login attempts", ErrorCode.RATE_LIMITED),
        ("AUTH", "451 4.3.0 Try later", ErrorCode.MAIL_SERVER_ERROR),
        ("AUTH", "530 5.7.0 Issue STARTTLS first", ErrorCode.OPERATION_UNSUPPORTED),
        ("AUTH", "535 SmtpClientAuthentication is disabled", ErrorCode.OPERATION_UNSUPPORTED),
        ("MAIL", "530 5.7.0 Authentication required", ErrorCode.AUTH_FAILED),
        ("MAIL", "553 5.7.1 Not your address", ErrorCode.SENDER_REFUSED),
        ("MAIL", "552 5.3.4 Too big", ErrorCode.SIZE_LIMIT_EXCEEDED),
        ("RCPT", "421 4.3.2 Shutting down", ErrorCode.MAIL_SERVER_ERROR),
        ("DATA", "554 5.5.1 No valid recipients", ErrorCode.MESSAGE_REFUSED),
        ("END_OF_DATA", "554 5.7.1 Spam", ErrorCode.MESSAGE_REFUSED),
        ("END_OF_DATA", "552 5.7.0 Blocked attachment", ErrorCode.MESSAGE_REFUSED),
        ("END_OF_DATA", "451 4.3.0 Try later", ErrorCode.MAIL_SERVER_ERROR),
        ("END_OF_DATA", "malformed", ErrorCode.SEND_OUTCOME_UNKNOWN),
    ],
)
async def test_reply_has_its_code(server, get_send_error, step, reply, expected_code):
    server.replies[step] = reply

    assert (await get_send_error()).code is expected_code


async def test_refusal_quotes_the_reply_without_undecodable_bytes(server, get_send_error):
    server.replies["END_OF_DATA"] = "554 Spam\udcffdetected"

    assert (await get_send_error()).message == "554 Spam detected"


@pytest.mark.parametrize("step", STEPS_BEFORE_DATA)
async def test_disconnect_before_data_is_a_definite_failure(server, get_send_error, step):
    server.replies[step] = DISCONNECT

    error = await get_send_error(security="STARTTLS")

    assert (error.code, server.messages) == (ErrorCode.HOST_UNREACHABLE, [])


@pytest.mark.parametrize("step", STEPS_BEFORE_DATA)
async def test_stall_before_data_is_a_definite_failure(server, get_send_error, step):
    server.replies[step] = STALL

    error = await get_send_error(security="STARTTLS", timeout_seconds=SHORT_TIMEOUT_SECONDS)

    assert (error.code, server.messages) == (ErrorCode.TIMEOUT, [])


@pytest.mark.parametrize("step", ["DATA", "END_OF_DATA"])
async def test_disconnect_during_data_leaves_the_outcome_unknown(server, get_send_error, step):
    server.replies[step] = DISCONNECT

    assert (await get_send_error()).code is ErrorCode.SEND_OUTCOME_UNKNOWN


async def test_stall_after_the_message_leaves_the_outcome_unknown(server, get_send_error):
    server.replies["END_OF_DATA"] = STALL

    error = await get_send_error(data_timeout_seconds=SHORT_TIMEOUT_SECONDS)

    assert error.code is ErrorCode.SEND_OUTCOME_UNKNOWN


@pytest.mark.parametrize("reply", [DISCONNECT, STALL, "500 Error"])
async def test_failed_quit_does_not_fail_an_accepted_message(server, send_message, reply):
    server.replies["QUIT"] = reply

    assert await send_message() == []
