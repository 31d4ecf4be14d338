export const MAX_WANTED_QUANTITY = 99;

/** The unique key of a wanted item, from which its id is derived. */
export interface WantedItemKey {
  oracleId: string;
  /** The only printing that satisfies the item, or null when any printing does. */
  requiredCardId: string | null;
}

export interface WantedItem extends WantedItemKey {
  id: string;
  /** The printing that the list shows. */
  cardId: string;
  /** 0 marks a deleted item. */
  desiredQty: number;
  maxPriceCents: number | null;
  addedAt: number;
  updatedAt: number;
}
