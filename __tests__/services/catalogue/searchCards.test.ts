import { searchCards } from '../../../src/services/catalogue/searchCards';
import type { Database } from '../../../src/services/database/database';
import { insertPrinting, type PrintingFixture } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

const FIXTURES: PrintingFixture[] = [
  { name: 'Chain Lightning', printingCount: 50 },
  { name: 'Lightning Axe' },
  { name: 'Lightning Bolt', printingCount: 2, setCode: 'm11', releasedAt: '2010-07-16' },
  { name: 'Lightning Bolt', setCode: '2x2', releasedAt: '2022-07-08' },
  { name: 'Lightning', isPlayable: false },
  { name: 'Blightning' },
  { name: "Lim-Dûl's Vault" },
  { name: 'Aether Vial' },
  { name: 'Fire // Ice' },
  { name: 'Ice Storm', printingCount: 9 },
  { name: 'Shock' },
  { name: 'Titanoth Rex', searchText: '| titanoth rex | godzilla primeval champion |' },
];

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  for (const fixture of FIXTURES) {
    await insertPrinting(database, fixture);
  }
});

async function searchNames(query: string) {
  return (await searchCards(database.reader, query)).map(result => result.card.name);
}

test('ranks name prefixes by reprints, then word prefixes, then tokens', async () => {
  expect(await searchNames('lightning')).toEqual([
    'Lightning Bolt',
    'Lightning Axe',
    'Chain Lightning',
    'Lightning',
  ]);
});

test('ranks a whole face name before a prefix', async () => {
  expect(await searchNames('ice')).toEqual(['Fire // Ice', 'Ice Storm']);
});

test.each([
  ["Lim-Dul's Vault", "Lim-Dûl's Vault"],
  ['Lim-Dûl’s Vault', "Lim-Dûl's Vault"],
  ['Æther Vial', 'Aether Vial'],
  ['AEther Vial', 'Aether Vial'],
  ['bolt light', 'Lightning Bolt'],
  ['Fire/Ice', 'Fire // Ice'],
  ['godzilla', 'Titanoth Rex'],
  ['s', 'Shock'],
])('%s finds only %s', async (query, expected) => {
  expect(await searchNames(query)).toEqual([expected]);
});

test.each([
  ['lightnig bolt', 'Lightning Bolt'],
  ['ligthning bo', 'Lightning Bolt'],
  ['lightningbolt', 'Lightning Bolt'],
  ['shcok', 'Shock'],
  ['zhock', 'Shock'],
  ['valt', "Lim-Dûl's Vault"],
])('the typo %s finds %s first', async (query, expected) => {
  expect((await searchNames(query))[0]).toBe(expected);
});

test.each(['', '   ', `%_'"|`, 'qwerty', 'x '.repeat(5000)])(
  'query %# finds nothing',
  async query => {
    expect(await searchNames(query)).toEqual([]);
  },
);

test('groups printings under their card, newest first', async () => {
  const [result] = await searchCards(database.reader, 'lightning bolt');
  expect(result?.printings.map(printing => printing.setCode)).toEqual(['2x2', 'm11']);
});
