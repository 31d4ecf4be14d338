import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/database';
import { buildInListSql, defaultPriceSql } from '../database/printingSql';
import { printings, sets } from '../database/schema/catalogue';

/**
 * Returns the lowest default-finish price by `oracleId`; a card without a priced printing is absent.
 * Memorabilia sets are excluded, because gold-bordered and oversized cards are not legal in play.
 */
export async function getCheapestPrices(
  db: Queryable,
  oracleIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await db.values<[string, number]>(
    sql`SELECT ${printings.oracleId}, min(${defaultPriceSql}) AS price_cents
      FROM ${printings} JOIN ${sets} ON ${sets.setCode} = ${printings.setCode}
      WHERE ${buildInListSql(printings.oracleId, oracleIds)} AND ${sets.setType} <> 'memorabilia'
      GROUP BY ${printings.oracleId} HAVING price_cents IS NOT NULL`,
  );
  return new Map(rows);
}
