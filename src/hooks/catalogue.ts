import type { UseQueryResult } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { useServices } from '../context/ServicesContext';
import { formatTimestamp } from '../domain/formatting';
import { listPrintingsOfCard, type PrintingOption } from '../services/catalogue/printingQueries';
import { printings } from '../services/database/schema/catalogue';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useStore } from './useStore';

export function usePrintingsOfCard(oracleId: string): UseQueryResult<PrintingOption[]> {
  return useDatabaseQuery({
    queryKey: ['printingsOfCard', oracleId],
    tables: [printings],
    queryFn: db => listPrintingsOfCard(db, oracleId),
  });
}

/** Returns the formatted time of the catalogue's prices, or null before the first download. */
export function useFormattedPriceTime(): string | null {
  const { getTime } = usePlatform();
  const { pricesAsOf } = useStore(useServices().catalogue.state);
  return pricesAsOf === null ? null : formatTimestamp(pricesAsOf, getTime());
}
