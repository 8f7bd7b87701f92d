from alembic import command

from braid.db.migrate import create_alembic_config


def test_migrations_match_the_table_models(database_url):
    """`command.check` raises when autogenerate finds a difference."""
    assert command.check(create_alembic_config(database_url)) is None
