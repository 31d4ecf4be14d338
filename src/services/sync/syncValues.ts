import type { Queryable } from '../database/database';
import { accountValues, deviceValues } from '../database/schema/storedValues';
import { readStoredValue, type StoredValue } from '../database/storedValues';

/** Server time minus device time in milliseconds, as of the last response. */
export const CLOCK_OFFSET: StoredValue<number> = {
  table: deviceValues,
  key: 'clockOffsetMs',
  defaultValue: 0,
};

/** The server version up to which the device has every row. */
export const SYNC_CURSOR: StoredValue<number> = {
  table: accountValues,
  key: 'syncCursor',
  defaultValue: 0,
};

/** The account's version in the last response. The server refuses one that it has lost. */
export const KNOWN_VERSION: StoredValue<number> = {
  table: accountValues,
  key: 'knownVersion',
  defaultValue: 0,
};

/** Device time of the last complete sync; null until the first one. */
export const LAST_SYNCED_AT: StoredValue<number | null> = {
  table: accountValues,
  key: 'lastSyncedAt',
  defaultValue: null,
};

export async function isFirstPullComplete(db: Queryable): Promise<boolean> {
  return (await readStoredValue(db, LAST_SYNCED_AT)) !== null;
}
