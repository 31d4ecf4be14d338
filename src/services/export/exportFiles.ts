import { sql, type SQLWrapper } from 'drizzle-orm';
import { format } from 'date-fns/format';
import {
  formatDecklist,
  formatWantedList,
  type DecklistFormat,
} from '../../domain/export/cardLists';
import {
  formatCsvHeader,
  formatCsvRows,
  type CsvLayout,
  type ExportEntry,
} from '../../domain/export/collectionCsv';
import { forEachBatch } from '../../domain/import/batches';
import type { ProgressCallback } from '../../domain/import/types';
import { UserError } from '../../domain/UserError';
import { getRemainingQuantity } from '../../domain/wanted/wantedStatus';
import type { TextFile } from '../../platform/device';
import type { Queryable } from '../database/database';
import { buildInListSql } from '../database/printingSql';
import { readJsonValue } from '../database/readJsonValue';
import { cards, printings, sets } from '../database/schema/catalogue';
import { ownedEntries } from '../database/schema/ownedEntries';
import { entries, locations } from '../database/schema/userData';
import { getDeckDetail } from '../decks/deckQueries';
import { listWantedItems } from '../wanted/wantedQueries';

interface CollectionExportRequest {
  layout: CsvLayout;
  /** By default the whole collection. */
  entryIds?: readonly string[];
  currentTime: number;
}

const INCOMPLETE_CATALOGUE_MESSAGE =
  'Some of these cards are still downloading. Try again when the card catalogue is complete.';

const ENTRY_ORDER = [
  ownedEntries.normalizedName,
  ownedEntries.setCode,
  ownedEntries.collectorSortKey,
  ownedEntries.entryId,
];

const EXPORT_COLUMNS: Record<keyof ExportEntry, SQLWrapper> = {
  cardId: entries.cardId,
  finish: entries.finish,
  condition: entries.condition,
  language: entries.language,
  quantity: entries.quantity,
  isPrintingCertain: sql`json(iif(${entries.isPrintingCertain}, 'true', 'false'))`,
  purchasePriceCents: entries.purchasePriceCents,
  purchaseCurrency: entries.purchaseCurrency,
  note: entries.note,
  addedAt: entries.addedAt,
  name: cards.name,
  setCode: printings.setCode,
  setName: sets.name,
  collectorNumber: printings.collectorNumber,
  rarity: printings.rarity,
  locationName: locations.name,
  locationKind: locations.kind,
};

function listSortedEntryIds(db: Queryable, entryIds?: readonly string[]): Promise<string[]> {
  return readJsonValue(
    db,
    sql`SELECT json_group_array(${ownedEntries.entryId} ORDER BY ${sql.join(ENTRY_ORDER, sql`, `)})
      FROM ${ownedEntries} WHERE ${entryIds ? buildInListSql(ownedEntries.entryId, entryIds) : sql`true`}`,
  );
}

/** Returns those of `entryIds` that still have copies, in the same order. */
function listExportEntries(db: Queryable, entryIds: string[]): Promise<ExportEntry[]> {
  const fields = Object.entries(EXPORT_COLUMNS).map(([name, column]) => sql`${name}, ${column}`);
  return readJsonValue(
    db,
    sql`SELECT json_group_array(json_object(${sql.join(fields, sql`, `)}) ORDER BY ids.key)
      FROM json_each(${JSON.stringify(entryIds)}) AS ids
      CROSS JOIN ${entries} ON ${entries.id} = ids.value
      LEFT JOIN ${printings} ON ${printings.cardId} = ${entries.cardId}
      LEFT JOIN ${cards} INDEXED BY card_summaries ON ${cards.oracleId} = ${printings.oracleId}
      LEFT JOIN ${sets} ON ${sets.setCode} = ${printings.setCode}
      LEFT JOIN ${locations} ON ${locations.id} = ${entries.locationId}
      WHERE ${entries.quantity} > 0`,
  );
}

export async function exportCollection(
  db: Queryable,
  { layout, entryIds, currentTime }: CollectionExportRequest,
  onProgress: ProgressCallback,
): Promise<TextFile> {
  const parts = [formatCsvHeader(layout)];
  await forEachBatch(await listSortedEntryIds(db, entryIds), onProgress, async batch => {
    const batchEntries = await listExportEntries(db, batch);
    // Moxfield's layout has no id column, so an entry without a name could not be read back.
    if (layout === 'moxfield' && batchEntries.some(entry => entry.name === null)) {
      throw new UserError(INCOMPLETE_CATALOGUE_MESSAGE);
    }
    parts.push(formatCsvRows(batchEntries, layout));
  });
  return {
    fileName: `collection-${layout}-${format(currentTime, 'yyyy-MM-dd')}.csv`,
    mimeType: 'text/csv',
    text: parts.join(''),
  };
}

export async function exportDeck(
  db: Queryable,
  deckId: string,
  decklistFormat: DecklistFormat,
): Promise<TextFile> {
  const detail = await getDeckDetail(db, deckId);
  if (!detail) {
    throw new UserError('This deck no longer exists.');
  }
  if (detail.unresolvedCount > 0) {
    throw new UserError(INCOMPLETE_CATALOGUE_MESSAGE);
  }
  if (detail.lines.length === 0) {
    throw new UserError('This deck has no cards to export yet.');
  }
  const baseName = detail.deck.name.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, '');
  return {
    fileName: `${baseName || 'deck'}-${decklistFormat}.txt`,
    mimeType: 'text/plain',
    text: formatDecklist(detail.lines, decklistFormat),
  };
}

/** `remaining` lists the copies that are not owned yet, and `all` every item in full. */
type WantedListScope = 'remaining' | 'all';

export async function exportWantedList(db: Queryable, scope: WantedListScope): Promise<TextFile> {
  const items = (await listWantedItems(db))
    .map(item => ({
      quantity: scope === 'all' ? item.desiredQty : getRemainingQuantity(item),
      name: item.printing.name,
      printing: item.requiredCardId ? item.printing : null,
    }))
    .filter(item => item.quantity > 0);
  if (items.length === 0) {
    throw new UserError('There are no cards left to get on your wanted list.');
  }
  return { fileName: 'wanted-list.txt', mimeType: 'text/plain', text: formatWantedList(items) };
}
