import { desc, eq } from 'drizzle-orm';
import type { ProgressCallback } from '../../domain/import/types';
import { unpackDraft } from '../../domain/sync/packedDrafts';
import type { Queryable, Transaction } from '../database/database';
import { imports, importUndoBatches } from '../database/schema/imports';
import { commitMutations } from '../sync/commitMutations';
import { writeEntryBatches } from './writeEntryBatches';

export type ImportRecord = typeof imports.$inferSelect;

/** Returns the imports of this device, newest first. */
export function listImports(db: Queryable): Promise<ImportRecord[]> {
  return db.select().from(imports).orderBy(desc(imports.id));
}

/** Removes the imported copies that are still in the entries that the import added them to. */
export async function undoImport(
  tx: Transaction,
  importId: number,
  onProgress: ProgressCallback,
): Promise<void> {
  const isOfImport = eq(importUndoBatches.importId, importId);
  const batches = await tx
    .select({ drafts: importUndoBatches.drafts })
    .from(importUndoBatches)
    .where(isOfImport)
    .orderBy(desc(importUndoBatches.id));
  const drafts = batches.flatMap(batch => batch.drafts);
  await writeEntryBatches(tx, drafts, onProgress, async batch => {
    await commitMutations(tx, batch.map(unpackDraft));
  });
  await tx.delete(importUndoBatches).where(isOfImport);
  await tx.delete(imports).where(eq(imports.id, importId));
}
