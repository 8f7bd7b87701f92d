import pytest

from braid.mime import parse_message
from braid.mime.html_text import convert_html_to_text
from braid.mime.message import parse_message_outline
from tests.support.mime_entities import build_entity, build_html, build_text


@pytest.mark.parametrize(
    ("label", "codec", "text"),
    [
        ("iso-8859-1", "cp1252", "“Café” costs 5 €"),
        ("us-ascii", "utf-8", "Café"),
        ("x-unknown", "utf-8", "Café"),
        ("", "cp1252", "Schöne Grüße aus Köln"),
        ("ks_c_5601-1987", "cp949", "똠방각하"),
        ("gb2312", "gb18030", "镕基"),
        ("shift_jis", "cp932", "①こんにちは"),
        ("iso-2022-jp", "iso2022_jp", "こんにちは"),
        ("utf-8", "utf-8-sig", "Hello"),
        ("unicode-1-1-utf-7", "utf-7", "Unzustellbar für"),
        ("iso-2022-kr", "iso2022_kr", "안녕하세요"),
        ("hz-gb-2312", "hz", "你好"),
        ("base64", "utf-8", "Café"),
    ],
)
def test_decodes_charset(label, codec, text):
    raw_message = build_entity(f'text/plain; charset="{label}"', text.encode(codec))

    assert parse_message(raw_message).body_text == text


def test_replaces_only_the_invalid_byte_of_a_body():
    raw_message = build_text("Привет".encode() + b"\xd0!")

    assert parse_message(raw_message).body_text == "Привет\ufffd!"


def test_uses_the_meta_charset_of_unlabelled_html():
    html = '<meta charset="iso-8859-15"><p>5 €</p>'.encode("iso-8859-15")

    assert parse_message(build_entity("text/html", html)).body_text == "5 €"


@pytest.mark.parametrize(
    ("parameters", "text", "expected"),
    [
        ("format=flowed", "one \r\ntwo\r\nthree", "one two\nthree"),
        ("format=flowed; delsp=yes", "to \r\ngether", "together"),
        ("format=Flowed", ">> a \r\n>> b \r\n> c", ">> a b \n> c"),
        ("format=flowed", " From here", "From here"),
        ("format=flowed", "Bye \r\n-- \r\nAnn", "Bye \n-- \nAnn"),
        ("format=fixed", "one \r\ntwo", "one \ntwo"),
    ],
)
def test_joins_flowed_lines(parameters, text, expected):
    assert parse_message(build_entity(f"text/plain; {parameters}", text)).body_text == expected


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<title>T</title><style>p{}</style><p>One</p><p>Two</p>", "One\n\nTwo"),
        ("un<b>break</b>able\n  text<br>next", "unbreakable text\nnext"),
        ("<table><tr><td>A</td><td>B</td></tr><tr><td>C</td></tr></table>", "A B\nC"),
        ("Yes<blockquote>Lunch?</blockquote>", "Yes\n> Lunch?"),
        ("<pre>a\n  b</pre>", "a\n  b"),
    ],
)
def test_converts_html_to_text(html, expected):
    assert convert_html_to_text(html) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Yes.\n\nOn Monday, Ann wrote:\n> Lunch?", "Yes."),
        ("Yes.\n\nOn Monday at 9:00, Ann Lee\n<ann@a.test> wrote:\n> Lunch?", "Yes."),
        ("Ann schrieb:\n> Lunch?\nJa.\n> Where?\nHier.", "Ja. Hier."),
        ("Yes.\n\n-----Original Message-----\nLunch?", "Yes."),
        ("Yes.\n\nFrom: Ann\nSent: Monday\n\nLunch?", "Yes."),
        ("Yes.\n-- \nBob", "Yes."),
        ("> Only a quote", "Only a quote"),
        ("[image: Logo] News <https://a.test/x>\n=======\nToday", "News Today"),
        ("Agenda:\n1. Budget", "Agenda: 1. Budget"),
        ("-----BEGIN PGP SIGNED MESSAGE-----\nHash: SHA1\n\nHi", "Hi"),
    ],
)
def test_snippet_has_only_what_the_sender_wrote(text, expected):
    assert parse_message_outline(build_text(text)).snippet == expected


def test_snippet_of_html_has_no_markup_or_preheader_padding():
    html = "<style>p{color:red}</style><div>Tom &amp; Ann&zwnj;&nbsp;&zwnj;&nbsp;</div><p>Hi</p>"

    assert parse_message_outline(build_html(html)).snippet == "Tom & Ann Hi"


@pytest.mark.parametrize("markup", ["[image: a long description]", "<a href=x>", "---- &nbsp;"])
@pytest.mark.parametrize("word_count", [30, 38, 39, 40, 50])
def test_snippet_of_a_long_text_is_filled_past_its_markup(markup, word_count):
    text = f"{'word ' * word_count}{markup} {'word ' * 60}"
    assert parse_message_outline(build_text(text)).snippet == " ".join(["word"] * 40)


def test_snippet_of_a_long_unlabelled_line_has_no_broken_character():
    raw_message = build_entity("text/plain", "語" * 2000)

    assert parse_message_outline(raw_message).snippet == "語" * 200
