import { getTableColumns } from 'drizzle-orm';
import snakeCase from 'lodash-es/snakeCase';
import type { SyncedRow, TableName } from '../../domain/sync/syncedRows';
import type { SqlValue } from '../../platform/sqlDriver';
import type { Queryable, Transaction } from '../database/database';
import { insertRows } from '../database/insertRows';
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

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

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
  const fieldNames = Object.keys(getTableColumns(table));
  const updatedNames = fieldNames.filter(name => name !== 'id').map(snakeCase);
  const oldValues = updatedNames.join();
  const newValues = updatedNames.map(name => `excluded.${name}`).join();
  await insertRows(tx, {
    table,
    fieldNames,
    rows: rows.map(row => fieldNames.map(name => toSqlValue(row[name as keyof SyncedRow]))),
    conflictClause: `ON CONFLICT (id) DO UPDATE SET (${oldValues}) = (${newValues})
      WHERE (${oldValues}) IS NOT (${newValues})`,
  });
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
