import { and, eq, gt } from 'drizzle-orm';
import uniqBy from 'lodash-es/uniqBy';
import { sumQuantities } from '../../domain/decks/deckLine';
import type { MutationDraft } from '../../domain/sync/mutations';
import { getWantedItemId } from '../../domain/sync/rowIds';
import type { FieldsByTable } from '../../domain/sync/syncedRows';
import type { WantedItem, WantedItemKey } from '../../domain/types/wanted';
import { UserError } from '../../domain/UserError';
import { getPrinting } from '../catalogue/printingQueries';
import {
  getOwnedQuantitiesByCard,
  getOwnedQuantitiesByPrinting,
} from '../collection/ownedQuantities';
import type { Transaction } from '../database/database';
import { wantedItems } from '../database/schema/userData';
import { getDeckDetail } from '../decks/deckQueries';
import { commitMutations } from '../sync/commitMutations';

// Each function returns the drafts that undo it; none when it changed nothing.

interface WantedPrinting {
  cardId: string;
  /** False when any printing of the card satisfies the item. */
  isPrintingRequired: boolean;
}

export type WantedItemValues = WantedPrinting & Pick<WantedItem, 'desiredQty' | 'maxPriceCents'>;

function buildDraft(key: WantedItemKey, fields: FieldsByTable['wantedItems']): MutationDraft {
  return { type: 'upsert', table: 'wantedItems', key, fields };
}

function buildKey(oracleId: string, { cardId, isPrintingRequired }: WantedPrinting): WantedItemKey {
  return { oracleId, requiredCardId: isPrintingRequired ? cardId : null };
}

async function findItem(tx: Transaction, id: string): Promise<WantedItem | undefined> {
  const [item] = await tx
    .select()
    .from(wantedItems)
    .where(and(eq(wantedItems.id, id), gt(wantedItems.desiredQty, 0)));
  return item;
}

/** Returns the draft that creates the item or raises it to `desiredQty`. It never lowers an item. */
async function buildRaiseDrafts(
  tx: Transaction,
  key: WantedItemKey,
  { cardId, desiredQty }: Pick<WantedItem, 'cardId' | 'desiredQty'>,
): Promise<MutationDraft[]> {
  const item = await findItem(tx, getWantedItemId(key));
  if (!item) {
    return [buildDraft(key, { cardId, desiredQty, addedAt: tx.startedAt })];
  }
  return item.desiredQty < desiredQty ? [buildDraft(key, { desiredQty })] : [];
}

/** Sets the desired quantity to the owned quantity plus one, unless the item is already open. */
export async function addWantedItem(
  tx: Transaction,
  wantedPrinting: WantedPrinting,
): Promise<MutationDraft[]> {
  const { cardId, isPrintingRequired } = wantedPrinting;
  const printing = await getPrinting(tx, cardId);
  if (!printing) {
    throw new UserError("This card hasn't been downloaded yet. Try again in a moment.");
  }
  const ownedQuantity = isPrintingRequired
    ? (await getOwnedQuantitiesByPrinting(tx, [cardId])).get(cardId)
    : (await getOwnedQuantitiesByCard(tx, [printing.oracleId])).get(printing.oracleId);
  const key = buildKey(printing.oracleId, wantedPrinting);
  const desiredQty = (ownedQuantity ?? 0) + 1;
  return commitMutations(tx, await buildRaiseDrafts(tx, key, { cardId, desiredQty }));
}

/** Raises each missing card's item to the deck's total of that card. Returns one draft for each change. */
export async function addMissingDeckCards(
  tx: Transaction,
  deckId: string,
): Promise<MutationDraft[]> {
  const lines = (await getDeckDetail(tx, deckId))?.lines ?? [];
  const missingLines = lines.filter(line => line.missingQuantity > 0);
  const drafts: MutationDraft[] = [];
  for (const { cardId, card } of uniqBy(missingLines, line => line.card.oracleId)) {
    const desiredQty = sumQuantities(lines.filter(line => line.card.oracleId === card.oracleId));
    const key = { oracleId: card.oracleId, requiredCardId: null };
    drafts.push(...(await buildRaiseDrafts(tx, key, { cardId, desiredQty })));
  }
  return commitMutations(tx, drafts);
}

/**
 * Saves `values`. A change of the required printing changes the item's key; when an item with the
 * new key exists, the two merge with the larger desired quantity.
 */
export async function updateWantedItem(
  tx: Transaction,
  itemId: string,
  values: WantedItemValues,
): Promise<MutationDraft[]> {
  const item = await findItem(tx, itemId);
  if (!item) {
    throw new UserError('This card is no longer on your wanted list.');
  }
  const { cardId, desiredQty, maxPriceCents } = values;
  const key = buildKey(item.oracleId, values);
  if (key.requiredCardId === item.requiredCardId) {
    const changedFields = {
      ...(cardId !== item.cardId && { cardId }),
      ...(desiredQty !== item.desiredQty && { desiredQty }),
      ...(maxPriceCents !== item.maxPriceCents && { maxPriceCents }),
    };
    const isChanged = Object.keys(changedFields).length > 0;
    return commitMutations(tx, isChanged ? [buildDraft(key, changedFields)] : []);
  }
  const existingItem = await findItem(tx, getWantedItemId(key));
  return commitMutations(tx, [
    buildDraft(item, { desiredQty: 0 }),
    buildDraft(key, {
      cardId,
      desiredQty: Math.max(desiredQty, existingItem?.desiredQty ?? 0),
      maxPriceCents: maxPriceCents ?? existingItem?.maxPriceCents ?? null,
      addedAt: item.addedAt,
    }),
  ]);
}

/** A whole `WantedItem` may be passed as a key. */
export function deleteWantedItems(
  tx: Transaction,
  keys: readonly WantedItemKey[],
): Promise<MutationDraft[]> {
  return commitMutations(
    tx,
    keys.map(key => buildDraft(key, { desiredQty: 0 })),
  );
}
