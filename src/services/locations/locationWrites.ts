import { and, eq, gt } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import type { LocationForm } from '../../domain/locationForm';
import type { MutationDraft } from '../../domain/sync/mutations';
import type { FieldsByTable } from '../../domain/sync/syncedRows';
import { UserError } from '../../domain/UserError';
import { moveCopies } from '../collection/entryWrites';
import type { Transaction } from '../database/database';
import { entries } from '../database/schema/userData';
import { commitMutations } from '../sync/commitMutations';
import { listLocations } from './locationQueries';

// Each function returns the drafts that undo it.

function upsertLocation(
  tx: Transaction,
  id: string,
  fields: FieldsByTable['locations'],
): Promise<MutationDraft[]> {
  return commitMutations(tx, [{ type: 'upsert', table: 'locations', key: { id }, fields }]);
}

/** Exports identify a location by name, so two locations must not share one. */
async function assertNameIsUnused(tx: Transaction, id: string, name: string): Promise<void> {
  const duplicate = (await listLocations(tx)).find(
    location => location.id !== id && location.name.toLowerCase() === name.toLowerCase(),
  );
  if (duplicate) {
    throw new UserError(`You already have a location called “${duplicate.name}”.`);
  }
}

export async function createLocation(
  tx: Transaction,
  form: LocationForm,
): Promise<{ locationId: string; undoDrafts: MutationDraft[] }> {
  const locationId = uuidV4();
  await assertNameIsUnused(tx, locationId, form.name);
  return { locationId, undoDrafts: await upsertLocation(tx, locationId, form) };
}

export async function updateLocation(
  tx: Transaction,
  locationId: string,
  form: LocationForm,
): Promise<MutationDraft[]> {
  await assertNameIsUnused(tx, locationId, form.name);
  return upsertLocation(tx, locationId, form);
}

/** Deletes the location and keeps its copies, which move to no location. */
export async function deleteLocation(
  tx: Transaction,
  locationId: string,
): Promise<MutationDraft[]> {
  const storedEntries = await tx
    .select()
    .from(entries)
    .where(and(eq(entries.locationId, locationId), gt(entries.quantity, 0)));
  const undoMoves = await moveCopies(
    tx,
    storedEntries.map(entry => ({
      key: entry,
      targetKey: { ...entry, locationId: null },
      quantity: entry.quantity,
    })),
  );
  const undoDeletion = await upsertLocation(tx, locationId, { isDeleted: true });
  return [...undoDeletion, ...undoMoves];
}
