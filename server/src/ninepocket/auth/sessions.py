"""Bearer tokens: a signed JWT that names a user and a revocable `AuthSession` row."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import Session, and_, col, delete, select

from ninepocket.auth.models import AuthSession, DeletionRecord, User
from ninepocket.auth.schemas import SessionResponse
from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.errors import ApiError
from ninepocket.settings import ApiSettings
from ninepocket.sync.notifications import notify_after_commit

SESSION_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


class SessionExpiredError(ApiError):
    """The token is expired, revoked or not ours. The device keeps its data and signs in again."""

    def __init__(self) -> None:
        super().__init__(401, "session_expired", "Sign in again to continue.", BEARER_CHALLENGE)


class AccountDeletedError(ApiError):
    """The token's user deleted the account. The device erases its data."""

    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "This account was deleted.", BEARER_CHALLENGE)


class AccountMissingError(ApiError):
    """The token's user is absent without a `DeletionRecord`, as after the restore of a backup.

    The device may hold the only copy of the data, and keeps it.
    """

    def __init__(self) -> None:
        super().__init__(401, "account_missing", "We can't find this account.", BEARER_CHALLENGE)


@dataclass(frozen=True)
class Authentication:
    user: User
    auth_session: AuthSession


def load_signing_key(settings: ApiSettings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def start_session(session: Session, settings: ApiSettings, user: User) -> SessionResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(auth_session)
    return issue_token(settings, Authentication(user, auth_session))


def renew_session(
    session: Session, settings: ApiSettings, authentication: Authentication
) -> SessionResponse:
    """Earlier tokens stay valid until their own expiry, so a lost response signs nobody out."""
    if session.get(AuthSession, authentication.auth_session.id, with_for_update=True) is None:
        raise SessionExpiredError
    authentication.auth_session.expires_at = get_current_time() + SESSION_LIFETIME
    return issue_token(settings, authentication)


def issue_token(settings: ApiSettings, authentication: Authentication) -> SessionResponse:
    user, auth_session = authentication.user, authentication.auth_session
    claims = {"sub": str(user.id), "sid": str(auth_session.id), "exp": auth_session.expires_at}
    return SessionResponse(
        token=jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM),
        expires_at=to_epoch_milliseconds(auth_session.expires_at),
        user_id=user.id,
        email=user.email,
        has_password=user.password_hash is not None,
    )


def hash_user_id(settings: ApiSettings, user_id: UUID) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), user_id.bytes, "sha256")


def record_deletion(session: Session, settings: ApiSettings, user_id: UUID) -> None:
    """The record lasts until every token of the user has expired."""
    expires_at = get_current_time() + SESSION_LIFETIME
    session.merge(DeletionRecord(digest=hash_user_id(settings, user_id), expires_at=expires_at))


def authenticate_token(session: Session, settings: ApiSettings, token: str) -> Authentication:
    """Raise an `ApiError` with status 401 unless `token` is valid."""
    try:
        # Expiry is checked last, so that a long-idle device still learns that its account is gone.
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [TOKEN_ALGORITHM],
            options={"verify_exp": False, "require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise SessionExpiredError from error

    user_id = UUID(claims["sub"])
    is_token_session = and_(AuthSession.user_id == User.id, AuthSession.id == UUID(claims["sid"]))
    row = session.exec(
        select(User, AuthSession).outerjoin(AuthSession, is_token_session).where(User.id == user_id)
    ).first()
    if row is None:
        deletion_record = session.get(DeletionRecord, hash_user_id(settings, user_id))
        raise AccountDeletedError if deletion_record else AccountMissingError
    user, auth_session = row
    if auth_session is None or claims["exp"] <= get_current_time().timestamp():
        raise SessionExpiredError
    return Authentication(user, auth_session)


def revoke_sessions(session: Session, user_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.user_id) == user_id))
    notify_after_commit(session, user_id)
