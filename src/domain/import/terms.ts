import type { Finish } from '../types/catalogue';
import type { Condition, Language } from '../types/collection';
import {
  BOOLEANS,
  CONDITION_SPELLINGS,
  FINISH_SPELLINGS,
  FIVE_GRADE_PATTERN,
  LANGUAGE_SPELLINGS,
  NUMBERED_LANGUAGES,
  SEVEN_GRADE_HEADERS,
  SEVEN_GRADE_PATTERN,
  SEVEN_GRADE_SPELLINGS,
  toVocabularyKey,
} from './vocabulary';

// Each parser returns undefined for a value that it does not recognize.

const CHECK_MARK_PATTERN = /[✓✔☑✅★*]/;
const NON_FINISH_FLAGS_PATTERN = /^(signed|altered(art)?|proxy|misprint|prerelease|promo)+$/;

export function parseBoolean(text: string): boolean | undefined {
  const key = toVocabularyKey(text);
  if (key === '') {
    return CHECK_MARK_PATTERN.test(text);
  }
  return BOOLEANS.has(key) ? BOOLEANS.get(key) === 'true' : undefined;
}

/** Parses a finish, a yes or no, a treatment ("Surge Foil") or a list of flags ("signed/foil"). */
export function parseFinish(text: string): Finish | undefined {
  const isFoil = parseBoolean(text);
  if (isFoil !== undefined) {
    return isFoil ? 'foil' : 'nonfoil';
  }
  const key = toVocabularyKey(text);
  if (FINISH_SPELLINGS.has(key)) {
    return FINISH_SPELLINGS.get(key);
  }
  if (key.includes('etched')) {
    return 'etched';
  }
  if (key.includes('nonfoil') || NON_FINISH_FLAGS_PATTERN.test(key)) {
    return 'nonfoil';
  }
  return key.includes('foil') ? 'foil' : undefined;
}

/** Decides whether "Played" and "LP" belong to the seven-grade scale, where they rank lower. */
export function isSevenGradeScale(headerKeys: string[], conditionTexts: string[]): boolean {
  return (
    !conditionTexts.some(text => FIVE_GRADE_PATTERN.test(text)) &&
    (headerKeys.some(key => SEVEN_GRADE_HEADERS.includes(key)) ||
      conditionTexts.some(text => SEVEN_GRADE_PATTERN.test(text)))
  );
}

export function parseCondition(text: string, isSevenGrade: boolean): Condition | undefined {
  const key = toVocabularyKey(text).replace(/foil$/, '');
  if (key === '') {
    return 'NM';
  }
  return (isSevenGrade && SEVEN_GRADE_SPELLINGS.get(key)) || CONDITION_SPELLINGS.get(key);
}

/** Returns null for a blank cell. */
export function parseLanguage(text: string): Language | null | undefined {
  if (/^\d+$/.test(text)) {
    return NUMBERED_LANGUAGES[Number(text) - 1];
  }
  return text === '' ? null : LANGUAGE_SPELLINGS.get(toVocabularyKey(text));
}
