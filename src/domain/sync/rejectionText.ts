import { formatCount, formatInteger } from '../formatting';
import { MAX_ENTRY_QUANTITY } from '../types/collection';
import type { MutationDraft, RejectionReason, UpsertDraft } from './mutations';

const EXPLANATIONS: Record<RejectionReason, string> = {
  invalid: "It held something that can't be saved.",
  quantityLimit: `With the copies from your other devices, it would pass ${formatInteger(MAX_ENTRY_QUANTITY)}.`,
  rowLimit: 'Your account has reached its storage limit.',
  missingRow: 'The item no longer exists.',
};

function formatCopies(count: number): string {
  return formatCount(Math.abs(count), 'copy', 'copies');
}

function describeUpsert(draft: UpsertDraft, cardName: string): string {
  switch (draft.table) {
    case 'entries':
      return `Edit ${cardName}`;
    case 'locations':
      return draft.fields.name ? `Save the location "${draft.fields.name}"` : 'Edit a location';
    case 'decks':
      return draft.fields.name ? `Save the deck "${draft.fields.name}"` : 'Edit a deck';
    case 'deckCards':
      return `Change ${cardName} in a deck`;
    case 'wantedItems':
      return `Change ${cardName} on your wanted list`;
    case 'settings':
      return 'Change your display name';
  }
}

export function describeEdit(draft: MutationDraft, cardName: string): string {
  switch (draft.type) {
    case 'increment':
      return `${draft.delta > 0 ? 'Add' : 'Remove'} ${formatCopies(draft.delta)} of ${cardName}`;
    case 'move':
      return `Change ${formatCopies(draft.quantity)} of ${cardName}`;
    case 'upsert':
      return describeUpsert(draft, cardName);
  }
}

export function describeRejection(reason: RejectionReason): string {
  return EXPLANATIONS[reason];
}
