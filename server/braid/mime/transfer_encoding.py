"""Content-Transfer-Encoding decoders. Damaged input is decoded as far as possible."""

import binascii
import re
import string
from collections.abc import Iterable, Iterator

_BASE64_ALPHABET = (string.ascii_uppercase + string.ascii_lowercase + string.digits + "+/").encode()
_NON_BASE64_BYTES = bytes(byte for byte in range(256) if byte not in _BASE64_ALPHABET + b"=")
_UUENCODE_TO_BASE64 = bytes(_BASE64_ALPHABET[(byte - 32) % 64] for byte in range(256))
_BASE64_PADDING = re.compile(rb"=+")
_PADDED_SOFT_LINE_BREAK = re.compile(rb"=[ \t]+(?=\r?\n)")
_UUENCODE_NAMES = {"x-uuencode", "uuencode", "x-uue", "uue"}

# Base64 lines hold 57 bytes in 76 characters and CRLF; uuencode lines hold 45 in 61 and CRLF.
_BASE64_RATIO = 57 / 78
_UUENCODE_RATIO = 45 / 63


def decode_transfer_encoding(content: bytes, encoding: str) -> bytes:
    return b"".join(stream_transfer_decoding([content], encoding))


def stream_transfer_decoding(chunks: Iterable[bytes], encoding: str) -> Iterator[bytes]:
    """Decodes `chunks`, which may be split at any byte. An unknown `encoding` is left as it is."""
    if encoding == "base64":
        return _stream_base64(chunks)
    if encoding == "quoted-printable":
        return map(_decode_quoted_printable, _align_to_lines(chunks))
    if encoding in _UUENCODE_NAMES:
        return _stream_uuencode(chunks)
    return iter(chunks)


def estimate_decoded_size(encoded_size: int, encoding: str) -> int:
    if encoding == "base64":
        return round(encoded_size * _BASE64_RATIO)
    if encoding in _UUENCODE_NAMES:
        return round(encoded_size * _UUENCODE_RATIO)
    return encoded_size


def _stream_base64(chunks: Iterable[bytes]) -> Iterator[bytes]:
    remainder = b""
    for chunk in chunks:
        # Some mailers pad every line, so padding ends a segment and not the content.
        *segments, open_segment = _BASE64_PADDING.split(
            remainder + chunk.translate(None, _NON_BASE64_BYTES)
        )
        aligned_length = len(open_segment) - len(open_segment) % 4
        remainder = open_segment[aligned_length:]
        yield b"".join(map(_decode_base64_segment, [*segments, open_segment[:aligned_length]]))
    yield _decode_base64_segment(remainder)


def _decode_base64_segment(segment: bytes) -> bytes:
    has_partial_byte = len(segment) % 4 == 1
    return binascii.a2b_base64((segment[:-1] if has_partial_byte else segment) + b"==")


def _decode_quoted_printable(lines: bytes) -> bytes:
    return binascii.a2b_qp(_PADDED_SOFT_LINE_BREAK.sub(b"=", lines))


def _stream_uuencode(chunks: Iterable[bytes]) -> Iterator[bytes]:
    has_begun = False
    for lines in _align_to_lines(chunks):
        for line in lines.splitlines():
            if not has_begun:
                has_begun = line.startswith(b"begin ")
            elif line.strip() == b"end":
                return
            elif line:
                yield _decode_uuencoded_line(line)


def _decode_uuencoded_line(line: bytes) -> bytes:
    # binascii.a2b_uu raises on the checksum that some encoders append, and on stray characters.
    byte_count = (line[0] - 32) % 64
    base64_line = line[1:].ljust(byte_count * 2).translate(_UUENCODE_TO_BASE64)
    return _decode_base64_segment(base64_line)[:byte_count]


def _align_to_lines(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Regroups `chunks` so that each one but the last ends at a line ending."""
    remainder = b""
    for chunk in chunks:
        lines, line_feed, remainder = (remainder + chunk).rpartition(b"\n")
        yield lines + line_feed
    yield remainder
