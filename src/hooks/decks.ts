import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import {
  DECK_LIST_SOURCE_TABLES,
  listDecksWithOverview,
  type DeckListItem,
} from '../services/decks/deckListQueries';
import {
  DECK_DETAIL_SOURCE_TABLES,
  getDeckDetail,
  type DeckDetail,
} from '../services/decks/deckQueries';
import {
  listOwnedPrintings,
  type OwnedPrinting,
  type OwnedPrintingFilter,
} from '../services/decks/ownedPrintings';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

const OWNED_PRINTING_PAGE_SIZE = 50;

export function useDeckList(): UseQueryResult<DeckListItem[]> {
  return useDatabaseQuery({
    queryKey: ['deckList'],
    tables: DECK_LIST_SOURCE_TABLES,
    queryFn: listDecksWithOverview,
  });
}

export function useDeckDetail(deckId: string): UseQueryResult<DeckDetail | null> {
  return useDatabaseQuery({
    queryKey: ['deckDetail', deckId],
    tables: DECK_DETAIL_SOURCE_TABLES,
    queryFn: db => getDeckDetail(db, deckId),
  });
}

export function useOwnedPrintings(
  filter: OwnedPrintingFilter,
): UseInfiniteQueryResult<OwnedPrinting[]> {
  return usePagedDatabaseQuery({
    queryKey: ['ownedPrintings', filter],
    tables: OWNED_ENTRY_SOURCE_TABLES,
    keepsPreviousData: true,
    pageSize: OWNED_PRINTING_PAGE_SIZE,
    queryFn: (db, range) => listOwnedPrintings(db, filter, range),
  });
}
