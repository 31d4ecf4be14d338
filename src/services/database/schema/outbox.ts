import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Mutation, RejectionReason } from '../../../domain/sync/mutations';
import type { PackedDraft } from '../../../domain/sync/packedDrafts';

/** Mutations that the server has not acknowledged, in commit order. */
export const outbox = sqliteTable('outbox', {
  sequence: integer().primaryKey(),
  id: text().notNull(),
  rowId: text().notNull(),
  targetRowId: text(),
  updatedAt: integer().notNull(),
  draft: text({ mode: 'json' }).$type<PackedDraft>().notNull(),
});

/** Mutations that the server refused, kept until the user dismisses them. */
export const rejectedMutations = sqliteTable('rejected_mutations', {
  id: text().primaryKey(),
  reason: text().$type<RejectionReason>().notNull(),
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
});
