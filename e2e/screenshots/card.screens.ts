import type { AppDriver } from '../support/AppDriver';
import { openPrinting, searchCatalogue } from '../support/cards';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';

/** Adds a copy to the open entry and changes it to the condition or finish `optionName`. */
async function splitCopy(app: AppDriver, optionName: string) {
  const option = app.page.getByRole('radio', { name: optionName, exact: true });
  await app.getButton('Increase quantity').click();
  await expect(app.getText(/^2 copies ·/)).toBeVisible();
  await option.click();
  await app.getButton('Change 1 copy').click();
  await expect(option).toBeChecked();
}

test('search', async ({ app, page }) => {
  await app.start('lived-in');
  const searchField = page.getByRole('searchbox', { name: 'Search all cards' });
  await searchCatalogue(app, '');
  await captureState(page, 'search-empty');
  await searchField.fill('li');
  await expect(page.getByRole('heading', { name: 'Lightning Bolt' })).toBeVisible();
  await captureScreen(page, 'search');
  await searchField.fill('our market');
  await captureState(page, 'search-long-name');
  await searchField.fill('qqqqqq');
  await captureState(page, 'search-no-results');
  await app.setSqlFault({ pattern: 'search_text', mode: 'fail' });
  await searchField.fill('bolt');
  await captureState(page, 'search-error');
});

test('owned card', async ({ app, page }) => {
  await app.start('lived-in');
  await page
    .getByRole('button', { name: /^Rhystic Study/ })
    .first()
    .click();
  await expect(app.getText('In your collection')).toBeVisible();
  await captureScreen(page, 'card');
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await captureState(page, 'card-how-many');
  await app.getButton('Close').click();
  await app.getButton(/^Note/).click();
  await page.getByRole('textbox', { name: /^Price paid/ }).fill('12.345');
  await app.getButton('Save').click();
  await captureState(page, 'card-details-form');
  await app.getButton('Close').click();
  await captureState(page, 'card-discard');
  await app.getButton('Discard').click();
  await app.getText('Pauper').scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-rules');
});

test('a card with many entries', async ({ app, page }) => {
  await app.start();
  await openPrinting(app, 'Lightning Bolt');
  await app.getButton('Add to collection').click();
  for (const condition of ['Lightly played', 'Moderately played', 'Heavily played', 'Damaged']) {
    await splitCopy(app, condition);
  }
  await splitCopy(app, 'Foil');
  await app.getButton('Show all copies').scrollIntoViewIfNeeded();
  await captureState(page, 'card-entries');
  await app.getButton('Show all copies').click();
  await captureScreen(page, 'card-entries-sheet');
});

test('unowned cards', async ({ app, page }) => {
  await app.start();
  await openPrinting(app, 'Lightning Bolt');
  await captureScreen(page, 'card-unowned');
  await app.getButton(/\d printings/).click();
  await captureScreen(page, 'card-printings');
  await app.restart();
  await openPrinting(app, 'Delver of Secrets');
  await app.getButton('Flip card').click();
  await captureState(page, 'card-flipped');
  await app.getText('Pauper').scrollIntoViewIfNeeded();
  await captureState(page, 'card-two-faces');
  await app.restart();
  await app.setOnline(false);
  await openPrinting(app, 'Our Market');
  await captureScreen(page, 'card-offline-long-name');
});

test('card loading and error', async ({ app, page }) => {
  await app.start();
  await searchCatalogue(app, 'sol ring');
  const result = app.getButton(/^Sol Ring/).first();
  await result.waitFor();
  await app.setSqlFault({ pattern: 'back_image_url', mode: 'hang' });
  await result.click();
  await captureState(page, 'card-loading');
  await app.setSqlFault({ pattern: 'legalities', mode: 'fail' });
  await captureState(page, 'card-error');
});
