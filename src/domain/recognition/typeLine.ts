import type { Language } from '../types/collection';
import { getSimilarity, toMatchKey } from './similarity';

export interface TypeLine {
  /** English card types, as in `CardFace.typeLine`. */
  types: string[];
  /** Null for English, and for a word that several languages share. */
  language: Language | null;
}

interface TypeWord {
  key: string;
  type: string | null;
  language: Language | null;
}

const ENGLISH_TYPES = [
  ...[
    'Artifact',
    'Battle',
    'Creature',
    'Enchantment',
    'Instant',
    'Land',
    'Planeswalker',
    'Sorcery',
  ],
  ...['Conspiracy', 'Dungeon', 'Emblem', 'Phenomenon', 'Plane', 'Scheme', 'Token', 'Vanguard'],
];
const MODIFIERS = ['Continuous', 'Kindred', 'Legendary', 'Mono', 'Poly', 'Snow', 'Tribal', 'World'];

/** The wording of old frames, and of the languages in Latin script. */
const SYNONYMS: [word: string, type: string, language?: Language][] = [
  ['Basic', 'Land'],
  ['Enchant', 'Enchantment'],
  ['Interrupt', 'Instant'],
  ['Summon', 'Creature'],
  ['Artefakt', 'Artifact', 'de'],
  ['Hexerei', 'Sorcery', 'de'],
  ['Kreatur', 'Creature', 'de'],
  ['Kreaturenverzauberung', 'Enchantment', 'de'],
  ['Spontanzauber', 'Instant', 'de'],
  ['Verzauberung', 'Enchantment', 'de'],
  ['Terrain', 'Land', 'fr'],
  ['Enchantement', 'Enchantment'],
  ['Ephemere', 'Instant', 'fr'],
  ['Rituel', 'Sorcery', 'fr'],
  ['Artefatto', 'Artifact', 'it'],
  ['Creatura', 'Creature', 'it'],
  ['Incantesimo', 'Enchantment', 'it'],
  ['Istantaneo', 'Instant', 'it'],
  ['Stregoneria', 'Sorcery', 'it'],
  ['Artefacto', 'Artifact', 'es'],
  ['Conjuro', 'Sorcery', 'es'],
  ['Encantamiento', 'Enchantment', 'es'],
  ['Instantaneo', 'Instant', 'es'],
  ['Artefato', 'Artifact', 'pt'],
  ['Encantamento', 'Enchantment', 'pt'],
  ['Feitico', 'Sorcery', 'pt'],
];

const VOCABULARY: TypeWord[] = [
  ...ENGLISH_TYPES.map(type => ({ key: toMatchKey(type), type, language: null })),
  ...MODIFIERS.map(word => ({ key: toMatchKey(word), type: null, language: null })),
  ...SYNONYMS.map(([word, type, language = null]) => ({ key: toMatchKey(word), type, language })),
];
const WORDS_BY_KEY = new Map(VOCABULARY.map(word => [word.key, word]));

const MIN_WORD_SIMILARITY = 0.7;
const MAX_LENGTH_DIFFERENCE = 2;
const MIN_FUZZY_WORD_LENGTH = 5;
/** Rules text that begins with a type, such as "Artifact creatures you control", has lower-case words. */
const LOWER_CASE_WORD_PATTERN = /\s[a-z]{3,}\b.*\s[a-z]{2,}|\s(?:and|creature|or|spells)\b/;

function findTypeWord(text: string): TypeWord | undefined {
  const key = toMatchKey(text);
  const exactWord = WORDS_BY_KEY.get(key);
  if (exactWord || key.length < MIN_FUZZY_WORD_LENGTH) {
    return exactWord;
  }
  return VOCABULARY.find(
    word =>
      word.key.length >= MIN_FUZZY_WORD_LENGTH &&
      Math.abs(word.key.length - key.length) <= MAX_LENGTH_DIFFERENCE &&
      getSimilarity(word.key, key) >= MIN_WORD_SIMILARITY,
  );
}

/** Returns the card types that `text` begins with, or null when it is not a type line. */
export function parseTypeLine(text: string): TypeLine | null {
  if (!/^\W*[A-Zl]/.test(text) || LOWER_CASE_WORD_PATTERN.test(text)) {
    return null;
  }
  const words: TypeWord[] = [];
  for (const token of text.match(/[\p{L}01]+/gu) ?? []) {
    const word = findTypeWord(token);
    if (!word) {
      break;
    }
    words.push(word);
  }
  const types = words.flatMap(word => word.type ?? []);
  return types.length > 0 ? { types, language: words[0]?.language ?? null } : null;
}
