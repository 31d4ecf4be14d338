"""Writes and reads the daily prices of printings."""

from datetime import UTC, date, datetime, timedelta

from sqlalchemy import text
from sqlmodel import Session, col, delete, func, select

from ninepocket.valuation.models import BLOCK_SIZE, PriceBlock
from ninepocket.valuation.price_sql import BLOCK_INDEX_SQL
from ninepocket.valuation.schemas import PERIOD_DAY_COUNTS, PriceHistoryResponse

# A printing that left the feed keeps its last price in `printings`, so the staged table is read.
INSERT_BLOCKS_SQL = f"""
WITH prices AS MATERIALIZED (
    SELECT printing_key, staged.nonfoil_cents, staged.foil_cents, staged.etched_cents
    FROM staged_printings AS staged JOIN printings USING (card_id)
)
INSERT INTO price_blocks
    (day, block_index, nonfoil_cents, foil_cents, etched_cents, unlisted_offsets)
SELECT :day, block_index, array_agg(nonfoil_cents ORDER BY key_offset),
    array_agg(foil_cents ORDER BY key_offset), array_agg(etched_cents ORDER BY key_offset),
    coalesce(array_agg(key_offset) FILTER (WHERE printing_key IS NULL), '{{}}')
FROM (SELECT DISTINCT {BLOCK_INDEX_SQL} AS block_index FROM prices) AS blocks
CROSS JOIN generate_series(0, {BLOCK_SIZE - 1}) AS key_offset
LEFT JOIN prices ON printing_key = block_index * {BLOCK_SIZE} + key_offset
GROUP BY block_index
"""

SELECT_HISTORY_SQL = """
SELECT coalesce(array_agg(day ORDER BY day), '{}') AS days,
    coalesce(array_agg(nonfoil_cents[:array_index] ORDER BY day), '{}') AS nonfoil_cents,
    coalesce(array_agg(foil_cents[:array_index] ORDER BY day), '{}') AS foil_cents,
    coalesce(array_agg(etched_cents[:array_index] ORDER BY day), '{}') AS etched_cents
FROM price_blocks
WHERE block_index = :block_index AND day >= (SELECT max(day) - :day_count FROM price_blocks)
"""


def record_staged_prices(session: Session, feed_time: datetime) -> None:
    """Store the staged feed as the prices of its UTC day, replacing that day and no other."""
    day = feed_time.astimezone(UTC).date()
    session.exec(delete(PriceBlock).where(col(PriceBlock.day) == day))
    session.connection().execute(text(INSERT_BLOCKS_SQL), {"day": day})


def load_price_history(session: Session, printing_key: int) -> PriceHistoryResponse:
    """Return the printing's prices in the year that ends on the newest recorded day."""
    block_index, key_offset = divmod(printing_key, BLOCK_SIZE)
    parameters = {
        "block_index": block_index,
        "array_index": key_offset + 1,
        "day_count": PERIOD_DAY_COUNTS["year"],
    }
    row = session.connection().execute(text(SELECT_HISTORY_SQL), parameters).one()
    return PriceHistoryResponse.model_validate(row)


def find_recorded_interval(session: Session, day_count: int) -> tuple[date, date] | None:
    """Return the first and last recorded day of the newest `day_count` days, if they differ."""
    day_column = col(PriceBlock.day)
    end_day = session.scalar(select(func.max(day_column)))
    if end_day is None:
        return None
    is_in_period = day_column >= end_day - timedelta(days=day_count)
    start_day = session.exec(select(func.min(day_column)).where(is_in_period)).one()
    return (start_day, end_day) if start_day < end_day else None
