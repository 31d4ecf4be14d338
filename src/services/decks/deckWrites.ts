import truncate from 'lodash-es/truncate';
import { v4 as uuidV4 } from 'uuid';
import type { DeckForm } from '../../domain/decks/deckForm';
import type { MutationDraft } from '../../domain/sync/mutations';
import type { FieldsByTable } from '../../domain/sync/syncedRows';
import { getDeckCardId } from '../../domain/sync/rowIds';
import {
  MAX_DECK_NAME_LENGTH,
  type Deck,
  type DeckCard,
  type DeckCardKey,
} from '../../domain/types/deck';
import { UserError } from '../../domain/UserError';
import type { Transaction } from '../database/database';
import { commitMutations } from '../sync/commitMutations';
import { getDeck, listDeckCards } from './deckQueries';

// Each function returns the drafts that undo it.

const DUPLICATE_NAME_SUFFIX = ' (copy)';

type DeckCardCopies = Pick<DeckCard, 'cardId' | 'section' | 'quantity'>;

interface CreatedDeck {
  deckId: string;
  undoDrafts: MutationDraft[];
}

function buildDeckDraft(id: string, fields: FieldsByTable['decks']): MutationDraft {
  return { type: 'upsert', table: 'decks', key: { id }, fields };
}

function buildDeckCardDraft(key: DeckCardKey, quantity: number): MutationDraft {
  return { type: 'upsert', table: 'deckCards', key, fields: { quantity } };
}

async function getExistingDeck(tx: Transaction, deckId: string): Promise<Deck> {
  const deck = await getDeck(tx, deckId);
  if (!deck) {
    throw new UserError('This deck has been deleted.');
  }
  return deck;
}

/** Adds each `quantity` to the deck's row of that printing and section. A negative one removes copies. */
export async function addDeckCards(
  tx: Transaction,
  deckId: string,
  additions: readonly DeckCardCopies[],
): Promise<MutationDraft[]> {
  await getExistingDeck(tx, deckId);
  const quantities = new Map((await listDeckCards(tx, deckId)).map(row => [row.id, row.quantity]));
  const drafts = new Map<string, MutationDraft>();
  for (const { cardId, section, quantity } of additions) {
    const key = { deckId, cardId, section };
    const id = getDeckCardId(key);
    const newQuantity = Math.max(0, (quantities.get(id) ?? 0) + quantity);
    quantities.set(id, newQuantity);
    drafts.set(id, buildDeckCardDraft(key, newQuantity));
  }
  return commitMutations(tx, [...drafts.values()]);
}

export async function createDeck(
  tx: Transaction,
  { name, format }: DeckForm,
  cards: readonly DeckCardCopies[] = [],
): Promise<CreatedDeck> {
  const deckId = uuidV4();
  const undoDrafts = await commitMutations(tx, [
    buildDeckDraft(deckId, { name: name.trim(), format }),
  ]);
  await addDeckCards(tx, deckId, cards);
  return { deckId, undoDrafts };
}

/** Writes only the fields that differ, so that it cannot revert another device's edit of the other. */
export async function updateDeck(
  tx: Transaction,
  deckId: string,
  form: DeckForm,
): Promise<MutationDraft[]> {
  const deck = await getExistingDeck(tx, deckId);
  const name = form.name.trim();
  const fields = {
    ...(name !== deck.name && { name }),
    ...(form.format !== deck.format && { format: form.format }),
  };
  return Object.keys(fields).length > 0
    ? commitMutations(tx, [buildDeckDraft(deckId, fields)])
    : [];
}

export async function duplicateDeck(tx: Transaction, deckId: string): Promise<CreatedDeck> {
  const { name, format } = await getExistingDeck(tx, deckId);
  const length = MAX_DECK_NAME_LENGTH - DUPLICATE_NAME_SUFFIX.length;
  const newName = truncate(name, { length, omission: '…' }) + DUPLICATE_NAME_SUFFIX;
  return createDeck(tx, { name: newName, format }, await listDeckCards(tx, deckId));
}

/** Tombstones only the deck. Its cards stay, so that one write restores it. */
export function deleteDeck(tx: Transaction, deckId: string): Promise<MutationDraft[]> {
  return commitMutations(tx, [buildDeckDraft(deckId, { isDeleted: true })]);
}

export function setDeckCardQuantity(
  tx: Transaction,
  key: DeckCardKey,
  quantity: number,
): Promise<MutationDraft[]> {
  return commitMutations(tx, [buildDeckCardDraft(key, quantity)]);
}

/** Moves at most `target.quantity` copies to another section or printing, merging with its row. */
export async function moveDeckCard(
  tx: Transaction,
  source: DeckCardKey,
  target: DeckCardCopies,
): Promise<MutationDraft[]> {
  const sourceId = getDeckCardId(source);
  const sourceRow = (await listDeckCards(tx, source.deckId)).find(row => row.id === sourceId);
  const quantity = Math.min(target.quantity, sourceRow?.quantity ?? 0);
  return addDeckCards(tx, source.deckId, [
    { ...source, quantity: -quantity },
    { ...target, quantity },
  ]);
}
