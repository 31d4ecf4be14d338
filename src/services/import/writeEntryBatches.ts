import { sql } from 'drizzle-orm';
import { forEachBatch, scaleProgress } from '../../domain/import/batches';
import type { ProgressCallback } from '../../domain/import/types';
import { getCollectionTotals } from '../collection/collectionQueries';
import type { Transaction } from '../database/database';

/** The batches' share of the duration of a write with deferred work. */
const BATCH_PROGRESS_FRACTION = 0.8;

type SchemaObject = [type: string, name: string, definition: string];

/** Returns what keeps `owned_entries` and the totals current, and the outbox's unordered index. */
function listDeferrableObjects(tx: Transaction): Promise<SchemaObject[]> {
  return tx.values(sql`
    SELECT type, name, sql FROM sqlite_schema
    WHERE (type = 'trigger' AND tbl_name IN ('entries', 'owned_entries'))
      OR (type = 'index' AND tbl_name = 'owned_entries')
      OR name = 'outbox_by_row'
    ORDER BY rowid`);
}

async function rebuildOwnedEntries(tx: Transaction): Promise<void> {
  await tx.run(sql`DELETE FROM owned_entries`);
  await tx.run(sql`INSERT INTO owned_entries SELECT * FROM derived_entries`);
  await tx.run(sql`DELETE FROM location_totals`);
  await tx.run(sql`
    INSERT INTO location_totals
    SELECT coalesce(location_id, ''), count(*), sum(quantity),
      sum(iif(unit_price_cents IS NULL, quantity, 0)), sum(line_value_cents)
    FROM owned_entries GROUP BY location_id`);
}

/**
 * Calls `writeBatch` on slices of `items`, each of which changes about one entry. `writeBatch` must
 * not read `owned_entries`: a write as large as the collection runs without its indexes and triggers,
 * because rebuilding the table afterwards is several times faster. A rollback of `tx` restores them.
 */
export async function writeEntryBatches<Item>(
  tx: Transaction,
  items: readonly Item[],
  onProgress: ProgressCallback,
  writeBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  if (items.length < (await getCollectionTotals(tx)).entryCount) {
    return forEachBatch(items, onProgress, writeBatch);
  }
  const deferredObjects = await listDeferrableObjects(tx);
  for (const [type, name] of deferredObjects) {
    await tx.run(sql`DROP ${sql.raw(type)} ${sql.identifier(name)}`);
  }
  await forEachBatch(items, scaleProgress(onProgress, 0, BATCH_PROGRESS_FRACTION), writeBatch);
  await rebuildOwnedEntries(tx);
  for (const [, , definition] of deferredObjects) {
    await tx.run(sql.raw(definition));
  }
  await onProgress(1);
}
