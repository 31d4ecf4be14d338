import type { Entry } from '../types/collection';
import { asEntry, type AffectedRows } from './mutationRules';
import type { EntryDetails, MutationDraft, UpsertDraft } from './mutations';
import { buildEntryKey } from './rowKeys';
import type { FieldsByTable, TableName } from './syncedRows';

const DELETION_FIELDS: FieldsByTable = {
  entries: { quantity: 0 },
  locations: { isDeleted: true },
  decks: { isDeleted: true },
  deckCards: { quantity: 0 },
  wantedItems: { desiredQty: 0 },
  settings: {},
};

function pickDetails(entry: Entry): EntryDetails {
  const { isPrintingCertain, purchasePriceCents, purchaseCurrency, note, addedAt } = entry;
  return { isPrintingCertain, purchasePriceCents, purchaseCurrency, note, addedAt };
}

/** Returns the properties of `before` that differ in `after`, except for `updatedAt`. */
function pickChangedFields(before: object, after: object): object {
  const newValues = new Map(Object.entries(after));
  return Object.fromEntries(
    Object.entries(before).filter(
      ([name, value]) => name !== 'updatedAt' && newValues.get(name) !== value,
    ),
  );
}

function buildUpserts<Table extends TableName>(
  draft: UpsertDraft<Table>,
  fields: FieldsByTable[Table],
): UpsertDraft<Table>[] {
  return Object.keys(fields).length > 0 ? [{ ...draft, fields }] : [];
}

/** Returns the upsert that gives an entry with copies the details that it had `before`. */
function restoreDetails(before: Entry | undefined, after: Entry | undefined): UpsertDraft[] {
  if (!before || !after || before.quantity === 0) {
    return [];
  }
  return buildUpserts<'entries'>(
    { type: 'upsert', table: 'entries', key: buildEntryKey(before), fields: {} },
    pickChangedFields(pickDetails(before), after),
  );
}

/** Returns the drafts that reverse `draft`, which changed the rows from `before` to `after`. */
export function buildUndoDrafts(
  draft: MutationDraft,
  before: AffectedRows,
  after: AffectedRows,
): MutationDraft[] {
  const source = asEntry(before.row);
  switch (draft.type) {
    case 'upsert':
      return buildUpserts(
        draft,
        before.row && after.row
          ? pickChangedFields(before.row, after.row)
          : DELETION_FIELDS[draft.table],
      );
    case 'increment':
      return draft.delta < 0 && source
        ? [{ ...draft, delta: -draft.delta, fields: pickDetails(source) }]
        : [
            { ...draft, delta: -draft.delta, fields: {} },
            ...restoreDetails(source, asEntry(after.row)),
          ];
    case 'move':
      // The reverse move carries the target's details, so the source's are restored from those.
      return [
        {
          type: 'move',
          table: 'entries',
          key: draft.targetKey,
          targetKey: draft.key,
          quantity: draft.quantity,
        },
        ...restoreDetails(source, asEntry(after.targetRow)),
        ...restoreDetails(asEntry(before.targetRow), asEntry(after.targetRow)),
      ];
  }
}
