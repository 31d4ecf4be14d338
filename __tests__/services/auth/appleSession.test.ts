import { randomUUID } from 'node:crypto';
import { runDatabaseCommand } from '../../../dev/server/databaseCommands';
import { SimulatedDevice } from '../../../dev/simulation/simulatedDevice';
import type { AppleCredential } from '../../../src/platform/device';
import {
  addCard,
  countCopies,
  getSessionState,
  setUpServer,
  syncInOrder,
  waitUntil,
} from '../../support/syncDevices';

const { getServer } = setUpServer();

let subject: string;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

async function logInWithApple(device: SimulatedDevice) {
  const response = await fetch(`${getServer().baseUrl}/dev/apple/credential`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ subject }),
  });
  await device.services.session.logInWithApple((await response.json()) as AppleCredential);
}

async function deleteRowsAndExpirePhone(tableName: string) {
  await runDatabaseCommand(getServer(), 'psql', [`--command=DELETE FROM ${tableName}`]);
  await syncInOrder(phone);
  await waitUntil(() => expect(getSessionState(phone).status).toBe('expired'));
}

async function countCopiesOnTablet() {
  await logInWithApple(tablet);
  await syncInOrder(phone, tablet);
  return countCopies(tablet);
}

beforeEach(async () => {
  subject = randomUUID();
  phone = await SimulatedDevice.create(getServer().baseUrl);
  tablet = await SimulatedDevice.create(getServer().baseUrl);
  await logInWithApple(phone);
  await addCard(phone, 2);
  await syncInOrder(phone);
});
afterEach(() => Promise.all([phone.dispose(), tablet.dispose()]));

test('the same Apple identity opens the same collection on another device', async () => {
  expect(await countCopiesOnTablet()).toBe(2);
});

test('edits of an expired session sync after the next Apple sign-in', async () => {
  await deleteRowsAndExpirePhone('auth_sessions');
  await addCard(phone);

  await logInWithApple(phone);

  expect(await countCopiesOnTablet()).toBe(3);
});

test('an Apple account that the server lost is created again with its cards', async () => {
  await deleteRowsAndExpirePhone('users');

  await logInWithApple(phone);

  expect(await countCopiesOnTablet()).toBe(2);
});
