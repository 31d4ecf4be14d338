import { getTableName, type Table } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import flatten from 'lodash-es/flatten';
import snakeCase from 'lodash-es/snakeCase';
import type { SqlValue } from '../../platform/sqlDriver';
import type { Transaction } from './database';

/** SQLite accepts 32,766 parameters in a statement, which allows 16 columns. */
const ROWS_PER_STATEMENT = 2000;

interface Insertion {
  table: Table;
  fieldNames: readonly string[];
  /** The values of each row, in the order of `fieldNames`. */
  rows: readonly SqlValue[][];
  conflictClause?: string;
}

/** Inserts many rows. Drizzle's `insert` builds several objects for each value, which is slower. */
export async function insertRows(
  tx: Transaction,
  { table, fieldNames, rows, conflictClause = '' }: Insertion,
): Promise<void> {
  const target = `"${getTableName(table)}" (${fieldNames.map(snakeCase).join()})`;
  const placeholders = `(${fieldNames.map(() => '?').join()})`;
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await tx.execute(
      `INSERT INTO ${target} VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      flatten(batch),
    );
  }
}
