from datetime import UTC, date, datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import Text, cast, func, select

from ninepocket.auth import email_tokens
from ninepocket.clock import get_current_time
from ninepocket.models import metadata
from tests.support.accounts import delete_account, get_token_error, log_in, sign_up
from tests.support.mail import get_mailed_url, request_deletion_token, request_reset_token

USER_TABLES = [table for table in metadata.sorted_tables if "user_id" in table.c]
SAMPLE_VALUE_FACTORIES = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    bytes: lambda: uuid4().bytes,
    int: lambda: 1,
    bool: lambda: True,
    date: lambda: date(2026, 1, 1),
    datetime: lambda: datetime(2026, 1, 1, tzinfo=UTC),
}


def create_sample_value(column):
    column_type = getattr(column.type, "impl_instance", column.type)
    return SAMPLE_VALUE_FACTORIES[column_type.python_type]()


def fill_user_tables(session, user):
    for table in USER_TABLES:
        row = {
            column.name: create_sample_value(column) for column in table.c if not column.nullable
        }
        session.exec(table.insert().values(row | {"user_id": user.id}))
    session.commit()


def find_tables_containing(session, value):
    def count_rows(table):
        condition = cast(table.table_valued(), Text).contains(str(value))
        return session.scalar(select(func.count()).select_from(table).where(condition))

    return {table.name for table in metadata.sorted_tables if count_rows(table)}


@pytest.mark.parametrize("table", USER_TABLES, ids=lambda table: table.name)
def test_user_table_cascades_from_users(table):
    references = {(key.target_fullname, key.ondelete) for key in table.c.user_id.foreign_keys}

    assert ("users.id", "CASCADE") in references


def test_deletion_leaves_no_row_in_any_table(client, session, user):
    fill_user_tables(session, user)

    assert delete_account(client, user).status_code == 204

    assert find_tables_containing(session, user.id) == set()
    assert find_tables_containing(session, user.email) == set()


def test_deletion_keeps_the_rows_of_other_users(client, session, user, other_user):
    fill_user_tables(session, other_user)

    delete_account(client, user)

    expected_tables = {"users", *(table.name for table in USER_TABLES)}
    assert find_tables_containing(session, other_user.id) == expected_tables


@pytest.mark.parametrize("password", ["incorrect", None])
def test_failed_reauthentication_does_not_look_like_an_expired_token(client, user, password):
    response = delete_account(client, user, password=password)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_credentials")
    assert get_token_error(client, user) is None


def test_old_device_cannot_reach_a_new_account_with_the_same_email(client, user):
    old_device = log_in(client, user.email)
    delete_account(client, user)

    new_user = sign_up(client, user.email)

    assert new_user.id != user.id
    assert get_token_error(client, old_device) == "account_deleted"


def test_web_request_answers_alike_for_known_and_unknown_email(client, outbox, user):
    known = client.post("/delete-account", data={"email": user.email.upper()})
    unknown = client.post("/delete-account", data={"email": "nobody@example.com"})

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)
    assert [mail.recipient for mail in outbox.mails] == [user.email]


def test_web_request_shows_an_invalid_email_as_text(client):
    response = client.post("/delete-account", data={"email": '"><b>bold'})

    assert "Enter a valid email address." in response.text
    assert 'value="&#34;&gt;&lt;b&gt;bold"' in response.text


def test_opening_the_mailed_link_deletes_nothing(client, outbox, user):
    request_deletion_token(client, outbox, user.email)

    assert "Delete this account?" in client.get(get_mailed_url(outbox)).text
    assert get_token_error(client, user) is None


def test_confirming_the_mailed_link_deletes_only_that_account(client, outbox, user, other_user):
    token = request_deletion_token(client, outbox, user.email)

    client.post("/delete-account/confirm", data={"token": token})

    assert get_token_error(client, user) == "account_deleted"
    assert get_token_error(client, other_user) is None


def test_used_link_cannot_delete_a_new_account_with_the_same_email(client, outbox, user):
    form = {"token": request_deletion_token(client, outbox, user.email)}
    client.post("/delete-account/confirm", data=form)
    new_user = sign_up(client, user.email)

    assert client.post("/delete-account/confirm", data=form).status_code == 410
    assert get_token_error(client, new_user) is None


def test_mailed_link_expires_after_an_hour(client, outbox, user, monkeypatch):
    form = {"token": request_deletion_token(client, outbox, user.email)}
    later_time = get_current_time() + timedelta(minutes=61)
    monkeypatch.setattr(email_tokens, "get_current_time", lambda: later_time)

    assert client.post("/delete-account/confirm", data=form).status_code == 410
    assert get_token_error(client, user) is None


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_confirmation_without_a_token_is_refused(client, method):
    assert client.request(method, "/delete-account/confirm").status_code == 422


def test_reset_token_cannot_delete_the_account(client, outbox, user):
    token = request_reset_token(client, outbox, user.email)

    assert client.post("/delete-account/confirm", data={"token": token}).status_code == 410


def test_privacy_page_links_to_account_deletion(client):
    assert '<a href="/delete-account">on the web</a>' in client.get("/privacy").text
