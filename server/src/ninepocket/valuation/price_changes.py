"""Ranks a user's printings by the change in the value of the owned copies."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from ninepocket.database import configure_collection_planner
from ninepocket.valuation.price_history import find_recorded_interval
from ninepocket.valuation.price_sql import BLOCK_INDEX_SQL, build_block_price_sql
from ninepocket.valuation.schemas import (
    PERIOD_DAY_COUNTS,
    Period,
    PriceChange,
    PriceChangesResponse,
)

MAX_CHANGE_COUNT = 20

# Materializing the two days gives hash joins instead of two index lookups for each holding.
# A price that is absent on either day makes `change_cents` NULL, which neither list accepts.
SELECT_CHANGES_SQL = f"""
WITH start_block AS MATERIALIZED (
    SELECT * FROM price_blocks WHERE day = :start_day
), end_block AS MATERIALIZED (
    SELECT * FROM price_blocks WHERE day = :end_day
), holdings AS (
    SELECT card_id, finish, sum(quantity) AS quantity FROM entries
    WHERE user_id = :user_id AND quantity > 0 GROUP BY card_id, finish
), prices AS MATERIALIZED (
    SELECT holdings.*, printing_key, {build_block_price_sql("start_block")} AS start_cents,
        {build_block_price_sql("end_block")} AS end_cents
    FROM holdings JOIN printing_summaries USING (card_id)
    JOIN start_block ON start_block.block_index = {BLOCK_INDEX_SQL}
    JOIN end_block ON end_block.block_index = {BLOCK_INDEX_SQL}
), changes AS NOT MATERIALIZED (
    SELECT *, quantity * (end_cents - start_cents) AS change_cents FROM prices
)
SELECT * FROM (
    (SELECT * FROM changes WHERE change_cents > 0
        ORDER BY change_cents DESC, printing_key, finish LIMIT {MAX_CHANGE_COUNT})
    UNION ALL
    (SELECT * FROM changes WHERE change_cents < 0
        ORDER BY change_cents, printing_key, finish LIMIT {MAX_CHANGE_COUNT})
) AS largest_changes
ORDER BY abs(change_cents) DESC, printing_key, finish
"""


def load_price_changes(session: Session, user_id: UUID, period: Period) -> PriceChangesResponse:
    interval = find_recorded_interval(session, PERIOD_DAY_COUNTS[period])
    if interval is None:
        return PriceChangesResponse(start_day=None, end_day=None, gainers=[], losers=[])
    start_day, end_day = interval
    configure_collection_planner(session)
    parameters = {"user_id": user_id, "start_day": start_day, "end_day": end_day}
    rows = session.connection().execute(text(SELECT_CHANGES_SQL), parameters).all()
    return PriceChangesResponse(
        start_day=start_day,
        end_day=end_day,
        gainers=[PriceChange.model_validate(row) for row in rows if row.change_cents > 0],
        losers=[PriceChange.model_validate(row) for row in rows if row.change_cents < 0],
    )
