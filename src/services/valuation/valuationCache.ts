import { and, desc, eq, like, notInArray } from 'drizzle-orm';
import type { Period, PriceHistory } from '../../domain/valuation/history';
import type { ApiClient, ApiSchemas } from '../api/apiClient';
import { DATA_OWNER } from '../auth/accountData';
import type { Services } from '../createServices';
import type { Queryable, Transaction } from '../database/database';
import { valuationResponses } from '../database/schema/valuation';
import { readStoredValue } from '../database/storedValues';

export const MAX_CACHED_PRICE_HISTORY_COUNT = 300;
const PRICE_HISTORY_KEY_PREFIX = 'priceHistory:';

/** A request whose last response is kept in SQLite under `key`. */
export interface CachedRequest<Body> {
  key: string;
  send(api: ApiClient): Promise<Body>;
}

export const VALUE_HISTORY_REQUEST: CachedRequest<ApiSchemas['ValueHistoryResponse']> = {
  key: 'valueHistory',
  send: api => api.request(client => client.GET('/valuation/collection')),
};

export function buildPriceHistoryRequest(cardId: string): CachedRequest<PriceHistory> {
  const params = { path: { card_id: cardId } };
  return {
    key: PRICE_HISTORY_KEY_PREFIX + cardId,
    send: api => api.request(client => client.GET('/valuation/cards/{card_id}', { params })),
  };
}

export function buildPriceChangesRequest(
  period: Period,
): CachedRequest<ApiSchemas['PriceChangesResponse']> {
  const params = { query: { period } };
  return {
    key: `priceChanges:${period}`,
    send: api => api.request(client => client.GET('/valuation/price-changes', { params })),
  };
}

/** Returns null when `request` has never succeeded for this account. */
export async function readCachedResponse<Body>(
  db: Queryable,
  request: CachedRequest<Body>,
): Promise<Body | null> {
  const [row] = await db
    .select({ body: valuationResponses.body })
    .from(valuationResponses)
    .where(eq(valuationResponses.key, request.key));
  return row ? (row.body as Body) : null;
}

/** Sends `request` and stores the response, unless the account changed meanwhile. */
export async function refreshCachedResponse(
  { api, database }: Pick<Services, 'api' | 'database'>,
  request: CachedRequest<unknown>,
  currentTime: number,
): Promise<void> {
  const requester = await readStoredValue(database.reader, DATA_OWNER);
  const columns = { body: await request.send(api), fetchedAt: currentTime };
  await database.transaction(async tx => {
    if ((await readStoredValue(tx, DATA_OWNER))?.userId === requester?.userId) {
      await tx
        .insert(valuationResponses)
        .values({ key: request.key, ...columns })
        .onConflictDoUpdate({ target: valuationResponses.key, set: columns });
      await evictOldestPriceHistories(tx);
    }
  });
}

async function evictOldestPriceHistories(tx: Transaction): Promise<void> {
  const { key, fetchedAt } = valuationResponses;
  const isPriceHistory = like(key, `${PRICE_HISTORY_KEY_PREFIX}%`);
  const newestKeys = tx
    .select({ key })
    .from(valuationResponses)
    .where(isPriceHistory)
    .orderBy(desc(fetchedAt))
    .limit(MAX_CACHED_PRICE_HISTORY_COUNT);
  await tx.delete(valuationResponses).where(and(isPriceHistory, notInArray(key, newestKeys)));
}
