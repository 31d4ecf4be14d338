import { configure, screen } from '@testing-library/react-native';
import { PricePanel } from '../../../src/screens/card/PricePanel';
import { getPrintingSummaries } from '../../../src/services/catalogue/printingQueries';
import { valuationResponses } from '../../../src/services/database/schema/valuation';
import { buildPriceHistoryRequest } from '../../../src/services/valuation/valuationCache';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestApp, renderWithApp, type TestApp } from '../../support/renderWithApp';

configure({ asyncUtilTimeout: 10_000 });

const CACHED_HISTORY = {
  days: ['2026-03-01', '2026-03-02'],
  nonfoilCents: [100, 110],
  foilCents: [null, null],
  etchedCents: [null, null],
};

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => app.services.stop());

async function renderCachedChart(pricesAsOf: number) {
  const { database, catalogue } = app.services;
  const { cardId } = await insertPrinting(database, { name: 'Opt' });
  const { key } = buildPriceHistoryRequest(cardId);
  await database.transaction(async tx => {
    await tx.insert(valuationResponses).values({ key, fetchedAt: 0, body: CACHED_HISTORY });
  });
  const catalogueState = { ...catalogue.state.getState(), pricesAsOf };
  jest.spyOn(catalogue.state, 'getState').mockReturnValue(catalogueState);
  const printing = (await getPrintingSummaries(database.reader, [cardId])).get(cardId)!;
  renderWithApp(<PricePanel printing={printing} entryFinish="nonfoil" />, app);
  await screen.findByLabelText(/^Normal price: from \$1.00/);
}

test('an offline chart that is older than the prices names its last day', async () => {
  await renderCachedChart(Date.parse('2026-04-01T09:00Z'));

  expect(screen.getByText('Chart last updated Mar 2, 2026')).toBeVisible();
});

test('an offline chart of the current prices has no notice', async () => {
  await renderCachedChart(Date.parse('2026-03-02T09:00Z'));

  expect(screen.queryByText(/^Chart last updated/)).toBeNull();
});
