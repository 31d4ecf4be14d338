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
