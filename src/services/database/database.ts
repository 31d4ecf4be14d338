import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver, SqlValue } from '../../platform/sqlDriver';
import { SerialQueue } from '../SerialQueue';

/** A Drizzle query builder. Raw SQL returns rows as arrays through `values`. */
export type Queryable = Omit<SqliteRemoteDatabase, 'transaction' | 'batch' | 'get'>;

/** A query builder inside a transaction. */
export type Transaction = Queryable & {
  /** The device time at which the transaction began. */
  startedAt: number;
  /** Runs SQL text without the query builder. */
  execute: SqlDriver['execute'];
};

export interface PageRange {
  offset: number;
  limit: number;
}

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

const WRITTEN_TABLE_PATTERN = /\b(?:into|update|delete\s+from)\s+"?(\w+)/gi;

function createQueryable(execute: SqlDriver['execute']): Queryable {
  const runQuery: RemoteCallback = async (sql, parameters: SqlValue[]) => ({
    rows: await execute(sql, parameters),
  });
  return drizzle(runQuery, undefined, { casing: 'snake_case' });
}

/** Serializes access to one connection, so that a read never observes an open transaction. */
export class Database {
  /** Reads outside a transaction. Using it inside a `transaction` callback deadlocks. */
  readonly reader: Queryable;

  private readonly queue = new SerialQueue();
  private readonly listeners = new Set<ChangeListener>();

  constructor(
    private readonly driver: SqlDriver,
    private readonly getTime: () => number,
  ) {
    this.reader = createQueryable((sql, parameters) =>
      this.queue.enqueue(() => driver.execute(sql, parameters)),
    );
  }

  /** Runs `callback` atomically, then reports the tables that its statements wrote. */
  async transaction<Result>(callback: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const tableNames = new Set<string>();
    const execute: SqlDriver['execute'] = (sql, parameters) => {
      for (const [, tableName = ''] of sql.matchAll(WRITTEN_TABLE_PATTERN)) {
        tableNames.add(tableName);
      }
      return this.driver.execute(sql, parameters);
    };
    const queryable = createQueryable(execute);
    const result = await this.queue.enqueue(() =>
      this.runAtomically(() =>
        callback(Object.assign(queryable, { startedAt: this.getTime(), execute })),
      ),
    );
    if (tableNames.size > 0) {
      this.listeners.forEach(listener => listener(tableNames));
    }
    return result;
  }

  /**
   * Calls `listener` after each committed write. Tables that only a trigger wrote are not reported.
   * Returns the unsubscribe function.
   */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async runAtomically<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.driver.execute('BEGIN IMMEDIATE', []);
    try {
      const result = await task();
      await this.driver.execute('COMMIT', []);
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
      await this.driver.execute('ROLLBACK', []).catch(() => undefined);
      throw error;
    }
  }
}
