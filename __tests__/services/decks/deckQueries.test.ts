import type { Database } from '../../../src/services/database/database';
import { listDecksWithOverview } from '../../../src/services/decks/deckListQueries';
import { getDeckDetail } from '../../../src/services/decks/deckQueries';
import { addDeckCards, deleteDeck } from '../../../src/services/decks/deckWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { addLocation } from '../../support/collectionFixtures';
import { insertDeck, setOwnedQuantity } from '../../support/deckFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;
let currentTime = 1000;

beforeEach(async () => {
  database = await createTestDatabase(() => currentTime++);
});

const getDetail = (deckId: string) => getDeckDetail(database.reader, deckId);

describe('value', () => {
  test('is the sum of quantity × nonfoil price, even when the owned copies are foil', async () => {
    const bolt = await insertPrinting(database, {
      name: 'Bolt',
      nonfoilCents: 150,
      foilCents: 900,
    });
    await setOwnedQuantity(database, bolt, 4, { finish: 'foil' });
    const deckId = await insertDeck(database, [
      [3, bolt],
      [1, bolt, 'side'],
    ]);
    expect((await getDetail(deckId))?.overview.valueCents).toBe(600);
  });

  test('uses the foil price of the foil-only Tymna the Weaver', async () => {
    const tymna = await insertPrinting(database, {
      name: 'Tymna the Weaver',
      setCode: 'c16',
      collectorNumber: '48',
      finishes: ['foil'],
      nonfoilCents: null,
      foilCents: 2150,
    });
    const deckId = await insertDeck(database, [[1, tymna, 'commander']]);
    expect((await getDetail(deckId))?.overview.valueCents).toBe(2150);
    expect(await listDecksWithOverview(database.reader)).toMatchObject([
      { overview: { valueCents: 2150 } },
    ]);
  });

  test('counts unpriced copies as 0 and reports them', async () => {
    const opt = await insertPrinting(database, { name: 'Opt', nonfoilCents: null });
    const deckId = await insertDeck(database, [[3, opt]]);
    expect((await getDetail(deckId))?.overview).toMatchObject({
      valueCents: 0,
      unpricedCopyCount: 3,
    });
  });
});

describe('missing cards', () => {
  test('any printing and finish counts against the total of all sections', async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt' });
    const reprint = await insertPrinting(database, { name: 'Bolt', setCode: 'm11' });
    await setOwnedQuantity(database, reprint, 1, { finish: 'foil' });
    const deckId = await insertDeck(database, [
      [2, bolt],
      [1, reprint],
      [1, bolt, 'side'],
    ]);
    expect((await getDetail(deckId))?.overview.missingCount).toBe(3);
  });

  test('surplus copies of one card do not offset another', async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt' });
    const opt = await insertPrinting(database, { name: 'Opt' });
    await setOwnedQuantity(database, bolt, 9);
    const deckId = await insertDeck(database, [
      [4, bolt],
      [2, opt],
    ]);
    expect((await getDetail(deckId))?.overview.missingCount).toBe(2);
  });

  test('the completion cost uses the cheapest printing that is not memorabilia', async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt', nonfoilCents: 5000 });
    await insertPrinting(database, { name: 'Bolt', nonfoilCents: 120 });
    await insertPrinting(database, { name: 'Bolt', nonfoilCents: null });
    await insertPrinting(database, {
      name: 'Bolt',
      nonfoilCents: 5,
      setCode: 'wc98',
      set: { setType: 'memorabilia' },
    });
    await setOwnedQuantity(database, bolt, 1);
    const deckId = await insertDeck(database, [[4, bolt]]);
    expect((await getDetail(deckId))?.completionCost).toEqual({
      valueCents: 360,
      unpricedCopyCount: 0,
    });
  });

  test('copies that another deck needs are flagged apart from missing ones', async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt' });
    await setOwnedQuantity(database, bolt, 5);
    await insertDeck(database, [[3, await insertPrinting(database, { name: 'Bolt' })]], {
      name: 'Izzet',
    });
    const deckId = await insertDeck(database, [[4, bolt]]);
    expect((await getDetail(deckId))?.lines).toMatchObject([
      { missingQuantity: 0, contendedQuantity: 2, otherDecks: [{ name: 'Izzet', quantity: 3 }] },
    ]);
  });

  test('a deleted deck needs no copies', async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt' });
    await setOwnedQuantity(database, bolt, 4);
    const deletedDeckId = await insertDeck(database, [[4, bolt]]);
    await database.transaction(tx => deleteDeck(tx, deletedDeckId));
    const deckId = await insertDeck(database, [[4, bolt]]);
    expect((await getDetail(deckId))?.overview.contendedCount).toBe(0);
  });
});

test('a line lists the locations of the owned copies', async () => {
  const bolt = await insertPrinting(database, { name: 'Bolt' });
  const locationId = await addLocation(database, 'Red box');
  await setOwnedQuantity(database, bolt, 1);
  await setOwnedQuantity(database, bolt, 3, { locationId });
  const deckId = await insertDeck(database, [[4, bolt]]);
  expect((await getDetail(deckId))?.lines[0]?.locations).toMatchObject([
    { name: 'Red box', quantity: 3 },
    { name: null, quantity: 1 },
  ]);
});

test('a printing that has not been downloaded is counted and suppresses the warnings', async () => {
  const deckId = await insertDeck(database, [[4, { cardId: 'unknown' }]]);
  expect(await getDetail(deckId)).toMatchObject({ lines: [], unresolvedCount: 4, warnings: [] });
});

describe('deck list', () => {
  test("shows a deck's colors, missing count and the art of its most valuable nonland card", async () => {
    const bolt = await insertPrinting(database, { name: 'Bolt', artUrl: 'bolt.jpg' });
    const ragavan = await insertPrinting(database, {
      name: 'Ragavan',
      nonfoilCents: 4000,
      artUrl: 'ragavan.jpg',
      artist: 'Simon',
    });
    const land = await insertPrinting(database, {
      name: 'Tarn',
      typeLine: 'Land',
      colors: '',
      nonfoilCents: 9000,
      artUrl: 'tarn.jpg',
    });
    await setOwnedQuantity(database, bolt, 4);
    await insertDeck(database, [
      [4, bolt],
      [4, ragavan],
      [4, land],
    ]);
    expect(await listDecksWithOverview(database.reader)).toMatchObject([
      {
        overview: {
          cardCount: 12,
          missingCount: 8,
          colors: ['R'],
          cover: { artUrl: 'ragavan.jpg', artist: 'Simon' },
        },
      },
    ]);
  });

  test('puts the deck with the latest card edit first', async () => {
    const { cardId } = await insertPrinting(database, { name: 'Bolt' });
    const deckId = await insertDeck(database, [], { name: 'Old' });
    await insertDeck(database, [], { name: 'New' });
    await database.transaction(tx =>
      addDeckCards(tx, deckId, [{ cardId, section: 'main', quantity: 1 }]),
    );
    expect(await listDecksWithOverview(database.reader)).toMatchObject([
      { name: 'Old' },
      { name: 'New' },
    ]);
  });
});
