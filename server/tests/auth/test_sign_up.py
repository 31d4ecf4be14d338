import json

import pytest

from ninepocket.auth.models import User
from tests.support.accounts import PASSWORD, log_in, sign_up

VALID_BODY = {"email": "casey@example.com", "password": PASSWORD, "displayName": "Casey"}


def test_sign_up_returns_a_working_token(client):
    user = sign_up(client, "casey@example.com")

    account = client.get("/account", headers=user.headers).json()

    assert (account["email"], account["hasPassword"]) == ("casey@example.com", True)


def test_email_is_unique_without_case(client, user):
    response = client.post("/auth/signup", json=VALID_BODY | {"email": user.email.upper()})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_password_is_stored_as_a_hash(session, user):
    assert session.get(User, user.id).password_hash.startswith("$bcrypt-sha256$")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not-an-email"),
        ("email", "a\x00b@example.com"),
        ("email", "a\ud800@example.com"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("password", "short"),
        ("password", "x" * 129),
        ("password", "contains\x00nul"),
        ("password", "lone surrogate \udc00"),
        ("displayName", None),
        ("displayName", "   "),
        ("displayName", "x" * 41),
        ("displayName", "a\x00b"),
        ("displayName", "a\ud800b"),
    ],
    ids=ascii,
)
def test_invalid_field_is_named_in_the_error(client, field, value):
    response = client.post(
        "/auth/signup",
        content=json.dumps(VALID_BODY | {field: value}),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"body.{field}: ")


def test_login_ignores_the_case_of_the_email(client, user):
    assert log_in(client, "ALEX@Example.com").id == user.id


def test_login_answers_alike_for_wrong_password_and_unknown_email(client, user):
    known = client.post("/auth/login", json={"email": user.email, "password": "incorrect"})
    unknown = client.post("/auth/login", json={"email": "x@example.com", "password": "incorrect"})

    assert known.status_code == unknown.status_code == 403
    assert known.json() == unknown.json()


def test_login_compares_password_bytes_after_the_72nd(client):
    client.post("/auth/signup", json=VALID_BODY | {"password": "x" * 72 + "a"})

    response = client.post("/auth/login", json=VALID_BODY | {"password": "x" * 72 + "b"})

    assert response.status_code == 403
