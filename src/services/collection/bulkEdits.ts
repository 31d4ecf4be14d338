import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import partition from 'lodash-es/partition';
import sumBy from 'lodash-es/sumBy';
import type { MutationDraft } from '../../domain/sync/mutations';
import type { Finish } from '../../domain/types/catalogue';
import type { Entry, EntryKey } from '../../domain/types/collection';
import type { Queryable, Transaction } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { printings } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';
import { entries } from '../database/schema/userData';
import { deleteEntries, moveCopies } from './entryWrites';

export type EntryKeyChange = Partial<Omit<EntryKey, 'cardId'>>;

export interface BulkEditResult {
  undoDrafts: MutationDraft[];
  editedCopyCount: number;
  /** Copies whose printing does not exist in the requested finish. */
  skippedCopyCount: number;
}

export interface PrintingQuantity {
  cardId: string;
  quantity: number;
}

function listEntriesWithFinishes(
  db: Queryable,
  entryIds: readonly string[],
): Promise<(Entry & { finishes: Finish[] | null })[]> {
  return db
    .select({ ...getTableColumns(entries), finishes: printings.finishes })
    .from(entries)
    .leftJoin(printings, eq(printings.cardId, entries.cardId))
    .where(and(buildInListSql(entries.id, entryIds), gt(entries.quantity, 0)));
}

/** Applies `change` to all copies of the entries, merging them into entries that already exist. */
export async function changeEntriesByIds(
  tx: Transaction,
  entryIds: readonly string[],
  change: EntryKeyChange,
): Promise<BulkEditResult> {
  const [editableEntries, skippedEntries] = partition(
    await listEntriesWithFinishes(tx, entryIds),
    entry => change.finish === undefined || entry.finishes?.includes(change.finish),
  );
  const undoDrafts = await moveCopies(
    tx,
    editableEntries.map(entry => ({
      key: entry,
      targetKey: { ...entry, ...change },
      quantity: entry.quantity,
    })),
  );
  return {
    undoDrafts,
    editedCopyCount: sumBy(editableEntries, 'quantity'),
    skippedCopyCount: sumBy(skippedEntries, 'quantity'),
  };
}

export async function deleteEntriesByIds(
  tx: Transaction,
  entryIds: readonly string[],
): Promise<BulkEditResult> {
  const selectedEntries = await listEntriesWithFinishes(tx, entryIds);
  return {
    undoDrafts: await deleteEntries(tx, selectedEntries),
    editedCopyCount: sumBy(selectedEntries, 'quantity'),
    skippedCopyCount: 0,
  };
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
