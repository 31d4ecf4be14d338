import { count, lte, sql } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { Mutation, MutationDraft, RowIds } from '../../domain/sync/mutations';
import { packDraft, unpackDraft } from '../../domain/sync/packedDrafts';
import type { TableName } from '../../domain/sync/syncedRows';
import type { Queryable, Transaction } from '../database/database';
import { insertRows } from '../database/insertRows';
import { outbox } from '../database/schema/outbox';

/** A draft with the row ids and the time of its mutation. */
export interface OutboxItem extends RowIds {
  updatedAt: number;
  draft: MutationDraft;
}

export interface OutboxBatch {
  mutations: Mutation[];
  lastSequence: number;
}

/** Queues a mutation with a new id for each of `items`. */
export function appendToOutbox(tx: Transaction, items: readonly OutboxItem[]): Promise<void> {
  return insertRows(tx, {
    table: outbox,
    fieldNames: ['id', 'rowId', 'targetRowId', 'updatedAt', 'draft'],
    rows: items.map(({ rowId, targetRowId, updatedAt, draft }) => [
      uuidV4(),
      rowId,
      targetRowId,
      updatedAt,
      JSON.stringify(packDraft(draft)),
    ]),
  });
}

/** Returns the oldest `limit` mutations, or null when the outbox is empty. */
export async function readOutboxBatch(db: Queryable, limit: number): Promise<OutboxBatch | null> {
  const rows = await db.select().from(outbox).orderBy(outbox.sequence).limit(limit);
  const mutations = rows.map(({ id, rowId, targetRowId, updatedAt, draft }) => ({
    id,
    rowId,
    targetRowId,
    updatedAt,
    ...unpackDraft(draft),
  }));
  const lastRow = rows.at(-1);
  return lastRow ? { mutations, lastSequence: lastRow.sequence } : null;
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
