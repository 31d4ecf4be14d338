import { test, type Page } from '@playwright/test';
import { captureState } from '../support/screenshots';
import { WebsiteDriver } from '../support/WebsiteDriver';

/** A capture waits for every image, and lazy images below the fold would never load. */
async function capturePage(page: Page, name: string) {
  await page.waitForLoadState();
  await page.evaluate(() => [...document.images].forEach(image => (image.loading = 'eager')));
  await captureState(page, `website-${name}`);
}

test('public binder', async ({ page }) => {
  const website = new WebsiteDriver(page);
  await website.openBinder('empty');
  await capturePage(page, 'binder-empty');
  await website.open('/b/unknown');
  await capturePage(page, 'binder-revoked');

  await website.openBinder('lived-in');
  await capturePage(page, 'binder');
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await capturePage(page, 'binder-large-text');
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await capturePage(page, 'binder-large-text-end');
  await page.reload();
  await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
  await capturePage(page, 'binder-end');
  await website.searchBinder('no such card');
  await capturePage(page, 'binder-no-results');

  await page.route('**/dev/card-images/**', route => route.abort());
  await page.setViewportSize({ width: 320, height: 844 });
  await website.searchBinder('the');
  await capturePage(page, 'binder-narrow-without-images');

  await page.unrouteAll();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.getByRole('link', { name: 'Show all' }).click();
  await capturePage(page, 'binder-desktop');
});

test('password reset', async ({ page }) => {
  const website = new WebsiteDriver(page);
  const account = await website.createAccount();
  await website.requestPasswordReset(account);
  await website.openMail(account);
  await capturePage(page, 'reset-mail');
  await page.getByRole('link').click();
  await website.submitNewPassword('a brand new password', 'a different password');
  await capturePage(page, 'reset-form-error');
  await website.submitNewPassword('a brand new password');
  await capturePage(page, 'reset-done');
  await website.open('/reset-password?token=used');
  await capturePage(page, 'link-expired');
});

test('account deletion and privacy', async ({ page }) => {
  const website = new WebsiteDriver(page);
  const account = await website.createAccount();
  await website.open('/privacy');
  await capturePage(page, 'privacy');
  await website.open('/delete-account');
  await capturePage(page, 'deletion-form');
  await website.requestDeletion(account);
  await capturePage(page, 'deletion-requested');
  await website.openMail(account);
  await capturePage(page, 'deletion-mail');
  await page.getByRole('link').click();
  await capturePage(page, 'deletion-confirmation');
});
