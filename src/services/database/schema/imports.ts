import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PackedDraft } from '../../../domain/sync/packedDrafts';

/** The collection imports that were made on this device and have not been undone. */
export const imports = sqliteTable('imports', {
  id: integer().primaryKey(),
  fileName: text().notNull(),
  fingerprint: text().notNull(),
  copyCount: integer().notNull(),
  importedAt: integer().notNull(),
});

/** The drafts that undo one batch of an import. Batches are undone in descending `id` order. */
export const importUndoBatches = sqliteTable('import_undo_batches', {
  id: integer().primaryKey(),
  importId: integer().notNull(),
  drafts: text({ mode: 'json' }).$type<PackedDraft[]>().notNull(),
});
