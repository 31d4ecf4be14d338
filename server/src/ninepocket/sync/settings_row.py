from uuid import UUID

from sqlmodel import Session

from ninepocket.auth.models import User
from ninepocket.sync.models import UserSettings
from ninepocket.sync.rows import SETTINGS_ID


def create_settings_row(session: Session, user: User, display_name: str) -> None:
    """Give a new `user` the first synced row. Any edit is later than its `updated_at`."""
    user.sync_version = 1
    session.add(
        UserSettings(
            user_id=user.id,
            id=UUID(SETTINGS_ID),
            version=user.sync_version,
            updated_at=0,
            display_name=display_name,
        )
    )
    session.flush()
