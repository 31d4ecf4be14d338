import type { Finish } from './catalogue';

export const CONDITIONS = ['NM', 'LP', 'MP', 'HP', 'DMG'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ja',
  'ko',
  'ru',
  'zhs',
  'zht',
  'he',
  'la',
  'grc',
  'ar',
  'sa',
  'ph',
  'qya',
  'dw',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const LOCATION_KINDS = ['binder', 'box'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const MAX_ENTRY_QUANTITY = 9999;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_LOCATION_NAME_LENGTH = 60;

/** The unique key of an entry, from which its id is derived. */
export interface EntryKey {
  cardId: string;
  finish: Finish;
  condition: Condition;
  language: Language;
  locationId: string | null;
}

export interface Entry extends EntryKey {
  id: string;
  /** 0 marks a deleted entry. */
  quantity: number;
  isPrintingCertain: boolean;
  /** Price per copy. */
  purchasePriceCents: number | null;
  /** ISO 4217 code. */
  purchaseCurrency: string | null;
  note: string | null;
  addedAt: number;
  updatedAt: number;
}

export interface Location {
  id: string;
  name: string;
  kind: LocationKind;
  isDeleted: boolean;
  createdAt: number;
  updatedAt: number;
}
