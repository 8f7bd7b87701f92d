"""The cache of verified logos and of misses, by domain."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Column, Field, Session, SQLModel, col, select


class BrandLogo(SQLModel, table=True):
    __tablename__ = "brand_logo"

    # The From domain, or `<selector>._bimi.<From domain>`.
    domain: str = Field(primary_key=True)
    # True while a task is queued. `expires_at` then ends the lease of a task that was lost.
    is_pending: bool = False
    # Null records that the domain has no verified logo.
    png: bytes | None = None
    expires_at: datetime = Field(
        sa_column=Column(DateTime(timezone=True), nullable=False, index=True)
    )


def list_finished_logos(
    session: Session, domains: Collection[str], now: datetime
) -> list[BrandLogo]:
    statement = select(BrandLogo).where(
        col(BrandLogo.domain).in_(domains),
        col(BrandLogo.is_pending).is_(False),
        BrandLogo.expires_at > now,
    )
    return list(session.exec(statement))


def claim_domains(
    session: Session, domains: Collection[str], now: datetime, lease_expires_at: datetime
) -> list[str]:
    """Mark as pending the `domains` that have no unexpired row, and return them."""
    pending_values = {"is_pending": True, "png": None, "expires_at": lease_expires_at}
    statement = (
        insert(BrandLogo)
        # Concurrent batches lock their rows in the same order, so they cannot deadlock.
        .values([{"domain": domain, **pending_values} for domain in sorted(domains)])
        .on_conflict_do_update(
            index_elements=["domain"], set_=pending_values, where=col(BrandLogo.expires_at) <= now
        )
        .returning(col(BrandLogo.domain))
    )
    return list(session.exec(statement).scalars())


def save_logo(session: Session, domain: str, png: bytes | None, expires_at: datetime) -> None:
    values = {"is_pending": False, "png": png, "expires_at": expires_at}
    session.exec(
        insert(BrandLogo)
        .values(domain=domain, **values)
        .on_conflict_do_update(index_elements=["domain"], set_=values)
    )
