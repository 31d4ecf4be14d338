"""Create the synced tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.schema import SchemaItem

revision = "0003_sync"
down_revision = "0002_catalogue"


def create_user_table(name: str, *columns: SchemaItem) -> None:
    reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        name,
        sa.Column("user_id", sa.Uuid(), reference, primary_key=True),
        sa.Column("id", sa.Uuid(), primary_key=True),
        *columns,
    )


def create_synced_table(name: str, *columns: SchemaItem) -> None:
    create_user_table(
        name,
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        *columns,
    )


def upgrade() -> None:
    create_synced_table(
        "entries",
        sa.Column("added_at", sa.BigInteger(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("finish", sa.String(), nullable=False),
        sa.Column("condition", sa.String(), nullable=False),
        sa.Column("language", sa.String(), nullable=False),
        sa.Column("location_id", sa.Uuid()),
        sa.Column("is_printing_certain", sa.Boolean(), nullable=False),
        sa.Column("purchase_price_cents", sa.Integer()),
        sa.Column("purchase_currency", sa.String()),
        sa.Column("note", sa.String()),
    )
    create_synced_table(
        "locations",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
    )
    create_synced_table(
        "decks",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("format", sa.String(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
    )
    create_synced_table(
        "deck_cards",
        sa.Column("deck_id", sa.Uuid(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("section", sa.String(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
    )
    create_synced_table(
        "wanted_items",
        sa.Column("oracle_id", sa.Uuid(), nullable=False),
        sa.Column("required_card_id", sa.Uuid()),
        sa.Column("card_id", sa.Uuid(), nullable=False),
        sa.Column("desired_qty", sa.Integer(), nullable=False),
        sa.Column("max_price_cents", sa.Integer()),
        sa.Column("added_at", sa.BigInteger(), nullable=False),
    )
    for name in ("entries", "locations", "decks", "deck_cards", "wanted_items"):
        op.create_index(
            f"ix_{name}_version", name, ["user_id", "version"], postgresql_where="version > 0"
        )
    create_synced_table("user_settings", sa.Column("display_name", sa.String(), nullable=False))
    create_user_table(
        "mutation_records",
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("reason", sa.String()),
    )
    user_reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    op.create_table(
        "past_versions",
        sa.Column("user_id", sa.Uuid(), user_reference, primary_key=True),
        sa.Column("version", sa.BigInteger(), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("past_versions")
    op.drop_table("mutation_records")
    op.drop_table("user_settings")
    op.drop_table("wanted_items")
    op.drop_table("deck_cards")
    op.drop_table("decks")
    op.drop_table("locations")
    op.drop_table("entries")
