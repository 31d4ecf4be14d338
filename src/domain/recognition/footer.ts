import type { Language } from '../types/collection';
import { getCoverage, toMatchKey } from './similarity';

interface SetLine {
  /** `toMatchKey` of the printed set code. */
  setKey: string;
  language: Language | null;
}

interface NumberReading {
  /** Without leading zeros. */
  number: string;
  /** The set size after the slash. */
  total: number | null;
}

/** What the small print at the bottom of a card says. OCR errors can give several readings of each part. */
export interface Footer {
  setLines: SetLine[];
  numbers: NumberReading[];
  years: number[];
  /** `toMatchKey` of the text that can hold the artist's name. */
  artistKey: string;
  /** A name accompanies the set code, so an artist that `artistKey` lacks is not the card's. */
  hasLegibleArtist: boolean;
}

const LANGUAGE_BY_CODE: Record<string, Language> = {
  EN: 'en',
  SP: 'es',
  ES: 'es',
  FR: 'fr',
  DE: 'de',
  IT: 'it',
  PT: 'pt',
  JP: 'ja',
  JA: 'ja',
  KR: 'ko',
  KO: 'ko',
  RU: 'ru',
  CS: 'zhs',
  CT: 'zht',
  PH: 'ph',
};
const LANGUAGE_CODES = Object.keys(LANGUAGE_BY_CODE).join('|');

const CODE = '(?:[A-Z\\dlo] ?){2,3}?[A-Z\\dlo]';
/** "WAR • EN", "RI X·EN". */
const BULLETED_SET_LINE_PATTERN = new RegExp(
  `(?:^\\W*|\\s)(${CODE}|[A-Z\\d]{2}) ?[•·*★+.:-] ?(${LANGUAGE_CODES})`,
);
/** "KHM EN". Without a bullet only the start of a line counts. */
const PLAIN_SET_LINE_PATTERN = new RegExp(`^\\W*(${CODE}) ?(${LANGUAGE_CODES})(?![a-z]{2})`);
/** Frames with a set line print the artist in capitals: "►ANNA PAINTER". */
const CAPITALIZED_NAME_PATTERN = /[A-Z]{3} [A-Z]{4}/;
/** The set symbol of a core set, "M13", is itself text. */
const SET_SYMBOL_PATTERN = /^M[12Il][\dOIl]$/;

const DIGIT = '[\\dOoIl]';
/** Beside a slash, more letters can be taken for digits without matching words. */
const FRACTION_DIGIT = '[\\dOoIlSZB]';
const DIGIT_BY_LETTER: Record<string, string> = {
  O: '0',
  o: '0',
  I: '1',
  l: '1',
  Z: '2',
  S: '5',
  B: '8',
};
/** The forms of a collector number, most specific first. The second group is the set size. */
const NUMBER_PATTERNS = [
  // "011/264", "7/143"
  `(${FRACTION_DIGIT}{1,3})[a-f]? ?/ ?(${FRACTION_DIGIT}{3})(?!\\d)`,
  // "12/81". A power and toughness has no second number from 30.
  `(\\d{1,3}) ?/ ?([3-9]\\d)(?!\\d)`,
  // "011264 C", "0111264": the slash is lost or read as a digit.
  `^(${DIGIT}{3})[1l7 ]?([0-4]\\d{2})(?: ?[A-Z])?$`,
  // "011/2": the set size is cut off.
  `^(${DIGIT}{3}) ?/`,
  // "C 0162", "CO024": a rarity letter, which OCR may read as anything, and four digits.
  `^\\W*(?:\\w ?)?([0Oo]${DIGIT}{3})(?![\\d/a-z])`,
  `\\b[CURMLST] ?(0\\d{3})\\b`,
  // "M 1512". Without the rarity letter, or before "Wizards", it would be a year.
  `^[URMLSTP] ?([1-9]${DIGIT}{3})(?!\\d| ?W)`,
  // "1159", "C 1159": the rarity letter is split off or could be "©", and the number is no year.
  `^(?:C ?)?(?!199|20[0-4])([1-9]\\d{3})$`,
  // "297", "297 U", "R 031"
  `^(?:[CURMLSTP] ?)?(${DIGIT}{3})(?: ?[CURMLSTP])?$`,
  // "…of the Coast 131"
  `(?:Coast|Inc|LLC)\\W*(\\d{1,3})/?\\d{0,2}$`,
].map(source => new RegExp(source));
const YEAR_PATTERN = /(?:199|2[0Oo][0-4Oo])[\dOo]/g;
/** Copyright ranges such as "1993-2009" all begin with this year, which dates no printing. */
const FIRST_COPYRIGHT_YEAR = 1993;

const COPYRIGHT_KEY = toMatchKey('Wizards of the Coast');
const MIN_COPYRIGHT_COVERAGE = 0.4;
/** "Illus.", whose first three strokes OCR reads in many ways. */
const ARTIST_CREDIT_PATTERN = /^\W*[Il1TLHUm]{1,4}[lu][aes]\b/;
/** Rules text and the copyright line have adjacent lower-case words, and a name has none. */
const SENTENCE_PATTERN = /^[^A-Z]*$|\b[a-z]{2,} [a-z]{2,} [A-Za-z]/;

const ANCHOR_PATTERNS = [
  BULLETED_SET_LINE_PATTERN,
  new RegExp(`^[A-Z\\d]{3} (?:${LANGUAGE_CODES})\\b`),
  /^(?:[CURMLST] ?[0O][\dOo]{3}|\d{3}\/\d{3})/,
  /\d{4} Wiz/,
  ARTIST_CREDIT_PATTERN,
];

function parseDigits(text: string): number {
  return Number(text.replace(/\D/g, letter => DIGIT_BY_LETTER[letter] ?? letter));
}

function parseSetLine(text: string): SetLine | null {
  for (const pattern of [BULLETED_SET_LINE_PATTERN, PLAIN_SET_LINE_PATTERN]) {
    const [, code = '', languageCode = ''] = pattern.exec(text) ?? [];
    const language = LANGUAGE_BY_CODE[languageCode];
    if (language) {
      return { setKey: toMatchKey(code), language };
    }
  }
  return isSetSymbol(text) ? { setKey: toMatchKey(text), language: null } : null;
}

function parseNumber(text: string): NumberReading | null {
  for (const pattern of /\d/.test(text) ? NUMBER_PATTERNS : []) {
    const [, number, total] = pattern.exec(text) ?? [];
    if (number !== undefined) {
      return { number: String(parseDigits(number)), total: total ? parseDigits(total) : null };
    }
  }
  return null;
}

function parseYears(text: string): number[] {
  return (text.match(YEAR_PATTERN) ?? [])
    .map(parseDigits)
    .filter(year => year !== FIRST_COPYRIGHT_YEAR);
}

function isCopyrightLine(text: string): boolean {
  return (
    /Wi|Co/.test(text) && getCoverage(COPYRIGHT_KEY, toMatchKey(text), 3) >= MIN_COPYRIGHT_COVERAGE
  );
}

export function isSetSymbol(text: string): boolean {
  return SET_SYMBOL_PATTERN.test(text);
}

export function isArtistCredit(text: string): boolean {
  return ARTIST_CREDIT_PATTERN.test(text);
}

/** True for text that occurs only in a footer, and so locates the bottom of the card. */
export function isFooterAnchor(text: string): boolean {
  return ANCHOR_PATTERNS.some(pattern => pattern.test(text)) || isCopyrightLine(text);
}

export function parseFooter(texts: readonly string[]): Footer {
  const setLines = texts.flatMap(text => parseSetLine(text) ?? []);
  return {
    setLines,
    numbers: texts.flatMap(text => parseNumber(text) ?? []),
    years: texts.flatMap(parseYears),
    artistKey: toMatchKey(
      texts.filter(text => isArtistCredit(text) || !SENTENCE_PATTERN.test(text)).join(''),
    ),
    hasLegibleArtist:
      setLines.length > 0 && texts.some(text => CAPITALIZED_NAME_PATTERN.test(text)),
  };
}
