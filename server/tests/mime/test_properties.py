import base64
import binascii
from email.header import Header
from email.message import EmailMessage
from email.utils import encode_rfc2231, formataddr
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st
from selectolax.lexbor import LexborHTMLParser

from braid.mime import parse_message, sanitize_html
from braid.mime.addresses import parse_addresses
from braid.mime.header_text import decode_header_text, normalize_line
from braid.mime.message import extract_attachment, parse_message_body, parse_message_outline
from braid.mime.parameters import decode_parameters
from braid.mime.transfer_encoding import decode_transfer_encoding, stream_transfer_decoding

LINES = st.text(st.characters(categories=["L", "N", "P", "S"]) | st.just(" "), min_size=1).map(
    normalize_line
)
MESSAGE_FRAGMENTS = st.sampled_from(
    [
        *(b"\r\n", b"\n", b"\r\n\r\n", b" ", b'"', b"<", b">", b"(", b";", b",", b"@", b"\\", b"="),
        *(b"\nFrom: ", b"\nTo: ", b"\nSubject: ", b"\nDate: ", b"1 Jan 2027 1:1 +99", b"\n--b\n"),
        *(b"\nContent-Type: multipart/mixed; boundary=b", b"\nContent-Type: text/html"),
        *(b"; charset=", b"utf-7", b"utf-16", b"+2AA-", b"; name*=", b"''%", b"; format=flowed"),
        *(b"\nContent-Transfer-Encoding: ", b"base64", b"x-uuencode", b"\nbegin 644 a\n"),
        *(b"=?utf-7?Q?", b"=?utf-8?B?", b"?=", b"<frameset>", b"&#xD800;"),
    ]
)
HTML_FRAGMENTS = st.sampled_from(
    [
        *("<style>", "</style>", "<svg>", "<math>", "<mtext>", "<table>", "<noscript>", "<!--"),
        *("-->", "<script>", "<form>", "<body ", "<a ", "<img ", ">", '"', " onerror=x "),
        *(' title="', " href=javascript:x ", "</noscript>", "<textarea>", "<xmp>", "<select>"),
    ]
)


def uuencode(content):
    lines = [binascii.b2a_uu(content[index : index + 45]) for index in range(0, len(content), 45)]
    return b"begin 644 file\n" + b"".join(lines) + b"`\nend\n"


@pytest.mark.parametrize(
    ("encoding", "encode"),
    [
        ("base64", base64.encodebytes),
        ("quoted-printable", lambda content: binascii.b2a_qp(content, istext=False)),
        ("x-uuencode", uuencode),
    ],
)
@given(content=st.binary(max_size=300), split_indices=st.lists(st.integers(0, 500)))
def test_streaming_restores_content_split_anywhere(encoding, encode, content, split_indices):
    encoded_content = encode(content)
    bounds = pairwise([0, *sorted(split_indices), None])
    chunks = [encoded_content[start:end] for start, end in bounds]

    assert b"".join(stream_transfer_decoding(chunks, encoding)) == content


@given(st.lists(st.binary(max_size=20)))
def test_base64_may_be_padded_on_every_line(segments):
    encoded_content = b"\r\n".join(map(base64.b64encode, segments))

    assert decode_transfer_encoding(encoded_content, "base64") == b"".join(segments)


@given(LINES)
def test_header_text_round_trips(text):
    assert decode_header_text(Header(text, "utf-8").encode().encode()) == text


@given(st.lists(LINES.filter(lambda name: name and "=?" not in name), max_size=4))
def test_display_names_round_trip(names):
    value = ", ".join(formataddr((name, "ann@a.test")) for name in names)

    assert [address.name for address in parse_addresses(value.encode())] == names


@given(LINES.filter(lambda name: not name.startswith("=?")))
def test_file_names_round_trip(name):
    pairs = [(b"filename*", encode_rfc2231(name, "utf-8").encode())]

    assert decode_parameters(pairs) == {"filename": name}


@given(st.binary(min_size=1))
def test_attachment_content_round_trips(content):
    message = EmailMessage()
    message.set_content("Hi")
    message.add_attachment(content, "application", "pdf", filename="a.pdf")

    assert extract_attachment(message.as_bytes(), "2") == content


@given(st.lists(MESSAGE_FRAGMENTS | st.binary(max_size=4), max_size=40).map(b"".join))
def test_any_message_gives_text_that_utf8_can_encode(raw_message):
    outline = parse_message_outline(raw_message)
    texts = [outline.snippet, outline.headers.subject, parse_message(raw_message).sender.email]

    assert parse_message_body(raw_message).model_dump_json()
    assert "".join(texts).encode().decode() == "".join(texts)


@given(st.lists(HTML_FRAGMENTS, max_size=20).map("".join))
def test_sanitized_html_has_no_active_content_when_parsed_again(html):
    document = LexborHTMLParser(sanitize_html(html))

    assert document.css("script, form, svg, math, [onerror], [href^=javascript]") == []
