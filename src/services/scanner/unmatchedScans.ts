import { desc, eq, isNull } from 'drizzle-orm';
import { Recognizer, type RecognitionIndex } from '../../domain/recognition/Recognizer';
import { replayFrames } from '../../domain/recognition/replayFrames';
import { isSameTitle } from '../../domain/recognition/UnmatchedTextTracker';
import type { PrintingSummary } from '../../domain/types/catalogue';
import type { TextFrame } from '../../domain/types/textFrame';
import { UserError } from '../../domain/UserError';
import { getPrintingSummaries } from '../catalogue/printingQueries';
import type { Database, Queryable, Transaction } from '../database/database';
import { unmatchedScans } from '../database/schema/scanner';
import { createCandidateSource } from './candidateSource';
import type { ScannerSettings } from './scannerSettings';
import { recordScan } from './scanSessionWrites';

const MAX_UNMATCHED_SCAN_COUNT = 500;

export interface UnmatchedScan {
  id: number;
  title: string;
  /** False until the text has been matched against an updated catalogue. */
  isRetried: boolean;
  matchedPrinting: PrintingSummary | null;
}

/** Queues the text of a card, unless a reading of the same title is already queued. */
export async function queueUnmatchedScan(
  tx: Transaction,
  title: string,
  frame: TextFrame,
): Promise<void> {
  const queued = await tx.select({ title: unmatchedScans.title }).from(unmatchedScans);
  if (queued.some(scan => isSameTitle(scan.title, title))) {
    return;
  }
  if (queued.length >= MAX_UNMATCHED_SCAN_COUNT) {
    throw new UserError(
      `${MAX_UNMATCHED_SCAN_COUNT} cards are saved for later. Review them to save more.`,
    );
  }
  await tx.insert(unmatchedScans).values({ title, frame, isRetried: false });
}

/** Returns the queue, newest first. */
export async function listUnmatchedScans(db: Queryable): Promise<UnmatchedScan[]> {
  const { id, title, isRetried, matchedCard } = unmatchedScans;
  const rows = await db
    .select({ id, title, isRetried, matchedCard })
    .from(unmatchedScans)
    .orderBy(desc(id));
  const summaries = await getPrintingSummaries(
    db,
    rows.flatMap(row => row.matchedCard?.cardId ?? []),
  );
  return rows.map(({ matchedCard: card, ...row }) => ({
    ...row,
    matchedPrinting: (card && summaries.get(card.cardId)) ?? null,
  }));
}

export async function hasScanWithoutMatch(db: Queryable): Promise<boolean> {
  const rows = await db
    .select({ id: unmatchedScans.id })
    .from(unmatchedScans)
    .where(isNull(unmatchedScans.matchedCard))
    .limit(1);
  return rows.length > 0;
}

/** Matches the queued text against `index` and stores the results for review. It adds no card. */
export async function retryUnmatchedScans(
  database: Database,
  index: RecognitionIndex,
): Promise<void> {
  const source = createCandidateSource(database.reader);
  const scans = await database.reader
    .select()
    .from(unmatchedScans)
    .where(isNull(unmatchedScans.matchedCard));
  for (const { id, frame } of scans) {
    // The frame stands for text that stayed in view, so it counts as the two readings that a match needs.
    const [matchedCard = null] = await replayFrames(new Recognizer(index, source), [frame, frame]);
    await database.transaction(tx =>
      tx
        .update(unmatchedScans)
        .set({ isRetried: true, matchedCard })
        .where(eq(unmatchedScans.id, id)),
    );
  }
}

export async function discardUnmatchedScan(tx: Transaction, id: number): Promise<void> {
  await tx.delete(unmatchedScans).where(eq(unmatchedScans.id, id));
}

/** Records the card that a retry matched, as if it had just been scanned. */
export async function acceptUnmatchedScan(
  tx: Transaction,
  id: number,
  settings: ScannerSettings,
): Promise<void> {
  const [scan] = await tx.select().from(unmatchedScans).where(eq(unmatchedScans.id, id));
  if (scan?.matchedCard) {
    await recordScan(tx, scan.matchedCard, { ...settings, mode: 'collection' });
    await discardUnmatchedScan(tx, id);
  }
}
