import { normalizeName } from '../normalizeName';
import { sumPrices, type PricedTotal } from '../pricedTotal';
import type { Card, Printing, Rarity } from '../types/catalogue';

/** The columns of one tile in a set's grid. */
export interface SetPrinting
  extends
    Pick<Card, 'name' | 'normalizedName' | 'manaCost' | 'colors'>,
    Pick<
      Printing,
      'cardId' | 'oracleId' | 'collectorNumber' | 'rarity' | 'thumbnailUrl' | 'imageUrl'
    > {
  /** The price in the printing's default finish. */
  unitPriceCents: number | null;
}

export const OWNERSHIP_FILTERS = ['all', 'owned', 'missing'] as const;
export type OwnershipFilter = (typeof OWNERSHIP_FILTERS)[number];

export interface SetPrintingFilter {
  ownership: OwnershipFilter;
  /** Null for any rarity. */
  rarity: Rarity | null;
  /** Words of the name, or a whole collector number. */
  query: string;
}

export const EMPTY_SET_FILTER: SetPrintingFilter = { ownership: 'all', rarity: null, query: '' };

/** Owned copies by `cardId`. An unowned printing has no key. */
type OwnedQuantities = ReadonlyMap<string, number>;

export function filterSetPrintings(
  printings: readonly SetPrinting[],
  ownedQuantities: OwnedQuantities,
  { ownership, rarity, query }: SetPrintingFilter,
): SetPrinting[] {
  const words = normalizeName(query).split(' ');
  const collectorNumber = query.trim().replace(/^#/, '').toLowerCase();
  return printings.filter(
    printing =>
      (ownership === 'all' || ownedQuantities.has(printing.cardId) === (ownership === 'owned')) &&
      (rarity === null || printing.rarity === rarity) &&
      (words.every(word => printing.normalizedName.includes(word)) ||
        printing.collectorNumber.toLowerCase() === collectorNumber),
  );
}

/** Returns the cost of one copy of each unowned printing. */
export function sumSetCompletionCost(
  printings: readonly SetPrinting[],
  ownedQuantities: OwnedQuantities,
): PricedTotal {
  return sumPrices(
    printings
      .filter(printing => !ownedQuantities.has(printing.cardId))
      .map(({ unitPriceCents }) => ({ quantity: 1, unitPriceCents })),
  );
}
