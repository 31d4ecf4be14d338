import {
  changePrinting,
  includeRow,
  replaceRows,
  summarizeRows,
} from '../../../src/domain/import/importRows';
import type { ImportRow } from '../../../src/domain/import/types';
import type { Database } from '../../../src/services/database/database';
import { insertPrinting, type PrintingFixture } from '../../support/catalogueFixtures';
import { previewLines } from '../../support/imports';
import { createTestDatabase } from '../../support/testDatabase';

const HEADER = 'Count,Name,Edition,Collector Number,Foil';
const BOLT_ID = 'e768c957-3a1f-42f5-853a-96942f645df5';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const TOKEN_SET = { name: 'Magic 2011 Tokens', parentSetCode: 'm11' };

const PRINTINGS: [string, string, string, Partial<PrintingFixture>?][] = [
  [
    'Lightning Bolt',
    'm11',
    '149',
    { cardId: BOLT_ID, tcgplayerId: 35427, set: { name: 'Magic 2011' } },
  ],
  ['Lightning Bolt', 'clb', '187', { nonfoilCents: 50 }],
  ['Lightning Bolt', 'plst', 'M11-149', { isRegular: false }],
  ['Emeritus // Lightning Bolt', 'sos', '1', { nonfoilCents: 1 }],
  ['Shock', 'm11', '150'],
  ['Shock', 'tm11', '3', { oracleId: 'shock-token', isPlayable: false, set: TOKEN_SET }],
  ['Beast', 'tm11', '1', { isPlayable: false }],
  ['Abundance', '40k', '210', { finishes: ['nonfoil'] }],
  ['Abundance', '40k', '210★', { finishes: ['foil'] }],
  ['Najeela', 'cmr', '514', { finishes: ['etched'] }],
  ['Tymna the Weaver', 'c16', '48', { finishes: ['foil'], typeLine: 'Legendary Creature — Human' }],
  ["Lim-Dûl's Vault", 'all', '107'],
  ['Aether Vial', 'dst', '91'],
  ['Solitude', 'mh2', '32'],
  ['Solitude', 'pmh2', '32s'],
  ['Birds of Paradise', '7ed', '231'],
  ['Birds of Paradise', '7ed', '231★'],
  ['Opt', 'xln', '65', { nonfoilCents: 1 }],
  ['Opt', 'eld', '59'],
  ['Fire // Ice', 'apc', '128'],
  ['Giver of Runes', 'h1r', '3'],
  ['Zilortha', 'iko', '275', { flavorName: 'Godzilla, King of the Monsters' }],
  ['_____', 'unh', '23'],
  ['Island', 'bfz', '255'],
  ['Island', 'bfz', '256'],
];

let database: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  for (const [name, setCode, collectorNumber, fixture] of PRINTINGS) {
    await insertPrinting(database, { name, setCode, collectorNumber, ...fixture });
  }
});

function describeMatch({ printing, isPrintingCertain }: ImportRow) {
  return (
    printing &&
    `${printing.setCode} ${printing.collectorNumber}${isPrintingCertain ? '' : ' guessed'}`
  );
}

test.each([
  ['a set and number', '1,Lightning Bolt,M11,0149/249,', 'm11 149'],
  ['a set and number without a name', '1,,m11,149,', 'm11 149'],
  ['a number with a text prefix and decimals', "1,,m11,'149.0,", 'm11 149'],
  ['a set and name', '1,lightning bolt,Magic 2011,,', 'm11 149'],
  ['another spelling of the set', '1,Lightning Bolt,2011 Core Set,,', 'm11 149'],
  ['a retired set code', '1,Lightning Bolt,PLIST,848,', 'plst M11-149'],
  ['a retired set name', '1,Lightning Bolt,Mystery Booster,848,', 'plst M11-149'],
  ['the name when the number is another card’s', '1,Lightning Bolt,m11,150,', 'm11 149'],
  ['the number when the name is mistyped', '1,Lightnig Bolt,m11,149,', 'm11 149 guessed'],
  ['a name alone, ahead of a back face', '1,Lightning Bolt,,,', 'clb 187 guessed'],
  ['a name whose set lacks it', '1,Solitude,m11,,', 'mh2 32 guessed'],
  ['a name with a treatment', '1,Lightning Bolt (Borderless),m11,149,', 'm11 149'],
  ['a number inside the name', '1,Island (256 Full Art),bfz,,', 'bfz 256'],
  ['one of several printings in a set', '1,Island,bfz,,', 'bfz 255 guessed'],
  ['a front face', '1,Fire,apc,,', 'apc 128'],
  ['an alternative title', '1,"Godzilla, King of the Monsters",,,', 'iko 275'],
  ['a token under its parent set', '1,Beast,Magic 2011,1,', 'tm11 1'],
  ['a token that shares a card’s name', '1,Shock Token (2/2),m11,,', 'tm11 3'],
  ['a foil that has its own number', '1,Abundance,40k,210,foil', '40k 210★'],
  ['a name without its accent', "1,Lim-Dul's Vault,,,", 'all 107'],
  ['a typographic apostrophe', '1,Lim-Dûl’s Vault,,,', 'all 107'],
  ['a name of underscores', '1,_____,,,', 'unh 23'],
  ['no card for other punctuation', '1,???,,,', null],
  ['a ligature', '1,Æther Vial,,,', 'dst 91'],
  ['a spelled-out ligature', '1,AEther Vial,,,', 'dst 91'],
])('matches %s', async (_description, line, expected) => {
  expect((await previewLines(database, [HEADER, line])).map(describeMatch)).toEqual([expected]);
});

test.each([
  ['Name,Set,Scryfall ID', `Lightning Bolt,clb,${BOLT_ID.toUpperCase()}`],
  ['Quantity,Product ID', '1,35427'],
])('the id under %s takes precedence', async (...lines) => {
  expect((await previewLines(database, lines)).map(describeMatch)).toEqual(['m11 149']);
});

test('a German row with an unknown id matches by set and number', async () => {
  const rows = await previewLines(database, [
    'Name,Set code,Collector number,Scryfall ID,Language',
    `Blitzschlag,m11,149,${UNKNOWN_ID},German`,
  ]);
  expect(rows).toMatchObject([
    { printing: { cardId: BOLT_ID }, language: 'de', isPrintingCertain: true },
  ]);
});

test('a treatment is a foil', async () => {
  const rows = await previewLines(database, [
    'Quantity,Card Name,Set Code,Card Number,Printing',
    '1,Abundance,40K,210★,Surge Foil',
  ]);
  expect(rows).toMatchObject([{ printing: { collectorNumber: '210★' }, finish: 'foil' }]);
});

test('"foil" means etched for a printing that has no other foil', async () => {
  const rows = await previewLines(database, [HEADER, '1,Najeela,cmr,514,foil']);
  expect(rows).toMatchObject([{ finish: 'etched', warning: null }]);
});

test('a finish that the printing lacks is replaced with a warning', async () => {
  const rows = await previewLines(database, [HEADER, '1,Tymna the Weaver,c16,48,']);
  expect(rows).toMatchObject([{ finish: 'foil', warning: expect.stringContaining('Normal') }]);
});

test('an unknown card is a problem until the user picks a printing', async () => {
  const rows = await previewLines(database, [HEADER, '1,Opt,eld,59,', '3,Otp,,,foil']);
  expect(summarizeRows(rows)).toMatchObject({ copyCount: 1, problemRows: [{ quantity: 3 }] });

  const fixedRows = replaceRows(rows, [includeRow(changePrinting(rows[1]!, rows[0]!.printing!))]);
  expect(summarizeRows(fixedRows)).toMatchObject({
    copyCount: 4,
    valueCents: 1000,
    problemRows: [],
  });
});

test('the row that takes an entry past 9,999 copies is a problem', async () => {
  const rows = await previewLines(database, [HEADER, '9999,Opt,eld,59,', '1,Opt,eld,59,']);
  expect(rows.map(row => row.exclusion?.message)).toEqual([
    undefined,
    expect.stringContaining('9,999'),
  ]);
});

test('text without any card is refused', async () => {
  await expect(previewLines(database, ['Dear diary,', 'today'])).rejects.toThrow('No cards found');
});

describe('a decklist', () => {
  test('gives exactly the printings that it names', async () => {
    const rows = await previewLines(database, [
      '1 Solitude (PMH2) 32s',
      '1 Birds of Paradise (7ED) 231★',
      '1 Opt (ELD)',
    ]);
    expect(rows.map(describeMatch)).toEqual(['pmh2 32s', '7ed 231★', 'eld 59']);
  });

  test('may separate the halves of a split card in any way', async () => {
    const rows = await previewLines(database, ['1 Fire/Ice', '1 Fire / Ice', '1 Fire // Ice']);
    expect(rows.map(describeMatch)).toEqual(['apc 128', 'apc 128', 'apc 128']);
  });

  test('keeps an unreadable line as a problem', async () => {
    const rows = await previewLines(database, ['1 Giver of Runes (H1R) 3 *F*', '?? what']);
    expect(rows).toMatchObject([
      { printing: { name: 'Giver of Runes' }, exclusion: null },
      { sourceText: '?? what', exclusion: { kind: 'problem' } },
    ]);
  });

  test('sets tokens aside', async () => {
    expect(await previewLines(database, ['1 Beast'])).toMatchObject([
      { exclusion: { kind: 'setAside' } },
    ]);
  });

  test.each([
    [
      ['1 Tymna the Weaver', '99 Island'],
      ['commander', 'main'],
    ],
    [
      ['99 Island', '', '1 Tymna the Weaver'],
      ['main', 'commander'],
    ],
    [
      ['1 Tymna the Weaver', '59 Island'],
      ['main', 'main'],
    ],
    [
      ['1 Opt', '99 Island'],
      ['main', 'main'],
    ],
  ])('%j has the sections %j', async (lines, expected) => {
    expect((await previewLines(database, lines, 'deck')).map(row => row.section)).toEqual(expected);
  });
});
