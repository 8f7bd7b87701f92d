"""The DNS records and HTTPS documents that invented companies publish."""

from dataclasses import dataclass, field

from braid.network.dns import SrvRecord


@dataclass
class FakeBimiNetwork:
    """Serves as both the DnsResolver and the HttpsFetcher of the logo worker. Opens no socket."""

    txt_records: dict[str, list[str]] = field(default_factory=dict)
    documents: dict[str, bytes] = field(default_factory=dict)

    def publish_mark(self, domain: str, chain_pem: bytes, selector: str = "default") -> None:
        certificate_url = f"https://{domain}/bimi/{selector}.pem"
        self.txt_records[f"_dmarc.{domain}"] = ["v=DMARC1; p=reject"]
        self.txt_records[f"{selector}._bimi.{domain}"] = [
            f"v=BIMI1; l=https://{domain}/bimi/logo.svg; a={certificate_url}"
        ]
        self.documents[certificate_url] = chain_pem

    def resolve_txt(self, name: str) -> list[str]:
        return self.txt_records.get(name, [])

    def resolve_mx(self, name: str) -> list[str]:
        return []

    def resolve_srv(self, name: str) -> list[SrvRecord]:
        return []

    def fetch_document(self, url: str, max_bytes: int) -> bytes | None:
        return self.documents.get(url)
