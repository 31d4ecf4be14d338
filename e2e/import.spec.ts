import { AccountSeeder } from './support/AccountSeeder';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  MIXED_COLLECTION,
  MIXED_DECKLIST,
  openCollectionImport,
  openDeckImport,
  shareFile,
} from './support/importSteps';

const BOLTS = 'Count,Name,Edition,Collector Number,Foil\n4,Lightning Bolt,m11,149,';

test.describe('collection import', () => {
  test.beforeEach(async ({ app }) => {
    await app.start();
    await openCollectionImport(app);
  });

  test('works offline and reaches the collection', async ({ app }) => {
    await app.setOnline(false);
    await chooseFile(app, 'bolts.csv', BOLTS);
    await expect(app.getText('Worth $6.60')).toBeVisible();

    await app.getButton('Import 4 cards').click();
    await app.getButton('View collection').click();

    await expect(app.getButton(/^Lightning Bolt/)).toContainText('$6.60');
  });

  test('a problem row is fixed through a search, and the other is skipped', async ({
    app,
    page,
  }) => {
    await chooseFile(app, 'manabox.csv', MIXED_COLLECTION);

    await app.getButton(/^Counterspel/).click();
    await app.getButton('Find the card').click();
    await app
      .getSheet()
      .getByRole('button', { name: /Counterspell/ })
      .click();
    await page.getByRole('radio', { name: /MH2 #267/ }).click();
    await app.getButton('Include this row').click();
    await app.getButton('Import 11 cards').click();
    await expect(app.getConfirmation()).toContainText('Skip 1 problem row?');
    await app.getButton('Skip and import').click();

    await expect(app.getText('11 cards imported')).toBeVisible();
  });

  test('a repeated file is noticed', async ({ app }) => {
    await chooseFile(app, 'bolts.csv', BOLTS);
    await app.getButton('Import 4 cards').click();
    await app.getButton('Import another file').click();

    await chooseFile(app, 'renamed.csv', BOLTS.replaceAll(',', ';'));

    await expect(app.getText(/You already imported these cards \(bolts\.csv/)).toBeVisible();
  });

  test('an import is undone after a restart', async ({ app }) => {
    await chooseFile(app, 'bolts.csv', BOLTS);
    await app.getButton('Import 4 cards').click();
    await expect(app.getText('4 cards imported')).toBeVisible();
    await app.restart();

    await openCollectionImport(app);
    await app.getButton('Undo bolts.csv').click();
    await app.getButton('Remove the cards').click();
    await expect(app.getSnackbar()).toContainText('Import undone');
    await app.goBack();
    await app.goBack();

    await expect(app.getButton('Scan your first card')).toBeVisible();
  });

  test('a failed write keeps the preview for another attempt', async ({ app }) => {
    await chooseFile(app, 'bolts.csv', BOLTS);
    await app.setSqlFault({ pattern: 'into "?entries', mode: 'fail' });
    await app.getButton('Import 4 cards').click();
    await expect(app.getText(/^Nothing was imported/)).toBeVisible();

    await app.setSqlFault(null);
    await app.getButton('Import 4 cards').click();

    await expect(app.getText('4 cards imported')).toBeVisible();
  });

  test('a cancelled import adds nothing', async ({ app }) => {
    await chooseFile(app, 'bolts.csv', BOLTS);
    await app.setSqlFault({ pattern: 'into "?entries', mode: 'hang' });
    await app.getButton('Import 4 cards').click();
    await app.getButton('Cancel').click();
    await app.setSqlFault(null);
    await expect(app.getButton('Import 4 cards')).toBeVisible();

    await app.goBack();
    await app.goBack();

    await expect(app.getButton('Scan your first card')).toBeVisible();
  });

  test('an unreadable file names the cause', async ({ app }) => {
    await chooseFile(app, 'cards.csv', 'Count,Name,Count\n1,Opt,2');

    await expect(app.getText(/Two columns are called “Count”/)).toBeVisible();
  });

  test('the answer about an ambiguous date reaches the export', async ({ app }) => {
    await chooseFile(app, 'sheet.csv', 'Name;Set;Qty;Added\nOpt;ELD;2;01/02/2024 12:00 UTC');
    await app.getButton('February 1, 2024').click();
    await app.getButton('Import 2 cards').click();
    await expect(app.getText('2 cards imported')).toBeVisible();
    await app.goBack();

    await app.getButton(/^Export/).click();

    expect(await shareFile(app)).toMatch(/\n2,Opt,eld,.*,2024-02-01T12:00:00.000Z,/);
  });
});

test.describe('deck import', () => {
  test.beforeEach(async ({ app }) => {
    await app.start();
    await openDeckImport(app);
  });

  test('a pasted list becomes a deck without its maybeboard', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Decklist' }).fill(MIXED_DECKLIST);
    await app.getButton('Preview').click();
    await expect(app.getText('5 cards')).toBeVisible();
    await page.getByRole('radio', { name: 'Set aside, 1 row' }).click();
    await expect(app.getText('In the maybeboard.')).toBeVisible();

    await app.getButton('Continue').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Monkey business');
    await app.getButton('Create deck').click();

    await expect(page.getByRole('heading', { name: 'Monkey business' })).toBeVisible();
  });

  test('a file gives the deck its name', async ({ app, page }) => {
    await chooseFile(app, 'Burn.txt', '4 Lightning Bolt\n\n2 Shock');
    await app.getButton('Continue').click();

    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Burn');
  });

  test('leaving asks before a pasted list is lost', async ({ app, page }) => {
    await page.getByRole('textbox', { name: 'Decklist' }).fill('4 Opt');

    await app.goBack();

    await expect(app.getConfirmation()).toContainText('Discard');
  });
});

test('the wanted list is shared as text', async ({ app }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.addWantedItem('Opt', 4);
  await app.signIn(seeder.account);
  await app.openTab('Wanted');

  await app.getButton('Export wanted list').click();

  expect(await shareFile(app)).toBe('4 Opt\n');
});

test('the collection import screens pass the accessibility check', async ({ app, page }) => {
  await app.start();
  await openCollectionImport(app);
  await expectAccessible(page);
  await chooseFile(app, 'manabox.csv', MIXED_COLLECTION);
  await app.getButton(/^Counterspel/).waitFor();
  await expectAccessible(page);
  await app.getButton(/^Counterspel/).click();
  await expectAccessible(page);
  await app.getButton('Close').click();
  await app.getButton(/^Import \d+ cards/).click();
  await app.getButton('Skip and import').click();
  await app.getButton('View collection').waitFor();
  await expectAccessible(page);
});

test('the deck import and export screens pass the accessibility check', async ({ app, page }) => {
  await app.start();
  await openDeckImport(app);
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Decklist' }).fill(MIXED_DECKLIST);
  await app.getButton('Preview').click();
  await app.getButton('Continue').waitFor();
  await expectAccessible(page);
  await app.getButton('Continue').click();
  await expectAccessible(page);
  await app.getButton('Create deck').click();
  await app.getButton('Export deck').click();
  await expectAccessible(page);
});
