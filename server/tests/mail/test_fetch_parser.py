"""The regular-expression parser against IMAPClient's."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from imapclient.exceptions import ProtocolError
from imapclient.response_parser import parse_fetch_response

from braid.mail.imap.fetch_parser import parse_common_syntax, parse_fetch_records

TEXT_PART = b'("text" "plain" ("charset" "utf-8") NIL NIL "7bit" 5 1)'
COMMON_ITEMS = [
    b"FLAGS ()",
    b"flags (\\Seen $Junk 007 0)",
    b"RFC822.SIZE 50",
    b'INTERNALDATE " 1-Jan-2027 10:00:00 -0330"',
    b'X-GM-LABELS ("" "a (b) [c]" \xc3\xa9 NIL "NIL" "12")',
    b"BODY[HEADER.FIELDS (FROM REPLY-TO)] {3}",
    b"BODY[1.2]<0> {3}",
    b'BODY[] ""',
    b"BODYSTRUCTURE " + TEXT_PART,
    b'BODYSTRUCTURE (%b(%b "related") "mixed" NIL)' % (TEXT_PART, TEXT_PART),
]
FRAGMENTS = [*(bytes([byte]) for byte in b'()[]{}"\\%~<> \t\r\n\x0b\x00a01'), b"NIL", b"UID ", b""]

responses = st.builds(
    lambda uid, items: b"1 (UID %d %b)" % (uid, b" ".join(items)),
    st.integers(1, 3),
    st.lists(st.sampled_from(COMMON_ITEMS), max_size=4),
)


@st.composite
def damaged_responses(draw):
    response = draw(responses)
    for _ in range(draw(st.integers(1, 3))):
        start = draw(st.integers(0, len(response)))
        end = start + draw(st.integers(0, 3))
        response = response[:start] + draw(st.sampled_from(FRAGMENTS)) + response[end:]
    return response


def split_records(lines):
    """Returns what imaplib does for `lines` in which each literal is b"abc"."""
    records = []
    for line in lines:
        *segments, last_segment = line.split(b"{3}")
        records += [*((segment + b"{3}", b"abc") for segment in segments), last_segment]
    return records


def parse_with_library(records):
    return parse_fetch_response(records, normalise_times=False, skip_missing_uid=True)


def get_outcome(parse, records):
    try:
        return parse(records)
    except (ProtocolError, OverflowError) as error:
        return type(error)


@given(st.lists(responses, max_size=3))
def test_common_syntax_needs_no_library_parser(lines):
    records = split_records(lines)
    assert parse_common_syntax(records) == parse_with_library(records)


@settings(max_examples=1000, deadline=None)
@given(st.lists(damaged_responses(), min_size=1, max_size=2))
def test_damaged_response_has_the_same_outcome_as_in_the_library(lines):
    records = split_records(lines)
    assert get_outcome(parse_fetch_records, records) == get_outcome(parse_with_library, records)


@pytest.mark.parametrize(
    "line",
    [
        b"1 (FLAGS (\\Seen))",
        b'1 (UID 1 X-GM-LABELS ("\\\\Inbox" "a\\"b"))',
        b"1 (UID 1 FLAGS (a[b) BODY[TEXT] NIL)",
        b'1 (UID 1 BODY[HEADER.FIELDS ("FROM")] {3})',
        b'1 (UID "1" INTERNALDATE "never")',
        b"1 (UID 1 FLAGS %b)" % (b"(" * 200 + b")" * 200),
    ],
)
def test_rare_syntax_has_the_same_result_as_in_the_library(line):
    records = split_records([line])
    assert parse_fetch_records(records) == parse_with_library(records)
