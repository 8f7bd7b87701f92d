"""Builders of raw MIME entities, which can be as malformed as a test needs."""

import base64
import hashlib

PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(range(40))


def build_entity(content_type, body, *header_lines):
    lines = [f"Content-Type: {content_type}", *header_lines, "", ""]
    return "\r\n".join(lines).encode() + (body.encode() if isinstance(body, str) else body)


def build_multipart(subtype, *entities):
    boundary = hashlib.sha256(b"".join(entities)).hexdigest()[:16]
    delimiter = f"--{boundary}".encode()
    body = b"".join(delimiter + b"\r\n" + entity + b"\r\n" for entity in entities)
    return build_entity(f'multipart/{subtype}; boundary="{boundary}"', body + delimiter + b"--\r\n")


def build_text(text="Hello"):
    return build_entity("text/plain; charset=utf-8", text)


def build_html(html):
    return build_entity("text/html; charset=utf-8", html)


def build_image(*header_lines, content=PNG_CONTENT):
    encoded_content = base64.encodebytes(content)
    return build_entity(
        "image/png", encoded_content, "Content-Transfer-Encoding: base64", *header_lines
    )


def build_nested_message(depth):
    entity = build_text()
    for _ in range(depth):
        entity = build_multipart("mixed", entity)
    return entity
