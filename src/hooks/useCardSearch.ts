import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import type { CardSearchResult } from '../services/catalogue/searchCards';
import { getOwnedQuantitiesByPrinting } from '../services/collection/ownedQuantities';
import { cards, printings } from '../services/database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface OwnedSearchResults {
  /** The text that produced the results; it lags behind the field while a search runs. */
  query: string;
  results: CardSearchResult[];
  /** Owned copies by `cardId`. */
  ownedQuantities: Map<string, number>;
}

export function useCardSearch(query: string): UseQueryResult<OwnedSearchResults> {
  const { catalogue } = useServices();
  return useDatabaseQuery({
    queryKey: ['cardSearch', query],
    tables: [cards, printings, ...OWNED_ENTRY_SOURCE_TABLES],
    keepsPreviousData: true,
    async queryFn(db) {
      const results = await catalogue.searchCards(query);
      const cardIds = results.flatMap(result => result.printings.map(printing => printing.cardId));
      return { query, results, ownedQuantities: await getOwnedQuantitiesByPrinting(db, cardIds) };
    },
  });
}
