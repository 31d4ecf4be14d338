import type { EntryDetailsForm } from '../../domain/entryDetailsForm';
import { getDefaultFinish } from '../../domain/pricing';
import type { MutationDraft } from '../../domain/sync/mutations';
import { buildEntryKey } from '../../domain/sync/rowKeys';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { Entry, EntryKey } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { getEntry } from '../collection/entryQueries';
import { addCopies, setEntryQuantity, updateEntryDetails } from '../collection/entryWrites';
import type { Transaction } from '../database/database';

export const DEFAULT_PURCHASE_CURRENCY = 'USD';

/** Returns the key of a near mint English copy in the printing's default finish, without a location. */
export function buildDefaultEntryKey({
  cardId,
  finishes,
}: Pick<PrintingSummary, 'cardId' | 'finishes'>): EntryKey {
  return buildEntryKey({ cardId, finish: getDefaultFinish(finishes) });
}

async function getExistingEntry(tx: Transaction, entryId: string): Promise<Entry> {
  const entry = await getEntry(tx, entryId);
  if (!entry) {
    throw new UserError('These copies are no longer in your collection.');
  }
  return entry;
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
  const entry = await getExistingEntry(tx, entryId);
  const quantity = entry.quantity + delta;
  return quantity < 1 ? [] : setEntryQuantity(tx, entry, quantity);
}

function getPurchaseCurrency(entry: Entry, purchasePriceCents: number | null): string | null {
  return purchasePriceCents === null ? null : (entry.purchaseCurrency ?? DEFAULT_PURCHASE_CURRENCY);
}

/** Writes only the fields that differ from `entry`, so that another device's edit of the other one survives. */
export async function saveEntryDetails(
  tx: Transaction,
  entry: Entry,
  { purchasePriceCents, note }: EntryDetailsForm,
): Promise<MutationDraft[]> {
  await getExistingEntry(tx, entry.id);
  const changes = {
    ...(purchasePriceCents !== entry.purchasePriceCents && {
      purchasePriceCents,
      purchaseCurrency: getPurchaseCurrency(entry, purchasePriceCents),
    }),
    ...(note !== entry.note && { note }),
  };
  return Object.keys(changes).length === 0 ? [] : updateEntryDetails(tx, entry, changes);
}

/** Adds the copies of a deleted `entry` again, with the form's purchase price and note. */
export function restoreEntry(
  tx: Transaction,
  entry: Entry,
  { purchasePriceCents, note }: EntryDetailsForm,
): Promise<MutationDraft[]> {
  const { quantity, isPrintingCertain, addedAt } = entry;
  const purchaseCurrency = getPurchaseCurrency(entry, purchasePriceCents);
  const details = { isPrintingCertain, addedAt, purchasePriceCents, purchaseCurrency, note };
  return addCopies(tx, [{ key: entry, quantity, details }]);
}
