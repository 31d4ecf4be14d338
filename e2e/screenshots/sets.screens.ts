import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { captureQueryStates } from './queryStates';

test('sets of a lived-in account', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Sets');
  const searchField = page.getByRole('searchbox', { name: 'Search sets' });
  await expect(app.getButton(/100%$/).first()).toBeVisible();
  await captureScreen(page, 'sets');
  await searchField.fill('zzz');
  await captureState(page, 'sets-no-results');
  await searchField.fill('blb');
  await app.setOnline(false);
  await captureState(page, 'sets-offline');
  await app.setOnline(true);

  await app.getButton(/^Bloomburrow/).click();
  await app
    .getButton(/, missing$/)
    .first()
    .click();
  await captureScreen(page, 'set-detail');
  await app.getButton('Rarity').click();
  await captureState(page, 'set-detail-rarity');
  await page.getByRole('radio', { name: 'Mythic' }).click();
  await app.getButton('Search this set').click();
  await page.getByRole('searchbox', { name: 'Name or number' }).fill('zzz');
  await captureState(page, 'set-detail-no-results');
});

test('sets of a new account', async ({ app, page }) => {
  await app.start();
  await app.openTab('Sets');
  await app.getButton('Started').click();
  await captureState(page, 'sets-empty');
  await app.getButton('All').click();
  await page.getByRole('searchbox', { name: 'Search sets' }).fill('unhinged');
  await app.getButton(/^Unhinged/).click();
  await expect(app.getButton(/^Our Market Research/)).toBeVisible();
  await captureScreen(page, 'set-detail-long');
  await app.getButton('Owned').click();
  await captureState(page, 'set-detail-empty');
});

test('Sets while loading and after an error', async ({ app }) => {
  await app.start();
  await captureQueryStates(app, 'sets', 'from "sets"', () => app.openTab('Sets'));
});

test('Set Detail while loading and after an error', async ({ app }) => {
  await app.start();
  await app.openTab('Sets');
  await expect(app.getButton(/^Bloomburrow/)).toBeVisible();
  await captureQueryStates(app, 'set-detail', 'from "sets"', () =>
    app.getButton(/^Bloomburrow/).click(),
  );
});
