"""`python -m ninepocket.catalogue`: import the catalogue feed."""

import sys
from argparse import ArgumentParser
from datetime import UTC, datetime

from ninepocket.catalogue.feed_source import CatalogueImportError, FeedSource
from ninepocket.catalogue.importer import import_catalogue
from ninepocket.settings import get_settings
from ninepocket.share.snapshots import update_all_snapshots
from ninepocket.valuation.collection_values import record_collection_values


def parse_feed_time(text: str) -> datetime:
    feed_time = datetime.fromisoformat(text)
    return feed_time if feed_time.tzinfo else feed_time.replace(tzinfo=UTC)


def main(command_line: list[str]) -> None:
    parser = ArgumentParser(
        prog="python -m ninepocket.catalogue",
        description="Import the card catalogue. Each location is a file path or an HTTP(S) URL.",
    )
    parser.add_argument("--cards", help="JSON Lines of cards (default: CATALOGUE_FEED)")
    parser.add_argument("--index", help="JSON index of the cards file (default: CATALOGUE_INDEX)")
    parser.add_argument("--sets", help="set list (default: CATALOGUE_SETS, else sets.json)")
    parser.add_argument("--feed-time", type=parse_feed_time, help="ISO 8601 time of the prices")
    parser.add_argument("--allow-shrink", action="store_true", help="accept a smaller feed")
    arguments = parser.parse_args(command_line)

    settings = get_settings()
    has_location = arguments.cards or arguments.index
    source = FeedSource(
        cards_location=arguments.cards if has_location else settings.catalogue_feed,
        index_location=arguments.index if has_location else settings.catalogue_index,
        sets_location=arguments.sets or settings.catalogue_sets,
        feed_time=arguments.feed_time,
    )
    try:
        result = import_catalogue(source, allow_shrink=arguments.allow_shrink)
    except CatalogueImportError as error:
        sys.exit(f"Import failed; the catalogue is unchanged. {error}")
    print(f"Imported {result.printing_count} printings as of {result.feed_time.isoformat()}.")
    print(f"Recorded the values of {record_collection_values()} collections.")
    update_all_snapshots()


if __name__ == "__main__":
    main(sys.argv[1:])
