import type { Database } from '../../../src/services/database/database';
import { getInsights } from '../../../src/services/valuation/insights';
import { insertPrinting, type PrintingFixture } from '../../support/catalogueFixtures';
import { addEntry, type EntryFixture } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function addCard(fixture: PrintingFixture, ...entryFixtures: EntryFixture[]) {
  const printing = await insertPrinting(database, fixture);
  for (const entryFixture of entryFixtures) {
    await addEntry(database, printing, entryFixture);
  }
}

test('the most valuable cards rank by the price of one copy, with one row a finish', async () => {
  await addCard({ name: 'Opt', nonfoilCents: 100 }, { quantity: 50 });
  await addCard({ name: 'Fog', nonfoilCents: null }, {});
  await addCard(
    { name: 'Shock', nonfoilCents: 200, foilCents: 900 },
    { quantity: 2 },
    { condition: 'LP' },
    { finish: 'foil' },
  );

  const { mostValuableHoldings } = await getInsights(database.reader);

  expect(mostValuableHoldings.map(row => [row.printing.name, row.finish, row.quantity])).toEqual([
    ['Shock', 'foil', 1],
    ['Shock', 'nonfoil', 3],
    ['Opt', 'nonfoil', 50],
  ]);
});

test('each downloaded copy is in one set, one color group and one rarity', async () => {
  const set = { name: 'Alpha' };
  await addCard(
    { name: 'Opt', colors: 'U', rarity: 'common', setCode: 'aaa', set, nonfoilCents: 100 },
    { quantity: 3 },
  );
  await addCard(
    { name: 'Helix', colors: 'WR', rarity: 'rare', setCode: 'aaa', set, nonfoilCents: 500 },
    {},
  );
  await addCard({ name: 'Ring', colors: '', rarity: 'rare', setCode: 'bbb', nonfoilCents: 50 }, {});
  await addEntry(database, { cardId: '0b6f6d0e-3c53-4f0b-9c55-0d5a3c1e7a01' });

  expect(await getInsights(database.reader)).toMatchObject({
    valuesBySet: [
      { key: 'aaa', name: 'Alpha', copyCount: 4, valueCents: 800 },
      { key: 'bbb', copyCount: 1, valueCents: 50 },
    ],
    valuesByColor: [
      { key: 'multicolor', valueCents: 500 },
      { key: 'U', valueCents: 300 },
      { key: 'colorless', valueCents: 50 },
    ],
    valuesByRarity: [
      { key: 'rare', valueCents: 550 },
      { key: 'common', valueCents: 300 },
    ],
  });
});

test('the gain leaves out other currencies and unpriced cards', async () => {
  const purchase = { purchasePriceCents: 300, purchaseCurrency: 'USD' };
  await addCard(
    { name: 'Opt', nonfoilCents: 400 },
    { ...purchase, quantity: 2 },
    { condition: 'LP' },
  );
  await addCard({ name: 'Shock', nonfoilCents: 50 }, purchase);
  await addCard(
    { name: 'Ring', nonfoilCents: 9000 },
    { ...purchase, purchaseCurrency: 'EUR', quantity: 4 },
  );
  await addCard({ name: 'Fog', nonfoilCents: null }, purchase);

  const { purchaseTotals, purchaseChanges } = await getInsights(database.reader);

  expect(purchaseTotals).toEqual({
    copyCount: 3,
    paidCents: 900,
    valueCents: 850,
    otherCurrencyCopyCount: 4,
    unpricedCopyCount: 1,
  });
  expect(purchaseChanges.map(row => [row.printing.name, row.startCents, row.endCents])).toEqual([
    ['Shock', 300, 50],
    ['Opt', 300, 400],
  ]);
});

test('a collection without purchase prices has no purchase totals', async () => {
  await addCard({ name: 'Opt' }, {});

  expect((await getInsights(database.reader)).purchaseTotals).toBeNull();
});
