import { and, eq } from 'drizzle-orm';
import { getDefaultFinish, getUnitPriceCents } from '../../domain/pricing';
import type { RecognizedCard } from '../../domain/recognition/ScanTracker';
import { getEntryId } from '../../domain/sync/rowIds';
import type { Finish, Printing } from '../../domain/types/catalogue';
import { UserError } from '../../domain/UserError';
import { getPrinting } from '../catalogue/printingQueries';
import type { Transaction } from '../database/database';
import { scanItems, type ScanMode } from '../database/schema/scanner';
import { locations } from '../database/schema/userData';
import { getWantedItemsByPrinting } from '../wanted/wantedQueries';
import {
  addEntryCopy,
  isEntryCertainOutsideSession,
  moveEntryCopies,
  removeEntryCopy,
  type ScanItemRow,
} from './scanItemEntries';
import type { ScannerSettings } from './scannerSettings';

// Each function writes the session and the collection in the caller's transaction, so they cannot
// diverge. A function that takes an `itemId` does nothing when the item has been removed.

export interface RecordedScan {
  itemId: number;
  unitPriceCents: number | null;
}

/** Returns `preferredFinish` if the printing has it, else its closest finish. */
function resolveFinish(finishes: readonly Finish[], preferredFinish: Finish): Finish {
  if (finishes.includes(preferredFinish)) {
    return preferredFinish;
  }
  const foilFinish =
    preferredFinish === 'nonfoil' ? undefined : finishes.find(finish => finish !== 'nonfoil');
  return foilFinish ?? getDefaultFinish(finishes);
}

async function requirePrinting(tx: Transaction, cardId: string): Promise<Printing> {
  const printing = await getPrinting(tx, cardId);
  if (!printing) {
    throw new UserError('That printing is no longer in the card list.');
  }
  return printing;
}

async function isWanted(tx: Transaction, printing: Printing): Promise<boolean> {
  const wantedItem = (await getWantedItemsByPrinting(tx, [printing])).get(printing.cardId);
  return wantedItem !== undefined && wantedItem.status !== 'acquired';
}

/** Returns null for a location that has been deleted since the user selected it. */
async function resolveLocationId(
  tx: Transaction,
  locationId: string | null,
): Promise<string | null> {
  const [location] = await tx
    .select({ id: locations.id })
    .from(locations)
    .where(and(eq(locations.id, locationId ?? ''), eq(locations.isDeleted, false)));
  return location?.id ?? null;
}

async function findItem(tx: Transaction, itemId: number): Promise<ScanItemRow | undefined> {
  const [item] = await tx.select().from(scanItems).where(eq(scanItems.id, itemId));
  return item;
}

async function changeItem(
  tx: Transaction,
  item: ScanItemRow,
  changes: Partial<ScanItemRow>,
): Promise<void> {
  const target = { ...item, ...changes };
  const printing = await requirePrinting(tx, target.cardId);
  target.finish = resolveFinish(printing.finishes, target.preferredFinish);
  if (item.isPrintingCertain || getEntryId(item) !== getEntryId(target)) {
    target.wasEntryCertain = await isEntryCertainOutsideSession(tx, target);
  }
  await moveEntryCopies(tx, item, target);
  await tx.update(scanItems).set(target).where(eq(scanItems.id, item.id));
}

export async function recordScan(
  tx: Transaction,
  card: RecognizedCard,
  settings: ScannerSettings,
): Promise<RecordedScan> {
  const printing = await requirePrinting(tx, card.cardId);
  const preferredFinish = settings.isFoil ? 'foil' : 'nonfoil';
  const key = {
    cardId: card.cardId,
    finish: resolveFinish(printing.finishes, preferredFinish),
    condition: settings.condition,
    language: card.language,
    locationId: await resolveLocationId(tx, settings.locationId),
  };
  const [item] = (await tx
    .insert(scanItems)
    .values({
      ...key,
      mode: settings.mode,
      quantity: 1,
      preferredFinish,
      isPrintingCertain: card.isPrintingCertain,
      isPrintingSelected: false,
      wasEntryCertain: await isEntryCertainOutsideSession(tx, key),
      wasWanted: await isWanted(tx, printing),
      rankedCardIds: card.rankedCardIds,
    })
    .returning()) as [ScanItemRow];
  await addEntryCopy(tx, item);
  return { itemId: item.id, unitPriceCents: getUnitPriceCents(printing, key.finish) };
}

/** Applies recognition's revised printing, unless the user has picked one. */
export async function correctScan(
  tx: Transaction,
  itemId: number,
  card: RecognizedCard,
): Promise<void> {
  const item = await findItem(tx, itemId);
  if (item && !item.isPrintingSelected) {
    const { cardId, language, isPrintingCertain, rankedCardIds } = card;
    await changeItem(tx, item, { cardId, language, isPrintingCertain, rankedCardIds });
  }
}

export async function selectScanPrinting(
  tx: Transaction,
  itemId: number,
  cardId: string,
): Promise<void> {
  const item = await findItem(tx, itemId);
  if (item) {
    await changeItem(tx, item, { cardId, isPrintingCertain: true, isPrintingSelected: true });
  }
}

export async function setScanFinish(
  tx: Transaction,
  itemId: number,
  preferredFinish: Finish,
): Promise<void> {
  const item = await findItem(tx, itemId);
  if (item) {
    await changeItem(tx, item, { preferredFinish });
  }
}

export async function addScanCopy(tx: Transaction, itemId: number): Promise<void> {
  const item = await findItem(tx, itemId);
  if (item) {
    await addEntryCopy(tx, item);
    await tx
      .update(scanItems)
      .set({ quantity: item.quantity + 1 })
      .where(eq(scanItems.id, itemId));
  }
}

/** Removes one copy, and the item with its last copy. */
export async function removeScanCopy(tx: Transaction, itemId: number): Promise<void> {
  const item = await findItem(tx, itemId);
  if (!item) {
    return;
  }
  await removeEntryCopy(tx, item);
  if (item.quantity > 1) {
    await tx
      .update(scanItems)
      .set({ quantity: item.quantity - 1 })
      .where(eq(scanItems.id, itemId));
  } else {
    await tx.delete(scanItems).where(eq(scanItems.id, itemId));
  }
}

/** Empties the session's log. The collection keeps the cards. */
export async function endScanSession(tx: Transaction, mode: ScanMode): Promise<void> {
  await tx.delete(scanItems).where(eq(scanItems.mode, mode));
}
