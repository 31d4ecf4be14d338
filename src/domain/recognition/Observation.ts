import type { Candidate } from './candidate';
import { compareCard, type CardEvidence } from './cardEvidence';
import type { FrameReading } from './frameReading';

/** A frame's reading with the cards that it suggests. */
export class Observation {
  private readonly evidenceByName = new Map<string, CardEvidence>();

  constructor(
    readonly reading: FrameReading,
    readonly candidates: readonly Candidate[],
    readonly time: number,
  ) {}

  /** Returns the evidence for any card, including one that another frame suggested. */
  getEvidence(candidate: Candidate): CardEvidence {
    const evidence =
      this.evidenceByName.get(candidate.normalizedName) ?? compareCard(this.reading, candidate);
    this.evidenceByName.set(candidate.normalizedName, evidence);
    return evidence;
  }
}
