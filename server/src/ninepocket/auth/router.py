from fastapi import APIRouter

from ninepocket.auth.dependencies import CurrentAuthentication
from ninepocket.auth.models import User
from ninepocket.auth.passwords import hash_password, verify_password
from ninepocket.auth.schemas import LogInRequest, SessionResponse, SignUpRequest
from ninepocket.auth.sessions import renew_session, start_session
from ninepocket.auth.users import create_user, find_user_by_email
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError
from ninepocket.settings import CurrentSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up(
    body: SignUpRequest, session: DatabaseSession, settings: CurrentSettings
) -> SessionResponse:
    user = User(email=body.email, password_hash=hash_password(settings, body.password))
    create_user(session, user, body.display_name)
    return start_session(session, settings, user)


@router.post("/login")
def log_in(
    body: LogInRequest, session: DatabaseSession, settings: CurrentSettings
) -> SessionResponse:
    user = find_user_by_email(session, body.email)
    is_valid = verify_password(settings, body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(403, "invalid_credentials", "The email or password is incorrect.")
    return start_session(session, settings, user)


@router.post("/refresh")
def renew_token(
    authentication: CurrentAuthentication, settings: CurrentSettings
) -> SessionResponse:
    return renew_session(settings, authentication)


@router.post("/logout", status_code=204)
def log_out(authentication: CurrentAuthentication, session: DatabaseSession) -> None:
    session.delete(authentication.auth_session)
