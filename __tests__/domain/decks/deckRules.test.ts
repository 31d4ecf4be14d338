import { checkDeck } from '../../../src/domain/decks/deckRules';
import { buildBasicLandLine, buildCommanderLine, buildLine } from '../../support/deckLines';

const CONSTRUCTED_FORMATS = [
  'standard',
  'pioneer',
  'modern',
  'legacy',
  'vintage',
  'pauper',
] as const;
const lands = buildBasicLandLine(60);

test.each(CONSTRUCTED_FORMATS)('a %s main deck of 58 cards gets the count warning', format => {
  expect(checkDeck([buildBasicLandLine(58), buildBasicLandLine(15, 'side')], format)).toEqual([
    {
      rule: 'deckSize',
      title: 'Main deck has 58 of 60 cards',
      cardNames: [],
      fix: 'Add 2 more cards.',
    },
  ]);
});

test.each([60, 80])('a main deck of %i cards gets no warning', cardCount => {
  expect(checkDeck([buildBasicLandLine(cardCount)], 'modern')).toEqual([]);
});

test('a casual deck gets no warning', () => {
  expect(checkDeck([buildLine(9, { name: 'Chaos Orb', legalities: {} })], 'casual')).toEqual([]);
});

test('a sideboard of 16 cards gets a warning', () => {
  expect(checkDeck([lands, buildBasicLandLine(16, 'side')], 'modern')).toMatchObject([
    { rule: 'sideboardSize', fix: 'Remove 1 card. The limit is 15.' },
  ]);
});

test('banned and not legal cards are named separately', () => {
  const lines = [
    lands,
    buildLine(1, { name: 'Ponder', legalities: { modern: 'banned' } }),
    buildLine(1, { name: 'Brainstorm', legalities: {} }, 'side'),
  ];
  expect(checkDeck(lines, 'modern')).toMatchObject([
    { title: 'Banned in Modern', cardNames: ['Ponder'] },
    { title: 'Not legal in Modern', cardNames: ['Brainstorm'] },
  ]);
});

test('the copy limit counts the main deck and the sideboard together', () => {
  const lines = [
    lands,
    buildLine(4, { name: 'Shock' }),
    buildLine(3, { name: 'Opt' }),
    buildLine(2, { name: 'Opt' }, 'side'),
  ];
  expect(checkDeck(lines, 'modern')).toEqual([
    {
      rule: 'copyLimit',
      title: 'Too many copies',
      cardNames: ['Opt'],
      fix: 'Keep 4 copies, counting every printing and section.',
    },
  ]);
});

test.each([
  [1, []],
  [
    2,
    [{ cardNames: ['Ponder'], fix: expect.stringContaining('Restricted in Vintage. Keep 1 copy') }],
  ],
])('%i copies of a restricted card', (quantity, expectedWarnings) => {
  const ponder = buildLine(quantity, { name: 'Ponder', legalities: { vintage: 'restricted' } });
  expect(checkDeck([lands, ponder], 'vintage')).toMatchObject(expectedWarnings);
});

test('a basic snow land has no copy limit', () => {
  const line = buildLine(60, { name: 'Snow-Covered Island', typeLine: 'Basic Snow Land — Island' });
  expect(checkDeck([line], 'modern')).toEqual([]);
});

test('a card in the commander section of a constructed deck gets a warning', () => {
  expect(checkDeck([lands, buildCommanderLine({ name: 'Krenko' })], 'modern')).toMatchObject([
    { rule: 'commanderSection', cardNames: ['Krenko'] },
  ]);
});

test('the result of a meld gets a warning, and its halves do not', () => {
  const lines = [
    lands,
    buildLine(1, { name: 'Battlements', layout: 'meld', manaCost: '', typeLine: 'Land' }),
    buildLine(1, { name: 'Garrison', layout: 'meld', typeLine: 'Creature' }),
    buildLine(1, { name: 'Township', layout: 'meld', manaCost: '', typeLine: 'Creature' }),
  ];
  expect(checkDeck(lines, 'modern')).toMatchObject([
    { rule: 'meldResult', cardNames: ['Township'] },
  ]);
});
