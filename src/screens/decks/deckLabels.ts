import { NO_LOCATION_LABEL } from '../../components/locationKinds';
import type { DeckOverview } from '../../domain/decks/deckOverview';
import type { DeckSection } from '../../domain/types/deck';
import type { DeckDetailLine, NamedQuantity } from '../../services/decks/deckQueries';

export const ADD_TO_SECTION_TITLES: Record<DeckSection, string> = {
  commander: 'Add a commander',
  main: 'Add to main deck',
  side: 'Add to sideboard',
};

export function describeOwnedShare({
  cardCount,
  missingCount,
}: Pick<DeckOverview, 'cardCount' | 'missingCount'>): string {
  if (cardCount === 0) {
    return 'No cards yet';
  }
  return missingCount === 0
    ? 'You own every card'
    : `You own ${cardCount - missingCount} of ${cardCount}`;
}

/** Returns "Red box ×3, No location ×1". */
export function describeQuantities(quantities: readonly NamedQuantity[]): string {
  return quantities
    .map(({ name, quantity }) => `${name ?? NO_LOCATION_LABEL} ×${quantity}`)
    .join(', ');
}

export function describeContention({ contendedQuantity, otherDecks }: DeckDetailLine): string {
  const deckName =
    otherDecks.length === 1 ? otherDecks[0]?.name : `${otherDecks.length} other decks`;
  return `${contendedQuantity} also needed by ${deckName}`;
}
