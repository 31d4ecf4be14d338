import type { TradeSide } from '../../../src/domain/trade';
import type { EntryKey } from '../../../src/domain/types/collection';
import { buildDefaultEntryKey } from '../../../src/services/card/entryEdits';
import { listEntriesOfCards } from '../../../src/services/collection/entryQueries';
import { addCopies, moveCopies } from '../../../src/services/collection/entryWrites';
import { getTrade } from '../../../src/services/trade/tradeQueries';
import { addTradeCard, applyTrade, undoTrade } from '../../../src/services/trade/tradeWrites';
import { addWantedItem } from '../../../src/services/wanted/wantedWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

async function createScenario() {
  const database = await createTestDatabase();
  const opt = await insertPrinting(database, { name: 'Opt', nonfoilCents: 25, foilCents: 90 });
  const shock = await insertPrinting(database, { name: 'Shock', nonfoilCents: 40 });
  return {
    database,
    opt,
    shock,
    addOwned: (printing: typeof opt, quantity: number, key: Partial<EntryKey> = {}, details = {}) =>
      database.transaction(tx =>
        addCopies(tx, [{ key: { ...buildDefaultEntryKey(printing), ...key }, quantity, details }]),
      ),
    addToTrade: (side: TradeSide, { cardId }: typeof opt, isPrintingCertain = true) =>
      database.transaction(tx => addTradeCard(tx, side, { cardId, isPrintingCertain })),
    listEntries: (printing: typeof opt) => listEntriesOfCards(database.reader, [printing.oracleId]),
    readTrade: () => getTrade(database.reader),
  };
}

test('each side totals quantity times price', async () => {
  const { opt, shock, addToTrade, readTrade } = await createScenario();

  await addToTrade('give', opt);
  await addToTrade('give', opt);
  await addToTrade('get', shock);

  expect((await readTrade()).totals).toMatchObject({
    give: { valueCents: 50 },
    get: { valueCents: 40 },
  });
});

test('a given card takes the finish of the owned copy', async () => {
  const { opt, addOwned, addToTrade, readTrade } = await createScenario();
  await addOwned(opt, 1, { finish: 'foil' });

  await addToTrade('give', opt);

  expect((await readTrade()).totals.give.valueCents).toBe(90);
});

test('a guessed printing of a given card becomes the owned printing', async () => {
  const { database, opt, addOwned, addToTrade, readTrade } = await createScenario();
  await addOwned(opt, 1);

  await addToTrade('give', await insertPrinting(database, { name: 'Opt' }), false);

  expect((await readTrade()).lines).toMatchObject([{ key: { cardId: opt.cardId } }]);
});

test('given copies come from several entries, and the rest count as unowned', async () => {
  const { opt, addOwned, addToTrade, readTrade } = await createScenario();
  await addOwned(opt, 1);
  await addOwned(opt, 1, { condition: 'LP' });

  await Promise.all([1, 2, 3].map(() => addToTrade('give', opt)));

  expect((await readTrade()).lines).toMatchObject([
    { removals: [{ quantity: 1 }, { quantity: 1 }], unownedQuantity: 1 },
  ]);
});

test('a second given copy takes another finish when the first finish has no copy left', async () => {
  const { opt, addOwned, addToTrade, readTrade } = await createScenario();
  await addOwned(opt, 1);
  await addOwned(opt, 1, { finish: 'foil' });

  await addToTrade('give', opt);
  await addToTrade('give', opt);

  expect((await readTrade()).lines).toMatchObject([
    { key: { finish: 'nonfoil' }, unownedQuantity: 0 },
    { key: { finish: 'foil' }, unownedQuantity: 0 },
  ]);
});

test('further given copies come from an entry in the same language first', async () => {
  const { opt, addOwned, addToTrade, readTrade } = await createScenario();
  await addOwned(opt, 1, {}, { addedAt: 1 });
  await addOwned(opt, 1, { language: 'ja' }, { addedAt: 2 });
  await addOwned(opt, 1, { condition: 'LP' }, { addedAt: 3 });

  await addToTrade('give', opt);
  await addToTrade('give', opt);

  expect((await readTrade()).lines).toMatchObject([
    { removals: [{ entry: { language: 'en' } }, { entry: { language: 'en' } }] },
  ]);
});

test('a wanted card is marked', async () => {
  const { database, shock, addToTrade, readTrade } = await createScenario();
  await database.transaction(tx =>
    addWantedItem(tx, { cardId: shock.cardId, isPrintingRequired: false }),
  );

  await addToTrade('get', shock);

  expect((await readTrade()).lines).toMatchObject([{ isWanted: true }]);
});

test('applying removes the given copies and adds the received ones', async () => {
  const { database, opt, shock, addOwned, addToTrade, listEntries } = await createScenario();
  await addOwned(opt, 3);
  await addToTrade('give', opt);
  await addToTrade('get', shock);

  await database.transaction(applyTrade);

  expect([await listEntries(opt), await listEntries(shock)]).toMatchObject([
    [{ quantity: 2 }],
    [{ quantity: 1 }],
  ]);
});

test('a trade that exceeds a quantity limit changes nothing', async () => {
  const { database, opt, shock, addOwned, addToTrade, listEntries } = await createScenario();
  await addOwned(opt, 1);
  await addOwned(shock, 9999);
  await addToTrade('give', opt);
  await addToTrade('get', shock);

  await expect(database.transaction(applyTrade)).rejects.toThrow('9,999');

  expect(await listEntries(opt)).toMatchObject([{ quantity: 1 }]);
});

test('undo restores a given entry with its note and removes the received copy', async () => {
  const { database, opt, shock, addOwned, addToTrade, listEntries } = await createScenario();
  await addOwned(opt, 1, {}, { note: 'Signed' });
  await addToTrade('give', opt);
  await addToTrade('get', shock);
  await database.transaction(applyTrade);

  await database.transaction(undoTrade);

  expect([await listEntries(opt), await listEntries(shock)]).toMatchObject([
    [{ quantity: 1, note: 'Signed' }],
    [],
  ]);
});

test('undo keeps the copies that were added after the trade', async () => {
  const { database, shock, addOwned, addToTrade, listEntries } = await createScenario();
  await addToTrade('get', shock);
  await database.transaction(applyTrade);
  await addOwned(shock, 2);

  await database.transaction(undoTrade);

  expect(await listEntries(shock)).toMatchObject([{ quantity: 2 }]);
});

test('undo is refused after a received copy moved to another entry', async () => {
  const { database, opt, shock, addOwned, addToTrade, listEntries } = await createScenario();
  await addOwned(opt, 1);
  await addToTrade('give', opt);
  await addToTrade('get', shock);
  await database.transaction(applyTrade);
  const key = buildDefaultEntryKey(shock);
  await database.transaction(tx =>
    moveCopies(tx, [{ key, targetKey: { ...key, condition: 'LP' }, quantity: 1 }]),
  );

  await expect(database.transaction(undoTrade)).rejects.toThrow("Couldn't undo the trade");

  expect(await listEntries(opt)).toEqual([]);
});

test('a second tap on Apply keeps the trade undoable', async () => {
  const { database, shock, addToTrade, listEntries } = await createScenario();
  await addToTrade('get', shock);
  await Promise.all([database.transaction(applyTrade), database.transaction(applyTrade)]);

  await database.transaction(undoTrade);

  expect(await listEntries(shock)).toEqual([]);
});
