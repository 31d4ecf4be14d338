"""Secrets for mailed links, which expire and work once."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlmodel import Session, col, delete, select

from ninepocket.auth.models import EmailToken, EmailTokenPurpose, User
from ninepocket.clock import get_current_time
from ninepocket.errors import ApiError

EMAIL_TOKEN_LIFETIME = timedelta(hours=1)


class LinkExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(410, "link_expired", "Links work once, within an hour. Ask for a new one.")


def hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()


def create_email_token(session: Session, user_id: UUID, purpose: EmailTokenPurpose) -> str:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + EMAIL_TOKEN_LIFETIME
    session.add(
        EmailToken(
            digest=hash_token(token), user_id=user_id, purpose=purpose, expires_at=expires_at
        )
    )
    return token


def get_email_token_user(session: Session, token: str, purpose: EmailTokenPurpose) -> User:
    """Return the user of a valid token, or raise `LinkExpiredError`.

    Both rows stay locked, so that of two concurrent uses the second finds the token revoked.
    """
    user = session.exec(
        select(User)
        .join(EmailToken)
        .where(EmailToken.digest == hash_token(token), EmailToken.purpose == purpose)
        .where(EmailToken.expires_at > get_current_time())
        .with_for_update()
    ).first()
    if user is None:
        raise LinkExpiredError
    return user


def revoke_email_tokens(session: Session, user_id: UUID) -> None:
    session.exec(delete(EmailToken).where(col(EmailToken.user_id) == user_id))
