import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Finish } from '../../../domain/types/catalogue';
import type { Condition, Language, LocationKind } from '../../../domain/types/collection';
import type { DeckFormat, DeckSection } from '../../../domain/types/deck';

export const entries = sqliteTable('entries', {
  id: text().primaryKey(),
  cardId: text().notNull(),
  finish: text().$type<Finish>().notNull(),
  condition: text().$type<Condition>().notNull(),
  language: text().$type<Language>().notNull(),
  locationId: text(),
  quantity: integer().notNull(),
  isPrintingCertain: integer({ mode: 'boolean' }).notNull(),
  purchasePriceCents: integer(),
  purchaseCurrency: text(),
  note: text(),
  addedAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const locations = sqliteTable('locations', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text().$type<LocationKind>().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const decks = sqliteTable('decks', {
  id: text().primaryKey(),
  name: text().notNull(),
  format: text().$type<DeckFormat>().notNull(),
  isDeleted: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const deckCards = sqliteTable('deck_cards', {
  id: text().primaryKey(),
  deckId: text().notNull(),
  cardId: text().notNull(),
  section: text().$type<DeckSection>().notNull(),
  quantity: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const wantedItems = sqliteTable('wanted_items', {
  id: text().primaryKey(),
  oracleId: text().notNull(),
  requiredCardId: text(),
  cardId: text().notNull(),
  desiredQty: integer().notNull(),
  maxPriceCents: integer(),
  addedAt: integer().notNull(),
  updatedAt: integer().notNull(),
});

export const settings = sqliteTable('settings', {
  id: text().primaryKey(),
  displayName: text().notNull(),
  updatedAt: integer().notNull(),
});
