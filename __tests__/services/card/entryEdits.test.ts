import { getEntryId } from '../../../src/domain/sync/rowIds';
import {
  buildDefaultEntryKey,
  saveEntryDetails,
  stepEntryQuantity,
} from '../../../src/services/card/entryEdits';
import { getEntry } from '../../../src/services/collection/entryQueries';
import {
  addCopies,
  deleteEntries,
  updateEntryDetails,
} from '../../../src/services/collection/entryWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

async function createEntry(quantity: number) {
  const database = await createTestDatabase();
  const key = buildDefaultEntryKey(await insertPrinting(database, { name: 'Opt' }));
  await database.transaction(tx => addCopies(tx, [{ key, quantity }]));
  const readEntry = async () => (await getEntry(database.reader, getEntryId(key)))!;
  const stepQuantity = (delta: number) =>
    database.transaction(tx => stepEntryQuantity(tx, getEntryId(key), delta));
  return { database, key, readEntry, stepQuantity };
}

test('two stepper taps before a render both count', async () => {
  const { readEntry, stepQuantity } = await createEntry(1);

  await Promise.all([stepQuantity(1), stepQuantity(1)]);

  expect(await readEntry()).toMatchObject({ quantity: 3 });
});

test('stepper taps never delete the entry', async () => {
  const { readEntry, stepQuantity } = await createEntry(2);

  await Promise.all([stepQuantity(-1), stepQuantity(-1)]);

  expect(await readEntry()).toMatchObject({ quantity: 1 });
});

test('a stepper tap past 9,999 names the limit', async () => {
  const { stepQuantity } = await createEntry(9999);

  await expect(stepQuantity(1)).rejects.toThrow('9,999');
});

test('saving a note keeps a purchase price that changed while the form was open', async () => {
  const { database, key, readEntry } = await createEntry(1);
  const initialEntry = await readEntry();
  await database.transaction(tx =>
    updateEntryDetails(tx, key, { purchasePriceCents: 50, purchaseCurrency: 'EUR' }),
  );

  await database.transaction(tx =>
    saveEntryDetails(tx, initialEntry, { purchasePriceCents: null, note: 'Signed' }),
  );

  expect(await readEntry()).toMatchObject({ purchasePriceCents: 50, note: 'Signed' });
});

test('saving a note on a deleted entry is refused', async () => {
  const { database, key, readEntry } = await createEntry(1);
  const entry = await readEntry();
  await database.transaction(tx => deleteEntries(tx, [key]));

  const saving = database.transaction(tx =>
    saveEntryDetails(tx, entry, { purchasePriceCents: null, note: 'Signed' }),
  );

  await expect(saving).rejects.toThrow('no longer in your collection');
});
