/** Moves a mutation's id and time into columns, so that the JSON holds only its draft. */
export const splitOutboxColumns = [
  'ALTER TABLE outbox RENAME TO previous_outbox',
  `CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    row_id TEXT NOT NULL,
    target_row_id TEXT,
    updated_at INTEGER NOT NULL,
    draft TEXT NOT NULL
  )`,
  `INSERT INTO outbox
    SELECT sequence, mutation ->> 'id', row_id, target_row_id, mutation ->> 'updatedAt',
      json_remove(mutation, '$.id', '$.rowId', '$.targetRowId', '$.updatedAt')
    FROM previous_outbox`,
  'DROP TABLE previous_outbox',
  'CREATE INDEX outbox_by_row ON outbox (row_id)',
  'CREATE INDEX outbox_by_target_row ON outbox (target_row_id) WHERE target_row_id IS NOT NULL',
];
