import pytest

from braid.providers import KNOWN_PROVIDERS


def test_provider_ids_are_unique():
    ids = [provider.id for provider in KNOWN_PROVIDERS]

    assert len(ids) == len(set(ids))


@pytest.mark.parametrize(
    ("mx_host", "expected_id"),
    [
        ("mx-aol.mail.gm0.yahoodns.net", "aol"),
        ("mta5.am0.yahoodns.net", "yahoo"),
        ("outlook-com.olc.protection.outlook.com", "outlook"),
        ("example-test.mail.protection.outlook.com", "microsoft-365"),
        ("mx.zoho.eu", "zoho.eu-business"),
    ],
)
def test_finds_the_provider_of_an_mx_host(mx_host, expected_id):
    assert KNOWN_PROVIDERS.find_by_mx_host(mx_host).id == expected_id


@pytest.mark.parametrize("domain", ["notgmail.com", "gmail.com.example.test", "yahoo.co.jp"])
def test_similar_domain_has_no_provider(domain):
    assert KNOWN_PROVIDERS.find_by_domain(domain) is None


def test_tenant_subdomain_belongs_to_microsoft_365():
    assert KNOWN_PROVIDERS.find_by_domain("tenant.onmicrosoft.com").id == "microsoft-365"


def test_host_lookup_ignores_case_and_a_final_dot():
    assert KNOWN_PROVIDERS.find_by_host("IMAP.gmail.com.").id == "gmail"


def test_every_provider_that_requires_an_app_password_links_to_its_page():
    providers = [
        provider for provider in KNOWN_PROVIDERS if provider.password_kind == "APP_PASSWORD"
    ]

    assert all(provider.app_password_url for provider in providers)
