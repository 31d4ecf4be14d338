import shuffle from 'lodash-es/shuffle';
import times from 'lodash-es/times';
import { filterBySection, type DeckLine } from './deckLine';

export const OPENING_HAND_SIZE = 7;

/** Returns one element for each copy in the main deck, in random order. */
export function shuffleMainDeck<Line extends DeckLine>(lines: readonly Line[]): Line[] {
  return shuffle(filterBySection(lines, 'main').flatMap(line => times(line.quantity, () => line)));
}
