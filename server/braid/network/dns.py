"""Lookups of TXT, MX and SRV records."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any, Protocol

import dns.exception
import dns.name
import dns.resolver

from braid.errors import ErrorCode, GatewayError

DNS_TIMEOUT_SECONDS = 5.0


@dataclass(frozen=True)
class SrvRecord:
    host: str
    port: int


class DnsResolver(Protocol):
    """Methods block. They return an empty list when no record exists, and raise GatewayError when
    the lookup fails. Hosts are lowercase, without a final dot, and most preferred first."""

    def resolve_txt(self, name: str) -> list[str]: ...

    def resolve_mx(self, name: str) -> list[str]: ...

    def resolve_srv(self, name: str) -> list[SrvRecord]: ...


def _format_host(name: dns.name.Name) -> str:
    return name.to_text(omit_final_dot=True).lower()


@dataclass(frozen=True)
class SystemDnsResolver:
    # Any, because dnspython types every record as Rdata, which lacks the fields of each type.
    query: Callable[..., Iterable[Any]] = dns.resolver.resolve

    def resolve_txt(self, name: str) -> list[str]:
        records = self._resolve_records(name, "TXT")
        return [b"".join(record.strings).decode("utf-8", "replace") for record in records]

    def resolve_mx(self, name: str) -> list[str]:
        records = sorted(self._resolve_records(name, "MX"), key=lambda record: record.preference)
        return [_format_host(item.exchange) for item in records if item.exchange != dns.name.root]

    def resolve_srv(self, name: str) -> list[SrvRecord]:
        records = sorted(self._resolve_records(name, "SRV"), key=lambda record: record.priority)
        # A target of "." declares the service unavailable (RFC 2782).
        return [
            SrvRecord(_format_host(record.target), record.port)
            for record in records
            if record.target != dns.name.root
        ]

    def _resolve_records(self, name: str, record_type: str) -> list[Any]:
        try:
            return list(self.query(name, record_type, lifetime=DNS_TIMEOUT_SECONDS))
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer, dns.name.NameTooLong):
            return []
        except dns.exception.DNSException as error:
            raise GatewayError(
                ErrorCode.HOST_UNREACHABLE, f"The {record_type} lookup failed.", host=name
            ) from error
