"""Outbound connections to hosts that the caller chooses."""

import ipaddress
import socket
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from itertools import zip_longest

from braid.errors import ErrorCode, GatewayError
from braid.network.errors import translate_network_errors
from braid.network.hostname import to_ascii_host

IpAddress = ipaddress.IPv4Address | ipaddress.IPv6Address
IpNetwork = ipaddress.IPv4Network | ipaddress.IPv6Network

MAX_CONNECTION_ATTEMPTS = 3
NAT64_NETWORK = ipaddress.IPv6Network("64:ff9b::/96")
GLOBAL_UNICAST_NETWORK = ipaddress.IPv6Network("2000::/3")


def resolve_with_system(host: str) -> list[str]:
    records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def open_tcp_socket(address: tuple[str, int], timeout: float) -> socket.socket:
    connection = socket.create_connection(address, timeout)
    connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return connection


def unwrap_ipv4_address(address: IpAddress) -> IpAddress:
    """Returns the IPv4 address that a mapped, 6to4 or NAT64 address routes to."""
    if isinstance(address, ipaddress.IPv4Address):
        return address
    if address in NAT64_NETWORK:
        return ipaddress.IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address.sixtofour or address


def is_public_address(address: IpAddress) -> bool:
    if isinstance(address, ipaddress.IPv6Address) and address not in GLOBAL_UNICAST_NETWORK:
        return False
    return address.is_global and not address.is_multicast


def _alternate_families(addresses: list[str]) -> list[str]:
    """Keeps a broken IPv6 or IPv4 route from using up every connection attempt."""
    families: dict[int, list[str]] = {}
    for address in addresses:
        families.setdefault(ipaddress.ip_address(address).version, []).append(address)
    return [address for pair in zip_longest(*families.values()) for address in pair if address]


@dataclass(frozen=True)
class GuardedConnector:
    """Resolves a host once and connects to an address that passed the check, so that neither a
    host setting nor a changing DNS record can direct the gateway into its own network."""

    allowed_private_networks: Sequence[IpNetwork] = ()
    resolve_host: Callable[[str], list[str]] = resolve_with_system
    open_socket: Callable[[tuple[str, int], float], socket.socket] = open_tcp_socket

    def connect(self, host: str, port: int, timeout: float) -> socket.socket:
        """Returns a blocking TCP socket with `timeout` seconds set. Raises only GatewayError."""
        with translate_network_errors(host):
            addresses = _alternate_families(self._resolve_allowed_addresses(host))
            addresses = addresses[:MAX_CONNECTION_ATTEMPTS]
            connection = self._connect_to_first(addresses, port, timeout / len(addresses))
        connection.settimeout(timeout)
        return connection

    def _resolve_allowed_addresses(self, host: str) -> list[str]:
        addresses = list(filter(self._is_allowed, self.resolve_host(to_ascii_host(host))))
        if not addresses:
            raise GatewayError(
                ErrorCode.HOST_NOT_ALLOWED, "The host has no public IP address.", host=host
            )
        return addresses

    def _is_allowed(self, address_text: str) -> bool:
        address = unwrap_ipv4_address(ipaddress.ip_address(address_text))
        return is_public_address(address) or any(
            address in network for network in self.allowed_private_networks
        )

    def _connect_to_first(self, addresses: list[str], port: int, timeout: float) -> socket.socket:
        first_address, *remaining_addresses = addresses
        try:
            return self.open_socket((first_address, port), timeout)
        except OSError:
            if not remaining_addresses:
                raise
        return self._connect_to_first(remaining_addresses, port, timeout)
