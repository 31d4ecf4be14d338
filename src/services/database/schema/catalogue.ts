import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Card, CardFace, Finish, Rarity } from '../../../domain/types/catalogue';

export const sets = sqliteTable('sets', {
  setCode: text().primaryKey(),
  name: text().notNull(),
  setType: text().notNull(),
  parentSetCode: text(),
  cardCount: integer().notNull(),
  releasedAt: text().notNull(),
  iconUrl: text(),
});

export const cards = sqliteTable('cards', {
  oracleId: text().primaryKey(),
  name: text().notNull(),
  normalizedName: text().notNull(),
  searchText: text().notNull(),
  printingCount: integer().notNull(),
  layout: text().notNull(),
  manaCost: text().notNull(),
  manaValue: real().notNull(),
  typeLine: text().notNull(),
  colors: text().notNull(),
  colorIdentity: text().notNull(),
  isPlayable: integer({ mode: 'boolean' }).notNull(),
  faces: text({ mode: 'json' }).$type<CardFace[]>().notNull(),
  legalities: text({ mode: 'json' }).$type<Card['legalities']>().notNull(),
});

export const printings = sqliteTable('printings', {
  printingKey: integer().primaryKey(),
  cardId: text().notNull(),
  oracleId: text().notNull(),
  setCode: text().notNull(),
  nonfoilCents: integer(),
  foilCents: integer(),
  etchedCents: integer(),
  collectorNumber: text().notNull(),
  collectorSortKey: text().notNull(),
  rarity: text().$type<Rarity>().notNull(),
  language: text().notNull(),
  finishes: text({ mode: 'json' }).$type<Finish[]>().notNull(),
  releasedAt: text().notNull(),
  frame: text().notNull(),
  isRegular: integer({ mode: 'boolean' }).notNull(),
  artist: text(),
  flavorName: text(),
  printedName: text(),
  tcgplayerId: integer(),
  thumbnailUrl: text(),
  imageUrl: text(),
  backImageUrl: text(),
  artUrl: text(),
});
