import { sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import snakeCase from 'lodash-es/snakeCase';
import { buildRowUpsert } from '../../domain/sync/rowUpsert';
import { TABLE_NAMES, type SyncedRow, type TableName } from '../../domain/sync/syncedRows';
import type { Transaction } from '../database/database';
import { outbox } from '../database/schema/outbox';
import { writeStoredValue } from '../database/storedValues';
import { appendToOutbox, type OutboxItem } from './outbox';
import { readRows } from './syncedTables';
import { KNOWN_VERSION, SYNC_CURSOR } from './syncValues';

const ROWS_PER_READ = 2000;

/** It keeps the row's own `updatedAt`, so a later edit from another device still wins. */
function buildUpload(tableName: TableName, row: SyncedRow): OutboxItem {
  return {
    rowId: row.id,
    targetRowId: null,
    updatedAt: row.updatedAt,
    draft: buildRowUpsert(tableName, row),
  };
}

/**
 * Queues every local row, tombstones included, for a server that may lack any of them, and restarts
 * the pull. The uploads follow the pending mutations, whose effect the rows already include.
 */
export async function queueFullUpload(tx: Transaction): Promise<void> {
  // The uploads replace the pending upserts, which the server would reject for a row that it lacks.
  await tx.delete(outbox).where(sql`${outbox.draft} ->> 'type' = 'upsert'`);
  for (const tableName of TABLE_NAMES) {
    const table = sql.identifier(snakeCase(tableName));
    const rowIds = (await tx.values<[string]>(sql`SELECT id FROM ${table}`)).flat();
    for (const batchIds of chunk(rowIds, ROWS_PER_READ)) {
      const rows = await readRows(tx, tableName, batchIds);
      await appendToOutbox(
        tx,
        rows.map(row => buildUpload(tableName, row)),
      );
    }
  }
  await writeStoredValue(tx, KNOWN_VERSION, 0);
  await writeStoredValue(tx, SYNC_CURSOR, 0);
}
