import { getTableColumns, sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import snakeCase from 'lodash-es/snakeCase';
import type { SyncedRow, TableName } from '../../domain/sync/syncedRows';
import type { Queryable, Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import {
  deckCards,
  decks,
  entries,
  locations,
  settings,
  wantedItems,
} from '../database/schema/userData';

const TABLES = { entries, locations, decks, deckCards, wantedItems, settings };

/** Bounds the size of one JSON parameter. */
export const ROWS_PER_STATEMENT = 2000;

export async function readRows(
  db: Queryable,
  tableName: TableName,
  ids: readonly string[],
): Promise<SyncedRow[]> {
  const table = TABLES[tableName];
  return db.select().from(table).where(buildInListSql(table.id, ids));
}

/** Inserts or updates `rows`. A row that is already identical is not written and fires no trigger. */
export async function writeRows(
  tx: Transaction,
  tableName: TableName,
  rows: readonly SyncedRow[],
): Promise<void> {
  const table = TABLES[tableName];
  const fieldNames = Object.keys(getTableColumns(table)) as (keyof SyncedRow)[];
  const updatedNames = fieldNames.filter(name => name !== 'id').map(snakeCase);
  const columns = sql.raw(fieldNames.map(snakeCase).join(', '));
  const values = sql.raw(fieldNames.map((_name, index) => `value ->> ${index}`).join(', '));
  const oldValues = sql.raw(updatedNames.join(', '));
  const newValues = sql.raw(updatedNames.map(name => `excluded.${name}`).join(', '));
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const tuples = batch.map(row => fieldNames.map(name => row[name]));
    // `json_each` would serialize `value` again for each field, so it is materialized once.
    // SQLite's grammar needs a WHERE clause between SELECT and ON CONFLICT.
    await tx.run(sql`
      WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(tuples)}))
      INSERT INTO ${table} (${columns})
      SELECT ${values} FROM batch WHERE true
      ON CONFLICT (id) DO UPDATE SET (${oldValues}) = (${newValues})
      WHERE (${oldValues}) IS NOT (${newValues})`);
  }
}

export async function deleteRows(
  tx: Transaction,
  tableName: TableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    const table = TABLES[tableName];
    await tx.delete(table).where(buildInListSql(table.id, ids));
  }
}
