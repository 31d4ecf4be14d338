import { getEntry, listEntriesOfCards } from '../../../src/services/collection/entryQueries';
import { deleteEntries } from '../../../src/services/collection/entryWrites';
import {
  getOwnedQuantitiesByCard,
  getOwnedQuantitiesByPrinting,
} from '../../../src/services/collection/ownedQuantities';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry, addLocation } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

async function createCollection() {
  const database = await createTestDatabase();
  const original = await insertPrinting(database, { name: 'Opt', setCode: 'inv' });
  const reprint = await insertPrinting(database, { name: 'Opt', setCode: 'eld' });
  const locationId = await addLocation(database, 'Trade binder');
  const entry = await addEntry(database, original, { quantity: 2, addedAt: 1 });
  await addEntry(database, original, { finish: 'foil', locationId, addedAt: 2 });
  await addEntry(database, reprint, { quantity: 4, addedAt: 3 });
  await addEntry(database, await insertPrinting(database, { name: 'Shock' }));
  return { database, original, entry };
}

test("a card's owned quantity covers all printings and finishes", async () => {
  const { database, original } = await createCollection();

  expect(await getOwnedQuantitiesByCard(database.reader, [original.oracleId, 'unowned'])).toEqual(
    new Map([[original.oracleId, 7]]),
  );
});

test("a printing's owned quantity covers all finishes", async () => {
  const { database, original } = await createCollection();

  expect(await getOwnedQuantitiesByPrinting(database.reader, [original.cardId])).toEqual(
    new Map([[original.cardId, 3]]),
  );
});

test("a card's entries carry their printing and location name", async () => {
  const { database, original } = await createCollection();

  expect(await listEntriesOfCards(database.reader, [original.oracleId])).toMatchObject([
    { printing: { setCode: 'inv' }, locationName: null },
    { printing: { setCode: 'inv' }, locationName: 'Trade binder' },
    { printing: { setCode: 'eld' }, locationName: null },
  ]);
});

test('getEntry returns null once the entry is deleted', async () => {
  const { database, entry } = await createCollection();
  expect(await getEntry(database.reader, entry.id)).toMatchObject({ quantity: 2 });

  await database.transaction(tx => deleteEntries(tx, [entry]));

  expect(await getEntry(database.reader, entry.id)).toBeNull();
});
