import { randomUUID } from 'node:crypto';
import { POSTGRES_URL, REDIS_URL } from '../../../dev/server/startServer';
import { TcpProxy } from '../../../dev/server/tcpProxy';
import type { SimulatedDevice } from '../../../dev/simulation/simulatedDevice';
import { addCopies } from '../../../src/services/collection/entryWrites';
import {
  addCard,
  connectDevices,
  countCopies,
  getSessionState,
  getSyncState,
  key,
  runTransaction,
  setUpServer,
  syncInOrder,
  waitForCopies,
  waitUntil,
} from '../../support/syncDevices';

jest.setTimeout(120_000);

let postgresProxy: TcpProxy;
let redisProxy: TcpProxy;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

const { getServer, signInPair } = setUpServer(async () => {
  postgresProxy = await TcpProxy.create(POSTGRES_URL);
  redisProxy = await TcpProxy.create(REDIS_URL);
  return {
    postgresUrl: postgresProxy.url,
    redisUrl: redisProxy.url,
    // The proxy has to read the statements.
    environment: { PGSSLMODE: 'disable' },
  };
});

beforeEach(async () => {
  [phone, tablet] = await signInPair();
});
afterEach(() => Promise.all([postgresProxy.resume(), redisProxy.resume()]));
afterEach(() => jest.useRealTimers());
afterAll(() => [postgresProxy, redisProxy].forEach(proxy => proxy.interrupt()));

function waitForFailure(device: SimulatedDevice) {
  return waitUntil(() => expect(getSyncState(device).hasFailed).toBe(true));
}

async function expectRecovery(expectedCount: number) {
  await waitUntil(() =>
    expect(getSyncState(phone)).toMatchObject({ hasFailed: false, pendingCount: 0 }),
  );
  await waitForCopies(tablet, expectedCount);
  expect(await countCopies(phone)).toBe(expectedCount);
  expect(getSessionState(phone).status).toBe('signedIn');
}

test('the API killed between a commit and its response loses and doubles nothing', async () => {
  const apiProcess = getServer().processes[0]!;
  await connectDevices(phone, tablet);
  phone.fetchSync = async request => {
    phone.fetchSync = fetch;
    await fetch(request.clone());
    await apiProcess.kill();
    return fetch(request);
  };

  await addCard(phone, 2);
  await waitForFailure(phone);
  await addCard(phone);
  await apiProcess.start();

  await expectRecovery(3);
});

test('PostgreSQL lost in the middle of a push keeps the edit pending until it returns', async () => {
  await connectDevices(phone, tablet);
  await addCard(phone);
  await waitForCopies(tablet, 1);
  postgresProxy.interruptOnText('INSERT INTO entries');

  await addCard(phone, 2);
  await waitForFailure(phone);
  await syncInOrder(phone);
  expect(getSyncState(phone)).toMatchObject({ hasFailed: true, pendingCount: 1 });
  await postgresProxy.resume();

  await expectRecovery(3);
});

test('sign-in and sync work while Redis is down', async () => {
  redisProxy.interrupt();
  const [first, second] = await signInPair();

  await addCard(first);
  await syncInOrder(first, second);

  expect(await countCopies(second)).toBe(1);
});

test('an edit made while Redis is down reaches a connected device', async () => {
  await connectDevices(phone, tablet);
  redisProxy.interrupt();
  await addCard(phone);
  await syncInOrder(phone);

  await redisProxy.resume();

  await expectRecovery(1);
});

test('a hanging request times out, and the retry succeeds', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  await connectDevices(phone, tablet);
  const hangingRequest = new Promise<Request>(resolve => {
    phone.fetchSync = request => {
      phone.fetchSync = fetch;
      resolve(request);
      return new Promise(() => undefined);
    };
  });
  await addCard(phone);
  const { signal } = await hangingRequest;

  jest.advanceTimersByTime(25_000);

  await expectRecovery(1);
  expect(signal.aborted).toBe(true);
});

test('a response that cannot be stored is fetched again, and the error is reported', async () => {
  await connectDevices(phone, tablet);
  const diskError = new Error('database or disk is full');
  phone.beforeStatement = statement => {
    if (statement.startsWith('delete from "outbox"')) {
      throw diskError;
    }
  };

  await addCard(phone);
  await waitForFailure(phone);
  phone.beforeStatement = () => undefined;

  await expectRecovery(1);
  expect(phone.reportedErrors[0]).toMatchObject({ cause: diskError });
});

test('a failed local write rejects and leaves neither a row nor a mutation', async () => {
  phone.beforeStatement = statement => {
    if (statement.includes('INSERT INTO "outbox"')) {
      throw new Error('database or disk is full');
    }
  };

  await expect(addCard(phone)).rejects.toThrow();

  expect([await countCopies(phone), getSyncState(phone).pendingCount]).toEqual([0, 0]);
});

test('a batch that a proxy refuses as too large is sent in smaller ones', async () => {
  await connectDevices(phone, tablet);
  phone.fetchSync = async request =>
    (await request.clone().text()).length > 250_000
      ? new Response('Too large', { status: 413 })
      : fetch(request);
  const additions = Array.from({ length: 1200 }, () => ({
    key: { ...key, cardId: randomUUID() },
    quantity: 1,
  }));

  await runTransaction(phone, tx => addCopies(tx, additions));

  await expectRecovery(1200);
});
