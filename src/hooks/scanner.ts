import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { RecognizedCard } from '../domain/recognition/ScanTracker';
import { printings } from '../services/database/schema/catalogue';
import { unmatchedScans, type ScanMode } from '../services/database/schema/scanner';
import { readStoredValue, writeStoredValue } from '../services/database/storedValues';
import { SCANNER_SETTINGS, type ScannerSettings } from '../services/scanner/scannerSettings';
import {
  getScanSessionSummary,
  listScanItems,
  SCAN_SESSION_TABLES,
  type ScanItem,
  type ScanSessionSummary,
} from '../services/scanner/scanSessionQueries';
import { correctScan, recordScan } from '../services/scanner/scanSessionWrites';
import { listUnmatchedScans, type UnmatchedScan } from '../services/scanner/unmatchedScans';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

/** From this price a scan gives the stronger haptic feedback. */
const VALUABLE_CARD_CENTS = 500;
/** The time for which the toast stays after its card has left the view. */
const TOAST_DURATION_MS = 6000;
const SCAN_ITEM_PAGE_SIZE = 50;

export function useUpdateScannerSettings(): (changes: Partial<ScannerSettings>) => void {
  return useDatabaseMutation(async (tx, changes: Partial<ScannerSettings>) => {
    const settings = await readStoredValue(tx, SCANNER_SETTINGS);
    await writeStoredValue(tx, SCANNER_SETTINGS, { ...settings, ...changes });
  }).mutate;
}

export function useScanSessionSummary(mode: ScanMode): UseQueryResult<ScanSessionSummary> {
  return useDatabaseQuery({
    queryKey: ['scanSessionSummary', mode],
    tables: SCAN_SESSION_TABLES,
    queryFn: db => getScanSessionSummary(db, mode),
  });
}

export function useScanItems(mode: ScanMode): UseInfiniteQueryResult<ScanItem[]> {
  return usePagedDatabaseQuery({
    queryKey: ['scanItems', mode],
    tables: SCAN_SESSION_TABLES,
    pageSize: SCAN_ITEM_PAGE_SIZE,
    queryFn: (db, range) => listScanItems(db, mode, range),
  });
}

export function useUnmatchedScans(): UseQueryResult<UnmatchedScan[]> {
  return useDatabaseQuery({
    queryKey: ['unmatchedScans'],
    tables: [unmatchedScans, printings],
    queryFn: listUnmatchedScans,
  });
}

interface ScanRecorder {
  /** The item that the toast shows. */
  toastItemId: number | null;
  onCardConfirmed(card: RecognizedCard): Promise<void>;
  onCardCorrected(card: RecognizedCard): Promise<void>;
  onCardInViewChange(isCardInView: boolean): void;
}

/** Writes the camera's cards to the scan session, and times the toast. */
export function useScanRecorder(isToastHeld: boolean): ScanRecorder {
  const { triggerHaptic } = usePlatform();
  const lastItemId = useRef<number | null>(null);
  const [toastItemId, setToastItemId] = useState<number | null>(null);
  const [isCardInView, setIsCardInView] = useState(false);

  const { mutateAsync: addScan } = useDatabaseMutation(async (tx, card: RecognizedCard) =>
    recordScan(tx, card, await readStoredValue(tx, SCANNER_SETTINGS)),
  );
  const { mutateAsync: updateScan } = useDatabaseMutation(async (tx, card: RecognizedCard) => {
    if (lastItemId.current !== null) {
      await correctScan(tx, lastItemId.current, card);
    }
  });

  useEffect(() => {
    if (toastItemId === null || isCardInView || isToastHeld) {
      return undefined;
    }
    // The timer can fire between the next scan and this effect's cleanup, and must not hide that toast.
    const hideToast = (): void =>
      setToastItemId(itemId => (itemId === toastItemId ? null : itemId));
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toastItemId, isCardInView, isToastHeld]);

  // The mutations show their own failures, so a rejection only means that nothing was written.
  return {
    toastItemId,
    onCardInViewChange: setIsCardInView,
    async onCardConfirmed(card) {
      const scan = await addScan(card).catch(() => null);
      lastItemId.current = scan?.itemId ?? null;
      setToastItemId(lastItemId.current);
      if (scan) {
        triggerHaptic((scan.unitPriceCents ?? 0) >= VALUABLE_CARD_CENTS ? 'strong' : 'light');
      }
    },
    onCardCorrected: card => updateScan(card).catch(() => undefined),
  };
}
