import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 568 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const LAYOUT_DELAY_MS = 250;

/** Approximates the system's 200% text size, with `AppText`'s limit of 44 px. Glyph fonts keep their size. */
function enlargeText() {
  for (const element of document.querySelectorAll<HTMLElement>('#app [dir="auto"], #app input')) {
    const style = getComputedStyle(element);
    if (!element.style.fontSize && !element.closest('[role="tab"]')) {
      const scale = Math.min(2, 44 / parseFloat(style.fontSize));
      element.dataset.isEnlarged = 'true';
      element.style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      element.style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    }
  }
}

function restoreText() {
  for (const element of document.querySelectorAll<HTMLElement>('[data-is-enlarged]')) {
    Object.assign(element.style, { fontSize: '', lineHeight: '' });
  }
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    style: '#controls { display: none }',
  });
}

/** Gives the page a phone's status bar and home indicator insets. */
export async function emulateSafeArea(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

/** Writes the current state as `<name>-light.png` and `<name>-dark.png`. */
export async function captureState(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
}

/** Like `captureState`, and also writes `<name>-large-text.png` and, at 320 pt, `<name>-narrow.png`. */
export async function captureScreen(page: Page, name: string) {
  await captureState(page, name);
  await page.evaluate(() => window.preview.setFontScale(2));
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(enlargeText);
  await saveScreenshot(page, `${name}-large-text`);
  await page.evaluate(restoreText);
  await page.evaluate(() => window.preview.setFontScale(1));
  await page.setViewportSize(SMALL_PHONE_SIZE);
  await saveScreenshot(page, `${name}-narrow`);
  await page.setViewportSize(PHONE_SIZE);
}
