import { eq, getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import { getUnitPriceCents } from '../../../src/domain/pricing';
import { FINISHES, RARITIES } from '../../../src/domain/types/catalogue';
import type { Queryable, Transaction } from '../../../src/services/database/database';
import { cards, printings } from '../../../src/services/database/schema/catalogue';
import {
  CARD_TYPE_FLAGS,
  locationTotals,
  ownedEntries,
} from '../../../src/services/database/schema/ownedEntries';
import { entries } from '../../../src/services/database/schema/userData';
import { buildCard, insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

type Write = (tx: Transaction) => PromiseLike<unknown>;

const printingKey = fc.integer({ min: 1, max: 3 });
const oracleId = fc.constantFrom('oracle-a', 'oracle-b');
const price = fc.option(fc.nat(500));
const prices = { nonfoilCents: price, foilCents: price, etchedCents: price };

const entryRow = fc
  .record({
    cardId: printingKey.map(key => `card-${key}`),
    finish: fc.constantFrom(...FINISHES),
    locationId: fc.constantFrom(null, 'box'),
    quantity: fc.nat(3),
    isPrintingCertain: fc.boolean(),
    addedAt: fc.nat(2),
  })
  .map(fields => ({
    ...fields,
    id: `${fields.cardId}/${fields.finish}/${fields.locationId}`,
    condition: 'NM' as const,
    language: 'en' as const,
    updatedAt: 0,
  }));

const printingRow = fc
  .record({
    ...prices,
    printingKey,
    oracleId,
    setCode: fc.constantFrom('aaa', 'bbb'),
    collectorSortKey: fc.constantFrom('1', '2'),
    rarity: fc.constantFrom(...RARITIES),
  })
  .map(fields => ({
    ...fields,
    cardId: `card-${fields.printingKey}`,
    collectorNumber: '1',
    language: 'en',
    finishes: [...FINISHES],
    releasedAt: '2020-01-01',
    frame: '2015',
    isRegular: true,
  }));

const cardRow = fc
  .record({
    oracleId,
    name: fc.constantFrom('Opt', 'Shock'),
    colors: fc.constantFrom('', 'U'),
    typeLine: fc.constantFrom('Instant', 'Land'),
  })
  .map(buildCard);

function mapToWrite<Row>(
  rows: fc.Arbitrary<Row>,
  write: (tx: Transaction, row: Row) => PromiseLike<unknown>,
) {
  return rows.map<Write>(row => tx => write(tx, row));
}

const write = fc.oneof(
  mapToWrite(entryRow, (tx, row) =>
    tx.insert(entries).values(row).onConflictDoUpdate({ target: entries.id, set: row }),
  ),
  mapToWrite(entryRow, (tx, row) =>
    tx.run(
      sql`INSERT OR REPLACE INTO entries VALUES (${row.id}, ${row.cardId}, ${row.finish}, 'NM', 'en',
        ${row.locationId}, ${row.quantity}, 1, NULL, NULL, NULL, ${row.addedAt}, 0)`,
    ),
  ),
  mapToWrite(entryRow, (tx, { id }) => tx.delete(entries).where(eq(entries.id, id))),
  mapToWrite(printingRow, (tx, row) =>
    tx
      .insert(printings)
      .values(row)
      .onConflictDoUpdate({ target: printings.printingKey, set: row }),
  ),
  mapToWrite(fc.record(prices), (tx, row) => tx.update(printings).set(row)),
  mapToWrite(printingKey, (tx, key) => tx.delete(printings).where(eq(printings.printingKey, key))),
  mapToWrite(cardRow, (tx, row) =>
    tx.insert(cards).values(row).onConflictDoUpdate({ target: cards.oracleId, set: row }),
  ),
  mapToWrite(oracleId, (tx, id) => tx.delete(cards).where(eq(cards.oracleId, id))),
);

async function computeOwnedEntries(db: Queryable) {
  const printingRows = await db.select().from(printings);
  const cardRows = await db.select().from(cards);
  const entryRows = await db.select().from(entries);
  return entryRows
    .filter(entry => entry.quantity > 0)
    .map(({ id, cardId, finish, locationId, quantity, isPrintingCertain, addedAt }) => {
      const printing = printingRows.find(row => row.cardId === cardId);
      const card = cardRows.find(row => row.oracleId === printing?.oracleId);
      const unitPriceCents = printing ? getUnitPriceCents(printing, finish) : null;
      return {
        entryId: id,
        cardId,
        finish,
        locationId,
        quantity,
        isPrintingCertain,
        addedAt,
        unitPriceCents,
        lineValueCents: quantity * (unitPriceCents ?? 0),
        oracleId: printing?.oracleId ?? null,
        setCode: printing?.setCode ?? null,
        collectorSortKey: printing?.collectorSortKey ?? null,
        rarity: printing?.rarity ?? null,
        normalizedName: card?.normalizedName ?? null,
        colors: card?.colors ?? null,
        typeFlags: card ? CARD_TYPE_FLAGS[card.typeLine === 'Land' ? 'land' : 'instant'] : 0,
      };
    });
}

async function expectDerivedTablesToMatchSources(db: Queryable) {
  const expectedRows = await computeOwnedEntries(db);
  expect(sortBy(await db.select().from(ownedEntries), 'entryId')).toEqual(
    sortBy(expectedRows, 'entryId'),
  );
  const totals = await db.select().from(locationTotals);
  expect(sumBy(totals, 'entryCount')).toBe(expectedRows.length);
  for (const total of totals) {
    const rows = expectedRows.filter(row => (row.locationId ?? '') === total.locationKey);
    expect(total).toMatchObject({
      entryCount: rows.length,
      copyCount: sumBy(rows, 'quantity'),
      unpricedCopyCount: sumBy(rows, row => (row.unitPriceCents === null ? row.quantity : 0)),
      valueCents: sumBy(rows, 'lineValueCents'),
    });
  }
}

test('the derived tables equal a from-scratch computation after any sequence of writes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 20, maxLength: 40 }), async writes => {
      const database = await createTestDatabase();
      for (const applyWrite of writes) {
        await database.transaction(async tx => {
          await applyWrite(tx);
        });
        await expectDerivedTablesToMatchSources(database.reader);
      }
    }),
    { numRuns: 40, seed: 1 },
  );
}, 60_000);

test.each(
  [
    [entries, ownedEntries, locationTotals],
    [entries, locationTotals, ownedEntries],
    [ownedEntries, entries, locationTotals],
    [ownedEntries, locationTotals, entries],
    [locationTotals, entries, ownedEntries],
    [locationTotals, ownedEntries, entries],
  ].map(tables => ({ tables, order: tables.map(getTableName).join(', ') })),
)('emptying $order leaves no derived row', async ({ tables }) => {
  const database = await createTestDatabase();
  await insertPrinting(database, { name: 'Opt', cardId: 'card-1' });
  await database.transaction(async tx => {
    await tx
      .insert(entries)
      .values(fc.sample(entryRow, { numRuns: 20, seed: 1 }))
      .onConflictDoNothing();
    for (const table of tables) {
      await tx.delete(table);
    }
  });

  expect(await database.reader.select().from(ownedEntries)).toEqual([]);
  expect(await database.reader.select().from(locationTotals)).toEqual([]);
});
