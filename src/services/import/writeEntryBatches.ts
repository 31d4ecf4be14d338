import { sql } from 'drizzle-orm';
import { forEachBatch, scaleProgress } from '../../domain/import/batches';
import type { ProgressCallback } from '../../domain/import/types';
import { getCollectionTotals } from '../collection/collectionQueries';
import type { Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';

/** Indexes that an import fills in random order and that no write of an entry reads. */
const DEFERRED_INDEX_NAMES = [
  'owned_entries_by_card',
  'owned_entries_by_value',
  'owned_entries_by_name',
  'owned_entries_by_date',
  'owned_entries_by_set',
  'outbox_by_row',
];

/** The triggers that add rows to `owned_entries`. */
const DEFERRED_TRIGGER_NAMES = ['entry_inserted', 'entry_restored'];

/** The batches' share of the duration of a write with deferred work. */
const BATCH_PROGRESS_FRACTION = 0.8;

/** Does the work of the deferred triggers for all entries at once. */
async function completeOwnedEntries(tx: Transaction): Promise<void> {
  await tx.run(sql`
    INSERT INTO owned_entries
    SELECT * FROM derived_entries WHERE entry_id NOT IN (SELECT entry_id FROM owned_entries)`);
  await tx.run(sql`DELETE FROM location_totals`);
  await tx.run(sql`
    INSERT INTO location_totals
    SELECT coalesce(location_id, ''), count(*), sum(quantity),
      sum(iif(unit_price_cents IS NULL, quantity, 0)), sum(line_value_cents)
    FROM owned_entries GROUP BY location_id`);
}

/**
 * Calls `writeBatch` on slices of `items`, each of which changes about one entry. `writeBatch` must
 * not read `owned_entries`: a write as large as the collection runs without the indexes and triggers
 * above, because one pass afterwards is several times faster. A rollback of `tx` restores them.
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
  const deferredObjects = await tx.values<[type: string, name: string, definition: string]>(sql`
    SELECT type, name, sql FROM sqlite_schema
    WHERE ${buildInListSql(sql`name`, [...DEFERRED_INDEX_NAMES, ...DEFERRED_TRIGGER_NAMES])}`);
  for (const [type, name] of deferredObjects) {
    await tx.run(sql`DROP ${sql.raw(type)} ${sql.identifier(name)}`);
  }
  await forEachBatch(items, scaleProgress(onProgress, 0, BATCH_PROGRESS_FRACTION), writeBatch);
  await completeOwnedEntries(tx);
  for (const [, , definition] of deferredObjects) {
    await tx.run(sql.raw(definition));
  }
  await onProgress(1);
}
