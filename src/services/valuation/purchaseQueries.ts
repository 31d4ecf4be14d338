import { and, desc, eq, gt, isNotNull, ne, sql, type SQL } from 'drizzle-orm';
import { DEFAULT_PURCHASE_CURRENCY } from '../card/entryEdits';
import type { Queryable } from '../database/database';
import { buildUnitPriceSql } from '../database/printingSql';
import { printings } from '../database/schema/catalogue';
import { entries } from '../database/schema/userData';
import { attachPrintings, type HoldingChange } from './printingHoldings';

const MAX_PURCHASE_COUNT = 20;

/** Covers the copies that have both a purchase price in US dollars and a current price. */
export interface PurchaseTotals {
  copyCount: number;
  paidCents: number;
  valueCents: number;
  /** Copies with a purchase price that are left out of the other figures. */
  otherCurrencyCopyCount: number;
  unpricedCopyCount: number;
}

const { quantity, purchasePriceCents, purchaseCurrency } = entries;
const unitPriceSql = buildUnitPriceSql(entries.finish);
const isPurchaseSql = and(gt(quantity, 0), isNotNull(purchasePriceCents));
const isDollarsSql = sql`coalesce(${purchaseCurrency}, ${DEFAULT_PURCHASE_CURRENCY}) = ${DEFAULT_PURCHASE_CURRENCY}`;
const isComparableSql = sql`${isDollarsSql} AND ${unitPriceSql} IS NOT NULL`;

function buildCopySumSql(perCopy: SQL, condition: SQL): SQL<number> {
  return sql`coalesce(sum(${quantity} * ${perCopy}) FILTER (WHERE ${condition}), 0)`;
}

export async function getPurchaseTotals(db: Queryable): Promise<PurchaseTotals | null> {
  const [totals] = await db
    .select({
      copyCount: buildCopySumSql(sql`1`, isComparableSql).as('copy_count'),
      paidCents: buildCopySumSql(sql`${purchasePriceCents}`, isComparableSql).as('paid_cents'),
      valueCents: buildCopySumSql(unitPriceSql, isComparableSql).as('value_cents'),
      otherCurrencyCopyCount: buildCopySumSql(sql`1`, sql`NOT (${isDollarsSql})`).as('other_count'),
      unpricedCopyCount: buildCopySumSql(
        sql`1`,
        sql`${isDollarsSql} AND ${unitPriceSql} IS NULL`,
      ).as('unpriced_count'),
    })
    .from(entries)
    .leftJoin(printings, eq(printings.cardId, entries.cardId))
    .where(isPurchaseSql)
    .having(sql`count(*) > 0`);
  return totals ?? null;
}

/** Returns the entries whose value differs most from what was paid, in either direction. */
export async function listLargestPurchaseChanges(db: Queryable): Promise<HoldingChange[]> {
  const rows = await db
    .select({
      cardId: entries.cardId,
      finish: entries.finish,
      quantity,
      startCents: sql<number>`${purchasePriceCents}`,
      endCents: sql<number>`${unitPriceSql}`,
    })
    .from(entries)
    .leftJoin(printings, eq(printings.cardId, entries.cardId))
    .where(and(isPurchaseSql, isDollarsSql, ne(purchasePriceCents, unitPriceSql)))
    .orderBy(desc(sql`abs(${quantity} * (${unitPriceSql} - ${purchasePriceCents}))`), entries.id)
    .limit(MAX_PURCHASE_COUNT);
  return attachPrintings(db, rows);
}
