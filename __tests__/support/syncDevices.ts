import { setTimeout as sleep } from 'node:timers/promises';
import { gt } from 'drizzle-orm';
import { startServer, type RunningServer, type ServerOptions } from '../../dev/server/startServer';
import { createLogin, signInDevices } from '../../dev/simulation/accounts';
import type { SimulatedDevice } from '../../dev/simulation/simulatedDevice';
import { buildEntryKey } from '../../src/domain/sync/rowKeys';
import { addCopies } from '../../src/services/collection/entryWrites';
import type { Transaction } from '../../src/services/database/database';
import { entries } from '../../src/services/database/schema/userData';

const SERVER_TIMEOUT_MS = 300_000;
const WAIT_TIMEOUT_MS = 60_000;

export const key = buildEntryKey({
  cardId: '0b6f6d0e-3c53-4f0b-9c55-0d5a3c1e7a01',
  finish: 'nonfoil',
});

/** Runs a real server for the test file. `signInPair` returns two devices of a new account. */
export function setUpServer(getOptions: () => Promise<ServerOptions> = async () => ({})) {
  let server: RunningServer;
  const devices: SimulatedDevice[] = [];

  beforeAll(async () => {
    server = await startServer(await getOptions());
  }, SERVER_TIMEOUT_MS);
  afterEach(() => Promise.all(devices.splice(0).map(device => device.dispose())));
  afterAll(() => server.stop(), SERVER_TIMEOUT_MS);

  return {
    getServer: () => server,
    async signInPair(login = createLogin()) {
      const pair = await signInDevices([server.baseUrl, server.baseUrls.at(-1)!], login);
      devices.push(...pair);
      return pair as [SimulatedDevice, SimulatedDevice];
    },
  };
}

export function runTransaction<Result>(
  device: SimulatedDevice,
  task: (tx: Transaction) => Promise<Result>,
) {
  return device.services.database.transaction(task);
}

export function addCard(device: SimulatedDevice, quantity = 1) {
  return runTransaction(device, tx => addCopies(tx, [{ key, quantity }]));
}

export async function syncInOrder(...devices: SimulatedDevice[]) {
  for (const device of devices) {
    await device.services.sync.syncNow();
  }
}

export function listOwnedEntries({ services }: SimulatedDevice) {
  return services.database.reader.select().from(entries).where(gt(entries.quantity, 0));
}

export async function countCopies(device: SimulatedDevice) {
  return (await listOwnedEntries(device)).reduce((total, entry) => total + entry.quantity, 0);
}

export const getSyncState = (device: SimulatedDevice) => device.services.sync.state.getState();
export const getSessionState = (device: SimulatedDevice) =>
  device.services.session.state.getState();

/** Repeats `assertion` until it passes, and throws its last error at the timeout. */
export async function waitUntil(assertion: () => unknown) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(20);
    }
  }
}

export function waitForCopies(device: SimulatedDevice, expectedCount: number) {
  return waitUntil(async () => expect(await countCopies(device)).toBe(expectedCount));
}

/** Reports the network as online and waits for the first automatic sync. */
export async function connectDevices(...devices: SimulatedDevice[]) {
  for (const device of devices) {
    device.isOnline.setState(true);
    await waitUntil(() => expect(getSyncState(device).isFirstPullComplete).toBe(true));
  }
}
