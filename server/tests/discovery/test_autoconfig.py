import pytest
from hypothesis import given
from hypothesis import strategies as st

from braid.discovery.autoconfig import parse_autoconfig
from tests.support.autoconfig import build_autoconfig, build_server_element


def parse_servers(*server_elements):
    return parse_autoconfig(build_autoconfig(*server_elements), "example.test")


def test_reads_each_protocol():
    servers = parse_servers(
        build_server_element("imap", "imap.test"),
        build_server_element("pop3", "pop.test", port=995),
        build_server_element("smtp", "smtp.test", "STARTTLS", 587),
    )

    assert (servers.imap.host, servers.pop.port, servers.smtp.security) == (
        "imap.test",
        995,
        "STARTTLS",
    )


def test_prefers_implicit_tls():
    servers = parse_servers(
        build_server_element("imap", "imap.test", "STARTTLS", 143),
        build_server_element("imap", "imap.test", "SSL", 993),
    )

    assert servers.imap.port == 993


@pytest.mark.parametrize("socket_type", ["plain", "NONE"])
def test_never_suggests_an_unencrypted_server(socket_type):
    assert parse_servers(build_server_element("imap", "imap.test", socket_type)) is None


def test_substitutes_the_domain():
    servers = parse_servers(build_server_element("imap", "\n  Mail.%EMAILDOMAIN%\n"))

    assert servers.imap.host == "mail.example.test"


def test_reads_a_local_part_username():
    servers = parse_servers(build_server_element("imap", "imap.test", username="%EMAILLOCALPART%"))

    assert servers.username_format == "LOCAL_PART"


def test_skips_a_server_with_an_invalid_port():
    servers = parse_servers(
        build_server_element("imap", "broken.test", port="none"),
        build_server_element("imap", "imap.test"),
    )

    assert servers.imap.host == "imap.test"


def test_refuses_entity_declarations():
    document = b'<!DOCTYPE a [<!ENTITY host "imap.test">]>' + build_autoconfig(
        build_server_element("imap", "&host;")
    )

    assert parse_autoconfig(document, "example.test") is None


@pytest.mark.parametrize(
    "document", [b"<html><body>Hi<br></html>", b'<?xml version="1.0" encoding="unknown"?><a/>']
)
def test_ignores_another_kind_of_document(document):
    assert parse_autoconfig(document, "example.test") is None


@given(st.binary())
def test_arbitrary_bytes_name_no_server(document):
    assert parse_autoconfig(document, "example.test") is None
