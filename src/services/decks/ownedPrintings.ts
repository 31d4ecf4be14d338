import { and, isNotNull, sql } from 'drizzle-orm';
import { EMPTY_FILTER, type CollectionFilter } from '../../domain/collectionFilter';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import { buildFilterSql } from '../collection/filterSql';
import type { Queryable } from '../database/database';
import { ownedEntries } from '../database/schema/ownedEntries';

export type OwnedPrintingFilter = Pick<CollectionFilter, 'searchText' | 'colors'>;

export interface OwnedPrinting extends PrintingSummary {
  /** The sum over all finishes, conditions, languages and locations. */
  ownedQuantity: number;
}

/** Returns one page of the distinct owned printings, by name. */
export async function listOwnedPrintings(
  db: Queryable,
  filter: OwnedPrintingFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<OwnedPrinting[]> {
  const rows = await db
    .select({
      cardId: ownedEntries.cardId,
      ownedQuantity: sql<number>`sum(${ownedEntries.quantity})`,
    })
    .from(ownedEntries)
    .where(
      and(isNotNull(ownedEntries.normalizedName), buildFilterSql({ ...EMPTY_FILTER, ...filter })),
    )
    .groupBy(ownedEntries.normalizedName, ownedEntries.cardId)
    .orderBy(ownedEntries.normalizedName, ownedEntries.cardId)
    .limit(limit)
    .offset(offset);
  const summaries = await getPrintingSummaries(
    db,
    rows.map(row => row.cardId),
  );
  return rows.flatMap(({ cardId, ownedQuantity }) => {
    const summary = summaries.get(cardId);
    return summary ? { ...summary, ownedQuantity } : [];
  });
}
