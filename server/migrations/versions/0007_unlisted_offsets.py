"""Record which printings of a price block were absent from that day's feed.

Existing blocks cannot tell an absent printing from an unpriced one, and count it as unpriced.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0007_unlisted_offsets"
down_revision = "0006_printing_summaries"


def upgrade() -> None:
    op.add_column(
        "price_blocks",
        sa.Column("unlisted_offsets", ARRAY(sa.SmallInteger), nullable=False, server_default="{}"),
    )


def downgrade() -> None:
    op.drop_column("price_blocks", "unlisted_offsets")
