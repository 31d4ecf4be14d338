"""Create the card catalogue."""

revision = "0002_catalogue"
down_revision = "0001_accounts"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
