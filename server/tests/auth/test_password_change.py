from tests.support.accounts import PASSWORD, SignedInUser, get_token_error, log_in
from tests.support.mail import request_reset_token

NEW_PASSWORD = "a brand new password"


def change_password(client, user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password", json=body, headers=user.headers)


def test_only_the_new_password_signs_in(client, user):
    change_password(client, user)

    old_login = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    assert old_login.status_code == 403
    assert log_in(client, user.email, NEW_PASSWORD).id == user.id


def test_only_the_returned_token_stays_valid(client, user):
    second_device = log_in(client, user.email)

    changed = SignedInUser.from_response(change_password(client, user))

    assert get_token_error(client, changed) is None
    assert get_token_error(client, user) == "session_expired"
    assert get_token_error(client, second_device) == "session_expired"


def test_other_accounts_stay_signed_in(client, user, other_user):
    change_password(client, user)

    assert get_token_error(client, other_user) is None


def test_wrong_current_password_does_not_look_like_an_expired_token(client, user):
    response = change_password(client, user, "incorrect")

    assert (response.status_code, response.json()["code"]) == (403, "invalid_credentials")
    assert get_token_error(client, user) is None


def test_pending_reset_link_is_revoked(client, outbox, user):
    token = request_reset_token(client, outbox, user.email)

    change_password(client, user)

    assert client.get("/reset-password", params={"token": token}).status_code == 410
