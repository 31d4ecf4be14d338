import logging

from celery import shared_task
from sqlalchemy.exc import OperationalError

from ninepocket.valuation.collection_values import record_collection_values

logger = logging.getLogger(__name__)


@shared_task(acks_late=True, autoretry_for=(OperationalError,), max_retries=5)
def record_daily_values() -> None:
    logger.info("Recorded the values of %d collections", record_collection_values())
