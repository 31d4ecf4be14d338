import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Account, AppDriver } from './AppDriver';

export const NEW_PASSWORD = 'a new passphrase';

export function createUnusedAccount(): Account {
  return { email: `${randomUUID()}@example.com`, password: 'first passphrase' };
}

export function getField(app: AppDriver, name: string) {
  return app.page.getByRole('textbox', { name, exact: true });
}

export function getSharingSwitch(app: AppDriver) {
  return app.page.getByRole('switch', { name: 'Public binder' });
}

export async function submitSignUp(app: AppDriver, account: Account, displayName = 'Ada') {
  await app.getButton('Create an account').click();
  await getField(app, 'Display name').fill(displayName);
  await getField(app, 'Email').fill(account.email);
  await getField(app, 'Password').fill(account.password);
  await app.getButton('Create account').click();
}

export function openSettings(app: AppDriver) {
  return app.getButton('Settings').click();
}

export function openShare(app: AppDriver) {
  return app.getButton('Share').click();
}

/** Turns sharing on in the Share screen and returns the link. */
export async function enableSharing(app: AppDriver) {
  await getSharingSwitch(app).click();
  return app.getText(/\/b\/[\w-]{12}$/).innerText();
}

export async function editDisplayName(app: AppDriver, displayName: string) {
  await app.getButton('Edit display name').click();
  await getField(app, 'Display name').fill(displayName);
  await app.getButton('Save').click();
  await expect(app.getSheet()).toBeHidden();
}

/** Makes the server reject one edit, by emptying the display name in its request. */
export async function createRejectedEdit(app: AppDriver) {
  await app.page.route('**/sync?*', route =>
    route.continue({ postData: route.request().postData()?.replace('Rejected name', '') }),
  );
  await editDisplayName(app, 'Rejected name');
}

/** Expires the account's sessions, by changing its password to `NEW_PASSWORD` through the API. */
export async function expireSessions(app: AppDriver, account: Account) {
  const { request } = app.page;
  const { token } = await (
    await request.post(`${app.apiUrl}/auth/login`, { data: account })
  ).json();
  const response = await request.post(`${app.apiUrl}/auth/password`, {
    headers: { Authorization: `Bearer ${token}` },
    data: { currentPassword: account.password, newPassword: NEW_PASSWORD },
  });
  await expect(response).toBeOK();
}

/** From Settings, makes one sync answer that the account is missing, and opens the recovery screen. */
export async function openAccountRecovery(app: AppDriver) {
  await expect(app.getText('Everything is synced')).toBeVisible();
  await app.page.route('**/sync?*', route =>
    route.fulfill({ status: 401, json: { code: 'account_missing', message: '' } }),
  );
  await app.getButton('Sync now').click();
  await app.getButton(/^Sign in again to sync/).click();
  await app.page.unroute('**/sync?*');
}

export async function signOut(app: AppDriver) {
  await app.getButton('Sign out').click();
  await app
    .getConfirmation()
    .getByRole('button', { name: /^Sign out/ })
    .click();
}

export async function submitDeletion(app: AppDriver, password: string) {
  await app.getButton('Delete account and data').click();
  await getField(app, 'Password').fill(password);
  await app.getButton('Delete my account').click();
  await app.getButton('Delete').click();
}
