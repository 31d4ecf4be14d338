import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { MutationDraft } from '../../domain/sync/mutations';
import type { Finish } from '../../domain/types/catalogue';
import type { EntryKey } from '../../domain/types/collection';
import type { Queryable, Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { printings } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';
import { entries } from '../database/schema/userData';
import { deleteEntries, moveCopies } from './entryWrites';

export type EntryKeyChange = Partial<Omit<EntryKey, 'cardId'>>;

export interface PrintingQuantity {
  cardId: string;
  quantity: number;
}

/** With `finish`, only the entries whose printing exists in it. */
function buildSelectionSql(entryIds: readonly string[], finish?: Finish): SQL | undefined {
  return and(
    buildInListSql(entries.id, entryIds),
    gt(entries.quantity, 0),
    finish &&
      sql`EXISTS (SELECT 1 FROM ${printings}, json_each(${printings.finishes})
        WHERE ${printings.cardId} = ${entries.cardId} AND value = ${finish})`,
  );
}

/** Counts the copies of the entries. With `finish`, it counts only those that can take it. */
export async function countCopies(
  db: Queryable,
  entryIds: readonly string[],
  finish?: Finish,
): Promise<number> {
  const [row] = await db
    .select({ copyCount: sql<number | null>`sum(${entries.quantity})` })
    .from(entries)
    .where(buildSelectionSql(entryIds, finish));
  return row?.copyCount ?? 0;
}

/**
 * Applies `change` to all copies of the entries, merging them into entries that already exist.
 * A change of finish skips the printings that do not exist in it. Returns the undo drafts.
 */
export async function changeEntriesByIds(
  tx: Transaction,
  entryIds: readonly string[],
  change: EntryKeyChange,
): Promise<MutationDraft[]> {
  const rows = await tx.select().from(entries).where(buildSelectionSql(entryIds, change.finish));
  return moveCopies(
    tx,
    rows.map(entry => ({
      key: entry,
      targetKey: { ...entry, ...change },
      quantity: entry.quantity,
    })),
  );
}

/** Returns the undo drafts. */
export async function deleteEntriesByIds(
  tx: Transaction,
  entryIds: readonly string[],
): Promise<MutationDraft[]> {
  return deleteEntries(tx, await tx.select().from(entries).where(buildSelectionSql(entryIds)));
}

/** Returns the copies of the entries, summed by printing. */
export function listPrintingQuantities(
  db: Queryable,
  entryIds: readonly string[],
): Promise<PrintingQuantity[]> {
  return db
    .select({ cardId: ownedEntries.cardId, quantity: sql<number>`sum(${ownedEntries.quantity})` })
    .from(ownedEntries)
    .where(buildInListSql(ownedEntries.entryId, entryIds))
    .groupBy(ownedEntries.cardId);
}
