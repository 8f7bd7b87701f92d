"""Alembic's entry point. The database address comes from the caller or from DATABASE_URL."""

from alembic import context
from sqlmodel import SQLModel

import braid.db.purge  # noqa: F401 (imports the tables, which registers them in the metadata)
from braid.db.engine import create_database_engine
from braid.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
