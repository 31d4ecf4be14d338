import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { emulateSafeArea } from './screenshots';

interface Fixtures {
  /** The app, open on its sign-in screen. */
  app: AppDriver;
  /** Opens the app in a separate browser context. */
  openSecondDevice(): Promise<AppDriver>;
}

async function openApp(page: Page, uncaughtErrors: Error[]) {
  page.on('pageerror', error => uncaughtErrors.push(error));
  const app = new AppDriver(page);
  await app.open();
  return app;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page }, use, testInfo) {
    if (testInfo.project.name === 'screenshots') {
      await emulateSafeArea(page);
    }
    const uncaughtErrors: Error[] = [];
    await use(await openApp(page, uncaughtErrors));
    expect(uncaughtErrors).toEqual([]);
  },
  async openSecondDevice({ browser }, use) {
    const uncaughtErrors: Error[] = [];
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return openApp(await context.newPage(), uncaughtErrors);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
