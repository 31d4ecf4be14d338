import type { Database } from '../../../src/services/database/database';
import { createDeck } from '../../../src/services/decks/deckWrites';
import { exportDeck, exportWantedList } from '../../../src/services/export/exportFiles';
import { commitMutations } from '../../../src/services/sync/commitMutations';
import { insertPrinting } from '../../support/catalogueFixtures';
import { importLines, previewLines } from '../../support/imports';
import { createTestDatabase } from '../../support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('exportDeck', () => {
  let deckId: string;

  beforeEach(async () => {
    const insertCard = async (
      name: string,
      layout: string,
      setCode: string,
      collectorNumber: string,
    ) => (await insertPrinting(database, { name, layout, setCode, collectorNumber })).cardId;
    const cards = [
      {
        section: 'commander',
        quantity: 1,
        cardId: await insertCard('Valki // Tibalt', 'modal_dfc', 'khm', '114'),
      },
      {
        section: 'main',
        quantity: 2,
        cardId: await insertCard('Find // Finality', 'split', 'grn', '225'),
      },
      { section: 'side', quantity: 3, cardId: await insertCard('Opt', 'normal', 'eld', '59') },
    ] as const;
    const form = { name: '../Rakdos: v2', format: 'commander' } as const;
    ({ deckId } = await database.transaction(tx => createDeck(tx, form, cards)));
  });

  test('Arena text names a front face, and both halves of a split card', async () => {
    expect((await exportDeck(database.reader, deckId, 'arena')).text).toBe(
      'Commander\n1 Valki (KHM) 114\n\nDeck\n2 Find // Finality (GRN) 225\n\nSideboard\n3 Opt (ELD) 59\n',
    );
  });

  test('MTGO text joins a split card with one slash and has the commander in the sideboard', async () => {
    expect((await exportDeck(database.reader, deckId, 'mtgo')).text).toBe(
      '2 Find/Finality\n\n1 Valki\n3 Opt\n',
    );
  });

  test('Arena text reads back as the same deck', async () => {
    const { text } = await exportDeck(database.reader, deckId, 'arena');
    const rows = await previewLines(database, [text], 'deck');
    expect(rows.map(row => [row.section, row.quantity, row.printing?.name])).toEqual([
      ['commander', 1, 'Valki // Tibalt'],
      ['main', 2, 'Find // Finality'],
      ['side', 3, 'Opt'],
    ]);
  });

  test('the file name has no path characters', async () => {
    expect((await exportDeck(database.reader, deckId, 'mtgo')).fileName).toBe('Rakdos-v2-mtgo.txt');
  });
});

test.each([
  ['remaining', '3 Opt (ELD) 59\n'],
  ['all', '4 Opt (ELD) 59\n'],
] as const)('the wanted list with scope %s is %p', async (scope, expected) => {
  const { oracleId, cardId } = await insertPrinting(database, {
    name: 'Opt',
    setCode: 'eld',
    collectorNumber: '59',
  });
  const key = { oracleId, requiredCardId: cardId };
  await database.transaction(tx =>
    commitMutations(tx, [
      { type: 'upsert', table: 'wantedItems', key, fields: { cardId, desiredQty: 4 } },
    ]),
  );
  await importLines(database, ['Name,Count', 'Opt,1']);
  expect((await exportWantedList(database.reader, scope)).text).toBe(expected);
});
