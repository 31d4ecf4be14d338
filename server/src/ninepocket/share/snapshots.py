"""A binder's lines: computed from the entries, or read from a snapshot of that result.

Grouping a large collection and joining it to the catalogue takes most of a page's time. With a
snapshot, only the printings whose entries changed after it are computed.
"""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from ninepocket.auth.models import User
from ninepocket.catalogue.queries import get_catalogue_version
from ninepocket.database import configure_collection_planner, open_session
from ninepocket.share.models import BinderSnapshot, BinderSnapshotLine, ShareLink
from ninepocket.sync.models import Entry
from ninepocket.valuation.price_sql import build_price_sql

# Past this number of changed entries, a snapshot is replaced.
MAX_CHANGED_ENTRY_COUNT = 1000

LINE_COLUMNS_SQL = """printing_key, card_key, set_rank, name_rank, unit_cents, finish, condition,
    language, quantity, added_at"""


def build_computed_lines_sql(entry_filter: str) -> str:
    """Select `LINE_COLUMNS_SQL`. Entries that differ only in location form one line.

    The arguments of `min` are constant in a group; grouping by them would be slower.
    """
    return f"""
        SELECT printing_key, min(card_key) AS card_key, min(set_rank) AS set_rank,
            min(name_rank) AS name_rank, min({build_price_sql("printing_summaries")}) AS unit_cents,
            finish, condition, language, sum(quantity) AS quantity, max(added_at) AS added_at
        FROM entries JOIN printing_summaries USING (card_id)
        WHERE user_id = :user_id AND quantity > 0 AND {entry_filter}
        GROUP BY printing_key, finish, condition, language
    """


COMPUTED_LINES_SQL = build_computed_lines_sql("true")
IS_CHANGED_SQL = "card_id = ANY (CAST(:changed_card_ids AS uuid[]))"
SNAPSHOT_LINES_SQL = f"""
    SELECT {LINE_COLUMNS_SQL} FROM binder_snapshot_lines
    WHERE user_id = :user_id
        AND printing_key NOT IN (SELECT printing_key FROM printing_summaries WHERE {IS_CHANGED_SQL})
    UNION ALL {build_computed_lines_sql(IS_CHANGED_SQL)}
"""
INSERT_LINES_SQL = f"""
    INSERT INTO binder_snapshot_lines (user_id, {LINE_COLUMNS_SQL})
    SELECT :user_id, {LINE_COLUMNS_SQL} FROM ({COMPUTED_LINES_SQL}) AS lines
"""


def find_changed_card_ids(session: Session, user_id: UUID) -> list[UUID] | None:
    """Return the printings edited after the user's snapshot, or None if no snapshot is usable."""
    snapshot = session.get(BinderSnapshot, user_id)
    if snapshot is None or snapshot.catalogue_version != get_catalogue_version(session):
        return None
    statement = select(Entry.card_id).where(
        Entry.user_id == user_id, Entry.version > snapshot.sync_version
    )
    card_ids = session.exec(statement.limit(MAX_CHANGED_ENTRY_COUNT + 1)).all()
    return list(card_ids) if len(card_ids) <= MAX_CHANGED_ENTRY_COUNT else None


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
        if not try_lock_active_link(session, user_id):
            return
        if find_changed_card_ids(session, user_id) is not None:
            return
        delete_snapshot(session, user_id)
        # Read before the lines, so that a concurrent push or import counts as later than them.
        snapshot = BinderSnapshot(
            user_id=user_id,
            sync_version=session.exec(select(User.sync_version).where(User.id == user_id)).one(),
            catalogue_version=get_catalogue_version(session),
        )
        configure_collection_planner(session)
        session.connection().execute(text(INSERT_LINES_SQL), {"user_id": user_id})
        session.add(snapshot)
