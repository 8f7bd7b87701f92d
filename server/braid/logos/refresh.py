"""The body of the logo task: verifies one domain and caches the outcome."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import Engine

from braid.db.brand_logo import save_logo
from braid.db.engine import open_session
from braid.errors import ErrorCode, GatewayError
from braid.logos.errors import LogoRejectedError
from braid.logos.verifier import LogoVerifier

LOGO_LIFETIME = timedelta(days=7)
MISS_LIFETIME = timedelta(days=1)
TEMPORARY_FAILURE_LIFETIME = timedelta(minutes=15)

_TEMPORARY_ERROR_CODES = {ErrorCode.TIMEOUT, ErrorCode.HOST_UNREACHABLE}

logger = logging.getLogger(__name__)


def refresh_logo(engine: Engine, verifier: LogoVerifier, domain: str, now: datetime) -> None:
    png = None
    try:
        logo = verifier.fetch_logo(domain, now)
        png, expires_at = logo.png, min(now + LOGO_LIFETIME, logo.valid_until)
    except LogoRejectedError as error:
        logger.debug("No logo for domain=%s: %s", domain, error)
        expires_at = now + MISS_LIFETIME
    except GatewayError as error:
        logger.debug("No logo for domain=%s: code=%s", domain, error.code)
        is_temporary = error.code in _TEMPORARY_ERROR_CODES
        expires_at = now + (TEMPORARY_FAILURE_LIFETIME if is_temporary else MISS_LIFETIME)
    with open_session(engine) as session:
        save_logo(session, domain, png, expires_at)
