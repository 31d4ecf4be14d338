import type { Period } from '../../domain/valuation/history';
import type { Queryable } from '../database/database';
import { attachPrintings, type HoldingChange } from './printingHoldings';
import { buildPriceChangesRequest, readCachedResponse } from './valuationCache';

export interface PriceChanges {
  /** Null when the period contains fewer than two days of prices. */
  interval: { startDay: string; endDay: string } | null;
  gainers: HoldingChange[];
  losers: HoldingChange[];
}

/** Returns the cached gainers and losers, or null when they have never been fetched. */
export async function readPriceChanges(
  db: Queryable,
  period: Period,
): Promise<PriceChanges | null> {
  const response = await readCachedResponse(db, buildPriceChangesRequest(period));
  if (response === null) {
    return null;
  }
  const { startDay, endDay, gainers, losers } = response;
  return {
    interval: startDay !== null && endDay !== null ? { startDay, endDay } : null,
    gainers: await attachPrintings(db, gainers),
    losers: await attachPrintings(db, losers),
  };
}
