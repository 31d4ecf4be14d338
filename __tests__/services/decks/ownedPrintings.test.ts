import { listOwnedPrintings } from '../../../src/services/decks/ownedPrintings';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

const shock = { name: 'Shock', ownedQuantity: 3 };
const opt = { name: 'Opt', ownedQuantity: 1 };

test.each([
  { searchText: '', offset: 0, expectedRows: [opt, shock] },
  { searchText: '', offset: 1, expectedRows: [shock] },
  { searchText: 'sho', offset: 0, expectedRows: [shock] },
])(
  'the search $searchText from offset $offset gives one row for each printing',
  async ({ searchText, offset, expectedRows }) => {
    const database = await createTestDatabase();
    const shockPrinting = await insertPrinting(database, { name: 'Shock' });
    await addEntry(database, shockPrinting, { quantity: 2 });
    await addEntry(database, shockPrinting, { finish: 'foil' });
    await addEntry(database, await insertPrinting(database, { name: 'Opt' }));
    const rows = await listOwnedPrintings(
      database.reader,
      { searchText, colors: [] },
      { offset, limit: 10 },
    );
    expect(rows).toMatchObject(expectedRows);
  },
);
