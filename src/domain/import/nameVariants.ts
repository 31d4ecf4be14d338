import { normalizeName } from '../normalizeName';

const NON_PLAYABLE_SUFFIX_PATTERN = / (?:(?:double[- ]sided )?token|art card)$/i;

export interface NameVariant {
  normalizedName: string;
  /** True when the name says that it is a token or an art card. */
  isNonPlayable: boolean;
}

/** Returns the names that `name` may stand for once other apps' additions are removed, best first. */
export function listNameVariants(name: string): NameVariant[] {
  const bareName = name.replace(/(?:\s*[([][^)\]]*[)\]])+$/, '');
  const baseName = bareName.replace(NON_PLAYABLE_SUFFIX_PATTERN, '');
  const isNonPlayable = baseName !== bareName;
  const derivedNames = [
    baseName,
    baseName.replace(/^emblem\s*[-:]\s*(.*)/i, '$1 Emblem'),
    baseName.replace(/\s*\/.*/, ''),
    // "Alternative title - Card name" and "Card name - Full Art".
    ...baseName.split(/ [-–—] /).reverse(),
  ];
  const variants = new Map([name, bareName].map(text => [text, false]));
  for (const text of derivedNames) {
    if (!variants.has(text)) {
      variants.set(text, isNonPlayable);
    }
  }
  return (
    [...variants]
      // Punctuation alone would normalize to the same empty name as the card "_____".
      .filter(([text]) => /[\p{L}\p{N}]|^_+$/u.test(text))
      .map(([text, isNonPlayableVariant]) => ({
        normalizedName: normalizeName(text),
        isNonPlayable: isNonPlayableVariant,
      }))
  );
}

/** A quick test for the usual spellings of `cardName`: in full, or its front face. */
export function isCommonSpelling(text: string, cardName: string): boolean {
  const lowerCaseName = cardName.toLowerCase();
  const lowerCaseText = text.toLowerCase();
  return lowerCaseName === lowerCaseText || lowerCaseName.startsWith(`${lowerCaseText} //`);
}
