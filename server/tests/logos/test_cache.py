import base64
from dataclasses import dataclass, field, replace
from datetime import timedelta

import pytest

from braid.db.brand_logo import BrandLogo
from braid.db.engine import open_session
from braid.db.purge import purge_expired_rows
from braid.errors import ErrorCode, GatewayError
from braid.logos.lookup import TASK_LEASE, LogoLookup
from braid.logos.refresh import (
    LOGO_LIFETIME,
    MISS_LIFETIME,
    TEMPORARY_FAILURE_LIFETIME,
    refresh_logo,
)
from tests.support.logos import DOMAIN, NOW, build_svg, open_png


@dataclass
class FakeQueue:
    domains: list = field(default_factory=list)
    is_available: bool = True

    def enqueue_domains(self, domains, expires_in_seconds):
        if not self.is_available:
            raise GatewayError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
        self.domains.extend(domains)


class TimingOutFetcher:
    def fetch_document(self, url, max_bytes):
        raise GatewayError(ErrorCode.TIMEOUT, "The server did not respond.")


@pytest.fixture
def lookup(engine):
    return LogoLookup(engine, FakeQueue(), lambda: NOW)


def advance_clock(lookup, duration):
    return replace(lookup, clock=lambda: NOW + duration)


def test_reports_an_unknown_domain_as_pending(lookup):
    assert lookup.request_logos([DOMAIN]).pending_domains == [DOMAIN]


def test_queues_one_task_for_repeated_requests(lookup):
    lookup.request_logos([DOMAIN, DOMAIN.upper()])
    lookup.request_logos([DOMAIN])

    assert lookup.queue.domains == [DOMAIN]


def test_queues_a_lost_task_again_after_its_lease(lookup):
    lookup.request_logos([DOMAIN])

    advance_clock(lookup, TASK_LEASE).request_logos([DOMAIN])

    assert lookup.queue.domains == [DOMAIN, DOMAIN]


def test_serves_a_verified_logo_from_the_cache(lookup, engine, verifier):
    refresh_logo(engine, verifier, DOMAIN, NOW)

    [result] = lookup.request_logos([DOMAIN]).results

    assert open_png(base64.b64decode(result.png_base64)).getpixel((9, 9)) == (0, 255, 0, 255)
    assert lookup.queue.domains == []


def test_answers_an_international_domain_as_it_was_spelled(lookup, engine, verifier):
    refresh_logo(engine, verifier, "xn--bcher-kva.test", NOW)

    [result] = lookup.request_logos(["Bücher.test"]).results

    assert result.domain == "Bücher.test"


def test_caches_a_miss(lookup, engine, verifier):
    refresh_logo(engine, verifier, "other.test", NOW)

    [result] = lookup.request_logos(["other.test"]).results

    assert (result.png_base64, result.expires_at) == (None, NOW + MISS_LIFETIME)


def test_caches_a_network_failure_briefly(lookup, engine, verifier):
    refresh_logo(engine, replace(verifier, https_fetcher=TimingOutFetcher()), DOMAIN, NOW)

    [result] = lookup.request_logos([DOMAIN]).results

    assert result.expires_at == NOW + TEMPORARY_FAILURE_LIFETIME


def test_logo_expires_with_its_certificate(lookup, engine, verifier, network, authority):
    tomorrow = NOW + timedelta(days=1)
    chain = authority.issue_mark_certificate(DOMAIN, build_svg(), not_valid_after=tomorrow)
    network.publish_mark(DOMAIN, chain)
    refresh_logo(engine, verifier, DOMAIN, NOW)

    [result] = lookup.request_logos([DOMAIN]).results

    assert result.expires_at == tomorrow


def test_verifies_an_expired_logo_again(lookup, engine, verifier):
    refresh_logo(engine, verifier, DOMAIN, NOW)

    response = advance_clock(lookup, LOGO_LIFETIME).request_logos([DOMAIN])

    assert (response.results, lookup.queue.domains) == ([], [DOMAIN])


@pytest.mark.parametrize("domain", ["", "a b.test", "[192.0.2.1]", "a..test"])
def test_answers_an_invalid_domain_with_a_miss(lookup, domain):
    [result] = lookup.request_logos([domain]).results

    assert (result.png_base64, lookup.queue.domains) == (None, [])


def test_serves_cached_logos_while_redis_is_down(lookup, engine, verifier):
    refresh_logo(engine, verifier, DOMAIN, NOW)
    lookup.queue.is_available = False

    response = lookup.request_logos([DOMAIN, "other.test"])

    assert [result.domain for result in response.results] == [DOMAIN]


def test_queues_a_domain_as_soon_as_redis_is_back(lookup):
    lookup.queue.is_available = False
    lookup.request_logos([DOMAIN])
    lookup.queue.is_available = True

    lookup.request_logos([DOMAIN])

    assert lookup.queue.domains == [DOMAIN]


def test_purge_removes_only_expired_rows(engine, verifier):
    refresh_logo(engine, verifier, DOMAIN, NOW)
    refresh_logo(engine, verifier, "other.test", NOW)

    purge_expired_rows(engine, NOW + MISS_LIFETIME)

    with open_session(engine) as session:
        assert session.get(BrandLogo, "other.test") is None
        assert session.get(BrandLogo, DOMAIN) is not None
