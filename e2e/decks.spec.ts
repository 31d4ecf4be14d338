import type { DeckFormat } from '../src/domain/types/deck';
import { expectAccessible } from './support/accessibility';
import { AccountSeeder, type SeededDeckCard } from './support/AccountSeeder';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

/** Signs in to an account with one Lightning Bolt and a deck named "Burn", and opens the deck. */
async function openDeck(
  app: AppDriver,
  deckCards: SeededDeckCard[],
  format: DeckFormat = 'modern',
) {
  const seeder = await AccountSeeder.create(app);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Lightning Bolt')], 1);
  await seeder.addDeck('Burn', format, deckCards);
  await app.signIn(seeder.account);
  await app.openTab('Decks');
  await app.getButton(/^Burn,/).click();
}

function getTab(app: AppDriver, name: string) {
  return app.page.getByRole('radio', { name, exact: true });
}

test('acceptance 6: a deck shows 3 missing and adds a wanted item for 4', async ({ app }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await expect(app.getText('3 missing')).toBeVisible();

  await app.getButton('Add missing to wanted list').click();

  await app.goBack();
  await app.openTab('Wanted');
  await expect(app.getButton(/Lightning Bolt/)).toContainText('Want 4 · Own 1');
});

test('cards can be added on a 320 pt phone', async ({ app, page }) => {
  await openDeck(app, []);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(app.getText('Add cards')).toBeHidden();

  await app.getButton('Add cards').click();

  await expect(app.getText('Add to main deck')).toBeVisible();
});

test('a warning with many cards can name them all', async ({ app }) => {
  const cardNames = ['Opt', 'Counterspell', 'Cultivate', 'Consider', 'Rhystic Study'];
  const mainCards = cardNames.map((name): SeededDeckCard => [1, name]);
  await openDeck(app, [[1, 'Krenko, Mob Boss', 'commander'], ...mainCards], 'commander');
  await expect(app.getText(/ and 1 more$/)).toBeVisible();

  await app.getButton('Show all 5 cards').click();

  await expect(app.getText(/ and 1 more$/)).toBeHidden();
});

test('a new deck needs a name, and then appears in the list', async ({ app, page }) => {
  await app.start();
  await app.openTab('Decks');
  await app.getButton('New deck').click();
  await app.getButton('Create deck').click();
  await expect(app.getText('Enter a name for the deck.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name' }).fill('Affinity');
  await app.getButton('Pauper').click();
  await app.getButton('Create deck').click();

  await expect(app.getText('Main deck has 0 of 60 cards')).toBeVisible();
  await app.goBack();
  await expect(app.getButton(/^Affinity, Pauper · 0 cards, \$0\.00/)).toBeVisible();
});

test('the collection picker adds copies while offline', async ({ app }) => {
  await openDeck(app, []);
  await app.setOnline(false);
  await app.getButton('Add cards').click();
  await app.getButton('From your collection').click();

  await app.getButton('Add Lightning Bolt').click();
  await app.getButton('Increase copies of Lightning Bolt').click();
  await app.getButton('Close').click();

  await expect(getTab(app, 'Main 2')).toBeVisible();
  await expect(app.getText('1 missing · $1.42 to finish')).toBeVisible();
});

test('an empty collection picker leads to the catalogue search', async ({ app, page }) => {
  await app.start();
  await app.openTab('Decks');
  await app.getButton('New deck').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Goblins');
  await app.getButton('Create deck').click();
  await app.getButton('Add cards').click();
  await app.getButton('From your collection').click();
  await expect(app.getText('Your collection is empty')).toBeVisible();

  await app.getButton('Search all cards').click();

  await expect(page.getByRole('searchbox', { name: 'Search all cards' })).toBeVisible();
});

test('a card from the catalogue search joins the deck', async ({ app, page }) => {
  await openDeck(app, []);
  await app.getButton('Add cards').click();
  await app.getButton('Search all cards').click();

  await page.getByRole('searchbox').fill('Spell Pierce');
  await app
    .getButton(/^Add Spell Pierce/)
    .first()
    .click();
  await app.goBack();

  await expect(app.getButton(/Spell Pierce/)).toContainText('1 missing');
});

test('one copy moves to the sideboard, and Undo moves it back', async ({ app }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton(/Lightning Bolt/).click();

  await app.getButton('Move one to the sideboard').click();
  await expect(getTab(app, 'Sideboard 1')).toBeVisible();

  await app.getButton('Undo').click();
  await expect(getTab(app, 'Main 4')).toBeVisible();
});

test("changing a row's printing changes the deck's value", async ({ app, page }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton(/Lightning Bolt/).click();
  await app.getButton('Change printing').click();

  await page.getByRole('radio', { name: /M11 #149/ }).click();

  await app.goBack();
  await expect(app.getButton(/^Burn, Modern · 4 cards, \$6\.60/)).toBeVisible();
});

test('setting a commander reveals the cards outside its color identity', async ({ app }) => {
  await openDeck(
    app,
    [
      [1, 'Krenko, Mob Boss'],
      [1, 'Counterspell'],
    ],
    'commander',
  );
  await expect(app.getText('No commander yet')).toBeVisible();

  await app.getButton(/Krenko/).click();
  await app.getButton('Set as commander').click();

  await expect(app.getButton(/Counterspell/)).toContainText('Outside the colour identity');
  await expect(app.getText('Replace with red or colourless cards.')).toBeVisible();
});

test('a deck is renamed and its format changed', async ({ app, page }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton('Deck options').click();
  await app.getButton('Rename or change format').click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Kitchen table');
  await app.getButton('Casual').click();
  await app.getButton('Save').click();

  await expect(page.getByRole('heading', { name: 'Kitchen table' })).toBeVisible();
  await expect(app.getText('Main deck has 4 of 60 cards')).toBeHidden();
});

test('a duplicate flags the copy that the original also needs', async ({ app, page }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton('Deck options').click();

  await app.getButton('Duplicate').click();

  await expect(page.getByRole('heading', { name: 'Burn (copy)' })).toBeVisible();
  await expect(app.getText('1 also needed by Burn')).toBeVisible();
});

test('Undo restores a deleted deck', async ({ app }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton('Deck options').click();

  await app.getButton('Delete deck').click();
  await expect(app.getText('No decks yet')).toBeVisible();

  await app.getButton('Undo').click();
  await expect(app.getButton(/^Burn, Modern · 4 cards/)).toBeVisible();
});

test('a deck is exported as Arena text', async ({ app }) => {
  await openDeck(app, [[4, 'Lightning Bolt']]);
  await app.getButton('Export deck').click();

  await app.getButton('Copy text').click();

  await expect
    .poll(async () => (await app.getDeviceLog()).copiedTexts.join(''))
    .toContain('4 Lightning Bolt (2X2) 117');
});

test('the sample hand has seven cards and draws another', async ({ app, page }) => {
  await openDeck(app, [
    [4, 'Lightning Bolt'],
    [20, 'Mountain'],
  ]);
  await getTab(app, 'Stats').click();
  const hand = page.getByTestId('sample-hand').getByRole('img');
  await expect(hand).toHaveCount(7);

  await app.getButton('Draw').click();

  await expect(hand).toHaveCount(8);
});

test('the deck screens are accessible', async ({ app, page }) => {
  await app.start('lived-in');
  await app.openTab('Decks');
  await expect(app.getButton(/^Izzet Tempo/)).toBeVisible();
  await expectAccessible(page);

  await app.getButton(/^Izzet Tempo/).click();
  await expect(app.getButton(/Ragavan/)).toBeVisible();
  await expectAccessible(page);

  await getTab(app, 'Stats').click();
  await expectAccessible(page);
});
