"""Conversion of host names to the form that DNS and TLS use."""

import ipaddress

import idna

from braid.errors import ErrorCode, GatewayError


def to_ascii_host(host: str) -> str:
    """Returns an IP address without brackets, or a lowercase IDNA name without a final dot."""
    try:
        # The packed form omits an IPv6 zone, which would select one of the gateway's interfaces.
        return str(ipaddress.ip_address(ipaddress.ip_address(host.strip("[]")).packed))
    except ValueError:
        return to_ascii_domain(host)


def to_ascii_domain(domain: str) -> str:
    try:
        return idna.encode(domain, uts46=True).decode("ascii").removesuffix(".")
    except UnicodeError as error:
        raise GatewayError(
            ErrorCode.HOST_NOT_FOUND, "The host is not a valid DNS name.", host=domain
        ) from error


def is_within_domain(host: str, domain: str) -> bool:
    return host == domain or host.endswith(f".{domain}")
