import omit from 'lodash-es/omit';
import type { UpsertDraft } from './mutations';
import { pickRowKey } from './rowKeys';
import type { FieldsByTable, KeyByTable, TableName } from './syncedRows';

/** Returns the upsert that recreates `row` of `table` with all of its fields. */
export function buildRowUpsert<Table extends TableName>(
  table: Table,
  row: KeyByTable[Table],
): UpsertDraft<Table> {
  const key = pickRowKey(table, row);
  const fields = omit(row, 'id', 'updatedAt', ...Object.keys(key)) as FieldsByTable[Table];
  return { type: 'upsert', table, key, fields };
}
