import type { Candidate } from './candidate';
import type { Observation } from './Observation';
import { hasCollectorLine, type PrintingEvidence } from './printingEvidence';
import { PrintingTally, type PrintingChoice } from './PrintingTally';

/** A card has left after this time without text. */
const ABSENCE_TIMEOUT_MS = 800;
/** Text that matches nothing is usually the same card under glare or blur, so it gets more time. */
const UNREADABLE_TIMEOUT_MS = 2500;
const MIN_UNREADABLE_LINE_COUNT = 3;
/** One frame accounts for at most this much absence, however long the reader took. */
const MAX_FRAME_INTERVAL_MS = 400;
/** After a pause, the camera has to restart and focus before it reads the same card again. */
const RESUME_GRACE_PERIOD_MS = 1000;

const IDENTIFYING_SIGNALS = ['setCode', 'number', 'artist'] as const;
/** OCR can misread one signal as that of another printing, but not two at once. */
const MIN_DIFFERING_SIGNAL_COUNT = 2;
const MIN_AGREEMENT_DIFFERENCE = 0.5;

function countDifferingSignals(evidence: PrintingEvidence, baseline: PrintingEvidence): number {
  return IDENTIFYING_SIGNALS.filter(
    signal => evidence[signal] - baseline[signal] >= MIN_AGREEMENT_DIFFERENCE,
  ).length;
}

/** A confirmed card, for as long as it stays in view. */
export class TrackedCard {
  card: PrintingChoice;
  private readonly tally: PrintingTally;
  private absenceMs = 0;
  /** `interrupted`: a frame has missed the card since its collector line was last read. */
  private collectorLineState: 'unread' | 'read' | 'interrupted' = 'unread';

  /** `setCodeFilter` is fixed at confirmation: a later change is meant for the next cards. */
  constructor(
    readonly candidate: Candidate,
    readings: readonly Observation[],
    private readonly setCodeFilter: string | null,
  ) {
    this.tally = new PrintingTally(candidate.printings);
    readings.forEach(observation => this.addToTally(observation));
    this.card = this.tally.choosePrinting(setCodeFilter);
  }

  get hasLeftView(): boolean {
    return this.absenceMs >= ABSENCE_TIMEOUT_MS;
  }

  /** Returns true when the reading changed the printing, its certainty or the language. */
  recordReading(observation: Observation): boolean {
    const previous = this.card;
    this.absenceMs = 0;
    this.addToTally(observation);
    this.card = this.tally.choosePrinting(this.setCodeFilter);
    return (
      this.card.cardId !== previous.cardId ||
      this.card.language !== previous.language ||
      this.card.isPrintingCertain !== previous.isPrintingCertain
    );
  }

  /** `intervalMs` is the time since the previous frame. */
  recordMiss({ reading }: Observation, intervalMs: number): void {
    const isUnreadable = reading.lineCount >= MIN_UNREADABLE_LINE_COUNT;
    const weight = isUnreadable ? ABSENCE_TIMEOUT_MS / UNREADABLE_TIMEOUT_MS : 1;
    this.absenceMs += weight * Math.min(intervalMs, MAX_FRAME_INTERVAL_MS);
    if (this.collectorLineState === 'read') {
      this.collectorLineState = 'interrupted';
    }
  }

  startGracePeriod(): void {
    this.absenceMs = -RESUME_GRACE_PERIOD_MS;
  }

  /** True when, after an interruption, the footer in view belongs to another printing of this card. */
  isOtherPrinting(observation: Observation): boolean {
    if (this.collectorLineState !== 'interrupted' || !this.card.isPrintingCertain) {
      return false;
    }
    const { printings } = observation.getEvidence(this.candidate);
    const index = this.candidate.printings.findIndex(({ row }) => row.cardId === this.card.cardId);
    const ownEvidence = printings[index] as PrintingEvidence;
    return printings.some(
      evidence =>
        hasCollectorLine(evidence) &&
        countDifferingSignals(evidence, ownEvidence) >= MIN_DIFFERING_SIGNAL_COUNT,
    );
  }

  private addToTally(observation: Observation): void {
    const { printings } = observation.getEvidence(this.candidate);
    this.tally.addFrame(printings, observation.reading);
    if (printings.some(hasCollectorLine)) {
      this.collectorLineState = 'read';
    }
  }
}
