import groupBy from 'lodash-es/groupBy';
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';
import { CARD_TYPES, getPrimaryCardType, type CardType } from '../cardTypes';
import { COLORS, type Card, type Color } from '../types/catalogue';
import { filterBySection, sumQuantities, type DeckLine } from './deckLine';

/** The last bucket of the mana curve also holds every higher mana value. */
export const MAX_CURVE_MANA_VALUE = 7;

interface DeckStatistics {
  /** Copies of nonland cards, indexed by mana value. */
  manaCurve: number[];
  /** Null for a deck without nonland cards. */
  averageManaValue: number | null;
  /** Copies of nonland cards by color. A multicolored card counts for each; null is colorless. */
  colorCounts: { color: Color | null; count: number }[];
  typeCounts: { type: CardType; count: number }[];
}

interface TypeGroup<Line> {
  type: CardType;
  lines: Line[];
}

/** Groups `lines` by primary type, in display order, and omits the empty groups. */
export function groupByCardType<Line extends DeckLine>(lines: readonly Line[]): TypeGroup<Line>[] {
  const linesByType = groupBy(lines, line => getPrimaryCardType(line.card.typeLine));
  return CARD_TYPES.map(type => ({ type, lines: linesByType[type] ?? [] })).filter(
    group => group.lines.length > 0,
  );
}

/** Returns the commanders' color identity or, without a commander, the colors of the main deck. */
export function getDeckColors(
  lines: readonly DeckLine<Pick<Card, 'colors' | 'colorIdentity'>>[],
): Color[] {
  const commanderLines = filterBySection(lines, 'commander');
  const colorLetters =
    commanderLines.length > 0
      ? commanderLines.map(line => line.card.colorIdentity).join('')
      : filterBySection(lines, 'main')
          .map(line => line.card.colors)
          .join('');
  return COLORS.filter(color => colorLetters.includes(color));
}

/** Describes the commanders and the main deck. The sideboard is excluded. */
export function computeDeckStatistics(allLines: readonly DeckLine[]): DeckStatistics {
  const lines = filterBySection(allLines, 'commander', 'main');
  const spellLines = lines.filter(line => getPrimaryCardType(line.card.typeLine) !== 'land');
  const countSpells = (predicate: (card: Card) => boolean): number =>
    sumQuantities(spellLines.filter(line => predicate(line.card)));
  const manaValueSum = sumBy(spellLines, line => line.quantity * line.card.manaValue);

  return {
    manaCurve: range(MAX_CURVE_MANA_VALUE + 1).map(manaValue =>
      countSpells(card => Math.min(Math.floor(card.manaValue), MAX_CURVE_MANA_VALUE) === manaValue),
    ),
    averageManaValue: spellLines.length > 0 ? manaValueSum / sumQuantities(spellLines) : null,
    colorCounts: [...COLORS, null]
      .map(color => ({
        color,
        count: countSpells(card => (color ? card.colors.includes(color) : card.colors === '')),
      }))
      .filter(({ count }) => count > 0),
    typeCounts: groupByCardType(lines).map(group => ({
      type: group.type,
      count: sumQuantities(group.lines),
    })),
  };
}
