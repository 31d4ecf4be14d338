import type { SessionState } from '../../../src/services/auth/session';
import type { CatalogueState } from '../../../src/services/catalogue/catalogueService';
import { getCollectionTotals } from '../../../src/services/collection/collectionQueries';
import { printings } from '../../../src/services/database/schema/catalogue';
import { ScannerService } from '../../../src/services/scanner/scannerService';
import {
  listUnmatchedScans,
  queueUnmatchedScan,
} from '../../../src/services/scanner/unmatchedScans';
import { createStateStore } from '../../../src/services/stateStore';
import { buildFrame } from '../../support/cardFrames';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

async function startScanner({ isComplete = true, isOnline = true } = {}) {
  const database = await createTestDatabase();
  await insertPrinting(database, { name: 'Lightning Bolt' });
  const onlineState = createStateStore(isOnline);
  const catalogueState = createStateStore<CatalogueState>({
    isComplete,
    downloadProgress: 1,
    pricesAsOf: null,
    isRefreshing: false,
    hasRefreshFailed: false,
  });
  const updateCatalogueState = (changes: Partial<CatalogueState>) =>
    catalogueState.setState({ ...catalogueState.getState(), ...changes });
  const scanner = new ScannerService(
    {
      network: { isOnline: onlineState.getState, subscribe: onlineState.subscribe },
      crashReporter: { recordError: jest.fn() },
    },
    database,
    {
      state: createStateStore<SessionState>({
        status: 'signedIn',
        userId: 'ada',
        email: 'ada@example.com',
      }),
    },
    { state: catalogueState, refresh: async () => updateCatalogueState({ isRefreshing: true }) },
  );
  scanner.start();
  await scanner.update();

  function queueTitle(title: string) {
    const frame = buildFrame({ title, type: 'Instant' });
    return database.transaction(tx => queueUnmatchedScan(tx, title, frame));
  }
  async function endRefresh() {
    updateCatalogueState({ isRefreshing: false, isComplete: true });
    await scanner.update();
  }
  return { database, scanner, onlineState, queueTitle, endRefresh };
}

test('the index is built only when the catalogue is complete', async () => {
  const { scanner, endRefresh } = await startScanner({ isComplete: false });
  expect(scanner.state.getState().index).toBeNull();

  await endRefresh();

  expect(scanner.state.getState().index?.titles.findMatches('Lightning Bolt')).toHaveLength(1);
});

test('a new card rebuilds the index', async () => {
  const { database, scanner, endRefresh } = await startScanner();

  await insertPrinting(database, { name: 'Brand New Spell' });
  await endRefresh();

  expect(scanner.state.getState().index?.titles.findMatches('Brand New Spell')).toHaveLength(1);
});

test('a price update keeps the index', async () => {
  const { database, scanner, endRefresh } = await startScanner();
  const { index } = scanner.state.getState();

  await database.transaction(tx => tx.update(printings).set({ nonfoilCents: 5 }));
  await endRefresh();

  expect(scanner.state.getState().index).toBe(index);
});

test('readings of one title are queued once', async () => {
  const { database, queueTitle } = await startScanner({ isOnline: false });

  await queueTitle('Brand New Spell');
  await queueTitle('Brand Nev Spel');

  expect(await listUnmatchedScans(database.reader)).toMatchObject([
    { title: 'Brand New Spell', isRetried: false },
  ]);
});

test('queued text is matched after the catalogue update of a reconnect, and adds no card', async () => {
  const { database, scanner, onlineState, queueTitle, endRefresh } = await startScanner({
    isOnline: false,
  });
  await queueTitle('Brand New Spell');

  onlineState.setState(true);
  await scanner.update();
  expect(await listUnmatchedScans(database.reader)).toMatchObject([{ isRetried: false }]);
  await insertPrinting(database, { name: 'Brand New Spell' });
  await endRefresh();

  expect(await listUnmatchedScans(database.reader)).toMatchObject([
    { matchedPrinting: { name: 'Brand New Spell' } },
  ]);
  expect(await getCollectionTotals(database.reader)).toMatchObject({ copyCount: 0 });
});
