import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gt } from 'drizzle-orm';
import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../../dev/fakes/sqlJsDriver';
import type { SqlDriver } from '../../../src/platform/sqlDriver';
import { getCollectionTotals } from '../../../src/services/collection/collectionQueries';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { entries } from '../../../src/services/database/schema/userData';
import { undoImport } from '../../../src/services/import/importHistory';
import { listLocations } from '../../../src/services/locations/locationQueries';
import { readOutboxBatch } from '../../../src/services/sync/outbox';
import { ignoreProgress } from '../../support/imports';
import { createTestDriver } from '../../support/testDatabase';

const DUMP_PATH = path.join(__dirname, '../../fixtures/database-1.0.0.sql');

let driver: SqlDriver;

beforeEach(async () => {
  const connection = new (await initSqlJs()).Database();
  connection.exec(readFileSync(DUMP_PATH, 'utf8'));
  driver = createSqlJsDriver(connection);
});

test('an upgraded 1.0.0 database has the schema of a new one', async () => {
  const newDriver = await createTestDriver();
  await openDatabase(newDriver, Date.now);

  await openDatabase(driver, Date.now);

  const query = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  expect(await driver.execute(query, [])).toEqual(await newDriver.execute(query, []));
});

test.each(['entries', 'owned_entries', 'location_totals', 'locations', 'imports'])(
  'an upgrade from 1.0.0 keeps the rows of %s',
  async tableName => {
    const expectedRows = await driver.execute(`SELECT * FROM ${tableName}`, []);

    await openDatabase(driver, Date.now);

    expect(expectedRows).not.toEqual([]);
    expect(await driver.execute(`SELECT * FROM ${tableName}`, [])).toEqual(expectedRows);
  },
);

test('an upgrade from 1.0.0 keeps the pending mutations and their order', async () => {
  const rows = await driver.execute('SELECT mutation FROM outbox ORDER BY sequence', []);
  const expectedMutations = rows.map(([json]) => JSON.parse(String(json)) as unknown);

  const database = await openDatabase(driver, Date.now);

  expect(expectedMutations).toHaveLength(6);
  expect((await readOutboxBatch(database.reader, 100))?.mutations).toEqual(expectedMutations);
});

test('an import that 1.0.0 made can be undone', async () => {
  const database = await openDatabase(driver, Date.now);

  await database.transaction(tx => undoImport(tx, 1, ignoreProgress));

  expect(await database.reader.select().from(entries).where(gt(entries.quantity, 0))).toMatchObject(
    [
      { finish: 'nonfoil', quantity: 2, purchasePriceCents: null, note: 'A "gift" from Zoë' },
      { finish: 'foil', quantity: 1 },
    ],
  );
  expect(await getCollectionTotals(database.reader)).toMatchObject({ copyCount: 3 });
  expect(await listLocations(database.reader)).toEqual([]);
});
