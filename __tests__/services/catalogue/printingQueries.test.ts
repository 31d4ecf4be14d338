import {
  getCard,
  getPrinting,
  getPrintingSummaries,
  listPrintingsOfCard,
} from '../../../src/services/catalogue/printingQueries';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestDatabase } from '../../support/testDatabase';

test('returns null for unknown ids', async () => {
  const { reader } = await createTestDatabase();
  expect([await getCard(reader, 'x'), await getPrinting(reader, 'x')]).toEqual([null, null]);
});

test('lists the printings of a card newest first, then by collector number', async () => {
  const database = await createTestDatabase();
  const opt = { name: 'Opt', setCode: 'eld', releasedAt: '2019-10-04' };
  await insertPrinting(database, { name: 'Opt', collectorNumber: '1', releasedAt: '2000-10-02' });
  await insertPrinting(database, { ...opt, collectorNumber: '303' });
  const { oracleId } = await insertPrinting(database, { ...opt, collectorNumber: '90' });
  await insertPrinting(database, { name: 'Shock' });

  const printings = await listPrintingsOfCard(database.reader, oracleId);

  expect(printings.map(printing => printing.collectorNumber)).toEqual(['90', '303', '1']);
});

test('keys summaries by cardId and omits unknown ids', async () => {
  const database = await createTestDatabase();
  const { cardId } = await insertPrinting(database, { name: 'Opt', set: { name: 'Invasion' } });

  const summaries = await getPrintingSummaries(database.reader, [cardId, 'unknown']);

  expect([...summaries]).toEqual([
    [cardId, expect.objectContaining({ name: 'Opt', setName: 'Invasion' })],
  ]);
});
