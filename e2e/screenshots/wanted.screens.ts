import { AccountSeeder } from '../support/AccountSeeder';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { captureQueryStates } from './queryStates';

test('the wanted list of a lived-in account', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Wanted');
  await expect(app.getButton(/Want 4/)).toBeVisible();
  await captureScreen(page, 'wanted');
  await app.setOnline(false);
  await captureState(page, 'wanted-offline');
  await app.getButton(/Want 4/).click();
  await captureScreen(page, 'wanted-form');
});

test('the wanted list of a new account', async ({ app, page }) => {
  await app.start();
  await app.openTab('Wanted');
  await expect(app.getText('Nothing wanted yet')).toBeVisible();
  await captureScreen(page, 'wanted-empty');
});

test('a wanted list with long figures', async ({ app, page }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.addWantedItem('Black Lotus', 99, 9_999_999);
  await app.signIn(seeder.account);
  await app.openTab('Wanted');
  await expect(app.getButton(/Want 99/)).toBeVisible();
  await captureScreen(page, 'wanted-long');
});

test('Wanted while loading and after an error', async ({ app }) => {
  await app.start();
  await captureQueryStates(app, 'wanted', 'from "wanted_items"', () => app.openTab('Wanted'));
});
