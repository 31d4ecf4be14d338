import { CollectionPage, startWithCards } from '../support/CollectionPage';
import { AccountSeeder } from '../support/AccountSeeder';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { failValuationRequests, getChart, scrubChart, selectSegment } from '../support/value';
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

  await app.getButton('Insights').click();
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

  await failValuationRequests(page);
  await collection.getRow('Sheoldred').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureState(page, 'value-card-error');
  await app.setOnline(false);
  await captureState(page, 'value-card-offline');
  await app.goBack();

  await app.getButton('Insights').click();
  await captureState(page, 'insights-offline');
  await app.setOnline(true);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'insights-movers-error');
});

test('long figures', async ({ app, page }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Black Lotus')], 10);
  await app.signIn(seeder.account);
  await app.getButton('Insights').click();
  await expect(page.getByTestId('most-valuable')).toBeVisible();
  await captureScreen(page, 'insights-long');
});

test('error and loading', async ({ app }) => {
  await startWithCards(app);
  await captureQueryStates(app, 'insights', 'select distinct', () =>
    app.getButton('Insights').click(),
  );
});
