import { getTableName, is, sql, Table } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import * as catalogueSchema from '../database/schema/catalogue';
import { accountValues, deviceValues } from '../database/schema/storedValues';
import type { StoredValue } from '../database/storedValues';

export interface Account {
  userId: string;
  /** Null when Apple withheld it. */
  email: string | null;
  /** False for an account that signs in with Apple. */
  hasPassword: boolean;
}

/** The account to which the local data belongs. */
export const DATA_OWNER: StoredValue<Account | null> = {
  table: accountValues,
  key: 'owner',
  defaultValue: null,
};

/** Stored, so that a sign-out after an offline restart still warns about the only copy. */
export const IS_OWNER_MISSING: StoredValue<boolean> = {
  table: accountValues,
  key: 'isOwnerMissing',
  defaultValue: false,
};

const DEVICE_TABLE_NAMES = [...Object.values(catalogueSchema), deviceValues]
  .filter(value => is(value, Table))
  .map(table => getTableName(table));

/** Empties every table except the catalogue and the device's values, so a new table cannot leak. */
export async function clearAccountData(tx: Transaction): Promise<void> {
  const tables = await tx.values<[string]>(
    sql`SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  // Newest first, so that the triggers of a source table find their derived tables empty.
  for (const [name] of tables.reverse()) {
    if (!DEVICE_TABLE_NAMES.some(deviceTableName => deviceTableName === name)) {
      await tx.run(sql`DELETE FROM ${sql.identifier(name)}`);
    }
  }
}
