import { ApiClient } from '../../../src/services/api/apiClient';
import type { SessionState } from '../../../src/services/auth/session';
import { CatalogueService } from '../../../src/services/catalogue/catalogueService';
import { entries } from '../../../src/services/database/schema/userData';
import { createStateStore } from '../../../src/services/stateStore';
import { createTestDatabase } from '../../support/testDatabase';

const HOUR_MS = 3_600_000;
const SIGNED_IN: SessionState = { status: 'signedIn', userId: 'u', email: null, hasPassword: true };
const CURRENT_MANIFEST = { since: 1, version: 1, pricesAsOf: 500, pages: [] };

/** Starts a service whose server has no changes, and records the time of each request. */
async function startService(initialSession: SessionState = SIGNED_IN) {
  const database = await createTestDatabase(() => Date.now());
  const isOnline = createStateStore(true);
  const sessionState = createStateStore(initialSession);
  const requestTimes: number[] = [];
  const server = { respond: async () => Response.json(CURRENT_MANIFEST) };
  const fetch = () => {
    requestTimes.push(Date.now());
    return server.respond();
  };
  const credentials = { getToken: () => 'token', handleUnauthorized: jest.fn() };
  const service = new CatalogueService(
    {
      getTime: () => Date.now(),
      network: { isOnline: isOnline.getState, subscribe: isOnline.subscribe },
      lifecycle: { subscribe: () => () => undefined },
      crashReporter: { recordError: jest.fn() },
    },
    database,
    { api: new ApiClient('https://api.example', { fetch }, credentials), state: sessionState },
  );
  await service.start();
  await service.refresh();
  requestTimes.length = 0;
  return { service, database, isOnline, sessionState, requestTimes, server };
}

function respondWithStatus(status: number) {
  return async () => Response.json({ code: 'failed', message: 'Failed.' }, { status });
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

test('downloads only after sign-in', async () => {
  const { service, sessionState } = await startService({
    status: 'signedOut',
    wasAccountDeleted: false,
  });
  expect(service.state.getState().isComplete).toBe(false);

  sessionState.setState(SIGNED_IN);
  await jest.advanceTimersByTimeAsync(0);

  expect(service.state.getState()).toMatchObject({ isComplete: true, pricesAsOf: 500 });
});

test('refreshes 24 hours after the last successful fetch', async () => {
  const { service, requestTimes } = await startService();

  for (const hours of [23, 24, 47, 48]) {
    jest.setSystemTime(hours * HOUR_MS);
    await service.refresh();
  }

  expect(requestTimes).toEqual([24 * HOUR_MS, 48 * HOUR_MS]);
});

test('concurrent refreshes share one request', async () => {
  const { service, requestTimes } = await startService();
  await Promise.all([service.refresh({ isForced: true }), service.refresh({ isForced: true })]);
  expect(requestTimes).toHaveLength(1);
});

test.each([
  ['429', respondWithStatus(429), [0, 1000, 3000, 7000]],
  ['500', respondWithStatus(500), [0, 1000, 3000, 7000]],
  ['a timeout', () => new Promise<Response>(() => undefined), [0, 11_000, 23_000, 37_000]],
])('retries after 1, 2 and 4 s on %s, and keeps the prices', async (_name, respond, expected) => {
  const { service, server, requestTimes } = await startService();
  server.respond = respond;

  void service.refresh({ isForced: true });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(requestTimes).toEqual(expected);
  expect(service.state.getState()).toMatchObject({
    hasRefreshFailed: true,
    isRefreshing: false,
    pricesAsOf: 500,
  });
});

test('reports the first failure at once, and clears it when a retry succeeds', async () => {
  const { service, server } = await startService();
  const respondNormally = server.respond;
  server.respond = respondWithStatus(429);

  void service.refresh({ isForced: true });
  await jest.advanceTimersByTimeAsync(999);
  expect(service.state.getState().hasRefreshFailed).toBe(true);

  server.respond = respondNormally;
  await jest.advanceTimersByTimeAsync(1);
  expect(service.state.getState().hasRefreshFailed).toBe(false);
});

test('defers a refresh while offline, without reporting a failure', async () => {
  const { service, isOnline, requestTimes } = await startService();
  isOnline.setState(false);
  await service.refresh({ isForced: true });
  await jest.advanceTimersByTimeAsync(5000);
  expect(service.state.getState().hasRefreshFailed).toBe(false);

  isOnline.setState(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(requestTimes).toEqual([5000]);
});

test('stopping ends the retries', async () => {
  const { service, server, requestTimes } = await startService();
  server.respond = respondWithStatus(500);
  void service.refresh({ isForced: true });
  await jest.advanceTimersByTimeAsync(500);

  await service.stop();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(requestTimes).toEqual([0]);
});

test('refreshes when a pulled entry names a printing that the device lacks', async () => {
  const { database, requestTimes } = await startService();

  await database.transaction(async tx => {
    await tx.insert(entries).values({
      id: 'entry',
      cardId: 'unknown',
      finish: 'nonfoil',
      condition: 'NM',
      language: 'en',
      quantity: 1,
      isPrintingCertain: true,
      addedAt: 0,
      updatedAt: 0,
    });
  });
  await jest.advanceTimersByTimeAsync(5000);

  expect(requestTimes).toHaveLength(1);
});
