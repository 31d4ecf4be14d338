import difference from 'lodash-es/difference';
import memoize from 'lodash-es/memoize';
import {
  FACE_SEPARATOR,
  type Card,
  type CardFace,
  type CardSet,
  type Prices,
  type Printing,
} from '../types/catalogue';
import { toMatchKey } from './similarity';
import { listWordPairs } from './wordPairs';

/** The catalogue columns that recognition reads for a printing. */
export interface PrintingRow
  extends
    Prices,
    Pick<Card, 'name'>,
    Pick<
      Printing,
      | 'cardId'
      | 'setCode'
      | 'collectorNumber'
      | 'language'
      | 'finishes'
      | 'releasedAt'
      | 'isRegular'
      | 'artist'
      | 'flavorName'
      | 'printedName'
    >,
    Pick<CardSet, 'setType' | 'parentSetCode' | 'cardCount'> {}

/**
 * All cards of one normalized name, with their printings. They can be different cards: tokens share
 * names, and "Bat" and "Bat-" normalize alike.
 */
export interface CandidateRows {
  normalizedName: string;
  faces: Pick<CardFace, 'name' | 'typeLine' | 'rulesText'>[];
  printings: PrintingRow[];
}

/** A printing with the text that it carries, in comparable form. */
export interface CandidatePrinting {
  row: PrintingRow;
  /** The set code on the card, which for tokens, promos and The List is that of another set. */
  printedSetCode: string;
  setKey: string;
  /** The digits of the collector number. */
  printedNumber: string;
  artistKey: string;
  alternativeTitleKeys: string[];
  year: number;
  isToken: boolean;
  /** True when the printing repeats the collector line of another: a promo or serial stamp, The List, "231★". */
  isVariant: boolean;
}

export interface CandidateFace {
  titleKey: string;
  typeLine: string;
  typeKey: string;
  rulesWordPairs: string[];
}

export interface Candidate {
  normalizedName: string;
  faces: CandidateFace[];
  printings: CandidatePrinting[];
}

/** "M14-184": the set and number of the printing that The List reprints. */
const REPRINT_NUMBER_PATTERN = /^([A-Z\d]{3,4})-(.+)$/;
const VARIANT_SUFFIX_PATTERN = /\d(?:[psz]|★|†|Φ)+$/;
const CHILD_SET_TYPES = ['token', 'promo'];

/** Tokens and promos print the code of the set that they accompany. */
export function getPrintedSetCode(
  set: Pick<CardSet, 'setCode' | 'setType' | 'parentSetCode'>,
): string {
  return (CHILD_SET_TYPES.includes(set.setType) ? set.parentSetCode : null) ?? set.setCode;
}

/** Omits a translation that reads like the English name, such as "Résurrection". */
function listAlternativeTitleKeys({ name, flavorName, printedName }: PrintingRow): string[] {
  const alternativeName = flavorName ?? printedName;
  if (alternativeName === null) {
    return [];
  }
  return difference(
    alternativeName.split(FACE_SEPARATOR).map(toMatchKey),
    name.split(FACE_SEPARATOR).map(toMatchKey),
  );
}

function preparePrinting(row: PrintingRow, toKey: (text: string) => string): CandidatePrinting {
  const [, originalSetCode, originalNumber] =
    REPRINT_NUMBER_PATTERN.exec(row.collectorNumber) ?? [];
  const printedSetCode = originalSetCode?.toLowerCase() ?? getPrintedSetCode(row);
  return {
    row,
    printedSetCode,
    setKey: toKey(printedSetCode),
    printedNumber: /[1-9]\d*/.exec(originalNumber ?? row.collectorNumber)?.[0] ?? '',
    artistKey: toKey(row.artist ?? ''),
    alternativeTitleKeys: listAlternativeTitleKeys(row),
    year: parseInt(row.releasedAt, 10),
    isToken: row.setType === 'token',
    isVariant: originalSetCode !== undefined || VARIANT_SUFFIX_PATTERN.test(row.collectorNumber),
  };
}

export function prepareCandidate(rows: CandidateRows): Candidate {
  const toKey = memoize(toMatchKey);
  return {
    normalizedName: rows.normalizedName,
    faces: rows.faces.map(face => ({
      titleKey: toMatchKey(face.name),
      typeLine: face.typeLine,
      typeKey: toMatchKey(face.typeLine),
      // Printings differ in whether they carry reminder text.
      rulesWordPairs: [...new Set(listWordPairs(face.rulesText.replace(/\(.*?\)/g, '')))],
    })),
    printings: rows.printings.map(row => preparePrinting(row, toKey)),
  };
}
