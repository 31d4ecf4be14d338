import sortBy from 'lodash-es/sortBy';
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

/**
 * Assigns the given copies to entries of the same printing and finish: the item's own entry first,
 * then those in its condition. Copies that no entry holds get no removal.
 */
export function planRemovals<Source extends Entry>(
  items: readonly TradeItem[],
  entries: readonly Source[],
): Removal<Source>[] {
  const remainingQuantities = new Map(entries.map(entry => [entry.id, entry.quantity]));
  const removals: Removal<Source>[] = [];
  for (const { id, key, quantity } of items.filter(item => item.side === 'give')) {
    const sources = sortBy(
      entries.filter(entry => entry.cardId === key.cardId && entry.finish === key.finish),
      [entry => entry.id !== getEntryId(key), entry => entry.condition !== key.condition],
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
