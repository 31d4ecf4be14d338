import type { MutationDraft } from '../../domain/sync/mutations';
import { SETTINGS_ID } from '../../domain/sync/rowIds';
import type { Queryable, Transaction } from '../database/database';
import { settings } from '../database/schema/userData';
import { commitMutations } from '../sync/commitMutations';

/** Returns null until the first sync has delivered the settings row. */
export async function getDisplayName(db: Queryable): Promise<string | null> {
  const [row] = await db.select({ displayName: settings.displayName }).from(settings);
  return row?.displayName ?? null;
}

export function setDisplayName(tx: Transaction, displayName: string): Promise<MutationDraft[]> {
  return commitMutations(tx, [
    { type: 'upsert', table: 'settings', key: { id: SETTINGS_ID }, fields: { displayName } },
  ]);
}
