import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FilterCardType } from '../../../domain/collectionFilter';
import type { Finish, Rarity } from '../../../domain/types/catalogue';
import { cards, printings } from './catalogue';
import { entries } from './userData';

/** The bit of `ownedEntries.typeFlags` for each card type. */
export const CARD_TYPE_FLAGS: Record<FilterCardType, number> = {
  creature: 1,
  planeswalker: 2,
  battle: 4,
  instant: 8,
  sorcery: 16,
  artifact: 32,
  enchantment: 64,
  land: 128,
};

/**
 * One read-only row for each entry with a positive quantity, joined to the catalogue by triggers.
 * The catalogue columns are null until the entry's printing has been downloaded.
 */
export const ownedEntries = sqliteTable('owned_entries', {
  entryId: text().notNull(),
  cardId: text().notNull(),
  finish: text().$type<Finish>().notNull(),
  locationId: text(),
  quantity: integer().notNull(),
  isPrintingCertain: integer({ mode: 'boolean' }).notNull(),
  addedAt: integer().notNull(),
  unitPriceCents: integer(),
  /** 0 for an unpriced entry. */
  lineValueCents: integer().notNull(),
  oracleId: text(),
  setCode: text(),
  collectorSortKey: text(),
  rarity: text().$type<Rarity>(),
  normalizedName: text(),
  colors: text(),
  /** The `CARD_TYPE_FLAGS` of every type on any face. */
  typeFlags: integer().notNull(),
});

/** Read-only running totals of `ownedEntries`, kept by triggers. */
export const locationTotals = sqliteTable('location_totals', {
  /** The location's id, or the empty string for entries without a location. */
  locationKey: text().primaryKey(),
  entryCount: integer().notNull(),
  copyCount: integer().notNull(),
  unpricedCopyCount: integer().notNull(),
  valueCents: integer().notNull(),
});

/** Trigger writes are not reported, so a query on the tables above subscribes to these. */
export const OWNED_ENTRY_SOURCE_TABLES = [entries, printings, cards] as const;
