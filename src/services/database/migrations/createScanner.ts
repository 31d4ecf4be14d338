export const createScanner = [
  `CREATE TABLE scan_items (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    mode TEXT NOT NULL,
    card_id TEXT NOT NULL,
    finish TEXT NOT NULL,
    condition TEXT NOT NULL,
    language TEXT NOT NULL,
    location_id TEXT,
    quantity INTEGER NOT NULL,
    preferred_finish TEXT NOT NULL,
    is_printing_certain INTEGER NOT NULL,
    is_printing_selected INTEGER NOT NULL,
    was_entry_certain INTEGER NOT NULL,
    was_wanted INTEGER NOT NULL,
    ranked_card_ids TEXT NOT NULL
  )`,
  `CREATE TABLE unmatched_scans (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    title TEXT NOT NULL,
    frame TEXT NOT NULL,
    is_retried INTEGER NOT NULL,
    matched_card TEXT
  )`,
];
