"""Invents a year of price and value history that ends at the current prices."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, delete

from ninepocket.database import configure_collection_planner
from ninepocket.valuation.models import BLOCK_SIZE, CollectionValue
from ninepocket.valuation.price_sql import BLOCK_INDEX_SQL, build_block_price_sql
from ninepocket.valuation.schemas import PERIOD_DAY_COUNTS

YEAR_DAY_COUNT = PERIOD_DAY_COUNTS["year"]

# The logarithm of the ratio to the newest price, `age` days earlier: a rising market, and for each
# printing a trend, two cycles and noise. Each term is 0 at age 0.
LOG_RATIO_SQL = """
    0.012 * sin(age / -9.0::float8) - age * (0.0004 + 0.0008 * sin(seed * 7.3))
    - 0.09 * (sin(seed + age / 19.0::float8) - sin(seed))
    + 0.025 * (sin(seed * 3.1 + age / 3.7::float8) - sin(seed * 3.1))
    + 0.008 * sin(seed * age * age)
"""

SIMULATE_PRICES_SQL = f"""
INSERT INTO price_blocks (day, block_index, nonfoil_cents, foil_cents, etched_cents)
SELECT day - age, block_index, simulated.*
FROM generate_series(1, :day_count) AS age, price_blocks, LATERAL (
    SELECT array_agg(ceil(nonfoil * ratio)::int), array_agg(ceil(foil * ratio)::int),
        array_agg(ceil(etched * ratio)::int)
    FROM (
        SELECT nonfoil, foil, etched, exp({LOG_RATIO_SQL}) AS ratio
        FROM unnest(nonfoil_cents, foil_cents, etched_cents)
            WITH ORDINALITY AS prices (nonfoil, foil, etched, array_index),
            LATERAL (SELECT (block_index * {BLOCK_SIZE} + array_index)::float8 AS seed) AS seeds
        ORDER BY array_index
    ) AS ratios
) AS simulated
"""

# An entry counts from the day after it was added, as it does in the daily job.
SIMULATE_VALUES_SQL = f"""
WITH holdings AS MATERIALIZED (
    SELECT printing_key, finish, quantity::bigint,
        least(to_timestamp(added_at / 1000)::date + 1, (SELECT max(day) FROM price_blocks))
            AS first_day
    FROM entries JOIN printings USING (card_id) WHERE user_id = :user_id AND quantity > 0
)
INSERT INTO collection_values (user_id, day, value_cents, price_change_cents, catalogue_version)
SELECT :user_id, block.day, coalesce(sum(quantity * {build_block_price_sql("block")}), 0),
    coalesce(sum(quantity * (
        {build_block_price_sql("block")} - {build_block_price_sql("previous_block")}
    )), 0),
    (SELECT max(version) FROM catalogue_imports)
FROM holdings
JOIN price_blocks AS block ON block.block_index = {BLOCK_INDEX_SQL} AND block.day >= first_day
LEFT JOIN price_blocks AS previous_block
    ON previous_block.block_index = block.block_index AND previous_block.day = block.day - 1
GROUP BY block.day
"""


def simulate_price_history(session: Session, day_count: int = YEAR_DAY_COUNT) -> None:
    """Replace everything before the newest recorded day with `day_count` invented days."""
    connection = session.connection()
    connection.execute(text("SET LOCAL jit = off"))
    connection.execute(
        text("DELETE FROM price_blocks WHERE day < (SELECT max(day) FROM price_blocks)")
    )
    connection.execute(text(SIMULATE_PRICES_SQL), {"day_count": day_count})
    connection.execute(text("ANALYZE price_blocks (day, block_index)"))


def simulate_value_history(session: Session, user_id: UUID) -> None:
    """Replace the user's daily values with those that the recorded prices imply."""
    configure_collection_planner(session)
    session.exec(delete(CollectionValue).where(col(CollectionValue.user_id) == user_id))
    session.connection().execute(text(SIMULATE_VALUES_SQL), {"user_id": user_id})
