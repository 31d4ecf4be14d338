"""Create the price history and the daily collection values."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004_valuation"
down_revision = "0003_sync"


def upgrade() -> None:
    op.create_table(
        "price_blocks",
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("block_index", sa.Integer, primary_key=True),
        sa.Column("nonfoil_cents", ARRAY(sa.Integer), nullable=False),
        sa.Column("foil_cents", ARRAY(sa.Integer), nullable=False),
        sa.Column("etched_cents", ARRAY(sa.Integer), nullable=False),
    )
    op.create_index("ix_price_blocks_block_index_day", "price_blocks", ["block_index", "day"])
    op.create_table(
        "collection_values",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("day", sa.Date, primary_key=True),
        sa.Column("value_cents", sa.BigInteger, nullable=False),
        sa.Column("price_change_cents", sa.BigInteger, nullable=False),
        sa.Column("catalogue_version", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("collection_values")
    op.drop_table("price_blocks")
