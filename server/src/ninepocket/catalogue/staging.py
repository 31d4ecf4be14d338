"""Streams a feed into temporary tables."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from psycopg import Cursor, sql

from ninepocket.catalogue.feed_mapping import (
    FACE_SEPARATOR,
    CardRow,
    PrintingRow,
    SetRow,
    map_card,
    map_legalities,
    map_printing,
    map_set,
)
from ninepocket.catalogue.feed_records import FeedCard
from ninepocket.catalogue.feed_source import Feed
from ninepocket.catalogue.names import build_search_text

CARD_COLUMNS = (*CardRow._fields, "search_text", "printing_count")


@dataclass(slots=True)
class CardSummary:
    """The data of one oracle id, accumulated over its printings."""

    row: CardRow
    source_rank: tuple[bool, int, int]
    printing_count: int = 0
    alternative_titles: list[str] = field(default_factory=list)

    def build_values(self) -> tuple[object, ...]:
        names = {self.row.name, *self.alternative_titles}
        titles = {title for name in names for title in name.split(FACE_SEPARATOR)} - {self.row.name}
        return (*self.row, build_search_text(self.row.normalized_name, titles), self.printing_count)


class FeedAggregator:
    """Collects the sets and cards of a feed while its printings stream past."""

    def __init__(self, feed: Feed) -> None:
        self.feed = feed
        self.listed_sets = {feed_set.code: feed_set for feed_set in feed.sets}
        self.sets: dict[str, SetRow] = {}
        self.cards: dict[UUID, CardSummary] = {}
        self.card_ids: set[int] = set()

    def stream_printings(self) -> Iterator[PrintingRow]:
        for record in self.feed.cards:
            if "paper" not in record.games or record.id.int in self.card_ids:
                continue
            self.card_ids.add(record.id.int)
            printing = map_printing(record)
            self.add_set(record)
            self.add_card(record, printing)
            yield printing

    def add_set(self, record: FeedCard) -> None:
        # An unlisted set takes the date of its earliest printing, whatever the feed's order.
        known_set = self.sets.get(record.set)
        if known_set is None or record.released_at < known_set.released_at:
            self.sets[record.set] = map_set(record, self.listed_sets.get(record.set))

    def add_card(self, record: FeedCard, printing: PrintingRow) -> None:
        # Reversible printings and memorabilia describe their card incompletely. Random bits of
        # the id break ties, so that the result does not depend on the feed's order.
        rank = (record.oracle_id is not None, len(map_legalities(record)), record.id.node)
        card = self.cards.get(printing.oracle_id)
        if card is None:
            card = self.cards[printing.oracle_id] = CardSummary(map_card(record), rank)
        elif rank > card.source_rank:
            card.row, card.source_rank = map_card(record), rank
        card.printing_count += 1
        card.alternative_titles += filter(None, (printing.flavor_name, printing.printed_name))


def stage_feed(cursor: Cursor, feed: Feed) -> int:
    """Fill staged_printings, staged_cards and staged_sets. Return the number of printings."""
    aggregator = FeedAggregator(feed)
    stage_rows(cursor, "printings", PrintingRow._fields, aggregator.stream_printings())
    card_values = (card.build_values() for card in aggregator.cards.values())
    stage_rows(cursor, "cards", CARD_COLUMNS, card_values)
    stage_rows(cursor, "sets", SetRow._fields, aggregator.sets.values())
    return len(aggregator.card_ids)


def stage_rows(
    cursor: Cursor, table_name: str, columns: Sequence[str], rows: Iterable[Sequence[object]]
) -> None:
    staged_table = sql.Identifier(f"staged_{table_name}")
    cursor.execute(
        sql.SQL("CREATE TEMP TABLE {} ON COMMIT DROP AS SELECT {} FROM {} WITH NO DATA").format(
            staged_table,
            sql.SQL(", ").join(map(sql.Identifier, columns)),
            sql.Identifier(table_name),
        )
    )
    with cursor.copy(sql.SQL("COPY {} FROM STDIN").format(staged_table)) as copy:
        for row in rows:
            copy.write_row(row)
    # The merge joins only on the first column, which is the id.
    cursor.execute(sql.SQL("ANALYZE {} ({})").format(staged_table, sql.Identifier(columns[0])))
