import {
  createUnusedAccount,
  editDisplayName,
  expireSessions,
  getField,
  NEW_PASSWORD,
  openAccountRecovery,
  openSettings,
  signOut,
  submitSignUp,
} from './support/account';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new account shows 0 cards, $0.00 and the scan prompt', async ({ app }) => {
  await submitSignUp(app, createUnusedAccount());

  await expect(app.getText('0 cards')).toBeVisible();
  await expect(app.getText('$0.00')).toBeVisible();
  await expect(app.getButton('Scan your first card')).toBeVisible();
});

test('sign-up shows each invalid field its error', async ({ app }) => {
  await submitSignUp(app, { email: 'ada', password: 'short' }, ' ');

  await expect(app.getText('Enter a display name.')).toBeVisible();
  await expect(app.getText('Enter an email like name@example.com.')).toBeVisible();
  await expect(app.getText('Use at least 8 characters.')).toBeVisible();
});

test('a wrong password shows an error and keeps the email', async ({ app }) => {
  const { email } = await app.createAccount('empty');

  await getField(app, 'Email').fill(email);
  await getField(app, 'Password').fill('wrong password');
  await app.getButton('Sign in').click();

  await expect(app.getText('The email or password is incorrect.')).toBeVisible();
  await expect(getField(app, 'Email')).toHaveValue(email);
});

test('Apple sign-in creates an account that has a name and no password', async ({ app }) => {
  await app.getButton('Sign in with Apple').click();
  await openSettings(app);

  await expect(app.getText('Robin Okafor')).toBeVisible();
  await expect(app.getButton('Change password')).toBeHidden();
});

test('a forgotten password is replaced through the mailed link', async ({ app, page, context }) => {
  const { email } = await app.createAccount('lived-in');
  const readMails = async () =>
    (await page.request.get(`${app.apiUrl}/dev/mail`, { params: { recipient: email } })).json();

  await getField(app, 'Email').fill(email);
  await app.getButton('Forgot password?').click();
  await app.getButton('Send link').click();
  await expect.poll(readMails).toHaveLength(1);
  const [mail] = await readMails();
  const resetPage = await context.newPage();
  await resetPage.goto(mail.text.match(/http\S+/)[0]);
  await resetPage.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await resetPage.getByLabel('Repeat new password').fill(NEW_PASSWORD);
  await resetPage.getByRole('button', { name: 'Change password' }).click();
  await expect(resetPage.getByLabel('Repeat new password')).toBeHidden();
  await resetPage.close();
  await app.getButton('Done').click();
  await app.signIn({ email, password: NEW_PASSWORD });

  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

test('signing in after an expired session uploads the pending edit', async ({
  app,
  openSecondDevice,
}) => {
  const account = await app.start();
  await app.setOnline(false);
  await openSettings(app);
  await editDisplayName(app, 'Edited offline');
  await expireSessions(app, account);
  await app.setOnline(true);

  await app.getButton(/^Sign in again to sync/).click();
  await getField(app, 'Password').fill(NEW_PASSWORD);
  await app.getButton('Sign in').click();

  await expect(app.getText('Everything is synced')).toBeVisible();
  const secondDevice = await openSecondDevice();
  await secondDevice.signIn({ ...account, password: NEW_PASSWORD });
  await openSettings(secondDevice);
  await expect(secondDevice.getText('Edited offline')).toBeVisible();
});

test('a missing account is set up again with the data on the phone', async ({ app, page }) => {
  const account = await app.start();
  await openSettings(app);
  await editDisplayName(app, 'Only on this phone');
  await openAccountRecovery(app);
  const login = await page.request.post(`${app.apiUrl}/auth/login`, { data: account });
  await page.request.delete(`${app.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${(await login.json()).token}` },
    data: { password: account.password },
  });

  await getField(app, 'Password').fill(NEW_PASSWORD);
  await app.getButton('Set up my account').click();

  await openSettings(app);
  await expect(app.getText('Everything is synced')).toBeVisible();
  await expect(app.getText('Only on this phone')).toBeVisible();
});

test("a second account on the same phone receives none of the first's data", async ({ app }) => {
  await app.start('lived-in');
  await app.setOnline(false);
  await openSettings(app);
  await editDisplayName(app, 'Unsynced name');
  await signOut(app);
  await app.setOnline(true);

  await app.start('empty');

  await expect(app.getText('0 cards')).toBeVisible();
  await openSettings(app);
  await expect(app.getText('Everything is synced')).toBeVisible();
  await expect(app.getText('Sam')).toBeVisible();
});

test('the signed-out screens are accessible', async ({ app, page }) => {
  await expect(app.getButton('Sign in')).toBeVisible();
  await expectAccessible(page);
  for (const label of ['Forgot password?', 'Create an account']) {
    await app.getButton(label).click();
    await expectAccessible(page);
    await app.goBack();
  }
});
