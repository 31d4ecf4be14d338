import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  EMPTY_FILTER,
  type CollectionFilter,
  type CollectionSort,
  type SortKey,
} from '../../domain/collectionFilter';
import type { CardSet } from '../../domain/types/catalogue';
import type { PageRange, Queryable } from '../database/database';
import { sets } from '../database/schema/catalogue';
import { locationTotals, ownedEntries } from '../database/schema/ownedEntries';
import { listEntriesByIds, type CollectionEntry } from './entryQueries';
import { buildFilterSql } from './filterSql';

export const COLLECTION_PAGE_SIZE = 60;

/** A filter that fewer than one in this many leading rows satisfy needs a table scan. */
const LEADING_ROWS_PER_MATCH = 10;

export interface CollectionTotals {
  entryCount: number;
  copyCount: number;
  unpricedCopyCount: number;
  valueCents: number;
}

interface CollectionPageRequest extends PageRange {
  filter: CollectionFilter;
  sort: CollectionSort;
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

/** The unary plus makes SQLite sort the matching rows instead of reading them in index order. */
function buildOrderSql({ key, isDescending }: CollectionSort, usesIndex: boolean): SQL[] {
  const direction = sql.raw(isDescending ? 'DESC' : 'ASC');
  const prefix = sql.raw(usesIndex ? '' : '+');
  return [...SORT_COLUMNS[key], sql`rowid`].map(column => sql`${prefix}${column} ${direction}`);
}

/**
 * A filter that most rows satisfy fills its page from the leading rows of the sort order. Any other
 * filter scans the table once, which is several times faster than looking up each row in index order.
 */
async function listPageEntryIds(
  db: Queryable,
  { filter, sort, offset, limit }: CollectionPageRequest,
): Promise<string[]> {
  async function selectPage(condition: SQL | undefined): Promise<string[]> {
    const rows = await db
      .select({ entryId: ownedEntries.entryId })
      .from(ownedEntries)
      .where(condition)
      .orderBy(...buildOrderSql(sort, condition === undefined))
      .limit(limit)
      .offset(offset);
    return rows.map(row => row.entryId);
  }

  const filterCondition = buildFilterSql(filter);
  if (filterCondition) {
    const leadingRows = db
      .select({ rowId: sql`rowid` })
      .from(ownedEntries)
      .orderBy(...buildOrderSql(sort, true))
      .limit(LEADING_ROWS_PER_MATCH * (offset + limit));
    const entryIds = await selectPage(and(inArray(sql`rowid`, leadingRows), filterCondition));
    if (entryIds.length === limit) {
      return entryIds;
    }
  }
  return selectPage(filterCondition);
}

export async function listCollectionPage(
  db: Queryable,
  request: CollectionPageRequest,
): Promise<CollectionEntry[]> {
  return listEntriesByIds(db, await listPageEntryIds(db, request));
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
          unpricedCopyCount: sql<number>`coalesce(sum(${quantity}) FILTER (WHERE ${unitPriceCents} IS NULL), 0)`,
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
