import type { TextFrame } from '../types/textFrame';
import { CandidateFinder, type CandidateSource } from './CandidateFinder';
import { readFrame } from './frameReading';
import { Observation } from './Observation';
import { ScanTracker, type ScanEvent } from './ScanTracker';
import { SetDirectory } from './SetDirectory';
import { TitleIndex } from './TitleIndex';
import { UnmatchedTextTracker } from './UnmatchedTextTracker';

export interface RecognitionIndex {
  titles: TitleIndex;
  sets: SetDirectory;
}

/** Matches nothing, so that every card in view is reported as unmatched. */
export const EMPTY_INDEX: RecognitionIndex = {
  titles: new TitleIndex(),
  sets: new SetDirectory([]),
};

interface FrameResult {
  event: ScanEvent | null;
  /** True from a card's confirmation until it has left the view. */
  isCardInView: boolean;
  /** Set once for a card that stays in view without a match. */
  unmatchedTitle: string | null;
}

/** Recognizes the cards in a stream of frames. Each call must finish before the next one starts. */
export class Recognizer {
  private finder: CandidateFinder;
  private readonly tracker = new ScanTracker();
  private readonly unmatchedTracker = new UnmatchedTextTracker();

  constructor(
    private index: RecognitionIndex,
    private readonly source: CandidateSource,
  ) {
    this.finder = new CandidateFinder(source, index.sets);
  }

  /** Switches to an updated catalogue without forgetting the card in view. */
  setIndex(index: RecognitionIndex): void {
    if (index !== this.index) {
      this.index = index;
      this.finder = new CandidateFinder(this.source, index.sets);
    }
  }

  /** Call when frames resume after a pause, so that the card in view is not added again. */
  resume(): void {
    this.tracker.resume();
  }

  /** `time` is in milliseconds, from any origin. */
  async processFrame(
    frame: TextFrame,
    time: number,
    setCodeFilter: string | null = null,
  ): Promise<FrameResult> {
    const reading = readFrame(frame, this.index.titles);
    const observation = new Observation(reading, await this.finder.findCandidates(reading), time);
    const event = this.tracker.observe(observation, setCodeFilter);
    const { isCardInView } = this.tracker;
    const unmatchedTitle = isCardInView ? null : this.unmatchedTracker.observe(reading, time);
    return { event, isCardInView, unmatchedTitle };
  }
}
