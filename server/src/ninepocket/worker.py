"""The Celery application: `celery -A ninepocket.worker worker`, and `beat` for the schedule."""

from celery import Celery
from celery.schedules import crontab

from ninepocket.settings import get_settings

TASK_MODULES: list[str] = [
    "ninepocket.catalogue.tasks",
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
    "import-catalogue": {
        "task": "ninepocket.catalogue.tasks.import_configured_feed",
        "schedule": crontab(hour=10, minute=30),
    },
}
