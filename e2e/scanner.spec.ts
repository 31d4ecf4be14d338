import { buildCardFrame } from '../dev/fakes/buildCardFrame';
import { expectAccessible } from './support/accessibility';
import { getField } from './support/account';
import { AccountSeeder } from './support/AccountSeeder';
import { CollectionPage } from './support/CollectionPage';
import { expect, test } from './support/fixtures';
import { DOWNLOAD_URL_PATTERN, openScanner, ScannerPage } from './support/ScannerPage';

const BOLT = { name: 'Lightning Bolt', setCode: '2x2', collectorNumber: '117' };
const NOT_RECOGNISED = 'Not recognised, hold steady or search';

test('acceptance 2: a scanned card shows its name and price and joins the collection', async ({
  app,
  page,
}) => {
  const { scanner, collection } = await openScanner(app);

  await app.showCard(BOLT);
  await app.waitForFrames(30);

  await expect(scanner.getToast()).toContainText('Lightning Bolt');
  await expect(scanner.getToast()).toContainText('$1.42');
  await expect(scanner.getToast()).toContainText('New');
  await expect(app.getText(NOT_RECOGNISED)).toBeHidden();
  await expectAccessible(page);
  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(
    'Lightning Bolt, 2X2 #117, Near mint, 1 copy, $1.42',
  );
  await expect(collection.getTotal()).toHaveText('$1.42');
});

test('on a short phone, the toast opens the list that has the corrections', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { scanner } = await openScanner(app);
  await scanner.scanCard(BOLT);
  await expectAccessible(page);

  await scanner.pressInToast(/Lightning Bolt/);

  await expect(
    scanner.getReviewItem('Lightning Bolt').getByRole('button', { name: 'Printing' }),
  ).toBeVisible();
});

test('acceptance 3: Undo removes the entry that the scan added', async ({ app }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard(BOLT);

  await scanner.pressInToast('Undo');
  await app.showCard(BOLT);
  await app.waitForFrames(10);

  await expect(scanner.getToast()).toBeHidden();
  await app.openTab('Collection');
  await expect(app.getButton('Scan your first card')).toBeVisible();
  await expect(collection.getRows()).toHaveCount(0);
});

test('acceptance 4: scanning an owned card again doubles its row', async ({ app }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard(BOLT);

  await scanner.scanCard(BOLT);

  await expect(scanner.getToast()).toContainText('You own 2');
  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(
    'Lightning Bolt, 2X2 #117, Near mint, 2 copies, $2.84',
  );
});

test('acceptance 5: a denied camera shows the explanation, the settings button and search', async ({
  app,
  page,
}) => {
  await app.updateSettings({ cameraPermission: 'denied' });
  await app.start();

  await app.openTab('Scanner');

  await expect(app.getText('Allow the camera to scan cards')).toBeVisible();
  await expect(app.getButton('Open settings')).toBeVisible();
  await expectAccessible(page);
  await app.getButton('Search by name').click();
  await expect(page.getByRole('searchbox', { name: 'Search all cards' })).toBeVisible();
});

test('allowing the camera in the settings starts it', async ({ app, page }) => {
  await app.updateSettings({ cameraPermission: 'denied' });
  await app.start();
  await app.openTab('Scanner');

  await app.getButton('Open settings').click();

  await expect(page.getByTestId('camera-active')).toBeVisible();
});

test('a second device receives the scanned card', async ({ app, openSecondDevice }) => {
  const { account, scanner } = await openScanner(app);
  const secondApp = await openSecondDevice();
  await secondApp.signIn(account);

  await scanner.scanCard(BOLT);

  await expect(new CollectionPage(secondApp).getRow('Lightning Bolt')).toContainText('$1.42');
});

test('the picker replaces a guessed printing', async ({ app }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard({ name: 'Lightning Bolt', isFooterHidden: true });
  await expect(scanner.getToast()).toContainText('Check printing');

  await scanner.pressInToast('Printing');
  await scanner.chooseOption(/M11 #149/);
  await expect(scanner.getToast()).toContainText('$1.65');
  await app.showCard(BOLT);
  await app.waitForFrames(5);

  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(
    'Lightning Bolt, M11 #149, Near mint, 1 copy, $1.65',
  );
});

test('a footer that comes into view corrects the guessed printing', async ({ app }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard({ name: 'Lightning Bolt', isFooterHidden: true });

  await app.showCard({ name: 'Lightning Bolt', setCode: 'sta' });

  await expect(scanner.getToast()).toContainText('$3.15');
  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(
    'Lightning Bolt, STA #42, Near mint, 1 copy, $3.15',
  );
});

test('the toast changes the finish and adds a copy', async ({ app }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard(BOLT);

  await scanner.pressInToast('Finish: Normal');
  await scanner.pressInToast('Add one more');

  await expect(scanner.getTray()).toHaveAccessibleName('Review 2 cards, $4.70');
  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(/Foil, 2 copies, \$4\.70/);
});

test('the set lock, foil, condition and location apply to scans and survive a restart', async ({
  app,
}) => {
  const { scanner, collection } = await openScanner(app);
  await app.getButton('Set lock: Any set').click();
  await app.page.getByRole('searchbox', { name: 'Set name or code' }).fill('m11');
  await scanner.chooseOption(/Magic 2011/);
  await app.getButton('Foil off').click();
  await app.getButton('Condition: Near mint').click();
  await scanner.chooseOption('Lightly played');
  await app.getButton('Scan into: No location').click();
  await app.getButton('New location').click();
  await getField(app, 'Name').fill('Red box');
  await app.getButton('Create location').click();
  await expect(app.getButton('Scan into: Red box')).toBeVisible();

  await app.restart();
  await scanner.open();
  await scanner.scanCard({ name: 'Lightning Bolt', isFooterHidden: true });

  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(
    'Lightning Bolt, M11 #149, Lightly played, Foil, Red box, 1 copy, $6.20',
  );
});

test('the tray survives a restart and still offers Undo', async ({ app, page }) => {
  const { scanner, collection } = await openScanner(app);
  await scanner.scanCard({ name: 'Opt', isFooterHidden: true });
  await scanner.scanCard(BOLT);

  await app.restart();
  await scanner.open();
  await scanner.getTray().click();
  await expect(page.getByTestId('scan-item')).toContainText(['Check printing', 'Lightning Bolt']);
  await expectAccessible(page);
  await scanner.getReviewItem('Opt').getByRole('button', { name: 'Undo' }).click();
  await scanner.closeSheet();

  await app.getButton('Done').click();
  await expect(collection.getRows()).toHaveAccessibleName(/^Lightning Bolt/);
});

test('a price check totals cards without adding them', async ({ app }) => {
  const { scanner } = await openScanner(app);
  await app.getButton('Price check: off').click();

  await scanner.scanCard(BOLT);
  await scanner.scanCard({ name: 'Sheoldred, the Apocalypse' });

  await expect(scanner.getTray()).toHaveAccessibleName('Review 2 cards, $75.52');
  await app.getButton('Clear').click();
  await expect(scanner.getTray()).toHaveAccessibleName('Review 0 cards, $0.00');
  await app.openTab('Collection');
  await expect(app.getButton('Scan your first card')).toBeVisible();
});

test('the toast says that a card is on the wanted list', async ({ app }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.addWantedItem('Lightning Bolt', 1);
  await app.signIn(seeder.account);
  const scanner = new ScannerPage(app);
  await scanner.open();

  await scanner.scanCard(BOLT);

  await expect(scanner.getToast()).toContainText('On your wanted list');
});

test('a valuable card gives the stronger haptic feedback', async ({ app }) => {
  const { scanner } = await openScanner(app);

  await scanner.scanCard(BOLT);
  await scanner.scanCard({ name: 'Sheoldred, the Apocalypse' });

  expect((await app.getDeviceLog()).haptics).toEqual(['light', 'strong']);
});

test('the camera and the wake lock stop when the tab is left', async ({ app, page }) => {
  await openScanner(app);
  expect((await app.getDeviceLog()).isKeptAwake).toBe(true);

  await app.openTab('Collection');

  await expect(page.getByTestId('camera-stopped')).toBeAttached();
  expect((await app.getDeviceLog()).isKeptAwake).toBe(false);
});

test('text without a match shows the hint and is not queued while online', async ({ app }) => {
  await openScanner(app);

  await app.showFrames([buildCardFrame({ title: 'Unreleased Leviathan', typeLine: 'Creature' })]);
  await app.waitForFrames(40);

  await expect(app.getText(NOT_RECOGNISED)).toBeVisible();
  await expect(app.getButton('Review')).toBeHidden();
});

test('a camera error can be retried', async ({ app, page }) => {
  const { scanner } = await openScanner(app);
  await page.evaluate(() => window.preview.failCamera());
  await expect(app.getText('The scanner stopped')).toBeVisible();

  await app.clearCamera();
  await app.getButton('Retry').click();

  await scanner.scanCard(BOLT);
});

test('text that is read offline is retried on reconnect and added only after review', async ({
  app,
  page,
}) => {
  const scanner = new ScannerPage(app);
  await page.route(DOWNLOAD_URL_PATTERN, route => route.abort());
  await app.submitSignIn(await app.createAccount('empty'));
  await app.openTab('Scanner');
  await app.setOnline(false);
  await scanner.queueCard('Sheoldred, the Apocalypse', 'Legendary Creature — Phyrexian Praetor', 1);
  await scanner.queueCard('Unreleased Leviathan', 'Creature — Leviathan', 2);
  await app.clearCamera();

  await page.unroute(DOWNLOAD_URL_PATTERN);
  await app.setOnline(true);
  await expect(app.getText('Found 1 card you scanned offline')).toBeVisible({ timeout: 60_000 });
  await expect(scanner.getTray()).toHaveAccessibleName('Review 0 cards, $0.00');
  await app.getButton('Review').click();
  await expect(app.getText('No card matches this text.')).toBeVisible();
  await app.getButton('Add Sheoldred, the Apocalypse').click();
  await app.getButton('Discard Unreleased Leviathan').click();

  await expect(app.getText('All reviewed')).toBeVisible();
  await scanner.closeSheet();
  await expect(scanner.getTray()).toHaveAccessibleName('Review 1 card, $74.10');
});
