"""Applies a batch of mutations in memory and writes the changed rows in bulk."""

from collections.abc import Sequence
from functools import cached_property
from uuid import UUID

from sqlmodel import Session, col, select, update

from ninepocket.auth.models import User
from ninepocket.auth.sessions import AccountDeletedError
from ninepocket.clock import get_current_time, to_epoch_milliseconds
from ninepocket.sync.models import PastVersion
from ninepocket.sync.mutations import InvalidMutation, Mutation
from ninepocket.sync.notifications import notify_after_commit
from ninepocket.sync.rows import ID_PATTERN, Row, TableName
from ninepocket.sync.rules import Outcome, apply_mutation
from ninepocket.sync.schemas import MutationResult, PushResponse, SyncedRows
from ninepocket.sync.tables import TABLES, SyncedTable, read_results, record_results


class WorkingSet:
    """The rows of one table that a batch names."""

    def __init__(self, session: Session, user_id: UUID, table: SyncedTable, ids: set[str]) -> None:
        self.session = session
        self.user_id = user_id
        self.table = table
        self.rows = {row.id: row for row in table.read_by_id(session, user_id, ids)}
        self.changed_rows: dict[str, Row] = {}
        self.initial_size = len(self.rows)

    @cached_property
    def capacity(self) -> int:
        """The size to which `rows` may grow. Only a batch that creates a row pays for the count."""
        stored_count = self.table.count_rows(self.session, self.user_id)
        return self.table.max_row_count - stored_count + self.initial_size

    def apply(self, mutation: Mutation, current_time: int) -> Outcome:
        outcome = apply_mutation(mutation, self.rows, current_time)
        new_count = sum(row.id not in self.rows for row in outcome.changed_rows)
        if new_count and len(self.rows) + new_count > self.capacity:
            return Outcome("rejected", "rowLimit")
        for row in outcome.changed_rows:
            self.rows[row.id] = self.changed_rows[row.id] = row
        return outcome


def list_named_ids(
    mutations: Sequence[Mutation | InvalidMutation], table_name: TableName
) -> set[str]:
    """An invalid mutation counts too: its device has to restore the rows that it changed."""
    return {
        row_id
        for mutation in mutations
        if mutation.table == table_name
        for row_id in (mutation.row_id, mutation.target_row_id)
        if isinstance(row_id, str) and ID_PATTERN.fullmatch(row_id)
    }


def lock_account(session: Session, user_id: UUID) -> int:
    """Serialize the user's writes until the transaction ends, and return the current version."""
    statement = select(User.sync_version).where(User.id == user_id).with_for_update(key_share=True)
    version = session.exec(statement).first()
    if version is None:
        raise AccountDeletedError
    return version


def write_changes(
    session: Session,
    user_id: UUID,
    changes: Sequence[tuple[SyncedTable, list[Row]]],
    previous_version: int,
) -> int:
    """Write `changes` under the account's lock, and return the account's new version."""
    if not changes:
        return previous_version
    # Microseconds, so that versions still grow after a backup is restored.
    version = max(previous_version, to_epoch_milliseconds(get_current_time()) * 1000)
    for table, rows in changes:
        table.write(session, user_id, rows, version)
        version += len(rows)
    session.add(PastVersion(user_id=user_id, version=previous_version))
    session.exec(update(User).where(col(User.id) == user_id).values(sync_version=version))
    notify_after_commit(session, user_id)
    return version


def push_mutations(
    session: Session, user_id: UUID, mutations: Sequence[Mutation | InvalidMutation]
) -> PushResponse:
    """Apply each mutation at most once, in order."""
    previous_version = lock_account(session, user_id)
    current_time = to_epoch_milliseconds(get_current_time())
    mutation_ids = [mutation.id for mutation in mutations]
    results = {result.id: result for result in read_results(session, user_id, mutation_ids)}
    working_sets = {
        name: WorkingSet(session, user_id, table, list_named_ids(mutations, name))
        for name, table in TABLES.items()
    }

    new_results = []
    for mutation in mutations:
        if mutation.id in results:
            continue
        if isinstance(mutation, InvalidMutation):
            outcome = Outcome("rejected", "invalid")
        else:
            outcome = working_sets[mutation.table].apply(mutation, current_time)
        result = MutationResult(id=mutation.id, status=outcome.status, reason=outcome.reason)
        results[mutation.id] = result
        new_results.append(result)

    record_results(session, user_id, new_results)
    changes = [
        (working_set.table, list(working_set.changed_rows.values()))
        for working_set in working_sets.values()
        if working_set.changed_rows
    ]
    version = write_changes(session, user_id, changes, previous_version)
    rows = {name: list(working_set.rows.values()) for name, working_set in working_sets.items()}
    return PushResponse(
        results=[results[mutation_id] for mutation_id in mutation_ids],
        rows=SyncedRows.model_validate(rows),
        previous_version=previous_version,
        version=version,
        server_time=current_time,
    )
