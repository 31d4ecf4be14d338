import { AccountSeeder } from '../support/AccountSeeder';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureState } from '../support/screenshots';
import { captureQueryStates } from './queryStates';

const LONGEST_CARD_NAME =
  'Our Market Research Shows That Players Like Really Long Card Names So We Made this Card to Have the Absolute Longest Card Name Ever Elemental';

test('decks of a lived-in account', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Decks');
  await expect(app.getButton(/^Izzet Tempo/)).toBeVisible();
  await captureScreen(page, 'decks');
  await app.setOnline(false);
  await captureState(page, 'decks-offline');
  await app.setOnline(true);

  await app.getButton(/^Izzet Tempo/).click();
  await expect(app.getButton(/Ragavan/)).toBeVisible();
  await captureScreen(page, 'deck-editor');
  await app.getButton(/Ragavan/).click();
  await captureScreen(page, 'deck-row-sheet');
  await app.getButton('View card').click();
  await app.getButton('Add to deck').click();
  await captureScreen(page, 'add-to-deck');
  await app.getButton('Close').click();
  await app.goBack();
  await app.getButton('Add cards').click();
  await captureState(page, 'deck-add-cards');
  await app.getButton('From your collection').click();
  await page.getByRole('searchbox').fill('con');
  await captureScreen(page, 'deck-collection-picker');
  await page.getByRole('searchbox').fill('zzz');
  await captureState(page, 'deck-collection-picker-no-results');
  await app.getButton('Close').click();
  await app.getButton('Deck options').click();
  await captureState(page, 'deck-menu');
  await app.getButton('Close').click();
  await page.getByRole('radio', { name: 'Stats' }).click();
  await app.getText('Types').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deck-stats');
  await app.getButton('Draw').scrollIntoViewIfNeeded();
  await captureState(page, 'deck-sample-hand');

  await app.goBack();
  await app.getButton(/^Muldrotha/).click();
  await expect(page.getByRole('heading', { name: 'Commander' })).toBeVisible();
  await captureState(page, 'deck-editor-commander');
});

test('decks of a new account', async ({ app, page }) => {
  await app.start();
  await app.openTab('Decks');
  await expect(app.getText('No decks yet')).toBeVisible();
  await captureScreen(page, 'decks-empty');
  await app.getButton('New deck').click();
  await app.getButton('Create deck').click();
  await captureScreen(page, 'deck-form');
  await page.getByRole('textbox', { name: 'Name' }).fill('Goblins');
  await app.getButton('Create deck').click();
  await expect(app.getText('No commander yet')).toBeVisible();
  await captureScreen(page, 'deck-editor-empty');
});

test('a deck with long content and many warnings', async ({ app, page }) => {
  const seeder = await AccountSeeder.create(app);
  await seeder.addDeck(
    'The deck whose name uses every one of its sixty characters!!',
    'commander',
    [
      [1, 'Krenko, Mob Boss', 'commander'],
      [10, 'Black Lotus'],
      [1, LONGEST_CARD_NAME],
      ...['Opt', 'Counterspell', 'Cultivate', "Atraxa, Praetors' Voice"].map(
        (name): [number, string] => [1, name],
      ),
      [99, 'Mountain'],
    ],
  );
  await app.signIn(seeder.account);
  await app.openTab('Decks');
  await expect(app.getButton(/^The deck/)).toBeVisible();
  await captureScreen(page, 'decks-long');
  await app.getButton(/^The deck/).click();
  await expect(app.getButton(/^Show all \d warnings/)).toBeVisible();
  await captureScreen(page, 'deck-editor-long');
  await page.mouse.wheel(0, 800);
  await captureScreen(page, 'deck-editor-long-rows');
});

test('Decks while loading and after an error', async ({ app }) => {
  await app.start();
  await captureQueryStates(app, 'decks', 'from "decks"', () => app.openTab('Decks'));
});

test('Deck Editor while loading and after an error', async ({ app }) => {
  await app.start('lived-in');
  await app.openTab('Decks');
  await expect(app.getButton(/^Izzet Tempo/)).toBeVisible();
  await captureQueryStates(app, 'deck-editor', 'from "deck_cards"', () =>
    app.getButton(/^Izzet Tempo/).click(),
  );
});
