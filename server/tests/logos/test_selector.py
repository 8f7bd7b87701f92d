import pytest

from braid.logos.errors import LogoRejectedError
from braid.logos.selector import normalize_logo_domain, parse_selector_header
from braid.mime.headers import parse_headers
from tests.support.logos import DOMAIN, NOW, build_svg, open_png

SELECTED_DOMAIN = f"travel._bimi.{DOMAIN}"
RED_SVG = build_svg('<rect width="10" height="10" fill="red"/>')


@pytest.mark.parametrize("header_value", ["v=BIMI1; s=travel;", " v=BIMI1;\r\n\ts = Travel"])
def test_reads_the_selector_of_a_header(header_value):
    header_block = f"BIMI-Selector: {header_value}\r\n".encode()

    assert parse_headers(header_block).bimi_selector == "travel"


@pytest.mark.parametrize(
    "header_value",
    ["", "v=BIMI1; s=default", "s=travel", "v=BIMI1; s=", "v=BIMI1; s=a._bimi.other.test"],
)
def test_uses_the_default_selector_for_an_absent_or_invalid_header(header_value):
    assert parse_selector_header(header_value) is None


@pytest.mark.parametrize(
    ("logo_domain", "expected"),
    [
        ("Travel._bimi.Bücher.test", "travel._bimi.xn--bcher-kva.test"),
        (f"default._bimi.{DOMAIN}", DOMAIN),
        (f"a b._bimi.{DOMAIN}", None),
        ("travel._bimi.", None),
    ],
)
def test_normalizes_the_cache_key(logo_domain, expected):
    assert normalize_logo_domain(logo_domain) == expected


@pytest.mark.parametrize("certified_name", [DOMAIN, SELECTED_DOMAIN])
def test_draws_the_logo_of_the_selector(verifier, network, authority, certified_name):
    chain = authority.issue_mark_certificate(certified_name, RED_SVG)
    network.publish_mark(DOMAIN, chain, "travel")

    logo = verifier.fetch_logo(SELECTED_DOMAIN, NOW)

    assert open_png(logo.png).getpixel((9, 9)) == (255, 0, 0, 255)


def test_rejects_a_certificate_for_another_selector(verifier, network, authority):
    network.publish_mark(DOMAIN, authority.issue_mark_certificate(SELECTED_DOMAIN, RED_SVG))

    with pytest.raises(LogoRejectedError, match="another domain"):
        verifier.fetch_logo(DOMAIN, NOW)


def test_rejects_a_selector_without_a_record(verifier):
    with pytest.raises(LogoRejectedError, match="no BIMI record"):
        verifier.fetch_logo(SELECTED_DOMAIN, NOW)
