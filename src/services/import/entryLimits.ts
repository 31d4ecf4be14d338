import { count, gt, sql } from 'drizzle-orm';
import chunk from 'lodash-es/chunk';
import maxBy from 'lodash-es/maxBy';
import { formatInteger } from '../../domain/formatting';
import type { IncludedRow } from '../../domain/import/types';
import { getEntryId } from '../../domain/sync/rowIds';
import { MAX_ENTRY_QUANTITY, type EntryKey } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import type { Queryable } from '../database/database';
import { entries } from '../database/schema/userData';

/** The server rejects an account's entries past this number, which includes deleted ones. */
const MAX_ENTRY_COUNT = 1_000_000;
const KEYS_PER_QUERY = 2000;

type EntryKeyGetter = (row: IncludedRow) => EntryKey;

/** Compares the key columns, because deriving an id for each key is many times slower. */
async function countNewEntries(db: Queryable, keys: EntryKey[]): Promise<number> {
  const tuples = keys.map(key => [
    key.cardId,
    key.finish,
    key.condition,
    key.language,
    key.locationId,
  ]);
  const [[newCount] = [0]] = await db.values<[number]>(sql`
    SELECT count(*) FROM json_each(${JSON.stringify(tuples)})
    WHERE NOT EXISTS (
      SELECT 1 FROM ${entries}
      WHERE card_id = value ->> 0 AND finish = value ->> 1 AND condition = value ->> 2
        AND language = value ->> 3 AND location_id IS value ->> 4
    )`);
  return newCount;
}

/** Throws a `UserError` when `rows`, whose keys are distinct, add more entries than fit. */
export async function assertEntryCountLimit(
  db: Queryable,
  rows: readonly IncludedRow[],
  getKey: EntryKeyGetter,
): Promise<void> {
  const [stored] = await db.select({ entryCount: count() }).from(entries);
  let entryCount = stored?.entryCount ?? 0;
  if (entryCount + rows.length <= MAX_ENTRY_COUNT) {
    return;
  }
  for (const batch of chunk(rows, KEYS_PER_QUERY)) {
    entryCount += await countNewEntries(db, batch.map(getKey));
    if (entryCount > MAX_ENTRY_COUNT) {
      throw new UserError(
        `An account holds at most ${formatInteger(MAX_ENTRY_COUNT)} entries, and this file would take yours past that.`,
      );
    }
  }
}

/** Names the row that would take an existing entry past the limit, so that the user can skip it. */
export async function assertQuantityLimits(
  db: Queryable,
  rows: readonly IncludedRow[],
  getKey: EntryKeyGetter,
): Promise<void> {
  const maxQuantity = maxBy(rows, row => row.quantity)?.quantity ?? 0;
  const largeEntries = await db
    .select()
    .from(entries)
    .where(gt(entries.quantity, MAX_ENTRY_QUANTITY - maxQuantity));
  const quantities = new Map(largeEntries.map(entry => [entry.id, entry.quantity]));
  const cardIds = new Set(largeEntries.map(entry => entry.cardId));
  for (const row of rows.filter(({ printing }) => cardIds.has(printing.cardId))) {
    const ownedQuantity = quantities.get(getEntryId(getKey(row))) ?? 0;
    if (ownedQuantity + row.quantity > MAX_ENTRY_QUANTITY) {
      throw new UserError(
        `Line ${row.lineNumber} would give you more than ${formatInteger(MAX_ENTRY_QUANTITY)} copies of ${row.printing.name} in one entry.`,
      );
    }
  }
}
