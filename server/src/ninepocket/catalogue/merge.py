"""Merges the staged tables into the catalogue. Only changed rows are written; none is deleted."""

from collections.abc import Sequence

from psycopg import Cursor, sql

from ninepocket.catalogue.feed_mapping import PrintingRow, SetRow
from ninepocket.catalogue.staging import CARD_COLUMNS

PRICE_COLUMNS = ("nonfoil_cents", "foil_cents", "etched_cents")
PRINTING_DATA_COLUMNS = tuple(name for name in PrintingRow._fields if name not in PRICE_COLUMNS)

UPDATE_CHANGED_ROWS = sql.SQL("""
    UPDATE {table} AS stored SET ({columns}, {version_column}) = ({staged_columns}, %(version)s)
    FROM {staged_table} AS staged
    WHERE staged.{id_column} = stored.{id_column}
        AND ({stored_columns}) IS DISTINCT FROM ({staged_columns})
""")

INSERT_NEW_ROWS = sql.SQL("""
    INSERT INTO {table} ({columns}, version)
    SELECT {columns}, %(version)s FROM {staged_table} AS staged
    WHERE NOT EXISTS (SELECT FROM {table} AS stored WHERE stored.{id_column} = staged.{id_column})
    ORDER BY {order_columns}
""")

UPDATE_CARD_COUNTS = """
    UPDATE sets SET card_count = counts.card_count, version = %(version)s
    FROM (
        SELECT set_code, count(printing_key) AS card_count
        FROM sets LEFT JOIN printings USING (set_code) GROUP BY set_code
    ) AS counts
    WHERE counts.set_code = sets.set_code AND counts.card_count <> sets.card_count
"""


def merge_staged_tables(cursor: Cursor, version: int) -> None:
    update_changed_rows(cursor, "sets", "set_code", SetRow._fields, version)
    insert_new_rows(cursor, "sets", "set_code", SetRow._fields, version, ["set_code"])

    update_changed_rows(cursor, "cards", "oracle_id", CARD_COLUMNS, version)
    insert_new_rows(cursor, "cards", "oracle_id", CARD_COLUMNS, version, ["normalized_name"])
    # Every search scans the index's pending list until it is merged.
    cursor.execute("SELECT gin_clean_pending_list('ix_cards_search_text')")

    update_changed_rows(cursor, "printings", "card_id", PRINTING_DATA_COLUMNS, version)
    update_changed_rows(cursor, "printings", "card_id", PRICE_COLUMNS, version, "price_version")
    # Keys in set order put similar rows on one download page, which compresses better.
    key_order = ["set_code", "collector_sort_key"]
    insert_new_rows(cursor, "printings", "card_id", PrintingRow._fields, version, key_order)

    cursor.execute("ANALYZE sets, cards, printings")
    cursor.execute(UPDATE_CARD_COUNTS, {"version": version})


def update_changed_rows(
    cursor: Cursor,
    table_name: str,
    id_column: str,
    columns: Sequence[str],
    version: int,
    version_column: str = "version",
) -> None:
    statement = UPDATE_CHANGED_ROWS.format(
        table=sql.Identifier(table_name),
        staged_table=sql.Identifier(f"staged_{table_name}"),
        id_column=sql.Identifier(id_column),
        version_column=sql.Identifier(version_column),
        columns=join_columns(columns),
        stored_columns=join_columns(columns, "stored"),
        staged_columns=join_columns(columns, "staged"),
    )
    cursor.execute(statement, {"version": version})


def insert_new_rows(
    cursor: Cursor,
    table_name: str,
    id_column: str,
    columns: Sequence[str],
    version: int,
    order_columns: Sequence[str],
) -> None:
    statement = INSERT_NEW_ROWS.format(
        table=sql.Identifier(table_name),
        staged_table=sql.Identifier(f"staged_{table_name}"),
        id_column=sql.Identifier(id_column),
        columns=join_columns(columns),
        order_columns=join_columns(order_columns),
    )
    cursor.execute(statement, {"version": version})


def join_columns(columns: Sequence[str], *qualifiers: str) -> sql.Composed:
    return sql.SQL(", ").join(sql.Identifier(*qualifiers, column) for column in columns)
