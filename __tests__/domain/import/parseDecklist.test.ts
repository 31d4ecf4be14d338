import { parseLines } from '../../support/imports';

async function parseSections(lines: string[]) {
  const { rows } = await parseLines(lines);
  return rows.map(row => `${row.reference.name}: ${row.exclusion?.kind ?? row.section}`);
}

test.each([
  ['4 Duress (M20) 97', 4, { name: 'Duress', setCode: 'M20', collectorNumber: '97' }],
  ['1 Lotus Petal (P30M) 2 *E* #!Mana rocks', 1, { name: 'Lotus Petal', finish: 'etched' }],
  [
    '1x Opt (eld) 59 *F* [Draw,Top] ^Have,#37d67a^',
    1,
    { name: 'Opt', collectorNumber: '59', finish: 'foil' },
  ],
  ['1 [C20] Arcane Signet #comment', 1, { name: 'Arcane Signet', setCode: 'C20' }],
  ['4 Shock <borderless> [M21] (F)', 4, { name: 'Shock', setCode: 'M21', finish: 'foil' }],
  ['1 Hazmat Suit (Used)', 1, { name: 'Hazmat Suit (Used)', setCode: '' }],
  ['2 Xenagos, the Reveler', 2, { name: 'Xenagos, the Reveler' }],
  ['Sol Ring x2', 2, { name: 'Sol Ring' }],
  ['Sol Ring', null, { name: 'Sol Ring' }],
])('parses the line %s', async (line, quantity, reference) => {
  expect((await parseLines([line])).rows).toMatchObject([{ quantity, reference }]);
});

test.each<[string, string[], string[]]>([
  ['a blank line starts the sideboard', ['4 Opt', '', '2 Duress'], ['Opt: main', 'Duress: side']],
  [
    'SB: marks the sideboard',
    ['4 Opt', '', '4 Shock', 'SB: 2 Duress'],
    ['Opt: main', 'Shock: main', 'Duress: side'],
  ],
  [
    'a blank line ends the commander section',
    ['// COMMANDER', '1 Ruxa', '', '4 Opt', '', '// MAYBEBOARD', '1 Shock'],
    ['Ruxa: commander', 'Opt: main', 'Shock: setAside'],
  ],
  [
    'type headings are not sideboards',
    ['Creatures (4)', '4 Ruxa', '', '[LANDS]', '2 Forest'],
    ['Ruxa: main', 'Forest: main'],
  ],
  [
    'custom headings are set aside although they may be card names',
    ['Sacrifice', '1x Opt', '', 'Ramp', '1x Forest'],
    ['Sacrifice: setAside', 'Opt: main', 'Ramp: setAside', 'Forest: main'],
  ],
  [
    'categories and comments name boards',
    [
      '1x Ruxa [Commander{top}]',
      '1 Kathril # !Commander',
      '1x Opt [Maybeboard{noDeck}]',
      '//Maybe',
      '1 Shock',
    ],
    ['Ruxa: commander', 'Kathril: commander', 'Opt: setAside', 'Shock: main'],
  ],
  [
    'a companion that the sideboard repeats counts once',
    ['Companion', '1 Yorion', '', 'Deck', '4 Opt', '', 'Sideboard', '1 Yorion'],
    ['Yorion: setAside', 'Opt: main', 'Yorion: side'],
  ],
  [
    'a companion that the sideboard lacks joins it',
    ['Companion', '1 Yorion', '', 'Deck', '4 Opt'],
    ['Yorion: side', 'Opt: main'],
  ],
  [
    'of several blocks, those after 60 cards are the sideboard',
    ['40 Opt', '', '20 Forest', '', '15 Duress'],
    ['Opt: main', 'Forest: main', 'Duress: side'],
  ],
  [
    'a .dek file marks its sideboard and commander',
    [
      '\uFEFF<?xml version="1.0"?><Deck>',
      '<Cards Quantity="1" Sideboard="false" Name="Minsc &amp; Boo" Annotation="0"/>',
      '<Cards Quantity="2" Sideboard="true" Name="Duress" Annotation="0"/>',
      '<Cards Quantity="1" Sideboard="true" Name="Ruxa" Annotation="16777728"/></Deck>',
    ],
    ['Minsc & Boo: main', 'Duress: side', 'Ruxa: commander'],
  ],
])('%s', async (_description, lines, expected) => {
  expect(await parseSections(lines)).toEqual(expected);
});

test.each([
  [['About', 'Name Izzet Tempo', '', 'Deck', '4 Opt']],
  [['//NAME: Izzet Tempo from example.org', '4 Opt']],
])('reads the name of the deck from %j', async lines => {
  expect(await parseLines(lines)).toMatchObject({
    deckName: 'Izzet Tempo',
    rows: [{ quantity: 4 }],
  });
});

test('a truncated .dek file is refused', async () => {
  await expect(parseLines(['<Deck>', '<Cards Quantity="1" Na'])).rejects.toThrow('damaged');
});
