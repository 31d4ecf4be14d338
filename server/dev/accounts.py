"""Test logins, and throwaway accounts for browser tests."""

from typing import Literal
from uuid import uuid4

from fastapi import APIRouter
from sqlmodel import Session

from dev.lived_in import fill_lived_in_account
from dev.sample_history import simulate_value_history
from ninepocket.auth.models import User
from ninepocket.auth.passwords import hash_password
from ninepocket.auth.users import create_user, find_user_by_email
from ninepocket.database import DatabaseSession
from ninepocket.schemas import ApiModel
from ninepocket.settings import ApiSettings, CurrentSettings

Profile = Literal["empty", "lived-in"]

TEST_PASSWORD = "ninepocket"
TEST_EMAILS: dict[Profile, str] = {"lived-in": "collector@example.com", "empty": "new@example.com"}
DISPLAY_NAMES: dict[Profile, str] = {"lived-in": "Maya Lindqvist", "empty": "Sam"}

router = APIRouter()


class AccountRequest(ApiModel):
    profile: Profile


class AccountResponse(ApiModel):
    email: str
    password: str


def create_account(session: Session, settings: ApiSettings, email: str, profile: Profile) -> None:
    user = User(email=email, password_hash=hash_password(settings, TEST_PASSWORD))
    create_user(session, user, DISPLAY_NAMES[profile])
    if profile == "lived-in":
        fill_lived_in_account(session, user.id)
        simulate_value_history(session, user.id)


def create_test_logins(session: Session, settings: ApiSettings) -> None:
    for profile, email in TEST_EMAILS.items():
        user = find_user_by_email(session, email)
        if user is None:
            create_account(session, settings, email, profile)
        elif profile == "lived-in":
            simulate_value_history(session, user.id)


@router.post("/accounts", status_code=201)
def create_throwaway_account(
    body: AccountRequest, session: DatabaseSession, settings: CurrentSettings
) -> AccountResponse:
    email = f"collector-{uuid4().hex[:10]}@example.com"
    create_account(session, settings, email, body.profile)
    return AccountResponse(email=email, password=TEST_PASSWORD)
