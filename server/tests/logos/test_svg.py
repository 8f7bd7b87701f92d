import pytest

from braid.logos.errors import LogoRejectedError
from braid.logos.svg import LOGO_SIZE_PIXELS, MAX_ELEMENT_DEPTH, rasterize_svg
from tests.support.logos import GREEN_SQUARE, build_svg, open_png

GREEN = (0, 255, 0, 255)


def test_rasterizes_at_the_logo_size():
    assert open_png(rasterize_svg(build_svg())).size == (LOGO_SIZE_PIXELS, LOGO_SIZE_PIXELS)


@pytest.mark.parametrize(
    "content",
    [
        '<defs><rect id="a" width="10" height="10" fill="lime"/></defs><use xlink:href="#a"/>',
        '<linearGradient id="a"><stop stop-color="lime"/></linearGradient>'
        '<rect width="10" height="10" fill="url(#a)"/>',
        f'<metadata><r:RDF xmlns:r="urn:example"/></metadata>{GREEN_SQUARE}',
        f"<desc>Bücher 書店</desc>{GREEN_SQUARE}",
    ],
)
def test_draws_what_design_tools_export(content):
    assert open_png(rasterize_svg(build_svg(content))).getpixel((9, 9)) == GREEN


def test_bounds_a_very_tall_image():
    svg = build_svg().replace(b"0 0 10 10", b"0 0 10 1000")

    assert max(open_png(rasterize_svg(svg)).size) <= LOGO_SIZE_PIXELS


@pytest.mark.parametrize(
    "content",
    [
        '<use href="https://other.test/a.svg#a"/>',
        '<use xlink:href="other.svg#a"/>',
        '<rect fill="url( https://other.test/a )"/>',
        '<style>@import "https://other.test/a.css";</style>',
    ],
)
def test_rejects_an_external_reference(content):
    with pytest.raises(LogoRejectedError, match="external reference"):
        rasterize_svg(build_svg(content))


@pytest.mark.parametrize("name", ["script", "image", "foreignObject", "filter", "animate"])
def test_rejects_an_element_outside_the_profile(name):
    with pytest.raises(LogoRejectedError, match="element that a logo may not use"):
        rasterize_svg(build_svg(f"<{name}/>"))


@pytest.mark.parametrize("svg", [b'<!DOCTYPE svg [<!ENTITY a "b">]>' + build_svg(), b"<svg", b""])
def test_rejects_malformed_xml_and_a_dtd(svg):
    with pytest.raises(LogoRejectedError, match="malformed or has a DTD"):
        rasterize_svg(svg)


def test_rejects_another_profile():
    with pytest.raises(LogoRejectedError, match="not SVG Tiny PS"):
        rasterize_svg(build_svg().replace(b"tiny-ps", b"full"))


def test_rejects_deep_nesting():
    depth = MAX_ELEMENT_DEPTH + 1

    with pytest.raises(LogoRejectedError, match="nests"):
        rasterize_svg(build_svg("<g>" * depth + "</g>" * depth))


def test_stops_the_renderer_at_the_timeout():
    with pytest.raises(LogoRejectedError, match="Rasterizing exceeded"):
        rasterize_svg(build_svg(), timeout_seconds=0)
