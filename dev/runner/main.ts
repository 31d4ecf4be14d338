/** `npm run dev`: prepares the database and runs the API, the worker, Metro and the preview. */
import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../server/python';
import { findMissingPrerequisites, isListening } from './prerequisites';

const PORTS = { api: 8000, preview: 5173, metro: 8081 };
const POLL_INTERVAL_MS = 250;

const {
  DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/ninepocket_dev',
  REDIS_URL = 'redis://127.0.0.1:6379',
  CATALOGUE_FEED = '',
  /** This computer's address on the network, for a phone on Wi-Fi. Without it the API accepts local connections only. */
  DEV_HOST,
} = process.env;

const apiUrl = `http://${DEV_HOST ?? 'localhost'}:${PORTS.api}`;
const serverEnvironment = {
  DATABASE_URL,
  REDIS_URL,
  PUBLIC_BASE_URL: apiUrl,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
  CATALOGUE_FEED:
    CATALOGUE_FEED === '' || URL.canParse(CATALOGUE_FEED)
      ? CATALOGUE_FEED
      : resolve(CATALOGUE_FEED),
};

/** Creates and migrates the database and loads the sample data. Returns the lines that list the test logins. */
function prepareDatabase(): string[] {
  const { status, stdout } = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...serverEnvironment },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      'Preparing the database failed. DATABASE_URL must name a role that may create databases.',
    );
  }
  return stdout.split('\n').filter(line => line.startsWith('Test login'));
}

/** Resolves when the processes have stopped after Ctrl-C, and rejects when one of them fails. */
async function runProcesses(): Promise<void> {
  const python = { cwd: SERVER_DIRECTORY, env: serverEnvironment };
  const apiHost = DEV_HOST ? '0.0.0.0' : '127.0.0.1';
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `"${PYTHON_PATH}" -m uvicorn dev.main:app --host ${apiHost} --port ${PORTS.api} --no-access-log --reload --reload-dir src --reload-dir dev`,
        ...python,
      },
      {
        name: 'worker',
        command: `"${PYTHON_PATH}" -m celery --quiet -A ninepocket.worker worker --pool solo`,
        ...python,
      },
      { name: 'metro', command: `react-native start --port ${PORTS.metro} --no-interactive` },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${PORTS.preview} --strictPort --logLevel warn`,
        env: { VITE_API_BASE_URL: apiUrl },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => {
    throw new Error('A process exited with an error; its output is above.');
  });
}

async function printAddressesWhenReady(loginLines: string[]): Promise<void> {
  for (const port of Object.values(PORTS)) {
    while (!(await isListening('localhost', port))) {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const lines = [
    `Preview: http://localhost:${PORTS.preview}`,
    `API:     ${apiUrl} (sent mail at ${apiUrl}/dev/mail)`,
    `Metro:   http://localhost:${PORTS.metro}`,
    ...loginLines,
  ];
  console.log(
    `\nNinepocket is running. Ctrl-C stops it.\n${lines.map(line => `  ${line}`).join('\n')}\n`,
  );
}

async function main(): Promise<void> {
  const messages = await findMissingPrerequisites(DATABASE_URL, REDIS_URL, Object.values(PORTS));
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
  console.log('Preparing the database…');
  const loginLines = prepareDatabase();
  await Promise.all([runProcesses(), printAddressesWhenReady(loginLines)]);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
