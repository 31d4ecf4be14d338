import io
import json
import logging
from smtplib import SMTPRecipientsRefused

import pytest
from sqlalchemy.exc import IntegrityError

from ninepocket.auth.models import User
from ninepocket.logs import JsonFormatter
from tests.support.accounts import PASSWORD, log_in
from tests.support.mail import request_reset_token

SHARE_ID = "AbCdEf123456"


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, "ninepocket")
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(JsonFormatter(include_exception_messages=False))
    logging.getLogger("ninepocket").addHandler(handler)
    yield handler.stream
    logging.getLogger("ninepocket").removeHandler(handler)


def test_access_log_names_the_route_template(client, log_stream):
    client.get(f"/b/{SHARE_ID}")

    entry = json.loads(log_stream.getvalue())

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/b/{share_id}", 404)


def test_access_log_contains_no_secret(client, outbox, user, log_stream):
    token = log_in(client, user.email).token
    reset_token = request_reset_token(client, outbox, user.email)
    client.get("/reset-password", params={"token": reset_token})
    client.post("/share", json={"shareId": SHARE_ID}, headers=user.headers)
    client.get(f"/b/{SHARE_ID}/unknown")

    secrets = [user.email, PASSWORD, token, user.token, reset_token, SHARE_ID]

    assert len(log_stream.getvalue().splitlines()) == 5
    assert [secret for secret in secrets if secret in log_stream.getvalue()] == []


def test_mail_failure_is_logged_without_the_recipient(
    client, outbox, user, log_stream, monkeypatch
):
    async def refuse_recipient(mail):
        raise SMTPRecipientsRefused({mail.recipient: (550, b"Unknown user")})

    monkeypatch.setattr(outbox, "send_mail", refuse_recipient)

    client.post("/auth/password-reset", json={"email": user.email})

    assert "SMTPRecipientsRefused" in log_stream.getvalue()
    assert user.email not in log_stream.getvalue()


def test_sql_error_is_logged_without_its_values(session, user, log_stream):
    session.add(User(email=user.email))
    with pytest.raises(IntegrityError) as raised:
        session.flush()

    logging.getLogger("ninepocket").error("Request failed", exc_info=raised.value)

    assert "psycopg.errors.UniqueViolation" in log_stream.getvalue()
    assert user.email not in log_stream.getvalue()
