/** Chooses the edits of a history, performs them through the app's write functions and reads back. */
import { gt } from 'drizzle-orm';
import { v5 as uuidV5 } from 'uuid';
import type { Mutation } from '../../src/domain/sync/mutations';
import { buildEntryKey } from '../../src/domain/sync/rowKeys';
import type { EntryKey } from '../../src/domain/types/collection';
import {
  addCopies,
  deleteEntries,
  moveCopies,
  setEntryQuantity,
  updateEntryDetails,
} from '../../src/services/collection/entryWrites';
import type { Database, Transaction } from '../../src/services/database/database';
import { decks, entries } from '../../src/services/database/schema/userData';
import { commitMutations } from '../../src/services/sync/commitMutations';
import { readOutboxBatch } from '../../src/services/sync/outbox';
import type { Snapshot, UserEdit } from './oracle';
import type { Random } from './random';

/** Every device edits this card in every way. */
const CONTESTED_CARD = 'contested';
/** Every device scans and moves this card, and none sets or deletes it. */
export const SCANNED_CARD = 'scanned';
/** Card `index` is edited by device `index` only. */
export const PRIVATE_CARDS = ['private0', 'private1', 'private2'];

const DECK_KEY = { id: uuidV5('deck', uuidV5.URL) };
const FINISHES = ['nonfoil', 'foil'] as const;
const KEYS_BY_ENTRY = new Map(
  [CONTESTED_CARD, SCANNED_CARD, ...PRIVATE_CARDS].flatMap(card =>
    FINISHES.map(finish => [
      `${card}/${finish}`,
      buildEntryKey({ cardId: uuidV5(card, uuidV5.URL), finish }),
    ]),
  ),
);

function getKey(entry: string): EntryKey {
  const key = KEYS_BY_ENTRY.get(entry);
  if (!key) {
    throw new Error(`Unknown entry "${entry}".`);
  }
  return key;
}

/** Chooses an edit that the app would offer to a user who sees `snapshot`. */
export function chooseEdit(random: Random, snapshot: Snapshot, privateCard: string): UserEdit {
  const text = `text ${random.getInteger(1000)}`;
  if (random.hasChance(15)) {
    const isDeletion = snapshot.deckName !== null && random.hasChance(50);
    return isDeletion ? { type: 'deleteDeck' } : { type: 'saveDeck', name: text };
  }
  const card = random.pickItem([CONTESTED_CARD, CONTESTED_CARD, SCANNED_CARD, privateCard]);
  const isFoil = random.hasChance(30);
  const entry = `${card}/${isFoil ? 'foil' : 'nonfoil'}`;
  const targetEntry = `${card}/${isFoil ? 'nonfoil' : 'foil'}`;
  const ownedCount = snapshot.entries[entry]?.quantity ?? 0;
  if (ownedCount === 0) {
    return { type: 'scan', entry };
  }
  const relativeEdits: UserEdit[] = [
    { type: 'scan', entry },
    { type: 'move', entry, targetEntry, quantity: 1 + random.getInteger(ownedCount) },
  ];
  const absoluteEdits: UserEdit[] = [
    // From 1 to 9, and never `ownedCount`.
    { type: 'setQuantity', entry, quantity: 1 + ((ownedCount + random.getInteger(8)) % 9) },
    { type: 'setQuantity', entry, quantity: 0 },
    { type: 'setNote', entry, note: text },
  ];
  return random.pickItem([...relativeEdits, ...(card === SCANNED_CARD ? [] : absoluteEdits)]);
}

function writeEdit(tx: Transaction, edit: UserEdit): Promise<unknown> {
  switch (edit.type) {
    case 'scan':
      return addCopies(tx, [{ key: getKey(edit.entry), quantity: 1 }]);
    case 'setQuantity':
      return edit.quantity === 0
        ? deleteEntries(tx, [getKey(edit.entry)])
        : setEntryQuantity(tx, getKey(edit.entry), edit.quantity);
    case 'setNote':
      return updateEntryDetails(tx, getKey(edit.entry), { note: edit.note });
    case 'move':
      return moveCopies(tx, [
        { key: getKey(edit.entry), targetKey: getKey(edit.targetEntry), quantity: edit.quantity },
      ]);
    default: {
      const fields =
        edit.type === 'saveDeck'
          ? { name: edit.name, format: 'casual' as const, isDeleted: false }
          : { isDeleted: true };
      return commitMutations(tx, [{ type: 'upsert', table: 'decks', key: DECK_KEY, fields }]);
    }
  }
}

/** Returns the mutation that the edit queued. */
export function performEdit(database: Database, edit: UserEdit): Promise<Mutation> {
  return database.transaction(async tx => {
    await writeEdit(tx, edit);
    const mutation = (await readOutboxBatch(tx, Number.MAX_SAFE_INTEGER))?.mutations.at(-1);
    if (!mutation) {
      throw new Error(`The edit queued no mutation: ${JSON.stringify(edit)}`);
    }
    return mutation;
  });
}

export async function readSnapshot({ reader }: Database): Promise<Snapshot> {
  const rows = await reader.select().from(entries).where(gt(entries.quantity, 0));
  const [deck] = await reader.select().from(decks);
  const entryStates = [...KEYS_BY_ENTRY].flatMap(([entry, key]) =>
    rows
      .filter(row => row.cardId === key.cardId && row.finish === key.finish)
      .map(({ quantity, note }) => [entry, { quantity, note }] as const),
  );
  return {
    entries: Object.fromEntries(entryStates),
    deckName: deck && !deck.isDeleted ? deck.name : null,
  };
}

/** Returns the entries of `card` in `snapshot`. */
export function pickCard(snapshot: Snapshot, card: string): Snapshot['entries'] {
  return Object.fromEntries(
    Object.entries(snapshot.entries).filter(([entry]) => entry.startsWith(`${card}/`)),
  );
}
