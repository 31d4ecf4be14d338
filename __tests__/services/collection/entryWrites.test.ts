import { gt } from 'drizzle-orm';
import fc from 'fast-check';
import { buildEntryKey } from '../../../src/domain/sync/rowKeys';
import { UserError } from '../../../src/domain/UserError';
import {
  addCopies,
  deleteEntries,
  moveCopies,
  removeCopies,
  setEntryQuantity,
  updateEntryDetails,
} from '../../../src/services/collection/entryWrites';
import type { Database, Transaction } from '../../../src/services/database/database';
import { entries } from '../../../src/services/database/schema/userData';
import { writeStoredValue } from '../../../src/services/database/storedValues';
import { commitMutations } from '../../../src/services/sync/commitMutations';
import { countPendingMutations, readOutboxBatch } from '../../../src/services/sync/outbox';
import { LAST_SYNCED_AT } from '../../../src/services/sync/syncValues';
import { createTestDatabase } from '../../support/testDatabase';

const key = buildEntryKey({ cardId: '0b6f6d0e-3c53-4f0b-9c55-0d5a3c1e7a01', finish: 'nonfoil' });
const foilKey = { ...key, finish: 'foil' as const };
const details = { note: 'Signed', purchasePriceCents: 250, purchaseCurrency: 'EUR', addedAt: 5 };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function listOwnedEntries() {
  const rows = await database.reader
    .select()
    .from(entries)
    .where(gt(entries.quantity, 0))
    .orderBy(entries.finish);
  return rows.map(({ updatedAt, ...entry }) => entry);
}

test('adding the same key twice increments one entry', async () => {
  await database.transaction(tx => addCopies(tx, [{ key, quantity: 2 }]));
  await database.transaction(tx => addCopies(tx, [{ key, quantity: 1 }]));

  expect(await listOwnedEntries()).toMatchObject([{ ...key, quantity: 3 }]);
  expect(await countPendingMutations(database.reader)).toBe(2);
});

test('an addition past 9,999 throws a UserError and writes nothing', async () => {
  const additions = [foilKey, key, key].map(entryKey => ({ key: entryKey, quantity: 5000 }));

  await expect(database.transaction(tx => addCopies(tx, additions))).rejects.toThrow(
    new UserError('One entry can hold at most 9,999 copies of a card.'),
  );
  expect(await listOwnedEntries()).toEqual([]);
  expect(await countPendingMutations(database.reader)).toBe(0);
});

test('a move that the target cannot hold throws a UserError', async () => {
  const additions = [key, foilKey].map(entryKey => ({ key: entryKey, quantity: 5000 }));
  await database.transaction(tx => addCopies(tx, additions));

  await expect(
    database.transaction(tx => moveCopies(tx, [{ key, targetKey: foilKey, quantity: 5000 }])),
  ).rejects.toThrow(UserError);
});

test.each(['x'.repeat(1001), 'a\0b', 'a\ud83db'])('unstorable note %# is refused', async note => {
  await expect(database.transaction(tx => updateEntryDetails(tx, key, { note }))).rejects.toThrow(
    UserError,
  );
});

test('a removal is queued with the number of copies that the device had', async () => {
  await database.transaction(tx => addCopies(tx, [{ key, quantity: 2 }]));
  await database.transaction(tx => removeCopies(tx, [{ key, quantity: 5 }]));

  const batch = await readOutboxBatch(database.reader, 10);
  expect(batch?.mutations).toMatchObject([{ delta: 2 }, { delta: -2 }]);
});

test('a move carries the details and can mark the printing certain', async () => {
  await database.transaction(tx =>
    addCopies(tx, [{ key, quantity: 2, details: { ...details, isPrintingCertain: false } }]),
  );
  await database.transaction(tx =>
    moveCopies(tx, [{ key, targetKey: foilKey, quantity: 1, isPrintingCertain: true }]),
  );

  expect(await listOwnedEntries()).toMatchObject([
    { ...foilKey, ...details, quantity: 1, isPrintingCertain: true },
    { ...key, ...details, quantity: 1, isPrintingCertain: false },
  ]);
});

test('choosing the same printing marks the entry certain', async () => {
  await database.transaction(tx =>
    addCopies(tx, [{ key, quantity: 1, details: { isPrintingCertain: false } }]),
  );
  await database.transaction(tx =>
    moveCopies(tx, [{ key, targetKey: key, quantity: 1, isPrintingCertain: true }]),
  );

  expect(await listOwnedEntries()).toMatchObject([{ quantity: 1, isPrintingCertain: true }]);
});

test('undoing a deletion restores the note and the purchase price', async () => {
  await database.transaction(tx => addCopies(tx, [{ key, quantity: 2, details }]));
  const undoDrafts = await database.transaction(tx => deleteEntries(tx, [key]));
  await database.transaction(tx => commitMutations(tx, undoDrafts));

  expect(await listOwnedEntries()).toMatchObject([{ ...details, quantity: 2 }]);
});

test.each([null, 1])('undo reverses any edit, with lastSyncedAt %p', async lastSyncedAt => {
  await database.transaction(tx => writeStoredValue(tx, LAST_SYNCED_AT, lastSyncedAt));
  const anyKey = fc.constantFrom(key, foilKey);
  const anyQuantity = fc.integer({ min: 1, max: 3 });
  const anyDetails = fc.constantFrom({}, details, { note: 'Bent', isPrintingCertain: false });
  const anyEdit = fc
    .tuple(fc.nat(5), anyKey, anyKey, anyQuantity, anyDetails)
    .map(([editIndex, entryKey, targetKey, quantity, entryDetails]) => (tx: Transaction) => {
      const copies = { key: entryKey, quantity };
      return [
        () => addCopies(tx, [{ ...copies, details: entryDetails }, copies]),
        () => removeCopies(tx, [copies]),
        () => moveCopies(tx, [{ ...copies, targetKey, isPrintingCertain: true }]),
        () => setEntryQuantity(tx, entryKey, quantity),
        () => updateEntryDetails(tx, entryKey, entryDetails),
        () => deleteEntries(tx, [entryKey]),
      ][editIndex]!();
    });

  await fc.assert(
    fc.asyncProperty(anyEdit, anyEdit, async (keptEdit, undoneEdit) => {
      await database.transaction(keptEdit);
      const expectedEntries = await listOwnedEntries();
      const undoDrafts = await database.transaction(undoneEdit);
      await database.transaction(tx => commitMutations(tx, undoDrafts));
      expect(await listOwnedEntries()).toEqual(expectedEntries);
    }),
    { seed: 1, numRuns: 300 },
  );
});
