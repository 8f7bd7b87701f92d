"""The X.509 logotype extension (RFC 3709), in which a mark certificate embeds its logo."""

import base64
import gzip
import io
import zlib
from typing import Annotated

from cryptography import x509
from cryptography.hazmat import asn1

from braid.logos.errors import LogoRejectedError

LOGOTYPE_OID = x509.ObjectIdentifier("1.3.6.1.5.5.7.1.12")
SVG_DATA_URI_PREFIX = "data:image/svg+xml;base64,"
MAX_SVG_BYTES = 64 * 1024


@asn1.sequence
class LogotypeDetails:
    media_type: asn1.IA5String
    # Not checked: the certificate's signature already covers an embedded image.
    hashes: list[asn1.TLV]
    uris: list[asn1.IA5String]


@asn1.sequence
class LogotypeImage:
    details: LogotypeDetails


@asn1.sequence
class LogotypeData:
    images: list[LogotypeImage]


@asn1.sequence
class LogotypeInfo:
    direct: Annotated[LogotypeData, asn1.Implicit(0)]


@asn1.sequence
class LogotypeExtension:
    subject_logo: Annotated[LogotypeInfo, asn1.Implicit(2)]


def extract_svg(certificate: x509.Certificate) -> bytes:
    """Return the gzip-compressed SVG of the subject logo, decompressed up to MAX_SVG_BYTES."""
    try:
        extension = certificate.extensions.get_extension_for_oid(LOGOTYPE_OID)
        logotype = asn1.decode_der(LogotypeExtension, extension.value.public_bytes())
        uri = logotype.subject_logo.direct.images[0].details.uris[0].as_str()
    except (x509.ExtensionNotFound, ValueError, IndexError) as error:
        raise LogoRejectedError("The certificate has no subject logo.") from error
    if not uri.startswith(SVG_DATA_URI_PREFIX):
        raise LogoRejectedError("The subject logo is not an embedded SVG.")

    try:
        compressed_svg = base64.b64decode(uri.removeprefix(SVG_DATA_URI_PREFIX))
        with gzip.open(io.BytesIO(compressed_svg)) as stream:
            svg = stream.read(MAX_SVG_BYTES + 1)
    except (ValueError, OSError, EOFError, zlib.error) as error:
        raise LogoRejectedError("The subject logo is not valid gzip in base64.") from error
    if len(svg) > MAX_SVG_BYTES:
        raise LogoRejectedError(f"The SVG exceeds {MAX_SVG_BYTES} bytes.")
    return svg
