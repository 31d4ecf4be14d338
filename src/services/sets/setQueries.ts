import { countDistinct, desc, eq, gt, sql } from 'drizzle-orm';
import sortBy from 'lodash-es/sortBy';
import sumBy from 'lodash-es/sumBy';
import type { SetPrinting } from '../../domain/sets/setPrintings';
import type { SetProgress } from '../../domain/sets/setProgress';
import type { Queryable } from '../database/database';
import { defaultPriceSql } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';

export interface SetOwnership {
  /** Owned copies by `cardId`. An unowned printing has no key. */
  quantities: Map<string, number>;
  /** The value of all owned copies, in their own finishes. */
  valueCents: number;
}

/** Returns the started sets, most owned printings first, and then the others, newest first. */
export async function listSetProgress(db: Queryable): Promise<SetProgress[]> {
  const ownedRows = await db
    .select({ setCode: ownedEntries.setCode, count: countDistinct(ownedEntries.cardId) })
    .from(ownedEntries)
    .groupBy(ownedEntries.setCode);
  const ownedCounts = new Map(ownedRows.map(row => [row.setCode, row.count]));
  const allSets = await db
    .select()
    .from(sets)
    .where(gt(sets.cardCount, 0))
    .orderBy(desc(sets.releasedAt), desc(sets.cardCount), sets.name);
  return sortBy(
    allSets.map(set => ({ ...set, ownedCount: ownedCounts.get(set.setCode) ?? 0 })),
    set => -set.ownedCount,
  );
}

/** Returns all printings of a set, in the natural order of their collector numbers. */
export function listSetPrintings(db: Queryable, setCode: string): Promise<SetPrinting[]> {
  return db
    .select({
      cardId: printings.cardId,
      oracleId: printings.oracleId,
      collectorNumber: printings.collectorNumber,
      rarity: printings.rarity,
      thumbnailUrl: printings.thumbnailUrl,
      imageUrl: printings.imageUrl,
      unitPriceCents: defaultPriceSql.as('unit_price_cents'),
      name: cards.name,
      normalizedName: cards.normalizedName,
      manaCost: cards.manaCost,
      colors: cards.colors,
    })
    .from(printings)
    .innerJoin(cards, eq(cards.oracleId, printings.oracleId))
    .where(eq(printings.setCode, setCode))
    .orderBy(printings.collectorSortKey);
}

export async function getSetOwnership(db: Queryable, setCode: string): Promise<SetOwnership> {
  const rows = await db
    .select({
      cardId: ownedEntries.cardId,
      quantity: sql<number>`sum(${ownedEntries.quantity})`,
      valueCents: sql<number>`sum(${ownedEntries.lineValueCents})`,
    })
    .from(ownedEntries)
    .where(eq(ownedEntries.setCode, setCode))
    .groupBy(ownedEntries.collectorSortKey, ownedEntries.cardId);
  return {
    quantities: new Map(rows.map(row => [row.cardId, row.quantity])),
    valueCents: sumBy(rows, row => row.valueCents),
  };
}
