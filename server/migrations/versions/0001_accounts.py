"""Create users, their sessions and share links, and ad banners."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0001_accounts"
down_revision = None


def create_user_id_column() -> sa.Column[UUID]:
    reference = sa.ForeignKey("users.id", ondelete="CASCADE")
    return sa.Column("user_id", sa.Uuid(), reference, nullable=False, index=True)


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.String(), unique=True),
        sa.Column("password_hash", sa.String()),
        sa.Column("apple_subject", sa.String(), unique=True),
        sa.Column("apple_client_id", sa.String()),
        sa.Column("apple_refresh_token", sa.String()),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        create_user_id_column(),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "deletion_records",
        sa.Column("digest", sa.LargeBinary(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "email_tokens",
        sa.Column("digest", sa.LargeBinary(), primary_key=True),
        create_user_id_column(),
        sa.Column("purpose", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "share_links",
        sa.Column("share_id", sa.String(), primary_key=True),
        create_user_id_column(),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Index(
            "ix_share_links_active", "user_id", unique=True, postgresql_where=sa.text("active")
        ),
    )
    op.create_table("used_share_ids", sa.Column("digest", sa.LargeBinary(), primary_key=True))
    op.create_table(
        "banners",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("alt_text", sa.String(), nullable=False),
        sa.Column("target_url", sa.String(), nullable=False),
        sa.Column("media_type", sa.String(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("banners")
    op.drop_table("used_share_ids")
    op.drop_table("share_links")
    op.drop_table("email_tokens")
    op.drop_table("deletion_records")
    op.drop_table("auth_sessions")
    op.drop_table("users")
