import type { AppDriver } from '../support/AppDriver';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

/**
 * Captures `<name>-error` and `<name>-loading` by faulting the statements that match `sqlPattern`.
 * The database stays blocked afterwards, so this ends a test.
 */
export async function captureQueryStates(
  app: AppDriver,
  name: string,
  sqlPattern: string,
  openScreen: () => Promise<void>,
) {
  await app.setSqlFault({ pattern: sqlPattern, mode: 'fail' });
  await openScreen();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureState(app.page, `${name}-error`);
  await app.setSqlFault({ pattern: sqlPattern, mode: 'hang' });
  await app.getButton('Retry').click();
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(app.page, `${name}-loading`);
}
