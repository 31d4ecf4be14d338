export const createUserData = [
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    card_id TEXT NOT NULL,
    finish TEXT NOT NULL,
    condition TEXT NOT NULL,
    language TEXT NOT NULL,
    location_id TEXT,
    quantity INTEGER NOT NULL,
    is_printing_certain INTEGER NOT NULL,
    purchase_price_cents INTEGER,
    purchase_currency TEXT,
    note TEXT,
    added_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX entries_by_printing ON entries (card_id, quantity)',
  `CREATE TABLE locations (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  `CREATE TABLE decks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    format TEXT NOT NULL,
    is_deleted INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  `CREATE TABLE deck_cards (
    id TEXT PRIMARY KEY,
    deck_id TEXT NOT NULL,
    card_id TEXT NOT NULL,
    section TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX deck_cards_by_deck ON deck_cards (deck_id)',
  `CREATE TABLE wanted_items (
    id TEXT PRIMARY KEY,
    oracle_id TEXT NOT NULL,
    required_card_id TEXT,
    card_id TEXT NOT NULL,
    desired_qty INTEGER NOT NULL,
    max_price_cents INTEGER,
    added_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
  'CREATE INDEX wanted_items_by_card ON wanted_items (oracle_id)',
  `CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    display_name TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  )`,
];
