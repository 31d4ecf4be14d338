import sumBy from 'lodash-es/sumBy';
import { sumPrices, type PricedTotal } from '../../domain/pricedTotal';
import { getUnitPriceCents } from '../../domain/pricing';
import { planRemovals, type Removal, type TradeItem, type TradeSide } from '../../domain/trade';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import {
  COLLECTION_ENTRY_TABLES,
  listEntriesOfCards,
  type CollectionEntry,
} from '../collection/entryQueries';
import type { Queryable } from '../database/database';
import { wantedItems } from '../database/schema/userData';
import { readStoredValue } from '../database/storedValues';
import { getWantedItemsByPrinting } from '../wanted/wantedQueries';
import { TRADE_ITEMS } from './tradeValues';

export const TRADE_TABLES = [TRADE_ITEMS.table, wantedItems, ...COLLECTION_ENTRY_TABLES];

export interface TradeLine extends TradeItem {
  printing: PrintingSummary;
  unitPriceCents: number | null;
  isWanted: boolean;
  /** For a given card: the entries that it leaves, and the copies that no entry holds. */
  removals: Removal<CollectionEntry>[];
  unownedQuantity: number;
}

export interface Trade {
  lines: TradeLine[];
  totals: Record<TradeSide, PricedTotal & { copyCount: number }>;
}

export async function getTrade(db: Queryable): Promise<Trade> {
  const items = await readStoredValue(db, TRADE_ITEMS);
  const summaries = await getPrintingSummaries(
    db,
    items.map(item => item.key.cardId),
  );
  const printings = [...summaries.values()];
  const wantedItemsByPrinting = await getWantedItemsByPrinting(db, printings);
  const entries = await listEntriesOfCards(
    db,
    printings.map(printing => printing.oracleId),
  );
  const allRemovals = planRemovals(items, entries);

  const lines = items.flatMap(item => {
    const printing = summaries.get(item.key.cardId);
    if (!printing) {
      return [];
    }
    const removals = allRemovals.filter(removal => removal.itemId === item.id);
    const wantedItem = wantedItemsByPrinting.get(printing.cardId);
    return {
      ...item,
      printing,
      unitPriceCents: getUnitPriceCents(printing, item.key.finish),
      // Giving a card away matters for an acquired item too, because it may reopen.
      isWanted:
        wantedItem !== undefined && (item.side === 'give' || wantedItem.status !== 'acquired'),
      removals,
      unownedQuantity: item.side === 'give' ? item.quantity - sumBy(removals, 'quantity') : 0,
    };
  });

  function sumSide(side: TradeSide): Trade['totals'][TradeSide] {
    const sideLines = lines.filter(line => line.side === side);
    return { ...sumPrices(sideLines), copyCount: sumBy(sideLines, 'quantity') };
  }
  return { lines, totals: { give: sumSide('give'), get: sumSide('get') } };
}
