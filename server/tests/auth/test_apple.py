import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi.testclient import TestClient
from sqlmodel import select

from dev.apple_server import KEY_ID, SERVICES_ID, FakeAppleServer
from ninepocket.main import create_app
from ninepocket.sync.models import UserSettings
from tests.support.accounts import PASSWORD, SignedInUser, delete_account, get_token_error
from tests.support.mail import request_deletion_token

EMAIL = "robin@example.com"


@pytest.fixture
def apple():
    server = FakeAppleServer()
    yield server
    server.stop()


@pytest.fixture
def settings(settings, apple):
    return settings.model_copy(update={"apple": apple.start()})


@pytest.fixture
def apple_user(client, apple):
    return SignedInUser.from_response(log_in(client, create_credential(apple)))


def create_credential(apple, full_name="Robin Okafor", **claims):
    default_claims = {"sub": "subject-1", "email": EMAIL, "email_verified": "true"}
    return apple.create_credential(full_name, **default_claims | claims).model_dump()


def log_in(client, credential):
    return client.post("/auth/apple", json=credential)


def test_first_sign_in_creates_an_account_without_a_password(client, apple):
    body = log_in(client, create_credential(apple, email="Robin@Example.com")).json()

    assert (body["email"], body["hasPassword"]) == (EMAIL, False)


def test_later_sign_in_finds_the_account_by_subject(client, apple, apple_user):
    response = log_in(client, create_credential(apple, full_name=None, email=None))

    assert response.json()["userId"] == str(apple_user.id)


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    [
        ("Robin Okafor", "Robin Okafor"),
        (None, "Collector"),
        (" ", "Collector"),
        ("x" * 50, "x" * 40),
    ],
)
def test_display_name_comes_from_the_full_name(client, session, apple, full_name, expected_name):
    log_in(client, create_credential(apple, full_name))

    assert session.exec(select(UserSettings.display_name)).one() == expected_name


def test_web_flow_credential_is_accepted(client, apple):
    assert log_in(client, create_credential(apple, aud=SERVICES_ID)).status_code == 200


def test_web_flow_redirect_echoes_nothing(client):
    response = client.post("/auth/apple/callback", data={"id_token": "secret-value"})

    assert response.status_code == 200
    assert "secret-value" not in response.text


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example"},
        {"aud": "other.app"},
        {"exp": 1},
        {"nonce": "other"},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_is_refused(client, apple, claims):
    assert log_in(client, create_credential(apple, **claims)).status_code == 403


@pytest.mark.parametrize("key_id", [KEY_ID, "unknown-key"])
def test_token_signed_with_another_key_is_refused(client, apple, key_id):
    credential = create_credential(apple)
    claims = jwt.decode(credential["identityToken"], options={"verify_signature": False})
    key = jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")
    credential["identityToken"] = jwt.encode(claims, key, "RS256", {"kid": key_id})

    assert log_in(client, credential).status_code == 403


def test_malformed_token_is_refused(client, apple):
    credential = create_credential(apple) | {"identityToken": "not a token"}

    assert log_in(client, credential).status_code == 403


def test_credential_cannot_be_replayed(client, apple):
    credential = create_credential(apple)
    log_in(client, credential)

    assert log_in(client, credential).status_code == 403


def test_code_of_another_subject_is_refused(client, apple):
    other_code = create_credential(apple, sub="subject-2")["authorizationCode"]
    credential = create_credential(apple) | {"authorizationCode": other_code}

    assert log_in(client, credential).status_code == 403


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_neither_linked_nor_stored(client, apple, user, email_verified):
    credential = create_credential(apple, email=user.email, email_verified=email_verified)

    body = log_in(client, credential).json()

    assert body["userId"] != str(user.id)
    assert body["email"] is None


def test_verified_email_of_a_password_account_is_not_linked(client, apple, user):
    response = log_in(client, create_credential(apple, email=user.email))

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_apple_account_has_no_password_login(client, apple_user):
    response = client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 403


def test_password_reset_mail_explains_apple_sign_in(client, outbox, apple_user):
    client.post("/auth/password-reset", json={"email": EMAIL})

    assert outbox.mails[0].subject == "You sign in to Ninepocket with Apple"
    assert "token=" not in outbox.mails[0].text


def test_apple_outage_is_reported_as_temporary(client, apple):
    apple.is_available = False

    assert log_in(client, create_credential(apple)).json()["code"] == "apple_unavailable"


def test_sign_in_is_refused_without_apple_settings(settings, apple):
    client = TestClient(create_app(settings.model_copy(update={"apple": None})))

    assert log_in(client, create_credential(apple)).json()["code"] == "apple_not_configured"


def test_deletion_revokes_the_apple_token(client, apple, apple_user):
    delete_account(client, apple_user, appleCredential=create_credential(apple))

    assert apple.revoked_refresh_tokens == [apple.issued_refresh_tokens[-1]]
    assert get_token_error(client, apple_user) == "account_deleted"


def test_deletion_refuses_another_apple_identity(client, apple, apple_user):
    credential = create_credential(apple, sub="subject-2")

    assert delete_account(client, apple_user, appleCredential=credential).status_code == 403
    assert get_token_error(client, apple_user) is None


def test_web_deletion_can_be_repeated_after_an_apple_outage(client, outbox, apple, apple_user):
    form = {"token": request_deletion_token(client, outbox, EMAIL)}
    apple.is_available = False
    assert client.post("/delete-account/confirm", data=form).status_code == 503

    apple.is_available = True
    client.post("/delete-account/confirm", data=form)

    assert apple.revoked_refresh_tokens == apple.issued_refresh_tokens
    assert get_token_error(client, apple_user) == "account_deleted"
