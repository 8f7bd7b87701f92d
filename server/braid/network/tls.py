"""The TLS client context shared by all outbound connections."""

import ssl
from pathlib import Path


def create_tls_context(extra_ca_file: Path | None = None) -> ssl.SSLContext:
    """Verifies certificates and host names against the system roots and `extra_ca_file`."""
    context = ssl.create_default_context()
    context.minimum_version = ssl.TLSVersion.TLSv1_2
    if extra_ca_file is not None:
        context.load_verify_locations(cafile=extra_ca_file)
    return context
