import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { PYTHON_PATH, SERVER_DIRECTORY } from './python';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const MAX_LOG_LENGTH = 20_000;
// With the default of 5 s, a client on a busy machine reuses a connection that is being closed.
const UVICORN_OPTIONS = ['--no-access-log', '--timeout-keep-alive', '600'];

/** One uvicorn process that serves `dev.main:app`. It can be killed and started again. */
export class ApiProcess {
  readonly baseUrl: string;
  /** The end of the process's output. */
  log = '';
  private child: ChildProcess | null = null;

  constructor(
    private readonly port: number,
    private readonly environment: NodeJS.ProcessEnv,
  ) {
    this.baseUrl = `http://127.0.0.1:${port}`;
  }

  /** Resolves when `/health` answers. */
  async start(): Promise<void> {
    const args = ['-m', 'uvicorn', 'dev.main:app', '--port', String(this.port), ...UVICORN_OPTIONS];
    const child = spawn(PYTHON_PATH, args, { cwd: SERVER_DIRECTORY, env: this.environment });
    this.child = child;
    const killChild = (): void => void child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (this.log = `${this.log}${chunk}`.slice(-MAX_LOG_LENGTH)));
    }

    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await this.isHealthy())) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The API did not start on port ${this.port}:\n${this.log}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Sends SIGKILL and waits for the exit. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.exitCode === null && child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  }

  private isHealthy(): Promise<boolean> {
    return fetch(`${this.baseUrl}/health`).then(
      response => response.ok,
      () => false,
    );
  }
}
