import pytest
from sqlmodel import select, update

from ninepocket.auth.models import AuthSession, DeletionRecord, EmailToken
from ninepocket.auth.tasks import delete_expired_credentials
from ninepocket.clock import get_current_time
from ninepocket.worker import app as worker_app
from tests.support.accounts import delete_account, get_token_error
from tests.support.mail import request_reset_token


@pytest.mark.parametrize("model", [AuthSession, EmailToken])
def test_only_expired_rows_are_deleted(client, session, outbox, user, other_user, model):
    request_reset_token(client, outbox, user.email)
    request_reset_token(client, outbox, other_user.email)
    session.exec(
        update(model).where(model.user_id == user.id).values(expires_at=get_current_time())
    )
    session.commit()

    delete_expired_credentials()

    assert session.exec(select(model.user_id)).all() == [other_user.id]


def test_only_expired_deletion_records_are_deleted(client, session, user, other_user):
    delete_account(client, user)
    session.exec(update(DeletionRecord).values(expires_at=get_current_time()))
    session.commit()
    delete_account(client, other_user)

    delete_expired_credentials()

    assert get_token_error(client, user) == "account_missing"
    assert get_token_error(client, other_user) == "account_deleted"


def test_every_scheduled_task_is_registered():
    worker_app.loader.import_default_modules()

    scheduled_tasks = {entry["task"] for entry in worker_app.conf.beat_schedule.values()}

    assert delete_expired_credentials.name in scheduled_tasks
    assert scheduled_tasks <= set(worker_app.tasks)
