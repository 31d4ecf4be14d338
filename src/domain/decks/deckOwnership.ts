import sortBy from 'lodash-es/sortBy';
import { DECK_SECTIONS } from '../types/deck';
import type { DeckLine } from './deckLine';

/** Quantities of a line's card over all printings and finishes. */
export interface CardQuantities {
  ownedQuantity: number;
  /** The sum over the user's other decks. */
  otherDecksQuantity: number;
}

export interface LineOwnership {
  missingQuantity: number;
  /** Owned copies that would have to be taken from another deck. */
  contendedQuantity: number;
}

/**
 * Distributes each card's owned copies over its lines, commander first and sideboard last, so that
 * the `missingQuantity` values of a card add up to its deck total minus its owned quantity.
 */
export function allocateOwnedCopies<Line extends DeckLine<{ oracleId: string }> & CardQuantities>(
  lines: readonly Line[],
): (Line & LineOwnership)[] {
  const allocatedByOracleId = new Map<string, number>();
  return sortBy(lines, line => DECK_SECTIONS.indexOf(line.section)).map(line => {
    const allocatedQuantity = allocatedByOracleId.get(line.card.oracleId) ?? 0;
    const availableQuantity = line.ownedQuantity - allocatedQuantity;
    const coveredQuantity = Math.min(line.quantity, availableQuantity);
    const spareQuantity = Math.max(0, availableQuantity - line.otherDecksQuantity);
    allocatedByOracleId.set(line.card.oracleId, allocatedQuantity + coveredQuantity);
    return {
      ...line,
      missingQuantity: line.quantity - coveredQuantity,
      contendedQuantity: Math.max(0, coveredQuantity - spareQuantity),
    };
  });
}
