from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Index, text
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
