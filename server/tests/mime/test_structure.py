import base64
from unittest.mock import Mock

import pytest

from braid.errors import ErrorCode
from braid.mime import parse_message
from braid.mime.body import build_message_body
from braid.mime.body_ref import decode_body_ref, encode_body_ref
from braid.mime.limits import (
    MAX_BODY_BYTES,
    MAX_INLINE_IMAGE_BYTES,
    MAX_MESSAGE_BYTES,
    MAX_MIME_DEPTH,
    MAX_PART_COUNT,
)
from braid.mime.message import extract_attachment, parse_message_body, parse_message_outline
from braid.mime.raw_message import split_message
from braid.mime.selection import select_parts
from tests.support.error_codes import expect_error_code
from tests.support.mime_entities import (
    PNG_CONTENT,
    build_entity,
    build_html,
    build_image,
    build_multipart,
    build_nested_message,
    build_text,
)

PNG_URL = f"data:image/png;base64,{base64.b64encode(PNG_CONTENT).decode()}"
LOGO_HTML = build_html('<img src="cid:logo%40x">')
LOGO_IMAGE = build_image("Content-ID: <Logo@x>")
ATTACHED_IMAGE = build_image("Content-ID: <logo@x>", "Content-Disposition: attachment")
PDF = build_entity('application/octet-stream; name="a.pdf"', "%PDF")


def list_loaded_part_ids(raw_message):
    message = split_message(raw_message)
    load_parts = Mock(return_value=message.contents)
    build_message_body(select_parts(message.root).body, load_parts)
    return [part.part_id for call in load_parts.call_args_list for part in call.args[0]]


def test_reads_both_alternatives():
    message = parse_message(build_multipart("alternative", build_text("A"), build_html("<b>B</b>")))

    assert (message.body_text, message.body_html, message.attachments) == ("A", "<b>B</b>", [])


def test_takes_the_text_from_html_when_the_plain_alternative_is_blank():
    raw_message = build_multipart("alternative", build_text(" "), build_html("B"))

    assert parse_message(raw_message).body_text == "B"


def test_drops_an_html_alternative_that_displays_nothing():
    html = build_html("<style>p{margin:0}</style><p>&nbsp;</p>")

    assert parse_message(build_multipart("alternative", build_text(), html)).body_html is None


def test_reads_html_after_a_self_closed_title():
    assert parse_message(build_html("<head><title/></head><body>Hi")).body_html == "Hi"


@pytest.mark.parametrize("content_type", ["text / html", "(note) text/html", "text/html, a=b"])
def test_reads_an_irregular_content_type(content_type):
    assert parse_message(build_entity(content_type, "Hi")).body_html == "Hi"


def test_reads_markdown_as_text():
    assert parse_message(build_entity("text/markdown", "# Hi")).body_text == "# Hi"


def test_reads_a_part_without_an_empty_line_after_its_header():
    raw_message = build_entity("multipart/mixed; boundary=x", "--x\nX-A: b\nHi there\n--x--")

    assert parse_message(raw_message).body_text == "Hi there"


def test_ignores_trailing_space_in_a_boundary():
    raw_message = build_entity('multipart/mixed; boundary="x "', "--x\n\nHi\n--x--")

    assert parse_message(raw_message).body_text == "Hi"


def test_joins_text_that_an_attachment_interrupts():
    raw_message = build_multipart("mixed", build_text("Before"), PDF, build_text("After"))

    assert parse_message(raw_message).body_text == "Before\n\nAfter"


def test_escapes_a_plain_footer_in_an_html_body():
    raw_message = build_multipart("mixed", build_html("Hi"), build_text("<list@x.test>"))

    assert "&lt;list@x.test&gt;" in parse_message(raw_message).body_html


def test_displays_a_body_that_has_a_file_name():
    assert parse_message(build_entity("text/plain; name=note.txt", "Hi")).body_text == "Hi"


def test_reads_a_multipart_whose_boundary_never_occurs_as_text():
    assert parse_message(build_entity("multipart/mixed; boundary=x", "Hi")).body_text == "Hi"


def test_reads_a_multipart_without_a_closing_boundary():
    raw_message = build_entity("multipart/mixed; boundary=x", "--x\n\nOne\n--x\n\nTwo")

    assert parse_message(raw_message).body_text == "One\n\nTwo"


@pytest.mark.parametrize("line_ending", [b"\n", b"\r"])
def test_reads_any_line_ending(line_ending):
    raw_message = build_multipart("mixed", build_text("One\r\nTwo"), PDF)

    assert parse_message(raw_message.replace(b"\r\n", line_ending)) == parse_message(raw_message)


def test_does_not_split_at_a_longer_boundary():
    raw_message = build_entity("multipart/mixed; boundary=x", "--x\n\nOne\n--xy\n--x--")

    assert parse_message(raw_message).body_text == "One\n--xy"


def test_keeps_the_bytes_of_an_attached_message():
    attached_message = b"Subject: Inner\r\n" + build_multipart("mixed", build_text(), PDF)
    raw_message = build_multipart(
        "mixed", build_text(), build_entity("message/rfc822", attached_message)
    )

    assert extract_attachment(raw_message, "2") == attached_message


@pytest.mark.parametrize(
    ("content_type", "expected"),
    [
        ("application/octet-stream; name=a.pdf", "application/pdf"),
        ("application/force-download; name=a.PDF", "application/pdf"),
        ("binary/octet-stream; name=a.webp", "image/webp"),
    ],
)
def test_types_a_generic_attachment_by_its_extension(content_type, expected):
    assert parse_message(build_entity(content_type, "x")).attachments[0].mime_type == expected


def test_hides_an_unnamed_signature():
    signature = build_entity("application/pgp-signature", "abc")

    assert parse_message(build_multipart("signed", build_text(), signature)).attachments == []


def test_includes_attachment_content_on_request():
    body = parse_message_body(build_image(), include_attachment_content=True)

    assert base64.b64decode(body.attachments[0].content_base64) == PNG_CONTENT


@pytest.mark.parametrize(
    "raw_message",
    [
        pytest.param(build_multipart("related", LOGO_HTML, LOGO_IMAGE), id="related"),
        pytest.param(build_multipart("related", LOGO_IMAGE, LOGO_HTML), id="image first"),
        pytest.param(build_multipart("mixed", LOGO_HTML, ATTACHED_IMAGE), id="attached"),
        pytest.param(build_multipart("related", build_html("Hi"), LOGO_IMAGE), id="unreferenced"),
    ],
)
def test_embeds_image(raw_message):
    assert f'<img src="{PNG_URL}"' in parse_message(raw_message).body_html


@pytest.mark.parametrize(
    ("html", "content_id"),
    [
        ('<img src="cid:my logo (1).png">', "my logo (1).png"),
        ('<img src="cid:a&amp;b">', "a&b"),
        ('<img src="&#99;id:a">', "a"),
        ("<table background=cid:a></table>", "a"),
        ("<p style='background:url(\"cid:a\")'></p>", "a"),
        ("<style>p{background:url( 'cid:a' )}</style>", "a"),
    ],
)
def test_embeds_an_image_only_at_its_reference(html, content_id):
    image = build_image(f"Content-ID: <{content_id}>")

    body_html = parse_message(build_multipart("related", build_html(html), image)).body_html

    assert body_html.count(PNG_URL) == 1
    assert "cid:" not in body_html


def test_empties_a_reference_to_a_missing_image():
    assert parse_message(LOGO_HTML).body_html == '<img src="">'


def test_lists_an_image_in_plain_mail_as_a_file():
    [image] = parse_message(build_multipart("mixed", build_text(), LOGO_IMAGE)).attachments

    assert not image.is_inline


def test_lists_an_image_past_the_inline_limit_as_a_file():
    image = build_image("Content-ID: <logo@x>", content=bytes(MAX_INLINE_IMAGE_BYTES + 1000))

    assert not parse_message(build_multipart("related", LOGO_HTML, image)).attachments[0].is_inline


def test_loads_no_attachment_with_the_body():
    raw_message = build_multipart("mixed", build_html("Hi"), ATTACHED_IMAGE, PDF)

    assert list_loaded_part_ids(raw_message) == ["1"]


def test_body_ref_gives_the_same_body():
    flowed_text = build_entity("text/plain; charset=latin1; format=flowed", b"caf\xe9 \r\nnoir")
    related = build_multipart("related", LOGO_HTML, LOGO_IMAGE)
    message = split_message(build_multipart("alternative", flowed_text, related))
    parts = select_parts(message.root).body

    body = build_message_body(decode_body_ref(encode_body_ref(parts)), lambda _: message.contents)

    assert body == build_message_body(parts, lambda _: message.contents)


def test_body_ref_refuses_a_part_id_that_is_not_a_section_number():
    with expect_error_code(ErrorCode.INVALID_REQUEST):
        decode_body_ref('[[["1] BODY[","text/plain","",1,"",{}]],[],[],[]]')


def test_reads_a_message_at_the_depth_limit():
    assert parse_message(build_nested_message(MAX_MIME_DEPTH)).body_text == "Hello"


def test_refuses_a_message_past_the_depth_limit():
    with expect_error_code(ErrorCode.MIME_DEPTH_EXCEEDED):
        parse_message(build_nested_message(MAX_MIME_DEPTH + 1))


def test_outline_of_a_message_past_the_limits_has_its_headers():
    outline = parse_message_outline(b"Subject: Deep\r\n" + build_nested_message(MAX_MIME_DEPTH + 1))

    assert (outline.headers.subject, outline.selection) == ("Deep", None)


@pytest.mark.parametrize(
    "build_raw_message",
    [
        pytest.param(lambda: bytes(MAX_MESSAGE_BYTES + 1), id="message"),
        pytest.param(lambda: build_text("a" * (MAX_BODY_BYTES + 1)), id="body"),
        pytest.param(lambda: build_multipart("mixed", *[PDF] * (MAX_PART_COUNT + 1)), id="parts"),
        pytest.param(
            lambda: build_multipart(
                "related",
                build_html('<img src="&#99;id:a">' * 100),
                build_image("Content-ID: <a>", content=bytes(1_000_000)),
            ),
            id="repeated image",
        ),
    ],
)
def test_refuses_a_message_past_a_size_limit(build_raw_message):
    with expect_error_code(ErrorCode.SIZE_LIMIT_EXCEEDED):
        parse_message(build_raw_message())
