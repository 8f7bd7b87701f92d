"""Connections from the guard to servers that a test runs on loopback."""

import ipaddress
import ssl

from braid.network.guard import GuardedConnector, open_tcp_socket


def create_loopback_connector(port):
    """Connects every host and port to `port` on loopback."""
    return GuardedConnector(
        [ipaddress.ip_network("127.0.0.1/32")],
        resolve_host=lambda host: ["127.0.0.1"],
        open_socket=lambda address, timeout: open_tcp_socket(("127.0.0.1", port), timeout),
    )


def create_server_context(certificate_authority, *hosts):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert(*hosts).configure_cert(context)
    return context
