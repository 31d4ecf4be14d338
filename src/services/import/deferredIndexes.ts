import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';

/** Indexes that an import fills in random order and that no write of an entry reads. */
const DEFERRED_INDEX_NAMES = [
  'owned_entries_by_card',
  'owned_entries_by_value',
  'owned_entries_by_name',
  'owned_entries_by_date',
  'owned_entries_by_set',
  'outbox_by_row',
];

/**
 * Drops the indexes, runs `writeEntries` and creates them again. Building an index in one pass is
 * several times faster than inserting each row into it. A rollback of `tx` restores the indexes.
 */
export async function runWithDeferredIndexes(
  tx: Transaction,
  writeEntries: () => Promise<void>,
): Promise<void> {
  const indexes = await tx.values<[name: string, definition: string]>(
    sql`SELECT name, sql FROM sqlite_schema WHERE ${buildInListSql(sql`name`, DEFERRED_INDEX_NAMES)}`,
  );
  for (const [name] of indexes) {
    await tx.run(sql`DROP INDEX ${sql.identifier(name)}`);
  }
  await writeEntries();
  for (const [, definition] of indexes) {
    await tx.run(sql.raw(definition));
  }
}
