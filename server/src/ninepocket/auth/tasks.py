from celery import shared_task
from sqlmodel import col, delete

from ninepocket.auth.models import AuthSession, DeletionRecord, EmailToken
from ninepocket.clock import get_current_time
from ninepocket.database import open_session


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    with open_session() as session:
        session.exec(delete(AuthSession).where(col(AuthSession.expires_at) <= now))
        session.exec(delete(DeletionRecord).where(col(DeletionRecord.expires_at) <= now))
        session.exec(delete(EmailToken).where(col(EmailToken.expires_at) <= now))
