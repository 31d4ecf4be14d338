import { eq, gt } from 'drizzle-orm';
import fc from 'fast-check';
import { CSV_LAYOUTS, type CsvLayout } from '../../../src/domain/export/collectionCsv';
import { FINISHES } from '../../../src/domain/types/catalogue';
import { CONDITIONS, LANGUAGES, LOCATION_KINDS } from '../../../src/domain/types/collection';
import { getCollectionTotals } from '../../../src/services/collection/collectionQueries';
import { addCopies } from '../../../src/services/collection/entryWrites';
import type { Database } from '../../../src/services/database/database';
import { entries, locations } from '../../../src/services/database/schema/userData';
import { exportCollection } from '../../../src/services/export/exportFiles';
import { createLocation } from '../../../src/services/locations/locationWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { ignoreProgress, importLines } from '../../support/imports';
import { createTestDatabase } from '../../support/testDatabase';

const NAMES = [
  'Kongming, "Sleeping Dragon"',
  '+2 Mace',
  "Lim-Dûl's Vault",
  'Fire // Ice',
  'Demonic Tutor',
];

async function createAccount() {
  const database = await createTestDatabase();
  const cardIds = [];
  for (const [index, name] of NAMES.entries()) {
    const fixture = { name, setCode: 'sta', collectorNumber: `${23 + index}`, etchedCents: 9000 };
    cardIds.push((await insertPrinting(database, { ...fixture, finishes: [...FINISHES] })).cardId);
  }
  return { database, cardIds };
}

async function exportText(database: Database, layout: CsvLayout, entryIds?: string[]) {
  const request = { layout, entryIds, currentTime: 0 };
  return (await exportCollection(database.reader, request, ignoreProgress)).text;
}

/** Returns the entries without the values that differ between accounts. */
async function listContents(database: Database) {
  const rows = await database.reader.select().from(entries).where(gt(entries.quantity, 0));
  const contents = [];
  for (const { id, locationId, updatedAt, ...values } of rows) {
    const [location] = await database.reader
      .select({ name: locations.name, kind: locations.kind })
      .from(locations)
      .where(eq(locations.id, locationId ?? ''));
    contents.push({ ...values, location });
  }
  return contents.sort((left, right) => JSON.stringify(left).localeCompare(JSON.stringify(right)));
}

async function reimport(database: Database, layout: CsvLayout) {
  const emptyAccount = await createAccount();
  await importLines(emptyAccount.database, [await exportText(database, layout)]);
  return listContents(emptyAccount.database);
}

test('an etched card has the etched price and is etched again in the export', async () => {
  const { database } = await createAccount();
  await importLines(database, [
    'Count,Name,Edition,Collector Number,Foil',
    '1,Demonic Tutor,sta,27,etched',
  ]);
  expect((await getCollectionTotals(database.reader)).valueCents).toBe(9000);
  expect(await exportText(database, 'manabox')).toContain('Demonic Tutor,STA,Set STA,27,etched');
});

test.each(CSV_LAYOUTS)('the %s layout quotes a name and escapes a formula', async layout => {
  const { database } = await createAccount();
  await importLines(database, ['Name', 'Kongming, "Sleeping Dragon"', '+2 Mace']);
  const text = await exportText(database, layout);
  expect(text).toContain('"Kongming, ""Sleeping Dragon"""');
  expect(text).toContain(`"'+2 Mace"`);
});

test.each(CSV_LAYOUTS)('the %s layout keeps every condition and language', async layout => {
  const { database, cardIds } = await createAccount();
  const additions = LANGUAGES.map((language, index) => ({
    key: {
      cardId: cardIds[index % cardIds.length]!,
      finish: FINISHES[index % FINISHES.length]!,
      condition: CONDITIONS[index % CONDITIONS.length]!,
      language,
      locationId: null,
    },
    quantity: index + 1,
  }));
  await database.transaction(tx => addCopies(tx, additions));
  expect(await reimport(database, layout)).toEqual(await listContents(database));
});

test('an export of some entries contains only those', async () => {
  const { database } = await createAccount();
  await importLines(database, ['Name,Count', 'Demonic Tutor,1', 'Fire // Ice,2']);
  const [entry] = await database.reader.select().from(entries).where(eq(entries.quantity, 2));
  const lines = (await exportText(database, 'ninepocket', [entry!.id])).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringMatching(/^2,Fire \/\/ Ice,/)]);
});

const awkwardText = fc
  .string({ unit: fc.constantFrom(...`ab "',;=+-@\t\né日🃏`), minLength: 1, maxLength: 12 })
  .filter(text => text === text.trim());

const entryArbitrary = fc.record({
  printingIndex: fc.nat(NAMES.length - 1),
  finish: fc.constantFrom(...FINISHES),
  condition: fc.constantFrom(...CONDITIONS),
  language: fc.constantFrom(...LANGUAGES),
  hasLocation: fc.boolean(),
  quantity: fc.integer({ min: 1, max: 499 }),
  purchase: fc.option(
    fc.record({
      purchasePriceCents: fc.nat(123_456_789),
      purchaseCurrency: fc.constantFrom('USD', 'EUR', 'JPY'),
    }),
  ),
  details: fc.record({
    isPrintingCertain: fc.boolean(),
    note: fc.option(awkwardText),
    addedAt: fc.integer({ min: 1, max: Date.UTC(2026, 0) }),
  }),
});

test('any collection is the same after an export and an import into an empty account', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 1, maxLength: 20 }),
    fc.record({ name: awkwardText, kind: fc.constantFrom(...LOCATION_KINDS) }),
    async (entryValues, location) => {
      const { database, cardIds } = await createAccount();
      await database.transaction(async tx => {
        const { locationId } = await createLocation(tx, location);
        await addCopies(
          tx,
          entryValues.map(
            ({ printingIndex, hasLocation, quantity, purchase, details, ...key }) => ({
              key: {
                ...key,
                cardId: cardIds[printingIndex]!,
                locationId: hasLocation ? locationId : null,
              },
              quantity,
              details: { ...details, ...purchase },
            }),
          ),
        );
      });
      expect(await reimport(database, 'ninepocket')).toEqual(await listContents(database));
    },
  );
  await fc.assert(property, { seed: 20_260_721, numRuns: 25 });
});
