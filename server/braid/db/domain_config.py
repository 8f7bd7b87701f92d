"""The cache of mail server settings that a domain publishes."""

from datetime import datetime

from sqlalchemy import DateTime
from sqlmodel import Column, Field, SQLModel


class DomainConfig(SQLModel, table=True):
    __tablename__ = "domain_config"

    domain: str = Field(primary_key=True)
    # Null records that the domain publishes nothing.
    servers_json: str | None
    expires_at: datetime = Field(
        sa_column=Column(DateTime(timezone=True), nullable=False, index=True)
    )
