import type { SQL } from 'drizzle-orm';
import type { Queryable } from './database';

/**
 * Parses the one value that `query` returns. Many rows are several times faster to read as one
 * `json_group_array` than as a result row each.
 */
export async function readJsonValue<Value>(db: Queryable, query: SQL): Promise<Value> {
  const [[json] = ['null']] = await db.values<[string]>(query);
  return JSON.parse(json) as Value;
}
