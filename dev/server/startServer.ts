import { randomBytes } from 'node:crypto';
import { ApiProcess } from './apiProcess';
import { findFreePort } from './freePort';
import { runPython } from './python';

export const POSTGRES_URL = process.env.TEST_POSTGRES_URL ?? 'postgresql://postgres@127.0.0.1:5432';
export const REDIS_URL = process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379';

export interface ServerOptions {
  processCount?: number;
  /** The port of the first process. Every other port is a free one. */
  port?: number;
  postgresUrl?: string;
  redisUrl?: string;
  /** Further variables, such as CATALOGUE_FEED. */
  environment?: Record<string, string>;
}

export interface RunningServer {
  /** The address of the first process. */
  baseUrl: string;
  baseUrls: string[];
  processes: ApiProcess[];
  /** The variables with which `runPython` reaches this server's database. */
  environment: NodeJS.ProcessEnv;
  /** Kills the processes and drops the database. */
  stop(): Promise<void>;
}

/** Starts the development API on a new database with the sample data, for tests and benchmarks. */
export async function startServer(options: ServerOptions = {}): Promise<RunningServer> {
  const { processCount = 1, postgresUrl = POSTGRES_URL, redisUrl = REDIS_URL } = options;
  const runName = `ninepocket_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(postgresUrl);
  databaseUrl.pathname = runName;
  const firstPort = options.port ?? (await findFreePort());
  const otherPorts = await Promise.all(Array.from({ length: processCount - 1 }, findFreePort));
  const baseUrl = `http://127.0.0.1:${firstPort}`;
  const environment = {
    ...process.env,
    CATALOGUE_FEED: '',
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: runName,
    PUBLIC_BASE_URL: baseUrl,
    ...options.environment,
  };
  const processes = [firstPort, ...otherPorts].map(port => new ApiProcess(port, environment));

  async function stop(): Promise<void> {
    await Promise.all(processes.map(apiProcess => apiProcess.kill()));
    await runPython(
      ['-c', 'from dev.databases import drop_database; drop_database()'],
      environment,
    );
  }

  try {
    await runPython(['-m', 'dev.prepare'], environment);
    await Promise.all(processes.map(apiProcess => apiProcess.start()));
  } catch (error) {
    await stop();
    throw error;
  }
  const baseUrls = processes.map(apiProcess => apiProcess.baseUrl);
  return { baseUrl, baseUrls, processes, environment, stop };
}
