import groupBy from 'lodash-es/groupBy';
import maxBy from 'lodash-es/maxBy';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import { getEntryId } from '../../domain/sync/rowIds';
import { buildEntryKey } from '../../domain/sync/rowKeys';
import {
  isFullyGiven,
  MAX_TRADE_QUANTITY,
  type TradeItem,
  type TradeSide,
} from '../../domain/trade';
import type { EntryKey, Language } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { buildDefaultEntryKey } from '../card/entryEdits';
import { getPrinting } from '../catalogue/printingQueries';
import { getEntry, listEntriesOfCards } from '../collection/entryQueries';
import { addCopies, removeCopies } from '../collection/entryWrites';
import type { Transaction } from '../database/database';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { commitMutations } from '../sync/commitMutations';
import { getTrade } from './tradeQueries';
import { APPLIED_TRADE, TRADE_ITEMS } from './tradeValues';

/** A scanned or searched card. */
export interface TradeCard {
  cardId: string;
  isPrintingCertain: boolean;
  language?: Language;
}

/**
 * A given card takes the key of an owned copy, preferably one that `items` do not give yet.
 * It takes another printing only when its own is a guess.
 */
async function resolveKey(
  tx: Transaction,
  side: TradeSide,
  card: TradeCard,
  items: readonly TradeItem[],
): Promise<EntryKey> {
  const printing = await getPrinting(tx, card.cardId);
  if (!printing) {
    throw new UserError("This card hasn't been downloaded yet. Try again in a moment.");
  }
  const defaultKey = { ...buildDefaultEntryKey(printing), language: card.language ?? 'en' };
  const entries = side === 'give' ? await listEntriesOfCards(tx, [printing.oracleId]) : [];
  const [ownedEntry] = sortBy(
    entries.filter(entry => entry.cardId === card.cardId || !card.isPrintingCertain),
    [
      entry => isFullyGiven(entry, items, entries),
      entry => entry.cardId !== card.cardId,
      entry => entry.finish !== defaultKey.finish,
      entry => entry.language !== defaultKey.language,
    ],
  );
  return ownedEntry ? buildEntryKey(ownedEntry) : defaultKey;
}

/** Replaces the item by the result of `update`, and removes it at quantity 0. */
export async function updateTradeItem(
  tx: Transaction,
  itemId: number,
  update: (item: TradeItem) => Partial<TradeItem>,
): Promise<void> {
  const items = (await readStoredValue(tx, TRADE_ITEMS))
    .map(item => (item.id === itemId ? { ...item, ...update(item) } : item))
    .filter(item => item.quantity > 0);
  if (items.some(item => item.quantity > MAX_TRADE_QUANTITY)) {
    throw new UserError(`A trade can hold up to ${MAX_TRADE_QUANTITY} copies of a card.`);
  }
  await writeStoredValue(tx, TRADE_ITEMS, items);
}

export function stepTradeItem(tx: Transaction, itemId: number, delta: number): Promise<void> {
  return updateTradeItem(tx, itemId, item => ({ quantity: item.quantity + delta }));
}

/** Adds one copy and returns the id of its item. */
export async function addTradeCard(
  tx: Transaction,
  side: TradeSide,
  card: TradeCard,
): Promise<number> {
  const { isPrintingCertain } = card;
  const items = await readStoredValue(tx, TRADE_ITEMS);
  const key = await resolveKey(tx, side, card, items);
  const equalItem = items.find(
    item =>
      item.side === side &&
      item.isPrintingCertain === isPrintingCertain &&
      getEntryId(item.key) === getEntryId(key),
  );
  if (equalItem) {
    await stepTradeItem(tx, equalItem.id, 1);
    return equalItem.id;
  }
  const id = (maxBy(items, item => item.id)?.id ?? 0) + 1;
  await writeStoredValue(tx, TRADE_ITEMS, [
    ...items,
    { id, side, key, quantity: 1, isPrintingCertain },
  ]);
  await writeStoredValue(tx, APPLIED_TRADE, null);
  return id;
}

export function clearTrade(tx: Transaction): Promise<void> {
  return writeStoredValue(tx, TRADE_ITEMS, []);
}

/** Removes the given copies from the collection, adds the received ones and empties the trade. */
export async function applyTrade(tx: Transaction): Promise<void> {
  const items = await readStoredValue(tx, TRADE_ITEMS);
  if (items.length === 0) {
    return;
  }
  const { lines } = await getTrade(tx);
  const removalUndoDrafts = await removeCopies(
    tx,
    lines.flatMap(line => line.removals).map(({ entry, quantity }) => ({ key: entry, quantity })),
  );
  const additionUndoDrafts = await addCopies(
    tx,
    lines
      .filter(line => line.side === 'get')
      .map(({ key, quantity, isPrintingCertain }) => ({
        key,
        quantity,
        details: { isPrintingCertain },
      })),
  );
  await writeStoredValue(tx, APPLIED_TRADE, {
    items,
    undoDrafts: [...additionUndoDrafts, ...removalUndoDrafts],
  });
  await clearTrade(tx);
}

/** Without this check, an undo would restore the given copies and keep moved received ones. */
async function assertReceivedCopiesRemain(
  tx: Transaction,
  items: readonly TradeItem[],
): Promise<void> {
  const receivedItems = items.filter(item => item.side === 'get');
  const itemsByEntryId = groupBy(receivedItems, item => getEntryId(item.key));
  for (const [entryId, entryItems] of Object.entries(itemsByEntryId)) {
    const ownedQuantity = (await getEntry(tx, entryId))?.quantity ?? 0;
    if (ownedQuantity < sumBy(entryItems, 'quantity')) {
      throw new UserError(
        "Couldn't undo the trade, because a card that you got has since been moved, changed or removed.",
      );
    }
  }
}

/** Reverses the last applied trade and puts its cards back on the trade screen. */
export async function undoTrade(tx: Transaction): Promise<void> {
  const appliedTrade = await readStoredValue(tx, APPLIED_TRADE);
  if (appliedTrade) {
    await assertReceivedCopiesRemain(tx, appliedTrade.items);
    await commitMutations(tx, appliedTrade.undoDrafts);
    await writeStoredValue(tx, TRADE_ITEMS, appliedTrade.items);
    await writeStoredValue(tx, APPLIED_TRADE, null);
  }
}
