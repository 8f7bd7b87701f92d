"""The BIMI checks that lead from a domain to the logo that it may show."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from cryptography import x509

from braid.logos.certificate import verify_mark_certificate
from braid.logos.domains import get_organizational_domain
from braid.logos.errors import LogoRejectedError
from braid.logos.logotype import extract_svg
from braid.logos.records import find_certificate_url, verify_dmarc_enforcement
from braid.logos.selector import split_selector
from braid.logos.svg import rasterize_svg
from braid.network.dns import DnsResolver
from braid.network.https import HttpsFetcher
from braid.providers import ProviderTable

MAX_CHAIN_BYTES = 256 * 1024

# Free-mail services outside the provider table. A brand matches under every public suffix, which
# also covers the country domains of listed providers.
_FREE_MAIL_BRANDS = {
    *("126", "163", "aol", "comcast", "daum", "freenet", "gmx", "hotmail", "laposte", "libero"),
    *("mail", "mailbox", "naver", "outlook", "posteo", "proton", "protonmail", "qq", "seznam"),
    *("t-online", "tuta", "tutanota", "yahoo", "yandex"),
}
_FREE_MAIL_DOMAINS = {
    *("bk.ru", "btinternet.com", "free.fr", "hey.com", "inbox.ru", "interia.pl", "list.ru"),
    *("o2.pl", "onet.pl", "orange.fr", "pm.me", "sfr.fr", "ukr.net", "web.de", "wp.pl"),
}


@dataclass(frozen=True)
class VerifiedLogo:
    png: bytes
    valid_until: datetime


@dataclass(frozen=True)
class LogoVerifier:
    dns_resolver: DnsResolver
    https_fetcher: HttpsFetcher
    providers: ProviderTable
    roots: Sequence[x509.Certificate]

    def fetch_logo(self, logo_domain: str, now: datetime) -> VerifiedLogo:
        """Raise LogoRejectedError if a check fails, and GatewayError if the network does."""
        selector, domain = split_selector(logo_domain)
        organizational_domain = get_organizational_domain(domain)
        if organizational_domain is None:
            raise LogoRejectedError("The domain is a public suffix.")
        if self._is_free_mail_domain(organizational_domain):
            raise LogoRejectedError("Anyone can hold an address at the domain.")

        certificate_url = find_certificate_url(
            self.dns_resolver, selector, domain, organizational_domain
        )
        verify_dmarc_enforcement(self.dns_resolver, domain, organizational_domain)
        chain_pem = self.https_fetcher.fetch_document(certificate_url, MAX_CHAIN_BYTES)
        if chain_pem is None:
            raise LogoRejectedError("The certificate URL has no document.")
        domains = {domain, organizational_domain}
        # A certificate covers a whole domain, or one of its selectors.
        dns_names = domains | {f"{selector}._bimi.{name}" for name in domains}
        certificate = verify_mark_certificate(chain_pem, self.roots, dns_names, now)
        png = rasterize_svg(extract_svg(certificate))
        return VerifiedLogo(png, certificate.not_valid_after_utc)

    def _is_free_mail_domain(self, organizational_domain: str) -> bool:
        return (
            self.providers.find_by_domain(organizational_domain) is not None
            or organizational_domain in _FREE_MAIL_DOMAINS
            or organizational_domain.partition(".")[0] in _FREE_MAIL_BRANDS
        )
