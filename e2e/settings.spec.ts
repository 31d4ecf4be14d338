import {
  createRejectedEdit,
  editDisplayName,
  getField,
  NEW_PASSWORD,
  openSettings,
  signOut,
  submitDeletion,
  submitSignUp,
} from './support/account';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const DELETION_NOTICE = 'Your account and its data were deleted.';

test('acceptance 11: a sign-up with the email of a deleted account is empty', async ({ app }) => {
  const account = await app.start('lived-in');
  await expect(app.getText(/^[1-9][\d,]* cards/).first()).toBeVisible();
  await openSettings(app);

  await submitDeletion(app, account.password);
  await expect(app.getText(DELETION_NOTICE)).toBeVisible();
  await submitSignUp(app, account);
  await app.waitUntilLoaded();

  await expect(app.getText('0 cards')).toBeVisible();
  await expect(app.getText('$0.00')).toBeVisible();
});

test('deletion signs out a second device', async ({ app, openSecondDevice }) => {
  const account = await app.start('lived-in');
  const secondDevice = await openSecondDevice();
  await secondDevice.signIn(account);
  await openSettings(app);

  await submitDeletion(app, account.password);

  await expect(secondDevice.getText(DELETION_NOTICE)).toBeVisible();
});

test('the deletion screen exports the collection', async ({ app, page }) => {
  await app.start('lived-in');
  await openSettings(app);
  await app.getButton('Delete account and data').click();
  const download = page.waitForEvent('download');

  await app.getButton(/^Export your collection first/).click();
  await app.getButton('Share file').click();

  expect((await download).suggestedFilename()).toMatch(/\.csv$/);
});

test('deletion with a wrong password is refused', async ({ app }) => {
  await app.start();
  await openSettings(app);

  await submitDeletion(app, 'wrong password');

  await expect(app.getText(/password is incorrect/)).toBeVisible();
});

test('an Apple account is deleted after a new Apple authorization', async ({ app }) => {
  await app.getButton('Sign in with Apple').click();
  await openSettings(app);

  await app.getButton('Delete account and data').click();
  await app.getButton('Continue with Apple').click();
  await app.getButton('Delete').click();

  await expect(app.getText(DELETION_NOTICE)).toBeVisible();
});

test('a changed password is used for the next sign-in', async ({ app, page }) => {
  const account = await app.start();
  await openSettings(app);

  await app.getButton('Change password').click();
  await getField(app, 'Current password').fill(account.password);
  await getField(app, 'New password').fill(NEW_PASSWORD);
  await app.getButton('Save password').click();
  await expect(app.getSnackbar()).toContainText('Password changed');
  await signOut(app);
  await app.signIn({ ...account, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

test('sign-out warns about unsynced edits and can be cancelled', async ({ app }) => {
  await app.start();
  await app.setOnline(false);
  await openSettings(app);
  await editDisplayName(app, 'Unsynced name');

  await app.getButton('Sign out').click();
  await expect(app.getConfirmation()).toContainText('Lose 1 unsynced change?');
  await app.getButton('Stay signed in').click();

  await expect(app.getText('1 change waiting to sync')).toBeVisible();
});

test('a rejected edit is listed until it is cleared', async ({ app }) => {
  await app.start();
  await openSettings(app);
  await createRejectedEdit(app);

  await app.getButton(/^1 change couldn't be saved/).click();
  await expect(app.getSheet()).toContainText('Change your display name');
  await app.getButton('Clear this list').click();

  await expect(app.getButton(/couldn't be saved/)).toBeHidden();
});

test('the theme survives a restart', async ({ app, page }) => {
  await app.start();
  await openSettings(app);
  const darkOption = page.getByRole('radio', { name: 'Dark' });
  await darkOption.click();
  await expect(darkOption).toBeChecked();

  await app.restart();
  await openSettings(app);

  await expect(darkOption).toBeChecked();
});

test('the licences include a package that only the bundle depends on', async ({ app }) => {
  await app.start();
  await openSettings(app);
  await app.getButton('Licences').click();

  await app.getButton(/^@babel\/runtime/).click();

  await expect(app.getSheet()).toContainText('Permission is hereby granted');
});

test('the settings screens are accessible', async ({ app, page }) => {
  await app.start();
  await openSettings(app);
  await expect(app.getText('Everything is synced')).toBeVisible();
  await expectAccessible(page);
  for (const label of ['Change password', 'Delete account and data', 'Privacy', 'Licences']) {
    await app.getButton(label).click();
    await expectAccessible(page);
    await app.goBack();
  }
});
