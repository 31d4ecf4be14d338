import { enableSharing, getSharingSwitch, openShare } from './support/account';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('acceptance 9: a shared link shows a read-only binder with the total value', async ({
  app,
  openSecondDevice,
}) => {
  const account = await app.start('lived-in');
  const total = await app
    .getText(/^\$[1-9][\d,]*\.\d\d$/)
    .first()
    .innerText();
  await openShare(app);

  const url = await enableSharing(app);
  const { page: visitorPage } = await openSecondDevice();
  await visitorPage.goto(url);

  await expect(visitorPage.getByRole('region', { name: 'Total value' })).toContainText(total);
  await expect(visitorPage.getByRole('list', { name: 'Cards' })).toBeVisible();
  await expect(visitorPage.locator('form[method="post"]')).toHaveCount(0);
  expect(await visitorPage.content()).not.toContain(account.email);
});

test('acceptance 10: a revoked link says that the binder is no longer shared', async ({
  app,
  openSecondDevice,
}) => {
  await app.start('lived-in');
  await openShare(app);
  const { page: visitorPage } = await openSecondDevice();
  await visitorPage.goto(await enableSharing(app));

  await getSharingSwitch(app).click();
  await expect(getSharingSwitch(app)).not.toBeChecked();
  await visitorPage.reload();

  await expect(visitorPage.getByText('This binder is no longer shared')).toBeVisible();
});

test('sharing again creates a different link', async ({ app }) => {
  await app.start();
  await openShare(app);
  const firstUrl = await enableSharing(app);

  await getSharingSwitch(app).click();
  await expect(getSharingSwitch(app)).not.toBeChecked();

  expect(await enableSharing(app)).not.toBe(firstUrl);
});

test('the link reaches the clipboard and the share sheet', async ({ app }) => {
  await app.start();
  await openShare(app);
  const url = await enableSharing(app);

  await app.getButton('Copy link').click();
  await app.getButton('Share link').click();

  expect(await app.getDeviceLog()).toMatchObject({ copiedTexts: [url], sharedUrls: [url] });
});

test('offline after a restart, the link is shown and cannot be changed', async ({ app }) => {
  await app.start();
  await openShare(app);
  const url = await enableSharing(app);

  await app.setOnline(false);
  await app.restart();
  await openShare(app);

  await expect(app.getText(url)).toBeVisible();
  await expect(getSharingSwitch(app)).toBeDisabled();
});

test('the switch stays on when revocation fails', async ({ app, page }) => {
  await app.start();
  await openShare(app);
  await enableSharing(app);
  await page.route('**/share', route =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );

  await getSharingSwitch(app).click();

  await expect(app.getSnackbar()).toContainText("Can't reach Ninepocket");
  await expect(getSharingSwitch(app)).toBeChecked();
});

test('the link is shown when only the response to enabling was lost', async ({ app, page }) => {
  await app.start();
  await openShare(app);
  await page.route('**/share', async route => {
    const response = await route.fetch();
    await (route.request().method() === 'POST' ? route.abort() : route.fulfill({ response }));
  });

  await enableSharing(app);

  await expect(getSharingSwitch(app)).toBeChecked();
});

test('the share screen is accessible', async ({ app, page }) => {
  await app.start();
  await openShare(app);
  await enableSharing(app);

  await expectAccessible(page);
});
