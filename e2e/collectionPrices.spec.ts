import type { Page, Request } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';
import type { AppDriver } from './support/AppDriver';
import { CollectionPage, startWithCards } from './support/CollectionPage';
import { expect, test } from './support/fixtures';

const PRICE_FAILURE_MESSAGE = 'Prices unavailable, showing last known';

/** Returns a list that receives each later request for prices. */
function recordRefreshRequests(page: Page) {
  const requests: Request[] = [];
  page.on('requestfinished', request => {
    if (request.method() === 'GET' && request.url().includes('/catalogue/download?')) {
      requests.push(request);
    }
  });
  return requests;
}

async function reopenCollectionLater(app: AppDriver, elapsedMs: number) {
  await app.openTab('Decks');
  await app.page.clock.setSystemTime(Date.now() + elapsedMs);
  await app.openTab('Collection');
}

test('opening Collection refreshes prices only when they are 24 hours old', async ({
  app,
  page,
}) => {
  await startWithCards(app);
  const refreshRequests = recordRefreshRequests(page);

  await reopenCollectionLater(app, millisecondsInDay - 600_000);
  await reopenCollectionLater(app, millisecondsInDay + 1000);

  await expect.poll(() => refreshRequests.length).toBeGreaterThan(0);
  await app.waitUntilLoaded();
  expect(refreshRequests).toHaveLength(1);
});

for (const mode of ['429', '500'] as const) {
  test(`a ${mode} response keeps the last prices and is retried three times`, async ({
    app,
    page,
  }) => {
    const { collection } = await startWithCards(app);
    await app.setCatalogueFault(mode);
    const refreshRequests = recordRefreshRequests(page);

    await reopenCollectionLater(app, millisecondsInDay + 1000);

    await expect(app.getText(PRICE_FAILURE_MESSAGE)).toBeVisible();
    await expect(collection.getTotal()).toHaveText('$190.38');
    await expect(app.getButton('Retry')).toBeVisible();
    await expect.poll(() => refreshRequests.length).toBe(4);

    await app.setCatalogueFault('none');
    await app.getButton('Retry').click();
    await expect(app.getText(PRICE_FAILURE_MESSAGE)).toBeHidden();
  });
}

test('a timeout shows the failure message until a retry succeeds', async ({ app }) => {
  await startWithCards(app);
  await app.setCatalogueFault('delay');

  await reopenCollectionLater(app, millisecondsInDay + 1000);
  await expect(app.getText(PRICE_FAILURE_MESSAGE)).toBeVisible();
  await app.setCatalogueFault('none');

  await expect(app.getText(PRICE_FAILURE_MESSAGE)).toBeHidden();
});

test('unpriced copies show a dash and are counted beside the total', async ({ app }) => {
  await app.start('lived-in');
  const collection = new CollectionPage(app);

  await collection.sortBy('Value, lowest first');

  await expect(app.getText('4 cards unpriced')).toBeVisible();
  await expect(collection.getRow('ALL #36a')).toContainText('—');
});
