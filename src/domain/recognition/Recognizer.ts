import type { TextFrame } from '../types/textFrame';
import { CandidateFinder, type CandidateSource } from './CandidateFinder';
import { readFrame } from './frameReading';
import { Observation } from './Observation';
import { ScanTracker, type ScanEvent } from './ScanTracker';
import type { SetDirectory } from './SetDirectory';
import type { TitleIndex } from './TitleIndex';

export interface RecognitionIndex {
  titles: TitleIndex;
  sets: SetDirectory;
}

export interface FrameResult {
  event: ScanEvent | null;
  isCardInView: boolean;
}

/** Recognizes the cards in a stream of frames. Each call must finish before the next one starts. */
export class Recognizer {
  private readonly finder: CandidateFinder;
  private readonly tracker = new ScanTracker();

  constructor(
    private readonly index: RecognitionIndex,
    source: CandidateSource,
  ) {
    this.finder = new CandidateFinder(source, index.sets);
  }

  async processFrame(
    frame: TextFrame,
    time: number,
    setCodeFilter: string | null = null,
  ): Promise<FrameResult> {
    const reading = readFrame(frame, this.index.titles);
    const observation = new Observation(reading, await this.finder.findCandidates(reading), time);
    const event = this.tracker.observe(observation, setCodeFilter);
    return { event, isCardInView: this.tracker.isCardInView };
  }
}
