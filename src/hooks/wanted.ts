import type { UseQueryResult } from '@tanstack/react-query';
import { printings } from '../services/database/schema/catalogue';
import { wantedItems } from '../services/database/schema/userData';
import {
  countAffordableWantedItems,
  getRequiredCardIdsOfSet,
  listWantedItems,
  WANTED_SOURCE_TABLES,
  type WantedListItem,
} from '../services/wanted/wantedQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useWantedItems(): UseQueryResult<WantedListItem[]> {
  return useDatabaseQuery({
    queryKey: ['wantedItems'],
    tables: WANTED_SOURCE_TABLES,
    queryFn: listWantedItems,
  });
}

/** Returns the number of open items at or below their max price; 0 while it loads. */
export function useAffordableWantedCount(): number {
  const query = useDatabaseQuery({
    queryKey: ['affordableWantedCount'],
    tables: WANTED_SOURCE_TABLES,
    queryFn: countAffordableWantedItems,
  });
  return query.data ?? 0;
}

export function useRequiredCardIdsOfSet(setCode: string): UseQueryResult<Set<string>> {
  return useDatabaseQuery({
    queryKey: ['requiredCardIdsOfSet', setCode],
    tables: [wantedItems, printings],
    queryFn: db => getRequiredCardIdsOfSet(db, setCode),
  });
}
