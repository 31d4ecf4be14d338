import type { Route } from '@playwright/test';
import {
  createRejectedEdit,
  editDisplayName,
  enableSharing,
  expireSessions,
  getField,
  getSharingSwitch,
  openAccountRecovery,
  openSettings,
  openShare,
  submitDeletion,
  submitSignUp,
} from '../support/account';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';

test('signed out', async ({ app, page }) => {
  await expect(app.getButton('Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');
  await getField(app, 'Email').fill('maya@example.com');
  await getField(app, 'Password').fill('wrong password');
  await app.getButton('Sign in').click();
  await expect(app.getText(/incorrect/)).toBeVisible();
  await captureState(page, 'sign-in-error');
  await app.setOnline(false);
  await captureState(page, 'sign-in-offline');
  await app.setOnline(true);

  await app.getButton('Forgot password?').click();
  await captureState(page, 'forgot-password');
  await app.getButton('Send link').click();
  await expect(app.getText('Check your email')).toBeVisible();
  await captureState(page, 'forgot-password-sent');
  await app.goBack();

  await app.getButton('Create an account').click();
  await captureScreen(page, 'sign-up');
  await app.goBack();
  await submitSignUp(app, { email: 'maya', password: 'short' }, '');
  await captureState(page, 'sign-up-invalid');
});

test('settings', async ({ app, page }) => {
  await app.start('lived-in');
  await openSettings(app);
  await captureScreen(page, 'settings');
  await app.getText(/Fan Content/).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-end');
  for (const [label, name] of [
    ['Change password', 'change-password'],
    ['Delete account and data', 'delete-account'],
    ['Privacy', 'privacy'],
    ['Licences', 'licenses'],
  ] as const) {
    await app.getButton(label).click();
    await captureScreen(page, name);
    await app.goBack();
  }

  await app.getButton('Licences').click();
  await app.getButton(/^@babel\/runtime/).click();
  await captureState(page, 'license-text');
  await app.getButton('Close').click();
  await app.goBack();

  await app.getButton('Edit display name').click();
  await captureState(page, 'settings-display-name');
  await app.getButton('Close').click();
  await createRejectedEdit(app);
  await app.getButton(/couldn't be saved/).click();
  await captureState(page, 'settings-rejected-edits');
  await app.getButton('Close').click();

  await app.setOnline(false);
  await editDisplayName(app, 'Maximiliana Wolfeschlegelsteinhausenberg');
  await captureState(page, 'settings-offline');
  await app.getButton('Sign out').click();
  await captureState(page, 'settings-sign-out-warning');
});

test('expired session', async ({ app, page }) => {
  await expireSessions(app, await app.start());
  await openSettings(app);
  await expect(app.getText('Sign in again to sync')).toBeVisible();
  await captureState(page, 'settings-expired');
  await app.getButton(/^Sign in again to sync/).click();
  await captureScreen(page, 'sign-in-again');
});

test('missing account', async ({ app, page }) => {
  await app.start('lived-in');
  await openSettings(app);
  await openAccountRecovery(app);
  await captureScreen(page, 'account-recovery');
  await app.getButton('Sign out').click();
  await captureState(page, 'account-recovery-sign-out');
});

test('deleted account', async ({ app, page }) => {
  const { password } = await app.start();
  await openSettings(app);
  await submitDeletion(app, password);
  await expect(app.getText(/were deleted/)).toBeVisible();
  await captureState(page, 'sign-in-after-deletion');
});

test('share', async ({ app, page }) => {
  await app.start('lived-in');
  const heldRoutes: Route[] = [];
  await page.route('**/share', route => void heldRoutes.push(route));
  await openShare(app);
  await captureState(page, 'share-loading');
  await Promise.all(heldRoutes.map(route => route.abort()));
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(page, 'share-error');
  await page.unroute('**/share');
  await app.getButton('Retry').click();
  await expect(getSharingSwitch(app)).toBeEnabled();
  await captureScreen(page, 'share-off');
  await enableSharing(app);
  await captureScreen(page, 'share-on');
  await app.setOnline(false);
  await captureState(page, 'share-offline');
});
