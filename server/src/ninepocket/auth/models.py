from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, DateTime, String
from sqlmodel import Field, SQLModel

from ninepocket.clock import get_current_time


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Lower case. Null for an Apple account whose email Apple withheld or has not verified.
    email: str | None = Field(default=None, unique=True)
    password_hash: str | None = None
    apple_subject: str | None = Field(default=None, unique=True)
    apple_client_id: str | None = None
    apple_refresh_token: str | None = None
    # The highest version issued to any of the user's synced rows.
    sync_version: int = Field(default=0, sa_type=BigInteger)
    created_at: datetime = Field(default_factory=get_current_time, sa_type=DateTime(timezone=True))


class AuthSession(SQLModel, table=True):
    """One device's sign-in. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(sa_type=DateTime(timezone=True))


class DeletionRecord(SQLModel, table=True):
    """The evidence on which a device erases its data. Without the secret key it names no user."""

    __tablename__ = "deletion_records"

    digest: bytes = Field(primary_key=True)
    expires_at: datetime = Field(sa_type=DateTime(timezone=True))


class EmailTokenPurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    ACCOUNT_DELETION = "account_deletion"


class EmailToken(SQLModel, table=True):
    """The secret of a mailed one-use link. Only its SHA-256 digest is stored."""

    __tablename__ = "email_tokens"

    digest: bytes = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    purpose: EmailTokenPurpose = Field(sa_type=String)
    expires_at: datetime = Field(sa_type=DateTime(timezone=True))
