import { desc, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import type { ColorCategory } from '../../domain/collectionFilter';
import type { Rarity } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { sets } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';
import { attachPrintings, type Holding } from './printingHoldings';

const MAX_ROW_COUNT = 20;

export interface ValueGroup<Key> {
  key: Key;
  copyCount: number;
  valueCents: number;
}

export type SetValueGroup = ValueGroup<string> & { name: string; iconUrl: string | null };

const { cardId, finish, quantity, unitPriceCents, lineValueCents, colors } = ownedEntries;

/** Returns the holdings with the highest price per copy. */
export async function listMostValuableHoldings(db: Queryable): Promise<Holding[]> {
  // Filtering by the highest prices first leaves few rows to group.
  const highestPrices = db
    .selectDistinct({ unitPriceCents })
    .from(ownedEntries)
    .orderBy(desc(unitPriceCents))
    .limit(MAX_ROW_COUNT);
  const rows = await db
    .select({ cardId, finish, quantity: sql<number>`sum(${quantity})` })
    .from(ownedEntries)
    .where(sql`${unitPriceCents} IN ${highestPrices}`)
    .groupBy(unitPriceCents, cardId, finish)
    .orderBy(desc(unitPriceCents), cardId, finish)
    .limit(MAX_ROW_COUNT);
  return attachPrintings(db, rows);
}

/** Returns the most valuable groups first. Entries whose printing is not downloaded have no key. */
function listValueGroups<Key>(db: Queryable, keySql: SQLWrapper): Promise<ValueGroup<Key>[]> {
  // The unary plus selects one table scan instead of an index walk with a lookup for each row.
  const key = sql<Key>`+${keySql}`;
  const valueCents = sql<number>`sum(${lineValueCents})`;
  return db
    .select({ key, copyCount: sql<number>`sum(${quantity})`, valueCents })
    .from(ownedEntries)
    .where(isNotNull(key))
    .groupBy(key)
    .orderBy(desc(valueCents), key)
    .limit(MAX_ROW_COUNT);
}

export function listValuesByRarity(db: Queryable): Promise<ValueGroup<Rarity>[]> {
  return listValueGroups(db, ownedEntries.rarity);
}

/** Each copy is in exactly one group, so the groups add up to the total. */
export function listValuesByColor(db: Queryable): Promise<ValueGroup<ColorCategory>[]> {
  return listValueGroups(
    db,
    sql`CASE WHEN ${colors} = '' THEN 'colorless' WHEN length(${colors}) > 1 THEN 'multicolor' ELSE ${colors} END`,
  );
}

export async function listValuesBySet(db: Queryable): Promise<SetValueGroup[]> {
  const groups = await listValueGroups<string>(db, ownedEntries.setCode);
  const setRows = await db
    .select({ setCode: sets.setCode, name: sets.name, iconUrl: sets.iconUrl })
    .from(sets)
    .where(
      buildInListSql(
        sets.setCode,
        groups.map(group => group.key),
      ),
    );
  return groups.map(group => {
    const set = setRows.find(row => row.setCode === group.key);
    return { ...group, name: set?.name ?? group.key.toUpperCase(), iconUrl: set?.iconUrl ?? null };
  });
}
