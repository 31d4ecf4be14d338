from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import DateTime
from sqlmodel import Field, SQLModel

from ninepocket.clock import get_current_time


class Banner(SQLModel, table=True):
    """The image is stored in the row, so that API processes share no file system."""

    __tablename__ = "banners"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    alt_text: str
    target_url: str
    media_type: str
    image: bytes
    created_at: datetime = Field(default_factory=get_current_time, sa_type=DateTime(timezone=True))
