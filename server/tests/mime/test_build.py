import base64
import socket
from email import message_from_bytes, policy
from email.header import decode_header, make_header

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from braid.errors import ErrorCode, GatewayError
from braid.mime.build import build_envelope, build_message
from braid.models.outgoing import MAX_ATTACHMENT_BYTES, OutgoingMessage

PNG_BYTES = b"\x89PNG\r\n\x1a\n\x00\xff"
PNG_DATA_URL = f"data:image/png;base64,{base64.b64encode(PNG_BYTES).decode()}"


def create_message(**overrides):
    return OutgoingMessage.model_validate(
        {
            "message_id_header": "id-1@harbor.test",
            "date": "2026-03-02T09:30:00+01:00",
            "sender": {"name": "Sam Rivera", "email": "sam@harbor.test"},
            "to": [{"name": "Maya", "email": "maya@harbor.test"}],
            "cc": [],
            "bcc": [],
            "subject": "Launch plan",
            "body_text": "Hello",
            **overrides,
        }
    )


def build_and_parse(contents=(), include_bcc=False, **overrides):
    raw_message = build_message(create_message(**overrides), contents, include_bcc=include_bcc)
    return message_from_bytes(raw_message, policy=policy.default)


def build_attachment(filename="a.png", mime_type="image/png"):
    parsed = build_and_parse(
        [PNG_BYTES], attachments=[{"filename": filename, "mime_type": mime_type}]
    )
    return next(parsed.iter_attachments())


def test_keeps_the_callers_message_id_and_date():
    parsed = build_and_parse()

    assert parsed["Message-ID"] == "<id-1@harbor.test>"
    assert parsed["Date"] == "Mon, 02 Mar 2026 09:30:00 +0100"


def test_omits_bcc_on_the_wire():
    message = create_message(bcc=[{"email": "hidden@harbor.test"}])

    assert b"hidden" not in build_message(message, [])


def test_stored_copy_keeps_bcc():
    parsed = build_and_parse(include_bcc=True, bcc=[{"email": "hidden@harbor.test"}])

    assert parsed["Bcc"] == "hidden@harbor.test"


def test_envelope_lists_each_recipient_once():
    message = create_message(cc=[{"email": "maya@Harbor.test"}], bcc=[{"email": "b@harbor.test"}])

    assert build_envelope(message).recipients == ["maya@harbor.test", "b@harbor.test"]


def test_encodes_an_international_domain_in_the_envelope_and_the_header():
    message = create_message(to=[{"email": "post@bücher.test"}])

    assert build_envelope(message).recipients == ["post@xn--bcher-kva.test"]
    assert b"To: post@xn--bcher-kva.test\r\n" in build_message(message, [])


def test_writes_a_non_ascii_local_part_as_utf8():
    message = create_message(to=[{"email": "jörg@harbor.test"}])

    assert "To: jörg@harbor.test\r\n".encode() in build_message(message, [])


@pytest.mark.parametrize(
    "email", ["maya", "maya@", "@a.test", "a b@a.test", "a@b.test, c@d.test", "a@b.test>", "a@b..c"]
)
def test_names_an_invalid_recipient(email):
    with pytest.raises(GatewayError) as raised:
        build_envelope(create_message(cc=[{"email": email}]))

    assert raised.value.code is ErrorCode.RECIPIENTS_REFUSED
    assert raised.value.response.refused_recipients == [email]


def test_refuses_an_invalid_sender():
    with pytest.raises(GatewayError) as raised:
        build_message(create_message(sender={"email": "sam"}), [])

    assert raised.value.code is ErrorCode.SENDER_REFUSED


@pytest.mark.parametrize("name", ["Müller, Jörg", 'A "B" \\ C', "x@evil.test, <y>", "山田 太郎"])
def test_display_name_stays_one_address(name):
    parsed = build_and_parse(to=[{"name": name, "email": "a@harbor.test"}])

    addresses = [(address.display_name, address.addr_spec) for address in parsed["To"].addresses]
    assert addresses == [(name, "a@harbor.test")]


@pytest.mark.parametrize(
    "subject", ["Grüße 🎉 " * 20 + "!", "=?utf-8?q?a=0D=0ABcc:_x@evil.test?=", "x" * 1000]
)
def test_subject_round_trips(subject):
    parsed = message_from_bytes(build_message(create_message(subject=subject), []))

    assert str(make_header(decode_header(parsed["Subject"]))) == subject


def test_keeps_long_references_intact():
    long_id = f"{'a' * 120}@outlook.test"
    message = create_message(in_reply_to=long_id, references=["root@a.test", long_id])

    raw_message = build_message(message, [])

    assert f"In-Reply-To: <{long_id}>\r\n".encode() in raw_message
    assert f"References: <root@a.test>\r\n <{long_id}>\r\n".encode() in raw_message


def test_body_text_round_trips():
    body_text = "Grüße\n.\nFrom here\n-- \n" + "long " * 400 + "end\n"

    parsed = build_and_parse(body_text=body_text)

    assert parsed.get_content().replace("\r\n", "\n") == body_text


def test_attachment_content_round_trips():
    assert build_attachment().get_content() == PNG_BYTES


@pytest.mark.parametrize("filename", ["Überblick 2026.png", "写真" * 60 + ".png", 'a"; b=c.png'])
def test_attachment_filename_round_trips(filename):
    assert build_attachment(filename=filename).get_filename() == filename


@pytest.mark.parametrize("mime_type", ["", "image/png; x=y", "message/rfc822", "multipart/mixed"])
def test_unusable_mime_type_becomes_octet_stream(mime_type):
    assert build_attachment(mime_type=mime_type).get_content_type() == "application/octet-stream"


def test_refuses_attachments_above_the_limit():
    message = create_message(attachments=[{"filename": "a", "mime_type": "image/png"}])

    with pytest.raises(GatewayError) as raised:
        build_message(message, [bytes(MAX_ATTACHMENT_BYTES + 1)])

    assert raised.value.code is ErrorCode.SIZE_LIMIT_EXCEEDED


def test_refuses_a_file_count_that_differs_from_the_attachment_list():
    with pytest.raises(GatewayError) as raised:
        build_message(create_message(), [PNG_BYTES])

    assert raised.value.code is ErrorCode.INVALID_REQUEST


def test_data_images_become_one_related_part():
    parsed = build_and_parse(body_html=f'<img src="{PNG_DATA_URL}"><img src="{PNG_DATA_URL}">')

    [image] = [part for part in parsed.walk() if part.get_content_maintype() == "image"]
    assert image.get_content() == PNG_BYTES
    assert parsed.get_body(("html",)).get_content().count(f"cid:{image['Content-ID'][1:-1]}") == 2


def test_nests_html_images_and_attachments():
    parsed = build_and_parse(
        [b"%PDF"],
        body_html=f'<img src="{PNG_DATA_URL}">',
        attachments=[{"filename": "a.pdf", "mime_type": "application/pdf"}],
    )

    assert [part.get_content_type() for part in parsed.walk()] == [
        "multipart/mixed",
        "multipart/alternative",
        "text/plain",
        "multipart/related",
        "text/html",
        "image/png",
        "application/pdf",
    ]


def test_does_not_reveal_the_gateway_host_name():
    message = create_message(body_html=f'<img src="{PNG_DATA_URL}">')

    assert f"@{socket.getfqdn()}".encode() not in build_message(message, [])


@settings(derandomize=True, max_examples=100, deadline=None)
@given(st.text(st.characters(codec="utf-8", exclude_characters="\r\n\x00"), max_size=300))
def test_user_text_adds_no_header_and_keeps_lines_valid(text):
    message = create_message(
        subject=f"S{text}",
        to=[{"name": text, "email": "a@harbor.test"}],
        body_text=text,
        attachments=[{"filename": text, "mime_type": text}],
    )

    raw_message = build_message(message, [PNG_BYTES])

    assert raw_message.isascii()
    assert all(len(line) <= 998 and b"\n" not in line for line in raw_message.split(b"\r\n"))
    expected_names = ["Date", "Message-ID", "From", "To", "Subject", "MIME-Version", "Content-Type"]
    assert message_from_bytes(raw_message).keys() == expected_names
