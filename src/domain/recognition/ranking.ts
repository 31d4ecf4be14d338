import uniqBy from 'lodash-es/uniqBy';
import type { Candidate } from './candidate';
import { scoreCard, type CardScore } from './cardEvidence';
import type { Observation } from './Observation';

interface RankedCandidate extends CardScore {
  candidate: Candidate;
}

/** Scores that are closer than this do not tell two cards apart. */
export const MIN_MARGIN = 1;

/** A card wins with either pair of a score and a lead over every other card. */
const WINNING_THRESHOLDS = [
  { score: 6.5, margin: MIN_MARGIN },
  { score: 5.25, margin: 2 },
];
const MIN_CORROBORATION = 0.75;

export function scoreFrames(observations: readonly Observation[], candidate: Candidate): CardScore {
  return scoreCard(observations.map(observation => observation.getEvidence(candidate)));
}

/** Ranks the cards that `observations` suggest, best first. */
export function rankCandidates(observations: readonly Observation[]): RankedCandidate[] {
  return uniqBy(
    observations.flatMap(({ candidates }) => candidates),
    'normalizedName',
  )
    .map(candidate => ({ candidate, ...scoreFrames(observations, candidate) }))
    .sort((first, second) => second.score - first.score);
}

/** Returns the card that `observations` identify, or null while the evidence is weak or divided. */
export function findWinner(observations: readonly Observation[]): RankedCandidate | null {
  const [best, runnerUp] = rankCandidates(observations);
  if (!best || best.corroboration < MIN_CORROBORATION) {
    return null;
  }
  const lead = best.score - (runnerUp?.score ?? 0);
  return WINNING_THRESHOLDS.some(({ score, margin }) => best.score >= score && lead >= margin)
    ? best
    : null;
}
