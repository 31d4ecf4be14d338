import type { Database } from '../../../src/services/database/database';
import {
  listOwnedPrintings,
  type OwnedPrintingFilter,
} from '../../../src/services/decks/ownedPrintings';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

const NO_FILTER = { searchText: '', colors: [], allowedColors: null, isLegendary: false };

let database: Database;

beforeAll(async () => {
  database = await createTestDatabase();
  const shock = await insertPrinting(database, { name: 'Shock' });
  await addEntry(database, shock, { quantity: 2 });
  await addEntry(database, shock, { finish: 'foil' });
  for (const fixture of [
    { name: 'Niv-Mizzet', typeLine: 'Legendary Creature — Dragon', colors: 'UR' },
    { name: 'Sol Ring', typeLine: 'Artifact', colors: '' },
    { name: 'Treasure', isPlayable: false },
  ]) {
    await addEntry(database, await insertPrinting(database, fixture));
  }
});

test('a page has one row for each printing, with its total quantity', async () => {
  const rows = await listOwnedPrintings(database.reader, NO_FILTER, { offset: 1, limit: 1 });
  expect(rows).toMatchObject([{ name: 'Shock', ownedQuantity: 3 }]);
});

test.each<[Partial<OwnedPrintingFilter>, string[]]>([
  [{}, ['Niv-Mizzet', 'Shock', 'Sol Ring']],
  [{ searchText: 'sho' }, ['Shock']],
  [{ colors: ['U'] }, ['Niv-Mizzet']],
  [{ allowedColors: ['R'] }, ['Shock', 'Sol Ring']],
  [{ allowedColors: [] }, ['Sol Ring']],
  [{ isLegendary: true }, ['Niv-Mizzet']],
])('the filter %j selects %j', async (overrides, expectedNames) => {
  const rows = await listOwnedPrintings(
    database.reader,
    { ...NO_FILTER, ...overrides },
    { offset: 0, limit: 10 },
  );
  expect(rows.map(row => row.name)).toEqual(expectedNames);
});
