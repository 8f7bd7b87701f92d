"""Decides which parts of a message are its body and which are attachments."""

from collections.abc import Iterator
from dataclasses import dataclass

from braid.mime.limits import (
    MAX_INLINE_IMAGE_BYTES,
    MAX_MIME_DEPTH,
    MAX_PART_COUNT,
    check_depth,
    check_size,
)
from braid.mime.structure import MimePart
from braid.models.message import AttachmentInfo

HTML_MIME_TYPE = "text/html"
_PLAIN_MIME_TYPES = {
    "text/plain",
    "text/enriched",
    "text/markdown",
    "message/delivery-status",
    "message/global-delivery-status",
    "message/disposition-notification",
}
_INLINE_IMAGE_MIME_TYPES = {
    f"image/{subtype}"
    for subtype in ("png", "jpeg", "jpg", "pjpeg", "gif", "webp", "bmp", "heic", "avif", "svg+xml")
}
# Unnamed parts of these types are of no use to a reader.
_HIDDEN_MIME_TYPES = {
    "application/pgp-signature",
    "application/pgp-encrypted",
    "text/x-amp-html",
    "text/watch-html",
}


@dataclass(frozen=True, slots=True)
class BodyParts:
    """The parts that build_message_body reads."""

    # Each list is the whole body in display order, and takes the other type where the message
    # has no alternative. `html_parts` is empty for a message without HTML.
    text_parts: list[MimePart]
    html_parts: list[MimePart]
    inline_images: list[MimePart]
    # Images that are listed as attachments, and are loaded only if the HTML refers to them.
    referable_images: list[MimePart]


@dataclass(frozen=True, slots=True)
class PartSelection:
    body: BodyParts
    attachment_parts: list[MimePart]

    @property
    def snippet_part(self) -> MimePart | None:
        return next(iter(self.body.text_parts), None)

    @property
    def attachments(self) -> list[AttachmentInfo]:
        inline_part_ids = {part.part_id for part in self.body.inline_images}
        return [
            AttachmentInfo(
                part_id=part.part_id,
                filename=part.filename,
                mime_type=part.effective_mime_type,
                size_bytes=part.decoded_size,
                is_inline=part.part_id in inline_part_ids,
            )
            for part in self.attachment_parts
        ]


def select_parts(root: MimePart) -> PartSelection:
    """Raises MIME_DEPTH_EXCEEDED or SIZE_LIMIT_EXCEEDED for a tree past the limits."""
    leaves = list(_iterate_leaves(root, None, 0))
    check_size("part count", len(leaves), MAX_PART_COUNT)

    # Some mailers name the body. It is then displayed, and also listed as an attachment.
    named_texts = [part for part, _ in leaves[:1] if _is_inline_text(part) and part.filename]
    text_parts = _collect_body_parts(root, prefers_html=False) or named_texts
    html_parts = _collect_body_parts(root, prefers_html=True) or named_texts
    if not _contains_html(html_parts):
        html_parts = []

    attachment_leaves = [(part, parent) for part, parent in leaves if _is_attachment(part)]
    inline_images, referable_images = _classify_images(attachment_leaves if html_parts else [])
    return PartSelection(
        BodyParts(text_parts, html_parts, inline_images, referable_images),
        [part for part, _ in attachment_leaves],
    )


def find_part(root: MimePart, part_id: str) -> MimePart | None:
    leaves = _iterate_leaves(root, None, 0)
    return next((part for part, _ in leaves if part.part_id == part_id), None)


def _iterate_leaves(
    part: MimePart, parent: MimePart | None, depth: int
) -> Iterator[tuple[MimePart, MimePart | None]]:
    check_depth("MIME depth", depth, MAX_MIME_DEPTH)
    if not part.is_multipart:
        yield part, parent
    for child in part.children:
        yield from _iterate_leaves(child, part, depth + 1)


def _is_inline_text(part: MimePart) -> bool:
    is_text = part.mime_type == HTML_MIME_TYPE or part.mime_type in _PLAIN_MIME_TYPES
    return is_text and part.disposition != "attachment"


def _is_body_text(part: MimePart) -> bool:
    return _is_inline_text(part) and not part.filename


def _is_attachment(part: MimePart) -> bool:
    is_hidden = part.mime_type in _HIDDEN_MIME_TYPES or part.encoded_size == 0
    return bool(part.filename) or not (is_hidden or _is_body_text(part))


def _contains_html(parts: list[MimePart]) -> bool:
    return any(part.mime_type == HTML_MIME_TYPE for part in parts)


def _collect_body_parts(part: MimePart, *, prefers_html: bool) -> list[MimePart]:
    if not part.is_multipart:
        return [part] if _is_body_text(part) and part.encoded_size > 0 else []

    branches = [_collect_body_parts(child, prefers_html=prefers_html) for child in part.children]
    branches = [branch for branch in branches if branch]
    if part.mime_type != "multipart/alternative" or not branches:
        return [leaf for branch in branches for leaf in branch]
    preferred = [branch for branch in branches if _contains_html(branch) == prefers_html]
    # RFC 2046 orders alternatives from the plainest to the richest.
    return (preferred or branches)[-1 if prefers_html else 0]


def _classify_images(
    leaves: list[tuple[MimePart, MimePart | None]],
) -> tuple[list[MimePart], list[MimePart]]:
    inline_images: list[MimePart] = []
    referable_images: list[MimePart] = []
    remaining_bytes = MAX_INLINE_IMAGE_BYTES
    for part, parent in leaves:
        is_image = part.effective_mime_type in _INLINE_IMAGE_MIME_TYPES
        if not (is_image and part.content_id) or part.decoded_size > remaining_bytes:
            continue
        remaining_bytes -= part.decoded_size
        is_related = parent is not None and parent.mime_type == "multipart/related"
        is_inline = is_related or part.disposition != "attachment"
        (inline_images if is_inline else referable_images).append(part)
    return inline_images, referable_images
