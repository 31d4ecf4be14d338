"""Create the synced tables."""

revision = "0003_sync"
down_revision = "0002_catalogue"


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
