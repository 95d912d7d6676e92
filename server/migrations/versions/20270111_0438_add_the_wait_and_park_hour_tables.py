"""Add the wait and park hour tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e9a6c07ee9ff"
down_revision = "7c2b0fa9f4f4"


def upgrade() -> None:
    op.create_table(
        "park_day",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("opens_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closes_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("park_id", "date"),
    )
    op.create_table(
        "wait_feed_backoff",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("retry_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "wait_observation",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("observed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attraction_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("wait_minutes", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("park_id", "observed_at", "attraction_id"),
    )
    op.create_table(
        "wait_snapshot",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("fetched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.Column("waits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("park_id"),
    )


def downgrade() -> None:
    op.drop_table("wait_snapshot")
    op.drop_table("wait_observation")
    op.drop_table("wait_feed_backoff")
    op.drop_table("park_day")
