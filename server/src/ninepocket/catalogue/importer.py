from typing import cast

import psycopg
from sqlalchemy import func
from sqlmodel import Session, select

from ninepocket.catalogue.feed_source import CatalogueImportError, FeedSource, open_feed
from ninepocket.catalogue.merge import merge_staged_tables
from ninepocket.catalogue.models import CatalogueImport
from ninepocket.catalogue.queries import get_latest_import
from ninepocket.catalogue.staging import stage_feed
from ninepocket.catalogue.summaries import refresh_printing_summaries
from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.database import open_session
from ninepocket.valuation.price_history import record_staged_prices

IMPORT_LOCK_ID = 9_000_001
# An uncompressed feed that was cut at a line break is well-formed; only its size reveals it.
MIN_PRINTING_COUNT_RATIO = 0.98


def import_catalogue(source: FeedSource, *, allow_shrink: bool = False) -> CatalogueImport:
    """Merge the feed into the catalogue in one transaction, or raise `CatalogueImportError`."""
    with open_feed(source) as feed, open_session() as session:
        acquire_import_lock(session)
        previous_import = get_latest_import(session)
        # A timestamp still increases after a backup is restored, unlike a sequence.
        version = max(
            to_epoch_milliseconds(get_current_time()),
            previous_import.version + 1 if previous_import else 0,
        )
        connection = cast(psycopg.Connection, session.connection().connection.driver_connection)
        try:
            with connection.cursor() as cursor:
                printing_count = stage_feed(cursor, feed)
                check_printing_count(printing_count, None if allow_shrink else previous_import)
                merge_staged_tables(cursor, version)
        except psycopg.DataError as error:
            raise CatalogueImportError(f"The feed contains an invalid value: {error}") from error

        catalogue_import = CatalogueImport(
            version=version, feed_time=feed.feed_time, printing_count=printing_count
        )
        session.add(catalogue_import)
        record_staged_prices(session, feed.feed_time)
        refresh_printing_summaries(session)
        return catalogue_import


def acquire_import_lock(session: Session) -> None:
    if not session.exec(select(func.pg_try_advisory_xact_lock(IMPORT_LOCK_ID))).one():
        raise CatalogueImportError("Another catalogue import is running.")


def check_printing_count(printing_count: int, previous_import: CatalogueImport | None) -> None:
    if printing_count == 0:
        raise CatalogueImportError("The feed contains no paper printing.")
    previous_count = previous_import.printing_count if previous_import else 0
    if printing_count < previous_count * MIN_PRINTING_COUNT_RATIO:
        raise CatalogueImportError(
            f"The feed has {printing_count} paper printings and the previous one had "
            f"{previous_count}, so it may be truncated. Pass --allow-shrink to import it."
        )
