import { expect, test } from '../support/fixtures';
import { DOWNLOAD_URL_PATTERN, ScannerPage } from '../support/ScannerPage';
import { captureScreen, captureState } from '../support/screenshots';

test('scanning', async ({ app, page }) => {
  const scanner = new ScannerPage(app);
  await app.start('lived-in');
  await scanner.open();
  await captureState(page, 'scanner-searching');
  await expect(app.getText('Not recognised, hold steady or search')).toBeVisible();
  await captureScreen(page, 'scanner-not-recognised');
  await scanner.scanCard({ name: 'Our Market Research' });
  await captureScreen(page, 'scanner-long-name');
  await scanner.scanCard({ name: 'Birds of Paradise', isFooterHidden: true });
  await captureState(page, 'scanner-check-printing');
  await scanner.scanCard({ name: 'Rhystic Study', setCode: 'wot' });
  await scanner.scanCard({ name: 'Lightning Bolt', setCode: '2x2' });
  await captureScreen(page, 'scanner');

  await scanner.pressInToast('Printing');
  await expect(page.getByRole('radio', { name: /M11/ })).toBeVisible();
  await captureState(page, 'scanner-printing-picker');
  await scanner.closeSheet();
  await scanner.getTray().click();
  await expect(scanner.getReviewItem('Check printing')).toBeVisible();
  await captureScreen(page, 'scanner-review');
  await scanner.closeSheet();
  await app.getButton('Set lock: Any set').click();
  await expect(page.getByRole('radio', { name: /Any set/ })).toBeVisible();
  await captureState(page, 'scanner-set-lock');
  await scanner.closeSheet();

  await app.getButton('Price check: off').click();
  await app.getButton('Foil off').click();
  await app.getButton('Turn torch on').click();
  await scanner.scanCard({ name: 'Black Lotus' });
  await captureScreen(page, 'scanner-price-check');
});

test('without a catalogue', async ({ app, page }) => {
  const scanner = new ScannerPage(app);
  let releaseDownload = () => {};
  const released = new Promise<void>(resolve => (releaseDownload = resolve));
  await page.route(DOWNLOAD_URL_PATTERN, route => released.then(() => route.abort()));
  await app.submitSignIn(await app.createAccount('empty'));
  await app.openTab('Scanner');
  await expect(app.getText(/^Downloading the card catalogue/)).toBeVisible();
  await captureState(page, 'scanner-downloading');
  releaseDownload();
  await expect(app.getText("Couldn't download the card catalogue")).toBeVisible();
  await captureState(page, 'scanner-download-failed');

  await app.setOnline(false);
  await scanner.queueCard('Sol Ring', 'Artifact', 1);
  await scanner.queueCard('Unreleased Leviathan', 'Creature — Leviathan', 2);
  await app.clearCamera();
  await captureScreen(page, 'scanner-offline');
  await page.unroute(DOWNLOAD_URL_PATTERN);
  await app.setOnline(true);
  await expect(app.getText('Found 1 card you scanned offline')).toBeVisible({ timeout: 60_000 });
  await app.getButton('Review').click();
  await expect(app.getButton('Add Sol Ring')).toBeVisible();
  await captureScreen(page, 'scanner-saved-for-later');
});

test('without a camera', async ({ app, page }) => {
  await app.updateSettings({ cameraPermission: 'denied' });
  await app.start();
  await app.openTab('Scanner');
  await expect(app.getButton('Open settings')).toBeVisible();
  await captureScreen(page, 'scanner-denied');
  await page.evaluate(() => window.preview.failCamera());
  await app.getButton('Open settings').click();
  await expect(app.getText('The scanner stopped')).toBeVisible();
  await captureState(page, 'scanner-camera-error');
  await new ScannerPage(app).getTray().click();
  await expect(app.getText('Nothing scanned yet')).toBeVisible();
  await captureState(page, 'scanner-review-empty');
});
