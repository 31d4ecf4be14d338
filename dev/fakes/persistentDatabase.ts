import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { SqlDriver } from '../../src/platform/sqlDriver';
import { createSqlJsDriver } from './sqlJsDriver';

const FILE_NAME = 'ninepocket.sqlite';
/** Saving a full catalogue is slow, so each save is followed by a pause this many times as long. */
const SAVE_PAUSE_FACTOR = 4;
/** sql.js blocks the page, so a longer transaction is followed by a pause for input and painting. */
const LONG_TRANSACTION_MS = 50;

export interface PersistentDatabase {
  connection: Database;
  driver: SqlDriver;
  /** Resolves when every committed transaction is in the file. */
  waitUntilSaved(): Promise<void>;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Opens sql.js on a file in the browser's origin-private file system, and saves it after commits. */
export async function openPersistentDatabase(): Promise<PersistentDatabase> {
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(FILE_NAME, { create: true });
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new sqlJs.Database(
    new Uint8Array(await (await fileHandle.getFile()).arrayBuffer()),
  );
  const driver = createSqlJsDriver(connection);
  let isInTransaction = false;
  let transactionStartTime = 0;
  let hasUnsavedCommit = false;
  let saveLoop: Promise<void> | null = null;

  async function saveUntilCurrent(): Promise<void> {
    while (hasUnsavedCommit) {
      await sleep(0);
      // `export` reopens the connection, which would discard an open transaction.
      if (!isInTransaction) {
        const startTime = performance.now();
        hasUnsavedCommit = false;
        const bytes = connection.export() as Uint8Array<ArrayBuffer>;
        const stream = await fileHandle.createWritable();
        await stream.write(bytes);
        await stream.close();
        await sleep((performance.now() - startTime) * SAVE_PAUSE_FACTOR);
      }
    }
    saveLoop = null;
  }

  return {
    connection,
    driver: {
      async execute(sql, parameters) {
        if (sql.startsWith('BEGIN')) {
          isInTransaction = true;
          transactionStartTime = performance.now();
        }
        const rows = await driver.execute(sql, parameters);
        isInTransaction &&= sql !== 'COMMIT' && sql !== 'ROLLBACK';
        if (sql === 'COMMIT') {
          hasUnsavedCommit = true;
          saveLoop ??= saveUntilCurrent();
          if (performance.now() - transactionStartTime > LONG_TRANSACTION_MS) {
            await sleep(LONG_TRANSACTION_MS);
          }
        }
        return rows;
      },
    },
    waitUntilSaved: () => saveLoop ?? Promise.resolve(),
  };
}
