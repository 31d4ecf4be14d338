import { asc, desc, eq, type SQL } from 'drizzle-orm';
import type { Card, CardSet, Printing, PrintingSummary } from '../../domain/types/catalogue';
import type { Queryable } from '../database/database';
import { buildInListSql, printingSummaryColumns } from '../database/printingSql';
import { cards, printings, sets } from '../database/schema/catalogue';

/** A summary with the columns that printing pickers and `selectDefaultPrinting` also need. */
export type PrintingOption = PrintingSummary & Pick<Printing, 'isRegular' | 'releasedAt'>;

export async function getCard(db: Queryable, oracleId: string): Promise<Card | null> {
  const [card] = await db.select().from(cards).where(eq(cards.oracleId, oracleId));
  return card ?? null;
}

export async function getPrinting(db: Queryable, cardId: string): Promise<Printing | null> {
  const [printing] = await db.select().from(printings).where(eq(printings.cardId, cardId));
  return printing ?? null;
}

export async function getSet(db: Queryable, setCode: string): Promise<CardSet | null> {
  const [set] = await db.select().from(sets).where(eq(sets.setCode, setCode));
  return set ?? null;
}

/** Returns the printings that satisfy `condition`, newest first. */
export function listPrintingOptions(db: Queryable, condition: SQL): Promise<PrintingOption[]> {
  return db
    .select({
      ...printingSummaryColumns,
      isRegular: printings.isRegular,
      releasedAt: printings.releasedAt,
    })
    .from(printings)
    .innerJoin(cards, eq(cards.oracleId, printings.oracleId))
    .innerJoin(sets, eq(sets.setCode, printings.setCode))
    .where(condition)
    .orderBy(desc(printings.releasedAt), asc(printings.setCode), asc(printings.collectorSortKey));
}

/** Returns every printing of a card, newest first. */
export function listPrintingsOfCard(db: Queryable, oracleId: string): Promise<PrintingOption[]> {
  return listPrintingOptions(db, eq(printings.oracleId, oracleId));
}

/** Returns summaries keyed by `cardId`. An id that the catalogue lacks has no key. */
export async function getPrintingSummaries(
  db: Queryable,
  cardIds: readonly string[],
): Promise<Map<string, PrintingSummary>> {
  const options = await listPrintingOptions(db, buildInListSql(printings.cardId, cardIds));
  return new Map(options.map(option => [option.cardId, option]));
}
