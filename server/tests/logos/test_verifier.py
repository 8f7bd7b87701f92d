from dataclasses import replace
from datetime import timedelta

import pytest
from cryptography import x509

from braid.logos.errors import LogoRejectedError
from braid.logos.logotype import MAX_SVG_BYTES
from dev.gateway.logos.authority import MarkAuthority, create_authority, derive_key
from dev.gateway.logos.companies import DEMO_ROOTS_FILE, MARKS_DIRECTORY, create_demo_network
from tests.support.logos import DOMAIN, NOW, build_svg, open_png

BIMI_NAME = f"default._bimi.{DOMAIN}"
DMARC_NAME = f"_dmarc.{DOMAIN}"
PILOT_IDENTIFIER_OID = x509.ObjectIdentifier("1.3.6.1.4.1.53087.4.1")


def assert_rejected(verifier, reason, domain=DOMAIN):
    with pytest.raises(LogoRejectedError, match=reason):
        verifier.fetch_logo(domain, NOW)


def test_draws_the_logo_in_the_certificate_not_the_one_that_dns_links(verifier, network):
    red_svg = build_svg('<rect width="10" height="10" fill="red"/>')
    network.documents[f"https://{DOMAIN}/bimi/logo.svg"] = red_svg

    logo = verifier.fetch_logo(DOMAIN, NOW)

    assert open_png(logo.png).getpixel((9, 9)) == (0, 255, 0, 255)


def test_subdomain_uses_the_records_of_its_organizational_domain(verifier):
    assert verifier.fetch_logo(f"news.{DOMAIN}", NOW) == verifier.fetch_logo(DOMAIN, NOW)


def test_subdomain_can_decline_the_logo(verifier, network):
    network.txt_records[f"default._bimi.news.{DOMAIN}"] = ["v=BIMI1; l=; a=;"]

    assert_rejected(verifier, "names no certificate", f"news.{DOMAIN}")


@pytest.mark.parametrize(
    "domain", ["gmail.com", "yahoo.co.jp", "user.fastmail.com", "proton.me", "web.de"]
)
def test_free_mail_domain_has_no_logo_even_when_certified(verifier, network, authority, domain):
    network.publish_mark(domain, authority.issue_mark_certificate(domain, build_svg()))

    assert_rejected(verifier, "Anyone can hold an address", domain)


def test_rejects_a_public_suffix(verifier):
    assert_rejected(verifier, "public suffix", "co.uk")


@pytest.mark.parametrize(
    "tags", ["p=quarantine", "p=quarantine; pct=100;", "P = Reject ; pct=10; sp=reject"]
)
def test_accepts_an_enforcing_dmarc_policy(verifier, network, tags):
    network.txt_records[DMARC_NAME] = ["unrelated", f"v=DMARC1; {tags}"]

    assert verifier.fetch_logo(DOMAIN, NOW).png


@pytest.mark.parametrize("tags", ["p=none", "p=quarantine; pct=99", "p=reject; sp=none", ""])
def test_rejects_a_weak_dmarc_policy(verifier, network, tags):
    network.txt_records[DMARC_NAME] = [f"v=DMARC1; {tags}"]

    assert_rejected(verifier, "DMARC policy")


def test_rejects_a_subdomain_whose_organizational_policy_is_weak(verifier, network):
    network.txt_records[f"_dmarc.news.{DOMAIN}"] = ["v=DMARC1; p=reject"]
    network.txt_records[DMARC_NAME] = ["v=DMARC1; p=none"]

    assert_rejected(verifier, "DMARC policy", f"news.{DOMAIN}")


@pytest.mark.parametrize(("name", "reason"), [(DMARC_NAME, "no DMARC"), (BIMI_NAME, "no BIMI")])
def test_rejects_a_missing_record(verifier, network, name, reason):
    del network.txt_records[name]

    assert_rejected(verifier, reason)


@pytest.mark.parametrize("name", [DMARC_NAME, BIMI_NAME])
def test_rejects_a_repeated_record(verifier, network, name):
    network.txt_records[name] *= 2

    assert_rejected(verifier, "more than one")


def test_rejects_a_logo_without_a_certificate(verifier, network):
    network.txt_records[BIMI_NAME] = [f"v=BIMI1; l=https://{DOMAIN}/bimi/logo.svg"]

    assert_rejected(verifier, "names no certificate")


def test_rejects_a_missing_certificate_document(verifier, network):
    network.documents.clear()

    assert_rejected(verifier, "has no document")


def test_rejects_a_document_that_is_not_pem(verifier, network):
    network.publish_mark(DOMAIN, b"<html></html>")

    assert_rejected(verifier, "chain is invalid")


def test_rejects_a_chain_to_an_unknown_root(verifier, network):
    authority = create_authority("Unknown Root")
    network.publish_mark(DOMAIN, authority.issue_mark_certificate(DOMAIN, build_svg()))

    assert_rejected(verifier, "chain is invalid")


def test_rejects_a_certificate_issued_by_another_mark_holder(verifier, network, authority):
    holder_chain = authority.issue_mark_certificate("other.test", build_svg())
    holder = MarkAuthority(
        derive_key("other.test"), tuple(x509.load_pem_x509_certificates(holder_chain))
    )
    network.publish_mark(DOMAIN, holder.issue_mark_certificate(DOMAIN, build_svg()))

    assert_rejected(verifier, "chain is invalid")


def test_rejects_a_certificate_for_another_domain(verifier, network, authority):
    network.publish_mark("fernbamk.test", authority.issue_mark_certificate(DOMAIN, build_svg()))

    assert_rejected(verifier, "another domain", "fernbamk.test")


def test_rejects_a_tls_certificate(verifier, network, authority):
    key_usage = x509.ExtendedKeyUsageOID.SERVER_AUTH
    chain = authority.issue_mark_certificate(DOMAIN, build_svg(), key_usage=key_usage)
    network.publish_mark(DOMAIN, chain)

    assert_rejected(verifier, "excludes BIMI")


def test_rejects_a_certificate_restricted_to_a_pilot(verifier, network, authority):
    pilot_identifier = x509.UnrecognizedExtension(PILOT_IDENTIFIER_OID, b"\x0c\x05Pilot")
    network.publish_mark(
        DOMAIN,
        authority.issue_mark_certificate(DOMAIN, build_svg(), critical_extension=pilot_identifier),
    )

    assert_rejected(verifier, "critical extension")


def test_rejects_an_expired_certificate(verifier, network, authority):
    yesterday = NOW - timedelta(days=1)
    chain = authority.issue_mark_certificate(DOMAIN, build_svg(), not_valid_after=yesterday)
    network.publish_mark(DOMAIN, chain)

    assert_rejected(verifier, "not valid at validation time")


def test_rejects_a_certificate_without_a_logo(verifier, network, authority):
    network.publish_mark(DOMAIN, authority.issue_mark_certificate(DOMAIN, None))

    assert_rejected(verifier, "no subject logo")


def test_rejects_a_logo_that_decompresses_past_the_limit(verifier, network, authority):
    svg = build_svg(" " * MAX_SVG_BYTES)
    network.publish_mark(DOMAIN, authority.issue_mark_certificate(DOMAIN, svg))

    assert_rejected(verifier, "exceeds")


@pytest.mark.parametrize("domain", sorted(path.stem for path in MARKS_DIRECTORY.glob("*.svg")))
def test_demo_company_is_certified_by_the_demo_root(verifier, domain):
    network = create_demo_network()
    roots = x509.load_pem_x509_certificates(DEMO_ROOTS_FILE.read_bytes())
    demo_verifier = replace(verifier, dns_resolver=network, https_fetcher=network, roots=roots)

    assert demo_verifier.fetch_logo(domain, NOW).png
