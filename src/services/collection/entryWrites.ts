import type { EntryDetails, MutationDraft } from '../../domain/sync/mutations';
import { asEntry } from '../../domain/sync/mutationRules';
import { getEntryId } from '../../domain/sync/rowIds';
import type { FieldsByTable } from '../../domain/sync/syncedRows';
import { MAX_ENTRY_QUANTITY, type EntryKey } from '../../domain/types/collection';
import type { Transaction } from '../database/database';
import { commitMutations } from '../sync/commitMutations';
import { readRows } from '../sync/syncedTables';
import { isFirstPullComplete } from '../sync/syncValues';

// Each function returns the drafts that undo it. A whole `Entry` may be passed as a key.

interface EntryCopies {
  key: EntryKey;
  quantity: number;
}

export interface CopyAddition extends EntryCopies {
  /** Fills only the fields that the entry lacks. */
  details?: EntryDetails;
}

interface CopyMove extends EntryCopies {
  targetKey: EntryKey;
  /** Pass true when the user chose the printing. By default the copies keep their value. */
  isPrintingCertain?: boolean;
}

function buildUpsert(key: EntryKey, fields: FieldsByTable['entries']): MutationDraft {
  return { type: 'upsert', table: 'entries', key, fields };
}

function buildIncrement(key: EntryKey, delta: number, fields: EntryDetails = {}): MutationDraft {
  return { type: 'increment', table: 'entries', key, delta, fields };
}

function buildMove({ key, targetKey, quantity, isPrintingCertain }: CopyMove): MutationDraft {
  return isPrintingCertain !== undefined && getEntryId(key) === getEntryId(targetKey)
    ? buildUpsert(key, { isPrintingCertain })
    : { type: 'move', table: 'entries', key, targetKey, quantity, isPrintingCertain };
}

export function addCopies(
  tx: Transaction,
  additions: readonly CopyAddition[],
): Promise<MutationDraft[]> {
  return commitMutations(
    tx,
    additions.map(({ key, quantity, details }) => buildIncrement(key, quantity, details)),
  );
}

/** Removes at most the copies that each entry has. */
export function removeCopies(
  tx: Transaction,
  removals: readonly EntryCopies[],
): Promise<MutationDraft[]> {
  return commitMutations(
    tx,
    removals.map(({ key, quantity }) => buildIncrement(key, -quantity)),
  );
}

/** Changes the printing, finish, condition, language or location of copies. */
export function moveCopies(tx: Transaction, moves: readonly CopyMove[]): Promise<MutationDraft[]> {
  return commitMutations(tx, moves.map(buildMove));
}

/**
 * Before the first pull is complete, the account may hold copies that the device has not shown.
 * Only the difference is sent then, so that those copies remain.
 */
export async function setEntryQuantity(
  tx: Transaction,
  key: EntryKey,
  quantity: number,
): Promise<MutationDraft[]> {
  if (await isFirstPullComplete(tx)) {
    return commitMutations(tx, [buildUpsert(key, { quantity })]);
  }
  const [row] = await readRows(tx, 'entries', [getEntryId(key)]);
  return commitMutations(tx, [buildIncrement(key, quantity - (asEntry(row)?.quantity ?? 0))]);
}

export function updateEntryDetails(
  tx: Transaction,
  key: EntryKey,
  details: EntryDetails,
): Promise<MutationDraft[]> {
  return commitMutations(tx, [buildUpsert(key, details)]);
}

/** Before the first pull is complete, it removes only the copies that the device has. */
export async function deleteEntries(
  tx: Transaction,
  keys: readonly EntryKey[],
): Promise<MutationDraft[]> {
  const drafts = (await isFirstPullComplete(tx))
    ? keys.map(key => buildUpsert(key, { quantity: 0 }))
    : keys.map(key => buildIncrement(key, -MAX_ENTRY_QUANTITY));
  return commitMutations(tx, drafts);
}
