import { expectAccessible } from './support/accessibility';
import { CollectionPage } from './support/CollectionPage';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.start('lived-in');
  await app.openTool('Locations');
});

test('a location opens its cards, whose totals match its row', async ({ app, page }) => {
  const row = page.getByTestId('location-row').filter({ hasText: 'Trade binder' });
  const totals = await row.getByText(/cards · /).innerText();
  await expectAccessible(page);

  await row.getByText('Trade binder').click();

  const collection = new CollectionPage(app);
  await expect(collection.getFilteredTotals()).toHaveText(totals);
  await expect(collection.getRows().filter({ hasNotText: 'Trade binder' })).toHaveCount(0);
});

test('a new location needs an unused name', async ({ app, page }) => {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await app.getButton('New location').click();
  await app.getButton('Create location').click();
  await expect(app.getText('Enter a name for the location.')).toBeVisible();
  await nameField.fill('bulk box');
  await app.getButton('Create location').click();
  await expect(app.getText('You already have a location called “Bulk box”.')).toBeVisible();

  await nameField.fill('Cube');
  await app.getButton('Create location').click();

  await expect(page.getByTestId('location-row').filter({ hasText: 'Cube' })).toContainText(
    '0 cards · $0.00',
  );
});

test("a new name shows on the location's cards", async ({ app, page }) => {
  await app.getButton('Options for Trade binder').click();
  await app.getButton('Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Show binder');
  await app.getButton('Save').click();
  await app.goBack();

  await expect(new CollectionPage(app).getRow('Sheoldred')).toContainText('Show binder');
});

test('deleting a location keeps its cards, and Undo files them again', async ({ app }) => {
  const collection = new CollectionPage(app);
  await app.getButton('Options for Trade binder').click();
  await collection.chooseAction('Delete location');
  await app.goBack();
  await expect(collection.getRow('Sheoldred')).not.toContainText('Trade binder');
  await expect(collection.getRow('Sheoldred')).toContainText('2 × $74.10');

  await app.getButton('Undo').click();

  await expect(collection.getRow('Sheoldred')).toContainText('Trade binder');
});
