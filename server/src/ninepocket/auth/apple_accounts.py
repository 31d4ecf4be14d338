"""Maps a verified Apple identity to an account."""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlmodel import Session, select

from ninepocket.auth.apple import AppleClient, AppleIdentity
from ninepocket.auth.models import User
from ninepocket.auth.schemas import MAX_DISPLAY_NAME_LENGTH
from ninepocket.auth.users import create_user
from ninepocket.errors import ApiError

DEFAULT_DISPLAY_NAME = "Collector"


async def get_apple_client(request: Request) -> AppleClient | None:
    return cast(AppleClient | None, request.app.state.apple_client)


OptionalAppleClient = Annotated[AppleClient | None, Depends(get_apple_client)]


def require_apple_client(apple_client: AppleClient | None) -> AppleClient:
    if apple_client is None:
        raise ApiError(404, "apple_not_configured", "Sign in with Apple isn't available.")
    return apple_client


def find_or_create_apple_user(
    session: Session, identity: AppleIdentity, full_name: str | None
) -> User:
    """Identify by Apple's subject only.

    Sign-up does not verify emails, so whoever registered an address first may not own it.
    Linking by email would let that person into the Apple user's collection.
    """
    user = session.exec(select(User).where(User.apple_subject == identity.subject)).first()
    if user is None:
        display_name = (full_name or "").strip()[:MAX_DISPLAY_NAME_LENGTH].strip()
        user = User(email=identity.verified_email, apple_subject=identity.subject)
        create_user(session, user, display_name or DEFAULT_DISPLAY_NAME)
    store_apple_grant(user, identity)
    return user


def store_apple_grant(user: User, identity: AppleIdentity) -> None:
    """Keep the newest refresh token, which account deletion must revoke."""
    user.apple_client_id = identity.client_id
    user.apple_refresh_token = identity.refresh_token
