"""Add the zone list table."""

import sqlalchemy as sa
from alembic import op

revision = "7c2b0fa9f4f4"
down_revision = "e8604b019638"


def upgrade() -> None:
    op.create_table(
        "zone_list",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("zones_json", sa.Text(), nullable=False),
        sa.Column("is_bundled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )


def downgrade() -> None:
    op.drop_table("zone_list")
