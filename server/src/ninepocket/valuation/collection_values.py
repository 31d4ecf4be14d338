"""Writes and reads the daily values of collections."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, exists, func, select

from ninepocket.auth.models import User
from ninepocket.database import configure_collection_planner, open_session
from ninepocket.sync.models import Entry
from ninepocket.valuation.models import BLOCK_SIZE, CollectionValue
from ninepocket.valuation.price_sql import BLOCK_INDEX_SQL, build_block_price_sql, build_price_sql
from ninepocket.valuation.schemas import PERIOD_DAY_COUNTS

# A printing that was absent from the previous day's feed counted at this price on that day.
LAST_LISTED_PRICE_SQL = f"""(
    SELECT {build_block_price_sql("listed_block")} FROM price_blocks AS listed_block
    WHERE block_index = {BLOCK_INDEX_SQL} AND day <= (SELECT day FROM previous_value)
        AND printing_key % {BLOCK_SIZE} <> ALL (unlisted_offsets)
    ORDER BY day DESC LIMIT 1
)"""

# The statement runs directly after prices change, so the current entries are the ones that the
# change applied to. It reads the import itself, so that the day and the prices share a snapshot.
# The `price_version` filter excludes printings that are new, or whose prices did not change.
# The row lock makes a concurrent account deletion skip the insert instead of failing it.
UPSERT_VALUE_SQL = f"""
WITH latest_import AS (
    SELECT version, (feed_time AT TIME ZONE 'UTC')::date AS day
    FROM catalogue_imports ORDER BY version DESC LIMIT 1
), previous_value AS (
    SELECT day, catalogue_version FROM collection_values
    WHERE user_id = :user_id AND day < (SELECT day FROM latest_import)
    ORDER BY day DESC LIMIT 1
), lines AS (
    SELECT quantity::bigint, price_version,
        coalesce({build_price_sql("printings")}, 0) AS unit_cents,
        coalesce({build_block_price_sql("previous_block")}, {LAST_LISTED_PRICE_SQL}, 0)
            AS previous_unit_cents
    FROM entries JOIN printings USING (card_id)
    LEFT JOIN price_blocks AS previous_block
        ON block_index = {BLOCK_INDEX_SQL} AND day = (SELECT day FROM previous_value)
    WHERE user_id = :user_id AND quantity > 0
), totals AS (
    SELECT coalesce(sum(quantity * unit_cents), 0) AS value_cents,
        coalesce(sum(quantity * (unit_cents - previous_unit_cents)) FILTER (
            WHERE price_version > (SELECT catalogue_version FROM previous_value)
        ), 0) AS price_change_cents
    FROM lines
)
INSERT INTO collection_values (user_id, day, value_cents, price_change_cents, catalogue_version)
SELECT owner.id, day, value_cents, price_change_cents, version
FROM latest_import, totals, (SELECT id FROM users WHERE id = :user_id FOR KEY SHARE) AS owner
WHERE day = (SELECT max(day) FROM price_blocks)
ON CONFLICT (user_id, day) DO UPDATE SET value_cents = excluded.value_cents,
    price_change_cents = excluded.price_change_cents,
    catalogue_version = excluded.catalogue_version
WHERE collection_values.catalogue_version < excluded.catalogue_version
"""


def record_collection_values() -> int:
    """Record each collection's value for the latest import. Return the number of rows written.

    A repeated call keeps the rows of that import. An import of an older day writes nothing,
    because the entries of that day are unknown.
    """
    with open_session() as session:
        has_entries = exists().where(col(Entry.user_id) == User.id)
        user_ids = session.exec(select(User.id).where(has_entries)).all()
    row_count = 0
    for user_id in user_ids:
        with open_session() as session:
            row_count += record_collection_value(session, user_id)
    return row_count


def record_collection_value(session: Session, user_id: UUID) -> int:
    configure_collection_planner(session)
    return session.connection().execute(text(UPSERT_VALUE_SQL), {"user_id": user_id}).rowcount


def list_collection_values(session: Session, user_id: UUID) -> Sequence[CollectionValue]:
    """Return the rows of the year that ends on the user's newest row, oldest first."""
    is_owned = col(CollectionValue.user_id) == user_id
    day_column = col(CollectionValue.day)
    start_day = select(func.max(day_column) - PERIOD_DAY_COUNTS["year"]).where(is_owned)
    statement = select(CollectionValue).where(is_owned, day_column >= start_day.scalar_subquery())
    return session.exec(statement.order_by(day_column)).all()
