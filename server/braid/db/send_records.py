"""Queries on send_idempotency_record."""

from datetime import datetime, timedelta

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, update

from braid.db.engine import open_session
from braid.db.send_idempotency_record import SendIdempotencyRecord, SendState
from braid.errors import ErrorCode, GatewayError

SEND_RECORD_LIFETIME = timedelta(days=30)


def claim_send(engine: Engine, key_hash: str, now: datetime) -> SendIdempotencyRecord | None:
    """Commits an in-progress record and returns None, or returns the record that exists."""
    record = SendIdempotencyRecord(
        key_hash=key_hash, state=SendState.IN_PROGRESS, expires_at=now + SEND_RECORD_LIFETIME
    )
    statement = (
        insert(SendIdempotencyRecord)
        .values(record.model_dump())
        .on_conflict_do_nothing()
        .returning(col(SendIdempotencyRecord.key_hash))
    )
    with open_session(engine) as session:
        if session.exec(statement).first():
            return None
        if existing_record := session.get(SendIdempotencyRecord, key_hash):
            return existing_record
    raise GatewayError(ErrorCode.SERVICE_UNAVAILABLE, "A parallel send with this key just failed.")


def complete_send(engine: Engine, key_hash: str, refused_recipient_indexes: list[int]) -> None:
    with open_session(engine) as session:
        session.exec(
            update(SendIdempotencyRecord)
            .where(col(SendIdempotencyRecord.key_hash) == key_hash)
            .values(state=SendState.SENT, refused_recipient_indexes=refused_recipient_indexes)
        )


def release_send(engine: Engine, key_hash: str) -> None:
    with open_session(engine) as session:
        session.exec(
            delete(SendIdempotencyRecord).where(col(SendIdempotencyRecord.key_hash) == key_hash)
        )
