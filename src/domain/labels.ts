import type { ColorCategory } from './collectionFilter';
import type { Finish, Rarity } from './types/catalogue';
import type { Condition, Language } from './types/collection';
import type { DeckFormat, DeckSection } from './types/deck';

export const UNCERTAIN_PRINTING_LABEL = 'Check printing';

export const FINISH_LABELS: Record<Finish, string> = {
  nonfoil: 'Normal',
  foil: 'Foil',
  etched: 'Etched',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  NM: 'Near mint',
  LP: 'Lightly played',
  MP: 'Moderately played',
  HP: 'Heavily played',
  DMG: 'Damaged',
};

export const RARITY_LABELS: Record<Rarity, string> = {
  common: 'Common',
  uncommon: 'Uncommon',
  rare: 'Rare',
  mythic: 'Mythic',
  special: 'Special',
};

export const COLOR_LABELS: Record<ColorCategory, string> = {
  W: 'White',
  U: 'Blue',
  B: 'Black',
  R: 'Red',
  G: 'Green',
  multicolor: 'Multicoloured',
  colorless: 'Colourless',
};

export const LANGUAGE_LABELS: Record<Language, string> = {
  en: 'English',
  es: 'Spanish',
  fr: 'French',
  de: 'German',
  it: 'Italian',
  pt: 'Portuguese',
  ja: 'Japanese',
  ko: 'Korean',
  ru: 'Russian',
  zhs: 'Simplified Chinese',
  zht: 'Traditional Chinese',
  he: 'Hebrew',
  la: 'Latin',
  grc: 'Ancient Greek',
  ar: 'Arabic',
  sa: 'Sanskrit',
  ph: 'Phyrexian',
  qya: 'Quenya',
  dw: 'Dwarvish',
};

export const DECK_FORMAT_LABELS: Record<DeckFormat, string> = {
  standard: 'Standard',
  pioneer: 'Pioneer',
  modern: 'Modern',
  legacy: 'Legacy',
  vintage: 'Vintage',
  pauper: 'Pauper',
  commander: 'Commander',
  casual: 'Casual',
};

export const DECK_SECTION_LABELS: Record<DeckSection, string> = {
  commander: 'Commander',
  main: 'Main',
  side: 'Sideboard',
};
