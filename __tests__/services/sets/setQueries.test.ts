import {
  EMPTY_SET_FILTER,
  filterSetPrintings,
  sumSetCompletionCost,
  type SetPrintingFilter,
} from '../../../src/domain/sets/setPrintings';
import { filterSets, getCompletionPercent } from '../../../src/domain/sets/setProgress';
import type { Database } from '../../../src/services/database/database';
import {
  getSetOwnership,
  listSetPrintings,
  listSetProgress,
} from '../../../src/services/sets/setQueries';
import { insertPrinting } from '../../support/catalogueFixtures';
import { setOwnedQuantity } from '../../support/deckFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  [10, 250, 4],
  [399, 400, 99],
  [400, 400, 100],
  [29, 100, 29],
  [0, 0, 0],
])('%i of %i printings is %i percent', (ownedCount, totalCount, expectedPercent) => {
  expect(getCompletionPercent(ownedCount, totalCount)).toBe(expectedPercent);
});

test('two finishes of a printing count once', async () => {
  const opt = await insertPrinting(database, { name: 'Opt', set: { cardCount: 12 } });
  await setOwnedQuantity(database, opt, 1);
  await setOwnedQuantity(database, opt, 1, { finish: 'foil' });
  await setOwnedQuantity(database, await insertPrinting(database, { name: 'Fog' }), 1);

  expect(await listSetProgress(database.reader)).toMatchObject([{ ownedCount: 2, cardCount: 12 }]);
});

test('a token counts for its own set', async () => {
  await insertPrinting(database, { name: 'Opt', setCode: 'eld' });
  const token = await insertPrinting(database, {
    name: 'Food',
    setCode: 'teld',
    set: { parentSetCode: 'eld' },
  });
  await setOwnedQuantity(database, token, 1);

  expect(await listSetProgress(database.reader)).toMatchObject([
    { setCode: 'teld', ownedCount: 1 },
    { setCode: 'eld', ownedCount: 0 },
  ]);
});

test('started sets come first, then the newest', async () => {
  const oldest = await insertPrinting(database, {
    name: 'A',
    setCode: 'lea',
    releasedAt: '1993-08-05',
  });
  await insertPrinting(database, { name: 'B', setCode: 'eld', releasedAt: '2019-10-04' });
  await insertPrinting(database, { name: 'C', setCode: 'blb', releasedAt: '2024-08-02' });
  await setOwnedQuantity(database, oldest, 1);
  expect((await listSetProgress(database.reader)).map(set => set.setCode)).toEqual([
    'lea',
    'blb',
    'eld',
  ]);
});

test.each([
  ['all', 'ELDRAINE throne', ['eld']],
  ['all', 'c20', ['c20']],
  ['commander', '', ['c20']],
  ['started', '', []],
] as const)(
  'the category %s and the query %j select %j',
  async (category, query, expectedCodes) => {
    await insertPrinting(database, {
      name: 'A',
      setCode: 'eld',
      set: { name: 'Throne of Eldraine' },
    });
    await insertPrinting(database, {
      name: 'B',
      setCode: 'c20',
      set: { name: 'Ikoria', setType: 'commander' },
    });
    const sets = filterSets(await listSetProgress(database.reader), category, query);
    expect(sets.map(set => set.setCode)).toEqual(expectedCodes);
  },
);

test('printings are listed in the natural order of their collector numbers', async () => {
  for (const collectorNumber of ['ELD-303', 'CN2-22', 'ELD-90', 'C20-9']) {
    await insertPrinting(database, { name: collectorNumber, setCode: 'plst', collectorNumber });
  }
  const printings = await listSetPrintings(database.reader, 'plst');
  expect(printings.map(printing => printing.collectorNumber)).toEqual([
    'C20-9',
    'CN2-22',
    'ELD-90',
    'ELD-303',
  ]);
});

describe('a partly owned set', () => {
  async function loadSet() {
    const vault = await insertPrinting(database, { name: "Lim-Dûl's Vault", collectorNumber: '1' });
    await insertPrinting(database, {
      name: 'Tymna',
      collectorNumber: '2',
      rarity: 'rare',
      finishes: ['foil'],
      nonfoilCents: null,
    });
    await insertPrinting(database, { name: 'Fog', collectorNumber: '12', nonfoilCents: null });
    await setOwnedQuantity(database, vault, 2);
    await setOwnedQuantity(database, vault, 1, { finish: 'foil' });
    const printings = await listSetPrintings(database.reader, 'tst');
    return { printings, ...(await getSetOwnership(database.reader, 'tst')) };
  }

  test('the owned value uses the finish of each copy', async () => {
    expect((await loadSet()).valueCents).toBe(500);
  });

  test('the completion cost covers each unowned printing in its default finish', async () => {
    const { printings, quantities } = await loadSet();
    expect(sumSetCompletionCost(printings, quantities)).toEqual({
      valueCents: 300,
      unpricedCopyCount: 1,
    });
  });

  test.each<[Partial<SetPrintingFilter>, string[]]>([
    [{}, ['1', '2', '12']],
    [{ ownership: 'owned' }, ['1']],
    [{ ownership: 'missing' }, ['2', '12']],
    [{ rarity: 'rare' }, ['2']],
    [{ query: 'lim-dul' }, ['1']],
    [{ query: '#12' }, ['12']],
  ])('the filter %j selects %j', async (overrides, expectedNumbers) => {
    const { printings, quantities } = await loadSet();
    const filter = { ...EMPTY_SET_FILTER, ...overrides };
    const matches = filterSetPrintings(printings, quantities, filter);
    expect(matches.map(printing => printing.collectorNumber)).toEqual(expectedNumbers);
  });
});
