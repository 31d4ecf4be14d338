import type { Candidate } from './candidate';
import { hasExactTitle } from './cardEvidence';
import type { Observation } from './Observation';
import type { PrintingChoice } from './PrintingTally';
import { findWinner, MIN_MARGIN, rankCandidates, scoreFrames } from './ranking';
import { TrackedCard } from './TrackedCard';

export type RecognizedCard = PrintingChoice;

/** `corrected` revises the printing or the language of the card that was confirmed last. */
export interface ScanEvent {
  type: 'confirmed' | 'corrected';
  card: RecognizedCard;
}

/** The specificity from which one frame counts as a reading of a card. */
const MIN_READING_SPECIFICITY = 1.5;
const REQUIRED_READING_COUNT = 2;
/** One reading with this score suffices, unless it would replace a card in view. */
const CONCLUSIVE_SCORE = 7.75;

const MAX_WINDOW_LENGTH = 4;
const MAX_WINDOW_MS = 1500;

function isReadingOf(observation: Observation, candidate: Candidate): boolean {
  return scoreFrames([observation], candidate).specificity >= MIN_READING_SPECIFICITY;
}

function isTrackedCardVisible(observation: Observation, tracked: TrackedCard): boolean {
  const { candidate } = tracked;
  const bestScore = rankCandidates([observation])[0]?.score ?? 0;
  return (
    isReadingOf(observation, candidate) &&
    bestScore - scoreFrames([observation], candidate).score < MIN_MARGIN &&
    !tracked.isOtherPrinting(observation)
  );
}

/** Turns a sequence of frames into one event for each card that enters the view. */
export class ScanTracker {
  private tracked: TrackedCard | null = null;
  /** The `normalizedName` of the card that `tracked` replaced, which may still lie beside it. */
  private replacedName: string | null = null;
  /** The latest frames that do not show the tracked card. */
  private window: Observation[] = [];
  private lastFrameTime = 0;

  get isCardInView(): boolean {
    return this.tracked !== null;
  }

  /** Call when frames resume after a pause. */
  resume(): void {
    this.tracked?.startGracePeriod();
  }

  observe(observation: Observation, setCodeFilter: string | null): ScanEvent | null {
    const { tracked } = this;
    const intervalMs = observation.time - this.lastFrameTime;
    this.lastFrameTime = observation.time;
    if (tracked && isTrackedCardVisible(observation, tracked)) {
      this.window = [];
      return tracked.recordReading(observation) ? { type: 'corrected', card: tracked.card } : null;
    }
    tracked?.recordMiss(observation, intervalMs);
    if (tracked?.hasLeftView) {
      this.tracked = null;
    }
    this.window = [...this.window, observation]
      .filter(({ time }) => observation.time - time <= MAX_WINDOW_MS)
      .slice(-MAX_WINDOW_LENGTH);
    return this.confirmCard(setCodeFilter);
  }

  /** True unless `observation` can be explained by a card that has already been confirmed. */
  private isNewCard(observation: Observation, { normalizedName }: Candidate): boolean {
    const { tracked } = this;
    if (!tracked) {
      return true;
    }
    if (normalizedName === tracked.candidate.normalizedName) {
      return tracked.isOtherPrinting(observation);
    }
    return (
      normalizedName !== this.replacedName || !hasExactTitle(observation.reading, tracked.candidate)
    );
  }

  private confirmCard(setCodeFilter: string | null): ScanEvent | null {
    const winner = findWinner(this.window);
    if (!winner) {
      return null;
    }
    const { candidate, score } = winner;
    const readings = this.window.filter(
      observation => isReadingOf(observation, candidate) && this.isNewCard(observation, candidate),
    );
    const isConclusive = this.tracked === null && score >= CONCLUSIVE_SCORE;
    if (readings.length < REQUIRED_READING_COUNT && !isConclusive) {
      return null;
    }
    this.replacedName = this.tracked?.candidate.normalizedName ?? null;
    this.tracked = new TrackedCard(candidate, readings, setCodeFilter);
    this.window = [];
    return { type: 'confirmed', card: this.tracked.card };
  }
}
