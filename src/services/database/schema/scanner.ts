import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RecognizedCard } from '../../../domain/recognition/ScanTracker';
import type { Finish } from '../../../domain/types/catalogue';
import type { Condition, Language } from '../../../domain/types/collection';
import type { TextFrame } from '../../../domain/types/textFrame';

/** `collection` items have been added to the collection; `priceCheck` items have not. */
export type ScanMode = 'collection' | 'priceCheck';

/** The scan session: one row for each confirmed card. */
export const scanItems = sqliteTable('scan_items', {
  id: integer().primaryKey({ autoIncrement: true }),
  mode: text().$type<ScanMode>().notNull(),
  cardId: text().notNull(),
  finish: text().$type<Finish>().notNull(),
  condition: text().$type<Condition>().notNull(),
  language: text().$type<Language>().notNull(),
  locationId: text(),
  quantity: integer().notNull(),
  /** The finish to use whenever the item's printing has it. */
  preferredFinish: text().$type<Finish>().notNull(),
  isPrintingCertain: integer({ mode: 'boolean' }).notNull(),
  /** True once the user has picked the printing, after which recognition does not correct it. */
  isPrintingSelected: integer({ mode: 'boolean' }).notNull(),
  /** False when the entry held uncertain copies from outside the session. */
  wasEntryCertain: integer({ mode: 'boolean' }).notNull(),
  wasWanted: integer({ mode: 'boolean' }).notNull(),
  rankedCardIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});

/** Cards that were read offline and matched nothing. */
export const unmatchedScans = sqliteTable('unmatched_scans', {
  id: integer().primaryKey({ autoIncrement: true }),
  title: text().notNull(),
  frame: text({ mode: 'json' }).$type<TextFrame>().notNull(),
  isRetried: integer({ mode: 'boolean' }).notNull(),
  matchedCard: text({ mode: 'json' }).$type<RecognizedCard>(),
});
