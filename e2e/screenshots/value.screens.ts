import { CollectionPage, startWithCards } from '../support/CollectionPage';
import { AccountSeeder } from '../support/AccountSeeder';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { getChart, mockValuationResponses, scrubChart, selectSegment } from '../support/value';
import { captureQueryStates } from './queryStates';

test('charts and Insights', async ({ app, page }) => {
  await app.start('lived-in');
  await expect(getChart(page, 'Total value')).toBeVisible();
  await captureScreen(page, 'value-collection');
  await selectSegment(page, '1 year');
  await scrubChart(getChart(page, 'Total value'), 0.6);
  await captureState(page, 'value-collection-scrubbing');
  await page.mouse.up();

  await new CollectionPage(app).getRow('Rhystic Study').click();
  await expect(getChart(page, 'Normal price')).toBeVisible();
  await captureScreen(page, 'value-card');
  await app.goBack();

  await app.openTool('Insights');
  await expect(page.getByTestId('price-changes')).toBeVisible();
  await captureScreen(page, 'insights');
  await page.getByTestId('value-breakdown').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-sets');
  await selectSegment(page, 'Colour');
  await captureState(page, 'insights-colours');
  await page.getByTestId('purchase-changes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-purchases');
});

test('too little history, failed requests and offline', async ({ app, page }) => {
  const { collection } = await startWithCards(app);
  await expect(app.getText(/^Not enough history/)).toBeVisible();
  await captureState(page, 'value-too-little-history');

  await mockValuationResponses(page, { status: 500 });
  await collection.getRow('Sheoldred').click();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'value-card-error');
  await app.setOnline(false);
  await captureState(page, 'value-card-offline');
  await app.goBack();

  await app.openTool('Insights');
  await captureState(page, 'insights-offline');
  await app.setOnline(true);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'insights-movers-error');

  const json = { startDay: null, endDay: null, gainers: [], losers: [] };
  await mockValuationResponses(page, { json });
  await app.getButton('Retry').click();
  await expect(app.getText('Not enough history yet')).toBeVisible();
  await captureState(page, 'insights-too-little-history');
});

test('long figures, no gainers and no cards', async ({ app, page }) => {
  const seeder = await AccountSeeder.create(app);
  const printing = await seeder.findPrinting('Black Lotus');
  await seeder.setOwnedQuantity([printing], 10);
  await app.signIn(seeder.account);
  await app.openTool('Insights');
  await expect(app.getText('No gainers')).toBeVisible();
  await captureState(page, 'insights-no-gainers');
  await selectSegment(page, 'Losers');
  await captureScreen(page, 'insights-long');

  await seeder.setOwnedQuantity([printing], 0);
  await expect(app.getText('Nothing to show yet')).toBeVisible();
  await captureState(page, 'insights-empty');
});

test('error and loading', async ({ app }) => {
  await startWithCards(app);
  await captureQueryStates(app, 'insights', 'select distinct', () => app.openTool('Insights'));
});
