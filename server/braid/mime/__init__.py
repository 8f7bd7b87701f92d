"""Parsing, sanitizing and building of MIME messages."""

from braid.mime.build import build_message
from braid.mime.message import ParsedMessage, parse_message
from braid.mime.sanitizer import sanitize_html

__all__ = ["ParsedMessage", "build_message", "parse_message", "sanitize_html"]
