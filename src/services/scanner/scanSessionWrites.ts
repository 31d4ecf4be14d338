import { and, eq } from 'drizzle-orm';
import { getUnitPriceCents, resolveFinish } from '../../domain/pricing';
import type { RecognizedCard } from '../../domain/recognition/ScanTracker';
import { getEntryId } from '../../domain/sync/rowIds';
import type { Finish, Printing } from '../../domain/types/catalogue';
import { UserError } from '../../domain/UserError';
import { getPrinting, listPrintingsOfCard } from '../catalogue/printingQueries';
import type { Transaction } from '../database/database';
import { scanItems, type ScanMode } from '../database/schema/scanner';
import { locations } from '../database/schema/userData';
import { isPrintingWanted } from '../wanted/wantedQueries';
import {
  addEntryCopy,
  hasEntryCopies,
  isEntryCertainOutsideSession,
  moveEntryCopies,
  removeEntryCopy,
  type ScanItemRow,
} from './scanItemEntries';
import type { ScannerSettings } from './scannerSettings';

// Each function writes the session and the collection in the caller's transaction, so they cannot
// diverge. A function that takes an `itemId` does nothing when the item has been removed.

interface RecordedScan {
  itemId: number;
  unitPriceCents: number | null;
}

/** A foil and an etched finish substitute for each other before a nonfoil one does. */
function resolveScanFinish(finishes: readonly Finish[], preferredFinish: Finish): Finish {
  const foilFinishes = finishes.filter(finish => finish !== 'nonfoil');
  const isFoil = preferredFinish !== 'nonfoil' && foilFinishes.length > 0;
  return resolveFinish(isFoil ? foilFinishes : finishes, preferredFinish);
}

async function requirePrinting(tx: Transaction, cardId: string): Promise<Printing> {
  const printing = await getPrinting(tx, cardId);
  if (!printing) {
    throw new UserError('That printing is no longer in the card catalogue.');
  }
  return printing;
}

/** Some sets list the foil of a card as a printing of its own, "231★", with the same text. */
async function resolveRecognizedPrinting(
  tx: Transaction,
  cardId: string,
  preferredFinish: Finish,
): Promise<Printing> {
  const printing = await requirePrinting(tx, cardId);
  if (preferredFinish === 'nonfoil' || printing.finishes.some(finish => finish !== 'nonfoil')) {
    return printing;
  }
  const foilPrinting = (await listPrintingsOfCard(tx, printing.oracleId)).find(
    ({ setCode, collectorNumber, finishes }) =>
      setCode === printing.setCode &&
      collectorNumber === `${printing.collectorNumber}★` &&
      finishes.includes('foil'),
  );
  return foilPrinting ? requirePrinting(tx, foilPrinting.cardId) : printing;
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

/** Deleting a location moves its copies to no location, and the returned item follows them. */
async function findItem(tx: Transaction, itemId: number): Promise<ScanItemRow | undefined> {
  const [item] = await tx.select().from(scanItems).where(eq(scanItems.id, itemId));
  return item && { ...item, locationId: await resolveLocationId(tx, item.locationId) };
}

async function changeItem(
  tx: Transaction,
  item: ScanItemRow,
  changes: Partial<ScanItemRow>,
): Promise<void> {
  const target = { ...item, ...changes };
  const printing = await requirePrinting(tx, target.cardId);
  target.finish = resolveScanFinish(printing.finishes, target.preferredFinish);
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
  const preferredFinish = settings.isFoil ? 'foil' : 'nonfoil';
  const printing = await resolveRecognizedPrinting(tx, card.cardId, preferredFinish);
  const key = {
    cardId: printing.cardId,
    finish: resolveScanFinish(printing.finishes, preferredFinish),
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
      wasWanted: await isPrintingWanted(tx, printing),
      rankedCardIds: card.rankedCardIds,
    })
    .returning()) as [ScanItemRow];
  await addEntryCopy(tx, item);
  return { itemId: item.id, unitPriceCents: getUnitPriceCents(printing, key.finish) };
}

/** Applies recognition's revised printing, unless the user has picked one or edited the entry. */
export async function correctScan(
  tx: Transaction,
  itemId: number,
  card: RecognizedCard,
): Promise<void> {
  const item = await findItem(tx, itemId);
  if (item && !item.isPrintingSelected && (await hasEntryCopies(tx, item))) {
    const { language, isPrintingCertain, rankedCardIds } = card;
    const { cardId } = await resolveRecognizedPrinting(tx, card.cardId, item.preferredFinish);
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
