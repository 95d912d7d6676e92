"""Add the exchange rate table."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "e8604b019638"
down_revision = "8979c3f1f0fd"


def upgrade() -> None:
    op.create_table(
        "exchange_rate",
        sa.Column("quote", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("rate", sa.Float(), nullable=False),
        sa.Column("fetched_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("quote"),
    )


def downgrade() -> None:
    op.drop_table("exchange_rate")
