import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { cards, printings, sets } from './schema/catalogue';

/**
 * The selection of a `PrintingSummary`, for a query that joins `printings`, `cards` and `sets`.
 * The phone's driver collapses result columns of the same name, so the set's name is aliased.
 */
export const printingSummaryColumns = {
  cardId: printings.cardId,
  oracleId: printings.oracleId,
  setCode: printings.setCode,
  collectorNumber: printings.collectorNumber,
  rarity: printings.rarity,
  finishes: printings.finishes,
  thumbnailUrl: printings.thumbnailUrl,
  imageUrl: printings.imageUrl,
  nonfoilCents: printings.nonfoilCents,
  foilCents: printings.foilCents,
  etchedCents: printings.etchedCents,
  name: cards.name,
  manaCost: cards.manaCost,
  typeLine: cards.typeLine,
  colors: cards.colors,
  setName: sql<string>`${sets.name}`.as('set_name'),
  setIconUrl: sets.iconUrl,
};

/** The SQL form of `getUnitPriceCents`, for a query that joins `printings`. */
export function buildUnitPriceSql(finish: SQLWrapper): SQL<number | null> {
  return sql`CASE ${finish} WHEN 'nonfoil' THEN ${printings.nonfoilCents} WHEN 'foil' THEN ${printings.foilCents} ELSE ${printings.etchedCents} END`;
}

/** The SQL form of `getDefaultPriceCents`. The catalogue stores `finishes` in `FINISHES` order. */
export const defaultPriceSql = buildUnitPriceSql(sql`${printings.finishes} ->> 0`);

/** Builds `column IN (values)` with one JSON parameter, which has no limit on the number of values. */
export function buildInListSql(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
