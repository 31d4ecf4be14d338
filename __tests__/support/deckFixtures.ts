import { buildEntryKey } from '../../src/domain/sync/rowKeys';
import type { EntryKey } from '../../src/domain/types/collection';
import type { DeckFormat, DeckSection } from '../../src/domain/types/deck';
import { setEntryQuantity } from '../../src/services/collection/entryWrites';
import type { Database } from '../../src/services/database/database';
import { createDeck } from '../../src/services/decks/deckWrites';

type DeckCardFixture = [quantity: number, printing: { cardId: string }, section?: DeckSection];

/** Creates a deck and returns its id. */
export async function insertDeck(
  database: Database,
  cardFixtures: DeckCardFixture[],
  { name = 'Burn', format = 'modern' }: { name?: string; format?: DeckFormat } = {},
) {
  const cards = cardFixtures.map(([quantity, { cardId }, section = 'main' as const]) => ({
    cardId,
    section,
    quantity,
  }));
  const { deckId } = await database.transaction(tx => createDeck(tx, { name, format }, cards));
  return deckId;
}

export function setOwnedQuantity(
  database: Database,
  { cardId }: { cardId: string },
  quantity: number,
  keyOverrides: Partial<EntryKey> = {},
) {
  const key = buildEntryKey({ cardId, finish: 'nonfoil', ...keyOverrides });
  return database.transaction(tx => setEntryQuantity(tx, key, quantity));
}
