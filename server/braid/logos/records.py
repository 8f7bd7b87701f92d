"""The DMARC policy and the BIMI record that a domain publishes in DNS."""

from braid.logos.errors import LogoRejectedError
from braid.network.dns import DnsResolver

Tags = dict[str, str]


def verify_dmarc_enforcement(
    resolver: DnsResolver, domain: str, organizational_domain: str
) -> None:
    """Raise unless mail that forges `domain` or its organizational domain is never delivered."""
    records = [
        record
        for name in {domain, organizational_domain}
        if (record := _find_record(resolver, f"_dmarc.{name}", "DMARC1")) is not None
    ]
    if not records:
        raise LogoRejectedError("The domain has no DMARC record.")
    if not all(map(_is_enforcing, records)):
        raise LogoRejectedError("The DMARC policy is not reject, or quarantine at pct=100.")


def find_certificate_url(
    resolver: DnsResolver, selector: str, domain: str, organizational_domain: str
) -> str:
    """Return the `a` tag of the BIMI record. The `l` tag is never fetched: it is not certified."""
    record = _find_record(resolver, f"{selector}._bimi.{domain}", "BIMI1")
    if record is None and domain != organizational_domain:
        record = _find_record(resolver, f"{selector}._bimi.{organizational_domain}", "BIMI1")
    if record is None:
        raise LogoRejectedError("The domain has no BIMI record.")
    if not record.get("a"):
        raise LogoRejectedError("The BIMI record names no certificate.")
    return record["a"]


def _find_record(resolver: DnsResolver, name: str, version: str) -> Tags | None:
    records = [
        tags for tags in map(parse_tags, resolver.resolve_txt(name)) if tags.get("v") == version
    ]
    if len(records) > 1:
        raise LogoRejectedError(f"The domain has more than one {version} record.")
    return records[0] if records else None


def parse_tags(record: str) -> Tags:
    pairs = (tag.partition("=") for tag in record.split(";"))
    return {name.strip().lower(): value.strip() for name, _, value in pairs}


def _is_enforcing(record: Tags) -> bool:
    policy = record.get("p", "none").lower()
    subdomain_policy = record.get("sp", policy).lower()
    applies_to_all_mail = record.get("pct", "100") == "100"
    enforcing_policies = {"reject", "quarantine"} if applies_to_all_mail else {"reject"}
    return {policy, subdomain_policy} <= enforcing_policies
