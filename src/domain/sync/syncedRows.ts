import type { Entry, EntryKey, Location } from '../types/collection';
import type { Deck, DeckCard, DeckCardKey } from '../types/deck';
import type { Settings } from '../types/settings';
import type { WantedItem, WantedItemKey } from '../types/wanted';

interface RowByTable {
  entries: Entry;
  locations: Location;
  decks: Deck;
  deckCards: DeckCard;
  wantedItems: WantedItem;
  settings: Settings;
}

/** The immutable columns that identify a row. */
export interface KeyByTable {
  entries: EntryKey;
  locations: { id: string };
  decks: { id: string };
  deckCards: DeckCardKey;
  wantedItems: WantedItemKey;
  settings: { id: string };
}

export type TableName = keyof RowByTable;
export type SyncedRow = RowByTable[TableName];

/** The columns that a mutation may set. */
export type FieldsByTable = {
  [Table in TableName]: Partial<
    Omit<RowByTable[Table], keyof KeyByTable[Table] | 'id' | 'updatedAt'>
  >;
};

export const TABLE_NAMES: readonly TableName[] = [
  'settings',
  'locations',
  'entries',
  'decks',
  'deckCards',
  'wantedItems',
];
