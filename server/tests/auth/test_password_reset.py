from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from ninepocket.auth import credentials, email_tokens
from ninepocket.auth.passwords import verify_password
from ninepocket.clock import get_current_time
from tests.support.accounts import PASSWORD, get_token_error, log_in
from tests.support.mail import get_mailed_url, request_deletion_token, request_reset_token

NEW_PASSWORD = "a brand new password"


@pytest.fixture
def token(client, outbox, user):
    return request_reset_token(client, outbox, user.email)


def submit_form(client, token, password=NEW_PASSWORD, confirmation=NEW_PASSWORD):
    form = {"token": token, "password": password, "confirmation": confirmation}
    return client.post("/reset-password", data=form)


def test_request_answers_alike_for_known_and_unknown_email(client, outbox, user):
    known = client.post("/auth/password-reset", json={"email": user.email.upper()})
    unknown = client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert known.status_code == unknown.status_code == 204
    assert [mail.recipient for mail in outbox.mails] == [user.email]


def test_mail_failure_does_not_reveal_the_account(client, outbox, user, monkeypatch):
    async def fail_to_send(mail):
        raise ConnectionError

    monkeypatch.setattr(outbox, "send_mail", fail_to_send)

    assert client.post("/auth/password-reset", json={"email": user.email}).status_code == 204


def test_link_ignores_the_host_header(client, outbox, user):
    headers = {"Host": "other.example"}

    client.post("/auth/password-reset", json={"email": user.email}, headers=headers)

    assert get_mailed_url(outbox).startswith("https://ninepocket.example/reset-password?token=")


def test_opening_the_link_does_not_use_it(client, outbox, token):
    assert "Choose a new password" in client.get(get_mailed_url(outbox)).text
    assert "Password changed" in submit_form(client, token).text


def test_reset_sets_the_password(client, user, token):
    submit_form(client, token)

    assert log_in(client, user.email, NEW_PASSWORD).id == user.id


def test_reset_revokes_only_that_users_tokens(client, user, other_user, token):
    submit_form(client, token)

    assert get_token_error(client, user) == "session_expired"
    assert get_token_error(client, other_user) is None


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/login", {"email": "alex@example.com", "password": PASSWORD}),
        ("POST", "/auth/password", {"currentPassword": PASSWORD, "newPassword": "a third one"}),
        ("DELETE", "/account", {"password": PASSWORD}),
    ],
)
def test_reset_during_a_check_of_the_old_password_refuses_that_request(
    client, user, token, monkeypatch, method, path, body
):
    def reset_and_verify_password(*arguments):
        submit_form(client, token)
        return verify_password(*arguments)

    monkeypatch.setattr(credentials, "verify_password", reset_and_verify_password)

    assert client.request(method, path, json=body, headers=user.headers).status_code == 403


def test_link_works_once_under_concurrent_use(client, token):
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: submit_form(client, token), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_link_expires_after_an_hour(client, token, monkeypatch):
    later_time = get_current_time() + timedelta(minutes=61)
    monkeypatch.setattr(email_tokens, "get_current_time", lambda: later_time)

    assert "This link has expired" in submit_form(client, token).text


def test_deletion_token_cannot_reset_the_password(client, outbox, user):
    token = request_deletion_token(client, outbox, user.email)

    assert submit_form(client, token).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation", "expected_error"),
    [
        ("short", "short", "Use 8 to 128 characters."),
        ("contains\x00nul", "contains\x00nul", "Use 8 to 128 characters."),
        (NEW_PASSWORD, "something else", "The two passwords don&#39;t match."),
    ],
    ids=["short", "nul", "mismatch"],
)
def test_invalid_password_keeps_the_link(client, token, password, confirmation, expected_error):
    assert expected_error in submit_form(client, token, password, confirmation).text
    assert submit_form(client, token).status_code == 200


def test_link_without_a_token_shows_a_page(client):
    response = client.get("/reset-password")

    assert response.status_code == 422
    assert response.headers["content-type"].startswith("text/html")
