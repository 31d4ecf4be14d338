import type { EntryDetails, MutationDraft } from '../../src/domain/sync/mutations';
import { getEntryId } from '../../src/domain/sync/rowIds';
import type { EntryKey } from '../../src/domain/types/collection';
import { addCopies } from '../../src/services/collection/entryWrites';
import type { Database } from '../../src/services/database/database';
import { createLocation } from '../../src/services/locations/locationWrites';
import { commitMutations } from '../../src/services/sync/commitMutations';

export type EntryFixture = Partial<Omit<EntryKey, 'cardId'>> & EntryDetails & { quantity?: number };

/** Adds copies of `printing` to the collection and returns their entry's key and id. */
export async function addEntry(
  database: Database,
  printing: { cardId: string },
  fixture: EntryFixture = {},
) {
  const {
    finish = 'nonfoil',
    condition = 'NM',
    language = 'en',
    locationId = null,
    quantity = 1,
    ...details
  } = fixture;
  const key: EntryKey = { cardId: printing.cardId, finish, condition, language, locationId };
  await database.transaction(tx => addCopies(tx, [{ key, quantity, details }]));
  return { ...key, id: getEntryId(key) };
}

/** Creates a box and returns its id. */
export async function addLocation(database: Database, name: string) {
  const { locationId } = await database.transaction(tx =>
    createLocation(tx, { name, kind: 'box' }),
  );
  return locationId;
}

export async function commitDrafts(database: Database, drafts: MutationDraft[]) {
  await database.transaction(tx => commitMutations(tx, drafts));
}
