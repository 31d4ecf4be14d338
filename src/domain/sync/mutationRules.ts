import { MAX_ENTRY_QUANTITY, type Entry, type EntryKey } from '../types/collection';
import type {
  EntryDetails,
  IncrementDraft,
  MoveDraft,
  MutationDraft,
  RejectionReason,
  RowIds,
  UpsertDraft,
} from './mutations';
import type { SyncedRow } from './syncedRows';

/** The current state of the rows that a mutation names; undefined for a row that does not exist. */
export interface AffectedRows {
  row?: SyncedRow;
  targetRow?: SyncedRow;
}

/** `changedRows` holds only the rows that the mutation wrote. */
type MutationOutcome =
  | { status: 'applied'; changedRows: AffectedRows }
  | { status: 'superseded' }
  | { status: 'rejected'; reason: RejectionReason };

type Timed<Draft> = Draft & RowIds & { updatedAt: number };

const EMPTY_DETAILS = { note: null, purchasePriceCents: null, purchaseCurrency: null };
const UNCHANGED: MutationOutcome = { status: 'applied', changedRows: {} };

function createEmptyEntry(id: string, key: EntryKey, time: number): Entry {
  return {
    id,
    ...key,
    quantity: 0,
    isPrintingCertain: true,
    ...EMPTY_DETAILS,
    addedAt: time,
    updatedAt: time,
  };
}

/** Returns the row that an upsert starts from, or undefined when a required field is absent. */
function createInitialRow(mutation: Timed<UpsertDraft>, time: number): SyncedRow | undefined {
  const base = { id: mutation.rowId, updatedAt: time };
  switch (mutation.table) {
    case 'entries':
      return createEmptyEntry(mutation.rowId, mutation.key, time);
    case 'locations': {
      const { name, kind } = mutation.fields;
      return name && kind ? { ...base, name, kind, isDeleted: false, createdAt: time } : undefined;
    }
    case 'decks': {
      const { name, format } = mutation.fields;
      return name && format
        ? { ...base, name, format, isDeleted: false, createdAt: time }
        : undefined;
    }
    case 'deckCards':
      return { ...base, ...mutation.key, quantity: 0 };
    case 'wantedItems': {
      const { cardId } = mutation.fields;
      return cardId
        ? { ...base, ...mutation.key, cardId, desiredQty: 0, maxPriceCents: null, addedAt: time }
        : undefined;
    }
    case 'settings': {
      const { displayName } = mutation.fields;
      return displayName ? { ...base, displayName } : undefined;
    }
  }
}

/** A deleted entry has no note or purchase price, and a deleted wanted item no maximum price. */
function clearTombstone(row: SyncedRow): SyncedRow {
  if ('finish' in row && row.quantity === 0) {
    return { ...row, ...EMPTY_DETAILS };
  }
  return 'desiredQty' in row && row.desiredQty === 0 ? { ...row, maxPriceCents: null } : row;
}

function addToEntry(entry: Entry, count: number, details: EntryDetails, time: number): Entry {
  const isNew = entry.quantity === 0;
  const purchase = entry.purchasePriceCents === null ? details : entry;
  return {
    ...entry,
    quantity: entry.quantity + count,
    // One guessed copy is enough for the entry to need checking.
    isPrintingCertain: (isNew || entry.isPrintingCertain) && (details.isPrintingCertain ?? true),
    purchasePriceCents: purchase.purchasePriceCents ?? null,
    purchaseCurrency: purchase.purchaseCurrency ?? null,
    note: entry.note ?? details.note ?? null,
    addedAt: isNew ? (details.addedAt ?? time) : entry.addedAt,
    updatedAt: Math.max(entry.updatedAt, time),
  };
}

function removeFromEntry(entry: Entry, count: number, time: number): SyncedRow {
  return clearTombstone({
    ...entry,
    quantity: Math.max(0, entry.quantity - count),
    updatedAt: Math.max(entry.updatedAt, time),
  });
}

function applyUpsert(
  mutation: Timed<UpsertDraft>,
  currentRow: SyncedRow | undefined,
  time: number,
): MutationOutcome {
  if (currentRow && mutation.updatedAt < currentRow.updatedAt) {
    return { status: 'superseded' };
  }
  const baseRow = currentRow ?? createInitialRow(mutation, time);
  if (!baseRow) {
    return { status: 'rejected', reason: 'missingRow' };
  }
  const row = { ...baseRow, ...mutation.fields, updatedAt: Math.max(baseRow.updatedAt, time) };
  return { status: 'applied', changedRows: { row: clearTombstone(row) } };
}

function applyIncrement(
  { rowId, key, delta, fields }: Timed<IncrementDraft>,
  currentEntry: Entry | undefined,
  time: number,
): MutationOutcome {
  const entry = currentEntry ?? createEmptyEntry(rowId, key, time);
  if (entry.quantity + delta > MAX_ENTRY_QUANTITY) {
    return { status: 'rejected', reason: 'quantityLimit' };
  }
  if (delta === 0 || (delta < 0 && entry.quantity === 0)) {
    return UNCHANGED;
  }
  const row =
    delta > 0 ? addToEntry(entry, delta, fields, time) : removeFromEntry(entry, -delta, time);
  return { status: 'applied', changedRows: { row } };
}

function applyMove(
  { rowId, targetRowId, targetKey, quantity, isPrintingCertain }: Timed<MoveDraft>,
  source: Entry | undefined,
  currentTarget: Entry | undefined,
  time: number,
): MutationOutcome {
  if (!source || targetRowId === null || targetRowId === rowId) {
    return UNCHANGED;
  }
  const target = currentTarget ?? createEmptyEntry(targetRowId, targetKey, time);
  const count = Math.min(quantity, source.quantity, MAX_ENTRY_QUANTITY - target.quantity);
  if (count === 0) {
    return UNCHANGED;
  }
  const details = { ...source, isPrintingCertain: isPrintingCertain ?? source.isPrintingCertain };
  return {
    status: 'applied',
    changedRows: {
      row: removeFromEntry(source, count, time),
      targetRow: addToEntry(target, count, details, time),
    },
  };
}

/** Narrows `row` to an entry. */
export function asEntry(row: SyncedRow | undefined): Entry | undefined {
  return row && 'finish' in row ? row : undefined;
}

/**
 * Computes the effect of `mutation`. No row is stamped later than `currentTime`.
 * The server's `sync/rules.py` implements the same rules; one fixture tests both.
 */
export function applyMutation(
  mutation: Timed<MutationDraft>,
  { row, targetRow }: AffectedRows,
  currentTime: number,
): MutationOutcome {
  const time = Math.min(mutation.updatedAt, currentTime);
  switch (mutation.type) {
    case 'upsert':
      return applyUpsert(mutation, row, time);
    case 'increment':
      return applyIncrement(mutation, asEntry(row), time);
    case 'move':
      return applyMove(mutation, asEntry(row), asEntry(targetRow), time);
  }
}
