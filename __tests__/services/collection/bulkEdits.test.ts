import omit from 'lodash-es/omit';
import { DEFAULT_SORT, EMPTY_FILTER } from '../../../src/domain/collectionFilter';
import {
  changeEntriesByIds,
  countCopies,
  deleteEntriesByIds,
  listPrintingQuantities,
  type EntryKeyChange,
} from '../../../src/services/collection/bulkEdits';
import { listCollectionPage } from '../../../src/services/collection/collectionQueries';
import type { Database } from '../../../src/services/database/database';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addEntry, commitDrafts } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;
let printing: { cardId: string };

beforeEach(async () => {
  database = await createTestDatabase();
  printing = await insertPrinting(database, { name: 'Opt' });
});

async function listEntries() {
  const page = await listCollectionPage(database.reader, {
    filter: EMPTY_FILTER,
    sort: DEFAULT_SORT,
    offset: 0,
    limit: 10,
  });
  return page.map(entry => omit(entry, 'updatedAt'));
}

function changeEntries(entries: { id: string }[], change: EntryKeyChange) {
  return database.transaction(tx =>
    changeEntriesByIds(
      tx,
      entries.map(entry => entry.id),
      change,
    ),
  );
}

test.each<EntryKeyChange>([
  { locationId: 'box' },
  { condition: 'LP' },
  { finish: 'foil' },
  { language: 'ja' },
])('%j changes every copy and keeps the note', async change => {
  const entry = await addEntry(database, printing, { quantity: 3, note: 'Signed' });

  await changeEntries([entry], change);

  expect(await listEntries()).toMatchObject([{ ...change, quantity: 3, note: 'Signed' }]);
});

test('a change merges entries, and its undo separates them', async () => {
  const entries = [
    await addEntry(database, printing, { condition: 'NM', quantity: 1 }),
    await addEntry(database, printing, { condition: 'LP', quantity: 2, note: 'Bent' }),
    await addEntry(database, printing, { condition: 'MP', quantity: 4 }),
  ];
  const originalEntries = await listEntries();

  const undoDrafts = await changeEntries(entries, { condition: 'NM' });
  expect(await listEntries()).toMatchObject([{ condition: 'NM', quantity: 7 }]);

  await commitDrafts(database, undoDrafts);
  expect(await listEntries()).toEqual(originalEntries);
});

test('a finish change skips and counts the copies whose printing lacks the finish', async () => {
  const nonfoilOnly = await insertPrinting(database, { name: 'Shock', finishes: ['nonfoil'] });
  const entries = [
    await addEntry(database, printing),
    await addEntry(database, nonfoilOnly, { quantity: 2 }),
  ];

  const entryIds = entries.map(entry => entry.id);
  expect(await countCopies(database.reader, entryIds)).toBe(3);
  expect(await countCopies(database.reader, entryIds, 'foil')).toBe(1);

  await changeEntries(entries, { finish: 'foil' });

  expect((await listEntries()).map(entry => entry.finish)).toEqual(['foil', 'nonfoil']);
});

test('a merge past 9,999 copies is refused and changes nothing', async () => {
  await addEntry(database, printing, { quantity: 9999 });
  const entry = await addEntry(database, printing, { condition: 'LP' });

  await expect(changeEntries([entry], { condition: 'NM' })).rejects.toThrow('9,999');

  expect(await listEntries()).toMatchObject([{ quantity: 9999 }, { quantity: 1 }]);
});

test('undoing a deletion restores the entry with its details', async () => {
  const entry = await addEntry(database, printing, {
    quantity: 2,
    note: 'Signed',
    purchasePriceCents: 80,
    purchaseCurrency: 'EUR',
  });
  const originalEntries = await listEntries();

  const undoDrafts = await database.transaction(tx => deleteEntriesByIds(tx, [entry.id]));
  expect(await listEntries()).toEqual([]);

  await commitDrafts(database, undoDrafts);
  expect(await listEntries()).toEqual(originalEntries);
});

test('listPrintingQuantities sums the selected entries of a printing', async () => {
  const nonfoil = await addEntry(database, printing, { quantity: 2 });
  const foil = await addEntry(database, printing, { finish: 'foil' });
  await addEntry(database, printing, { condition: 'HP' });

  expect(await listPrintingQuantities(database.reader, [nonfoil.id, foil.id])).toEqual([
    { cardId: printing.cardId, quantity: 3 },
  ]);
});
