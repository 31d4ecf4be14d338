import { desc, eq, sql } from 'drizzle-orm';
import { getUnitPriceCents } from '../../domain/pricing';
import type { PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import { getOwnedQuantitiesByCard } from '../collection/ownedQuantities';
import type { PageRange, Queryable } from '../database/database';
import { buildUnitPriceSql } from '../database/printingSql';
import { printings } from '../database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../database/schema/ownedEntries';
import { scanItems, type ScanMode } from '../database/schema/scanner';
import type { ScanItemRow } from './scanItemEntries';

/** The tables whose writes can change a result of this module. */
export const SCAN_SESSION_TABLES = [scanItems, ...OWNED_ENTRY_SOURCE_TABLES] as const;

export interface ScanItem extends ScanItemRow {
  printing: PrintingSummary;
  unitPriceCents: number | null;
  /** Copies of the card in the collection, in any printing, including the item's own. */
  ownedQuantity: number;
}

export interface ScanSessionSummary {
  copyCount: number;
  valueCents: number;
  uncertainCount: number;
  /** Newest first. */
  latestItems: ScanItem[];
}

export const LATEST_ITEM_COUNT = 3;

async function attachDetails(db: Queryable, rows: ScanItemRow[]): Promise<ScanItem[]> {
  const summaries = await getPrintingSummaries(
    db,
    rows.map(row => row.cardId),
  );
  const ownedQuantities = await getOwnedQuantitiesByCard(
    db,
    [...summaries.values()].map(printing => printing.oracleId),
  );
  return rows.flatMap(row => {
    const printing = summaries.get(row.cardId);
    if (!printing) {
      return [];
    }
    return {
      ...row,
      printing,
      unitPriceCents: getUnitPriceCents(printing, row.finish),
      ownedQuantity: ownedQuantities.get(printing.oracleId) ?? 0,
    };
  });
}

/** Returns the items whose printing needs checking, then the others, each newest first. */
export async function listScanItems(
  db: Queryable,
  mode: ScanMode,
  { offset, limit }: PageRange,
): Promise<ScanItem[]> {
  const rows = await db
    .select()
    .from(scanItems)
    .where(eq(scanItems.mode, mode))
    .orderBy(scanItems.isPrintingCertain, desc(scanItems.id))
    .limit(limit)
    .offset(offset);
  return attachDetails(db, rows);
}

export async function getScanSessionSummary(
  db: Queryable,
  mode: ScanMode,
): Promise<ScanSessionSummary> {
  const [totals = { copyCount: 0, valueCents: 0, uncertainCount: 0 }] = await db
    .select({
      copyCount: sql<number>`total(${scanItems.quantity})`,
      valueCents: sql<number>`total(${scanItems.quantity} * ${buildUnitPriceSql(scanItems.finish)})`,
      uncertainCount: sql<number>`total(NOT ${scanItems.isPrintingCertain})`,
    })
    .from(scanItems)
    .innerJoin(printings, eq(printings.cardId, scanItems.cardId))
    .where(eq(scanItems.mode, mode));
  const latestRows = await db
    .select()
    .from(scanItems)
    .where(eq(scanItems.mode, mode))
    .orderBy(desc(scanItems.id))
    .limit(LATEST_ITEM_COUNT);
  return { ...totals, latestItems: await attachDetails(db, latestRows) };
}
