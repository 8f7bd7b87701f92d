"""Builds the displayable body of a message from its parts."""

import base64
from collections.abc import Callable, Mapping, Sequence
from html import escape

from braid.mime.content_ids import (
    count_content_id_references,
    normalize_content_id,
    replace_content_id_references,
)
from braid.mime.html_limits import check_html_limits
from braid.mime.html_text import convert_html_to_text
from braid.mime.limits import MAX_BODY_BYTES, MAX_INLINE_IMAGE_BYTES, check_size
from braid.mime.part_text import decode_part_text
from braid.mime.sanitizer import has_remote_content, has_visible_content, sanitize_html
from braid.mime.selection import HTML_MIME_TYPE, BodyParts
from braid.mime.snippets import summarize_text
from braid.mime.structure import MimePart
from braid.mime.transfer_encoding import decode_transfer_encoding
from braid.models.message import MessageBody

# Returns the content of the given parts, still transfer-encoded, by part id.
PartLoader = Callable[[Sequence[MimePart]], Mapping[str, bytes]]

# Every reference to an image repeats its data: URL.
_MAX_EMBEDDED_IMAGE_BYTES = 3 * MAX_INLINE_IMAGE_BYTES


def build_message_body(body: BodyParts, load_parts: PartLoader) -> MessageBody:
    """Returns the body with `attachments` unset.

    Calls `load_parts` at most once, and again only if the HTML displays an attached image.
    Raises SIZE_LIMIT_EXCEEDED before loading a body past the limit, or MIME_DEPTH_EXCEEDED.
    """
    text_parts = list({part.part_id: part for part in body.text_parts + body.html_parts}.values())
    check_size("body size", sum(part.encoded_size for part in text_parts), MAX_BODY_BYTES)
    contents = dict(load_parts(text_parts + body.inline_images)) if text_parts else {}
    texts = {
        part.part_id: decode_part_text(part, _decode_content(part, contents)) for part in text_parts
    }

    body_html = None
    if body.html_parts:
        documents = [_convert_to_html(part, texts[part.part_id]) for part in body.html_parts]
        body_html = _build_html(documents, body, contents, load_parts)

    body_text = _build_text(body.text_parts, texts) or _build_text(body.html_parts, texts)
    return MessageBody(
        body_html=body_html,
        body_text=body_text or None,
        snippet=summarize_text(body_text),
        has_remote_content=has_remote_content(body_html or ""),
        attachments=None,
    )


def _convert_to_html(part: MimePart, text: str) -> str:
    if part.mime_type == HTML_MIME_TYPE:
        return text
    return f'<div style="white-space:pre-wrap">{escape(text)}</div>'


def _convert_to_text(part: MimePart, text: str) -> str:
    if part.mime_type != HTML_MIME_TYPE:
        return text
    check_html_limits(text)
    return convert_html_to_text(text)


def _build_text(parts: list[MimePart], texts: Mapping[str, str]) -> str:
    sections = (_convert_to_text(part, texts[part.part_id]) for part in parts)
    return "\n\n".join(section.strip("\n") for section in sections if section.strip())


def _build_html(
    documents: list[str], body: BodyParts, contents: dict[str, bytes], load_parts: PartLoader
) -> str | None:
    html = "".join(map(sanitize_html, documents))
    reference_counts = count_content_id_references(html)
    attached_images = [
        part for part in body.referable_images if reference_counts[_get_content_id(part)]
    ]
    if attached_images:
        contents.update(load_parts(attached_images))

    images = body.inline_images + attached_images
    embedded_size = sum(
        part.decoded_size * reference_counts[_get_content_id(part)] for part in images
    )
    check_size("embedded image size", embedded_size, _MAX_EMBEDDED_IMAGE_BYTES)
    image_urls = {_get_content_id(part): _build_data_url(part, contents) for part in images}

    # An inline image has no attachment chip, so one that the HTML omits follows the text.
    unreferenced_images = [
        f'<p><img src="{url}" alt=""></p>'
        for content_id, url in image_urls.items()
        if not reference_counts[content_id]
    ]
    if not unreferenced_images and not has_visible_content(html):
        return None
    return (replace_content_id_references(html, image_urls) + "".join(unreferenced_images)).strip()


def _get_content_id(part: MimePart) -> str:
    return normalize_content_id(part.bare_content_id)


def _decode_content(part: MimePart, contents: Mapping[str, bytes]) -> bytes:
    return decode_transfer_encoding(contents[part.part_id], part.transfer_encoding)


def _build_data_url(part: MimePart, contents: Mapping[str, bytes]) -> str:
    content = _decode_content(part, contents)
    return f"data:{part.effective_mime_type};base64,{base64.b64encode(content).decode()}"
