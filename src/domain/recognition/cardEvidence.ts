import type { Candidate, CandidateFace } from './candidate';
import type { FrameReading } from './frameReading';
import { comparePrintings, type PrintingEvidence } from './printingEvidence';
import { getSimilarity, scaleToUnit } from './similarity';

/** The points that each part of a frame gives to a card. */
export interface CardEvidence {
  title: number;
  /** Negative when the type line in view is that of another card type. */
  typeLine: number;
  /** Negative when legible rules text shares nothing with the card's. */
  rulesText: number;
  /** The name recurs below the title. */
  mention: number;
  /** Negative when the artist in view has drawn no printing of the card. */
  footer: number;
  /** The frame is laid out like any Magic card. */
  layout: number;
  printings: PrintingEvidence[];
}

const TITLE_POINTS = 5;
const TITLE_SIMILARITY_RANGE = [0.45, 1] as const;
/** A short title is also an ordinary word and a neighbour of other titles, so it earns less. */
const TITLE_LENGTH_RANGE = [0, 12] as const;
const SHORT_TITLE_DISCOUNT = { exact: 0.22, approximate: 0.45 };
/** Keeps an exact title clearly ahead of a long title that is one letter away. */
const MAX_APPROXIMATE_TITLE_POINTS = 3.9;
const SECONDARY_TITLE_PENALTY = 1;

const CARD_TYPE_POINTS = 1.5;
const SUBTYPE_POINTS = 1;
const TYPE_SIMILARITY_RANGE = [0.3, 0.9] as const;
/** A type line shorter than this has no subtype, and is shared by thousands of cards. */
const MIN_SPECIFIC_TYPE_LENGTH = 12;
const TYPE_CONFLICT_POINTS = -2;

const RULES_POINTS = 3;
const RULES_COVERAGE_RANGE = [0.15, 0.65] as const;
const RULES_PAIR_COUNT_RANGE = [0, 9] as const;
const RULES_CONFLICT_POINTS = -1.5;
const MIN_CONFLICT_PAIR_COUNT = 5;

const MENTION_POINTS = 2;
const MIN_EMBEDDED_MENTION_LENGTH = 12;
const LAYOUT_POINTS = 0.75;
const FOOTER_POINTS = { setCode: 2, number: 2, artist: 2.5, year: 0.5, setSize: 0.5 };
const FOOTER_CONFLICT_POINTS = -2;
const MIN_PLAUSIBLE_ARTIST_AGREEMENT = 0.2;

export function hasExactTitle(reading: FrameReading, { normalizedName }: Candidate): boolean {
  return reading.titleMatches.some(
    match => match.similarity === 1 && match.normalizedName === normalizedName,
  );
}

function scoreTitle(reading: FrameReading, candidate: Candidate): number {
  let points = 0;
  for (const { normalizedName, similarity, key, kind } of reading.titleMatches) {
    if (normalizedName === candidate.normalizedName) {
      const discount = SHORT_TITLE_DISCOUNT[similarity === 1 ? 'exact' : 'approximate'];
      const strength =
        scaleToUnit(similarity, TITLE_SIMILARITY_RANGE) *
        (1 - discount * (1 - scaleToUnit(key.length, TITLE_LENGTH_RANGE)));
      const penalty = kind === 'front' ? 0 : SECONDARY_TITLE_PENALTY;
      const maxPoints = similarity === 1 ? TITLE_POINTS : MAX_APPROXIMATE_TITLE_POINTS;
      points = Math.max(points, Math.min(maxPoints, TITLE_POINTS * strength) - penalty);
    }
  }
  return points;
}

function scoreFaceType(face: CandidateFace, { types, typeKeys }: FrameReading): number {
  if (!types.some(type => face.typeLine.includes(type))) {
    return TYPE_CONFLICT_POINTS;
  }
  if (face.typeLine.startsWith('Token') && !types.includes('Token')) {
    return 0;
  }
  const subtypeKeys = typeKeys.filter(key => key.length >= MIN_SPECIFIC_TYPE_LENGTH);
  if (subtypeKeys.length === 0) {
    return CARD_TYPE_POINTS;
  }
  const similarity = Math.max(...subtypeKeys.map(key => getSimilarity(key, face.typeKey)));
  return (
    CARD_TYPE_POINTS + SUBTYPE_POINTS * (2 * scaleToUnit(similarity, TYPE_SIMILARITY_RANGE) - 1)
  );
}

function scoreTypeLine(reading: FrameReading, { faces }: Candidate): number {
  return reading.types.length > 0
    ? Math.max(...faces.map(face => scoreFaceType(face, reading)))
    : 0;
}

function scoreFaceRules({ rulesWordPairs }: CandidateFace, reading: FrameReading): number {
  const foundCount = rulesWordPairs.filter(pair => reading.bodyWordPairs.has(pair)).length;
  const coverage = foundCount / Math.max(rulesWordPairs.length, 1);
  if (
    reading.hasModernRulesText &&
    rulesWordPairs.length >= MIN_CONFLICT_PAIR_COUNT &&
    coverage < RULES_COVERAGE_RANGE[0]
  ) {
    return RULES_CONFLICT_POINTS;
  }
  return (
    RULES_POINTS *
    scaleToUnit(coverage, RULES_COVERAGE_RANGE) *
    scaleToUnit(foundCount, RULES_PAIR_COUNT_RANGE)
  );
}

function scoreMention(
  { bodyKey, phraseKeys, typeKeys }: FrameReading,
  { faces }: Candidate,
): number {
  const isMentioned = faces.some(({ titleKey, typeKey }) => {
    // A basic land or a token repeats its name in the type line. Other cards' rules text names it too.
    if (typeKey.endsWith(titleKey)) {
      return typeKeys.some(key => key.endsWith(titleKey) && key[0] === typeKey[0]);
    }
    // A short name is often a part of a longer one, so it has to be a whole phrase.
    return titleKey.length >= MIN_EMBEDDED_MENTION_LENGTH
      ? bodyKey.includes(titleKey)
      : phraseKeys.has(titleKey);
  });
  return isMentioned ? MENTION_POINTS : 0;
}

function scoreFooter(
  reading: FrameReading,
  candidate: Candidate,
  printings: readonly PrintingEvidence[],
): number {
  // With one misread digit, the collector line is that of another card, which the artist exposes.
  const plausiblePrintings = reading.footer.hasLegibleArtist
    ? printings.filter(({ artist }) => artist >= MIN_PLAUSIBLE_ARTIST_AGREEMENT)
    : printings;
  // An exact title is more likely a reprint that the catalogue lacks than another card.
  let points =
    plausiblePrintings.length > 0 || hasExactTitle(reading, candidate) ? 0 : FOOTER_CONFLICT_POINTS;
  for (const { setCode, number, artist, year, setSize } of plausiblePrintings) {
    points = Math.max(
      points,
      FOOTER_POINTS.setCode * setCode +
        FOOTER_POINTS.number * number +
        FOOTER_POINTS.artist * artist +
        FOOTER_POINTS.year * year +
        FOOTER_POINTS.setSize * setSize,
    );
  }
  return points;
}

export function compareCard(reading: FrameReading, candidate: Candidate): CardEvidence {
  const printings = comparePrintings(reading, candidate.printings);
  return {
    title: scoreTitle(reading, candidate),
    typeLine: scoreTypeLine(reading, candidate),
    rulesText: Math.max(...candidate.faces.map(face => scoreFaceRules(face, reading))),
    mention: scoreMention(reading, candidate),
    footer: scoreFooter(reading, candidate, printings),
    layout: LAYOUT_POINTS * (Number(reading.hasFooterAnchor) + Number(reading.hasRulesBelowArt)),
    printings,
  };
}

export interface CardScore {
  score: number;
  /** The part of `score` that a title of another game or on a page cannot earn. */
  corroboration: number;
  /** The part of `score` that other cards of the same type cannot earn. */
  specificity: number;
}

/**
 * Scores a card over frames. Consecutive frames repeat their errors, so each part counts once, at
 * its best. A conflict counts only while no frame agrees.
 */
export function scoreCard(frames: readonly CardEvidence[]): CardScore {
  function getPoints(part: Exclude<keyof CardEvidence, 'printings'>): number {
    const points = frames.map(frame => frame[part]);
    return Math.max(0, ...points) || Math.min(0, ...points);
  }
  const details = getPoints('rulesText') + getPoints('mention') + getPoints('footer');
  const corroboration = details + getPoints('typeLine');
  const title = getPoints('title');
  return {
    score: title + getPoints('layout') + corroboration,
    corroboration,
    specificity: title + details,
  };
}
