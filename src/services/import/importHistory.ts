import { desc, eq } from 'drizzle-orm';
import { forEachBatch } from '../../domain/import/batches';
import type { ProgressCallback } from '../../domain/import/types';
import type { Queryable, Transaction } from '../database/database';
import { imports, importUndoBatches } from '../database/schema/imports';
import { commitMutations } from '../sync/commitMutations';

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
  await forEachBatch(
    batches.flatMap(batch => batch.drafts),
    onProgress,
    async drafts => {
      await commitMutations(tx, drafts);
    },
  );
  await tx.delete(importUndoBatches).where(isOfImport);
  await tx.delete(imports).where(eq(imports.id, importId));
}
