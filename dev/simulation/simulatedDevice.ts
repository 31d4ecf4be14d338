import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import WebSocket from 'ws';
import type { Socket, SocketHandlers } from '../../src/platform/network';
import type { ServicePlatform } from '../../src/platform/platform';
import type { SqlDriver } from '../../src/platform/sqlDriver';
import { createServices, type Services } from '../../src/services/createServices';
import { createStateStore } from '../../src/services/stateStore';
import { createSqlJsDriver } from '../fakes/sqlJsDriver';

type FetchHandler = (request: Request) => Promise<Response>;

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.on('open', handlers.onOpen);
  socket.on('message', data => handlers.onMessage(data.toString()));
  socket.on('close', handlers.onClose);
  // Every error is followed by a close event.
  socket.on('error', () => undefined);
  return socket;
}

/**
 * The app's real services on Node, with storage that survives a restart and with injectable faults.
 * It starts with the network reported as offline, so it syncs only when `sync.syncNow` is called.
 */
export class SimulatedDevice {
  services!: Services;
  readonly isOnline = createStateStore(false);
  readonly isForeground = createStateStore(true);
  readonly keychain = new Map<string, string>();
  readonly reportedErrors: unknown[] = [];
  clockSkewMs = 0;
  /** Sends each request to `/sync`. */
  fetchSync: FetchHandler = fetch;
  /** Runs before each SQL statement, and fails it by throwing. */
  beforeStatement: (sql: string) => void = () => undefined;

  /** A killed process can no longer reach the storage, the network or the crash reporter. */
  private process = { isKilled: false };

  private constructor(
    readonly apiBaseUrl: string,
    private readonly connection: SqlJsDatabase,
  ) {}

  static async create(apiBaseUrl: string): Promise<SimulatedDevice> {
    const { Database } = await initSqlJs();
    const device = new SimulatedDevice(apiBaseUrl, new Database());
    device.services = await createServices(device.createPlatform());
    return device;
  }

  get isKilled(): boolean {
    return this.process.isKilled;
  }

  kill(): void {
    this.process.isKilled = true;
  }

  /** Kills the app without warning and starts it again on the same storage. */
  async restart(): Promise<void> {
    this.kill();
    await this.services.stop();
    // As SQLite does when it opens the file after a crash, roll back the open transaction, if any.
    this.connection.run('SAVEPOINT recovery; ROLLBACK');
    this.process = { isKilled: false };
    this.services = await createServices(this.createPlatform());
  }

  async dispose(): Promise<void> {
    this.kill();
    await this.services.stop();
    this.connection.close();
  }

  private createPlatform(): ServicePlatform {
    const { process, keychain, isOnline, isForeground } = this;
    const assertAlive = (): void => {
      if (process.isKilled) {
        throw new Error('The simulated process was killed.');
      }
    };
    const realDriver = createSqlJsDriver(this.connection);
    const driver: SqlDriver = {
      execute: async (sql, parameters) => {
        this.beforeStatement(sql);
        assertAlive();
        return realDriver.execute(sql, parameters);
      },
    };
    return {
      apiBaseUrl: this.apiBaseUrl,
      getTime: () => Date.now() + this.clockSkewMs,
      openSqlDriver: async () => driver,
      transport: {
        fetch: async request => {
          assertAlive();
          const { pathname } = new URL(request.url);
          if (pathname.startsWith('/catalogue')) {
            throw new TypeError('A simulated device downloads no catalogue.');
          }
          return pathname === '/sync' ? this.fetchSync(request) : fetch(request);
        },
        openSocket,
      },
      network: { isOnline: isOnline.getState, subscribe: isOnline.subscribe },
      lifecycle: {
        subscribe: listener => isForeground.subscribe(() => listener(isForeground.getState())),
      },
      secureStore: {
        getItem: async key => keychain.get(key) ?? null,
        setItem: async (key, value) => void keychain.set(key, value),
        removeItem: async key => void keychain.delete(key),
      },
      crashReporter: {
        recordError: error => void (process.isKilled || this.reportedErrors.push(error)),
      },
    };
  }
}
