import { computeDeckStatistics, getDeckColors } from '../../../src/domain/decks/deckStatistics';
import { shuffleMainDeck } from '../../../src/domain/decks/sampleHand';
import { buildBasicLandLine, buildCommanderLine, buildLine } from '../../support/deckLines';

const lines = [
  buildLine(4, { name: 'Shock' }),
  buildLine(2, { name: 'Izzet Charm', colors: 'UR', manaValue: 2 }),
  buildLine(2, { name: 'Emrakul', typeLine: 'Creature', colors: '', manaValue: 15 }),
  buildBasicLandLine(20),
  buildLine(3, { name: 'Fog', colors: 'G' }, 'side'),
];

test('the mana curve excludes lands and the sideboard', () => {
  expect(computeDeckStatistics(lines).manaCurve.slice(0, 3)).toEqual([0, 4, 2]);
});

test('the mana curve caps the mana value at 7', () => {
  expect(computeDeckStatistics(lines).manaCurve.slice(3)).toEqual([0, 0, 0, 0, 2]);
});

test('the average mana value is weighted by quantity', () => {
  expect(computeDeckStatistics(lines).averageManaValue).toBe(38 / 8);
});

test('a deck of lands has no average mana value', () => {
  expect(computeDeckStatistics([buildBasicLandLine(5)]).averageManaValue).toBeNull();
});

test('a multicolored card counts for each of its colors', () => {
  expect(computeDeckStatistics(lines).colorCounts).toEqual([
    { color: 'U', count: 2 },
    { color: 'R', count: 6 },
    { color: null, count: 2 },
  ]);
});

test('types are counted in display order', () => {
  expect(computeDeckStatistics(lines).typeCounts).toEqual([
    { type: 'creature', count: 2 },
    { type: 'instant', count: 6 },
    { type: 'land', count: 20 },
  ]);
});

test("a deck's colors are those of its main deck", () => {
  expect(getDeckColors(lines)).toEqual(['U', 'R']);
});

test("a commander's identity overrides the main deck's colors", () => {
  const commander = buildCommanderLine({ name: 'Tasigur', colors: 'B', colorIdentity: 'UBG' });
  expect(getDeckColors([commander, ...lines])).toEqual(['U', 'B', 'G']);
});

test('a shuffled deck holds each copy of the main deck once', () => {
  const shuffledLines = shuffleMainDeck([buildCommanderLine({ name: 'Krenko' }), ...lines]);
  expect(shuffledLines).toHaveLength(28);
  expect(shuffledLines.filter(line => line.card.name === 'Shock')).toHaveLength(4);
});
