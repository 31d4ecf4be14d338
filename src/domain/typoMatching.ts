import { distance } from 'fastest-levenshtein';
import range from 'lodash-es/range';

const MIN_QUERY_LENGTH = 4;
/** From this length a query is distinctive enough for two typos, and for trigrams. */
const LONG_QUERY_LENGTH = 8;
/** The beginning of a title identifies it, and the limit bounds the cost. */
const MAX_COMPARED_LENGTH = 24;

interface TypoQuery {
  text: string;
  maxTypoCount: number;
  /** Nearly every title within `maxTypoCount` contains one of these. */
  segments: string[];
  /** The more of these a title contains, the likelier it matches. */
  fragments: string[];
  /** `text` with each pair of neighboring characters exchanged. */
  transpositions: string[];
}

/** Prepares a normalized query for approximate matching. Returns null for one that is too short. */
export function analyzeTypoQuery(query: string): TypoQuery | null {
  const text = query.slice(0, MAX_COMPARED_LENGTH).trim();
  if (text.length < MIN_QUERY_LENGTH) {
    return null;
  }
  const isLong = text.length >= LONG_QUERY_LENGTH;
  const maxTypoCount = isLong ? 2 : 1;
  // The leading space anchors the first segment to the start of a word.
  const anchoredText = ` ${text}`;
  const segmentLength = anchoredText.length / (maxTypoCount + 1);
  const segments = range(maxTypoCount + 1).map(index =>
    anchoredText.slice(Math.round(index * segmentLength), Math.round((index + 1) * segmentLength)),
  );
  const transpositions = range(text.length - 1).map(
    index => text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2),
  );
  const gramLength = isLong ? 3 : 2;
  const grams = range(anchoredText.length - gramLength + 1).map(index =>
    anchoredText.slice(index, index + gramLength),
  );
  // An exchange leaves little of a short query intact, so the corrected forms are looked up whole.
  const corrections = isLong ? [] : transpositions.map(transposition => ` ${transposition}`);
  const uncoveredCorrections = corrections.filter(
    correction => !segments.some(segment => correction.includes(segment)),
  );
  return {
    text,
    maxTypoCount,
    segments: [...segments, ...uncoveredCorrections],
    fragments: [...grams, ...segments, ...corrections, ...corrections],
    transpositions,
  };
}

/** Returns the fewest edits that turn the query into text at a word start of `searchText`. */
export function getTypoCount({ text, transpositions }: TypoQuery, searchText: string): number {
  let typoCount = Infinity;
  for (const { index } of searchText.matchAll(/ [^|]/g)) {
    for (const length of [text.length - 1, text.length, text.length + 1]) {
      const excerpt = searchText.slice(index + 1, index + 1 + length);
      const editCount = transpositions.includes(excerpt) ? 1 : distance(text, excerpt);
      typoCount = Math.min(typoCount, editCount);
    }
  }
  return typoCount;
}
