import { expectAccessible } from './support/accessibility';
import type { AppDriver } from './support/AppDriver';
import { searchCatalogue } from './support/cards';
import { expect, test } from './support/fixtures';
import { scanIntoTrade, searchIntoTrade } from './support/trade';

async function expectOnlyOwnedCard(app: AppDriver, name: string) {
  await app.goBack();
  await expect(app.getButton(/^(Sheoldred|Rhystic Study)/)).toContainText([name]);
  await expect(app.getButton(/^(Sheoldred|Rhystic Study)/)).toHaveCount(1);
}

test('a trade is completed and undone while offline', async ({ app, page }) => {
  await app.start();
  await app.setOnline(false);
  await searchCatalogue(app, 'sheoldred');
  await app.getButton(/^Add Sheoldred/).click();
  await app.goBack();
  await app.openTool('Trade');

  await searchIntoTrade(app, 'give', 'Sheoldred');
  await scanIntoTrade(app, 'get', 'Rhystic Study', 'wot');
  await app.getButton('Done').click();
  await expect(page.getByTestId('trade-balance')).toContainText(
    /\$74\.10.*\$39\.90.*You give \$34\.20 morePrices as of/,
  );
  await app.getButton('Apply to collection').click();
  await expectOnlyOwnedCard(app, 'Rhystic Study');

  await app.restart();
  await app.openTool('Trade');
  await app.getButton('Undo').click();
  await expectOnlyOwnedCard(app, 'Sheoldred');
});

test('the trade screens pass the accessibility check', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTool('Trade');
  await scanIntoTrade(app, 'give', 'Sol Ring');
  await expectAccessible(page);
  await app.getButton('Done').click();
  await expectAccessible(page);
  await page
    .getByTestId('trade-give')
    .getByRole('button', { name: /^Sol Ring/ })
    .click();
  await expectAccessible(page);
});
