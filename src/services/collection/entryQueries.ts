import { and, eq, getTableColumns, gt, inArray, type SQL } from 'drizzle-orm';
import sortBy from 'lodash-es/sortBy';
import { getLineValueCents, getUnitPriceCents } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { Entry } from '../../domain/types/collection';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { OWNED_ENTRY_SOURCE_TABLES, ownedEntries } from '../database/schema/ownedEntries';
import { entries, locations } from '../database/schema/userData';

/** An entry with everything that a row shows. */
export interface CollectionEntry extends Entry {
  /** Null until the printing has been downloaded. */
  printing: PrintingSummary | null;
  locationName: string | null;
  unitPriceCents: number | null;
  lineValueCents: number | null;
}

/** The tables whose writes can change a `CollectionEntry`. */
export const COLLECTION_ENTRY_TABLES = [...OWNED_ENTRY_SOURCE_TABLES, locations] as const;

async function selectEntries(db: Queryable, condition: SQL): Promise<CollectionEntry[]> {
  const rows = await db
    .select({ ...getTableColumns(entries), locationName: locations.name })
    .from(entries)
    .leftJoin(locations, eq(locations.id, entries.locationId))
    .where(and(condition, gt(entries.quantity, 0)))
    .orderBy(entries.addedAt, entries.id);
  const printingsByCardId = await getPrintingSummaries(
    db,
    rows.map(row => row.cardId),
  );
  return rows.map(row => {
    const printing = printingsByCardId.get(row.cardId) ?? null;
    const unitPriceCents = printing && getUnitPriceCents(printing, row.finish);
    const lineValueCents = getLineValueCents(unitPriceCents, row.quantity);
    return { ...row, printing, unitPriceCents, lineValueCents };
  });
}

/** Returns null for an unknown or deleted entry. */
export async function getEntry(db: Queryable, entryId: string): Promise<CollectionEntry | null> {
  const [entry] = await selectEntries(db, eq(entries.id, entryId));
  return entry ?? null;
}

/** Returns the entries in the order of `entryIds`, without the unknown and deleted ones. */
export async function listEntriesByIds(
  db: Queryable,
  entryIds: readonly string[],
): Promise<CollectionEntry[]> {
  const indexesById = new Map(entryIds.map((id, index) => [id, index]));
  const details = await selectEntries(db, buildInListSql(entries.id, entryIds));
  return sortBy(details, entry => indexesById.get(entry.id));
}

/** Returns the entries of every printing of the given cards, oldest first. */
export function listEntriesOfCards(
  db: Queryable,
  oracleIds: readonly string[],
): Promise<CollectionEntry[]> {
  const entryIds = db
    .select({ entryId: ownedEntries.entryId })
    .from(ownedEntries)
    .where(buildInListSql(ownedEntries.oracleId, oracleIds));
  return selectEntries(db, inArray(entries.id, entryIds));
}
