import { expect, test } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { WebsiteDriver } from './support/WebsiteDriver';

test('a mailed link resets the password', async ({ page }) => {
  const website = new WebsiteDriver(page);
  const account = await website.createAccount();
  await website.requestPasswordReset(account);
  await website.openMail(account);

  await page.getByRole('link', { name: 'Choose a new password' }).click();
  await expectAccessible(page);
  await website.submitNewPassword('a brand new password');

  await expect(page.getByRole('heading', { name: 'Password changed' })).toBeVisible();
  await expect(await website.logIn({ ...account, password: 'a brand new password' })).toBeOK();
});

test('a mailed link deletes the account without the app', async ({ page }) => {
  const website = new WebsiteDriver(page);
  const account = await website.createAccount();
  await website.requestDeletion(account);
  await website.openMail(account);

  await page.getByRole('link', { name: 'Review and delete' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete account and data' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(await website.logIn(account)).not.toBeOK();
});

test('sorting a binder keeps its search', async ({ page }) => {
  const website = new WebsiteDriver(page);
  await website.openBinder('lived-in');

  await website.searchBinder('lightning bolt');
  await page.getByRole('link', { name: 'Name' }).click();

  const names = page.getByRole('list', { name: 'Cards' }).getByRole('heading');
  await expect(page.getByRole('link', { name: 'Name' })).toHaveAttribute('aria-current');
  expect(new Set(await names.allTextContents())).toEqual(new Set(['Lightning Bolt']));
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the binder is accessible in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    await new WebsiteDriver(page).openBinder('lived-in');

    await expectAccessible(page);
  });
}

test('the binder fits a 320 pt wide phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await new WebsiteDriver(page).openBinder('lived-in');

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
