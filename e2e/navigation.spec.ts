import { expect, test } from './support/fixtures';

test('a restart keeps the user signed in', async ({ app, page }) => {
  await app.start();

  await app.restart();

  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

test('each tab opens its screen', async ({ app, page }) => {
  await app.start();

  for (const name of ['Decks', 'Sets', 'Wanted', 'Collection'] as const) {
    await app.openTab(name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});
