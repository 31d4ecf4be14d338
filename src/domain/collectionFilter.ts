import isEqual from 'lodash-es/isEqual';
import type { CardType } from './cardTypes';
import type { Color, Finish, Rarity } from './types/catalogue';

export type ColorCategory = Color | 'multicolor' | 'colorless';
export type FilterCardType = Exclude<CardType, 'other'>;

/** An entry must satisfy every field, and any one value of a list. An empty list allows all. */
export interface CollectionFilter {
  searchText: string;
  setCodes: string[];
  colors: ColorCategory[];
  finishes: Finish[];
  rarities: Rarity[];
  cardTypes: FilterCardType[];
  /** Null selects the entries without a location. */
  locationIds: (string | null)[];
  /** Inclusive bounds on the price of one copy. An unpriced entry satisfies neither. */
  minPriceCents: number | null;
  maxPriceCents: number | null;
  isPrintingUncertain: boolean;
}

export const EMPTY_FILTER: CollectionFilter = {
  searchText: '',
  setCodes: [],
  colors: [],
  finishes: [],
  rarities: [],
  cardTypes: [],
  locationIds: [],
  minPriceCents: null,
  maxPriceCents: null,
  isPrintingUncertain: false,
};

export const SORT_KEYS = ['value', 'name', 'addedAt', 'setNumber'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface CollectionSort {
  key: SortKey;
  isDescending: boolean;
}

export const DEFAULT_SORT: CollectionSort = { key: 'value', isDescending: true };

export function isFilterActive(filter: CollectionFilter): boolean {
  return !isEqual({ ...filter, searchText: filter.searchText.trim() }, EMPTY_FILTER);
}
