import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { runDatabaseCommand } from '../../../dev/server/databaseCommands';
import { createLogin, type Login } from '../../../dev/simulation/accounts';
import { SimulatedDevice } from '../../../dev/simulation/simulatedDevice';
import { UserError } from '../../../src/domain/UserError';
import { printings } from '../../../src/services/database/schema/catalogue';
import { insertPrinting } from '../../support/catalogueFixtures';
import {
  addCard,
  connectDevices,
  countCopies,
  getSessionState,
  getSyncState,
  setUpServer,
  syncInOrder,
  waitForCopies,
  waitUntil,
} from '../../support/syncDevices';

const { getServer, signInPair } = setUpServer(async () => ({ processCount: 2 }));

let login: Login;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeEach(async () => {
  login = createLogin();
  [phone, tablet] = await signInPair(login);
});

function waitForStatus(device: SimulatedDevice, status: string) {
  return waitUntil(() => expect(getSessionState(device).status).toBe(status));
}

async function changePasswordOnTablet() {
  const newPassword = 'a different password';
  await tablet.services.session.changePassword({ currentPassword: login.password, newPassword });
  login.password = newPassword;
}

async function expirePhone() {
  await changePasswordOnTablet();
  await syncInOrder(phone);
  await waitForStatus(phone, 'expired');
}

function signUp(device: SimulatedDevice, newLogin = createLogin()) {
  return device.services.session.signUp({ ...newLogin, displayName: 'Blake' });
}

test('a wrong password throws the message of the server', async () => {
  await expect(phone.services.session.logIn({ ...login, password: 'wrong' })).rejects.toThrow(
    'The email or password is incorrect.',
  );
  expect(getSessionState(phone).status).toBe('signedIn');
});

test('the session and pending edits survive a restart', async () => {
  await addCard(phone);

  await phone.restart();

  expect(getSessionState(phone)).toMatchObject({ status: 'signedIn', email: login.email });
  expect(getSyncState(phone).pendingCount).toBe(1);
});

test('a keychain item that outlived a reinstall signs nobody in', async () => {
  const reinstalled = await SimulatedDevice.create(getServer().baseUrl);
  phone.keychain.forEach((value, key) => reinstalled.keychain.set(key, value));

  await reinstalled.restart();

  expect(getSessionState(reinstalled).status).toBe('signedOut');
  expect(reinstalled.keychain.size).toBe(0);
  await reinstalled.dispose();
});

test('a database restored without its keychain keeps its data as expired', async () => {
  await addCard(phone);
  phone.keychain.clear();

  await phone.restart();

  expect(getSessionState(phone).status).toBe('expired');
  expect(await countCopies(phone)).toBe(1);
});

test('edits made before and after the token expires sync after the next sign-in', async () => {
  await addCard(phone);
  await expirePhone();
  await addCard(phone);

  await phone.services.session.logIn(login);
  await syncInOrder(phone, tablet);

  expect(await countCopies(tablet)).toBe(2);
});

test('edits of a device that was offline past the end of its session sync after a sign-in', async () => {
  await syncInOrder(phone);
  await addCard(phone, 2);
  await runDatabaseCommand(getServer(), 'psql', ['--command', 'DELETE FROM auth_sessions']);
  phone.clockSkewMs = 120 * millisecondsInDay;
  await phone.restart();
  await syncInOrder(phone);
  await waitForStatus(phone, 'expired');

  await phone.services.session.logIn(login);
  await tablet.services.session.logIn(login);
  await syncInOrder(phone, tablet);

  expect(await countCopies(tablet)).toBe(2);
});

test('a sync renews a token that is a day old', async () => {
  const [storedToken] = phone.keychain.values();
  phone.clockSkewMs = millisecondsInDay;

  await syncInOrder(phone);

  expect([...phone.keychain.values()]).not.toContain(storedToken);
  await expect(phone.services.api.request(client => client.GET('/account'))).resolves.toBeDefined();
});

test('signing out and in leaves the quantities unchanged', async () => {
  await addCard(phone, 3);
  await syncInOrder(phone);

  await phone.services.session.signOut();
  await phone.services.session.logIn(login);
  await syncInOrder(phone);

  expect(await countCopies(phone)).toBe(3);
});

test('signing out revokes the token and leaves only the catalogue and device values', async () => {
  const { api, database, session } = phone.services;
  const token = session.getToken();
  await insertPrinting(database, { name: 'Opt' });
  await syncInOrder(phone);
  await addCard(phone);

  await session.signOut();

  for (const table of ['entries', 'owned_entries', 'outbox', 'settings', 'account_values']) {
    expect(await database.reader.values(sql.raw(`SELECT * FROM ${table}`))).toEqual([]);
  }
  expect(await database.reader.select().from(printings)).not.toEqual([]);
  expect(phone.keychain.size).toBe(0);
  await expect(api.request(client => client.GET('/account'), { token })).rejects.toMatchObject({
    status: 401,
  });
});

test('a sign-out that cannot empty the tables fails and keeps the session', async () => {
  phone.beforeStatement = statement => {
    if (statement.startsWith('DELETE')) {
      throw new Error('disk I/O error');
    }
  };

  await expect(phone.services.session.signOut()).rejects.toThrow(UserError);

  expect(getSessionState(phone).status).toBe('signedIn');
});

test('another account neither sees nor uploads the edits of a signed-out one', async () => {
  await addCard(phone);
  await phone.services.session.signOut();

  await signUp(phone);
  await syncInOrder(phone);

  expect(await countCopies(phone)).toBe(0);
});

test("a response in flight is not stored into the next account's data", async () => {
  await addCard(tablet);
  await syncInOrder(tablet);
  let accountSwitch: Promise<void> | undefined;
  phone.fetchSync = async request => {
    phone.fetchSync = fetch;
    const response = new Response(await (await fetch(request)).text());
    await (accountSwitch = phone.services.session.signOut().then(() => signUp(phone)));
    return response;
  };

  await syncInOrder(phone);
  await accountSwitch;
  await syncInOrder(phone);

  expect(getSyncState(phone).isFirstPullComplete).toBe(true);
  expect(await countCopies(phone)).toBe(0);
});

test('another account cannot displace the cards of an expired one', async () => {
  await addCard(phone);
  await syncInOrder(phone);
  await expirePhone();

  await expect(signUp(phone)).rejects.toThrow('belong to another account');

  expect(getSessionState(phone)).toMatchObject({ status: 'expired', email: login.email });
  expect(await countCopies(phone)).toBe(1);
});

test("a deleted account's old device uploads nothing to a new one with the same email", async () => {
  await addCard(phone);
  await tablet.services.session.deleteAccount({ password: login.password });
  await signUp(tablet, login);

  await syncInOrder(phone, tablet);

  await waitUntil(() =>
    expect(getSessionState(phone)).toEqual({ status: 'signedOut', wasAccountDeleted: true }),
  );
  expect([await countCopies(phone), await countCopies(tablet)]).toEqual([0, 0]);
});

describe('with devices connected to different API processes', () => {
  beforeEach(() => connectDevices(phone, tablet));

  test('an edit reaches the other device without any further action', async () => {
    await addCard(phone);
    await waitForCopies(tablet, 1);
    await addCard(tablet);
    await waitForCopies(phone, 2);
  });

  test('a device in the background catches up in the foreground', async () => {
    tablet.isForeground.setState(false);
    await addCard(phone);
    await syncInOrder(phone);
    expect(await countCopies(tablet)).toBe(0);

    tablet.isForeground.setState(true);

    await waitForCopies(tablet, 1);
  });

  test('an offline edit syncs on reconnection', async () => {
    phone.isOnline.setState(false);
    await addCard(phone);

    phone.isOnline.setState(true);

    await waitForCopies(tablet, 1);
  });

  test('deleting the account signs the other device out', async () => {
    await tablet.services.session.deleteAccount({ password: login.password });

    await waitForStatus(phone, 'signedOut');
  });

  test('changing the password expires only the other device', async () => {
    await changePasswordOnTablet();

    await waitForStatus(phone, 'expired');
    await syncInOrder(tablet);
    expect(getSessionState(tablet).status).toBe('signedIn');
  });
});
