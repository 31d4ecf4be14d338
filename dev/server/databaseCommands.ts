import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { RunningServer } from './startServer';

/** Runs one of PostgreSQL's client programs on the database of `server`. */
export async function runDatabaseCommand(
  server: RunningServer,
  program: 'psql' | 'pg_dump' | 'pg_restore',
  args: string[],
): Promise<void> {
  await promisify(execFile)(program, [`--dbname=${server.environment.DATABASE_URL}`, ...args]);
}
