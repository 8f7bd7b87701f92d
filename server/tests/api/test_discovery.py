import pytest

from braid.discovery.autoconfig import build_autoconfig_urls
from braid.discovery.discover import CACHE_LIFETIME
from braid.errors import ErrorCode, GatewayError
from braid.network.dns import SrvRecord
from tests.support.autoconfig import build_autoconfig, build_server_element
from tests.support.gateway_requests import get_error_code

DOMAIN = "example.test"
SUBDOMAIN_URL, WELL_KNOWN_URL = build_autoconfig_urls(DOMAIN)


@pytest.fixture
def documents(dependencies):
    return dependencies.https_fetcher.responses


@pytest.fixture
def dns_records(dependencies):
    return dependencies.dns_resolver.responses


def build_document(imap_host="imap.example.test", smtp_host="smtp.example.test"):
    return build_autoconfig(
        build_server_element("imap", imap_host), build_server_element("smtp", smtp_host, port=465)
    )


def discover_domain(client, domain=DOMAIN):
    return client.get(f"/discovery/{domain}").json()


def list_providers(client):
    return {provider["id"]: provider for provider in client.get("/providers").json()["providers"]}


def test_provider_list_omits_regional_variants(client):
    assert [provider["name"] for provider in list_providers(client).values()] == [
        *("Gmail", "Google Workspace", "Outlook", "Microsoft 365", "iCloud", "Yahoo", "AOL"),
        *("Fastmail", "Zoho", "GMX", "Yandex"),
    ]


@pytest.mark.parametrize(("provider_id", "expected"), [("gmail", "client-id"), ("outlook", None)])
def test_provider_list_has_the_configured_client_id(client, provider_id, expected):
    assert list_providers(client)[provider_id]["oauth"]["clientId"] == expected


def test_provider_domain_needs_no_lookup(client, dependencies):
    response = discover_domain(client, " GMail.com. ")

    assert (response["provider"]["id"], dependencies.https_fetcher.queries) == ("gmail", [])


@pytest.mark.parametrize("url", [SUBDOMAIN_URL, WELL_KNOWN_URL])
def test_finds_the_autoconfig_file(client, documents, url):
    documents[url] = build_document()

    assert discover_domain(client)["servers"]["imap"]["host"] == "imap.example.test"


def test_autoconfig_outranks_mx(client, documents, dns_records):
    documents[WELL_KNOWN_URL] = build_document()
    dns_records[DOMAIN] = ["aspmx.l.google.com"]

    assert discover_domain(client)["servers"]["source"] == "autoconfig"


def test_autoconfig_that_names_a_provider_offers_its_sign_in(client, documents):
    documents[SUBDOMAIN_URL] = build_document("outlook.office365.com", "smtp.office365.com")

    assert discover_domain(client)["provider"]["id"] == "microsoft-365"


def test_autoconfig_with_one_foreign_server_offers_no_provider_sign_in(client, documents):
    documents[SUBDOMAIN_URL] = build_document("imap.gmail.com", "smtp.example.test")

    assert discover_domain(client)["provider"] is None


def test_mx_identifies_hosted_business_mail(client, dns_records):
    dns_records[DOMAIN] = ["aspmx.l.google.com"]

    assert discover_domain(client)["provider"]["id"] == "google-workspace"


@pytest.mark.parametrize("hosting_domain", ["eu.hosting.test", "hosting.test"])
def test_mx_leads_to_the_hosting_company_file(client, documents, dns_records, hosting_domain):
    dns_records[DOMAIN] = ["mx1.eu.hosting.test"]
    documents[build_autoconfig_urls(hosting_domain)[0]] = build_document("imap.hosting.test")

    servers = discover_domain(client)["servers"]

    assert (servers["source"], servers["imap"]["host"]) == ("mx", "imap.hosting.test")


def test_mx_never_leads_to_a_public_suffix(client, documents, dns_records):
    dns_records[DOMAIN] = ["hosting.test"]
    documents[build_autoconfig_urls("test")[0]] = build_document()

    assert discover_domain(client)["servers"] is None


def test_backup_mx_is_ignored(client, dns_records):
    dns_records[DOMAIN] = ["mx.example.test", "aspmx.l.google.com"]

    assert discover_domain(client) == {"servers": None, "provider": None}


def test_srv_records_give_the_port_and_security(client, dns_records):
    dns_records[f"_imaps._tcp.{DOMAIN}"] = [SrvRecord("mail.example.test", 993)]
    dns_records[f"_submission._tcp.{DOMAIN}"] = [SrvRecord("mail.example.test", 587)]

    servers = discover_domain(client)["servers"]

    assert servers["imap"] == {"host": "mail.example.test", "port": 993, "security": "SSL"}
    assert servers["smtp"] == {"host": "mail.example.test", "port": 587, "security": "STARTTLS"}


def test_failed_source_does_not_hide_the_others(client, documents, dns_records):
    documents[SUBDOMAIN_URL] = GatewayError(ErrorCode.TLS_CERTIFICATE_INVALID, "Expired.")
    dns_records[DOMAIN] = ["in1-smtp.messagingengine.com"]

    assert discover_domain(client)["provider"]["id"] == "fastmail"


def test_international_domain_is_looked_up_in_ascii(client, dns_records):
    dns_records["xn--bcher-kva.test"] = ["aspmx.l.google.com"]

    assert discover_domain(client, "Bücher.test")["servers"]["source"] == "mx"


@pytest.mark.parametrize("domain", ["localhost", "127.0.0.1", "a b.test", "a..test", "a.test:8080"])
def test_invalid_domain_is_refused(client, domain):
    assert get_error_code(client.get(f"/discovery/{domain}")) == "invalid_request"


def test_instances_share_the_cache(start_gateway, documents):
    documents[SUBDOMAIN_URL] = build_document()
    first_response = discover_domain(start_gateway())
    documents.clear()

    assert discover_domain(start_gateway()) == first_response


def test_cache_expires(client, dependencies, documents):
    documents[SUBDOMAIN_URL] = build_document()
    discover_domain(client)
    documents[SUBDOMAIN_URL] = build_document("new.example.test")
    dependencies.clock.now += CACHE_LIFETIME

    assert discover_domain(client)["servers"]["imap"]["host"] == "new.example.test"


def test_timeout_is_not_cached(client, documents):
    documents[SUBDOMAIN_URL] = GatewayError(ErrorCode.TIMEOUT, "No response.")
    discover_domain(client)
    documents[SUBDOMAIN_URL] = build_document()

    assert discover_domain(client)["servers"] is not None


def test_discovery_works_without_the_database(client_without_database, documents):
    documents[SUBDOMAIN_URL] = build_document()

    assert discover_domain(client_without_database)["servers"] is not None
