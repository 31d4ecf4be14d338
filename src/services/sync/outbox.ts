import { count, lte, sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import type { Mutation } from '../../domain/sync/mutations';
import type { TableName } from '../../domain/sync/syncedRows';
import type { Queryable, Transaction } from '../database/database';
import { outbox } from '../database/schema/outbox';
import { ROWS_PER_STATEMENT } from './syncedTables';

export interface OutboxBatch {
  mutations: Mutation[];
  lastSequence: number;
}

export async function appendToOutbox(tx: Transaction, mutations: Mutation[]): Promise<void> {
  for (const batch of chunk(mutations, ROWS_PER_STATEMENT)) {
    await tx.run(sql`
      WITH batch AS MATERIALIZED (SELECT value FROM json_each(${JSON.stringify(batch)}))
      INSERT INTO ${outbox} (row_id, target_row_id, mutation)
      SELECT value ->> 'rowId', value ->> 'targetRowId', value FROM batch`);
  }
}

/** Returns the oldest `limit` mutations, or null when the outbox is empty. */
export async function readOutboxBatch(db: Queryable, limit: number): Promise<OutboxBatch | null> {
  const rows = await db
    .select({ sequence: outbox.sequence, mutation: outbox.mutation })
    .from(outbox)
    .orderBy(outbox.sequence)
    .limit(limit);
  const lastRow = rows.at(-1);
  return lastRow
    ? { mutations: rows.map(row => row.mutation), lastSequence: lastRow.sequence }
    : null;
}

export async function removeOutboxBatch(tx: Transaction, batch: OutboxBatch): Promise<void> {
  await tx.delete(outbox).where(lte(outbox.sequence, batch.lastSequence));
}

/** Returns the number of edits that the server has not acknowledged. */
export async function countPendingMutations(db: Queryable): Promise<number> {
  const [row] = await db.select({ pendingCount: count() }).from(outbox);
  return row?.pendingCount ?? 0;
}

/** Returns those of `rowIds` that a mutation in the outbox names as its source or target. */
export async function findPendingRowIds(db: Queryable, rowIds: string[]): Promise<Set<string>> {
  const rows = await db.values<[string]>(sql`
    SELECT value FROM json_each(${JSON.stringify(rowIds)})
    WHERE EXISTS (SELECT 1 FROM ${outbox} WHERE row_id = value)
       OR EXISTS (SELECT 1 FROM ${outbox} WHERE target_row_id = value)`);
  return new Set(rows.map(([rowId]) => rowId));
}

/** Returns the distinct ids of the rows of `tableName` that `mutations` name. */
export function listNamedRowIds(
  mutations: readonly Pick<Mutation, 'table' | 'rowId' | 'targetRowId'>[],
  tableName: TableName,
): string[] {
  const rowIds = new Set<string>();
  for (const { table, rowId, targetRowId } of mutations) {
    if (table === tableName) {
      rowIds.add(rowId).add(targetRowId ?? rowId);
    }
  }
  return [...rowIds];
}
