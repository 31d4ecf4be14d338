import type { ColorCategory } from '../../domain/collectionFilter';
import type { Rarity } from '../../domain/types/catalogue';
import { getCollectionTotals, type CollectionTotals } from '../collection/collectionQueries';
import type { Queryable } from '../database/database';
import {
  listMostValuableHoldings,
  listValuesByColor,
  listValuesByRarity,
  listValuesBySet,
  type SetValueGroup,
  type ValueGroup,
} from './insightQueries';
import type { Holding, HoldingChange } from './printingHoldings';
import {
  getPurchaseTotals,
  listLargestPurchaseChanges,
  type PurchaseTotals,
} from './purchaseQueries';

/** The parts of the Insights screen that need no server. */
export interface Insights {
  totals: CollectionTotals;
  mostValuableHoldings: Holding[];
  valuesBySet: SetValueGroup[];
  valuesByColor: ValueGroup<ColorCategory>[];
  valuesByRarity: ValueGroup<Rarity>[];
  /** Null when no entry has a purchase price. */
  purchaseTotals: PurchaseTotals | null;
  purchaseChanges: HoldingChange[];
}

export async function getInsights(db: Queryable): Promise<Insights> {
  return {
    totals: await getCollectionTotals(db),
    mostValuableHoldings: await listMostValuableHoldings(db),
    valuesBySet: await listValuesBySet(db),
    valuesByColor: await listValuesByColor(db),
    valuesByRarity: await listValuesByRarity(db),
    purchaseTotals: await getPurchaseTotals(db),
    purchaseChanges: await listLargestPurchaseChanges(db),
  };
}
