"""Create the snapshots of large public binders."""

import sqlalchemy as sa
from alembic import op

revision = "0005_binder_snapshots"
down_revision = "0004_valuation"


def upgrade() -> None:
    op.create_table(
        "binder_snapshots",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("source_version", sa.String, nullable=False),
    )
    op.create_table(
        "binder_snapshot_lines",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("quantity", sa.BigInteger, nullable=False),
        sa.Column("added_at", sa.BigInteger, nullable=False),
        sa.Column("printing_key", sa.Integer, primary_key=True),
        sa.Column("unit_cents", sa.Integer),
        sa.Column("finish", sa.String, primary_key=True),
        sa.Column("condition", sa.String, primary_key=True),
        sa.Column("language", sa.String, primary_key=True),
        sa.Column("set_code", sa.String, nullable=False),
        sa.Column("collector_sort_key", sa.String, nullable=False),
        sa.Column("normalized_name", sa.String, nullable=False),
        sa.Column("search_text", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("binder_snapshot_lines")
    op.drop_table("binder_snapshots")
