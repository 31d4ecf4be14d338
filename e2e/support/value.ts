import type { Locator, Page } from '@playwright/test';

export function getChart(page: Page, label: string) {
  return page.getByRole('img', { name: `${label}: from` });
}

export function selectSegment(page: Page, name: string) {
  return page.getByRole('radio', { name }).filter({ visible: true }).click();
}

/** Drags across the chart to `xRatio` of its width and leaves the pointer down. */
export async function scrubChart(chart: Locator, xRatio: number) {
  const { x, y, width, height } = (await chart.boundingBox())!;
  const { mouse } = chart.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * xRatio, y + height / 2, { steps: 5 });
}

export function mockValuationResponses(page: Page, response: { status?: number; json?: object }) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route('**/valuation/**', route => route.fulfill({ ...response, headers }));
}
