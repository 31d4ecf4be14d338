export const createImports = [
  `CREATE TABLE imports (
    id INTEGER PRIMARY KEY,
    file_name TEXT NOT NULL,
    fingerprint TEXT NOT NULL,
    copy_count INTEGER NOT NULL,
    imported_at INTEGER NOT NULL
  )`,
  `CREATE TABLE import_undo_batches (
    id INTEGER PRIMARY KEY,
    import_id INTEGER NOT NULL,
    drafts TEXT NOT NULL
  )`,
  'CREATE INDEX printings_by_number ON printings (set_code, collector_number COLLATE NOCASE)',
  'CREATE INDEX printings_by_tcgplayer_id ON printings (tcgplayer_id)',
];
