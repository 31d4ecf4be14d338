import type { Database } from '../../../src/services/database/database';
import {
  getUnassignedTotals,
  listLocations,
} from '../../../src/services/locations/locationQueries';
import { deleteLocation, updateLocation } from '../../../src/services/locations/locationWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry, addLocation, commitDrafts } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;
let printing: { cardId: string };
let locationId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  printing = await insertPrinting(database, { name: 'Opt', nonfoilCents: 100 });
  locationId = await addLocation(database, 'Box 10');
  await addEntry(database, printing, { locationId, quantity: 3 });
});

test('locations are listed in natural order with their count and value', async () => {
  await addLocation(database, 'box 2');

  expect(await listLocations(database.reader)).toMatchObject([
    { name: 'box 2', copyCount: 0, valueCents: 0 },
    { name: 'Box 10', copyCount: 3, valueCents: 300 },
  ]);
});

test('renaming a location keeps its cards', async () => {
  await database.transaction(tx =>
    updateLocation(tx, locationId, { name: 'Rares', kind: 'binder' }),
  );

  expect(await listLocations(database.reader)).toMatchObject([
    { name: 'Rares', kind: 'binder', copyCount: 3 },
  ]);
});

test('a name that differs from an existing one only in letter case is refused', async () => {
  await expect(addLocation(database, 'BOX 10')).rejects.toThrow(
    'You already have a location called “Box 10”.',
  );
});

test('deleting a location merges its copies into the entries without a location', async () => {
  await addEntry(database, printing);

  await database.transaction(tx => deleteLocation(tx, locationId));

  expect(await listLocations(database.reader)).toEqual([]);
  expect(await getUnassignedTotals(database.reader)).toEqual({ copyCount: 4, valueCents: 400 });
});

test('undoing a deletion returns only the copies that the location held', async () => {
  await addEntry(database, printing);

  await commitDrafts(database, await database.transaction(tx => deleteLocation(tx, locationId)));

  expect(await listLocations(database.reader)).toMatchObject([{ isDeleted: false, copyCount: 3 }]);
  expect(await getUnassignedTotals(database.reader)).toMatchObject({ copyCount: 1 });
});

test('a deleted location that receives copies stays listed', async () => {
  await database.transaction(tx => deleteLocation(tx, locationId));

  await addEntry(database, printing, { locationId });

  expect(await listLocations(database.reader)).toMatchObject([{ name: 'Box 10', copyCount: 1 }]);
});
