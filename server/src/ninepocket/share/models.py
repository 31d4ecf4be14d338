from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Index, text
from sqlmodel import Field, SQLModel

from ninepocket.clock import get_current_time


class ShareLink(SQLModel, table=True):
    __tablename__ = "share_links"
    __table_args__ = (
        Index("ix_share_links_active", "user_id", unique=True, postgresql_where=text("active")),
    )

    share_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    active: bool = True
    created_at: datetime = Field(default_factory=get_current_time, sa_type=DateTime(timezone=True))


class UsedShareId(SQLModel, table=True):
    """The SHA-256 digest of every share id ever accepted.

    It names no user and outlives the account, so nobody can take over an old link.
    """

    __tablename__ = "used_share_ids"

    digest: bytes = Field(primary_key=True)


class BinderSnapshot(SQLModel, table=True):
    __tablename__ = "binder_snapshots"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    sync_version: int = Field(sa_type=BigInteger)
    catalogue_version: int = Field(sa_type=BigInteger)


class BinderSnapshotLine(SQLModel, table=True):
    """One tile of a binder, with the columns that its totals, search and sort orders read."""

    __tablename__ = "binder_snapshot_lines"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    quantity: int = Field(sa_type=BigInteger)
    added_at: int = Field(sa_type=BigInteger)
    printing_key: int = Field(primary_key=True)
    unit_cents: int | None
    finish: str = Field(primary_key=True)
    condition: str = Field(primary_key=True)
    language: str = Field(primary_key=True)
    card_key: int
    set_rank: int
    name_rank: int
