import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../src/platform/sqlDriver';

function assertUniqueColumnNames(columnNames: string[], sql: string): void {
  const duplicate = columnNames.find((name, index) => columnNames.indexOf(name) !== index);
  if (duplicate !== undefined) {
    throw new Error(`Duplicate result column "${duplicate}" needs an alias in: ${sql}`);
  }
}

/** A driver on sql.js. It rejects duplicate result column names, which the phone's driver collapses. */
export function createSqlJsDriver(connection: SqlJsDatabase): SqlDriver {
  // sql.js keeps files in memory, so a journal file adds no durability, and it is copied as it grows.
  connection.run('PRAGMA journal_mode = MEMORY');
  // The phone's driver has the same setting.
  connection.run('PRAGMA temp_store = MEMORY');
  return {
    async execute(sql, parameters) {
      const statement = connection.prepare(sql, parameters);
      try {
        assertUniqueColumnNames(statement.getColumnNames(), sql);
        const rows: SqlValue[][] = [];
        while (statement.step()) {
          rows.push(statement.get() as SqlValue[]);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
