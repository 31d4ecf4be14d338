from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, select

from ninepocket.auth.models import User
from ninepocket.auth.sessions import AccountDeletedError
from ninepocket.errors import ApiError
from ninepocket.sync.settings_row import create_settings_row


def create_user(session: Session, user: User, display_name: str) -> User:
    """Insert `user` and its synced settings row. Every kind of sign-up ends here."""
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        message = "An account with this email already exists. Sign in to it instead."
        raise ApiError(409, "email_taken", message) from error
    create_settings_row(session, user, display_name)
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email)).first()


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current values."""
    user = session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise AccountDeletedError
    return user
