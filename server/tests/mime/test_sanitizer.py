import pytest

from braid.errors import ErrorCode
from braid.mime import sanitize_html
from braid.mime.limits import MAX_HTML_ATTRIBUTE_COUNT, MAX_HTML_DEPTH
from braid.mime.sanitizer import has_remote_content
from tests.support.error_codes import expect_error_code


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<script>alert(1)</script>Hi", "Hi"),
        ('<b onclick="alert(1)">Hi</b>', "<b>Hi</b>"),
        ('<form action="https://a.test"><input name="p"><button>Go</button></form>', "Go"),
        ('<iframe src="https://a.test">x</iframe><embed src="https://a.test">', ""),
        ('<meta http-equiv="refresh" content="0;url=https://a.test"><base href="/">', ""),
        ('<link rel="preconnect" href="https://a.test">', ""),
        ('<video poster="https://a.test/x"><source src="https://a.test/y"></video>', ""),
        ("<svg><style><img src=x onerror=alert(1)></style></svg>", "<img>"),
        ('<img srcset="https://a.test/x 2x" src="file:///x">', "<img>"),
        ('<b title="</style><meta>"></b>', '<b title="&lt;/style&gt;&lt;meta&gt;"></b>'),
        ('<img src="data:text/html,x">', "<img>"),
    ],
)
def test_removes_active_content(html, expected):
    assert sanitize_html(html) == expected


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", " JaVa\tScript:x", "data:image/png,x", "braid://x", "/relative"]
)
def test_removes_link_target(url):
    assert "href" not in sanitize_html(f'<a href="{url}">Link</a>')


@pytest.mark.parametrize("url", ["https://a.test/", "mailto:a@x.test", "tel:+15550100"])
def test_keeps_link_target(url):
    assert f'href="{url}"' in sanitize_html(f'<a href="{url}">Link</a>')


def test_keeps_table_layout():
    row = '<tr><td style="color:red">A</td></tr>'
    html = f'<table width="600" bgcolor="#fff"><tbody>{row}</tbody></table>'

    assert sanitize_html(html) == html


def test_keeps_style_sheets_from_the_head():
    html = "<html><head><title>T</title><style>td > a{color:red}</style></head><body>Hi</body>"

    assert sanitize_html(html) == "<style>td > a{color:red}</style>Hi"


def test_moves_the_colors_of_the_body_to_a_wrapper():
    html = '<body bgcolor="#000" text="#fff" onload="x()">Hi</body>'

    assert sanitize_html(html) == '<div style="background-color:#000;color:#fff;">Hi</div>'


def test_completes_a_link_target_without_a_scheme():
    assert 'href="https://www.a.test"' in sanitize_html('<a href="www.a.test">Link</a>')


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ('<img src="https://a.test/x">', True),
        ('<img src="//a.test/x">', True),
        ('<table background="http://a.test/x"></table>', True),
        ("<p style='background:url(\"https://a.test/x\")'></p>", True),
        ("<style>@import 'https://a.test/x';</style>", True),
        ("<p style=\"background:image-set('https://a.test/x' 1x)\"></p>", True),
        ('<a href="https://a.test/">https://a.test/</a>', False),
        ('<img src="data:image/png;base64,AA">', False),
    ],
)
def test_detects_remote_content(html, expected):
    assert has_remote_content(sanitize_html(html)) is expected


@pytest.mark.parametrize("markup", ["<div>", "<div></span>", "<div><!--</div>-->"])
def test_refuses_markup_past_the_depth_limit(markup):
    with expect_error_code(ErrorCode.MIME_DEPTH_EXCEEDED):
        sanitize_html(markup * (MAX_HTML_DEPTH + 1))


def test_accepts_many_unclosed_paragraphs():
    assert sanitize_html("<p>a" * (MAX_HTML_DEPTH + 1)).endswith("<p>a</p>")


def test_refuses_a_tag_past_the_attribute_limit():
    attributes = " ".join(f'a{index}=">"' for index in range(MAX_HTML_ATTRIBUTE_COUNT + 1))

    with expect_error_code(ErrorCode.SIZE_LIMIT_EXCEEDED):
        sanitize_html(f"<p {attributes}>")
