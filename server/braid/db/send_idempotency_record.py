"""The record that keeps a repeated send request from delivering twice."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import JSON, DateTime, String
from sqlmodel import Column, Field, SQLModel


class SendState(StrEnum):
    IN_PROGRESS = "in_progress"
    SENT = "sent"


class SendIdempotencyRecord(SQLModel, table=True):
    __tablename__ = "send_idempotency_record"

    key_hash: str = Field(primary_key=True)
    state: SendState = Field(sa_type=String)
    # Indexes into the request's envelope recipients, because addresses are never stored.
    refused_recipient_indexes: list[int] = Field(default_factory=list, sa_type=JSON)
    expires_at: datetime = Field(
        sa_column=Column(DateTime(timezone=True), nullable=False, index=True)
    )
