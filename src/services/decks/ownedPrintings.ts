import { and, eq, like, notLike, sql } from 'drizzle-orm';
import { EMPTY_FILTER, type CollectionFilter } from '../../domain/collectionFilter';
import { COLORS, type Color, type PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import { buildFilterSql } from '../collection/filterSql';
import type { Queryable } from '../database/database';
import { cards } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';

export interface OwnedPrintingFilter extends Pick<CollectionFilter, 'searchText' | 'colors'> {
  /** Excludes cards whose color identity has a color outside this list. Null allows all. */
  allowedColors: readonly Color[] | null;
  isLegendary: boolean;
}

export interface OwnedPrinting extends PrintingSummary {
  /** The sum over all finishes, conditions, languages and locations. */
  ownedQuantity: number;
}

/** Returns one page of the distinct owned printings that a deck can contain, by name. */
export async function listOwnedPrintings(
  db: Queryable,
  { searchText, colors, allowedColors, isLegendary }: OwnedPrintingFilter,
  { offset, limit }: { offset: number; limit: number },
): Promise<OwnedPrinting[]> {
  const forbiddenColors = COLORS.filter(color => allowedColors && !allowedColors.includes(color));
  const rows = await db
    .select({
      cardId: ownedEntries.cardId,
      ownedQuantity: sql<number>`sum(${ownedEntries.quantity})`,
    })
    .from(ownedEntries)
    .innerJoin(cards, eq(cards.oracleId, ownedEntries.oracleId))
    .where(
      and(
        buildFilterSql({ ...EMPTY_FILTER, searchText, colors }),
        eq(cards.isPlayable, true),
        isLegendary ? like(cards.typeLine, '%Legendary%') : undefined,
        ...forbiddenColors.map(color => notLike(cards.colorIdentity, `%${color}%`)),
      ),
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
