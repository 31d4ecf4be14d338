"""Add the printing summaries, and store their ranks in binder snapshots.

Snapshots are a cache, so both directions discard them.
"""

import sqlalchemy as sa
from alembic import op

revision = "0006_printing_summaries"
down_revision = "0005_binder_snapshots"

CREATE_SUMMARIES_SQL = """
CREATE MATERIALIZED VIEW printing_summaries AS
SELECT card_id, printing_key, card_key, nonfoil_cents, foil_cents, etched_cents,
    CAST(row_number() OVER (
        ORDER BY set_code COLLATE "C", collector_sort_key COLLATE "C", printing_key
    ) AS integer) AS set_rank,
    CAST(row_number() OVER (
        ORDER BY normalized_name COLLATE "C", set_code COLLATE "C",
            collector_sort_key COLLATE "C", printing_key
    ) AS integer) AS name_rank
FROM printings JOIN cards USING (oracle_id)
"""
TEXT_COLUMN_NAMES = ("set_code", "collector_sort_key", "normalized_name", "search_text")
INTEGER_COLUMN_NAMES = ("card_key", "set_rank", "name_rank")
VERSION_COLUMN_NAMES = ("sync_version", "catalogue_version")


def upgrade() -> None:
    op.execute(CREATE_SUMMARIES_SQL)
    op.create_index("ix_printing_summaries_card_id", "printing_summaries", ["card_id"], unique=True)
    op.execute("ANALYZE printing_summaries")

    op.execute("TRUNCATE binder_snapshots, binder_snapshot_lines")
    op.drop_column("binder_snapshots", "source_version")
    for name in VERSION_COLUMN_NAMES:
        op.add_column("binder_snapshots", sa.Column(name, sa.BigInteger, nullable=False))
    for name in TEXT_COLUMN_NAMES:
        op.drop_column("binder_snapshot_lines", name)
    for name in INTEGER_COLUMN_NAMES:
        op.add_column("binder_snapshot_lines", sa.Column(name, sa.Integer, nullable=False))


def downgrade() -> None:
    op.execute("TRUNCATE binder_snapshots, binder_snapshot_lines")
    for name in INTEGER_COLUMN_NAMES:
        op.drop_column("binder_snapshot_lines", name)
    for name in TEXT_COLUMN_NAMES:
        op.add_column("binder_snapshot_lines", sa.Column(name, sa.String, nullable=False))
    for name in VERSION_COLUMN_NAMES:
        op.drop_column("binder_snapshots", name)
    op.add_column("binder_snapshots", sa.Column("source_version", sa.String, nullable=False))

    op.execute("DROP MATERIALIZED VIEW printing_summaries")
