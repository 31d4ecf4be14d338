import type { AppDriver } from './AppDriver';

/** From the Collection tab, opens Search and types `query`. */
export async function searchCatalogue(app: AppDriver, query: string) {
  await app.getButton('Search').click();
  await app.page.getByRole('searchbox', { name: 'Search all cards' }).fill(query);
}

/** From the Collection tab, opens Card Detail through Search. `printingCode` is like "M11 #149". */
export async function openPrinting(app: AppDriver, name: string, printingCode = '') {
  await searchCatalogue(app, name);
  await app.page
    .getByRole('button', { name: new RegExp(`^${name}.*, ${printingCode}`) })
    .first()
    .click();
}
