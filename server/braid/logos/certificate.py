"""Validation of mark certificates (VMC and CMC).

A certificate with an unknown critical extension is refused. That includes the pilot identifier
(1.3.6.1.4.1.53087.4.1) of the first CMCs, which authorities may not issue after 2025-03-15.
"""

from collections.abc import Collection, Sequence
from datetime import datetime

from cryptography import x509
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    Policy,
    PolicyBuilder,
    Store,
    VerificationError,
)

from braid.logos.errors import LogoRejectedError

BIMI_KEY_USAGE_OID = x509.ObjectIdentifier("1.3.6.1.5.5.7.3.31")
MAX_CHAIN_DEPTH = 4


def verify_mark_certificate(
    chain_pem: bytes, roots: Sequence[x509.Certificate], dns_names: Collection[str], now: datetime
) -> x509.Certificate:
    """Return the first certificate of `chain_pem` if it certifies a mark for one of `dns_names`."""
    verifier = (
        PolicyBuilder()
        .store(Store(list(roots)))
        .time(now)
        .max_chain_depth(MAX_CHAIN_DEPTH)
        .extension_policies(ca_policy=_build_ca_policy(), ee_policy=_build_leaf_policy())
        .build_client_verifier()
    )
    try:
        leaf, *intermediates = x509.load_pem_x509_certificates(chain_pem)
        subjects = verifier.verify(leaf, intermediates).subjects or []
    except (ValueError, x509.InvalidVersion, VerificationError) as error:
        raise LogoRejectedError(f"The certificate chain is invalid: {error}") from error

    certified_names = {
        subject.value.lower() for subject in subjects if isinstance(subject, x509.DNSName)
    }
    if certified_names.isdisjoint(dns_names):
        raise LogoRejectedError("The certificate names another domain.")
    return leaf


def _build_ca_policy() -> ExtensionPolicy:
    return (
        ExtensionPolicy.permit_all()
        .require_present(x509.BasicConstraints, Criticality.AGNOSTIC, None)
        .require_present(x509.KeyUsage, Criticality.AGNOSTIC, _check_signing_usage)
        .may_be_present(x509.ExtendedKeyUsage, Criticality.AGNOSTIC, _check_bimi_usage)
    )


def _build_leaf_policy() -> ExtensionPolicy:
    return (
        ExtensionPolicy.permit_all()
        .require_present(x509.SubjectAlternativeName, Criticality.AGNOSTIC, None)
        .require_present(x509.ExtendedKeyUsage, Criticality.AGNOSTIC, _check_bimi_usage)
    )


def _check_bimi_usage(
    _policy: Policy, _certificate: x509.Certificate, usages: x509.ExtendedKeyUsage | None
) -> None:
    if usages is not None and BIMI_KEY_USAGE_OID not in usages:
        raise ValueError("The extended key usage excludes BIMI.")


def _check_signing_usage(
    _policy: Policy, _certificate: x509.Certificate, usage: x509.KeyUsage
) -> None:
    if not usage.key_cert_sign:
        raise ValueError("The issuer's key usage excludes certificate signing.")
