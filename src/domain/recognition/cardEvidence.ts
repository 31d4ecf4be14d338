import type { Candidate } from './candidate';
import type { FrameReading } from './frameReading';
import { comparePrintings, type PrintingEvidence } from './printingEvidence';
import { getSimilarity, scaleToUnit } from './similarity';

/** The points that each part of a frame gives to a card. */
export interface CardEvidence {
  title: number;
  /** Negative when the type line in view is that of another card type. */
  typeLine: number;
  rulesText: number;
  /** The name recurs below the title. */
  mention: number;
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
const TYPE_SIMILARITY_RANGE = [0.6, 0.9] as const;
/** A type line shorter than this has no subtype, and is shared by thousands of cards. */
const MIN_SPECIFIC_TYPE_LENGTH = 12;
const TYPE_CONFLICT_POINTS = -2;

const RULES_POINTS = 3;
const RULES_COVERAGE_RANGE = [0.15, 0.65] as const;
const RULES_PAIR_COUNT_RANGE = [0, 6] as const;

const MENTION_POINTS = 2;
const MIN_MENTION_LENGTH = 5;
const LAYOUT_POINTS = 0.75;
const FOOTER_POINTS = { setCode: 2, number: 2, artist: 2.5, year: 0.5, setSize: 0.5 };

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

function scoreTypeLine({ types, typeKeys }: FrameReading, { faces }: Candidate): number {
  if (types.length === 0) {
    return 0;
  }
  const agreeingFaces = faces.filter(face => types.some(type => face.typeLine.includes(type)));
  if (agreeingFaces.length === 0) {
    return TYPE_CONFLICT_POINTS;
  }
  const similarities = agreeingFaces
    .filter(face => face.typeKey.length >= MIN_SPECIFIC_TYPE_LENGTH)
    .flatMap(face => typeKeys.map(key => getSimilarity(key, face.typeKey)));
  return (
    CARD_TYPE_POINTS +
    SUBTYPE_POINTS * scaleToUnit(Math.max(0, ...similarities), TYPE_SIMILARITY_RANGE)
  );
}

function scoreRulesText({ bodyWordPairs }: FrameReading, { faces }: Candidate): number {
  const strengths = faces.map(({ rulesWordPairs }) => {
    const foundCount = rulesWordPairs.filter(pair => bodyWordPairs.has(pair)).length;
    return (
      scaleToUnit(foundCount / Math.max(rulesWordPairs.length, 1), RULES_COVERAGE_RANGE) *
      scaleToUnit(foundCount, RULES_PAIR_COUNT_RANGE)
    );
  });
  return RULES_POINTS * Math.max(0, ...strengths);
}

function scoreMention({ bodyKey, typeKeys }: FrameReading, { faces }: Candidate): number {
  // A basic land or a token repeats its name in the type line, and other cards' rules text names it too.
  const isMentioned = faces.some(({ titleKey, typeKey }) =>
    typeKey.endsWith(titleKey)
      ? typeKeys.some(key => key.endsWith(titleKey) && key[0] === typeKey[0])
      : titleKey.length >= MIN_MENTION_LENGTH && bodyKey.includes(titleKey),
  );
  return isMentioned ? MENTION_POINTS : 0;
}

function scoreFooter(printings: readonly PrintingEvidence[]): number {
  let points = 0;
  for (const { setCode, number, artist, year, setSize } of printings) {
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
    rulesText: scoreRulesText(reading, candidate),
    mention: scoreMention(reading, candidate),
    footer: scoreFooter(printings),
    layout: LAYOUT_POINTS * (Number(reading.hasFooterAnchor) + Number(reading.hasRulesBelowArt)),
    printings,
  };
}

/** Scores a card over frames. Consecutive frames repeat their errors, so each part counts once, at its best. */
export function scoreCard(frames: readonly CardEvidence[]): number {
  const getBest = (part: Exclude<keyof CardEvidence, 'printings'>): number =>
    Math.max(0, ...frames.map(frame => frame[part]));
  const typeLine = getBest('typeLine') || Math.min(0, ...frames.map(frame => frame.typeLine));
  return (
    getBest('title') +
    typeLine +
    getBest('rulesText') +
    getBest('mention') +
    getBest('footer') +
    getBest('layout')
  );
}
