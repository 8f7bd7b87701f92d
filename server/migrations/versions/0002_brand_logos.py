"""Create brand_logo."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "brand_logo",
        sa.Column("domain", sa.String(), primary_key=True),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("png", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("brand_logo")
