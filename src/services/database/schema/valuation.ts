import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last response to each valuation request, for use offline. */
export const valuationResponses = sqliteTable('valuation_responses', {
  key: text().primaryKey(),
  fetchedAt: integer().notNull(),
  body: text({ mode: 'json' }).notNull(),
});
