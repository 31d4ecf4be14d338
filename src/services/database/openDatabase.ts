import { sql } from 'drizzle-orm';
import { UserError } from '../../domain/UserError';
import type { SqlDriver } from '../../platform/sqlDriver';
import { Database } from './database';
import { MIGRATIONS } from './migrations';

/** SQLite's default of 2 MB makes a bulk write spill index pages to disk again and again. */
const PAGE_CACHE_KIBIBYTES = 32 * 1024;

/** Wraps `driver` and applies the pending migrations, each in its own transaction. */
export async function openDatabase(
  driver: SqlDriver,
  getTime: () => number,
  migrations = MIGRATIONS,
): Promise<Database> {
  const database = new Database(driver, getTime);
  await database.reader.run(sql.raw(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`));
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
