"""Reads one page of a public binder. It selects no note, location or purchase price."""

import math
from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from urllib.parse import urlencode
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import text
from sqlmodel import Session, select

from ninepocket.catalogue.names import normalize_name
from ninepocket.catalogue.queries import get_latest_import
from ninepocket.database import configure_collection_planner
from ninepocket.share.snapshots import COMPUTED_LINES_SQL, SNAPSHOT_LINES_SQL, is_snapshot_current
from ninepocket.sync.models import UserSettings

PAGE_SIZE = 60
MAX_SEARCH_LENGTH = 200
# The cost of computing a smaller binder does not justify storing it.
MIN_SNAPSHOT_LINE_COUNT = 2000

SortOrder = Literal["value", "name", "set", "recent"]

SET_ORDER_SQL = 'set_code COLLATE "C", collector_sort_key COLLATE "C"'
ORDER_SQL: dict[SortOrder, str] = {
    "value": f"quantity * unit_cents DESC NULLS LAST, {SET_ORDER_SQL}",
    "name": f'normalized_name COLLATE "C", {SET_ORDER_SQL}',
    "set": SET_ORDER_SQL,
    "recent": f"added_at DESC, {SET_ORDER_SQL}",
}

BINDER_SQL = """
WITH {lines}, totals AS (
    SELECT coalesce(sum(quantity), 0)::bigint AS card_count,
        coalesce(sum(quantity * unit_cents), 0)::bigint AS value_cents,
        coalesce(sum(quantity) FILTER (WHERE unit_cents IS NULL), 0)::bigint AS unpriced_count,
        count(*) AS line_count, (SELECT count(*) FROM lines WHERE {filter}) AS match_count
    FROM lines
), page AS (
    SELECT printing_key, finish, condition, language, quantity, unit_cents,
        row_number() OVER (ORDER BY {order}) AS position
    FROM (
        SELECT * FROM lines WHERE {filter} ORDER BY {order} LIMIT :limit OFFSET :offset
    ) AS page_lines
)
SELECT row_to_json(totals) AS totals, (
    SELECT coalesce(json_agg(details ORDER BY position), '[]') FROM (
        SELECT page.*, cards.name, colors, mana_cost, type_line, set_code, sets.name AS set_name,
            collector_number, image_url
        FROM page JOIN printings USING (printing_key) JOIN cards USING (oracle_id)
        JOIN sets USING (set_code)
    ) AS details
) AS lines
FROM totals
"""


class BinderQuery(BaseModel):
    q: str = Field(default="", max_length=MAX_SEARCH_LENGTH)
    sort: SortOrder = "value"
    page: int = Field(default=1, ge=1, le=1_000_000)

    def build_link(self, *, sort: SortOrder | None = None, page: int = 1) -> str:
        """Return a relative URL that keeps the search."""
        search = {"q": self.q} if self.q else {}
        return "?" + urlencode({**search, "sort": sort or self.sort, "page": page})


class BinderTotals(BaseModel):
    card_count: int
    value_cents: int
    unpriced_count: int
    line_count: int
    match_count: int


class BinderLine(BaseModel):
    name: str
    colors: str
    mana_cost: str
    type_line: str
    set_code: str
    set_name: str
    collector_number: str
    image_url: str | None
    finish: str
    condition: str
    language: str
    quantity: int
    unit_cents: int | None

    @property
    def value_cents(self) -> int | None:
        return None if self.unit_cents is None else self.quantity * self.unit_cents


@dataclass(frozen=True)
class Binder:
    display_name: str
    prices_as_of: datetime | None
    totals: BinderTotals
    lines: list[BinderLine]
    is_from_snapshot: bool

    @property
    def needs_snapshot(self) -> bool:
        return not self.is_from_snapshot and self.totals.line_count >= MIN_SNAPSHOT_LINE_COUNT

    @property
    def page_count(self) -> int:
        return max(1, math.ceil(self.totals.match_count / PAGE_SIZE))


def load_binder(session: Session, user_id: UUID, query: BinderQuery) -> Binder:
    configure_collection_planner(session)
    is_from_snapshot = is_snapshot_current(session, user_id)
    statement = BINDER_SQL.format(
        lines=SNAPSHOT_LINES_SQL if is_from_snapshot else COMPUTED_LINES_SQL,
        filter="search_text LIKE ALL (:patterns)" if query.q.strip() else "true",
        order=f"{ORDER_SQL[query.sort]}, printing_key, finish, condition, language",
    )
    parameters = {
        "user_id": user_id,
        "patterns": build_search_patterns(query.q),
        "limit": PAGE_SIZE,
        "offset": (query.page - 1) * PAGE_SIZE,
    }
    totals, lines = session.connection().execute(text(statement), parameters).one()
    latest_import = get_latest_import(session)
    return Binder(
        display_name=session.exec(
            select(UserSettings.display_name).where(UserSettings.user_id == user_id)
        ).one(),
        prices_as_of=latest_import.feed_time if latest_import else None,
        totals=BinderTotals.model_validate(totals),
        lines=[BinderLine.model_validate(line) for line in lines],
        is_from_snapshot=is_from_snapshot,
    )


def build_search_patterns(search_text: str) -> list[str]:
    """Return a LIKE pattern for each word. Text of only punctuation matches nothing."""
    return [f"%{word}%" for word in normalize_name(search_text).split()] or [""]
