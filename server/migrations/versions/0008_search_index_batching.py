"""Let the name index take an import's rows in batches."""

from alembic import op

revision = "0008_search_index_batching"
down_revision = "0007_unlisted_offsets"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_cards_search_text RESET (fastupdate)")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_cards_search_text SET (fastupdate = off)")
