import logging

from celery import shared_task

from ninepocket.catalogue.feed_source import CatalogueImportError, FeedSource
from ninepocket.catalogue.importer import import_catalogue
from ninepocket.settings import get_settings
from ninepocket.share.snapshots import update_all_snapshots
from ninepocket.valuation.tasks import record_daily_values

RETRY_DELAY_SECONDS = 600

logger = logging.getLogger(__name__)


@shared_task(
    autoretry_for=(CatalogueImportError,), max_retries=3, default_retry_delay=RETRY_DELAY_SECONDS
)
def import_configured_feed() -> None:
    settings = get_settings()
    result = import_catalogue(
        FeedSource(settings.catalogue_feed, settings.catalogue_index, settings.catalogue_sets)
    )
    logger.info("Imported %d printings as version %d", result.printing_count, result.version)
    record_daily_values.delay()
    update_all_snapshots()
