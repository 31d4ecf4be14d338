"""A binder's lines: computed from the entries, or read from a snapshot of that result.

Joining a large collection to the catalogue takes most of a page's time. A snapshot is read only
while the entries and the catalogue have the versions that it was computed from.
"""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from ninepocket.auth.models import User
from ninepocket.catalogue.queries import get_latest_import
from ninepocket.database import configure_collection_planner, open_session
from ninepocket.share.models import BinderSnapshot, BinderSnapshotLine, ShareLink
from ninepocket.valuation.price_sql import build_price_sql

# Entries that differ only in location form one line. The planner drops the left join unless the
# statement uses a column of `cards`.
COMPUTED_LINES_SQL = f"""
grouped_entries AS MATERIALIZED (
    SELECT printing_key, oracle_id, set_code, collector_sort_key, finish, condition,
        entries.language, sum(quantity) AS quantity, max(added_at) AS added_at,
        {build_price_sql("printings")} AS unit_cents
    FROM entries JOIN printings USING (card_id)
    WHERE user_id = :user_id AND quantity > 0
    GROUP BY printing_key, finish, condition, entries.language
), lines AS NOT MATERIALIZED (
    SELECT CAST(:user_id AS uuid) AS user_id, grouped_entries.*, normalized_name, search_text
    FROM grouped_entries LEFT JOIN cards USING (oracle_id)
)
"""
SNAPSHOT_LINES_SQL = """
lines AS NOT MATERIALIZED (SELECT * FROM binder_snapshot_lines WHERE user_id = :user_id)
"""

LINE_COLUMNS_SQL = ", ".join(BinderSnapshotLine.model_fields)
INSERT_LINES_SQL = f"""
WITH {COMPUTED_LINES_SQL}
INSERT INTO binder_snapshot_lines ({LINE_COLUMNS_SQL}) SELECT {LINE_COLUMNS_SQL} FROM lines
"""


def get_source_version(session: Session, user_id: UUID) -> str:
    """Return a value that changes with each write to the user's rows and each catalogue import."""
    sync_version = session.exec(select(User.sync_version).where(User.id == user_id)).first()
    latest_import = get_latest_import(session)
    return f"{sync_version}/{latest_import.version if latest_import else 0}"


def is_snapshot_current(session: Session, user_id: UUID) -> bool:
    statement = select(BinderSnapshot.source_version).where(BinderSnapshot.user_id == user_id)
    return session.exec(statement).first() == get_source_version(session, user_id)


def delete_snapshot(session: Session, user_id: UUID) -> None:
    for model in (BinderSnapshot, BinderSnapshotLine):
        session.exec(delete(model).where(col(model.user_id) == user_id))


def try_lock_active_link(session: Session, user_id: UUID) -> bool:
    """Lock the user's row, then the link, which is the order that account deletion uses."""
    user_statement = select(User.id).where(User.id == user_id)
    link_statement = select(ShareLink.share_id).where(
        ShareLink.user_id == user_id, ShareLink.active
    )
    return (
        session.exec(user_statement.with_for_update(read=True, key_share=True)).first() is not None
        and session.exec(link_statement.with_for_update(skip_locked=True)).first() is not None
    )


def refresh_snapshot(user_id: UUID) -> None:
    """Do nothing if sharing is off, or if another refresh is running or has just finished."""
    with open_session() as session:
        if not try_lock_active_link(session, user_id) or is_snapshot_current(session, user_id):
            return
        # Read before the entries, so that a concurrent write makes the snapshot stale.
        source_version = get_source_version(session, user_id)
        delete_snapshot(session, user_id)
        configure_collection_planner(session)
        session.connection().execute(text(INSERT_LINES_SQL), {"user_id": user_id})
        session.add(BinderSnapshot(user_id=user_id, source_version=source_version))
