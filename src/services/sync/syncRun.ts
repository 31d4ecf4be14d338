import type { ApiClient } from '../api/apiClient';
import { createAbortError, hasErrorCode } from '../api/ApiError';
import type { Database, Transaction } from '../database/database';
import { readStoredValue, writeStoredValue } from '../database/storedValues';
import { queueFullUpload } from './fullUpload';
import { readOutboxBatch } from './outbox';
import { storePullResponse, storePushResponse, updateClockOffset } from './storeResponses';
import { KNOWN_VERSION, LAST_SYNCED_AT, SYNC_CURSOR } from './syncValues';

const REQUEST_TIMEOUT_MS = 25_000;

interface SyncContext {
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
async function sendAndStore<Response extends { version: number; serverTime: number }>(
  context: SyncContext,
  request: (knownVersion: number) => Promise<Response>,
  store: (tx: Transaction, response: Response) => Promise<void>,
): Promise<Response> {
  const knownVersion = await readStoredValue(context.database.reader, KNOWN_VERSION);
  const sentAt = context.getTime();
  const response = await request(knownVersion);
  const receivedAt = context.getTime();
  await writeUnlessAborted(context, async tx => {
    await store(tx, response);
    await writeStoredValue(tx, KNOWN_VERSION, response.version);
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
    await sendAndStore(
      context,
      knownVersion =>
        api.request(
          client => client.POST('/sync', { body, params: { query: { knownVersion } } }),
          options,
        ),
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
  const response = await sendAndStore(
    context,
    knownVersion =>
      api.request(
        client => client.GET('/sync', { params: { query: { ...query, knownVersion } } }),
        options,
      ),
    storePullResponse,
  );
  return response.hasMore;
}

/**
 * Sends one request, and returns true while more are needed. A push always goes first, so that an
 * edit does not wait for the end of a long pull.
 */
async function runSyncStep(context: SyncContext): Promise<boolean> {
  try {
    return (await pushBatch(context)) || (await pullPage(context));
  } catch (error) {
    if (!hasErrorCode(error, 'version_lost')) {
      throw error;
    }
    await writeUnlessAborted(context, queueFullUpload);
    return true;
  }
}

/** Pushes the whole outbox and pulls every change. Returns the device time of completion. */
export async function runSync(context: SyncContext): Promise<number> {
  for (let hasMore = true; hasMore;) {
    hasMore = await runSyncStep(context);
  }
  return writeUnlessAborted(context, async tx => {
    await writeStoredValue(tx, LAST_SYNCED_AT, tx.startedAt);
    return tx.startedAt;
  });
}
