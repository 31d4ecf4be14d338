import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { ownedEntries } from '../database/schema/ownedEntries';

async function sumQuantitiesBy(
  db: Queryable,
  column: typeof ownedEntries.oracleId | typeof ownedEntries.cardId,
  ids: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db.values<[string, number]>(
    sql`SELECT ${column}, sum(${ownedEntries.quantity}) FROM ${ownedEntries}
      WHERE ${buildInListSql(column, ids)} GROUP BY ${column}`,
  );
  return new Map(rows);
}

/** Returns the owned copies by `oracleId`, over all printings and finishes. Unowned cards are absent. */
export function getOwnedQuantitiesByCard(
  db: Queryable,
  oracleIds: readonly string[],
): Promise<Map<string, number>> {
  return sumQuantitiesBy(db, ownedEntries.oracleId, oracleIds);
}

/** Returns the owned copies by `cardId`, over all finishes. Unowned printings are absent. */
export function getOwnedQuantitiesByPrinting(
  db: Queryable,
  cardIds: readonly string[],
): Promise<Map<string, number>> {
  return sumQuantitiesBy(db, ownedEntries.cardId, cardIds);
}
