"""The synced tables. Times are epoch milliseconds; a deleted row stays as a tombstone."""

from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field, SQLModel


class SyncedModel(SQLModel):
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    # Unique among all of the user's rows. Every write issues a higher one.
    version: int = Field(sa_type=BigInteger)
    updated_at: int = Field(sa_type=BigInteger)


def build_version_index(table_name: str) -> tuple[Index]:
    """The predicate holds for every row, and limits the index to queries by version.

    For a user that its statistics do not know yet, the planner would otherwise choose this index
    for a lookup by id, and scan all of the user's rows for each id.
    """
    name = f"ix_{table_name}_version"
    return (Index(name, "user_id", "version", postgresql_where="version > 0"),)


class Entry(SyncedModel, table=True):
    __tablename__ = "entries"
    __table_args__ = build_version_index("entries")

    card_id: UUID
    finish: str
    condition: str
    language: str
    location_id: UUID | None
    # 0 marks a deleted entry.
    quantity: int
    is_printing_certain: bool
    purchase_price_cents: int | None
    purchase_currency: str | None
    note: str | None
    added_at: int = Field(sa_type=BigInteger)


class Location(SyncedModel, table=True):
    __tablename__ = "locations"
    __table_args__ = build_version_index("locations")

    name: str
    kind: str
    is_deleted: bool
    created_at: int = Field(sa_type=BigInteger)


class Deck(SyncedModel, table=True):
    __tablename__ = "decks"
    __table_args__ = build_version_index("decks")

    name: str
    format: str
    is_deleted: bool
    created_at: int = Field(sa_type=BigInteger)


class DeckCard(SyncedModel, table=True):
    __tablename__ = "deck_cards"
    __table_args__ = build_version_index("deck_cards")

    deck_id: UUID
    card_id: UUID
    section: str
    quantity: int


class WantedItem(SyncedModel, table=True):
    __tablename__ = "wanted_items"
    __table_args__ = build_version_index("wanted_items")

    oracle_id: UUID
    required_card_id: UUID | None
    card_id: UUID
    desired_qty: int
    max_price_cents: int | None
    added_at: int = Field(sa_type=BigInteger)


class UserSettings(SyncedModel, table=True):
    """Exactly one row for each user."""

    __tablename__ = "user_settings"

    display_name: str


class PastVersion(SQLModel, table=True):
    """A former value of `User.sync_version`."""

    __tablename__ = "past_versions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    version: int = Field(sa_type=BigInteger, primary_key=True)


class MutationRecord(SQLModel, table=True):
    """The result of a processed mutation, which a retry receives again."""

    __tablename__ = "mutation_records"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    status: str
    reason: str | None
