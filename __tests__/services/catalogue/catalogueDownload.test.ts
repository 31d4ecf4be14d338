import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { v5 as uuidV5 } from 'uuid';
import { createSignedInApi } from '../../../bench/support/signedInApi';
import { runPython } from '../../../dev/server/python';
import { startServer, type RunningServer } from '../../../dev/server/startServer';
import type { SessionState } from '../../../src/services/auth/session';
import {
  CATALOGUE_CURSOR,
  downloadCatalogue,
} from '../../../src/services/catalogue/catalogueDownload';
import { CatalogueService } from '../../../src/services/catalogue/catalogueService';
import { getCard, getPrinting, getSet } from '../../../src/services/catalogue/printingQueries';
import { printings } from '../../../src/services/database/schema/catalogue';
import { readStoredValue, writeStoredValue } from '../../../src/services/database/storedValues';
import { createStateStore } from '../../../src/services/stateStore';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

const SERVER_TIMEOUT_MS = 120_000;
const BOLT_ID = uuidV5('m11/149', uuidV5.URL);

let server: RunningServer;

beforeAll(async () => {
  server = await startServer();
}, SERVER_TIMEOUT_MS);

afterAll(() => server.stop(), SERVER_TIMEOUT_MS);

/** Returns an empty device that records the kind of each page that it requests. */
async function createDevice() {
  const network = { pageKinds: [] as string[], failingKind: '' };
  const api = await createSignedInApi(server.baseUrl, request => {
    const [, kind] = /download\/(\w+)/.exec(request.url) ?? [];
    if (kind) {
      network.pageKinds.push(kind);
    }
    return kind === network.failingKind ? Promise.reject(new Error('Offline')) : fetch(request);
  });
  return { api, database: await createTestDatabase(), network };
}

async function importPrinting(cardId: string, usd: string | null) {
  const directory = mkdtempSync(path.join(tmpdir(), 'ninepocket-'));
  const cardsPath = path.join(directory, 'cards.jsonl');
  const set = { set: 'new', set_name: 'New', set_type: 'core', released_at: '2026-01-01' };
  const card = { id: cardId, name: 'Newcomer', rarity: 'rare', collector_number: '1' };
  const record = { ...set, ...card, games: ['paper'], finishes: ['nonfoil'], prices: { usd } };
  writeFileSync(cardsPath, JSON.stringify(record));
  writeFileSync(path.join(directory, 'sets.json'), '{"data": []}');
  const args = ['-m', 'ninepocket.catalogue', '--cards', cardsPath, '--allow-shrink'];
  await runPython(args, server.environment);
  rmSync(directory, { recursive: true });
}

test('downloaded rows equal the rows that the server describes by name', async () => {
  const device = await createDevice();
  const { reader } = device.database;
  const params = { path: { card_id: BOLT_ID } };
  const expected = await device.api.request(client =>
    client.GET('/catalogue/cards/{card_id}', { params }),
  );

  await downloadCatalogue(device);

  expect(await getPrinting(reader, BOLT_ID)).toEqual(expected.printing);
  expect(await getCard(reader, expected.card.oracleId)).toEqual(expected.card);
  expect(await getSet(reader, 'm11')).toEqual(expected.set);
});

test('an interrupted download resumes after its last stored page', async () => {
  const device = await createDevice();
  device.network.failingKind = 'printings';
  await expect(downloadCatalogue(device)).rejects.toThrow("Can't reach Ninepocket");
  expect((await readStoredValue(device.database.reader, CATALOGUE_CURSOR)).fetchedAt).toBeNull();
  Object.assign(device.network, { pageKinds: [], failingKind: '' });

  await downloadCatalogue(device);

  expect(device.network.pageKinds).toEqual(['printings']);
  expect(await getPrinting(device.database.reader, BOLT_ID)).not.toBeNull();
});

test(
  'later downloads carry only what changed',
  async () => {
    const device = await createDevice();
    const cardId = uuidV5('new/1', uuidV5.URL);
    await downloadCatalogue(device);
    await importPrinting(cardId, '1.50');
    await downloadCatalogue(device);
    expect(await getPrinting(device.database.reader, cardId)).toMatchObject({ nonfoilCents: 150 });
    await importPrinting(cardId, null);
    device.network.pageKinds = [];

    await downloadCatalogue(device);

    expect(device.network.pageKinds).toEqual(['prices']);
    expect(await getPrinting(device.database.reader, cardId)).toMatchObject({ nonfoilCents: null });
  },
  SERVER_TIMEOUT_MS,
);

const LOST_MANIFEST = {
  since: 0,
  version: 7,
  pricesAsOf: 7,
  pages: [{ kind: 'sets' as const, firstKey: 1, lastKey: 1 }],
};

test.each([
  ['a complete copy', { version: 7, fetchedAt: 7, pendingDownload: null }],
  [
    'a partial copy',
    {
      version: 0,
      fetchedAt: null,
      pendingDownload: { manifest: LOST_MANIFEST, storedPageCount: 0 },
    },
  ],
])('replaces %s of a version that the server does not know', async (_description, cursor) => {
  const device = await createDevice();
  const { cardId } = await insertPrinting(device.database, { name: 'Lost', printingKey: 99_999 });
  await device.database.transaction(tx =>
    writeStoredValue(tx, CATALOGUE_CURSOR, { ...cursor, pricesAsOf: 7 }),
  );

  await downloadCatalogue(device);

  expect(await getPrinting(device.database.reader, cardId)).toBeNull();
  expect(await getPrinting(device.database.reader, BOLT_ID)).not.toBeNull();
});

test('until the download is complete, search stores and returns the matches of the server', async () => {
  const { api, database } = await createDevice();
  const subscribe = () => () => undefined;
  const account = { userId: 'user', email: null, hasPassword: true };
  const service = new CatalogueService(
    {
      getTime: Date.now,
      network: { isOnline: () => true, subscribe },
      lifecycle: { subscribe },
      crashReporter: { recordError: jest.fn() },
    },
    database,
    { api, state: createStateStore<SessionState>({ status: 'signedIn', ...account }) },
  );

  const results = await service.searchCards('rhystic stdy');

  expect(results.map(result => result.card.name)).toEqual(['Rhystic Study']);
  expect(await database.reader.select().from(printings)).toHaveLength(2);
});
