import { expect } from '@playwright/test';
import { buildCardFrame } from '../../dev/fakes/buildCardFrame';
import type { CardSelector } from '../../dev/preview/previewController';
import type { AppDriver } from './AppDriver';
import { CollectionPage } from './CollectionPage';

export const DOWNLOAD_URL_PATTERN = '**/catalogue/download**';

/** Locators and actions of the Scanner tab. */
export class ScannerPage {
  constructor(private readonly app: AppDriver) {}

  async open() {
    await this.app.openTab('Scanner');
    await this.waitUntilSearching();
  }

  waitUntilSearching() {
    return expect(this.app.getText(/^(Hold a card in the frame|Not recognised.*)$/)).toBeVisible();
  }

  /** Takes any card out of view, then holds the selected one until its toast shows. */
  async scanCard(selector: CardSelector) {
    await this.app.clearCamera();
    await this.waitUntilSearching();
    await this.app.showCard(selector);
    await expect(this.app.page.getByTestId('guide-locked')).toBeAttached();
    await expect(this.getToast()).toContainText(selector.name);
  }

  /** Holds a card in view until its text has been queued as the `queueLength`th. */
  async queueCard(title: string, typeLine: string, queueLength: number) {
    await this.app.showFrames([buildCardFrame({ title, typeLine })]);
    await expect(
      this.app.getText(new RegExp(`^${queueLength} cards? saved for later$`)),
    ).toBeVisible();
  }

  getToast() {
    return this.app.page.getByTestId('scan-toast');
  }

  pressInToast(name: string | RegExp) {
    return this.getToast().getByRole('button', { name }).click();
  }

  getTray() {
    return this.app.page.getByTestId('scan-tray');
  }

  getReviewItem(text: string) {
    return this.app.page.getByTestId('scan-item').filter({ hasText: text });
  }

  chooseOption(name: string | RegExp) {
    return this.app.page.getByRole('radio', { name }).click();
  }

  async closeSheet() {
    await this.app.getButton('Close').click();
    await expect(this.app.getSheet()).toBeHidden();
  }
}

/** Signs in to an empty account and opens the Scanner tab. */
export async function openScanner(app: AppDriver) {
  const account = await app.start();
  const scanner = new ScannerPage(app);
  await scanner.open();
  return { account, scanner, collection: new CollectionPage(app) };
}
