import { sql } from 'drizzle-orm';
import type { RecognizedCard } from '../../../src/domain/recognition/ScanTracker';
import { listEntriesOfCards } from '../../../src/services/collection/entryQueries';
import { addCopies, deleteEntries, moveCopies } from '../../../src/services/collection/entryWrites';
import type { Database } from '../../../src/services/database/database';
import { createLocation, deleteLocation } from '../../../src/services/locations/locationWrites';
import {
  SCANNER_SETTINGS,
  type ScannerSettings,
} from '../../../src/services/scanner/scannerSettings';
import {
  getScanSessionSummary,
  listScanItems,
} from '../../../src/services/scanner/scanSessionQueries';
import {
  addScanCopy,
  correctScan,
  endScanSession,
  recordScan,
  removeScanCopy,
  selectScanPrinting,
  setScanFinish,
} from '../../../src/services/scanner/scanSessionWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

type TestPrinting = Awaited<ReturnType<typeof insertPrinting>>;

let database: Database;
let regular: TestPrinting;
let foilOnly: TestPrinting;

beforeEach(async () => {
  database = await createTestDatabase();
  regular = await insertPrinting(database, { name: 'Opt', setCode: 'eld' });
  foilOnly = await insertPrinting(database, {
    name: 'Opt',
    setCode: 'sld',
    finishes: ['foil'],
    foilCents: 900,
  });
});

function buildCard({ name, cardId }: TestPrinting, isPrintingCertain = true): RecognizedCard {
  return { name, cardId, isPrintingCertain, language: 'en', rankedCardIds: [cardId] };
}

async function scanCard(card: RecognizedCard, settings: Partial<ScannerSettings> = {}) {
  const { itemId } = await database.transaction(tx =>
    recordScan(tx, card, { ...SCANNER_SETTINGS.defaultValue, ...settings }),
  );
  return itemId;
}

function listItems(offset = 0, limit = 10) {
  return listScanItems(database.reader, 'collection', { offset, limit });
}

function listEntries() {
  return listEntriesOfCards(database.reader, [regular.oracleId]);
}

function addOwnedCopies(quantity: number, isPrintingCertain = true) {
  const key = {
    cardId: regular.cardId,
    finish: 'nonfoil',
    condition: 'NM',
    language: 'en',
    locationId: null,
  } as const;
  return database.transaction(tx =>
    addCopies(tx, [{ key, quantity, details: { isPrintingCertain } }]),
  );
}

test('a scan takes the finish and condition of the controls', async () => {
  await scanCard(buildCard(regular), { isFoil: true, condition: 'LP' });

  expect(await listEntries()).toMatchObject([{ quantity: 1, finish: 'foil', condition: 'LP' }]);
});

test('a foil-only printing is added as foil', async () => {
  await scanCard(buildCard(foilOnly));

  expect(await listEntries()).toMatchObject([{ finish: 'foil', unitPriceCents: 900 }]);
});

test('a location that no longer exists is not used', async () => {
  await scanCard(buildCard(regular), { locationId: 'deleted-location' });

  expect(await listEntries()).toMatchObject([{ locationId: null }]);
});

test('a scan past the quantity limit leaves no item in the session', async () => {
  await addOwnedCopies(9999);

  await expect(scanCard(buildCard(regular))).rejects.toThrow('9,999');
  expect(await listItems()).toEqual([]);
});

test('a scan whose item cannot be written adds no copy', async () => {
  await database.transaction(tx => tx.run(sql`DROP TABLE scan_items`));

  await expect(scanCard(buildCard(regular))).rejects.toThrow();
  expect(await listEntries()).toEqual([]);
});

test('undo removes only the scanned copy', async () => {
  await addOwnedCopies(2);
  const itemId = await scanCard(buildCard(regular));

  await database.transaction(tx => removeScanCopy(tx, itemId));
  await database.transaction(tx => removeScanCopy(tx, itemId));

  expect(await listEntries()).toMatchObject([{ quantity: 2 }]);
});

test('a change of finish moves the copies of the item and no others', async () => {
  await addOwnedCopies(3);
  const itemId = await scanCard(buildCard(regular));
  await database.transaction(tx => addScanCopy(tx, itemId));

  await database.transaction(tx => setScanFinish(tx, itemId, 'foil'));

  const quantities = (await listEntries()).map(entry => `${entry.quantity} ${entry.finish}`);
  expect(quantities.sort()).toEqual(['2 foil', '3 nonfoil']);
});

test('a correction from a foil-only guess restores the preferred finish', async () => {
  const itemId = await scanCard(buildCard(foilOnly, false));

  await database.transaction(tx => correctScan(tx, itemId, buildCard(regular)));

  expect(await listEntries()).toMatchObject([
    { cardId: regular.cardId, finish: 'nonfoil', isPrintingCertain: true },
  ]);
});

test('a correction does not override the printing that the user picked', async () => {
  const itemId = await scanCard(buildCard(regular, false));
  await database.transaction(tx => selectScanPrinting(tx, itemId, foilOnly.cardId));

  await database.transaction(tx => correctScan(tx, itemId, buildCard(regular)));

  expect(await listEntries()).toMatchObject([{ cardId: foilOnly.cardId }]);
});

test('an entry becomes certain when its last guessed scan is checked', async () => {
  await addOwnedCopies(1);
  const itemIds = [
    await scanCard(buildCard(regular, false)),
    await scanCard(buildCard(regular, false)),
  ];
  const certainties = [];

  for (const itemId of itemIds) {
    await database.transaction(tx => selectScanPrinting(tx, itemId, regular.cardId));
    certainties.push((await listEntries())[0]?.isPrintingCertain);
  }

  expect(certainties).toEqual([false, true]);
});

test('undoing a guessed scan makes the entry certain again', async () => {
  await addOwnedCopies(1);
  const itemId = await scanCard(buildCard(regular, false));

  await database.transaction(tx => removeScanCopy(tx, itemId));

  expect(await listEntries()).toMatchObject([{ quantity: 1, isPrintingCertain: true }]);
});

test('checking a scan keeps the mark of older guessed copies', async () => {
  await addOwnedCopies(1, false);
  const itemId = await scanCard(buildCard(regular, false));

  await database.transaction(tx => selectScanPrinting(tx, itemId, regular.cardId));

  expect(await listEntries()).toMatchObject([{ quantity: 2, isPrintingCertain: false }]);
});

test('a price check totals cards without adding them', async () => {
  const itemId = await scanCard(buildCard(regular), { mode: 'priceCheck' });
  await database.transaction(tx => addScanCopy(tx, itemId));
  await database.transaction(tx => setScanFinish(tx, itemId, 'foil'));

  expect(await getScanSessionSummary(database.reader, 'priceCheck')).toMatchObject({
    copyCount: 2,
    valueCents: 600,
  });
  expect(await listEntries()).toEqual([]);
});

test('the list has the items to check first, then the newest', async () => {
  const guessedId = await scanCard(buildCard(regular, false));
  const olderId = await scanCard(buildCard(regular));
  const newerId = await scanCard(buildCard(foilOnly));

  const items = await listItems();

  expect(items.map(item => item.id)).toEqual([guessedId, newerId, olderId]);
});

test('ending the session keeps the cards', async () => {
  await scanCard(buildCard(regular));

  await database.transaction(tx => endScanSession(tx, 'collection'));

  expect(await listItems()).toEqual([]);
  expect(await listEntries()).toMatchObject([{ quantity: 1 }]);
});

test('the list is read in pages', async () => {
  const olderId = await scanCard(buildCard(regular));
  await scanCard(buildCard(regular));

  expect(await listItems(1, 1)).toMatchObject([{ id: olderId }]);
});

test('a foil scan takes the printing under which its set lists the foil', async () => {
  const fixture = { name: 'Opt', setCode: '7ed' };
  const nonfoil = await insertPrinting(database, {
    ...fixture,
    collectorNumber: '7',
    finishes: ['nonfoil'],
  });
  const foil = await insertPrinting(database, {
    ...fixture,
    collectorNumber: '7★',
    finishes: ['foil'],
  });

  await scanCard(buildCard(nonfoil), { isFoil: true });

  expect(await listEntries()).toMatchObject([{ cardId: foil.cardId, finish: 'foil' }]);
});

test('undo removes a copy whose location has been deleted', async () => {
  const { locationId } = await database.transaction(tx =>
    createLocation(tx, { name: 'Red box', kind: 'box' }),
  );
  const itemId = await scanCard(buildCard(regular), { locationId });
  await database.transaction(tx => deleteLocation(tx, locationId));

  await database.transaction(tx => removeScanCopy(tx, itemId));

  expect(await listEntries()).toEqual([]);
});

test('undo removes the item of a card that has been deleted from the collection', async () => {
  const itemId = await scanCard(buildCard(regular));
  const entries = await listEntries();
  await database.transaction(tx => deleteEntries(tx, entries));

  await database.transaction(tx => removeScanCopy(tx, itemId));

  expect(await listItems()).toEqual([]);
});

describe('after the scanned copy has moved to another entry', () => {
  let itemId: number;

  beforeEach(async () => {
    itemId = await scanCard(buildCard(regular, false));
    const [key] = await listEntries();
    await database.transaction(tx =>
      moveCopies(tx, [{ key: key!, targetKey: { ...key!, condition: 'LP' }, quantity: 1 }]),
    );
  });

  test('undo is refused', async () => {
    await expect(database.transaction(tx => removeScanCopy(tx, itemId))).rejects.toThrow(
      'has changed',
    );
  });

  test('a change of finish is refused', async () => {
    await expect(database.transaction(tx => setScanFinish(tx, itemId, 'foil'))).rejects.toThrow(
      'has changed',
    );
  });

  test('a correction is ignored', async () => {
    await database.transaction(tx => correctScan(tx, itemId, buildCard(foilOnly)));

    expect(await listItems()).toMatchObject([{ cardId: regular.cardId }]);
  });
});
