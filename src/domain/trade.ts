import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import { getEntryId } from './sync/rowIds';
import type { Entry, EntryKey } from './types/collection';

export const TRADE_SIDES = ['give', 'get'] as const;
export type TradeSide = (typeof TRADE_SIDES)[number];

export const TRADE_SIDE_LABELS: Record<TradeSide, string> = { give: 'You give', get: 'You get' };

export const MAX_TRADE_QUANTITY = 99;

export interface TradeItem {
  id: number;
  side: TradeSide;
  key: EntryKey;
  quantity: number;
  isPrintingCertain: boolean;
}

export interface Removal<Source extends Entry> {
  itemId: number;
  entry: Source;
  quantity: number;
}

function hasSamePrintingAndFinish(first: EntryKey, second: EntryKey): boolean {
  return first.cardId === second.cardId && first.finish === second.finish;
}

/** Whether `items` already give every owned copy of the printing and finish of `key`. */
export function isFullyGiven(
  key: EntryKey,
  items: readonly TradeItem[],
  entries: readonly Entry[],
): boolean {
  const givenItems = items.filter(
    item => item.side === 'give' && hasSamePrintingAndFinish(item.key, key),
  );
  const sources = entries.filter(entry => hasSamePrintingAndFinish(entry, key));
  return sumBy(givenItems, 'quantity') >= sumBy(sources, 'quantity');
}

/**
 * Assigns the given copies to entries of the same printing and finish: the item's own entry first,
 * then those in its language, then those in its condition. Copies that no entry holds get no removal.
 */
export function planRemovals<Source extends Entry>(
  items: readonly TradeItem[],
  entries: readonly Source[],
): Removal<Source>[] {
  const remainingQuantities = new Map(entries.map(entry => [entry.id, entry.quantity]));
  const removals: Removal<Source>[] = [];
  for (const { id, key, quantity } of items.filter(item => item.side === 'give')) {
    const sources = sortBy(
      entries.filter(entry => hasSamePrintingAndFinish(entry, key)),
      [
        entry => entry.id !== getEntryId(key),
        entry => entry.language !== key.language,
        entry => entry.condition !== key.condition,
      ],
    );
    let unassignedQuantity = quantity;
    for (const entry of sources) {
      const remainingQuantity = remainingQuantities.get(entry.id) ?? 0;
      const removedQuantity = Math.min(unassignedQuantity, remainingQuantity);
      if (removedQuantity > 0) {
        removals.push({ itemId: id, entry, quantity: removedQuantity });
        remainingQuantities.set(entry.id, remainingQuantity - removedQuantity);
        unassignedQuantity -= removedQuantity;
      }
    }
  }
  return removals;
}
