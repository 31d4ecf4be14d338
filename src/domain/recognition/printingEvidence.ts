import memoize from 'lodash-es/memoize';
import { distance } from 'fastest-levenshtein';
import type { CandidatePrinting } from './candidate';
import type { FrameReading } from './frameReading';
import { getCoverage, scaleToUnit } from './similarity';

/** How far each part of the text agrees with a printing, from 0 (unread or different) to 1. */
export interface PrintingEvidence {
  setCode: number;
  number: number;
  setSize: number;
  artist: number;
  year: number;
  /** The printing's own title, such as a flavor name, was read. */
  title: number;
  /** The printing is a token, and the type line says so. */
  token: number;
}

/** The agreement from which a part counts as read. */
export const MIN_READ_AGREEMENT = 0.75;
/** The agreement of a code or number with one misread character. */
const NEAR_MATCH_AGREEMENT = 0.4;
/** A set that is released early in a year can carry the copyright of the year before. */
const LAST_MONTH_OF_PREVIOUS_COPYRIGHT = '03';

const ARTIST_COVERAGE_RANGE = [0.15, 0.75] as const;
const MIN_ARTIST_KEY_LENGTH = 4;

export function hasCollectorLine({ setCode, number }: PrintingEvidence): boolean {
  return setCode >= MIN_READ_AGREEMENT && number >= MIN_READ_AGREEMENT;
}

function compareCodes(readCodes: readonly string[], code: string): number {
  if (readCodes.includes(code)) {
    return 1;
  }
  const isNear =
    readCodes.length > 0 &&
    code.length > 1 &&
    readCodes.some(readCode => distance(readCode, code) === 1);
  return isNear ? NEAR_MATCH_AGREEMENT : 0;
}

function compareYears(readYears: readonly number[], { year, row }: CandidatePrinting): number {
  return Number(
    readYears.includes(year) ||
      (readYears.includes(year - 1) &&
        row.releasedAt.slice(5, 7) <= LAST_MONTH_OF_PREVIOUS_COPYRIGHT),
  );
}

function compareArtist(textKey: string, artistKey: string): number {
  if (artistKey.length < MIN_ARTIST_KEY_LENGTH || textKey.length < MIN_ARTIST_KEY_LENGTH) {
    return 0;
  }
  const coverage = (getCoverage(artistKey, textKey, 2) + getCoverage(artistKey, textKey, 3)) / 2;
  return scaleToUnit(coverage, ARTIST_COVERAGE_RANGE);
}

/** Returns the alternative titles that are exact, or closer to the text than any card's name. */
function listAlternativeTitleKeys({ titleMatches }: FrameReading): string[] {
  const [bestMatch] = titleMatches;
  const minSimilarity = bestMatch?.kind === 'alternative' ? bestMatch.similarity : 1;
  return titleMatches
    .filter(match => match.kind === 'alternative' && match.similarity >= minSimilarity)
    .map(match => match.key);
}

/** Returns the evidence of one frame for each of `printings`. */
export function comparePrintings(
  reading: FrameReading,
  printings: readonly CandidatePrinting[],
): PrintingEvidence[] {
  const { setLines, numbers, years } = reading.footer;
  const setKeys = setLines.map(line => line.setKey);
  const readNumbers = numbers.map(({ number }) => number);
  const isToken = reading.types.includes('Token');
  const totals = numbers.map(({ total }) => total);
  const titleKeys = listAlternativeTitleKeys(reading);
  // A basic land has hundreds of printings, which share far fewer artists.
  const getArtistAgreement = memoize((artistKey: string) =>
    compareArtist(reading.footer.artistKey, artistKey),
  );
  return printings.map(printing => ({
    setCode: compareCodes(setKeys, printing.setKey),
    number: compareCodes(readNumbers, printing.printedNumber),
    setSize: Number(totals.includes(printing.row.cardCount)),
    artist: getArtistAgreement(printing.artistKey),
    year: compareYears(years, printing),
    title: Number(printing.alternativeTitleKeys.some(key => titleKeys.includes(key))),
    token: Number(printing.isToken && isToken),
  }));
}
