"""The Celery application: `celery -A ninepocket.worker worker`, and `beat` for the schedule."""

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging

from ninepocket.logs import configure_logging
from ninepocket.settings import get_settings

TASK_MODULES: list[str] = [
    "ninepocket.auth.tasks",
    "ninepocket.catalogue.tasks",
    "ninepocket.valuation.tasks",
]

app = Celery("ninepocket", broker=get_settings().redis_url, include=TASK_MODULES)
app.conf.update(
    broker_connection_retry_on_startup=True,
    broker_transport_options={"global_keyprefix": f"{get_settings().redis_key_prefix}:"},
    task_ignore_result=True,
    timezone="UTC",
    worker_concurrency=2,
)
app.conf.beat_schedule = {
    "delete-expired-credentials": {
        "task": "ninepocket.auth.tasks.delete_expired_credentials",
        "schedule": crontab(minute=15),
    },
    "import-catalogue": {
        "task": "ninepocket.catalogue.tasks.import_configured_feed",
        "schedule": crontab(hour=10, minute=30),
    },
}


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(get_settings().log_level, include_exception_messages=True)
