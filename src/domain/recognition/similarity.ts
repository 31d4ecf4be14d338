import { distance } from 'fastest-levenshtein';
import { normalizeName } from '../normalizeName';

const NON_ASCII_PATTERN = /[^ -~]/;

/**
 * Reduces text to the form in which it is compared: no case, accents, spaces or punctuation, and
 * one representative for the characters that OCR confuses (0 and o; 1, i and l).
 */
export function toMatchKey(text: string): string {
  // Unicode normalization dominates the cost, and most text does not need it.
  const letters = NON_ASCII_PATTERN.test(text)
    ? normalizeName(text).replace(/ /g, '')
    : text.toLowerCase().replace(/[^a-z0-9]+/g, '');
  return letters.replace(/[1i]/g, 'l').replace(/0/g, 'o');
}

/** Returns 1 minus the edit distance as a fraction of the longer key. */
export function getSimilarity(firstKey: string, secondKey: string): number {
  return 1 - distance(firstKey, secondKey) / Math.max(firstKey.length, secondKey.length, 1);
}

/** Returns the fraction of the substrings of `key` of length `gramLength` that occur in `textKey`. */
export function getCoverage(key: string, textKey: string, gramLength: number): number {
  const gramCount = key.length - gramLength + 1;
  let foundCount = 0;
  for (let start = 0; start < gramCount; start++) {
    if (textKey.includes(key.slice(start, start + gramLength))) {
      foundCount++;
    }
  }
  return foundCount / Math.max(gramCount, 1);
}

/** Maps `value` linearly from the range to 0..1, clamped at both ends. */
export function scaleToUnit(value: number, [lower, upper]: readonly [number, number]): number {
  return Math.min(1, Math.max(0, (value - lower) / (upper - lower)));
}
