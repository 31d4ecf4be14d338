import { gt, sql } from 'drizzle-orm';
import { computeFingerprint } from '../../../src/domain/import/fingerprint';
import { isIncluded } from '../../../src/domain/import/importRows';
import { getCollectionTotals } from '../../../src/services/collection/collectionQueries';
import type { Database } from '../../../src/services/database/database';
import { locationTotals, ownedEntries } from '../../../src/services/database/schema/ownedEntries';
import { entries } from '../../../src/services/database/schema/userData';
import { importCollection } from '../../../src/services/import/importCollection';
import { listImports, undoImport } from '../../../src/services/import/importHistory';
import { listLocations } from '../../../src/services/locations/locationQueries';
import { createLocation } from '../../../src/services/locations/locationWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { ignoreProgress, importLines, previewLines } from '../../support/imports';
import { createTestDatabase } from '../../support/testDatabase';

const HEADER = 'Count,Name,Edition,Collector Number,Foil';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertPrinting(database, {
    name: 'Lightning Bolt',
    setCode: 'm11',
    collectorNumber: '149',
  });
});

function listEntries() {
  return database.reader
    .select()
    .from(entries)
    .where(gt(entries.quantity, 0))
    .orderBy(entries.finish);
}

function listSchema() {
  return database.reader.values(sql`SELECT sql FROM sqlite_schema ORDER BY name`);
}

test('two printings of a card are two entries with their own prices', async () => {
  const teferi = { name: 'Teferi, Master of Time', setCode: 'm21' };
  await insertPrinting(database, { ...teferi, collectorNumber: '75', nonfoilCents: 700 });
  await insertPrinting(database, { ...teferi, collectorNumber: '292', nonfoilCents: 1100 });
  await importLines(database, [
    HEADER,
    '1,"Teferi, Master of Time",m21,75,',
    '1,"Teferi, Master of Time",m21,292,',
  ]);
  expect(await getCollectionTotals(database.reader)).toMatchObject({
    entryCount: 2,
    valueCents: 1800,
  });
});

test('repeated rows add up by finish', async () => {
  const line = '2,Lightning Bolt,m11,149,';
  await importLines(database, [HEADER, line, line, '1,Lightning Bolt,m11,149,foil']);
  expect(await listEntries()).toMatchObject([
    { finish: 'foil', quantity: 1 },
    { finish: 'nonfoil', quantity: 4 },
  ]);
});

test('merged rows keep the earliest date, the weighted mean price and every note', async () => {
  await importLines(database, [
    'Count,Name,Paid,Added,Note',
    '1,Lightning Bolt,€4.00,2024-03-01T00:00:00Z,signed',
    '3,Lightning Bolt,€2.00,2021-03-01T00:00:00Z,a gift',
    '5,Lightning Bolt,,,',
  ]);
  expect(await listEntries()).toMatchObject([
    {
      quantity: 9,
      purchasePriceCents: 250,
      purchaseCurrency: 'EUR',
      addedAt: Date.UTC(2021, 2, 1),
      note: 'signed\na gift',
    },
  ]);
});

test('locations are found by name in any case, or created', async () => {
  await database.transaction(tx => createLocation(tx, { name: 'Trades', kind: 'binder' }));
  await importLines(database, [
    'Count,Name,Location',
    '1,Lightning Bolt,TRADES',
    '2,Lightning Bolt,Shoe box',
  ]);
  expect(await listLocations(database.reader)).toMatchObject([
    { name: 'Shoe box', kind: 'box', copyCount: 2 },
    { name: 'Trades', copyCount: 1 },
  ]);
});

test('an import that fails writes nothing', async () => {
  await importLines(database, ['Count,Name', '9999,Lightning Bolt']);
  const failingImport = importLines(database, [
    'Count,Name,Location',
    '1,Lightning Bolt,Trades',
    '1,Lightning Bolt,',
  ]);
  await expect(failingImport).rejects.toThrow(/Line 3 .* 9,999 copies of Lightning Bolt/);
  expect(await listEntries()).toMatchObject([{ quantity: 9999 }]);
  expect(await listLocations(database.reader)).toEqual([]);
  expect(await listImports(database.reader)).toHaveLength(1);
});

test('more locations than an account can hold are refused', async () => {
  const lines = Array.from({ length: 10_001 }, (_, index) => `Lightning Bolt,Slot ${index}`);
  await expect(importLines(database, ['Name,Location', ...lines])).rejects.toThrow('10,000');
});

describe('an account with 1,000,000 entries, deleted ones included', () => {
  beforeEach(async () => {
    await importLines(database, ['Name', 'Lightning Bolt']);
    await database.transaction(tx =>
      tx.run(sql`
        WITH RECURSIVE ids(id) AS (SELECT 1000001 UNION ALL SELECT id + 1 FROM ids LIMIT 999999)
        INSERT INTO entries SELECT id, '', '', '', '', NULL, 0, 1, NULL, NULL, NULL, 0, 0 FROM ids`),
    );
  }, 60_000);

  test('refuses a new entry before the first batch is written', async () => {
    const rows = await previewLines(database, ['Name,Foil', 'Lightning Bolt,yes']);
    const request = { fileName: 'cards.csv', fingerprint: '', rows: rows.filter(isIncluded) };
    const onProgress = jest.fn(ignoreProgress);
    await expect(
      database.transaction(tx => importCollection(tx, request, onProgress)),
    ).rejects.toThrow('1,000,000');
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('accepts copies of an entry that it has', async () => {
    await importLines(database, ['Name', 'Lightning Bolt']);
    expect(await listEntries()).toMatchObject([{ quantity: 2 }]);
  });
});

test('an import into an empty collection keeps every index and trigger', async () => {
  const expectedSchema = await listSchema();
  await importLines(database, ['Name', 'Lightning Bolt']);
  expect(await listSchema()).toEqual(expectedSchema);
});

test('an import that fails between batches keeps every index and trigger', async () => {
  const expectedSchema = await listSchema();
  const rows = await previewLines(database, ['Name', 'Lightning Bolt']);
  const request = { fileName: 'cards.csv', fingerprint: '', rows: rows.filter(isIncluded) };
  await expect(
    database.transaction(tx =>
      importCollection(tx, request, () => Promise.reject(new Error('stop'))),
    ),
  ).rejects.toThrow('stop');
  expect(await listSchema()).toEqual(expectedSchema);
});

test('an import larger than the collection lists its new, existing and deleted entries once', async () => {
  const header = 'Count,Name,Condition,Location';
  await importLines(database, [header, '1,Lightning Bolt,NM,']);
  const undoneImport = await importLines(database, [header, '9,Lightning Bolt,LP,']);
  await database.transaction(tx => undoImport(tx, undoneImport.id, ignoreProgress));
  await insertPrinting(database, { name: 'Opt', nonfoilCents: null });

  await importLines(database, [
    header,
    '2,Lightning Bolt,NM,',
    '4,Lightning Bolt,LP,',
    '5,Opt,NM,Trades',
  ]);

  expect(
    await database.reader.select().from(ownedEntries).orderBy(ownedEntries.quantity),
  ).toMatchObject([
    { quantity: 3, normalizedName: 'lightning bolt' },
    { quantity: 4, normalizedName: 'lightning bolt' },
    { quantity: 5, normalizedName: 'opt' },
  ]);
  expect(
    await database.reader.select().from(locationTotals).orderBy(locationTotals.locationKey),
  ).toMatchObject([
    { locationKey: '', entryCount: 2, copyCount: 7, unpricedCopyCount: 0, valueCents: 700 },
    { entryCount: 1, copyCount: 5, unpricedCopyCount: 5, valueCents: 0 },
  ]);
});

test('an import smaller than the collection updates the totals', async () => {
  await importLines(database, ['Name,Condition', 'Lightning Bolt,NM', 'Lightning Bolt,LP']);
  await importLines(database, ['Name,Condition', 'Lightning Bolt,HP']);
  expect(await getCollectionTotals(database.reader)).toMatchObject({
    entryCount: 3,
    valueCents: 300,
  });
});

test('undoing an import removes its copies and locations, and keeps a later import', async () => {
  const first = await importLines(database, [
    'Count,Name,Location',
    '2,Lightning Bolt,',
    '1,Lightning Bolt,Trades',
  ]);
  const second = await importLines(database, ['Count,Name', '5,Lightning Bolt']);
  await database.transaction(tx => undoImport(tx, first.id, ignoreProgress));
  expect(await listEntries()).toMatchObject([{ quantity: 5, locationId: null }]);
  expect(await listLocations(database.reader)).toEqual([]);
  expect(await listImports(database.reader)).toEqual([second]);
});

test('the fingerprint depends on the copies, not on how the file was saved', async () => {
  const { fingerprint } = await importLines(database, [HEADER, '2,Lightning Bolt,m11,149,']);
  const getFingerprint = async (lines: string[]) =>
    computeFingerprint(await previewLines(database, lines));
  expect(await getFingerprint(['name;qty', 'lightning bolt;1', 'Lightning Bolt;1'])).toBe(
    fingerprint,
  );
  expect(await getFingerprint([HEADER, '2,Lightning Bolt,m11,149,foil'])).not.toBe(fingerprint);
});
