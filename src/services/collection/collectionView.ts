import { DEFAULT_SORT, type CollectionSort } from '../../domain/collectionFilter';
import { accountValues } from '../database/schema/storedValues';
import type { StoredValue } from '../database/storedValues';

export type CollectionLayout = 'list' | 'grid';

export interface CollectionView {
  sort: CollectionSort;
  layout: CollectionLayout;
}

/** Survives a restart. Filters do not, so that the app never opens with cards hidden. */
export const COLLECTION_VIEW: StoredValue<CollectionView> = {
  table: accountValues,
  key: 'collectionView',
  defaultValue: { sort: DEFAULT_SORT, layout: 'list' },
};
