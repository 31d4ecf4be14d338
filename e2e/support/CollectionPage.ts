import { expect } from '@playwright/test';
import { AccountSeeder } from './AccountSeeder';
import type { AppDriver } from './AppDriver';

/** Locators and actions of the Collection tab. */
export class CollectionPage {
  constructor(private readonly app: AppDriver) {}

  getRows() {
    return this.app.page.getByTestId('entry-row').filter({ visible: true });
  }

  getRow(text: string) {
    return this.getRows().filter({ hasText: text });
  }

  /** Returns the card names from top to bottom. The list recycles rows, so DOM order differs. */
  listNames() {
    return this.getRows().evaluateAll(rows =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map(row => row.ariaLabel?.replace(/, \w+ #.*/, '')),
    );
  }

  getTotal() {
    return this.app.page.getByTestId('total-value');
  }

  getFilteredTotals() {
    return this.app.page.getByTestId('filtered-totals');
  }

  search(text: string) {
    return this.app.page.getByRole('searchbox', { name: 'Search your cards' }).fill(text);
  }

  async sortBy(optionName: string) {
    await this.app.getButton(/^Sort: /).click();
    await this.chooseOption(optionName);
  }

  async applyFilter(chipName: string, optionName: string) {
    await this.app.getButton(chipName).click();
    await this.app.getSheet().getByText(optionName, { exact: true }).click();
    await this.app.getButton('Done').click();
  }

  chooseOption(name: string) {
    return this.app.getSheet().getByRole('radio', { name }).click();
  }

  chooseAction(name: string) {
    return this.app.getSheet().getByRole('button', { name }).click();
  }

  longPressRow(text: string) {
    return this.getRow(text).click({ delay: 900 });
  }
}

/** Signs in to an account with 2 Sheoldred ($74.10), 4 Opt ($0.22) and 1 Ragavan ($41.30). */
export async function startWithCards(app: AppDriver) {
  const seeder = await AccountSeeder.create(app);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Sheoldred, the Apocalypse')], 2);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Opt')], 4);
  await seeder.setOwnedQuantity([await seeder.findPrinting('Ragavan, Nimble Pilferer')], 1);
  await app.signIn(seeder.account);
  const collection = new CollectionPage(app);
  await expect(collection.getTotal()).toHaveText('$190.38');
  return { collection, account: seeder.account };
}
