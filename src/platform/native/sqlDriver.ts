import { open, type NitroSQLiteConnection, type QueryResult } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_FILE_NAME = 'ninepocket.sqlite';

type Row = Record<string, SqlValue>;

/** The library rejects a second `open` of one file, so a retried startup reuses the connection. */
let sharedConnection: NitroSQLiteConnection | undefined;

/** The native rows are hash maps, so only `metadata` records the statement's column order. */
function convertToValueRows({ rows, metadata }: QueryResult<Row>): SqlValue[][] {
  const columnNames = Object.values(metadata ?? {})
    .sort((left, right) => left.index - right.index)
    .map(column => column.name);
  return rows._array.map(row => columnNames.map(name => row[name] ?? null));
}

/** The library binds whole numbers as INTEGER and other numbers as REAL. */
export async function openSqlDriver(): Promise<SqlDriver> {
  sharedConnection ??= open({ name: DATABASE_FILE_NAME });
  const connection = sharedConnection;
  await connection.executeAsync('PRAGMA journal_mode = WAL');
  // The library's WAL default, NORMAL, can lose the last commits when the battery runs out.
  await connection.executeAsync('PRAGMA synchronous = FULL');
  // Older Android versions give SQLite no writable directory for sort and statement journal files.
  await connection.executeAsync('PRAGMA temp_store = MEMORY');
  return {
    execute: async (sql, parameters) =>
      convertToValueRows(await connection.executeAsync<Row>(sql, parameters)),
  };
}
