import type { Mutation } from '../../domain/sync/mutations';
import { TABLE_NAMES } from '../../domain/sync/syncedRows';
import type { ApiSchemas } from '../api/apiClient';
import type { Transaction } from '../database/database';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { findPendingRowIds, listNamedRowIds, removeOutboxBatch, type OutboxBatch } from './outbox';
import { recordRejections } from './rejectedEdits';
import { deleteRows, writeRows } from './syncedTables';
import { CLOCK_OFFSET, SYNC_CURSOR } from './syncValues';

/** The device times between which the server read its clock. */
interface RequestInterval {
  sentAt: number;
  receivedAt: number;
}

/**
 * Writes `rows`, and deletes the rows that `acknowledged` names and the server does not have.
 * A row with a pending mutation is skipped: the response to that mutation will carry it.
 */
async function storeRows(
  tx: Transaction,
  rows: ApiSchemas['SyncedRows'],
  acknowledged: readonly Mutation[],
): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    const tableRows = rows[tableName];
    const receivedIds = new Set(tableRows.map(row => row.id));
    const absentIds = listNamedRowIds(acknowledged, tableName).filter(id => !receivedIds.has(id));
    if (receivedIds.size + absentIds.length > 0) {
      const pendingIds = await findPendingRowIds(tx, [...receivedIds, ...absentIds]);
      await writeRows(
        tx,
        tableName,
        tableRows.filter(row => !pendingIds.has(row.id)),
      );
      await deleteRows(
        tx,
        tableName,
        absentIds.filter(id => !pendingIds.has(id)),
      );
    }
  }
}

export async function storePushResponse(
  tx: Transaction,
  batch: OutboxBatch,
  response: ApiSchemas['PushResponse'],
): Promise<void> {
  await removeOutboxBatch(tx, batch);
  await recordRejections(tx, batch.mutations, response.results);
  await storeRows(tx, response.rows, batch.mutations);
  // With no other write in between, the response holds every new version: no need to pull them.
  if ((await readStoredValue(tx, SYNC_CURSOR)) === response.previousVersion) {
    await writeStoredValue(tx, SYNC_CURSOR, response.version);
  }
}

export async function storePullResponse(
  tx: Transaction,
  response: ApiSchemas['PullResponse'],
): Promise<void> {
  await storeRows(tx, response.rows, []);
  await writeStoredValue(tx, SYNC_CURSOR, response.cursor);
}

/**
 * Corrects the offset only as far as the response proves it wrong, so that a slow response or a
 * suspended app does not distort an accurate offset.
 */
export async function updateClockOffset(
  tx: Transaction,
  serverTime: number,
  { sentAt, receivedAt }: RequestInterval,
): Promise<void> {
  const offset = await readStoredValue(tx, CLOCK_OFFSET);
  const correctedOffset = Math.max(serverTime - receivedAt, Math.min(offset, serverTime - sentAt));
  if (correctedOffset !== offset) {
    await writeStoredValue(tx, CLOCK_OFFSET, correctedOffset);
  }
}
