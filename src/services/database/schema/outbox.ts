import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Mutation, RejectionReason } from '../../../domain/sync/mutations';

/** Mutations that the server has not acknowledged, in commit order. */
export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey(),
  rowId: text().notNull(),
  targetRowId: text(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
});

/** Mutations that the server refused, kept until the user dismisses them. */
export const rejectedMutations = sqliteTable('rejected_mutations', {
  id: text().primaryKey(),
  reason: text().$type<RejectionReason>().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
});
