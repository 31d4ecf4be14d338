import { parse as parseUuid, v5 as uuidV5 } from 'uuid';
import type { EntryKey } from '../types/collection';
import type { DeckCardKey } from '../types/deck';
import type { WantedItemKey } from '../types/wanted';
import type { MutationDraft, RowIds } from './mutations';

/** The server derives ids with the same namespace and key format. */
const ROW_ID_NAMESPACE = parseUuid('7c1f3b52-9d0e-4a6b-8f27-5e4c9a1d6b30');

/** The id of every account's single settings row. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

/** It is native, whereas uuid encodes a string in JavaScript. */
const textEncoder = new TextEncoder();

function deriveRowId(...keyParts: (string | null)[]): string {
  return uuidV5(textEncoder.encode(keyParts.join('/')), ROW_ID_NAMESPACE);
}

export function getEntryId(key: EntryKey): string {
  return deriveRowId('entry', key.cardId, key.finish, key.condition, key.language, key.locationId);
}

export function getDeckCardId(key: DeckCardKey): string {
  return deriveRowId('deckCard', key.deckId, key.cardId, key.section);
}

export function getWantedItemId(key: WantedItemKey): string {
  return deriveRowId('wantedItem', key.oracleId, key.requiredCardId);
}

function getRowId(draft: MutationDraft): string {
  switch (draft.table) {
    case 'entries':
      return getEntryId(draft.key);
    case 'deckCards':
      return getDeckCardId(draft.key);
    case 'wantedItems':
      return getWantedItemId(draft.key);
    default:
      return draft.key.id;
  }
}

export function getRowIds(draft: MutationDraft): RowIds {
  return {
    rowId: getRowId(draft),
    targetRowId: draft.type === 'move' ? getEntryId(draft.targetKey) : null,
  };
}
