"""Stores the lines of large shared binders, which take most of a page's time to compute.

Sharing, pushes and feed imports update the snapshot. A page that finds none computes its lines.
"""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from ninepocket.auth.models import User
from ninepocket.catalogue.queries import get_catalogue_version
from ninepocket.database import configure_collection_planner, open_session
from ninepocket.share.line_sql import (
    CHANGED_LINES_SQL,
    CHANGED_PRINTING_KEYS_SQL,
    COMPUTED_LINES_SQL,
    LINE_COLUMNS_SQL,
)
from ninepocket.share.models import BinderSnapshot, BinderSnapshotLine, ShareLink
from ninepocket.sync.models import Entry

# The cost of computing a smaller binder does not justify storing it.
MIN_ENTRY_COUNT = 2000
# Pages compute the edits after a snapshot. Past this number, a push stores them.
MAX_CHANGED_ENTRY_COUNT = 1000

# IS TRUE makes the subquery one hash table, whatever the statistics say of the user's rows.
DELETE_CHANGED_LINES = text(f"""
    DELETE FROM binder_snapshot_lines
    WHERE user_id = :user_id AND (printing_key IN ({CHANGED_PRINTING_KEYS_SQL})) IS TRUE
""")


def find_snapshot(session: Session, user_id: UUID) -> BinderSnapshot | None:
    """Return the user's snapshot, unless it holds the prices of an earlier feed import."""
    snapshot = session.get(BinderSnapshot, user_id)
    is_current = snapshot and snapshot.catalogue_version == get_catalogue_version(session)
    return snapshot if is_current else None


def list_changed_card_ids(session: Session, snapshot: BinderSnapshot) -> list[UUID]:
    """Return the printing of each entry that was edited after `snapshot`."""
    is_changed = Entry.version > snapshot.sync_version
    statement = select(Entry.card_id).where(Entry.user_id == snapshot.user_id, is_changed)
    return list(session.exec(statement))


def is_large_collection(session: Session, user_id: UUID) -> bool:
    statement = select(Entry.id).where(Entry.user_id == user_id, Entry.quantity > 0)
    return session.exec(statement.offset(MIN_ENTRY_COUNT - 1).limit(1)).first() is not None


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


def insert_lines(session: Session, lines_sql: str, parameters: dict[str, object]) -> None:
    statement = text(f"""
        INSERT INTO binder_snapshot_lines (user_id, {LINE_COLUMNS_SQL})
        SELECT :user_id, {LINE_COLUMNS_SQL} FROM ({lines_sql}) AS lines
    """)
    configure_collection_planner(session)
    session.connection().execute(statement, parameters)


def replace_snapshot(session: Session, user_id: UUID, sync_version: int) -> None:
    # Read before the lines, so that a concurrent import counts as later than them.
    catalogue_version = get_catalogue_version(session)
    delete_snapshot(session, user_id)
    insert_lines(session, COMPUTED_LINES_SQL, {"user_id": user_id})
    session.add(
        BinderSnapshot(
            user_id=user_id, sync_version=sync_version, catalogue_version=catalogue_version
        )
    )


def store_changed_lines(session: Session, snapshot: BinderSnapshot, sync_version: int) -> None:
    card_ids = list_changed_card_ids(session, snapshot)
    if len(card_ids) > MAX_CHANGED_ENTRY_COUNT:
        parameters = {"user_id": snapshot.user_id, "changed_card_ids": card_ids}
        session.connection().execute(DELETE_CHANGED_LINES, parameters)
        insert_lines(session, CHANGED_LINES_SQL, parameters)
        snapshot.sync_version = sync_version


def update_snapshot(session: Session, user_id: UUID) -> None:
    """Do nothing if sharing is off, or if another transaction is updating the snapshot."""
    if not try_lock_active_link(session, user_id):
        return
    # Read before the entries, so that a concurrent push counts as later than the snapshot.
    sync_version = session.exec(select(User.sync_version).where(User.id == user_id)).one()
    if snapshot := find_snapshot(session, user_id):
        store_changed_lines(session, snapshot, sync_version)
    elif is_large_collection(session, user_id):
        replace_snapshot(session, user_id, sync_version)


def commit_snapshot_update(user_id: UUID) -> None:
    with open_session() as session:
        update_snapshot(session, user_id)


def update_all_snapshots() -> None:
    """Run after a feed import."""
    with open_session() as session:
        user_ids = session.exec(select(ShareLink.user_id).where(ShareLink.active)).all()
    for user_id in user_ids:
        commit_snapshot_update(user_id)
