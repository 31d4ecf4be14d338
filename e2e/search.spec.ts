import { expectAccessible } from './support/accessibility';
import { searchCatalogue } from './support/cards';
import { expect, test } from './support/fixtures';

test('search finds a misspelled card while offline', async ({ app, page }) => {
  await app.start();
  await app.setOnline(false);

  await searchCatalogue(app, 'lightnign bolt');

  await expect(page.getByRole('heading', { name: 'Lightning Bolt' })).toBeVisible();
  await expectAccessible(page);
});

test('a foil-only printing is added as foil, at its foil price', async ({ app }) => {
  await app.start();
  await searchCatalogue(app, 'tymna');

  await app.getButton('Add Tymna the Weaver, C16 #48').click();

  await expect(app.getText('You own 1')).toBeVisible();
  await app.goBack();
  await expect(app.getButton(/^Tymna the Weaver/)).toContainText(/Foil.*\$24\.80/);
});

test('a result can be added to the wanted list', async ({ app, page }) => {
  await app.start();
  await searchCatalogue(app, 'sheoldred');

  await page.getByRole('radio', { name: 'Add to wanted list' }).click();
  await app.getButton(/^Add Sheoldred/).click();

  await app.goBack();
  await app.openTab('Wanted');
  await expect(app.getText('Sheoldred, the Apocalypse')).toBeVisible();
});

test('a result can be added to a new deck', async ({ app, page }) => {
  await app.start();
  await searchCatalogue(app, 'sheoldred');

  await page.getByRole('radio', { name: 'Add to a deck' }).click();
  await app.getButton(/^Add Sheoldred/).click();
  await app.getSheet().getByRole('textbox').fill('Mono Black');
  await app.getButton('Create deck and add').click();

  await expect(app.getSnackbar()).toContainText('Added 1 card to Mono Black');
});
