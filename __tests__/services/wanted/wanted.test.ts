import { getWantedItemId } from '../../../src/domain/sync/rowIds';
import { sumRemainingCost } from '../../../src/domain/wanted/wantedStatus';
import type { Database } from '../../../src/services/database/database';
import {
  countAffordableWantedItems,
  getRequiredCardIdsOfSet,
  getWantedItemsByPrinting,
  listWantedItems,
} from '../../../src/services/wanted/wantedQueries';
import {
  addMissingDeckCards,
  addWantedItem,
  deleteWantedItems,
  updateWantedItem,
  type WantedItemValues,
} from '../../../src/services/wanted/wantedWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { commitDrafts } from '../../support/collectionFixtures';
import { insertDeck, setOwnedQuantity } from '../../support/deckFixtures';
import { createTestDatabase } from '../../support/testDatabase';

type PrintingIds = { cardId: string; oracleId: string };

let database: Database;
let bolt: PrintingIds;
let reprint: PrintingIds;
let currentTime = 1000;

beforeEach(async () => {
  database = await createTestDatabase(() => currentTime++);
  bolt = await insertPrinting(database, { name: 'Bolt', setCode: 'lea', nonfoilCents: 500 });
  reprint = await insertPrinting(database, { name: 'Bolt', setCode: 'm11', nonfoilCents: 200 });
});

const listItems = () => listWantedItems(database.reader);

function addItem({ cardId }: PrintingIds, isPrintingRequired = false) {
  return database.transaction(tx => addWantedItem(tx, { cardId, isPrintingRequired }));
}

/** Updates the item that any printing of the card satisfies. */
function updateItem({ cardId, oracleId }: PrintingIds, values: Partial<WantedItemValues>) {
  const itemId = getWantedItemId({ oracleId, requiredCardId: null });
  const defaults = { cardId, isPrintingRequired: false, desiredQty: 1, maxPriceCents: null };
  return database.transaction(tx => updateWantedItem(tx, itemId, { ...defaults, ...values }));
}

describe('adding', () => {
  test('an item for any printing is unique on its card', async () => {
    await addItem(bolt);
    expect(await addItem(reprint)).toEqual([]);
    expect(await listItems()).toMatchObject([{ cardId: bolt.cardId, desiredQty: 1 }]);
  });

  test('an item for one printing is unique on that printing', async () => {
    await addItem(bolt, true);
    await addItem(bolt, true);
    await addItem(reprint, true);
    expect(await listItems()).toHaveLength(2);
    expect(await getRequiredCardIdsOfSet(database.reader, 'm11')).toEqual(
      new Set([reprint.cardId]),
    );
  });

  test('an owned card defaults to the owned quantity plus one', async () => {
    await setOwnedQuantity(database, reprint, 2);
    await addItem(bolt);
    expect(await listItems()).toMatchObject([{ desiredQty: 3, status: 'open' }]);
  });

  test('a quantity past 99 is refused', async () => {
    await setOwnedQuantity(database, bolt, 99);
    await expect(addItem(bolt)).rejects.toThrow('at most 99 copies');
  });
});

describe('status', () => {
  test('an item is acquired at its desired quantity and reopens below it', async () => {
    await addItem(bolt);
    await setOwnedQuantity(database, reprint, 1, { finish: 'foil' });
    expect(await listItems()).toMatchObject([{ status: 'acquired' }]);
    await setOwnedQuantity(database, reprint, 0, { finish: 'foil' });
    expect(await listItems()).toMatchObject([{ status: 'open' }]);
  });

  test('another printing does not satisfy an item that requires one', async () => {
    await addItem(bolt, true);
    await setOwnedQuantity(database, reprint, 4);
    expect(await listItems()).toMatchObject([{ status: 'open', ownedQuantity: 0 }]);
  });

  test('an item applies to the printings that satisfy it', async () => {
    await addItem(bolt, true);
    const items = await getWantedItemsByPrinting(database.reader, [bolt, reprint]);
    expect([...items.keys()]).toEqual([bolt.cardId]);
  });
});

describe('prices', () => {
  test.each([
    [false, 200],
    [true, 500],
  ])(
    'with isPrintingRequired %s the current price is %i',
    async (isPrintingRequired, unitPriceCents) => {
      await addItem(bolt, isPrintingRequired);
      expect(await listItems()).toMatchObject([{ unitPriceCents }]);
    },
  );

  test.each([
    [199, 0],
    [200, 1],
    [null, 0],
  ])('a max price of %s gives a badge count of %i', async (maxPriceCents, expectedCount) => {
    await addItem(bolt);
    await updateItem(bolt, { maxPriceCents });
    expect(await countAffordableWantedItems(database.reader)).toBe(expectedCount);
  });

  test('an unpriced card is never at its max price', async () => {
    const opt = await insertPrinting(database, { name: 'Opt', nonfoilCents: null });
    await addItem(opt);
    await updateItem(opt, { maxPriceCents: 100 });
    expect(await countAffordableWantedItems(database.reader)).toBe(0);
  });

  test('items at their max price come first and acquired items last', async () => {
    const opt = await insertPrinting(database, { name: 'Opt' });
    const fog = await insertPrinting(database, { name: 'Fog' });
    for (const printing of [bolt, opt, fog]) {
      await addItem(printing);
    }
    await updateItem(bolt, { maxPriceCents: 250 });
    await setOwnedQuantity(database, fog, 1);
    expect((await listItems()).map(item => item.printing.name)).toEqual(['Bolt', 'Opt', 'Fog']);
  });

  test('the total cost covers only the copies that are not owned', async () => {
    await addItem(bolt);
    await updateItem(bolt, { desiredQty: 4 });
    await setOwnedQuantity(database, bolt, 1);
    expect(sumRemainingCost(await listItems()).valueCents).toBe(600);
  });
});

describe('editing', () => {
  test('requiring a printing replaces the item', async () => {
    await addItem(bolt);
    await updateItem(bolt, { isPrintingRequired: true, desiredQty: 2, maxPriceCents: 300 });
    expect(await listItems()).toMatchObject([
      { requiredCardId: bolt.cardId, desiredQty: 2, maxPriceCents: 300 },
    ]);
  });

  test('a switch merges into an existing item with the larger quantity', async () => {
    await setOwnedQuantity(database, bolt, 2);
    await addItem(bolt, true);
    await addItem(bolt);
    await updateItem(bolt, { isPrintingRequired: true });
    expect(await listItems()).toMatchObject([{ requiredCardId: bolt.cardId, desiredQty: 3 }]);
  });

  test('undoing a deletion restores the quantity and max price', async () => {
    await addItem(bolt);
    await updateItem(bolt, { desiredQty: 3, maxPriceCents: 150 });
    const items = await listItems();
    const undoDrafts = await database.transaction(tx => deleteWantedItems(tx, items));
    expect(await listItems()).toEqual([]);
    await commitDrafts(database, undoDrafts);
    expect(await listItems()).toMatchObject([{ desiredQty: 3, maxPriceCents: 150 }]);
  });
});

describe('missing deck cards', () => {
  const addMissing = (deckId: string) =>
    database.transaction(tx => addMissingDeckCards(tx, deckId));

  test("desiredQty is the deck's total, and fully owned cards are skipped", async () => {
    const opt = await insertPrinting(database, { name: 'Opt' });
    await setOwnedQuantity(database, opt, 4);
    await setOwnedQuantity(database, bolt, 1);
    await addMissing(
      await insertDeck(database, [
        [3, bolt],
        [1, reprint, 'side'],
        [4, opt],
      ]),
    );
    expect(await listItems()).toMatchObject([
      { oracleId: bolt.oracleId, requiredCardId: null, desiredQty: 4 },
    ]);
  });

  test('a second call changes nothing', async () => {
    const deckId = await insertDeck(database, [[4, bolt]]);
    await addMissing(deckId);
    expect(await addMissing(deckId)).toEqual([]);
  });

  test.each([
    [2, 4],
    [8, 8],
  ])('an existing item of %i becomes %i', async (desiredQty, expectedQuantity) => {
    await addItem(bolt);
    await updateItem(bolt, { desiredQty, maxPriceCents: 50 });
    await addMissing(await insertDeck(database, [[4, reprint]]));
    expect(await listItems()).toMatchObject([{ desiredQty: expectedQuantity, maxPriceCents: 50 }]);
  });
});
