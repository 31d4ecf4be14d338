import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { v5 as buildUuid } from 'uuid';
import { runPython } from '../../dev/server/python';
import { startServer, type RunningServer } from '../../dev/server/startServer';
import { AppDriver } from './AppDriver';

export interface Feed {
  time: Date;
  /** The `usd` price of each card's only printing, by card name. */
  prices: Record<string, string>;
}

async function writeFeed(directory: string, { time, prices }: Feed) {
  const records = Object.entries(prices).map(([name, usd], index) => ({
    id: buildUuid(`printing/${name}`, buildUuid.URL),
    oracle_id: buildUuid(name, buildUuid.URL),
    name,
    layout: 'normal',
    type_line: 'Instant',
    games: ['paper'],
    set: 'tst',
    set_name: 'Test Set',
    set_type: 'expansion',
    collector_number: String(index + 1),
    rarity: 'common',
    finishes: ['nonfoil'],
    released_at: '2020-01-01',
    prices: { usd },
  }));
  const feedPath = join(directory, 'cards.jsonl');
  await writeFile(join(directory, 'sets.json'), JSON.stringify({ data: [] }));
  await writeFile(feedPath, records.map(record => `${JSON.stringify(record)}\n`).join(''));
  await utimes(feedPath, time, time);
  return feedPath;
}

/** A server for one test that imports feeds, which would change the shared server's prices. */
export class FeedServer {
  private constructor(
    private readonly server: RunningServer,
    private readonly directory: string,
  ) {}

  static async start(firstFeed: Feed) {
    const directory = await mkdtemp(join(tmpdir(), 'ninepocket-feeds-'));
    const environment = { CATALOGUE_FEED: await writeFeed(directory, firstFeed) };
    return new FeedServer(await startServer({ environment }), directory);
  }

  /** Runs the import command, which also records the collections' values. */
  async importFeed(feed: Feed) {
    await writeFeed(this.directory, feed);
    await runPython(['-m', 'ninepocket.catalogue'], this.server.environment);
  }

  /** Opens the app with its requests routed to this server, and without live updates. */
  async openApp(page: Page) {
    const sharedUrl = process.env.E2E_API_URL!;
    const { baseUrl } = this.server;
    await page.route(`${sharedUrl}/**`, route =>
      route.continue({ url: route.request().url().replace(sharedUrl, baseUrl) }),
    );
    await page.routeWebSocket(/./, () => undefined);
    const app = new AppDriver(page, baseUrl);
    await app.open();
    return app;
  }

  async stop() {
    await this.server.stop();
    await rm(this.directory, { recursive: true });
  }
}
