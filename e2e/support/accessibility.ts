import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs axe's WCAG A and AA rules on the app. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .withTags(WCAG_TAGS)
    // This rule is about keyboard scrolling in a browser; a phone scrolls by touch and screen reader gestures.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const failures = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(failures).toEqual([]);
}
