"""Checking, changing and resetting an account's password."""

from sqlmodel import Session

from ninepocket.auth.email_tokens import create_email_token, revoke_email_tokens
from ninepocket.auth.models import EmailTokenPurpose, User
from ninepocket.auth.passwords import hash_password, verify_password
from ninepocket.auth.sessions import revoke_sessions
from ninepocket.auth.users import find_user_by_email, lock_user
from ninepocket.errors import ApiError
from ninepocket.mail.messages import create_apple_account_mail, create_password_reset_mail
from ninepocket.mail.senders import Mail
from ninepocket.settings import ApiSettings


class InvalidCredentialsError(ApiError):
    """403, because clients take every 401 to mean that their token stopped working."""

    def __init__(self, message: str) -> None:
        super().__init__(403, "invalid_credentials", message)


def is_current_password(
    session: Session, settings: ApiSettings, user: User | None, password: str
) -> bool:
    """After a match, the user's row stays locked, so the password stays current."""
    password_hash = user.password_hash if user else None
    if not verify_password(settings, password, password_hash) or user is None:
        return False
    # Hashing is slow, and a reset may have committed meanwhile.
    return lock_user(session, user.id).password_hash == password_hash


def authenticate_password(
    session: Session, settings: ApiSettings, email: str, password: str
) -> User:
    user = find_user_by_email(session, email)
    # The password is checked for an unknown email too, so that timing reveals no account.
    if not is_current_password(session, settings, user, password) or user is None:
        raise InvalidCredentialsError("The email or password is incorrect.")
    return user


def confirm_password(session: Session, settings: ApiSettings, user: User, password: str) -> None:
    if not is_current_password(session, settings, user, password):
        raise InvalidCredentialsError("The password is incorrect.")


def replace_password(session: Session, settings: ApiSettings, user: User, password: str) -> None:
    """Set the password, and revoke every session and mailed link of the user."""
    password_hash = hash_password(settings, password)
    lock_user(session, user.id).password_hash = password_hash
    revoke_sessions(session, user.id)
    revoke_email_tokens(session, user.id)


def compose_reset_mail(session: Session, settings: ApiSettings, user: User, email: str) -> Mail:
    if user.password_hash is None:
        return create_apple_account_mail(email)
    token = create_email_token(session, user.id, EmailTokenPurpose.PASSWORD_RESET)
    url = f"{settings.public_base_url}/reset-password?token={token}"
    return create_password_reset_mail(email, url)
