from dev.corpus.__main__ import list_failures
from tests.support.mime_entities import (
    build_entity,
    build_html,
    build_image,
    build_multipart,
    build_text,
)

RAW_MESSAGES = {
    "raw-subject": b"Subject: Sch\xf6ne Gr\xfc\xdfe\r\n" + build_text("Hallo\r\n"),
    "inline-image": build_multipart(
        "related", build_image("Content-ID: <a>"), build_html('<img src="cid:a">')
    ),
    "unquoted-name": build_multipart(
        "mixed", build_text(), build_entity("application/pdf; name=two words.pdf", "%PDF")
    ),
}


def test_imap_and_pop_give_the_values_of_parse_message():
    assert list(list_failures(RAW_MESSAGES, {})) == []


def test_reports_a_value_that_differs_from_the_expected_one():
    failures = list_failures(RAW_MESSAGES, {"raw-subject": {"subject": "Other"}})

    assert list(failures) == [
        f"{protocol} raw-subject: subject: expected 'Other', got 'Schöne Grüße'"
        for protocol in ("IMAP", "POP")
    ]
