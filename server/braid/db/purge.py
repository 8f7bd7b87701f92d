"""Removal of expired rows."""

from datetime import datetime

from sqlalchemy import Engine
from sqlmodel import col, delete

from braid.db.brand_logo import BrandLogo
from braid.db.domain_config import DomainConfig
from braid.db.engine import open_session
from braid.db.send_idempotency_record import SendIdempotencyRecord


def purge_expired_rows(engine: Engine, now: datetime) -> None:
    with open_session(engine) as session:
        for table in (SendIdempotencyRecord, DomainConfig, BrandLogo):
            session.exec(delete(table).where(col(table.expires_at) <= now))
