import { v4 as uuidV4 } from 'uuid';
import { sumQuantities } from '../../domain/decks/deckLine';
import { formatInteger } from '../../domain/formatting';
import { mergeRows } from '../../domain/import/mergeRows';
import type { IncludedRow, ProgressCallback } from '../../domain/import/types';
import type { MutationDraft } from '../../domain/sync/mutations';
import { packDraft } from '../../domain/sync/packedDrafts';
import type { EntryKey } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { addCopies, type CopyAddition } from '../collection/entryWrites';
import type { Transaction } from '../database/database';
import { imports, importUndoBatches } from '../database/schema/imports';
import { listLocations } from '../locations/locationQueries';
import { commitMutations } from '../sync/commitMutations';
import { assertEntryCountLimit, assertQuantityLimits } from './entryLimits';
import type { ImportRecord } from './importHistory';
import { writeEntryBatches } from './writeEntryBatches';

interface CollectionImport {
  fileName: string;
  fingerprint: string;
  rows: readonly IncludedRow[];
}

/** The server rejects an account's locations past this number. */
const MAX_LOCATION_COUNT = 10_000;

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
      `You can have at most ${formatInteger(MAX_LOCATION_COUNT)} boxes and binders, and this file's location column names more.`,
    );
  }
  return { locationIds, undoDrafts: await commitMutations(tx, drafts) };
}

function buildRowKey(row: IncludedRow, locationIds: LocationIds): EntryKey {
  const { printing, finish, condition, language, location } = row;
  const locationId = (location && locationIds.get(location.name.toLowerCase())) ?? null;
  return { cardId: printing.cardId, finish, condition, language, locationId };
}

function buildAddition(row: IncludedRow, key: EntryKey): CopyAddition {
  return {
    key,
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

function compareCardIds({ printing: left }: IncludedRow, { printing: right }: IncludedRow): number {
  if (left.cardId === right.cardId) {
    return 0;
  }
  return left.cardId < right.cardId ? -1 : 1;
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
    await tx
      .insert(importUndoBatches)
      .values({ importId: record.id, drafts: drafts.map(packDraft) });
  };

  const { locationIds, undoDrafts } = await ensureLocations(tx, rows);
  await storeUndoBatch(undoDrafts);
  // In the order of the printing indexes, each batch touches few of their pages.
  const mergedRows = mergeRows(rows).sort(compareCardIds);
  const getKey = (row: IncludedRow): EntryKey => buildRowKey(row, locationIds);
  await assertEntryCountLimit(tx, mergedRows, getKey);
  await assertQuantityLimits(tx, mergedRows, getKey);
  await writeEntryBatches(tx, mergedRows, onProgress, async batch => {
    const additions = batch.map(row => buildAddition(row, getKey(row)));
    await storeUndoBatch(await addCopies(tx, additions));
  });
  return record;
}
