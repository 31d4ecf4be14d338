import { accountValues, deviceValues } from '../database/schema/storedValues';
import type { StoredValue } from '../database/storedValues';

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

/** Device time of the last complete sync; null until the first one. */
export const LAST_SYNCED_AT: StoredValue<number | null> = {
  table: accountValues,
  key: 'lastSyncedAt',
  defaultValue: null,
};
