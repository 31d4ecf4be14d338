import type { EntryKey } from '../types/collection';
import type { FieldsByTable, KeyByTable, TableName } from './syncedRows';

/** The fields of an entry other than its quantity. */
export type EntryDetails = Omit<FieldsByTable['entries'], 'quantity'>;

/**
 * Sets `fields` unless the row has a later write. Pass only the fields that changed. Creating a row
 * requires `name` and `kind` (location), `name` and `format` (deck) or `cardId` (wanted item).
 * A deletion sets `isDeleted`, or the quantity to 0.
 */
export type UpsertDraft<Table extends TableName = TableName> = {
  [Name in Table]: {
    type: 'upsert';
    table: Name;
    key: KeyByTable[Name];
    fields: FieldsByTable[Name];
  };
}[Table];

/** Adds `delta` copies, or removes them when it is negative. `fields` fill only empty fields. */
export interface IncrementDraft {
  type: 'increment';
  table: 'entries';
  key: EntryKey;
  delta: number;
  fields: EntryDetails;
}

/** Moves up to `quantity` copies to `targetKey`, with the details of the source entry. */
export interface MoveDraft {
  type: 'move';
  table: 'entries';
  key: EntryKey;
  targetKey: EntryKey;
  quantity: number;
  /** Overrides the source entry's value for the moved copies. */
  isPrintingCertain?: boolean;
}

/** An edit before it has an id and a time. It is serializable as JSON. */
export type MutationDraft = UpsertDraft | IncrementDraft | MoveDraft;

export interface RowIds {
  rowId: string;
  /** Null for every type except `move`. */
  targetRowId: string | null;
}

/** An edit as the outbox stores it and the server receives it. */
export type Mutation = MutationDraft & RowIds & { id: string; updatedAt: number };

export type RejectionReason = 'invalid' | 'quantityLimit' | 'rowLimit' | 'missingRow';
