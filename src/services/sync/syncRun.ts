import type { ApiClient } from '../api/apiClient';
import { createAbortError } from '../api/ApiError';
import type { Database, Transaction } from '../database/database';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { readOutboxBatch } from './outbox';
import { storePullResponse, storePushResponse, updateClockOffset } from './storeResponses';
import { LAST_SYNCED_AT, SYNC_CURSOR } from './syncValues';

const REQUEST_TIMEOUT_MS = 25_000;

export interface SyncContext {
  api: ApiClient;
  database: Database;
  getTime(): number;
  /** Aborted when the sign-in ends. Nothing is sent or stored afterwards. */
  signal: AbortSignal;
  /** The most mutations or rows that one request carries. */
  batchSize: number;
}

function writeUnlessAborted<Result>(
  { database, signal }: SyncContext,
  write: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(tx =>
    signal.aborted ? Promise.reject(createAbortError()) : write(tx),
  );
}

/** Sends one request and stores its response in one transaction. */
async function exchange<Response extends { serverTime: number }>(
  context: SyncContext,
  request: () => Promise<Response>,
  store: (tx: Transaction, response: Response) => Promise<void>,
): Promise<Response> {
  const sentAt = context.getTime();
  const response = await request();
  const receivedAt = context.getTime();
  await writeUnlessAborted(context, async tx => {
    await store(tx, response);
    await updateClockOffset(tx, response.serverTime, { sentAt, receivedAt });
  });
  return response;
}

/** Returns false when the outbox was empty. */
async function pushBatch(context: SyncContext): Promise<boolean> {
  const { api, database, signal, batchSize } = context;
  const batch = await readOutboxBatch(database.reader, batchSize);
  if (batch) {
    const body = { mutations: batch.mutations };
    const options = { signal, timeoutMs: REQUEST_TIMEOUT_MS };
    await exchange(
      context,
      () => api.request(client => client.POST('/sync', { body }), options),
      (tx, response) => storePushResponse(tx, batch, response),
    );
  }
  return batch !== null;
}

/** Returns true while the server has further rows. */
async function pullPage(context: SyncContext): Promise<boolean> {
  const { api, database, signal, batchSize } = context;
  const query = { since: await readStoredValue(database.reader, SYNC_CURSOR), limit: batchSize };
  const options = { signal, timeoutMs: REQUEST_TIMEOUT_MS };
  const response = await exchange(
    context,
    () => api.request(client => client.GET('/sync', { params: { query } }), options),
    storePullResponse,
  );
  return response.hasMore;
}

async function repeatWhileTrue(step: () => Promise<boolean>): Promise<void> {
  for (let hasMore = true; hasMore;) {
    hasMore = await step();
  }
}

/** Pushes the whole outbox, then pulls every change. Returns the device time of completion. */
export async function runSync(context: SyncContext): Promise<number> {
  await repeatWhileTrue(() => pushBatch(context));
  await repeatWhileTrue(() => pullPage(context));
  return writeUnlessAborted(context, async tx => {
    await writeStoredValue(tx, LAST_SYNCED_AT, tx.startedAt);
    return tx.startedAt;
  });
}
