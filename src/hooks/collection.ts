import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import {
  EMPTY_FILTER,
  type CollectionFilter,
  type CollectionSort,
} from '../domain/collectionFilter';
import {
  COLLECTION_PAGE_SIZE,
  getCollectionTotals,
  listCollectionPage,
  listOwnedSets,
  type CollectionTotals,
  type OwnedSet,
} from '../services/collection/collectionQueries';
import { COLLECTION_ENTRY_TABLES, type CollectionEntry } from '../services/collection/entryQueries';
import { sets } from '../services/database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

export function useCollectionTotals(
  filter: CollectionFilter = EMPTY_FILTER,
): UseQueryResult<CollectionTotals> {
  return useDatabaseQuery({
    queryKey: ['collectionTotals', filter],
    tables: OWNED_ENTRY_SOURCE_TABLES,
    keepsPreviousData: true,
    queryFn: db => getCollectionTotals(db, filter),
  });
}

export function useCollectionEntries(
  filter: CollectionFilter,
  sort: CollectionSort,
): UseInfiniteQueryResult<CollectionEntry[]> {
  return usePagedDatabaseQuery({
    queryKey: ['collectionEntries', filter, sort],
    tables: [...COLLECTION_ENTRY_TABLES, sets],
    keepsPreviousData: true,
    pageSize: COLLECTION_PAGE_SIZE,
    queryFn: (db, range) => listCollectionPage(db, { filter, sort, ...range }),
  });
}

export function useOwnedSets(): UseQueryResult<OwnedSet[]> {
  return useDatabaseQuery({
    queryKey: ['ownedSets'],
    tables: [...OWNED_ENTRY_SOURCE_TABLES, sets],
    queryFn: listOwnedSets,
  });
}
