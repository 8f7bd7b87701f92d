"""Create send_idempotency_record and domain_config."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "send_idempotency_record",
        sa.Column("key_hash", sa.String(), primary_key=True),
        sa.Column("state", sa.String(), nullable=False),
        sa.Column("refused_recipient_indexes", sa.JSON(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "domain_config",
        sa.Column("domain", sa.String(), primary_key=True),
        sa.Column("servers_json", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("domain_config")
    op.drop_table("send_idempotency_record")
