import pytest

from braid.logos.authentication_results import get_trusted_dmarc_result
from braid.providers import KNOWN_PROVIDERS

SENDER = "hello@fernbank.test"
PASS = "dmarc=pass header.from=fernbank.test"
FAIL = "dmarc=fail header.from=fernbank.test"


def get_result(headers, host="imap.gmail.com", sender=SENDER):
    return get_trusted_dmarc_result(headers, sender, KNOWN_PROVIDERS.find_by_host(host))


@pytest.mark.parametrize(
    ("host", "headers"),
    [
        (
            "imap.gmail.com",
            [
                "mx.google.com;\r\n spf=pass (google.com: domain of a@b.test; ok) smtp.mailfrom=a;"
                "\r\n dmarc=pass (p=REJECT sp=REJECT dis=NONE) header.from=Fernbank.test"
            ],
        ),
        (
            "outlook.office365.com",
            [
                "spf=pass (sender IP is 192.0.2.1) smtp.mailfrom=b.test;dmarc=pass action=none"
                "\r\n header.from=fernbank.test;compauth=pass reason=100"
            ],
        ),
        ("imap.mail.me.com", ["bimi.icloud.com; bimi=none", f"dmarc.icloud.com; {PASS}"]),
        (
            "imap.mail.yahoo.com",
            ["atlas1.mail.yahoo.com; dmarc=pass(p=REJECT) header.from=fernbank.test;"],
        ),
        (
            "imap.fastmail.com",
            ["mx4.messagingengine.com; arc=none", f"mx4.messagingengine.com; dkim=pass; {PASS}"],
        ),
    ],
)
def test_reads_a_pass_in_each_providers_format(host, headers):
    assert get_result(headers, host) == "pass"


def test_reads_a_failure():
    assert get_result([f"mx.google.com; {FAIL}"]) == "fail"


def test_ignores_a_forged_pass_below_the_providers_result():
    assert get_result([f"mx.google.com; {FAIL}", f"mx.google.com; {PASS}"]) == "fail"


@pytest.mark.parametrize("authserv_id", ["dmarc.icloud.com", "mx.google.com.other.test"])
def test_ignores_another_authserv_id(authserv_id):
    assert get_result([f"{authserv_id}; {PASS}"]) == "none"


def test_ignores_a_header_without_authserv_id_outside_microsoft():
    assert get_result([f"spf=pass; {PASS}"]) == "none"


def test_reads_only_the_first_header_at_microsoft():
    assert get_result(["spf=none", f"spf=pass; {PASS}"], "outlook.office365.com") == "none"


@pytest.mark.parametrize("host", ["imap.unknown.test", "imap.gmx.net"])
def test_trusts_nothing_from_a_provider_without_a_known_dmarc_header(host):
    assert get_result([f"gmx.net; {PASS}", f"mx.google.com; {PASS}"], host) == "none"


@pytest.mark.parametrize("sender", ["hello@other.test", "hello@fernbank.test.other.test", ""])
def test_ignores_a_pass_for_another_domain(sender):
    assert get_result([f"mx.google.com; {PASS}"], sender=sender) == "none"


def test_accepts_a_pass_that_names_the_organizational_domain():
    assert get_result([f"mx.google.com; {PASS}"], sender="hello@news.fernbank.test") == "pass"


@pytest.mark.parametrize("header_from", ["news.fernbank.test", "test"])
def test_ignores_a_pass_for_a_subdomain_or_a_public_suffix(header_from):
    assert get_result([f"mx.google.com; dmarc=pass header.from={header_from}"]) == "none"


def test_matches_an_international_domain_in_either_form():
    header = "mx.google.com; dmarc=pass header.from=xn--bcher-kva.test"

    assert get_result([header], sender="info@Bücher.test") == "pass"


@pytest.mark.parametrize(
    "echoed_text",
    [
        f'smtp.mailfrom="a; {PASS} "@other.test',
        f'smtp.mailfrom="a\\"; {PASS} "@other.test',
        f"(domain of (a); {PASS} )",
    ],
)
def test_ignores_a_pass_inside_a_comment_or_quoted_string(echoed_text):
    assert get_result([f"mx.google.com; spf=none {echoed_text}"]) == "none"


def test_prefers_the_failure_when_one_header_has_two_results():
    assert get_result([f"mx.google.com; spf=none smtp.helo=a;{PASS}; {FAIL}"]) == "fail"


def test_trusts_nothing_below_a_malformed_header():
    assert get_result([f"mx.google.com; spf=none (a; {FAIL}", f"mx.google.com; {PASS}"]) == "none"
