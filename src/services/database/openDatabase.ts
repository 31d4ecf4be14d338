import { sql } from 'drizzle-orm';
import { UserError } from '../../domain/UserError';
import type { SqlDriver } from '../../platform/sqlDriver';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Wraps `driver` and applies the pending migrations, each in its own transaction. */
export async function openDatabase(
  driver: SqlDriver,
  getTime: () => number,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = new Database(driver, getTime);
  const [[appliedCount] = [0]] = await database.reader.values<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > migrations.length) {
    throw new UserError(
      'Your cards were saved by a newer Ninepocket. Update the app to open them.',
    );
  }
  for (const [offset, statements] of migrations.slice(appliedCount).entries()) {
    await database.transaction(async tx => {
      for (const statement of statements) {
        await tx.run(sql.raw(statement));
      }
      await tx.run(sql.raw(`PRAGMA user_version = ${appliedCount + offset + 1}`));
    });
  }
  return database;
}
