import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

export async function searchIntoTrade(app: AppDriver, side: 'give' | 'get', name: string) {
  await app.getButton(`Search cards you ${side}`).click();
  await app.getSheet().getByRole('searchbox').fill(name);
  await app
    .getSheet()
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
  await expect(app.getSheet()).toBeHidden();
}

/** Leaves the trade's camera open. */
export async function scanIntoTrade(
  app: AppDriver,
  side: 'give' | 'get',
  name: string,
  setCode?: string,
) {
  await app.getButton(`Scan cards you ${side}`).click();
  await app.showCard({ name, setCode });
  await expect(app.page.getByTestId('scan-toast')).toContainText(name);
}
