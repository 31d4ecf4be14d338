import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { millisecondsInDay } from 'date-fns/constants';
import { runHistory } from '../../../dev/simulation/history';
import type { SimulatedDevice } from '../../../dev/simulation/simulatedDevice';
import type { FieldsByTable } from '../../../src/domain/sync/syncedRows';
import {
  addCopies,
  deleteEntries,
  moveCopies,
  setEntryQuantity,
  updateEntryDetails,
} from '../../../src/services/collection/entryWrites';
import { decks } from '../../../src/services/database/schema/userData';
import { commitMutations } from '../../../src/services/sync/commitMutations';
import { dismissRejectedEdits, listRejectedEdits } from '../../../src/services/sync/rejectedEdits';
import {
  addCard,
  countCopies,
  getSyncState,
  key,
  listOwnedEntries,
  runTransaction,
  setUpServer,
  syncInOrder,
} from '../../support/syncDevices';

const { getServer, signInPair } = setUpServer();

let phone: SimulatedDevice;
let tablet: SimulatedDevice;

beforeEach(async () => {
  [phone, tablet] = await signInPair();
});

/** Syncs both devices, then waits as long as that took, which exceeds their clock errors. */
async function shareCopies(quantity: number) {
  await addCard(phone, quantity);
  const startTime = Date.now();
  await syncInOrder(phone, tablet);
  const clockErrorMs = Date.now() - startTime + 2;
  await sleep(clockErrorMs);
  return { waitOutClockError: () => sleep(clockErrorMs) };
}

async function expectEntriesOnBoth(expectedEntries: object[]) {
  await syncInOrder(phone, tablet, phone);
  expect(await listOwnedEntries(phone)).toMatchObject(expectedEntries);
  expect(await listOwnedEntries(tablet)).toEqual(await listOwnedEntries(phone));
}

test('two offline devices that add the same card end with 2 copies', async () => {
  await addCard(phone);
  await addCard(tablet);

  await expectEntriesOnBoth([{ quantity: 2 }]);
});

test.each([
  ['correct clocks', 0],
  ['its clock a day behind', -millisecondsInDay],
])('the later of two conflicting edits wins, with %s', async (_, clockSkewMs) => {
  phone.clockSkewMs = clockSkewMs;
  tablet.clockSkewMs = -clockSkewMs;
  const { waitOutClockError } = await shareCopies(1);
  await runTransaction(tablet, tx => setEntryQuantity(tx, key, 7));
  await waitOutClockError();
  await runTransaction(phone, tx => setEntryQuantity(tx, key, 3));

  await expectEntriesOnBoth([{ quantity: 3 }]);
});

test('an earlier edit does not revive a deleted entry', async () => {
  const { waitOutClockError } = await shareCopies(1);
  await runTransaction(tablet, tx => setEntryQuantity(tx, key, 7));
  await waitOutClockError();
  await runTransaction(phone, tx => deleteEntries(tx, [key]));

  await expectEntriesOnBoth([]);
});

test('a second stepper tap while the first is in flight is never overwritten', async () => {
  await shareCopies(1);
  await runTransaction(phone, tx => setEntryQuantity(tx, key, 2));
  const shownQuantities = new Set<number>();
  phone.fetchSync = async request => {
    phone.fetchSync = async laterRequest => {
      shownQuantities.add(await countCopies(phone));
      return fetch(laterRequest);
    };
    await runTransaction(phone, tx => setEntryQuantity(tx, key, 3));
    return fetch(request);
  };

  await expectEntriesOnBoth([{ quantity: 3 }]);
  expect([...shownQuantities]).toEqual([3]);
});

test('a note edited on a stale device leaves the quantity untouched', async () => {
  const { waitOutClockError } = await shareCopies(1);
  await runTransaction(phone, tx => setEntryQuantity(tx, key, 4));
  await waitOutClockError();
  await runTransaction(tablet, tx => updateEntryDetails(tx, key, { note: 'Signed' }));

  await expectEntriesOnBoth([{ quantity: 4, note: 'Signed' }]);
});

test('moving the same copies to foil on both devices invents none', async () => {
  await shareCopies(2);
  const move = { key, targetKey: { ...key, finish: 'foil' as const }, quantity: 2 };
  await runTransaction(phone, tx => moveCopies(tx, [move]));
  await runTransaction(tablet, tx => moveCopies(tx, [move]));

  await expectEntriesOnBoth([{ finish: 'foil', quantity: 2 }]);
});

describe('before its first pull', () => {
  beforeEach(async () => {
    await addCard(phone, 4);
    await syncInOrder(phone);
    await addCard(tablet);
  });

  test('a stepper tap on a new device keeps the copies that it has not shown', async () => {
    await runTransaction(tablet, tx => setEntryQuantity(tx, key, 2));

    await expectEntriesOnBoth([{ quantity: 6 }]);
  });

  test('a deletion on a new device keeps the copies that it has not shown', async () => {
    await runTransaction(tablet, tx => deleteEntries(tx, [key]));

    await expectEntriesOnBoth([{ quantity: 4 }]);
  });
});

test('a scan during a pull is pushed before the next page', async () => {
  await addCard(phone, 4);
  await syncInOrder(phone);
  const methods: string[] = [];
  tablet.fetchSync = async request => {
    if (methods.push(request.method) > 1) {
      return fetch(request);
    }
    await addCard(tablet);
    return fetch(request.url.replace(/limit=\d+/, 'limit=1'), { headers: request.headers });
  };

  await syncInOrder(tablet);

  expect(methods).toEqual(['GET', 'POST', 'GET']);
  expect(await countCopies(tablet)).toBe(5);
});

test('a deleted deck stays deleted when a device with an older copy syncs', async () => {
  const deckKey = { id: randomUUID() };
  const saveDeck = (fields: FieldsByTable['decks']) =>
    runTransaction(phone, tx =>
      commitMutations(tx, [{ type: 'upsert', table: 'decks', key: deckKey, fields }]),
    );
  await saveDeck({ name: 'Burn', format: 'modern' });
  await syncInOrder(phone, tablet);

  await saveDeck({ isDeleted: true });
  await syncInOrder(phone, tablet, phone);

  for (const { services } of [phone, tablet]) {
    expect(await services.database.reader.select().from(decks)).toMatchObject([
      { isDeleted: true },
    ]);
  }
});

test('a request that is sent twice counts once', async () => {
  phone.fetchSync = async request => {
    await fetch(request.clone());
    return fetch(request);
  };
  await addCard(phone, 2);

  await expectEntriesOnBoth([{ quantity: 2 }]);
});

test('an invalid mutation is taken back and reported while the rest apply', async () => {
  const invalidKey = { ...key, cardId: 'not-a-card' };
  const additions = [key, invalidKey, key].map(entryKey => ({ key: entryKey, quantity: 1 }));
  await runTransaction(phone, tx => addCopies(tx, additions));

  await expectEntriesOnBoth([{ ...key, quantity: 2 }]);
  expect(await listRejectedEdits(phone.services.database.reader)).toMatchObject([
    { description: 'Add 1 copy of a card', explanation: "It held something that can't be saved." },
  ]);
});

test('an addition that passes 9,999 on the server is reported until it is dismissed', async () => {
  await addCard(phone, 9000);
  await addCard(tablet, 1000);
  await expectEntriesOnBoth([{ quantity: 9000 }]);
  const { reader } = tablet.services.database;
  const [rejectedEdit] = await listRejectedEdits(reader);

  await runTransaction(tablet, tx => dismissRejectedEdits(tx, [rejectedEdit!.id]));

  expect(rejectedEdit?.explanation).toContain('9,999');
  expect(await listRejectedEdits(reader)).toEqual([]);
});

test('more entries than one batch holds reach the other device', async () => {
  const additions = Array.from({ length: 2500 }, () => ({
    key: { ...key, cardId: randomUUID() },
    quantity: 1,
  }));
  await runTransaction(phone, tx => addCopies(tx, additions));

  await syncInOrder(phone, tablet);

  expect(await countCopies(tablet)).toBe(2500);
  expect(getSyncState(phone)).toMatchObject({ pendingCount: 0, hasFailed: false });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])('simulated history %d keeps every invariant', seed =>
  expect(runHistory(getServer().baseUrls, seed)).resolves.toContain('edit'),
);
