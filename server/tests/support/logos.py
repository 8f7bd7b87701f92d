"""Builders for the logo tests."""

import io
from datetime import UTC, datetime

from PIL import Image

NOW = datetime(2027, 1, 11, tzinfo=UTC)
DOMAIN = "fernbank.test"
GREEN_SQUARE = '<rect width="10" height="10" fill="#00FF00"/>'


def build_svg(content=GREEN_SQUARE):
    return (
        '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" '
        'version="1.2" baseProfile="tiny-ps" viewBox="0 0 10 10">'
        f"<title>Fernbank</title>{content}</svg>"
    ).encode()


def open_png(png):
    return Image.open(io.BytesIO(png), formats=["PNG"])
