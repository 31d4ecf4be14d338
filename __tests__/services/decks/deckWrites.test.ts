import { deckFormSchema } from '../../../src/domain/decks/deckForm';
import { getOwnedQuantitiesByPrinting } from '../../../src/services/collection/ownedQuantities';
import type { Database } from '../../../src/services/database/database';
import { getDeck, listDeckCards } from '../../../src/services/decks/deckQueries';
import {
  addDeckCards,
  deleteDeck,
  duplicateDeck,
  moveDeckCard,
  setDeckCardQuantity,
  updateDeck,
} from '../../../src/services/decks/deckWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { commitDrafts } from '../../support/collectionFixtures';
import { insertDeck, setOwnedQuantity } from '../../support/deckFixtures';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;
let cardId: string;
let deckId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ cardId } = await insertPrinting(database, { name: 'Bolt' }));
  deckId = await insertDeck(database, [[3, { cardId }]]);
});

async function getSectionQuantities(id = deckId) {
  const rows = await listDeckCards(database.reader, id);
  return Object.fromEntries(rows.map(row => [row.section, row.quantity]));
}

function addToMainDeck(...quantities: number[]) {
  const additions = quantities.map(quantity => ({ cardId, section: 'main' as const, quantity }));
  return database.transaction(tx => addDeckCards(tx, deckId, additions));
}

test.each([
  ['', false],
  ['   ', false],
  ['a', true],
  ['a'.repeat(60), true],
  ['a'.repeat(61), false],
])('the deck name %j is valid: %s', (name, isValid) => {
  expect(deckFormSchema.safeParse({ name, format: 'modern' }).success).toBe(isValid);
});

test('additions of one printing merge into its row', async () => {
  await addToMainDeck(1, 2);
  expect(await getSectionQuantities()).toEqual({ main: 6 });
});

test('an addition past 99 is refused and changes nothing', async () => {
  await expect(addToMainDeck(97)).rejects.toThrow('at most 99 copies');
  expect(await getSectionQuantities()).toEqual({ main: 3 });
});

test('an addition to a deleted deck is refused', async () => {
  await database.transaction(tx => deleteDeck(tx, deckId));
  await expect(addToMainDeck(1)).rejects.toThrow('This deck has been deleted.');
});

test('a deck never changes owned quantities', async () => {
  await setOwnedQuantity(database, { cardId }, 2);
  await addToMainDeck(1);
  await database.transaction(tx => deleteDeck(tx, deckId));
  expect(await getOwnedQuantitiesByPrinting(database.reader, [cardId])).toEqual(
    new Map([[cardId, 2]]),
  );
});

test('quantity 0 removes a row, and undo restores it', async () => {
  const undoDrafts = await database.transaction(tx =>
    setDeckCardQuantity(tx, { deckId, cardId, section: 'main' }, 0),
  );
  expect(await getSectionQuantities()).toEqual({});
  await commitDrafts(database, undoDrafts);
  expect(await getSectionQuantities()).toEqual({ main: 3 });
});

test.each([
  ['side', 1, { main: 2, side: 1 }],
  ['side', 9, { side: 3 }],
  ['main', 3, { main: 3 }],
] as const)('moving to %s with quantity %i', async (section, quantity, expectedQuantities) => {
  await database.transaction(tx =>
    moveDeckCard(tx, { deckId, cardId, section: 'main' }, { cardId, section, quantity }),
  );
  expect(await getSectionQuantities()).toEqual(expectedQuantities);
});

test('changing a printing merges into the row of the new printing', async () => {
  const reprint = await insertPrinting(database, { name: 'Bolt' });
  const target = { cardId: reprint.cardId, section: 'main', quantity: 1 } as const;
  await database.transaction(async tx => {
    await addDeckCards(tx, deckId, [target]);
    await moveDeckCard(tx, { deckId, cardId, section: 'main' }, { ...target, quantity: 3 });
  });
  expect(await listDeckCards(database.reader, deckId)).toMatchObject([
    { cardId: reprint.cardId, quantity: 4 },
  ]);
});

test('a rename writes only the name', async () => {
  const undoDrafts = await database.transaction(tx =>
    updateDeck(tx, deckId, { name: ' Prowess ', format: 'modern' }),
  );
  expect(await getDeck(database.reader, deckId)).toMatchObject({ name: 'Prowess' });
  expect(undoDrafts).toMatchObject([{ fields: { name: 'Burn' } }]);
});

test('a duplicate has the same cards and is independent', async () => {
  const duplicate = await database.transaction(tx => duplicateDeck(tx, deckId));
  await addToMainDeck(1);
  expect(await getDeck(database.reader, duplicate.deckId)).toMatchObject({
    name: 'Burn (copy)',
    format: 'modern',
  });
  expect(await getSectionQuantities(duplicate.deckId)).toEqual({ main: 3 });
});

test("a duplicate's name stays within 60 characters", async () => {
  const sourceId = await insertDeck(database, [], { name: 'a'.repeat(60) });
  const duplicate = await database.transaction(tx => duplicateDeck(tx, sourceId));
  expect((await getDeck(database.reader, duplicate.deckId))?.name).toHaveLength(60);
});

test('undoing a deletion restores the deck with its cards', async () => {
  const undoDrafts = await database.transaction(tx => deleteDeck(tx, deckId));
  expect(await getDeck(database.reader, deckId)).toBeNull();
  await commitDrafts(database, undoDrafts);
  expect(await getDeck(database.reader, deckId)).toMatchObject({ name: 'Burn' });
  expect(await getSectionQuantities()).toEqual({ main: 3 });
});
