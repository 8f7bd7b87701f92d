"""Validation and rasterization of a logo's SVG."""

import re
import subprocess
import sys
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError, tostring

from defusedxml import ElementTree

from braid.logos.errors import LogoRejectedError

LOGO_SIZE_PIXELS = 288
RASTERIZE_TIMEOUT_SECONDS = 10.0
MAX_ELEMENT_DEPTH = 64

_SVG_NAMESPACE = "{http://www.w3.org/2000/svg}"
_RASTERIZER_PATH = Path(__file__).with_name("rasterizer.py")
# The elements of SVG Tiny PS, and the static ones that design tools commonly export with them.
_ALLOWED_ELEMENTS = {
    *("svg", "title", "desc", "metadata", "defs", "g", "use", "text", "textArea", "tspan"),
    *("path", "rect", "circle", "ellipse", "line", "polyline", "polygon"),
    *("solidColor", "linearGradient", "radialGradient", "stop", "clipPath", "mask", "style"),
}
_EXTERNAL_CSS_REFERENCE = re.compile(r"@import|url\((?!\s*['\"]?#)", re.IGNORECASE)


def rasterize_svg(svg: bytes, timeout_seconds: float = RASTERIZE_TIMEOUT_SECONDS) -> bytes:
    """Return a PNG that fits LOGO_SIZE_PIXELS square.

    The renderer runs in a child process, which is the only way to stop native code on time.
    """
    try:
        return subprocess.run(
            [sys.executable, "-I", _RASTERIZER_PATH, str(LOGO_SIZE_PIXELS)],
            input=tostring(_parse_svg(svg)),
            capture_output=True,
            timeout=timeout_seconds,
            check=True,
        ).stdout
    except subprocess.TimeoutExpired as error:
        raise LogoRejectedError(f"Rasterizing exceeded {timeout_seconds} seconds.") from error
    except subprocess.CalledProcessError as error:
        raise LogoRejectedError("The renderer rejected the SVG.") from error


def _parse_svg(svg: bytes) -> Element:
    try:
        root: Element = ElementTree.fromstring(svg, forbid_dtd=True)
    except (ParseError, ValueError, LookupError) as error:
        raise LogoRejectedError("The SVG is malformed or has a DTD.") from error
    if root.tag != f"{_SVG_NAMESPACE}svg" or root.get("baseProfile") != "tiny-ps":
        raise LogoRejectedError("The document is not SVG Tiny PS.")
    _validate_element(root, depth=0)
    return root


def _validate_element(element: Element, depth: int) -> None:
    if depth > MAX_ELEMENT_DEPTH:
        raise LogoRejectedError(f"The SVG nests more than {MAX_ELEMENT_DEPTH} elements.")
    name = element.tag.removeprefix(_SVG_NAMESPACE)
    if name not in _ALLOWED_ELEMENTS:
        raise LogoRejectedError("The SVG has an element that a logo may not use.")
    if name == "metadata":
        # Holds RDF in other namespaces, which is not drawn.
        element.clear()
    if _has_external_reference(element):
        raise LogoRejectedError("The SVG has an external reference.")
    for child in element:
        _validate_element(child, depth + 1)


def _has_external_reference(element: Element) -> bool:
    links = (value for name, value in element.attrib.items() if name.endswith("href"))
    texts = (*element.attrib.values(), element.text or "")
    return any(not link.startswith("#") for link in links) or any(
        _EXTERNAL_CSS_REFERENCE.search(text) for text in texts
    )
