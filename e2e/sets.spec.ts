import { expectAccessible } from './support/accessibility';
import { AccountSeeder } from './support/AccountSeeder';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** Signs in to an account that owns two copies each of 10 printings of Bloomburrow, and opens Sets. */
async function openSets(app: AppDriver) {
  const seeder = await AccountSeeder.create(app);
  const printings = await seeder.searchPrintings('Badger');
  await seeder.setOwnedQuantity(printings.slice(0, 10), 2);
  await app.signIn(seeder.account);
  await app.openTab('Sets');
}

async function openSet(app: AppDriver) {
  await openSets(app);
  await app.getButton(/^Bloomburrow/).click();
}

function getFirstMissingTile(app: AppDriver) {
  return app.getButton(/, missing$/).first();
}

test('acceptance 7: 10 printings of a 250-card set are 4%', async ({ app }) => {
  await openSets(app);

  await expect(app.getButton('Bloomburrow, 10 of 250 printings, 4%')).toContainText('4%');
});

test('the search finds a set by its code', async ({ app, page }) => {
  await openSets(app);

  await page.getByRole('searchbox', { name: 'Search sets' }).fill('lea');

  await expect(app.getButton(/^Limited Edition Alpha/)).toBeVisible();
  await expect(app.getButton(/^Bloomburrow/)).toBeHidden();
});

test('a search without results offers to show all sets', async ({ app, page }) => {
  await openSets(app);
  await page.getByRole('searchbox', { name: 'Search sets' }).fill('zzz');

  await app.getButton('Show all sets').click();

  await expect(app.getButton(/^Bloomburrow/)).toBeVisible();
});

test('a tap on a missing printing adds it to the wanted list', async ({ app }) => {
  await openSet(app);

  await getFirstMissingTile(app).click();

  await expect(app.getButton(/on your wanted list$/)).toHaveCount(1);
  await app.openTab('Wanted');
  await expect(app.getButton(/Want 1 · Own 0/)).toContainText('BLB #');
});

test('a set stays open while another tab is shown', async ({ app }) => {
  await openSet(app);

  await app.openTab('Wanted');
  await app.openTab('Sets');

  await expect(app.getButton('Search this set')).toBeVisible();
});

test('Undo removes a printing that a tap added to the wanted list', async ({ app }) => {
  await openSet(app);
  await getFirstMissingTile(app).click();
  await expect(app.getButton(/on your wanted list$/)).toHaveCount(1);

  await app.getButton('Undo').click();

  await expect(app.getButton(/on your wanted list$/)).toHaveCount(0);
});

test('a long press opens Card Detail', async ({ app }) => {
  await openSet(app);

  await getFirstMissingTile(app).click({ delay: 1000 });

  await expect(app.getButton('Add to deck')).toBeVisible();
});

test('the Owned filter shows only owned printings', async ({ app }) => {
  await openSet(app);

  await app.getButton('Owned').click();

  await expect(app.getButton(/, 2 owned$/)).toHaveCount(10);
  await expect(app.getButton(/, missing$/)).toHaveCount(0);
});

test('the grid mounts a bounded number of tiles', async ({ app }) => {
  await openSet(app);
  const tiles = app.getButton(/, (missing|2 owned)$/);

  await expect(tiles.first()).toBeVisible();

  expect(await tiles.count()).toBeLessThan(45);
});

test('the set screens are accessible', async ({ app, page }) => {
  await openSets(app);
  await expect(app.getButton(/^Bloomburrow/)).toBeVisible();
  await expectAccessible(page);

  await app.getButton(/^Bloomburrow/).click();
  await expect(app.getText('10 of 250 printings')).toBeVisible();
  await expectAccessible(page);
});
