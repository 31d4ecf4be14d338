import { normalizeName } from '../normalizeName';
import type { CardSet } from '../types/catalogue';

export interface SetProgress extends CardSet {
  /** Distinct owned printings, regardless of finish. */
  ownedCount: number;
}

export const SET_CATEGORIES = ['all', 'started', 'expansions', 'commander'] as const;
export type SetCategory = (typeof SET_CATEGORIES)[number];

const CATEGORY_PREDICATES: Record<SetCategory, (set: SetProgress) => boolean> = {
  all: () => true,
  started: set => set.ownedCount > 0,
  expansions: set => set.setType === 'expansion' || set.setType === 'core',
  commander: set => set.setType === 'commander',
};

/** Rounds down, so that 100 means complete. */
export function getCompletionPercent(ownedCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.floor((ownedCount * 100) / totalCount);
}

/** Returns the sets of `category` whose name or code contains every word of `query`. */
export function filterSets(
  sets: readonly SetProgress[],
  category: SetCategory,
  query: string,
): SetProgress[] {
  const setsOfCategory = sets.filter(CATEGORY_PREDICATES[category]);
  const words = normalizeName(query).split(' ').filter(Boolean);
  return words.length === 0
    ? setsOfCategory
    : setsOfCategory.filter(set => {
        const searchText = normalizeName(`${set.name} ${set.setCode}`);
        return words.every(word => searchText.includes(word));
      });
}
