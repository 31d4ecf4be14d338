import type { EntryDetailsForm } from '../../domain/entryDetailsForm';
import { getDefaultFinish } from '../../domain/pricing';
import type { MutationDraft } from '../../domain/sync/mutations';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { Entry, EntryKey } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { getEntry } from '../collection/entryQueries';
import { setEntryQuantity, updateEntryDetails } from '../collection/entryWrites';
import type { Transaction } from '../database/database';

export const DEFAULT_PURCHASE_CURRENCY = 'USD';

/** Returns the key of a near mint English copy in the printing's default finish, without a location. */
export function buildDefaultEntryKey({
  cardId,
  finishes,
}: Pick<PrintingSummary, 'cardId' | 'finishes'>): EntryKey {
  return {
    cardId,
    finish: getDefaultFinish(finishes),
    condition: 'NM',
    language: 'en',
    locationId: null,
  };
}

/**
 * Applies a stepper tap to the stored quantity, which may be ahead of the rendered one.
 * It stops at 1, because a deletion needs the user's confirmation.
 */
export async function stepEntryQuantity(
  tx: Transaction,
  entryId: string,
  delta: number,
): Promise<MutationDraft[]> {
  const entry = await getEntry(tx, entryId);
  if (!entry) {
    throw new UserError('These copies are no longer in your collection.');
  }
  const quantity = entry.quantity + delta;
  return quantity < 1 ? [] : setEntryQuantity(tx, entry, quantity);
}

/** Writes only the fields that differ from `entry`, so that another device's edit of the other one survives. */
export async function saveEntryDetails(
  tx: Transaction,
  entry: Entry,
  { purchasePriceCents, note }: EntryDetailsForm,
): Promise<MutationDraft[]> {
  const purchaseCurrency =
    purchasePriceCents === null ? null : (entry.purchaseCurrency ?? DEFAULT_PURCHASE_CURRENCY);
  const changes = {
    ...(purchasePriceCents !== entry.purchasePriceCents && {
      purchasePriceCents,
      purchaseCurrency,
    }),
    ...(note !== entry.note && { note }),
  };
  return Object.keys(changes).length === 0 ? [] : updateEntryDetails(tx, entry, changes);
}
