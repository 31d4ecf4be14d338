import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  EMPTY_FILTER,
  type CollectionFilter,
  type CollectionSort,
  type SortKey,
} from '../../domain/collectionFilter';
import type { CardSet } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { sets } from '../database/schema/catalogue';
import { locationTotals, ownedEntries } from '../database/schema/ownedEntries';
import { listEntriesByIds, type CollectionEntry } from './entryQueries';
import { buildFilterSql } from './filterSql';

export const COLLECTION_PAGE_SIZE = 60;

export interface CollectionTotals {
  entryCount: number;
  copyCount: number;
  unpricedCopyCount: number;
  valueCents: number;
}

export interface CollectionPageRequest {
  filter: CollectionFilter;
  sort: CollectionSort;
  offset: number;
  limit: number;
}

export type OwnedSet = Pick<CardSet, 'setCode' | 'name' | 'iconUrl'>;

/** The columns of each sort's index. The rowid, which ends every index, breaks ties. */
const SORT_COLUMNS: Record<SortKey, SQLWrapper[]> = {
  value: [ownedEntries.lineValueCents],
  name: [ownedEntries.normalizedName],
  addedAt: [ownedEntries.addedAt],
  setNumber: [ownedEntries.setCode, ownedEntries.collectorSortKey, ownedEntries.cardId],
};

function buildSumSql(expression: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`;
}

/**
 * An unfiltered list walks the sort column's index. A filtered one would look up most rows in index
 * order before it fills a page, so the unary plus makes it scan the table once instead.
 * The date index is exempt: the table is in nearly the same order, so its lookups are sequential.
 */
function buildOrderSql({ key, isDescending }: CollectionSort, isFiltered: boolean): SQL[] {
  const direction = sql.raw(isDescending ? 'DESC' : 'ASC');
  const prefix = sql.raw(isFiltered && key !== 'addedAt' ? '+' : '');
  return [...SORT_COLUMNS[key], sql`rowid`].map(column => sql`${prefix}${column} ${direction}`);
}

export async function listCollectionPage(
  db: Queryable,
  { filter, sort, offset, limit }: CollectionPageRequest,
): Promise<CollectionEntry[]> {
  const condition = buildFilterSql(filter);
  const rows = await db
    .select({ entryId: ownedEntries.entryId })
    .from(ownedEntries)
    .where(condition)
    .orderBy(...buildOrderSql(sort, condition !== undefined))
    .limit(limit)
    .offset(offset);
  return listEntriesByIds(
    db,
    rows.map(row => row.entryId),
  );
}

/** Returns the ids of all entries that satisfy `filter`, for "Select all" and exports. */
export async function listEntryIds(db: Queryable, filter: CollectionFilter): Promise<string[]> {
  const rows = await db
    .select({ entryId: ownedEntries.entryId })
    .from(ownedEntries)
    .where(buildFilterSql(filter));
  return rows.map(row => row.entryId);
}

/** Without a filter, this reads the running totals and takes constant time. */
export async function getCollectionTotals(
  db: Queryable,
  filter: CollectionFilter = EMPTY_FILTER,
): Promise<CollectionTotals> {
  const condition = buildFilterSql(filter);
  const { quantity, unitPriceCents, lineValueCents } = ownedEntries;
  const [totals] = await (condition
    ? db
        .select({
          entryCount: sql<number>`count(*)`,
          copyCount: buildSumSql(quantity),
          unpricedCopyCount: buildSumSql(sql`iif(${unitPriceCents} IS NULL, ${quantity}, 0)`),
          valueCents: buildSumSql(lineValueCents),
        })
        .from(ownedEntries)
        .where(condition)
    : db
        .select({
          entryCount: buildSumSql(locationTotals.entryCount),
          copyCount: buildSumSql(locationTotals.copyCount),
          unpricedCopyCount: buildSumSql(locationTotals.unpricedCopyCount),
          valueCents: buildSumSql(locationTotals.valueCents),
        })
        .from(locationTotals));
  return totals ?? { entryCount: 0, copyCount: 0, unpricedCopyCount: 0, valueCents: 0 };
}

/** Returns the sets of which the user owns a printing, by name. */
export function listOwnedSets(db: Queryable): Promise<OwnedSet[]> {
  return db
    .select({ setCode: sets.setCode, name: sets.name, iconUrl: sets.iconUrl })
    .from(sets)
    .where(
      sql`EXISTS (SELECT 1 FROM ${ownedEntries} WHERE ${eq(ownedEntries.setCode, sets.setCode)})`,
    )
    .orderBy(sets.name);
}
