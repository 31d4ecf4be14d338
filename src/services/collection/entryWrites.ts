import type { EntryDetails, MutationDraft } from '../../domain/sync/mutations';
import { getEntryId } from '../../domain/sync/rowIds';
import type { FieldsByTable } from '../../domain/sync/syncedRows';
import type { EntryKey } from '../../domain/types/collection';
import type { Transaction } from '../database/database';
import { commitMutations } from '../sync/commitMutations';

// Each function returns the drafts that undo it. A whole `Entry` may be passed as a key.

export interface EntryCopies {
  key: EntryKey;
  quantity: number;
}

export interface CopyAddition extends EntryCopies {
  /** Fills only the fields that the entry lacks. */
  details?: EntryDetails;
}

export interface CopyMove extends EntryCopies {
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

export function setEntryQuantity(
  tx: Transaction,
  key: EntryKey,
  quantity: number,
): Promise<MutationDraft[]> {
  return commitMutations(tx, [buildUpsert(key, { quantity })]);
}

export function updateEntryDetails(
  tx: Transaction,
  key: EntryKey,
  details: EntryDetails,
): Promise<MutationDraft[]> {
  return commitMutations(tx, [buildUpsert(key, details)]);
}

export function deleteEntries(
  tx: Transaction,
  keys: readonly EntryKey[],
): Promise<MutationDraft[]> {
  return commitMutations(
    tx,
    keys.map(key => buildUpsert(key, { quantity: 0 })),
  );
}
