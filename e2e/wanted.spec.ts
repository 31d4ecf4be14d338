import { expectAccessible } from './support/accessibility';
import { AccountSeeder } from './support/AccountSeeder';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** Signs in to an account that wants two Lightning Bolts, at $1.42 each, and opens Wanted. */
async function openWantedList(app: AppDriver) {
  const seeder = await AccountSeeder.create(app);
  await seeder.addWantedItem('Lightning Bolt', 2);
  await app.signIn(seeder.account);
  await app.openTab('Wanted');
  return { seeder, row: app.getButton(/Lightning Bolt/) };
}

async function saveMaxPrice(app: AppDriver, text: string) {
  await app.page.getByRole('textbox', { name: 'Max price per copy' }).fill(text);
  await app.getButton('Save').click();
}

test('an item is acquired when enough copies are owned, and reopens', async ({ app }) => {
  const { seeder, row } = await openWantedList(app);
  const printing = await seeder.findPrinting('Lightning Bolt');

  await seeder.setOwnedQuantity([printing], 2);
  await expect(row).toContainText('Acquired');

  await seeder.setOwnedQuantity([printing], 1);
  await expect(row).toContainText('Want 2 · Own 1');
  await expect(row).not.toContainText('Acquired');
});

test('a max price at the current price shows the tab badge', async ({ app, page }) => {
  const { row } = await openWantedList(app);
  await row.click();

  await saveMaxPrice(app, '1,42');

  await expect(row).toContainText('Max $1.42');
  await expect(
    page.getByRole('tab', { name: 'Wanted, 1 at or below your max price' }),
  ).toBeVisible();
});

test('closing the form asks before it discards a change', async ({ app }) => {
  const { row } = await openWantedList(app);
  await row.click();
  await app.getButton('Increase copies wanted').click();

  await app.getButton('Close').click();
  await app.getConfirmation().getByRole('button', { name: 'Keep editing' }).click();
  await app.getButton('Save').click();

  await expect(row).toContainText('Want 3');
});

test('an invalid max price shows an error beside the field', async ({ app }) => {
  const { row } = await openWantedList(app);
  await row.click();

  await saveMaxPrice(app, 'cheap');

  await expect(app.getSheet().getByRole('alert')).toBeVisible();
});

test('the quantity and the required printing change the total cost', async ({ app, page }) => {
  const { row } = await openWantedList(app);
  await expect(page.getByTestId('wanted-total')).toHaveText('$2.84');
  await row.click();

  await app.getButton('Increase copies wanted').click();
  await app.getButton('Change printing').click();
  await page.getByRole('radio', { name: /M11 #149/ }).click();
  await app.getButton('Save').click();

  await expect(row).toContainText('M11 #149');
  await expect(page.getByTestId('wanted-total')).toHaveText('$4.95');
});

test('a swipe deletes an item, and Undo restores it', async ({ app, page }) => {
  const { seeder, row } = await openWantedList(app);
  await seeder.addWantedItem('Counterspell', 1);
  await expect(app.getButton(/Counterspell/)).toBeVisible();
  const { x, y, width, height } = (await row.boundingBox())!;

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(app.getText('Still looking · 1')).toBeVisible();

  await app.getButton('Undo').click();
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('an item can be removed without a swipe', async ({ app }) => {
  const { row } = await openWantedList(app);
  await row.click();

  await app.getButton('Remove').click();

  await expect(app.getText('Nothing wanted yet')).toBeVisible();
});

test('the wanted list and its form are accessible', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Wanted');
  const row = app.getButton(/Want 4/);
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await row.click();
  await expect(app.getButton('Save')).toBeVisible();
  await expectAccessible(page);
});
