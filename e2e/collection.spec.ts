import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import { AccountSeeder } from './support/AccountSeeder';
import { CollectionPage, startWithCards } from './support/CollectionPage';
import { expect, test } from './support/fixtures';

test('acceptance 8: an offline edit persists and syncs within 30 s of reconnecting', async ({
  app,
  openSecondDevice,
}) => {
  const { collection, account } = await startWithCards(app);
  const secondDevice = await openSecondDevice();
  await secondDevice.signIn(account);
  const remoteRow = new CollectionPage(secondDevice).getRow('Sheoldred');

  await app.setOnline(false);
  await expect(app.getText("You're offline. Changes will sync later.")).toBeVisible();
  await collection.getRow('Sheoldred').click();
  await app.getButton('Increase quantity').click();
  await expect(app.page.getByTestId('stepper-value')).toHaveText('3');
  await app.restart();
  await expect(collection.getRow('Sheoldred')).toContainText('3 × $74.10');
  await expect(app.getText(/^as of /)).toBeVisible();
  await expect(remoteRow).toContainText('2 × $74.10');

  await app.setOnline(true);

  await expect(remoteRow).toContainText('3 × $74.10', { timeout: 30_000 });
  await expect(app.getText("You're offline. Changes will sync later.")).toBeHidden();
});

test('a failed ad collapses its slot', async ({ app, page }) => {
  await startWithCards(app);
  const getListHeight = async () => (await page.getByTestId('entry-list').boundingBox())!.height;
  const adHeight = (await page.getByTestId('ad-banner').boundingBox())!.height;
  const listHeight = await getListHeight();

  await app.updateSettings({ isAdFailing: true });

  await expect(page.getByTestId('ad-banner')).toHaveCount(0);
  await expect.poll(getListHeight).toBe(listHeight + adHeight);
});

test('a new device shows no empty state before its first pull', async ({ app, page }) => {
  const account = await app.createAccount('lived-in');
  await page.route('**/sync?*', route => route.abort());

  await app.submitSignIn(account);
  await expect(app.getText("Couldn't get your cards yet")).toBeVisible();
  await expect(app.getText('Your binder is empty')).toBeHidden();

  await page.unroute('**/sync?*');
  await expect(new CollectionPage(app).getRow('Sheoldred')).toBeVisible();
});

test.describe('sorting and filters', () => {
  test('the sort and the layout change the list and survive a restart', async ({ app, page }) => {
    const { collection } = await startWithCards(app);
    const namesByValue = ['Sheoldred, the Apocalypse', 'Ragavan, Nimble Pilferer', 'Opt'];
    await expect.poll(() => collection.listNames()).toEqual(namesByValue);

    await collection.sortBy('Name, A to Z');
    await expect.poll(() => collection.listNames()).toEqual(namesByValue.reverse());
    await app.getButton('Show as grid').click();
    await expect(page.getByTestId('entry-tile')).toHaveCount(3);
    await app.restart();

    await expect(app.getButton('Sort: Name, A to Z')).toBeVisible();
    await expect(page.getByTestId('entry-tile')).toHaveCount(3);
  });

  test('rows are adjacent again after the grid', async ({ app, page }) => {
    const { collection } = await startWithCards(app);
    await app.getButton('Show as grid').click();
    await expect(page.getByTestId('entry-tile')).toHaveCount(3);

    await app.getButton('Show as list').click();

    await expect(async () => {
      const first = (await collection.getRow('Sheoldred').boundingBox())!;
      const last = (await collection.getRow('Opt').boundingBox())!;
      expect(last.y - first.y).toBeLessThan(2.5 * first.height);
    }).toPass({ timeout: 20_000 });
  });

  test('a search narrows the list and shows its totals', async ({ app }) => {
    const { collection } = await startWithCards(app);

    await collection.search('shéoldred');

    await expect(collection.getRows()).toHaveCount(1);
    await expect(collection.getFilteredTotals()).toHaveText('2 cards · $148.20');
    await expect(collection.getTotal()).toHaveText('$190.38');
  });

  test('filters combine, and an empty result offers to clear them', async ({ app }) => {
    const { collection } = await startWithCards(app);

    await collection.applyFilter('Type', 'Creatures');
    await expect(collection.getFilteredTotals()).toHaveText('3 cards · $189.50');
    await collection.applyFilter('Colour', 'Red');
    await expect.poll(() => collection.listNames()).toEqual(['Ragavan, Nimble Pilferer']);
    await collection.applyFilter('Finish', 'Foil');
    await expect(collection.getTotal()).toBeHidden();
    await app.getButton('Show all cards').click();

    await expect(collection.getRows()).toHaveCount(3);
  });

  test('the set filter can be searched', async ({ app }) => {
    await app.start('lived-in');
    const collection = new CollectionPage(app);

    await app.getButton('Set').click();
    await app.getSheet().getByRole('searchbox').fill('ltr');
    await expect(app.getSheet().getByRole('checkbox')).toHaveCount(1);
    await app.getSheet().getByRole('checkbox').click();
    await app.getButton('Done').click();

    await expect.poll(() => collection.listNames()).toEqual(['The One Ring']);
  });

  test('the price filter refuses an inverted range and applies a valid one', async ({
    app,
    page,
  }) => {
    const { collection } = await startWithCards(app);
    await app.getButton('Price').click();
    await page.getByRole('textbox', { name: 'Minimum' }).fill('10');
    await page.getByRole('textbox', { name: 'Maximum' }).fill('5');
    await app.getButton('Apply').click();
    await expect(app.getText('Must not be below the minimum')).toBeVisible();

    await page.getByRole('textbox', { name: 'Maximum' }).fill('41,30');
    await app.getButton('Apply').click();

    await expect.poll(() => collection.listNames()).toEqual(['Ragavan, Nimble Pilferer']);
  });

  test('the filtered cards can be exported', async ({ app, page }) => {
    const { collection } = await startWithCards(app);
    await collection.search('opt');
    await app.getButton('Tools').click();
    await collection.chooseAction('Export filtered cards');

    const pendingDownload = page.waitForEvent('download');
    await app.getButton('Share file').click();

    const csv = await readFile(await (await pendingDownload).path(), 'utf8');
    expect(csv.trim().split('\n')).toEqual([expect.any(String), expect.stringContaining('Opt')]);
  });

  test('scrolling reaches the last page and mounts a bounded number of rows', async ({
    app,
    page,
  }) => {
    const seeder = await AccountSeeder.create(app);
    const printings = [];
    for (const query of ['a', 'e', 'i', 'o', 's', 't', 'm', 'b', 'c', 'r']) {
      printings.push(...(await seeder.searchPrintings(query)));
    }
    expect(new Set(printings.map(printing => printing.cardId)).size).toBeGreaterThan(130);
    await seeder.setOwnedQuantity([...printings, await seeder.findPrinting('Black Lotus')], 1);
    await app.signIn(seeder.account);
    const collection = new CollectionPage(app);
    await collection.sortBy('Value, lowest first');

    await expect(async () => {
      await page.mouse.move(200, 600);
      await page.mouse.wheel(0, 5000);
      await expect(collection.getRow('Black Lotus')).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000 });

    expect(await collection.getRows().count()).toBeLessThan(60);
  });
});

test.describe('multi-select', () => {
  for (const [field, option, expectedText] of [
    ['Condition', 'Lightly played', 'LP'],
    ['Finish', 'Foil', 'Foil'],
    ['Language', 'German', 'DE'],
  ] as const) {
    test(`${field} changes the selected rows, with Undo`, async ({ app }) => {
      const { collection } = await startWithCards(app);
      const changedRows = collection.getRows().filter({ hasText: new RegExp(expectedText) });
      await collection.longPressRow('Sheoldred');
      await collection.getRow('Opt').click();
      await expect(app.getText('2 selected')).toBeVisible();

      await app.getButton('Edit').click();
      await collection.chooseAction(field);
      await expect(app.getSheet()).toContainText('every copy in the 2 selected rows');
      await collection.chooseOption(option);
      await expect(app.getSnackbar()).toContainText(`Changed 6 cards to ${option}`);
      await expect(changedRows).toHaveCount(2);

      await app.getButton('Undo').click();
      await expect(changedRows).toHaveCount(0);
      await expect(collection.getTotal()).toHaveText('$190.38');
    });
  }

  test('"Select all" and Delete affect only the filtered rows, with Undo', async ({ app }) => {
    const { collection } = await startWithCards(app);
    await collection.applyFilter('Rarity', 'Mythic');
    await app.getButton('Tools').click();
    await collection.chooseAction('Select cards');

    await app.getButton('Select all').click();
    await app.getButton('Delete').click();
    await expect(app.getConfirmation()).toContainText('Delete 3 cards?');
    await app.getConfirmation().getByRole('button', { name: 'Delete' }).click();
    await expect(collection.getTotal()).toHaveText('$0.88');

    await app.getButton('Undo').click();
    await expect(collection.getTotal()).toHaveText('$190.38');
  });

  test('a single row with several copies asks how many to change', async ({ app }) => {
    const { collection } = await startWithCards(app);
    await collection.longPressRow('Opt');

    await app.getButton('Edit').click();
    await collection.chooseAction('Condition');
    await collection.chooseOption('Lightly played');
    await app.getButton('Change 1 copy').click();

    await expect(collection.getRow('Opt').filter({ hasText: 'LP' })).toContainText('1 copy');
    await expect(collection.getRow('Opt').filter({ hasText: 'NM' })).toContainText('3 × $0.22');
  });

  test('Move can create the location', async ({ app, page }) => {
    const { collection } = await startWithCards(app);
    await collection.longPressRow('Ragavan');

    await app.getButton('Move').click();
    await collection.chooseAction('New location');
    await page.getByRole('textbox', { name: 'Name' }).fill('Blue box');
    await app.getButton('Create location').click();

    await expect(collection.getRow('Ragavan')).toContainText('Blue box');
    await app.getButton('Undo').click();
    await expect(collection.getRow('Ragavan')).not.toContainText('Blue box');
  });

  test('Add to deck adds every selected copy', async ({ app }) => {
    const { collection } = await startWithCards(app);
    await collection.longPressRow('Opt');
    await collection.getRow('Ragavan').click();

    await app.getButton('Add to deck').click();
    await app.getSheet().getByRole('textbox').fill('Tempo');
    await app.getButton('Create deck and add').click();

    await expect(app.getSnackbar()).toContainText('Added 5 cards to Tempo');
  });
});

test('the list, the grid, selection and a filter sheet are accessible', async ({ app, page }) => {
  await app.start('lived-in');
  const collection = new CollectionPage(app);
  await expect(collection.getRow('Sheoldred')).toBeVisible();
  await expectAccessible(page);

  await collection.longPressRow('Sheoldred');
  await app.getButton('Show as grid').click();
  await expect(page.getByTestId('entry-tile').first()).toBeVisible();
  await expectAccessible(page);

  await app.getButton('Colour').click();
  await expect(app.getButton('Done')).toBeInViewport();
  await expectAccessible(page);
});
