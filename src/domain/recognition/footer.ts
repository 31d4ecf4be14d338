import type { Language } from '../types/collection';
import { getCoverage, toMatchKey } from './similarity';

export interface SetLine {
  /** `toMatchKey` of the printed set code. */
  setKey: string;
  language: Language;
}

export interface NumberReading {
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
/** "WAR • EN", "RI X·EN", "KHM EN". Without a bullet only the start of a line counts. */
const SET_LINE_PATTERNS = [
  new RegExp(`(?:^\\W*|\\s)(${CODE}|[A-Z\\d]{2}) ?[•·*★+.:-] ?(${LANGUAGE_CODES})`),
  new RegExp(`^\\W*(${CODE}) ?(${LANGUAGE_CODES})(?![a-z]{2})`),
];

const DIGIT = '[\\dOoIl]';
/** "011/264", "131/143". A power and toughness has no side of three digits. */
const FRACTION_PATTERN = new RegExp(`(${DIGIT}{1,3})[a-e]? ?/ ?(${DIGIT}{2,3})(?!\\d)`);
/** "C 0162", "CO024": a rarity letter and four digits. */
const PADDED_NUMBER_PATTERN = new RegExp(`^\\W*(?:[A-Za-z] ?)?([0Oo]${DIGIT}{3})(?![\\d/a-z])`);
/** "M 1512". Without the rarity letter, or before "Wizards", it would be a year. */
const LONG_NUMBER_PATTERN = new RegExp(`^[URMLSTP] ?([12]${DIGIT}{3})(?!\\d| ?W)`);
/** "297", "297 U", "R 031". */
const BARE_NUMBER_PATTERN = new RegExp(`^(?:[CURMLSTP] ?)?(${DIGIT}{3})(?: ?[CURMLSTP])?$`);
/** "…of the Coast 131" on frames without a set size. */
const TRAILING_NUMBER_PATTERN = /(?:Coast|Inc|LLC)\W*(\d{1,3})$/;
const YEAR_PATTERN = /(?:199|2[0Oo][0-4Oo])[\dOo]/g;
/** Copyright ranges such as "1993-2009" all begin with this year, which dates no printing. */
const FIRST_COPYRIGHT_YEAR = 1993;

const COPYRIGHT_KEY = toMatchKey('Wizards of the Coast');
const MIN_COPYRIGHT_COVERAGE = 0.4;
/** "Illus.", whose first three strokes OCR reads in many ways. */
const ARTIST_CREDIT_PATTERN = /^\W*[Il1TLHUm]{1,4}[lu][aes]\b/;
/** Rules text and the copyright line have adjacent lower-case words, and a name has none. */
const SENTENCE_PATTERN = /^[^A-Z]*$|\b[a-z]{2,} [a-z]{2,} [A-Za-z]/;

function parseDigits(text: string): number {
  return Number(text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'));
}

function parseSetLine(text: string): SetLine | null {
  for (const pattern of SET_LINE_PATTERNS) {
    const [, code = '', languageCode = ''] = pattern.exec(text) ?? [];
    const language = LANGUAGE_BY_CODE[languageCode];
    if (language) {
      return { setKey: toMatchKey(code), language };
    }
  }
  return null;
}

function parseFraction(text: string): NumberReading | null {
  const [, number = '', total = ''] = FRACTION_PATTERN.exec(text) ?? [];
  const isCollectorNumber =
    /\d/.test(number + total) && (total.length === 3 || number.length === 3 || text.length > 20);
  return isCollectorNumber
    ? { number: String(parseDigits(number)), total: parseDigits(total) }
    : null;
}

function parseNumber(text: string): NumberReading | null {
  const digits = (PADDED_NUMBER_PATTERN.exec(text) ??
    LONG_NUMBER_PATTERN.exec(text) ??
    BARE_NUMBER_PATTERN.exec(text) ??
    TRAILING_NUMBER_PATTERN.exec(text))?.[1];
  const isNumber = digits !== undefined && /\d/.test(digits);
  return (
    parseFraction(text) ?? (isNumber ? { number: String(parseDigits(digits)), total: null } : null)
  );
}

function parseYears(text: string): number[] {
  return (text.match(YEAR_PATTERN) ?? [])
    .map(parseDigits)
    .filter(year => year !== FIRST_COPYRIGHT_YEAR);
}

export function isCopyrightLine(text: string): boolean {
  return (
    /Wi|Co/.test(text) && getCoverage(COPYRIGHT_KEY, toMatchKey(text), 3) >= MIN_COPYRIGHT_COVERAGE
  );
}

export function isArtistCredit(text: string): boolean {
  return ARTIST_CREDIT_PATTERN.test(text);
}

/** True for text that occurs only in a footer, and so locates the bottom of the card. */
export function isFooterAnchor(text: string): boolean {
  return (
    SET_LINE_PATTERNS[0]?.test(text) ||
    /^(?:[CURMLST] ?[0O]\d{3}|\d{3}\/\d{3})/.test(text) ||
    isArtistCredit(text) ||
    isCopyrightLine(text)
  );
}

export function parseFooter(texts: readonly string[]): Footer {
  return {
    setLines: texts.flatMap(text => parseSetLine(text) ?? []),
    numbers: texts.flatMap(text => parseNumber(text) ?? []),
    years: texts.flatMap(parseYears),
    artistKey: toMatchKey(
      texts.filter(text => isArtistCredit(text) || !SENTENCE_PATTERN.test(text)).join(''),
    ),
  };
}
