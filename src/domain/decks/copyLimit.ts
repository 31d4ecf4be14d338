import { parseTypeLine } from '../cardTypes';
import type { Card } from '../types/catalogue';
import type { DeckFormat } from '../types/deck';

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );

const UNLIMITED_PATTERN = /deck can have any number of cards named/i;
const LIMITED_PATTERN = /deck can have (?:up to|only) (\w+) (?:cards? named|copy of this card)/i;

function parseRulesTextLimit(rulesText: string): number | null {
  if (UNLIMITED_PATTERN.test(rulesText)) {
    return Infinity;
  }
  const limit = NUMBER_WORDS.indexOf(LIMITED_PATTERN.exec(rulesText)?.[1] ?? '');
  return limit === -1 ? null : limit;
}

/** Returns the maximum number of copies of `card` over all sections of a deck in `format`. */
export function getCopyLimit(card: Card, format: DeckFormat): number {
  if (card.legalities[format] === 'restricted') {
    return 1;
  }
  if (parseTypeLine(card.typeLine).types.includes('basic')) {
    return Infinity;
  }
  return parseRulesTextLimit(card.faces[0]?.rulesText ?? '') ?? (format === 'commander' ? 1 : 4);
}
