import range from 'lodash-es/range';
import { ApiClient } from '../../../src/services/api/apiClient';
import { clearAccountData, DATA_OWNER } from '../../../src/services/auth/accountData';
import type { Database } from '../../../src/services/database/database';
import { writeStoredValue } from '../../../src/services/database/storedValues';
import {
  buildPriceHistoryRequest,
  MAX_CACHED_PRICE_HISTORY_COUNT,
  readCachedResponse,
  refreshCachedResponse,
  VALUE_HISTORY_REQUEST,
  type CachedRequest,
} from '../../../src/services/valuation/valuationCache';
import { createTestDatabase } from '../../support/testDatabase';

const BODY = { points: [{ day: '2026-03-01', valueCents: 100, priceChangeCents: 0 }] };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  const owner = { userId: 'alex', email: null, hasPassword: false };
  await database.transaction(tx => writeStoredValue(tx, DATA_OWNER, owner));
});

function refreshResponse(
  request: CachedRequest<unknown>,
  { time = 0, fetch = async () => Response.json(BODY) } = {},
) {
  const credentials = { getToken: () => 'token', handleUnauthorized: jest.fn() };
  const api = new ApiClient('http://127.0.0.1', { fetch }, credentials);
  return refreshCachedResponse({ api, database }, request, time);
}

test('a failed request keeps the last response', async () => {
  await refreshResponse(VALUE_HISTORY_REQUEST);

  const fetch = async () => Response.json({}, { status: 500 });
  await expect(refreshResponse(VALUE_HISTORY_REQUEST, { fetch })).rejects.toThrow();

  expect(await readCachedResponse(database.reader, VALUE_HISTORY_REQUEST)).toEqual(BODY);
});

test('a response that arrives after signing out is not stored', async () => {
  async function fetch() {
    await database.transaction(clearAccountData);
    return Response.json(BODY);
  }

  await refreshResponse(VALUE_HISTORY_REQUEST, { fetch });

  expect(await readCachedResponse(database.reader, VALUE_HISTORY_REQUEST)).toBeNull();
});

test('past the limit, only the oldest price history is evicted', async () => {
  await refreshResponse(VALUE_HISTORY_REQUEST);
  for (const time of range(MAX_CACHED_PRICE_HISTORY_COUNT + 1)) {
    await refreshResponse(buildPriceHistoryRequest(`card-${time}`), { time });
  }

  const { reader } = database;
  expect(await readCachedResponse(reader, buildPriceHistoryRequest('card-0'))).toBeNull();
  expect(await readCachedResponse(reader, buildPriceHistoryRequest('card-1'))).not.toBeNull();
  expect(await readCachedResponse(reader, VALUE_HISTORY_REQUEST)).not.toBeNull();
});
