import sortBy from 'lodash-es/sortBy';
import { sumPrices, type PricedTotal } from '../pricedTotal';
import type { WantedItem } from '../types/wanted';

/** Statuses in display order. `affordable` is an open item priced at or below its max price. */
export const WANTED_STATUSES = ['affordable', 'open', 'acquired'] as const;
export type WantedStatus = (typeof WANTED_STATUSES)[number];

export interface WantedProgress extends Pick<WantedItem, 'desiredQty' | 'maxPriceCents'> {
  /** Owned copies that satisfy the item. */
  ownedQuantity: number;
  /** The price of the required printing, or of the cheapest one when any printing satisfies the item. */
  unitPriceCents: number | null;
}

export function getWantedStatus(item: WantedProgress): WantedStatus {
  const { ownedQuantity, desiredQty, unitPriceCents, maxPriceCents } = item;
  if (ownedQuantity >= desiredQty) {
    return 'acquired';
  }
  const isAffordable =
    unitPriceCents !== null && maxPriceCents !== null && unitPriceCents <= maxPriceCents;
  return isAffordable ? 'affordable' : 'open';
}

export function getRemainingQuantity(item: WantedProgress): number {
  return Math.max(0, item.desiredQty - item.ownedQuantity);
}

/** Returns the cost of the copies that are not owned yet. */
export function sumRemainingCost(items: readonly WantedProgress[]): PricedTotal {
  return sumPrices(
    items.map(item => ({
      quantity: getRemainingQuantity(item),
      unitPriceCents: item.unitPriceCents,
    })),
  );
}

/** Sorts by status and keeps the given order within a status. */
export function sortByWantedStatus<Item extends { status: WantedStatus }>(
  items: readonly Item[],
): Item[] {
  return sortBy(items, item => WANTED_STATUSES.indexOf(item.status));
}
