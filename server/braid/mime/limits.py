"""Limits on the size and nesting of a received message."""

from braid.errors import ErrorCode, GatewayError

MEBIBYTE = 1024 * 1024

# A whole message that is parsed in memory.
MAX_MESSAGE_BYTES = 64 * MEBIBYTE
# The encoded text and HTML parts of one message, together.
MAX_BODY_BYTES = 8 * MEBIBYTE
# The images embedded in one HTML body, together. Images past the limit are listed as attachments.
MAX_INLINE_IMAGE_BYTES = 10 * MEBIBYTE
# Header bytes past the limit are ignored.
MAX_HEADER_BYTES = 256 * 1024

MAX_MIME_DEPTH = 32
MAX_PART_COUNT = 1000
MAX_HTML_DEPTH = 2000
MAX_HTML_TAG_COUNT = 200_000
MAX_HTML_ATTRIBUTE_COUNT = 1000


def check_size(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise GatewayError(ErrorCode.SIZE_LIMIT_EXCEEDED, f"{name} {value} exceeds {limit}")


def check_depth(name: str, value: int, limit: int) -> None:
    if value > limit:
        raise GatewayError(ErrorCode.MIME_DEPTH_EXCEEDED, f"{name} {value} exceeds {limit}")
