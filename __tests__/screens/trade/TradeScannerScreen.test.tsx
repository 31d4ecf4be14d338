import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { CardCamera } from '../../../src/components/camera/CardCamera';
import type { RecognizedCard } from '../../../src/domain/recognition/ScanTracker';
import { MAX_TRADE_QUANTITY } from '../../../src/domain/trade';
import type { StackScreenProps } from '../../../src/navigation/routes';
import { TradeScannerScreen } from '../../../src/screens/trade/TradeScannerScreen';
import { getTrade } from '../../../src/services/trade/tradeQueries';
import { addTradeCard, stepTradeItem } from '../../../src/services/trade/tradeWrites';
import { insertPrinting } from '../../support/catalogueFixtures';
import { createTestApp, renderWithApp, type TestApp } from '../../support/renderWithApp';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('../../../src/components/camera/CardCamera', () => ({ CardCamera: jest.fn(() => null) }));

configure({ asyncUtilTimeout: 10_000 });

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  const props = {
    route: { params: { side: 'get' } },
    navigation: {},
  } as unknown as StackScreenProps<'TradeScanner'>;
  renderWithApp(<TradeScannerScreen {...props} />, app);
  await screen.findByText('You get 0 cards');
});

afterEach(() => app.services.stop());

function emitCard(handlerName: 'onCardConfirmed' | 'onCardCorrected', cardId: string) {
  const card = { cardId, isPrintingCertain: true, language: 'en' } as RecognizedCard;
  return act(async () => jest.mocked(CardCamera).mock.lastCall![0][handlerName]!(card));
}

async function listTradeCardIds() {
  const { lines } = await app.services.database.transaction(getTrade);
  return lines.map(line => line.key.cardId);
}

test('a correction replaces the printing of the last scan', async () => {
  const guessedPrinting = await insertPrinting(app.services.database, { name: 'Opt' });
  const correctedPrinting = await insertPrinting(app.services.database, { name: 'Opt' });
  await emitCard('onCardConfirmed', guessedPrinting.cardId);

  await emitCard('onCardCorrected', correctedPrinting.cardId);

  await waitFor(async () => expect(await listTradeCardIds()).toEqual([correctedPrinting.cardId]));
});

test('a correction of a refused scan keeps the previous card', async () => {
  const { database } = app.services;
  const island = await insertPrinting(database, { name: 'Island' });
  const otherIsland = await insertPrinting(database, { name: 'Island' });
  const opt = await insertPrinting(database, { name: 'Opt' });
  await act(() =>
    database.transaction(async tx => {
      const id = await addTradeCard(tx, 'get', { cardId: island.cardId, isPrintingCertain: true });
      await stepTradeItem(tx, id, MAX_TRADE_QUANTITY - 1);
    }),
  );
  await emitCard('onCardConfirmed', opt.cardId);
  await emitCard('onCardConfirmed', island.cardId);
  await screen.findByText(/^A trade can hold up to/);

  await emitCard('onCardCorrected', otherIsland.cardId);

  expect(await act(listTradeCardIds)).toEqual([island.cardId, opt.cardId]);
});
