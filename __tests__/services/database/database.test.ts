import { sql } from 'drizzle-orm';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { cards, printings } from '../../../src/services/database/schema/catalogue';
import { deviceValues } from '../../../src/services/database/schema/storedValues';
import { defaultPriceSql } from '../../../src/services/database/printingSql';
import { readStoredValue, writeStoredValue } from '../../../src/services/database/storedValues';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase, createTestDriver } from '../../support/testDatabase';

const counter = { table: deviceValues, key: 'counter', defaultValue: 0 };

test('a transaction that throws writes nothing', async () => {
  const database = await createTestDatabase();

  const transaction = database.transaction(async tx => {
    await writeStoredValue(tx, counter, 1);
    throw new Error('aborted');
  });

  await expect(transaction).rejects.toThrow('aborted');
  expect(await readStoredValue(database.reader, counter)).toBe(0);
});

test('concurrent transactions run serially', async () => {
  const database = await createTestDatabase();
  const incrementCounter = () =>
    database.transaction(async tx =>
      writeStoredValue(tx, counter, (await readStoredValue(tx, counter)) + 1),
    );

  await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()]);

  expect(await readStoredValue(database.reader, counter)).toBe(3);
});

test('a commit reports the written table and not the read table', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transaction(async tx => {
    await tx.select().from(cards);
    await tx.delete(deviceValues);
  });

  expect(listener).toHaveBeenCalledWith(new Set(['device_values']));
});

test('reopening a migrated database keeps its rows', async () => {
  const driver = await createTestDriver();
  const database = await openDatabase(driver, Date.now);
  await database.transaction(tx => writeStoredValue(tx, counter, 7));

  const reopenedDatabase = await openDatabase(driver, Date.now);

  expect(await readStoredValue(reopenedDatabase.reader, counter)).toBe(7);
});

test('a database from a newer app version is refused', async () => {
  const driver = await createTestDriver();
  await driver.execute('PRAGMA user_version = 9999', []);

  await expect(openDatabase(driver, Date.now)).rejects.toThrow('newer Ninepocket');
});

test('the test driver rejects duplicate result column names', async () => {
  const database = await createTestDatabase();

  await expect(database.reader.values(sql`SELECT 1 AS name, 2 AS name`)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('Duplicate result column') },
  });
});

test('the default price of a foil-only printing is its foil price', async () => {
  const database = await createTestDatabase();
  await insertPrinting(database, {
    name: 'Tymna the Weaver',
    finishes: ['foil'],
    nonfoilCents: null,
    foilCents: 2500,
  });

  const rows = await database.reader.select({ priceCents: defaultPriceSql }).from(printings);

  expect(rows).toEqual([{ priceCents: 2500 }]);
});
