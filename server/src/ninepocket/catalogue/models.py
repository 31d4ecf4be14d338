from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, DateTime, Identity, Index, Integer, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class CatalogueImport(SQLModel, table=True):
    """One successful import. Each catalogue row holds the `version` that last changed it."""

    __tablename__ = "catalogue_imports"

    version: int = Field(
        sa_type=BigInteger, primary_key=True, sa_column_kwargs={"autoincrement": False}
    )
    feed_time: datetime = Field(sa_column=Column(DateTime(timezone=True), nullable=False))
    printing_count: int


class CardSet(SQLModel, table=True):
    __tablename__ = "sets"

    set_key: int = Field(sa_column=Column(Integer, Identity(), primary_key=True))
    set_code: str = Field(unique=True)
    name: str
    set_type: str
    parent_set_code: str | None
    card_count: int = Field(sa_column_kwargs={"server_default": "0"})
    released_at: date
    icon_url: str | None
    version: int = Field(sa_type=BigInteger)


class Card(SQLModel, table=True):
    """The rules data that all printings with one `oracle_id` share."""

    __tablename__ = "cards"
    __table_args__ = (
        Index(
            "ix_cards_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    card_key: int = Field(sa_column=Column(Integer, Identity(), primary_key=True))
    oracle_id: UUID = Field(unique=True)
    name: str
    normalized_name: str
    search_text: str = Field(sa_type=Text)
    printing_count: int
    is_playable: bool
    layout: str
    mana_cost: str
    mana_value: float
    type_line: str
    colors: str
    color_identity: str
    faces: list[dict[str, str | None]] = Field(sa_type=JSONB)
    legalities: dict[str, str] = Field(sa_type=JSONB)
    version: int = Field(sa_type=BigInteger)


class Printing(SQLModel, table=True):
    """One set and collector number of a card. Rows are never deleted: user data refers to them."""

    __tablename__ = "printings"
    __table_args__ = (Index("ix_printings_oracle_id_released_at", "oracle_id", "released_at"),)

    printing_key: int = Field(sa_column=Column(Integer, Identity(), primary_key=True))
    card_id: UUID = Field(unique=True)
    oracle_id: UUID
    set_code: str
    nonfoil_cents: int | None
    foil_cents: int | None
    etched_cents: int | None
    version: int = Field(sa_type=BigInteger)
    # The import that last changed a price; 0 while the prices are those of the inserted row.
    price_version: int = Field(sa_type=BigInteger, sa_column_kwargs={"server_default": "0"})
    collector_number: str
    collector_sort_key: str
    rarity: str
    language: str
    finishes: list[str] = Field(sa_type=JSONB)
    released_at: date
    frame: str
    is_regular: bool
    artist: str | None
    flavor_name: str | None
    printed_name: str | None
    tcgplayer_id: int | None
    thumbnail_url: str | None
    image_url: str | None
    back_image_url: str | None
    art_url: str | None
