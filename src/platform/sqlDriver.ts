export type SqlValue = string | number | null;

/** One SQLite connection. `Database` calls it serially and issues BEGIN and COMMIT itself. */
export interface SqlDriver {
  /** Runs one statement and returns its rows, each in the column order of the statement. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
