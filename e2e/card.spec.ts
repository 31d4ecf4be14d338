import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/AppDriver';
import { openPrinting } from './support/cards';
import { expect, test } from './support/fixtures';

async function openOwnedBolt(app: AppDriver, quantity: number) {
  await app.start();
  await openPrinting(app, 'Lightning Bolt', '2X2 #117');
  await app.getButton('Add to collection').click();
  await app.getButton('Increase quantity').waitFor();
  for (let count = 1; count < quantity; count++) {
    await app.getButton('Increase quantity').click();
  }
  await expect(app.page.getByTestId('stepper-value')).toHaveText(String(quantity));
}

test('stepping the quantity to 0 asks before deleting, and Undo restores the entry', async ({
  app,
}) => {
  await openOwnedBolt(app, 1);

  await app.getButton('Decrease quantity').click();
  await app.getConfirmation().getByRole('button', { name: 'Delete' }).click();
  await expect(app.getText('Not in your collection')).toBeVisible();
  await app.getButton('Undo').click();

  await expect(app.getText('1 copy · $1.42')).toBeVisible();
});

test('changing the finish of several copies asks how many', async ({ app, page }) => {
  await openOwnedBolt(app, 3);

  await page.getByRole('radio', { name: 'Foil', exact: true }).click();
  await app.getButton('Change 1 copy').click();

  await expect(page.getByTestId('entry-list').getByRole('button')).toContainText([
    /\$2\.842 copies/,
    /Foil\$2\.351 copy/,
  ]);
});

test('changing the printing moves the copy to its price', async ({ app, page }) => {
  await openOwnedBolt(app, 1);

  await app.getButton(/^Printing:/).click();
  await page.getByRole('radio', { name: /M11 #149/ }).click();

  await expect(app.getText('1 copy · $1.65')).toBeVisible();
});

test('a purchase price and a note are saved', async ({ app, page }) => {
  await openOwnedBolt(app, 1);

  await app.getButton('Note: Add').click();
  await page.getByRole('textbox', { name: /^Price paid/ }).fill('0,75');
  await page.getByRole('textbox', { name: 'Note' }).fill('Signed');
  await app.getButton('Save').click();

  await expect(app.getButton('Purchase price: $0.75')).toBeVisible();
  await expect(app.getButton('Note: Signed')).toBeVisible();
});

test('a double-faced card can be flipped', async ({ app }) => {
  await app.start();
  await openPrinting(app, 'Delver of Secrets');

  await app.getButton('Flip card').click();

  await expect(app.getButton('Enlarge picture of Insectile Aberration')).toBeVisible();
});

test('Card Detail and its sheets pass the accessibility check', async ({ app, page }) => {
  await openOwnedBolt(app, 2);
  await expectAccessible(page);

  for (const name of [/^Printing:/, /^Note:/, /^Language:/]) {
    await app.getButton(name).click();
    await expectAccessible(page);
    await app.getButton('Close').click();
  }
});
