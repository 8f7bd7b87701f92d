import pytest

from braid.logos.verifier import LogoVerifier
from braid.providers import KNOWN_PROVIDERS
from dev.gateway.logos.authority import create_authority
from dev.gateway.logos.network import FakeBimiNetwork
from tests.support.logos import DOMAIN, build_svg


@pytest.fixture
def authority():
    return create_authority("Test CA", issuer=create_authority("Test Root"))


@pytest.fixture
def network(authority):
    """A network on which DOMAIN passes every check."""
    network = FakeBimiNetwork()
    network.publish_mark(DOMAIN, authority.issue_mark_certificate(DOMAIN, build_svg()))
    return network


@pytest.fixture
def verifier(network, authority):
    return LogoVerifier(network, network, KNOWN_PROVIDERS, [authority.root])
