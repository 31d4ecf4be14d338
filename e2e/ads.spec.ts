import { expect, test } from './support/fixtures';

const AD_COUNTS_BY_TAB = [
  ['Collection', 1],
  ['Scanner', 0],
  ['Decks', 1],
  ['Wanted', 0],
  ['Sets', 1],
] as const;

test('only the Collection, Decks and Sets lists show an ad', async ({ app, page }) => {
  // Screens of other tabs stay mounted, hidden from assistive technology.
  const ads = page.locator('[data-testid="ad-banner"]:not([aria-hidden="true"] *):visible');
  await app.start();

  for (const [tabName, adCount] of AD_COUNTS_BY_TAB) {
    await app.openTab(tabName);
    await expect(ads).toHaveCount(adCount);
  }
  await app.getButton(/^Bloomburrow/).click();
  await expect(ads).toHaveCount(0);
});
