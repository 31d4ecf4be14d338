import { and, eq, like, notLike } from 'drizzle-orm';
import { EMPTY_FILTER, type CollectionFilter } from '../../domain/collectionFilter';
import { COLORS, type Color, type PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import { buildFilterSql } from '../collection/filterSql';
import { getOwnedQuantitiesByPrinting } from '../collection/ownedQuantities';
import type { PageRange, Queryable } from '../database/database';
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
  { offset, limit }: PageRange,
): Promise<OwnedPrinting[]> {
  const forbiddenColors = COLORS.filter(color => allowedColors && !allowedColors.includes(color));
  // GROUP BY would sort the whole collection; DISTINCT walks the name index and stops at the limit.
  const rows = await db
    .selectDistinct({ cardId: ownedEntries.cardId })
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

    .orderBy(ownedEntries.normalizedName, ownedEntries.cardId)
    .limit(limit)
    .offset(offset);
  const cardIds = rows.map(row => row.cardId);
  const summaries = await getPrintingSummaries(db, cardIds);
  const quantities = await getOwnedQuantitiesByPrinting(db, cardIds);
  return cardIds.flatMap(cardId => {
    const summary = summaries.get(cardId);
    return summary ? { ...summary, ownedQuantity: quantities.get(cardId) ?? 0 } : [];
  });
}
