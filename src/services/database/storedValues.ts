import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from './database';
import type { accountValues, deviceValues } from './schema/storedValues';

/** Declares one JSON value in a key-value table. */
export interface StoredValue<Value> {
  table: typeof deviceValues | typeof accountValues;
  key: string;
  defaultValue: Value;
}

export async function readStoredValue<Value>(
  db: Queryable,
  { table, key, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const [row] = await db.select({ value: table.value }).from(table).where(eq(table.key, key));
  return row ? (JSON.parse(row.value) as Value) : defaultValue;
}

export async function writeStoredValue<Value>(
  tx: Transaction,
  { table, key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await tx
    .insert(table)
    .values({ key, value: json })
    .onConflictDoUpdate({ target: table.key, set: { value: json } });
}
