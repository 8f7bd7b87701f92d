from datetime import UTC, datetime

import pytest

from braid.mime.addresses import parse_addresses
from braid.mime.header_text import decode_header_text
from braid.mime.headers import parse_headers
from braid.mime.parameters import decode_parameters, split_parameterized_value


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        pytest.param(b"=?iso-8859-1?Q?Gr=FC=DFe_dir?=", "Grüße dir", id="q encoding"),
        pytest.param(b"=?UTF-8?b?w6k?=", "é", id="base64 without padding"),
        pytest.param(b"=?utf-8?Q?caf=C3?= =?utf-8?Q?=A9?=", "café", id="split character"),
        pytest.param(b"=?utf-8?Q?a?= =?latin1?Q?=E9?= b", "aé b", id="adjacent charsets"),
        pytest.param(b"Re:=?utf-8?Q?caf=C3=A9?=!", "Re:café!", id="no surrounding space"),
        pytest.param(b"=?utf-8*en?Q?two words?=", "two words", id="language and space"),
        pytest.param(b"=?utf-8?Q?Ready?_Go??=", "Ready? Go?", id="bare question mark"),
        pytest.param(b"=?x-unknown?Q?caf=C3=A9?=", "café", id="unknown charset"),
        pytest.param(b"=?utf-7?Q?M+APw-he?=", "Mühe", id="utf-7"),
        pytest.param("Grüße".encode(), "Grüße", id="raw utf-8"),
        pytest.param("Schöne Grüße".encode("latin-1"), "Schöne Grüße", id="raw latin-1"),
        pytest.param("José".encode("latin-1"), "José", id="raw latin-1 at the end"),
        pytest.param(b"=?iso-2022-jp?B?GyRCJCIbKEI=?= " * 2, "ああ", id="iso-2022-jp words"),
        pytest.param("Когда встреча?".encode("koi8-r"), "Когда встреча?", id="raw koi8-r"),
        pytest.param(b"=?utf-8?Q?a=0D=0Ab=00?=", "a b", id="control characters"),
        pytest.param("cafe\u0301".encode(), "café", id="decomposed"),
        pytest.param(b"2 + 2 =? 4", "2 + 2 =? 4", id="not an encoded word"),
    ],
)
def test_decodes_header_text(value, expected):
    assert decode_header_text(value) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (b"Ann Lee <ann@a.test>, bob@b.test", [("Ann Lee", "ann@a.test"), (None, "bob@b.test")]),
        (b'"Lee, Ann \\"A\\"" <ann@a.test>', [('Lee, Ann "A"', "ann@a.test")]),
        (b"Lee, Ann <ann@a.test>", [("Lee, Ann", "ann@a.test")]),
        (b"ann@a.test (Ann Lee)", [("Ann Lee", "ann@a.test")]),
        (b"Ann(x) <ann(home)@a.test>", [("Ann", "ann@a.test")]),
        (b"[Shop] News: daily <n@a.test>", [("[Shop] News: daily", "n@a.test")]),
        (b"bank@b.test <thief@a.test>", [("bank@b.test", "thief@a.test")]),
        (b'"<bank@b.test>" <thief@a.test>', [("<bank@b.test>", "thief@a.test")]),
        (b"=?utf-8?Q?Lee,_<Ann>?= <ann@a.test>", [("Lee, <Ann>", "ann@a.test")]),
        (b"Team: ann@a.test, bob@b.test;", [(None, "ann@a.test"), (None, "bob@b.test")]),
        (b"ann@a.test; bob@b.test", [(None, "ann@a.test"), (None, "bob@b.test")]),
        (b"undisclosed-recipients:;", []),
        (b"Ann Lee ann@a.test", [("Ann Lee", "ann@a.test")]),
        (b"Ann <ann@a.test", [("Ann", "ann@a.test")]),
        (b"<@relay.test:ann@a.test>", [(None, "ann@a.test")]),
        (b'"ann lee"@a.test', [(None, '"ann lee"@a.test')]),
        (b"Postmaster <>", [("Postmaster", "")]),
        ("Zoë <zoë@ä.test>".encode(), [("Zoë", "zoë@ä.test")]),
    ],
)
def test_parses_addresses(value, expected):
    assert [(address.name, address.email) for address in parse_addresses(value)] == expected


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        (b'filename="a; b.txt"', "a; b.txt"),
        (b"filename=two words.txt; size=3", "two words.txt"),
        (b"FileName = a.txt", "a.txt"),
        (b"filename*=iso-8859-1'de'M%FCll.txt", "Müll.txt"),
        (b"filename*1*=%A9.txt; filename*0*=utf-8''caf%C3", "café.txt"),
        (b'filename*0="long "; filename*1="name.txt"', "long name.txt"),
        (b"filename=e.txt; filename*=utf-8''%C3%A9.txt", "é.txt"),
        (b"filename*=Ann's%20and%20Bob's.txt", "Ann's and Bob's.txt"),
        (b"filename==?utf-8?B?w6kudHh0?=", "é.txt"),
        ('filename="a\u202efdp.exe"'.encode(), "a fdp.exe"),
    ],
)
def test_decodes_filename_parameter(parameters, expected):
    _, pairs = split_parameterized_value(b"attachment; " + parameters)

    assert decode_parameters(pairs)["filename"] == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (b"Mon, 4 Jan 2027 10:00:00 +0100 (CET)", datetime(2027, 1, 4, 9, tzinfo=UTC)),
        (b"4 Jan 27 10:00 -0000", datetime(2027, 1, 4, 10, tzinfo=UTC)),
        (b"Mon, 45 Jan 2027 10:00:00 +0000", None),
        (b"1 Jan 99999999999 10:00:00 +0000", None),
        (b"soon", None),
    ],
)
def test_parses_date(value, expected):
    assert parse_headers(b"Date: " + value).date == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (b"<a@x.test>\r\n\t<b@x.test>", ["a@x.test", "b@x.test"]),
        (b"<a@\r\n x.test>,<b@x.test>", ["a@x.test", "b@x.test"]),
        (b"a@x.test b@x.test", ["a@x.test", "b@x.test"]),
        (b"Your message of Monday", []),
        (b"<>", []),
    ],
)
def test_parses_references(value, expected):
    assert parse_headers(b"References: " + value).references == expected


def test_reads_fields_after_a_malformed_line():
    assert parse_headers(b"To: a@x.test\r\nnot a field\r\nSubject: Hi").subject == "Hi"


def test_uses_sender_when_from_is_missing():
    assert parse_headers(b"Sender: list@x.test").sender.email == "list@x.test"


def test_has_no_sole_from_address_with_two_from_fields():
    assert parse_headers(b"From: a@x.test\r\nFrom: b@y.test").sole_from_address == ""
