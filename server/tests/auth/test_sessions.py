from dataclasses import replace
from datetime import timedelta

import jwt
import pytest
from sqlmodel import delete, select

from ninepocket.auth import sessions
from ninepocket.auth.models import AuthSession, User
from ninepocket.clock import get_current_time
from tests.support.accounts import SignedInUser, delete_account, get_token_error, log_in


@pytest.fixture
def advance_clock(monkeypatch):
    def advance(days):
        time = get_current_time() + timedelta(days=days)
        monkeypatch.setattr(sessions, "get_current_time", lambda: time)

    return advance


def decode_claims(user):
    return jwt.decode(user.token, options={"verify_signature": False})


def test_logout_revokes_only_that_device(client, user):
    second_device = log_in(client, user.email)

    client.post("/auth/logout", headers=user.headers)

    assert get_token_error(client, user) == "session_expired"
    assert get_token_error(client, second_device) is None


def test_token_expires_after_90_days(client, user, advance_clock):
    advance_clock(days=91)

    assert get_token_error(client, user) == "session_expired"


def test_renewed_token_outlives_the_original(client, session, user, advance_clock):
    advance_clock(days=60)
    renewed = SignedInUser.from_response(client.post("/auth/refresh", headers=user.headers))

    advance_clock(days=120)

    assert get_token_error(client, renewed) is None
    assert session.exec(select(AuthSession)).one().expires_at > sessions.get_current_time()


def test_original_token_works_after_a_renewal(client, user):
    client.post("/auth/refresh", headers=user.headers)

    assert get_token_error(client, user) is None


def test_logout_revokes_renewed_tokens_too(client, user):
    renewed = SignedInUser.from_response(client.post("/auth/refresh", headers=user.headers))

    client.post("/auth/logout", headers=user.headers)

    assert get_token_error(client, renewed) == "session_expired"


def test_expired_token_reports_a_deletion_that_is_still_recorded(client, user, advance_clock):
    advance_clock(days=60)
    delete_account(client, user)

    advance_clock(days=91)

    assert get_token_error(client, user) == "account_deleted"


def test_user_who_is_absent_from_a_restored_backup_is_not_reported_as_deleted(
    client, session, user, other_user
):
    delete_account(client, other_user)
    session.exec(delete(User))
    session.commit()

    assert get_token_error(client, user) == "account_missing"


def test_token_signed_with_another_secret_is_refused(client, user):
    token = jwt.encode(decode_claims(user), jwt.Key.load("x" * 32, "HS256"), "HS256")

    assert get_token_error(client, replace(user, token=token)) == "session_expired"


def test_session_id_of_another_user_is_refused(client, settings, user, other_user):
    claims = decode_claims(user) | {"sub": str(other_user.id)}
    token = jwt.encode(claims, sessions.load_signing_key(settings), "HS256")

    assert get_token_error(client, replace(user, token=token)) == "session_expired"


def test_renewal_of_a_session_that_was_revoked_meanwhile_is_refused(
    client, session, settings, user
):
    authentication = sessions.authenticate_token(session, settings, user.token)
    client.post("/auth/logout", headers=user.headers)

    with pytest.raises(sessions.SessionExpiredError):
        sessions.renew_session(session, settings, authentication)
