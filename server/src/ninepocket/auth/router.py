from typing import Annotated

from fastapi import APIRouter, Depends

from ninepocket import rate_limits
from ninepocket.auth.account_mail import CurrentAccountMailer
from ninepocket.auth.apple import AppleIdentity
from ninepocket.auth.apple_accounts import (
    OptionalAppleClient,
    find_or_create_apple_user,
    require_apple_client,
)
from ninepocket.auth.credentials import (
    authenticate_password,
    compose_reset_mail,
    confirm_password,
    replace_password,
)
from ninepocket.auth.dependencies import CurrentAuthentication, CurrentUser
from ninepocket.auth.models import User
from ninepocket.auth.passwords import hash_password
from ninepocket.auth.schemas import (
    AppleCredential,
    LogInRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    SessionResponse,
    SignUpRequest,
)
from ninepocket.auth.sessions import renew_session, start_session
from ninepocket.auth.users import create_user
from ninepocket.database import DatabaseSession
from ninepocket.rate_limits import CurrentRateLimiter, limit_by_address
from ninepocket.settings import CurrentSettings
from ninepocket.sync.notifications import notify_after_commit

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup", status_code=201, dependencies=[limit_by_address(rate_limits.SIGN_UP_PER_ADDRESS)]
)
def sign_up(
    body: SignUpRequest, session: DatabaseSession, settings: CurrentSettings
) -> SessionResponse:
    user = User(email=body.email, password_hash=hash_password(settings, body.password))
    create_user(session, user, body.display_name)
    return start_session(session, settings, user)


@router.post("/login", dependencies=[limit_by_address(rate_limits.SIGN_IN_PER_ADDRESS)])
def log_in(
    body: LogInRequest,
    session: DatabaseSession,
    settings: CurrentSettings,
    rate_limiter: CurrentRateLimiter,
) -> SessionResponse:
    rate_limiter.enforce_limit(rate_limits.SIGN_IN_PER_EMAIL, body.email)
    user = authenticate_password(session, settings, body.email, body.password)
    return start_session(session, settings, user)


def verify_apple_body(body: AppleCredential, apple_client: OptionalAppleClient) -> AppleIdentity:
    """A dependency, so that no database connection is held while Apple answers."""
    return require_apple_client(apple_client).verify_credential(body)


@router.post("/apple", dependencies=[limit_by_address(rate_limits.SIGN_IN_PER_ADDRESS)])
def log_in_with_apple(
    body: AppleCredential,
    identity: Annotated[AppleIdentity, Depends(verify_apple_body)],
    session: DatabaseSession,
    settings: CurrentSettings,
) -> SessionResponse:
    """Signs in, and creates the account on first use."""
    user = find_or_create_apple_user(session, identity, body.full_name)
    return start_session(session, settings, user)


@router.post("/refresh")
def renew_token(
    authentication: CurrentAuthentication, session: DatabaseSession, settings: CurrentSettings
) -> SessionResponse:
    return renew_session(session, settings, authentication)


@router.post("/logout", status_code=204)
def log_out(authentication: CurrentAuthentication, session: DatabaseSession) -> None:
    session.delete(authentication.auth_session)
    notify_after_commit(session, authentication.user.id)


@router.post("/password")
def change_password(
    body: PasswordChangeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    settings: CurrentSettings,
    rate_limiter: CurrentRateLimiter,
) -> SessionResponse:
    """Revokes every token of the account, and returns a new one for the caller."""
    rate_limiter.enforce_limit(rate_limits.REAUTHENTICATION_PER_USER, str(user.id))
    confirm_password(session, settings, user, body.current_password)
    replace_password(session, settings, user, body.new_password)
    return start_session(session, settings, user)


@router.post(
    "/password-reset",
    status_code=204,
    dependencies=[limit_by_address(rate_limits.MAIL_PER_ADDRESS)],
)
def request_password_reset(body: PasswordResetRequest, mailer: CurrentAccountMailer) -> None:
    """Mails a link to the reset page. The response is the same for an unknown email."""
    mailer.schedule_mail(body.email, compose_reset_mail)
