import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  MIXED_COLLECTION,
  MIXED_DECKLIST,
  openCollectionImport,
  openDeckImport,
} from '../support/importSteps';
import { captureScreen, captureState } from '../support/screenshots';

test('collection import', async ({ app, page }) => {
  await app.start();
  await openCollectionImport(app);
  await captureScreen(page, 'import-start');

  await chooseFile(app, 'cards.csv', 'Count,Name\n1,"Opt\n1,Shock');
  await expect(app.getText(/quotation mark/)).toBeVisible();
  await captureState(page, 'import-unreadable');

  await chooseFile(app, 'ManaBox_Collection.csv', MIXED_COLLECTION);
  await expect(app.getText('Card not found.')).toBeVisible();
  await captureScreen(page, 'import-problems');

  await app.getButton(/^Counterspel/).click();
  await captureState(page, 'import-row-not-found');
  await app.getButton('Find the card').click();
  await captureState(page, 'import-row-search');
  await app
    .getSheet()
    .getByRole('button', { name: /Counterspell/ })
    .click();
  await page.getByRole('radio', { name: /MH2 #267/ }).click();
  await captureScreen(page, 'import-row-editor');
  await app.getButton('Include this row').click();

  await page.getByRole('radio', { name: /^Ready/ }).click();
  await captureScreen(page, 'import-ready');
  await page.getByRole('radio', { name: /^Set aside/ }).click();
  await captureState(page, 'import-set-aside');

  await app.setSqlFault({ pattern: 'into "?entries', mode: 'hang' });
  await app.getButton('Import 11 cards').click();
  await app.getButton('Skip and import').click();
  await captureState(page, 'import-progress');
  await app.setSqlFault(null);
  await expect(app.getText('11 cards imported')).toBeVisible();
  await captureScreen(page, 'import-result');

  await app.getButton('Import another file').click();
  await captureScreen(page, 'import-history');
  await chooseFile(app, 'ManaBox_Collection (1).csv', MIXED_COLLECTION);
  await expect(app.getText(/already imported/)).toBeVisible();
  await captureState(page, 'import-repeated');
  await app.goBack();

  await app.getButton(/^Import from another app/).click();
  await chooseFile(app, 'sheet.csv', 'Name,Qty,Added\nBlack Lotus,9999,01/02/2024');
  await expect(app.getText('One question first')).toBeVisible();
  await captureScreen(page, 'import-question');
  await app.getButton('February 1, 2024').click();
  await expect(app.getButton('Import 9,999 cards')).toBeVisible();
  await captureScreen(page, 'import-long-content');
  await app.goBack();

  await app.getButton(/^Export/).click();
  await captureScreen(page, 'export-collection');
});

test('deck import', async ({ app, page }) => {
  await app.start();
  await openDeckImport(app);
  await captureScreen(page, 'import-deck-start');

  await page.getByRole('textbox', { name: 'Decklist' }).fill(MIXED_DECKLIST);
  await app.getButton('Preview').click();
  await expect(app.getText('5 cards')).toBeVisible();
  await captureScreen(page, 'import-deck-preview');

  await app.getButton('Continue').click();
  await captureState(page, 'import-deck-form');

  await app.getButton('Create deck').click();
  await app.getButton('Export deck').click();
  await captureState(page, 'export-deck');
});

test('wanted list export', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Wanted');
  await app.getButton('Export wanted list').click();
  await expect(app.getButton('Copy text')).toBeInViewport();
  await captureState(page, 'export-wanted');
});

test('import before the catalogue is complete', async ({ app, page }) => {
  await page.route(`${app.apiUrl}/catalogue/**`, route => route.abort());
  const { email, password } = await app.createAccount('empty');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await app.getButton('Sign in').click();

  await openCollectionImport(app);
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'import-catalogue-incomplete');
  await app.setOnline(false);
  await captureState(page, 'import-catalogue-offline');
});
