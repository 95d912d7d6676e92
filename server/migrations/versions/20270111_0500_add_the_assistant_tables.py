"""Add the assistant tables."""

import sqlalchemy as sa
import sqlmodel
from alembic import op

revision = "bb696501db13"
down_revision = "267d2ff847fb"


def upgrade() -> None:
    op.create_table(
        "answer_report",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("mailed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("answer", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("comment", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("responder", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("language", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("park_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_answer_report_created_at"), "answer_report", ["created_at"], unique=False
    )
    op.create_table(
        "message_usage",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("date", "install_id"),
    )
    op.create_table(
        "model_usage",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("date"),
    )


def downgrade() -> None:
    op.drop_table("model_usage")
    op.drop_table("message_usage")
    op.drop_index(op.f("ix_answer_report_created_at"), table_name="answer_report")
    op.drop_table("answer_report")
