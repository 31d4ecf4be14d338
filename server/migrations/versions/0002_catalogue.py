"""Create the card catalogue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002_catalogue"
down_revision = "0001_accounts"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "catalogue_imports",
        sa.Column("version", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("feed_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("printing_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "sets",
        sa.Column("set_key", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("set_code", sa.String, nullable=False, unique=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("set_type", sa.String, nullable=False),
        sa.Column("parent_set_code", sa.String),
        sa.Column("card_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("released_at", sa.Date, nullable=False),
        sa.Column("icon_url", sa.String),
        sa.Column("version", sa.BigInteger, nullable=False),
    )
    op.create_table(
        "cards",
        sa.Column("card_key", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("oracle_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("normalized_name", sa.String, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("printing_count", sa.Integer, nullable=False),
        sa.Column("is_playable", sa.Boolean, nullable=False),
        sa.Column("layout", sa.String, nullable=False),
        sa.Column("mana_cost", sa.String, nullable=False),
        sa.Column("mana_value", sa.Float, nullable=False),
        sa.Column("type_line", sa.String, nullable=False),
        sa.Column("colors", sa.String, nullable=False),
        sa.Column("color_identity", sa.String, nullable=False),
        sa.Column("faces", JSONB, nullable=False),
        sa.Column("legalities", JSONB, nullable=False),
        sa.Column("version", sa.BigInteger, nullable=False),
    )
    op.create_index(
        "ix_cards_search_text",
        "cards",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "printings",
        sa.Column("printing_key", sa.Integer, sa.Identity(), primary_key=True),
        sa.Column("card_id", sa.Uuid, nullable=False, unique=True),
        sa.Column("oracle_id", sa.Uuid, nullable=False),
        sa.Column("set_code", sa.String, nullable=False),
        sa.Column("nonfoil_cents", sa.Integer),
        sa.Column("foil_cents", sa.Integer),
        sa.Column("etched_cents", sa.Integer),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Column("price_version", sa.BigInteger, nullable=False, server_default="0"),
        sa.Column("collector_number", sa.String, nullable=False),
        sa.Column("collector_sort_key", sa.String, nullable=False),
        sa.Column("rarity", sa.String, nullable=False),
        sa.Column("language", sa.String, nullable=False),
        sa.Column("finishes", JSONB, nullable=False),
        sa.Column("released_at", sa.Date, nullable=False),
        sa.Column("frame", sa.String, nullable=False),
        sa.Column("is_regular", sa.Boolean, nullable=False),
        sa.Column("artist", sa.String),
        sa.Column("flavor_name", sa.String),
        sa.Column("printed_name", sa.String),
        sa.Column("tcgplayer_id", sa.Integer),
        sa.Column("thumbnail_url", sa.String),
        sa.Column("image_url", sa.String),
        sa.Column("back_image_url", sa.String),
        sa.Column("art_url", sa.String),
    )
    op.create_index("ix_printings_oracle_id_released_at", "printings", ["oracle_id", "released_at"])


def downgrade() -> None:
    for table_name in ("printings", "cards", "sets", "catalogue_imports"):
        op.drop_table(table_name)
