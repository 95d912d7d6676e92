"""Add the learned profile table."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "267d2ff847fb"
down_revision = "e9a6c07ee9ff"


def upgrade() -> None:
    op.create_table(
        "learned_profile",
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("profile", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("learned_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("park_id"),
    )


def downgrade() -> None:
    op.drop_table("learned_profile")
