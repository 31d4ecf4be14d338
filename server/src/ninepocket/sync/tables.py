"""Bulk SQL on the synced tables. Rows travel as one JSON value in each direction."""

from collections.abc import Collection
from types import GenericAlias
from typing import cast
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from ninepocket.sync import models, rows
from ninepocket.sync.rows import Row, TableName
from ninepocket.sync.schemas import MutationResult

RESULTS_ADAPTER = TypeAdapter(list[MutationResult])


def format_uuid_array(ids: Collection[str]) -> str:
    return "{" + ",".join(ids) + "}"


def build_id_lookup(table_name: str) -> str:
    """Return a FROM clause that yields the user's rows with `:ids` as `found`.

    LIMIT forces one primary key probe an id. Otherwise the planner, whose statistics do not know
    a user in the middle of a first import, scans all of that user's rows for every batch.
    """
    return f"""unnest(CAST(:ids AS uuid[])) AS requested(id), LATERAL (
        SELECT * FROM {table_name} WHERE user_id = :user_id AND id = requested.id LIMIT 1
    ) AS found"""


def select_json(session: Session, source: str, parameters: dict[str, object]) -> str:
    statement = text(f"SELECT coalesce(json_agg(found), '[]')::text FROM {source}")
    return str(session.connection().scalar(statement, parameters))


class SyncedTable:
    def __init__(
        self,
        model: type[models.SyncedModel],
        row_type: type[Row],
        max_row_count: int,
    ) -> None:
        self.name = str(model.__tablename__)
        self.adapter = TypeAdapter(cast(type[list[Row]], GenericAlias(list, row_type)))
        # For each account, tombstones included.
        self.max_row_count = max_row_count
        self.data_columns = [
            name for name in model.model_fields if name not in ("user_id", "id", "version")
        ]

    def read_by_id(self, session: Session, user_id: UUID, ids: Collection[str]) -> list[Row]:
        if not ids:
            return []
        parameters: dict[str, object] = {"user_id": user_id, "ids": format_uuid_array(ids)}
        document = select_json(session, build_id_lookup(self.name), parameters)
        return self.adapter.validate_json(document)

    def read_by_version(self, session: Session, user_id: UUID, since: int, until: int) -> list[Row]:
        source = f"""{self.name} AS found
            WHERE user_id = :user_id AND version > :since AND version <= :until"""
        parameters = {"user_id": user_id, "since": since, "until": until}
        return self.adapter.validate_json(select_json(session, source, parameters))

    def count_rows(self, session: Session, user_id: UUID) -> int:
        statement = text(f"SELECT count(*) FROM {self.name} WHERE user_id = :user_id")
        return int(session.connection().execute(statement, {"user_id": user_id}).scalar_one())

    def write(self, session: Session, user_id: UUID, changed: list[Row], version: int) -> None:
        """Upsert `changed`, with consecutive versions that start at `version` + 1."""
        columns = ", ".join(self.data_columns)
        new_values = ", ".join(f"excluded.{name}" for name in self.data_columns)
        statement = text(f"""
            INSERT INTO {self.name} (user_id, id, version, {columns})
            SELECT :user_id, id, :version + ordinality, {columns}
            FROM json_populate_recordset(NULL::{self.name}, CAST(:rows AS json)) WITH ORDINALITY
            ON CONFLICT (user_id, id)
            DO UPDATE SET (version, {columns}) = (excluded.version, {new_values})""")
        document = self.adapter.dump_json(changed, by_alias=False).decode()
        parameters = {"user_id": user_id, "version": version, "rows": document}
        session.connection().execute(statement, parameters)


TABLES: dict[TableName, SyncedTable] = {
    "settings": SyncedTable(models.UserSettings, rows.SettingsRow, 1),
    "locations": SyncedTable(models.Location, rows.LocationRow, 10_000),
    "entries": SyncedTable(models.Entry, rows.EntryRow, 1_000_000),
    "decks": SyncedTable(models.Deck, rows.DeckRow, 10_000),
    "deckCards": SyncedTable(models.DeckCard, rows.DeckCardRow, 500_000),
    "wantedItems": SyncedTable(models.WantedItem, rows.WantedItemRow, 250_000),
}


def find_page_end(session: Session, user_id: UUID, since: int, page_size: int) -> int | None:
    """Return the version of row number `page_size` after `since`, or None if there are fewer."""
    versions = " UNION ALL ".join(
        f"""(SELECT version FROM {table.name} WHERE user_id = :user_id AND version > :since
            ORDER BY version LIMIT :page_size)"""
        for table in TABLES.values()
    )
    statement = text(f"{versions} ORDER BY version OFFSET :page_size - 1 LIMIT 1")
    parameters = {"user_id": user_id, "since": since, "page_size": page_size}
    page_end: int | None = session.connection().scalar(statement, parameters)
    return page_end


def read_results(session: Session, user_id: UUID, ids: Collection[str]) -> list[MutationResult]:
    parameters: dict[str, object] = {"user_id": user_id, "ids": format_uuid_array(ids)}
    document = select_json(session, build_id_lookup("mutation_records"), parameters)
    return RESULTS_ADAPTER.validate_json(document)


def record_results(session: Session, user_id: UUID, results: list[MutationResult]) -> None:
    statement = text("""
        INSERT INTO mutation_records (user_id, id, status, reason)
        SELECT :user_id, id, status, reason
        FROM json_populate_recordset(NULL::mutation_records, CAST(:results AS json))""")
    document = RESULTS_ADAPTER.dump_json(results).decode()
    session.connection().execute(statement, {"user_id": user_id, "results": document})
