export const createOutbox = [
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    row_id TEXT NOT NULL,
    target_row_id TEXT,
    mutation TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_row ON outbox (row_id)',
  'CREATE INDEX outbox_by_target_row ON outbox (target_row_id) WHERE target_row_id IS NOT NULL',
  `CREATE TABLE rejected_mutations (
    id TEXT PRIMARY KEY,
    reason TEXT NOT NULL,
    mutation TEXT NOT NULL
  )`,
];
