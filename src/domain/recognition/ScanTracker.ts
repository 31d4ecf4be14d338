import type { Candidate } from './candidate';
import type { Observation } from './Observation';
import { PrintingTally, type PrintingChoice } from './PrintingTally';
import { findWinner, MIN_MARGIN, rankCandidates, scoreFrames } from './ranking';

export interface RecognizedCard extends PrintingChoice {
  name: string;
}

/** `corrected` revises the printing or the language of the card that was confirmed last. */
export interface ScanEvent {
  type: 'confirmed' | 'corrected';
  card: RecognizedCard;
}

interface TrackedCard {
  candidate: Candidate;
  tally: PrintingTally;
  card: RecognizedCard;
  lastSeenAt: number;
  hasMissedFrame: boolean;
}

/** The specificity from which one frame counts as a reading of a card. */
const MIN_READING_SPECIFICITY = 1.5;
const REQUIRED_READING_COUNT = 2;
/** One reading with this score suffices, unless it would replace a card in view. */
const CONCLUSIVE_SCORE = 7.75;

const MAX_WINDOW_LENGTH = 4;
const MAX_WINDOW_MS = 1500;

/** A card has left after this time without text. */
const EMPTY_VIEW_TIMEOUT_MS = 800;
/** Text that matches nothing is usually the same card under glare or blur, so it gets more time. */
const UNREADABLE_VIEW_TIMEOUT_MS = 2500;
const MIN_UNREADABLE_LINE_COUNT = 3;
/** A longer interval between frames is a pause of the camera, during which no time counts as absence. */
const MAX_FRAME_INTERVAL_MS = 400;

function addToTally(tally: PrintingTally, observation: Observation, candidate: Candidate): void {
  tally.addFrame(observation.getEvidence(candidate).printings, observation.reading);
}

function describeCard(
  candidate: Candidate,
  tally: PrintingTally,
  setCodeFilter: string | null,
): RecognizedCard {
  return { name: candidate.name, ...tally.choosePrinting(setCodeFilter) };
}

/** Turns a sequence of frames into one event for each card that enters the view. */
export class ScanTracker {
  private tracked: TrackedCard | null = null;
  /** The latest frames that do not show the tracked card. */
  private window: Observation[] = [];

  get isCardInView(): boolean {
    return this.tracked !== null;
  }

  observe(observation: Observation, setCodeFilter: string | null): ScanEvent | null {
    const { tracked } = this;
    if (tracked && this.showsCard(observation, tracked.candidate)) {
      this.window = [];
      return this.refineCard(tracked, observation, setCodeFilter);
    }
    if (tracked && this.hasLeftView(tracked, observation)) {
      this.tracked = null;
    }
    this.window = [...this.window, observation]
      .filter(({ time }) => observation.time - time <= MAX_WINDOW_MS)
      .slice(-MAX_WINDOW_LENGTH);
    return this.confirmCard(observation.time, setCodeFilter);
  }

  private showsCard(observation: Observation, candidate: Candidate): boolean {
    const { score, specificity } = scoreFrames([observation], candidate);
    const bestScore = rankCandidates([observation])[0]?.score ?? 0;
    return specificity >= MIN_READING_SPECIFICITY && bestScore - score < MIN_MARGIN;
  }

  private hasLeftView(tracked: TrackedCard, { reading, time }: Observation): boolean {
    if (!tracked.hasMissedFrame) {
      tracked.hasMissedFrame = true;
      tracked.lastSeenAt = Math.max(tracked.lastSeenAt, time - MAX_FRAME_INTERVAL_MS);
    }
    const timeoutMs =
      reading.lineCount >= MIN_UNREADABLE_LINE_COUNT
        ? UNREADABLE_VIEW_TIMEOUT_MS
        : EMPTY_VIEW_TIMEOUT_MS;
    return time - tracked.lastSeenAt >= timeoutMs;
  }

  private refineCard(
    tracked: TrackedCard,
    observation: Observation,
    setCodeFilter: string | null,
  ): ScanEvent | null {
    const { candidate, tally, card: previous } = tracked;
    addToTally(tally, observation, candidate);
    const card = describeCard(candidate, tally, setCodeFilter);
    this.tracked = { candidate, tally, card, lastSeenAt: observation.time, hasMissedFrame: false };
    const hasChanged =
      card.cardId !== previous.cardId ||
      card.language !== previous.language ||
      card.isPrintingCertain !== previous.isPrintingCertain;
    return hasChanged ? { type: 'corrected', card } : null;
  }

  private confirmCard(time: number, setCodeFilter: string | null): ScanEvent | null {
    const winner = findWinner(this.window);
    if (!winner || winner.candidate.normalizedName === this.tracked?.candidate.normalizedName) {
      return null;
    }
    const { candidate, score } = winner;
    const readings = this.window.filter(
      observation => scoreFrames([observation], candidate).specificity >= MIN_READING_SPECIFICITY,
    );
    const isConclusive = this.tracked === null && score >= CONCLUSIVE_SCORE;
    if (readings.length < REQUIRED_READING_COUNT && !isConclusive) {
      return null;
    }
    const tally = new PrintingTally(candidate.printings);
    readings.forEach(observation => addToTally(tally, observation, candidate));
    const card = describeCard(candidate, tally, setCodeFilter);
    this.tracked = { candidate, tally, card, lastSeenAt: time, hasMissedFrame: false };
    this.window = [];
    return { type: 'confirmed', card };
  }
}
