import { expect, type Page } from '@playwright/test';
import type { FakeSettings } from '../../dev/fakes/fakeSettings';
import type { CardSelector, CatalogueFault } from '../../dev/preview/previewController';
import type { TextFrame } from '../../src/domain/types/textFrame';

export interface Account {
  email: string;
  password: string;
}

export type Profile = 'empty' | 'lived-in';

/** Drives one simulated phone: the app in `page`, and the fakes behind it. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly apiUrl = process.env.E2E_API_URL!,
  ) {}

  async open() {
    await this.page.goto(process.env.E2E_PREVIEW_URL!);
    await this.page.waitForFunction(() => 'preview' in window);
  }

  async createAccount(profile: Profile): Promise<Account> {
    const response = await this.page.request.post(`${this.apiUrl}/dev/accounts`, {
      data: { profile },
    });
    await expect(response).toBeOK();
    return response.json();
  }

  async submitSignIn(account: Account) {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(account.email);
    await this.page.getByRole('textbox', { name: 'Password', exact: true }).fill(account.password);
    await this.getButton('Sign in').click();
  }

  /** Signs in through the form and waits for the catalogue and the account's data. */
  async signIn(account: Account) {
    await this.submitSignIn(account);
    await this.waitUntilLoaded();
  }

  /** Creates an account and signs in to it. */
  async start(profile: Profile = 'empty') {
    const account = await this.createAccount(profile);
    await this.signIn(account);
    return account;
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('tab', { name: 'Collection' })).toBeVisible();
    await expect
      .poll(() => this.page.evaluate(() => window.preview.isLoaded()), { timeout: 60_000 })
      .toBe(true);
  }

  /** Simulates killing and reopening the app. */
  async restart() {
    await this.page.evaluate(() => window.preview.waitUntilSaved());
    await this.open();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Finds text on the visible screen; covered screens stay in the DOM. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Opens a screen from Collection's Tools menu. */
  async openTool(name: 'Insights' | 'Trade' | 'Locations') {
    await this.getButton('Tools').click();
    await this.getSheet().getByText(name, { exact: true }).click();
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  getConfirmation() {
    return this.page.getByRole('alertdialog');
  }

  getSnackbar() {
    return this.page.getByTestId('snackbar');
  }

  openTab(name: 'Collection' | 'Decks' | 'Scanner' | 'Sets' | 'Wanted') {
    return this.page.getByRole('tab', { name }).click();
  }

  goBack() {
    return this.getButton('Back').click();
  }

  updateSettings(changes: Partial<FakeSettings>) {
    return this.page.evaluate(value => window.preview.updateSettings(value), changes);
  }

  setOnline(isOnline: boolean) {
    return this.updateSettings({ isOnline });
  }

  setCatalogueFault(mode: CatalogueFault) {
    return this.page.evaluate(value => window.preview.setCatalogueFault(value), mode);
  }

  showCard(selector: CardSelector) {
    return this.page.evaluate(value => window.preview.showCard(value), selector);
  }

  showFrames(frames: TextFrame[]) {
    return this.page.evaluate(value => window.preview.showFrames(value), frames);
  }

  clearCamera() {
    return this.page.evaluate(() => window.preview.clearCamera());
  }

  /** Waits until the camera has delivered `frameCount` frames of the current scene, 100 ms apart. */
  waitForFrames(frameCount: number) {
    return this.page.evaluate(value => window.preview.waitForFrames(value), frameCount);
  }

  /** Makes each SQL statement that matches `pattern` fail or hang, for error and loading states. */
  setSqlFault(fault: { pattern: string; mode: 'fail' | 'hang' } | null) {
    return this.page.evaluate(value => window.preview.setSqlFault(value), fault);
  }

  getDeviceLog() {
    return this.page.evaluate(() => window.preview.getDeviceLog());
  }
}
