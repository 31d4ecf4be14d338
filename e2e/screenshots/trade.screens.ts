import { startWithCards } from '../support/CollectionPage';
import { test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { scanIntoTrade, searchIntoTrade } from '../support/trade';
import { captureQueryStates } from './queryStates';

test('trade', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTool('Trade');
  await captureState(page, 'trade-empty');
  await searchIntoTrade(app, 'give', 'Rhystic Study');
  await searchIntoTrade(app, 'give', 'Our Market');
  await searchIntoTrade(app, 'get', 'Ragavan');
  await scanIntoTrade(app, 'get', 'Lightning Bolt', 'm11');
  await captureScreen(page, 'trade-scanner');
  await app.getButton('Done').click();
  await captureScreen(page, 'trade');
  await page
    .getByTestId('trade-give')
    .getByRole('button', { name: /^Rhystic/ })
    .click();
  await captureScreen(page, 'trade-line');
  await app.getButton('Close').click();
  await page
    .getByTestId('trade-give')
    .getByRole('button', { name: /^Our Market/ })
    .click();
  await app.getButton('Remove from trade').click();
  await app.getButton('Apply to collection').click();
  await app.getText('Trade applied to your collection.').waitFor();
  await captureState(page, 'trade-applied');
  await searchIntoTrade(app, 'give', 'Black Lotus');
  await captureScreen(page, 'trade-long');
});

test('error and loading', async ({ app }) => {
  await startWithCards(app);
  await captureQueryStates(app, 'trade', 'from "entries" left join "locations"', () =>
    app.openTool('Trade'),
  );
});
