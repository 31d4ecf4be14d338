import { and, eq, ne } from 'drizzle-orm';
import { getEntryId } from '../../domain/sync/rowIds';
import type { EntryKey } from '../../domain/types/collection';
import { UserError } from '../../domain/UserError';
import { getPrinting } from '../catalogue/printingQueries';
import { getEntry } from '../collection/entryQueries';
import { addCopies, moveCopies, removeCopies, updateEntryDetails } from '../collection/entryWrites';
import { getOwnedQuantitiesByCard } from '../collection/ownedQuantities';
import type { Transaction } from '../database/database';
import { scanItems } from '../database/schema/scanner';

// Applies a change of a scan item to its collection entry. A price check has no entry.

export type ScanItemRow = typeof scanItems.$inferSelect;
type ItemKey = EntryKey & { id?: number };

const ENTRY_CHANGED_MESSAGE = 'This card has changed since you scanned it. Edit it in Collection.';

/** Returns the other items that put uncertain copies into the entry of `item`. */
async function listUncertainSiblings(tx: Transaction, item: ItemKey): Promise<ScanItemRow[]> {
  const rows = await tx
    .select()
    .from(scanItems)
    .where(
      and(
        eq(scanItems.mode, 'collection'),
        eq(scanItems.cardId, item.cardId),
        eq(scanItems.isPrintingCertain, false),
        ne(scanItems.id, item.id ?? -1),
      ),
    );
  return rows.filter(row => getEntryId(row) === getEntryId(item));
}

/** True when the entry of `item` has no uncertain copies other than those of this session. */
export async function isEntryCertainOutsideSession(
  tx: Transaction,
  item: ItemKey,
): Promise<boolean> {
  const [sibling] = await listUncertainSiblings(tx, item);
  return (
    sibling?.wasEntryCertain ?? (await getEntry(tx, getEntryId(item)))?.isPrintingCertain ?? true
  );
}

/** Clears the entry's "Check printing" mark when `item` was its only cause. */
async function restoreEntryCertainty(tx: Transaction, item: ScanItemRow): Promise<void> {
  if (item.isPrintingCertain || !item.wasEntryCertain) {
    return;
  }
  const siblings = await listUncertainSiblings(tx, item);
  if (siblings.length === 0 && (await getEntry(tx, getEntryId(item)))) {
    await updateEntryDetails(tx, item, { isPrintingCertain: true });
  }
}

/** False when the copies of `item` have been moved or removed outside the scanner. */
export async function hasEntryCopies(tx: Transaction, item: ScanItemRow): Promise<boolean> {
  return item.mode !== 'collection' || ((await getEntry(tx, getEntryId(item)))?.quantity ?? 0) > 0;
}

async function isCardOwned(tx: Transaction, cardId: string): Promise<boolean> {
  const printing = await getPrinting(tx, cardId);
  return (await getOwnedQuantitiesByCard(tx, printing ? [printing.oracleId] : [])).size > 0;
}

export async function addEntryCopy(tx: Transaction, item: ScanItemRow): Promise<void> {
  if (item.mode === 'collection') {
    await addCopies(tx, [
      { key: item, quantity: 1, details: { isPrintingCertain: item.isPrintingCertain } },
    ]);
  }
}

/** Throws `UserError` when the copy may now be in another entry, where it would stay unnoticed. */
export async function removeEntryCopy(tx: Transaction, item: ScanItemRow): Promise<void> {
  if (item.mode !== 'collection') {
    return;
  }
  if (!(await hasEntryCopies(tx, item)) && (await isCardOwned(tx, item.cardId))) {
    throw new UserError(ENTRY_CHANGED_MESSAGE);
  }
  await removeCopies(tx, [{ key: item, quantity: 1 }]);
  if (item.quantity === 1) {
    await restoreEntryCertainty(tx, item);
  }
}

export async function moveEntryCopies(
  tx: Transaction,
  item: ScanItemRow,
  target: ScanItemRow,
): Promise<void> {
  if (item.mode !== 'collection') {
    return;
  }
  if (!(await hasEntryCopies(tx, item))) {
    throw new UserError(ENTRY_CHANGED_MESSAGE);
  }
  const { quantity, isPrintingCertain } = target;
  const isSameEntry = getEntryId(item) === getEntryId(target);
  if (!isSameEntry || (item.isPrintingCertain && !isPrintingCertain)) {
    await moveCopies(tx, [{ key: item, targetKey: target, quantity, isPrintingCertain }]);
  }
  if (!isSameEntry || isPrintingCertain) {
    await restoreEntryCertainty(tx, item);
  }
}
