import uniq from 'lodash-es/uniq';
import type { DeckLine } from './deckLine';

type DeckRule =
  | 'deckSize'
  | 'sideboardSize'
  | 'banned'
  | 'notLegal'
  | 'meldResult'
  | 'copyLimit'
  | 'commanderSection'
  | 'commanderCount'
  | 'commanderEligibility'
  | 'commanderPair'
  | 'colorIdentity';

/** One violated rule. `title` and `fix` are written for the app's users. */
export interface DeckWarning {
  rule: DeckRule;
  title: string;
  /** The cards that violate the rule; empty for a rule about the deck as a whole. */
  cardNames: string[];
  fix: string;
}

/** Returns `warning` with the names of `offendingLines`, or no warning when there are none. */
export function buildLineWarnings(
  offendingLines: readonly DeckLine[],
  warning: Omit<DeckWarning, 'cardNames'>,
): DeckWarning[] {
  const cardNames = uniq(offendingLines.map(line => line.card.name));
  return cardNames.length > 0 ? [{ ...warning, cardNames }] : [];
}
