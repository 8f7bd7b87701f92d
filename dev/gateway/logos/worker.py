"""The real worker on the demo's network: `celery -A dev.gateway.logos.worker worker`."""

from dataclasses import replace

from braid.production import build_dependencies
from braid.settings import Settings
from braid.worker import create_worker
from dev.gateway.logos.companies import DEMO_ROOTS_FILE, add_demo_roots, create_demo_network

settings = add_demo_roots(Settings())
dependencies = build_dependencies(settings)
# Anyone can derive the demo root's key, so it never vouches for a real domain.
if settings.bimi_roots_file == DEMO_ROOTS_FILE:
    network = create_demo_network()
    dependencies = replace(dependencies, dns_resolver=network, https_fetcher=network)
app = create_worker(settings, dependencies)
