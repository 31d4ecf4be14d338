import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import { getDefaultPriceCents } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { WantedItem } from '../../domain/types/wanted';
import {
  getWantedStatus,
  sortByWantedStatus,
  type WantedProgress,
  type WantedStatus,
} from '../../domain/wanted/wantedStatus';
import { getCheapestPrices } from '../catalogue/cheapestPrices';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import {
  getOwnedQuantitiesByCard,
  getOwnedQuantitiesByPrinting,
} from '../collection/ownedQuantities';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { printings } from '../database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../database/schema/ownedEntries';
import { wantedItems } from '../database/schema/userData';

/** The tables whose writes can change a result of this module. */
export const WANTED_SOURCE_TABLES = [wantedItems, ...OWNED_ENTRY_SOURCE_TABLES] as const;

export interface WantedListItem extends WantedItem, WantedProgress {
  printing: PrintingSummary;
  status: WantedStatus;
}

type PrintingIds = Pick<PrintingSummary, 'cardId' | 'oracleId'>;

/** An item whose printing has not been downloaded yet is omitted. */
async function listItemsWhere(db: Queryable, condition?: SQL): Promise<WantedListItem[]> {
  const items = await db
    .select()
    .from(wantedItems)
    .where(and(gt(wantedItems.desiredQty, 0), condition))
    .orderBy(desc(wantedItems.addedAt), wantedItems.id);
  const cardIds = items.map(item => item.cardId);
  const oracleIds = items.filter(item => !item.requiredCardId).map(item => item.oracleId);
  const summaries = await getPrintingSummaries(db, cardIds);
  const ownedByPrinting = await getOwnedQuantitiesByPrinting(db, cardIds);
  const ownedByCard = await getOwnedQuantitiesByCard(db, oracleIds);
  const cheapestPrices = await getCheapestPrices(db, oracleIds);

  return items.flatMap(item => {
    const printing = summaries.get(item.cardId);
    if (!printing) {
      return [];
    }
    const printingPriceCents = getDefaultPriceCents(printing);
    const progress = item.requiredCardId
      ? { ownedQuantity: ownedByPrinting.get(item.cardId) ?? 0, unitPriceCents: printingPriceCents }
      : {
          ownedQuantity: ownedByCard.get(item.oracleId) ?? 0,
          unitPriceCents: cheapestPrices.get(item.oracleId) ?? printingPriceCents,
        };
    return { ...item, ...progress, printing, status: getWantedStatus({ ...item, ...progress }) };
  });
}

/** Returns the items at or below their max price first and the acquired ones last, newest first. */
export async function listWantedItems(db: Queryable): Promise<WantedListItem[]> {
  return sortByWantedStatus(await listItemsWhere(db));
}

/** Counts the open items that are priced at or below their max price. */
export async function countAffordableWantedItems(db: Queryable): Promise<number> {
  const items = await listItemsWhere(db, isNotNull(wantedItems.maxPriceCents));
  return items.filter(item => item.status === 'affordable').length;
}

/**
 * Returns, by `cardId`, the item that a copy of each printing counts towards. An item that is not
 * acquired takes precedence, then one that requires the printing. Other printings have no key.
 */
export async function getWantedItemsByPrinting(
  db: Queryable,
  printingIds: readonly PrintingIds[],
): Promise<Map<string, WantedListItem>> {
  const oracleIds = printingIds.map(printing => printing.oracleId);
  const items = await listItemsWhere(db, buildInListSql(wantedItems.oracleId, oracleIds));
  const itemsByPrinting = new Map<string, WantedListItem>();
  for (const { cardId, oracleId } of printingIds) {
    const candidates = [
      items.find(item => item.requiredCardId === cardId),
      items.find(item => item.oracleId === oracleId && !item.requiredCardId),
    ].filter(item => item !== undefined);
    const item = candidates.find(candidate => candidate.status !== 'acquired') ?? candidates[0];
    if (item) {
      itemsByPrinting.set(cardId, item);
    }
  }
  return itemsByPrinting;
}

/** Whether a copy of the printing counts towards an item that is not acquired yet. */
export async function isPrintingWanted(db: Queryable, printing: PrintingIds): Promise<boolean> {
  const item = (await getWantedItemsByPrinting(db, [printing])).get(printing.cardId);
  return item !== undefined && item.status !== 'acquired';
}

/** Returns the `cardId` of each printing of the set that an item requires. */
export async function getRequiredCardIdsOfSet(
  db: Queryable,
  setCode: string,
): Promise<Set<string>> {
  const rows = await db
    .select({ cardId: printings.cardId })
    .from(wantedItems)
    .innerJoin(printings, eq(printings.cardId, wantedItems.requiredCardId))
    .where(and(gt(wantedItems.desiredQty, 0), eq(printings.setCode, setCode)));
  return new Set(rows.map(row => row.cardId));
}
