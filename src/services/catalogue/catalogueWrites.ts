import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { cards, printings, sets } from '../database/schema/catalogue';
import type { PageReference, SearchResponse } from './catalogueApi';

/** The columns of each kind of page, in the server's order. The first is the primary key. */
const PAGE_COLUMNS = {
  sets: 'set_code name set_type parent_set_code card_count released_at icon_url',
  cards: `oracle_id name normalized_name search_text printing_count layout mana_cost mana_value
    type_line colors color_identity is_playable faces legalities`,
  printings: `printing_key card_id oracle_id set_code nonfoil_cents foil_cents etched_cents
    collector_number collector_sort_key rarity language finishes released_at frame is_regular
    artist flavor_name printed_name tcgplayer_id thumbnail_url image_url back_image_url art_url`,
};

async function upsertRows(
  tx: Transaction,
  tableName: keyof typeof PAGE_COLUMNS,
  pageJson: string,
): Promise<void> {
  const columns = PAGE_COLUMNS[tableName].split(/\s+/);
  const values = columns.map((_, index) => `row ->> ${index}`);
  const assignments = columns.slice(1).map(column => `${column} = excluded.${column}`);
  await tx.run(sql`
    WITH page AS MATERIALIZED (SELECT jsonb(value) AS row FROM json_each(${pageJson}))
    ${sql.raw(`
      INSERT INTO ${tableName} (${columns.join()}) SELECT ${values.join()} FROM page WHERE true
      ON CONFLICT (${columns[0]}) DO UPDATE SET ${assignments.join()}
    `)}
  `);
}

async function updatePrices(tx: Transaction, pageJson: string): Promise<void> {
  await tx.run(sql`
    WITH page (printing_key, nonfoil, foil, etched) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(${pageJson})
    )
    UPDATE printings SET nonfoil_cents = nonfoil, foil_cents = foil, etched_cents = etched
    FROM page
    WHERE printings.printing_key = page.printing_key
      AND (nonfoil_cents, foil_cents, etched_cents) IS NOT (nonfoil, foil, etched)
  `);
}

/** Stores a downloaded page, which is a JSON array of rows. */
export function storePage(
  tx: Transaction,
  kind: PageReference['kind'],
  pageJson: string,
): Promise<void> {
  return kind === 'prices' ? updatePrices(tx, pageJson) : upsertRows(tx, kind, pageJson);
}

/** Stores the rows that the download has not delivered yet, so that they can be used at once. */
export async function storeSearchResults(tx: Transaction, results: SearchResponse): Promise<void> {
  if (results.printings.length > 0) {
    await tx.insert(sets).values(results.sets).onConflictDoNothing();
    await tx.insert(cards).values(results.cards).onConflictDoNothing();
    await tx.insert(printings).values(results.printings).onConflictDoNothing();
  }
}

export async function clearCatalogue(tx: Transaction): Promise<void> {
  for (const table of [printings, cards, sets]) {
    await tx.delete(table);
  }
}
