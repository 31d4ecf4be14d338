import type { Finish, PrintingSummary } from '../../domain/types/catalogue';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import type { Queryable } from '../database/database';

/** The owned copies of one printing in one finish. */
export interface Holding {
  printing: PrintingSummary;
  finish: Finish;
  quantity: number;
}

/** A holding whose price is compared with an earlier price, or with the price paid. */
export interface HoldingChange extends Holding {
  startCents: number;
  endCents: number;
}

/** Adds the printing to each row. A row whose printing has not been downloaded is omitted. */
export async function attachPrintings<Row extends { cardId: string }>(
  db: Queryable,
  rows: readonly Row[],
): Promise<(Row & { printing: PrintingSummary })[]> {
  const printingsByCardId = await getPrintingSummaries(
    db,
    rows.map(row => row.cardId),
  );
  return rows.flatMap(row => {
    const printing = printingsByCardId.get(row.cardId);
    return printing ? [{ ...row, printing }] : [];
  });
}
