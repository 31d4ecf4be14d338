import { count, gt } from 'drizzle-orm';
import maxBy from 'lodash-es/maxBy';
import { v4 as uuidV4 } from 'uuid';
import { sumQuantities } from '../../domain/decks/deckLine';
import { formatInteger } from '../../domain/formatting';
import { forEachBatch } from '../../domain/import/batches';
import { mergeRows } from '../../domain/import/mergeRows';
import type { IncludedRow, ProgressCallback } from '../../domain/import/types';
import type { MutationDraft } from '../../domain/sync/mutations';
import { getEntryId } from '../../domain/sync/rowIds';
import { MAX_ENTRY_QUANTITY } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { addCopies, type CopyAddition } from '../collection/entryWrites';
import type { Transaction } from '../database/database';
import { imports, importUndoBatches } from '../database/schema/imports';
import { entries } from '../database/schema/userData';
import { listLocations } from '../locations/locationQueries';
import { commitMutations } from '../sync/commitMutations';
import { runWithDeferredIndexes } from './deferredIndexes';
import type { ImportRecord } from './importHistory';

interface CollectionImport {
  fileName: string;
  fingerprint: string;
  rows: readonly IncludedRow[];
}

// The server rejects an account's rows past these numbers.
const MAX_LOCATION_COUNT = 10_000;
const MAX_ENTRY_COUNT = 1_000_000;

/** Location ids by lower-case name. */
type LocationIds = Map<string, string>;

/** Finds the rows' locations by name, ignoring case, and creates the missing ones. */
async function ensureLocations(
  tx: Transaction,
  rows: readonly IncludedRow[],
): Promise<{ locationIds: LocationIds; undoDrafts: MutationDraft[] }> {
  const locationIds: LocationIds = new Map(
    (await listLocations(tx)).map(({ name, id }) => [name.toLowerCase(), id]),
  );
  const drafts: MutationDraft[] = [];
  for (const { location } of rows) {
    if (location && !locationIds.has(location.name.toLowerCase())) {
      const id = uuidV4();
      locationIds.set(location.name.toLowerCase(), id);
      drafts.push({ type: 'upsert', table: 'locations', key: { id }, fields: location });
    }
  }
  if (locationIds.size > MAX_LOCATION_COUNT) {
    throw new UserError(
      `You can have at most ${formatInteger(MAX_LOCATION_COUNT)} boxes and binders, and this file’s location column names more.`,
    );
  }
  return { locationIds, undoDrafts: await commitMutations(tx, drafts) };
}

function buildAddition(row: IncludedRow, locationIds: LocationIds): CopyAddition {
  const { printing, finish, condition, language, location } = row;
  const locationId = (location && locationIds.get(location.name.toLowerCase())) ?? null;
  return {
    key: { cardId: printing.cardId, finish, condition, language, locationId },
    quantity: row.quantity,
    details: {
      isPrintingCertain: row.isPrintingCertain,
      purchasePriceCents: row.purchasePriceCents ?? undefined,
      purchaseCurrency: row.purchaseCurrency ?? undefined,
      note: row.note ?? undefined,
      addedAt: row.addedAt ?? undefined,
    },
  };
}

/** Names the row that would take an existing entry past the limit, so that the user can skip it. */
async function assertQuantityLimits(
  tx: Transaction,
  rows: readonly IncludedRow[],
  locationIds: LocationIds,
): Promise<void> {
  const maxQuantity = maxBy(rows, row => row.quantity)?.quantity ?? 0;
  const largeEntries = await tx
    .select()
    .from(entries)
    .where(gt(entries.quantity, MAX_ENTRY_QUANTITY - maxQuantity));
  const quantities = new Map(largeEntries.map(entry => [entry.id, entry.quantity]));
  const cardIds = new Set(largeEntries.map(entry => entry.cardId));
  for (const row of rows.filter(({ printing }) => cardIds.has(printing.cardId))) {
    const ownedQuantity = quantities.get(getEntryId(buildAddition(row, locationIds).key)) ?? 0;
    if (ownedQuantity + row.quantity > MAX_ENTRY_QUANTITY) {
      throw new UserError(
        `Line ${row.lineNumber} would give you more than ${formatInteger(MAX_ENTRY_QUANTITY)} copies of ${row.printing.name} in one entry.`,
      );
    }
  }
}

function compareCardIds({ printing: left }: IncludedRow, { printing: right }: IncludedRow): number {
  if (left.cardId === right.cardId) {
    return 0;
  }
  return left.cardId < right.cardId ? -1 : 1;
}

/** Includes deleted entries, as the server's limit does. */
async function countStoredEntries(tx: Transaction): Promise<number> {
  const [row] = await tx.select({ entryCount: count() }).from(entries);
  return row?.entryCount ?? 0;
}

/** Adds the rows to the collection and records the import, so that `undoImport` can reverse it. */
export async function importCollection(
  tx: Transaction,
  { fileName, fingerprint, rows }: CollectionImport,
  onProgress: ProgressCallback,
): Promise<ImportRecord> {
  const [record] = await tx
    .insert(imports)
    .values({ fileName, fingerprint, copyCount: sumQuantities(rows), importedAt: tx.startedAt })
    .returning();
  if (!record) {
    throw new Error('INSERT INTO imports returned no row.');
  }
  const storeUndoBatch = async (drafts: MutationDraft[]): Promise<void> => {
    await tx.insert(importUndoBatches).values({ importId: record.id, drafts });
  };

  const { locationIds, undoDrafts } = await ensureLocations(tx, rows);
  await storeUndoBatch(undoDrafts);
  // In the order of the printing indexes, each batch touches few of their pages.
  const mergedRows = mergeRows(rows).sort(compareCardIds);
  await assertQuantityLimits(tx, mergedRows, locationIds);
  const writeEntries = (): Promise<void> =>
    forEachBatch(mergedRows, onProgress, async batch => {
      const additions = batch.map(row => buildAddition(row, locationIds));
      await storeUndoBatch(await addCopies(tx, additions));
    });
  // Rebuilding an index also processes the existing entries, so it pays only for a larger import.
  const isBulkLoad = mergedRows.length > (await countStoredEntries(tx));
  await (isBulkLoad ? runWithDeferredIndexes(tx, writeEntries) : writeEntries());

  if ((await countStoredEntries(tx)) > MAX_ENTRY_COUNT) {
    throw new UserError(
      `An account holds at most ${formatInteger(MAX_ENTRY_COUNT)} entries, and this file would take yours past that.`,
    );
  }
  return record;
}
