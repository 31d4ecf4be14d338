import { getTableName, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { outbox } from '../database/schema/outbox';
import { deckCards, entries, wantedItems } from '../database/schema/userData';

const REFERRING_TABLES = [entries, deckCards, wantedItems];

/** A local edit also writes the outbox, and can only name printings that the device has. */
export function hasPulledPrintingReferences(writtenTableNames: ReadonlySet<string>): boolean {
  return (
    !writtenTableNames.has(getTableName(outbox)) &&
    REFERRING_TABLES.some(table => writtenTableNames.has(getTableName(table)))
  );
}

/** Returns whether a synced row names a printing that the device's catalogue lacks. */
export async function hasMissingPrinting(db: Queryable): Promise<boolean> {
  const selections = REFERRING_TABLES.map(
    table => sql`SELECT 1 FROM ${table} WHERE card_id NOT IN (SELECT card_id FROM printings)`,
  );
  const rows = await db.values(sql`${sql.join(selections, sql` UNION ALL `)} LIMIT 1`);
  return rows.length > 0;
}
