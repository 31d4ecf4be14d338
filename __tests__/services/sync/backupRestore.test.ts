import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runDatabaseCommand } from '../../../dev/server/databaseCommands';
import { createLogin, type Login } from '../../../dev/simulation/accounts';
import type { SimulatedDevice } from '../../../dev/simulation/simulatedDevice';
import type { MutationDraft } from '../../../src/domain/sync/mutations';
import { SETTINGS_ID } from '../../../src/domain/sync/rowIds';
import { deleteEntries } from '../../../src/services/collection/entryWrites';
import { commitMutations } from '../../../src/services/sync/commitMutations';
import { listRejectedEdits } from '../../../src/services/sync/rejectedEdits';
import {
  addCard,
  countCopies,
  getSessionState,
  key,
  runTransaction,
  setUpServer,
  syncInOrder,
  waitUntil,
} from '../../support/syncDevices';

const BACKUP_PATH = path.join(tmpdir(), `ninepocket-${randomUUID()}.dump`);

const { getServer, signInPair } = setUpServer();

let login: Login;
let phone: SimulatedDevice;
let tablet: SimulatedDevice;

afterAll(() => rm(BACKUP_PATH, { force: true }));

function createBackup() {
  return runDatabaseCommand(getServer(), 'pg_dump', ['--format=custom', `--file=${BACKUP_PATH}`]);
}

function restoreBackup() {
  const args = ['--clean', '--single-transaction', BACKUP_PATH];
  return runDatabaseCommand(getServer(), 'pg_restore', args);
}

async function readServerRows({ services }: SimulatedDevice) {
  return (await services.api.request(client => client.GET('/sync'))).rows;
}

/** Returns drafts that write one row of each synced table. */
function buildDrafts(): MutationDraft[] {
  const [deckId, locationId] = [randomUUID(), randomUUID()];
  const { cardId } = key;
  const type = 'upsert';
  const details = { note: 'Signed', purchasePriceCents: 250, purchaseCurrency: 'EUR' };
  return [
    { type, table: 'settings', key: { id: SETTINGS_ID }, fields: { displayName: 'Sam' } },
    { type, table: 'locations', key: { id: locationId }, fields: { name: 'Trade', kind: 'box' } },
    { type, table: 'entries', key: { ...key, locationId }, fields: { quantity: 2, ...details } },
    { type, table: 'decks', key: { id: deckId }, fields: { name: 'Burn', format: 'modern' } },
    { type, table: 'deckCards', key: { deckId, cardId, section: 'main' }, fields: { quantity: 4 } },
    {
      type,
      table: 'wantedItems',
      key: { oracleId: randomUUID(), requiredCardId: null },
      fields: { cardId, desiredQty: 1 },
    },
  ];
}

describe('an account that is in the backup', () => {
  beforeEach(async () => {
    [phone, tablet] = await signInPair();
    await addCard(phone);
    await syncInOrder(phone, tablet);
    await createBackup();
  });

  test('gets every lost row back from a device, column by column', async () => {
    await runTransaction(phone, tx => commitMutations(tx, buildDrafts()));
    await syncInOrder(phone);
    const expectedRows = await readServerRows(phone);
    await restoreBackup();

    await syncInOrder(phone);

    const rows = await readServerRows(phone);
    expect({ ...rows, entries: new Set(rows.entries) }).toEqual({
      ...expectedRows,
      entries: new Set(expectedRows.entries),
    });
  });

  test('counts lost and pending scans once when two devices upload them', async () => {
    await addCard(phone, 2);
    await syncInOrder(phone, tablet);
    await restoreBackup();
    await addCard(tablet);

    await syncInOrder(phone, tablet, phone);

    expect([await countCopies(phone), await countCopies(tablet)]).toEqual([4, 4]);
  });

  test('accepts a pending edit of a lost deck', async () => {
    const upsert = { type: 'upsert', table: 'decks', key: { id: randomUUID() } } as const;
    await runTransaction(phone, tx =>
      commitMutations(tx, [{ ...upsert, fields: { name: 'Burn', format: 'modern' } }]),
    );
    await syncInOrder(phone);
    await restoreBackup();
    await runTransaction(phone, tx =>
      commitMutations(tx, [{ ...upsert, fields: { name: 'Boros' } }]),
    );

    await syncInOrder(phone);

    expect((await readServerRows(phone)).decks).toMatchObject([{ name: 'Boros' }]);
    expect(await listRejectedEdits(phone.services.database.reader)).toEqual([]);
  });

  test('does not get a deleted entry back', async () => {
    await runTransaction(phone, tx => deleteEntries(tx, [key]));
    await syncInOrder(phone);
    await restoreBackup();

    await syncInOrder(tablet, phone, tablet);

    expect([await countCopies(phone), await countCopies(tablet)]).toEqual([0, 0]);
  });
});

describe('an account that is newer than the backup', () => {
  beforeEach(async () => {
    await createBackup();
    login = createLogin();
    [phone, tablet] = await signInPair(login);
    await addCard(phone, 3);
    await syncInOrder(phone, tablet);
    await restoreBackup();
    await syncInOrder(phone, tablet);
    for (const device of [phone, tablet]) {
      await waitUntil(() => expect(getSessionState(device).status).not.toBe('signedIn'));
    }
  });

  test('keeps its cards on the device, also after a restart', async () => {
    await phone.restart();

    expect(getSessionState(phone)).toMatchObject({ status: 'expired', isAccountMissing: true });
    expect(await countCopies(phone)).toBe(3);
  });

  test('passes the cards of both devices to its replacement once', async () => {
    await addCard(tablet);

    for (const device of [phone, tablet]) {
      await device.services.session.recreateAccount({ ...login, displayName: 'Alex' });
      await syncInOrder(device);
    }

    expect((await readServerRows(phone)).entries).toMatchObject([{ quantity: 4 }]);
  });
});
