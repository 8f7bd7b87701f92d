"""The demo's certified companies: one for each file in marks/, named after its logo domain."""

from pathlib import Path

from braid.logos.selector import split_selector
from braid.settings import Settings
from dev.gateway.logos.authority import create_authority
from dev.gateway.logos.network import FakeBimiNetwork

MARKS_DIRECTORY = Path(__file__).with_name("marks")
# The certificate of the root that create_demo_network derives.
DEMO_ROOTS_FILE = Path(__file__).with_name("demo-root.crt")


def add_demo_roots(settings: Settings) -> Settings:
    """Trust the demo's root unless BIMI_ROOTS_FILE names real ones."""
    roots_file = settings.bimi_roots_file or DEMO_ROOTS_FILE
    return settings.model_copy(update={"bimi_roots_file": roots_file})


def create_demo_network() -> FakeBimiNetwork:
    authority = create_authority(
        "Braid Dev Mark CA", issuer=create_authority("Braid Dev Mark Root")
    )
    network = FakeBimiNetwork()
    for mark_file in MARKS_DIRECTORY.glob("*.svg"):
        selector, domain = split_selector(mark_file.stem)
        chain_pem = authority.issue_mark_certificate(domain, mark_file.read_bytes())
        network.publish_mark(domain, chain_pem, selector)
    return network
