"""The readable text of an HTML body."""

import re
from collections.abc import Iterator

from selectolax.lexbor import LexborHTMLParser, LexborNode

_INVISIBLE_TAGS = {"head", "title", "style", "script", "template", "svg", "xml", "select"}
_PARAGRAPH_TAGS = {"p", "h1", "h2", "h3", "h4", "h5", "h6", "ul", "ol", "pre", "blockquote"}
_LINE_TAGS = {"div", "tr", "li", "dt", "dd", "table", "center", "section", "article", "hr"}
_CELL_TAGS = {"td", "th"}
_REPEATED_SPACES = re.compile(r"  +")
_BLANK_LINES = re.compile(r"\n{3,}")


class _TextWriter:
    def __init__(self) -> None:
        self.lines: list[str] = []
        self.quote_depth = 0
        self.preformatted_depth = 0
        self._line_segments: list[str] = []

    def write_text(self, text: str) -> None:
        if not self.preformatted_depth:
            self._line_segments.append(text)
            return
        *complete_lines, last_line = text.replace(" ", "\xa0").split("\n")
        for line in complete_lines:
            self._line_segments.append(line)
            self.end_line(keeps_blank=True)
        self._line_segments.append(last_line)

    def end_line(self, *, keeps_blank: bool) -> None:
        line = _collapse_whitespace("".join(self._line_segments))
        self._line_segments.clear()
        if line or keeps_blank:
            prefix = ">" * self.quote_depth + " " if self.quote_depth else ""
            self.lines.append((prefix + line.replace("\xa0", " ")).rstrip())

    def write_tag(self, tag: str, *, is_opening: bool) -> None:
        if tag == "br" and is_opening:
            self.end_line(keeps_blank=True)
        elif tag in _CELL_TAGS:
            self._line_segments.append(" ")
        elif tag in _LINE_TAGS or tag in _PARAGRAPH_TAGS:
            self.end_line(keeps_blank=False)

        depth_change = 1 if is_opening else -1
        if tag == "blockquote":
            self.quote_depth += depth_change
        elif tag == "pre":
            self.preformatted_depth += depth_change
        if tag in _PARAGRAPH_TAGS and not is_opening:
            self.end_line(keeps_blank=True)


def convert_html_to_text(html: str) -> str:
    """Returns one line per block, with block quotes prefixed by ">"."""
    writer = _TextWriter()
    for node, is_opening in _iterate_nodes(LexborHTMLParser(html).body):
        if not node.is_text_node:
            writer.write_tag(node.tag or "", is_opening=is_opening)
        elif is_opening:
            writer.write_text(node.text_content or "")
    writer.end_line(keeps_blank=False)
    return _BLANK_LINES.sub("\n\n", "\n".join(writer.lines)).strip()


def _collapse_whitespace(text: str) -> str:
    """One pattern for all whitespace would replace every single space, which is slower."""
    for character in "\t\r\n\f":
        text = text.replace(character, " ")
    return _REPEATED_SPACES.sub(" ", text).strip(" ")


def _iterate_nodes(root: LexborNode | None) -> Iterator[tuple[LexborNode, bool]]:
    """Yields (node, is_opening) in document order, without recursion."""
    stack = [(root, True)] if root is not None else []
    while stack:
        node, is_opening = stack.pop()
        if node.tag in _INVISIBLE_TAGS:
            continue
        yield node, is_opening
        if is_opening and node.is_element_node:
            stack.append((node, False))
            children = list(node.iter(include_text=True))
            stack.extend((child, True) for child in reversed(children))
