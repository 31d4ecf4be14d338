import { applyMutation } from '../../domain/sync/mutationRules';
import type { MutationDraft } from '../../domain/sync/mutations';
import { prepareDraft } from '../../domain/sync/prepareDraft';
import { getRowIds } from '../../domain/sync/rowIds';
import { TABLE_NAMES, type SyncedRow, type TableName } from '../../domain/sync/syncedRows';
import { buildUndoDrafts } from '../../domain/sync/undoDrafts';
import { UserError } from '../../domain/UserError';
import type { Transaction } from '../database/database';
import { readStoredValue } from '../database/storedValues';
import { appendToOutbox, listNamedRowIds, type OutboxItem } from './outbox';
import { readRows, writeRows } from './syncedTables';
import { CLOCK_OFFSET } from './syncValues';

type RowMaps = Record<TableName, Map<string, SyncedRow>>;

function createRowMaps(): RowMaps {
  return Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()])) as RowMaps;
}

/**
 * Applies `drafts` in order to the local rows and appends them to the outbox. This is the only way
 * to edit a synced table. Returns the drafts that undo the whole edit when they are committed.
 * Throws `UserError`, and writes nothing, when a draft exceeds a limit.
 */
export async function commitMutations(
  tx: Transaction,
  drafts: readonly MutationDraft[],
): Promise<MutationDraft[]> {
  const edits = drafts.map(draft => ({ draft, table: draft.table, ...getRowIds(draft) }));
  const currentRows = createRowMaps();
  for (const tableName of new Set(drafts.map(draft => draft.table))) {
    for (const row of await readRows(tx, tableName, listNamedRowIds(edits, tableName))) {
      currentRows[tableName].set(row.id, row);
    }
  }
  const serverTime = Math.round(tx.startedAt + (await readStoredValue(tx, CLOCK_OFFSET)));

  const changedRows = createRowMaps();
  const outboxItems: OutboxItem[] = [];
  const undoGroups: MutationDraft[][] = [];
  for (const { draft, table, rowId, targetRowId } of edits) {
    const row = currentRows[table].get(rowId);
    const targetRow = targetRowId === null ? undefined : currentRows[table].get(targetRowId);
    const before = { row, targetRow };
    const preparedDraft = prepareDraft(draft, before);
    const updatedAt = Math.max(serverTime, row?.updatedAt ?? 0, targetRow?.updatedAt ?? 0);
    const mutation = { rowId, targetRowId, updatedAt, ...preparedDraft };
    const outcome = applyMutation(mutation, before, updatedAt);
    // `prepareDraft` checked the limits and `updatedAt` is not stale, so only a row can be missing.
    if (outcome.status !== 'applied') {
      throw new UserError('This item no longer exists.');
    }
    if (!outcome.changedRows.row) {
      continue;
    }
    for (const changedRow of Object.values<SyncedRow>({ ...outcome.changedRows })) {
      currentRows[table].set(changedRow.id, changedRow);
      changedRows[table].set(changedRow.id, changedRow);
    }
    outboxItems.push({ rowId, targetRowId, updatedAt, draft: preparedDraft });
    undoGroups.push(buildUndoDrafts(preparedDraft, before, outcome.changedRows));
  }

  for (const tableName of TABLE_NAMES) {
    await writeRows(tx, tableName, [...changedRows[tableName].values()]);
  }
  await appendToOutbox(tx, outboxItems);
  return undoGroups.reverse().flat();
}
