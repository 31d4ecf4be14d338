"""Loads the sample catalogue, or the feed that CATALOGUE_FEED names."""

from datetime import UTC, datetime
from pathlib import Path

from sqlmodel import col, delete, select

from dev.accounts import TEST_EMAILS
from dev.sample_catalogue.feed import get_sample_records, import_sample_catalogue
from ninepocket.auth.models import User
from ninepocket.catalogue.feed_source import FeedSource
from ninepocket.catalogue.importer import import_catalogue
from ninepocket.catalogue.models import Card, CardSet, CatalogueImport, Printing
from ninepocket.catalogue.queries import get_latest_import
from ninepocket.database import open_session
from ninepocket.settings import ApiSettings
from ninepocket.valuation.models import PriceBlock


def load_catalogue(settings: ApiSettings) -> None:
    remove_other_catalogue(is_sample_expected=settings.catalogue_feed is None)
    if settings.catalogue_feed is None:
        import_sample_catalogue(settings.public_base_url)
    elif not is_file_imported(Path(settings.catalogue_feed)):
        source = FeedSource(settings.catalogue_feed, sets_location=settings.catalogue_sets)
        import_catalogue(source, allow_shrink=True)


def remove_other_catalogue(*, is_sample_expected: bool) -> None:
    """Imports never delete, so a switch between the sample and a feed would list cards twice."""
    with open_session() as session:
        card_id = session.exec(select(Printing.card_id).limit(1)).first()
        if card_id is None or (card_id in get_sample_records()) == is_sample_expected:
            return
        # The lived-in login refers to the removed printings, so it is created again.
        session.exec(delete(User).where(col(User.email) == TEST_EMAILS["lived-in"]))
        for model in (PriceBlock, Printing, Card, CardSet, CatalogueImport):
            session.exec(delete(model))


def is_file_imported(feed_path: Path) -> bool:
    with open_session() as session:
        latest_import = get_latest_import(session)
    return (
        latest_import is not None
        and feed_path.is_file()
        and latest_import.feed_time == datetime.fromtimestamp(feed_path.stat().st_mtime, UTC)
    )
