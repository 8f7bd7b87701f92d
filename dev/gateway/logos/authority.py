"""A certificate authority for invented companies. No production gateway may trust its root."""

import base64
import gzip
import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime

from cryptography import x509
from cryptography.hazmat import asn1
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from braid.logos import logotype
from braid.logos.certificate import BIMI_KEY_USAGE_OID

NOT_VALID_BEFORE = datetime(2020, 1, 1, tzinfo=UTC)
NOT_VALID_AFTER = datetime(2099, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class MarkAuthority:
    key: ec.EllipticCurvePrivateKey
    # The authority's own certificate first, the root last.
    chain: tuple[x509.Certificate, ...]

    @property
    def root(self) -> x509.Certificate:
        return self.chain[-1]

    def issue_mark_certificate(
        self,
        domain: str,
        svg: bytes | None,
        *,
        key_usage: x509.ObjectIdentifier = BIMI_KEY_USAGE_OID,
        not_valid_after: datetime = NOT_VALID_AFTER,
        critical_extension: x509.ExtensionType | None = None,
    ) -> bytes:
        """Return the PEM chain that the domain would publish."""
        builder = (
            _start_certificate(domain, derive_key(domain), not_valid_after)
            .issuer_name(self.chain[0].subject)
            .add_extension(x509.SubjectAlternativeName([x509.DNSName(domain)]), critical=False)
            .add_extension(x509.ExtendedKeyUsage([key_usage]), critical=False)
        )
        if svg is not None:
            builder = builder.add_extension(_build_logotype_extension(svg), critical=False)
        if critical_extension is not None:
            builder = builder.add_extension(critical_extension, critical=True)
        return encode_pem(builder.sign(self.key, hashes.SHA256()), *self.chain)


def create_authority(name: str, issuer: MarkAuthority | None = None) -> MarkAuthority:
    """Create a root, or an intermediate under `issuer`."""
    key = derive_key(name)
    certificate_signing = x509.KeyUsage(
        digital_signature=False,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=True,
        crl_sign=True,
        encipher_only=False,
        decipher_only=False,
    )
    certificate = (
        _start_certificate(name, key, NOT_VALID_AFTER)
        .issuer_name(issuer.chain[0].subject if issuer else _build_name(name))
        .add_extension(x509.BasicConstraints(ca=True, path_length=None), critical=True)
        .add_extension(certificate_signing, critical=True)
        .sign(issuer.key if issuer else key, hashes.SHA256())
    )
    return MarkAuthority(key, (certificate, *(issuer.chain if issuer else ())))


def encode_pem(*certificates: x509.Certificate) -> bytes:
    return b"".join(item.public_bytes(serialization.Encoding.PEM) for item in certificates)


def derive_key(name: str) -> ec.EllipticCurvePrivateKey:
    """The gateway and the worker derive equal keys, so they need no shared key file."""
    return ec.derive_private_key(
        int.from_bytes(hashlib.sha224(name.encode()).digest()), ec.SECP256R1()
    )


def _build_name(common_name: str) -> x509.Name:
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def _start_certificate(
    name: str, key: ec.EllipticCurvePrivateKey, not_valid_after: datetime
) -> x509.CertificateBuilder:
    return (
        x509.CertificateBuilder()
        .subject_name(_build_name(name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(NOT_VALID_BEFORE)
        .not_valid_after(not_valid_after)
    )


def _build_logotype_extension(svg: bytes) -> x509.UnrecognizedExtension:
    uri = logotype.SVG_DATA_URI_PREFIX + base64.b64encode(gzip.compress(svg)).decode()
    details = logotype.LogotypeDetails(
        media_type=asn1.IA5String("image/svg+xml"), hashes=[], uris=[asn1.IA5String(uri)]
    )
    data = logotype.LogotypeData(images=[logotype.LogotypeImage(details=details)])
    extension = logotype.LogotypeExtension(subject_logo=logotype.LogotypeInfo(direct=data))
    return x509.UnrecognizedExtension(logotype.LOGOTYPE_OID, asn1.encode_der(extension))
