import { eq } from 'drizzle-orm';
import range from 'lodash-es/range';
import {
  DEFAULT_SORT,
  EMPTY_FILTER,
  SORT_KEYS,
  type CollectionSort,
} from '../../../src/domain/collectionFilter';
import {
  COLLECTION_PAGE_SIZE,
  getCollectionTotals,
  listCollectionPage,
  listOwnedSets,
} from '../../../src/services/collection/collectionQueries';
import { deleteEntries } from '../../../src/services/collection/entryWrites';
import type { Database } from '../../../src/services/database/database';
import { printings } from '../../../src/services/database/schema/catalogue';
import { insertPrinting, type PrintingFixture } from '../../support/catalogueFixtures';
import { addEntry, type EntryFixture } from '../../support/collectionFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function addCard(printing: PrintingFixture, entry?: EntryFixture) {
  return addEntry(database, await insertPrinting(database, printing), entry);
}

function listPage(sort: CollectionSort = DEFAULT_SORT, offset = 0) {
  return listCollectionPage(database.reader, {
    filter: EMPTY_FILTER,
    sort,
    offset,
    limit: COLLECTION_PAGE_SIZE,
  });
}

async function listNames(sort: CollectionSort) {
  return (await listPage(sort)).map(entry => entry.printing?.name);
}

describe('values', () => {
  test('an empty collection has zero totals', async () => {
    expect(await getCollectionTotals(database.reader)).toEqual({
      entryCount: 0,
      copyCount: 0,
      unpricedCopyCount: 0,
      valueCents: 0,
    });
  });

  test.each([
    ['nonfoil', 300],
    ['foil', 750],
    ['etched', 2700],
  ] as const)('three %s copies have a line value of %i cents', async (finish, expectedCents) => {
    await addCard(
      { name: 'Opt', nonfoilCents: 100, foilCents: 250, etchedCents: 900 },
      { finish, quantity: 3 },
    );

    expect(await listPage()).toMatchObject([{ lineValueCents: expectedCents }]);
    expect(await getCollectionTotals(database.reader)).toMatchObject({ valueCents: expectedCents });
  });

  test('a null price adds nothing to the total and counts its copies as unpriced', async () => {
    await addCard({ name: 'Opt', nonfoilCents: 100 });
    await addCard(
      { name: 'Shock', nonfoilCents: 100, foilCents: null },
      { finish: 'foil', quantity: 4 },
    );

    expect(await getCollectionTotals(database.reader)).toEqual({
      entryCount: 2,
      copyCount: 5,
      unpricedCopyCount: 4,
      valueCents: 100,
    });
    expect(await listPage()).toMatchObject([{ lineValueCents: 100 }, { lineValueCents: null }]);
  });

  test('a duplicate increments the existing entry and doubles its line value', async () => {
    const entry = await addCard({ name: 'Opt', nonfoilCents: 100 });
    await addEntry(database, entry);

    expect(await listPage()).toMatchObject([{ quantity: 2, lineValueCents: 200 }]);
  });

  test('a price update changes the total', async () => {
    const { cardId } = await addCard({ name: 'Opt', nonfoilCents: 100 }, { quantity: 2 });
    await database.transaction(tx =>
      tx.update(printings).set({ nonfoilCents: 175 }).where(eq(printings.cardId, cardId)),
    );

    expect(await getCollectionTotals(database.reader)).toMatchObject({ valueCents: 350 });
  });

  test('a deleted entry is neither listed nor counted', async () => {
    const entry = await addCard({ name: 'Opt' });
    await database.transaction(tx => deleteEntries(tx, [entry]));

    expect(await listPage()).toEqual([]);
    expect(await getCollectionTotals(database.reader)).toMatchObject({ copyCount: 0 });
  });

  test('an entry is listed and counted before its printing arrives, and priced afterwards', async () => {
    await addEntry(database, { cardId: 'late' }, { quantity: 2 });
    expect(await listPage()).toMatchObject([{ printing: null, quantity: 2 }]);
    expect(await getCollectionTotals(database.reader)).toMatchObject({
      copyCount: 2,
      unpricedCopyCount: 2,
    });

    await insertPrinting(database, { name: 'Opt', cardId: 'late', nonfoilCents: 40 });
    expect(await getCollectionTotals(database.reader)).toMatchObject({
      valueCents: 80,
      unpricedCopyCount: 0,
    });
  });
});

describe('sorting', () => {
  test('value sorts by line value, with unpriced entries last', async () => {
    await addCard({ name: 'Unpriced', nonfoilCents: null });
    await addCard({ name: 'Single', nonfoilCents: 500 });
    await addCard({ name: 'Playset', nonfoilCents: 200 }, { quantity: 4 });

    expect(await listNames({ key: 'value', isDescending: true })).toEqual([
      'Playset',
      'Single',
      'Unpriced',
    ]);
  });

  test('name ignores accents and letter case', async () => {
    for (const name of ['Zap', 'Éomer', 'Æther Vial', 'Fog']) {
      await addCard({ name });
    }

    expect(await listNames({ key: 'name', isDescending: false })).toEqual([
      'Æther Vial',
      'Éomer',
      'Fog',
      'Zap',
    ]);
  });

  test('date added sorts in both directions', async () => {
    await addCard({ name: 'Second' }, { addedAt: 2000 });
    await addCard({ name: 'First' }, { addedAt: 1000 });

    expect(await listNames({ key: 'addedAt', isDescending: true })).toEqual(['Second', 'First']);
    expect(await listNames({ key: 'addedAt', isDescending: false })).toEqual(['First', 'Second']);
  });

  test('set and number sorts by set code, then by natural collector number', async () => {
    for (const name of ['ELD-303', 'CN2-22', 'ELD-90', 'C20-9']) {
      const [setCode, collectorNumber] = name.toLowerCase().split('-');
      await addCard({ name, setCode, collectorNumber });
    }

    expect(await listNames({ key: 'setNumber', isDescending: false })).toEqual([
      'C20-9',
      'CN2-22',
      'ELD-90',
      'ELD-303',
    ]);
  });

  test('collector numbers with a set prefix sort naturally within their set', async () => {
    for (const name of ['ELD-303', 'CN2-22', 'ELD-90', 'C20-9']) {
      await addCard({ name, setCode: 'plst', collectorNumber: name });
    }

    expect(await listNames({ key: 'setNumber', isDescending: false })).toEqual([
      'C20-9',
      'CN2-22',
      'ELD-90',
      'ELD-303',
    ]);
  });
});

test.each(SORT_KEYS)('pages sorted by %s hold each tied entry exactly once', async key => {
  const printing = await insertPrinting(database, { name: 'Opt' });
  for (const index of range(COLLECTION_PAGE_SIZE + 5)) {
    await addEntry(database, printing, { locationId: `box-${index}`, addedAt: 1000 });
  }

  const firstPage = await listPage({ key, isDescending: true }, 0);
  const secondPage = await listPage({ key, isDescending: true }, COLLECTION_PAGE_SIZE);

  expect([firstPage.length, secondPage.length]).toEqual([COLLECTION_PAGE_SIZE, 5]);
  expect(new Set([...firstPage, ...secondPage].map(entry => entry.id)).size).toBe(
    COLLECTION_PAGE_SIZE + 5,
  );
});

test('filtered pages continue in order where the matches leave the leading rows', async () => {
  const foilIndexes = [0, 1, 2, 44];
  for (const index of range(45)) {
    const finish = foilIndexes.includes(index) ? 'foil' : 'nonfoil';
    await addCard({ name: `Card ${index}` }, { addedAt: index, finish });
  }
  const listAddedTimes = async (offset: number) => {
    const page = await listCollectionPage(database.reader, {
      filter: { ...EMPTY_FILTER, finishes: ['foil'] },
      sort: { key: 'addedAt', isDescending: false },
      offset,
      limit: 2,
    });
    return page.map(entry => entry.addedAt);
  };

  expect([...(await listAddedTimes(0)), ...(await listAddedTimes(2))]).toEqual(foilIndexes);
});

test('listOwnedSets omits sets without an owned printing', async () => {
  await addCard({ name: 'Opt', setCode: 'eld' });
  await insertPrinting(database, { name: 'Shock', setCode: 'm21' });

  expect(await listOwnedSets(database.reader)).toMatchObject([{ setCode: 'eld' }]);
});
