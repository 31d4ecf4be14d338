from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, Column, Index, Integer, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

# The largest power of two at which a row with three full arrays stays below the TOAST threshold.
BLOCK_SIZE = 128


class PriceBlock(SQLModel, table=True):
    """The prices of `BLOCK_SIZE` consecutive printing keys on one UTC day.

    A printing's price is element `printing_key % BLOCK_SIZE + 1` of the block
    `printing_key / BLOCK_SIZE`, or NULL when that day's feed had none.
    """

    __tablename__ = "price_blocks"
    __table_args__ = (Index("ix_price_blocks_block_index_day", "block_index", "day"),)

    day: date = Field(primary_key=True)
    block_index: int = Field(primary_key=True)
    nonfoil_cents: list[int | None] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    foil_cents: list[int | None] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    etched_cents: list[int | None] = Field(sa_column=Column(ARRAY(Integer), nullable=False))
    # Each `printing_key % BLOCK_SIZE` that the feed omitted, as opposed to listed without a price.
    unlisted_offsets: list[int] = Field(
        sa_column=Column(ARRAY(SmallInteger), nullable=False, server_default="{}")
    )


class CollectionValue(SQLModel, table=True):
    """The value of a collection directly after the import of one day's prices."""

    __tablename__ = "collection_values"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    day: date = Field(primary_key=True)
    value_cents: int = Field(sa_type=BigInteger)
    # The part of the change since the user's previous row that prices caused.
    # The remainder is the value of the copies that were added or removed.
    price_change_cents: int = Field(sa_type=BigInteger)
    catalogue_version: int = Field(sa_type=BigInteger)
