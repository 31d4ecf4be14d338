import type { EntryKey } from '../types/collection';
import type { KeyByTable, TableName } from './syncedRows';

/** Returns exactly the key columns of `source`, with the default for each one that it omits. */
export function buildEntryKey(
  source: Pick<EntryKey, 'cardId' | 'finish'> & Partial<EntryKey>,
): EntryKey {
  const { cardId, finish, condition = 'NM', language = 'en', locationId = null } = source;
  return { cardId, finish, condition, language, locationId };
}

const KEY_PICKERS: { [Table in TableName]: (source: KeyByTable[Table]) => KeyByTable[Table] } = {
  entries: buildEntryKey,
  locations: ({ id }) => ({ id }),
  decks: ({ id }) => ({ id }),
  deckCards: ({ deckId, cardId, section }) => ({ deckId, cardId, section }),
  wantedItems: ({ oracleId, requiredCardId }) => ({ oracleId, requiredCardId }),
  settings: ({ id }) => ({ id }),
};

/** Drops the extra properties of `source`, so that a whole row can be passed as a key. */
export function pickRowKey<Table extends TableName>(
  table: Table,
  source: KeyByTable[Table],
): KeyByTable[Table] {
  return KEY_PICKERS[table](source);
}
