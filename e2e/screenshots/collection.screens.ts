import { millisecondsInDay } from 'date-fns/constants';
import { AccountSeeder } from '../support/AccountSeeder';
import { CollectionPage } from '../support/CollectionPage';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';

test('collection', async ({ app, page }) => {
  await app.start('lived-in');
  const collection = new CollectionPage(app);
  await expect(collection.getRow('Sheoldred')).toBeVisible();
  await captureScreen(page, 'collection');

  for (const [buttonName, name] of [
    [/^Sort: /, 'sort'],
    ['Set', 'filter-set'],
    ['Colour', 'filter-color'],
    ['Price', 'filter-price'],
    ['Tools', 'tools'],
  ] as const) {
    await app.getButton(buttonName).click();
    await expect(app.getButton('Close')).toBeInViewport();
    await captureState(page, `collection-${name}`);
    await app.getButton('Close').click();
  }

  await collection.applyFilter('Location', 'Trade binder');
  await captureState(page, 'collection-filtered');
  await collection.search('black lotus');
  await expect(app.getText('No cards match')).toBeVisible();
  await captureScreen(page, 'collection-no-results');
  await app.getButton('Show all cards').click();

  await app.getButton('Show as grid').click();
  await captureScreen(page, 'collection-grid');
  await app.getButton('Show as list').click();

  await collection.longPressRow('Sheoldred');
  await collection.getRow('Rhystic Study').click();
  await captureScreen(page, 'collection-selection');
  await app.getButton('Move').click();
  await expect(app.getButton('New location')).toBeInViewport();
  await captureScreen(page, 'location-picker');
});

test('collection status', async ({ app, page }) => {
  await app.start('lived-in');
  await app.setOnline(false);
  await captureState(page, 'collection-offline');
  await app.setOnline(true);

  await app.setCatalogueFault('500');
  await app.openTab('Decks');
  await page.clock.setSystemTime(Date.now() + 2 * millisecondsInDay);
  await app.openTab('Collection');
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'collection-prices-unavailable');
});

test('collection on a new device', async ({ app, page }) => {
  const account = await app.createAccount('lived-in');
  await page.route('**/catalogue/download/printings?*', () => {});
  await page.route('**/sync?*', () => {});
  await app.submitSignIn(account);
  await expect(app.getText(/^Downloading the card catalogue/)).toBeVisible();
  await captureState(page, 'collection-loading');

  await app.setOnline(false);
  await expect(app.getText("Couldn't get your cards yet")).toBeVisible();
  await captureState(page, 'collection-first-pull-offline');

  await page.unroute('**/sync?*');
  await app.setOnline(true);
  await app.restart();
  await expect(new CollectionPage(app).getRows().first()).toBeVisible();
  await captureState(page, 'collection-downloading');
});

test('collection error', async ({ app, page }) => {
  await app.setSqlFault({ pattern: '^select .* from "location_totals"', mode: 'fail' });
  await app.start();
  await expect(app.getText("Couldn't load your collection")).toBeVisible();
  await captureState(page, 'collection-error');
});

test('empty collection', async ({ app, page }) => {
  await app.start();
  await expect(app.getText('Your binder is empty')).toBeVisible();
  await captureScreen(page, 'collection-empty');
});

test('collection with long content', async ({ app, page }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Black Lotus')], 10);
  await seeder.setOwnedQuantity(
    (await seeder.searchPrintings('our market research')).slice(0, 1),
    9999,
  );
  await app.signIn(seeder.account);
  await expect(new CollectionPage(app).getRows()).toHaveCount(2);
  await captureScreen(page, 'collection-long');

  await app.getButton('Show as grid').click();
  await captureScreen(page, 'collection-long-grid');

  await app.openTool('Locations');
  await expect(app.getText('No locations yet')).toBeVisible();
  await captureState(page, 'locations-empty');
});

test('locations', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTool('Locations');
  await app.getButton('New location').click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('The big white box on the top shelf of the hallway cupboard');
  await captureState(page, 'locations-form');
  await app.getButton('Create location').click();
  await expect(page.getByTestId('location-row')).toHaveCount(4);
  await captureScreen(page, 'locations');

  await app.getButton('Options for Trade binder').click();
  await expect(app.getButton('Rename')).toBeInViewport();
  await captureState(page, 'locations-menu');
});
