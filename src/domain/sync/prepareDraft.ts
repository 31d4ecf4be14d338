import { formatInteger } from '../formatting';
import { MAX_ENTRY_QUANTITY, MAX_LOCATION_NAME_LENGTH, MAX_NOTE_LENGTH } from '../types/collection';
import { MAX_DECK_CARD_QUANTITY, MAX_DECK_NAME_LENGTH } from '../types/deck';
import { MAX_DISPLAY_NAME_LENGTH } from '../types/settings';
import { MAX_WANTED_QUANTITY } from '../types/wanted';
import { UserError } from '../UserError';
import { asEntry, type AffectedRows } from './mutationRules';
import type { EntryDetails, MutationDraft, UpsertDraft } from './mutations';
import { buildEntryKey, pickRowKey } from './rowKeys';
import type { TableName } from './syncedRows';

export const MAX_PRICE_CENTS = 1_000_000_000;

const UNSTORABLE_TEXT_PATTERN = /[\0\ud800-\udfff]/u;

function assertQuantity(quantity: number | undefined, limit: number, holder: string): void {
  if (quantity === undefined) {
    return;
  }
  if (quantity > limit) {
    throw new UserError(`${holder} can hold at most ${formatInteger(limit)} copies of a card.`);
  }
  if (!Number.isInteger(quantity) || quantity < 0) {
    throw new UserError('The number of copies must be a whole number.');
  }
}

function assertText(text: string | null | undefined, limit: number, label: string): void {
  if (text && text.length > limit && [...text].length > limit) {
    throw new UserError(`${label} can have at most ${formatInteger(limit)} characters.`);
  }
  if (text && UNSTORABLE_TEXT_PATTERN.test(text)) {
    throw new UserError(`${label} contains a character that can't be saved.`);
  }
}

function assertName(name: string | undefined, limit: number): void {
  if (name?.trim() === '') {
    throw new UserError('Enter a name.');
  }
  assertText(name, limit, 'A name');
}

function assertPrice(cents: number | null | undefined): void {
  if (typeof cents === 'number') {
    if (!Number.isInteger(cents) || cents < 0 || cents > MAX_PRICE_CENTS) {
      throw new UserError(`A price must be between 0 and ${formatInteger(MAX_PRICE_CENTS / 100)}.`);
    }
  }
}

function assertEntry(quantity: number | undefined, details: EntryDetails): void {
  assertQuantity(quantity, MAX_ENTRY_QUANTITY, 'One entry');
  assertText(details.note, MAX_NOTE_LENGTH, 'A note');
  assertPrice(details.purchasePriceCents);
}

function assertUpsert(draft: UpsertDraft): void {
  switch (draft.table) {
    case 'entries':
      return assertEntry(draft.fields.quantity, draft.fields);
    case 'locations':
      return assertName(draft.fields.name, MAX_LOCATION_NAME_LENGTH);
    case 'decks':
      return assertName(draft.fields.name, MAX_DECK_NAME_LENGTH);
    case 'deckCards':
      return assertQuantity(draft.fields.quantity, MAX_DECK_CARD_QUANTITY, 'A deck');
    case 'wantedItems':
      assertPrice(draft.fields.maxPriceCents);
      return assertQuantity(draft.fields.desiredQty, MAX_WANTED_QUANTITY, 'Your wanted list');
    case 'settings':
      return assertName(draft.fields.displayName, MAX_DISPLAY_NAME_LENGTH);
  }
}

function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

function normalizeUpsert<Table extends TableName>(draft: UpsertDraft<Table>): UpsertDraft<Table> {
  return { ...draft, key: pickRowKey(draft.table, draft.key), fields: omitUndefined(draft.fields) };
}

/**
 * Returns `draft` as it is sent: with bare keys, and removing or moving no more copies than the
 * device has, so that it never takes copies that the user did not see.
 * Throws `UserError` when the edit exceeds a limit.
 */
export function prepareDraft(draft: MutationDraft, rows: AffectedRows): MutationDraft {
  const ownedCount = asEntry(rows.row)?.quantity ?? 0;
  switch (draft.type) {
    case 'upsert':
      assertUpsert(draft);
      return normalizeUpsert(draft);
    case 'increment': {
      const delta = Math.max(draft.delta, -ownedCount);
      assertEntry(ownedCount + delta, draft.fields);
      return { ...draft, key: buildEntryKey(draft.key), delta };
    }
    case 'move': {
      const quantity = Math.min(draft.quantity, ownedCount);
      assertEntry(quantity, {});
      if (rows.targetRow !== rows.row) {
        assertEntry(quantity + (asEntry(rows.targetRow)?.quantity ?? 0), {});
      }
      const keys = { key: buildEntryKey(draft.key), targetKey: buildEntryKey(draft.targetKey) };
      return { ...draft, ...keys, quantity };
    }
  }
}
