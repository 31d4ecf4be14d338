import { millisecondsInDay } from 'date-fns/constants';
import { expectAccessible } from './support/accessibility';
import { AccountSeeder } from './support/AccountSeeder';
import { CollectionPage } from './support/CollectionPage';
import { FeedServer, type Feed } from './support/FeedServer';
import { expect, test } from './support/fixtures';
import { getChart, mockValuationResponses, scrubChart, selectSegment } from './support/value';

const FEEDS: [Feed, Feed, Feed] = [
  { time: new Date('2026-03-01T09:00Z'), prices: { Opt: '10', Shock: '8', Duress: '30' } },
  { time: new Date('2026-03-02T09:00Z'), prices: { Opt: '12', Shock: '7', Duress: '25' } },
  { time: new Date('2026-03-03T09:00Z'), prices: { Opt: '15', Shock: '5', Duress: '20' } },
];

const feedTest = test.extend<{ feedServer: FeedServer }>({
  async feedServer({ page }, use) {
    const server = await FeedServer.start(FEEDS[0]);
    await use(server);
    await page.close();
    await server.stop();
  },
});

feedTest(
  'three daily feeds give the chart, movers and wanted badge',
  async ({ feedServer, page }) => {
    test.slow();
    const app = await feedServer.openApp(page);
    const collection = new CollectionPage(app);
    const seeder = await AccountSeeder.create(app);
    const shock = await seeder.findPrinting('Shock');
    await seeder.setOwnedQuantity([await seeder.findPrinting('Opt')], 2);
    await seeder.setOwnedQuantity([shock], 1);
    await seeder.addWantedItem('Duress', 1, 2000);

    await test.step('one day is too little history', async () => {
      await feedServer.importFeed(FEEDS[0]);
      await app.signIn(seeder.account);
      await expect(collection.getTotal()).toHaveText('$28.00');
      await expect(app.getText('Not enough history for a chart yet.')).toBeVisible();
      await expect(page.getByRole('tab', { name: 'Wanted', exact: true })).toBeVisible();
    });

    await feedServer.importFeed(FEEDS[1]);
    await seeder.setOwnedQuantity([shock], 2);
    await feedServer.importFeed(FEEDS[2]);
    await page.clock.setSystemTime(Date.now() + 2 * millisecondsInDay);
    await app.restart();

    await test.step('the chart separates prices from the added card', async () => {
      const chart = getChart(page, 'Total value');
      await expect(chart).toHaveAccessibleName(/\$28.00 on Mar 1, 2026 to \$40.00 on Mar 3, 2026/);
      await expect(page.getByTestId('total-change')).toHaveText('▲ $5.00 (14.3%)');
      await expect(app.getText('Prices +$5.00 · Cards added +$7.00')).toBeVisible();

      await scrubChart(chart, 0.5);
      await expect(app.getText('Mar 2, 2026')).toBeVisible();
      await expect(collection.getTotal()).toHaveText('$31.00');
      await page.mouse.up();
      await expect(collection.getTotal()).toHaveText('$40.00');
    });

    await expect(page.getByRole('tab', { name: 'Wanted, 1 at or below' })).toBeVisible();

    await test.step('Insights lists the gainer and the loser', async () => {
      const rows = page.getByTestId('price-changes').getByRole('button');
      await app.openTool('Insights');
      await expect(rows).toHaveText([/Opt.*▲\s\$10.00 \(50.0%\)was \$20.00\$30.00/]);
      await selectSegment(page, 'Losers');
      await expect(rows).toHaveText([/Shock.*▼\s\$6.00 \(37.5%\)/]);

      await rows.click();
      await expect(getChart(page, 'Normal price')).toHaveAccessibleName(
        /\$8.00 on .* to \$5.00 on/,
      );
      await expect(page.getByTestId('price-change')).toHaveText('▼ 37.5% · 2 d');
    });
  },
);

test('the charts and Insights are accessible, and show their last data offline', async ({
  app,
  page,
}) => {
  const collection = new CollectionPage(app);
  async function visitValueScreens(checkScreen: () => Promise<void>) {
    await expect(getChart(page, 'Total value')).toBeVisible();
    await checkScreen();
    await collection.getRow('Sheoldred').click();
    await selectSegment(page, 'foil price');
    await expect(getChart(page, 'Foil price')).toBeVisible();
    await checkScreen();
    await app.goBack();
    await app.openTool('Insights');
    await expect(page.getByTestId('price-changes')).toBeVisible();
    await checkScreen();
  }
  await app.start('lived-in');
  await visitValueScreens(() => expectAccessible(page));

  await app.setOnline(false);
  await app.restart();

  await visitValueScreens(() => expect(app.getButton('Retry')).toBeHidden());
  await selectSegment(page, '1 year');
  await expect(app.getText('Go online to see gainers and losers for this period.')).toBeVisible();
});

test('a failed request can be retried, and the chart then moves nothing', async ({ app, page }) => {
  await mockValuationResponses(page, { status: 500 });
  await app.start('lived-in');
  await expect(app.getText("Couldn't load the history.")).toBeVisible();
  const panel = page.getByTestId('total-panel');
  const expectedBox = await panel.boundingBox();

  await page.unrouteAll();
  await app.getButton('Retry').click();

  await expect(getChart(page, 'Total value')).toBeVisible();
  expect(await panel.boundingBox()).toEqual(expectedBox);
});

test('a vertical touch drag on the chart scrolls the list', async ({ app, page }) => {
  await app.start('lived-in');
  const chart = getChart(page, 'Total value');
  const { x, y } = (await chart.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (const [index, offset] of [0, 20, 40, 60, 80].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + 100, y: y + 30 - offset }],
    });
  }

  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(y);
  await expect(app.getText('Total value')).toBeAttached();
});
