import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/fakes/sqlJsDriver';
import { openDatabase } from '../../src/services/database/openDatabase';

export async function createTestDriver() {
  const { Database } = await initSqlJs();
  return createSqlJsDriver(new Database());
}

/** Returns an empty, migrated in-memory database. */
export async function createTestDatabase(getTime: () => number = Date.now) {
  return openDatabase(await createTestDriver(), getTime);
}
