import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { downloadPrinting, getCardDetail, type CardDetail } from '../services/card/cardDetail';
import {
  COLLECTION_ENTRY_TABLES,
  getEntry,
  listEntriesOfCards,
  type CollectionEntry,
} from '../services/collection/entryQueries';
import { cards, printings } from '../services/database/schema/catalogue';
import { isPrintingWanted, WANTED_SOURCE_TABLES } from '../services/wanted/wantedQueries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline } from './useIsOnline';

export function useCardDetail(cardId: string): UseQueryResult<CardDetail | null> {
  return useDatabaseQuery({
    queryKey: ['cardDetail', cardId],
    tables: [cards, printings],
    keepsPreviousData: true,
    queryFn: db => getCardDetail(db, cardId),
  });
}

/** Starts the download when the device is online. Storing the printing reruns `useCardDetail`. */
export function usePrintingDownload(cardId: string): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['printingDownload', cardId],
    enabled: useIsOnline(),
    gcTime: 0,
    async queryFn() {
      await downloadPrinting(services, cardId);
      return null;
    },
  });
}

/** The data is null for an unknown or deleted entry, and undefined without `entryId`. */
export function useEntry(entryId: string | undefined): UseQueryResult<CollectionEntry | null> {
  return useDatabaseQuery({
    queryKey: ['entry', entryId],
    tables: COLLECTION_ENTRY_TABLES,
    enabled: entryId !== undefined,
    queryFn: db => getEntry(db, entryId ?? ''),
  });
}

export function useEntriesOfCard(oracleId: string): UseQueryResult<CollectionEntry[]> {
  return useDatabaseQuery({
    queryKey: ['entriesOfCard', oracleId],
    tables: COLLECTION_ENTRY_TABLES,
    queryFn: db => listEntriesOfCards(db, [oracleId]),
  });
}

export function useIsPrintingWanted({
  cardId,
  oracleId,
}: {
  cardId: string;
  oracleId: string;
}): boolean {
  const { data } = useDatabaseQuery({
    queryKey: ['isPrintingWanted', cardId],
    tables: WANTED_SOURCE_TABLES,
    queryFn: db => isPrintingWanted(db, { cardId, oracleId }),
  });
  return data ?? false;
}
