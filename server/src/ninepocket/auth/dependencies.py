from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ninepocket.auth.models import User
from ninepocket.auth.sessions import BEARER_CHALLENGE, Authentication, authenticate_token
from ninepocket.database import DatabaseSession
from ninepocket.errors import ApiError
from ninepocket.settings import CurrentSettings

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise ApiError(401, "not_authenticated", "Sign in to continue.", BEARER_CHALLENGE)
    return credentials.credentials


def get_authentication(
    token: Annotated[str, Depends(get_bearer_token)],
    session: DatabaseSession,
    settings: CurrentSettings,
) -> Authentication:
    return authenticate_token(session, settings, token)


CurrentAuthentication = Annotated[Authentication, Depends(get_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]
