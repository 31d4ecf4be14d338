import type { UseQueryResult } from '@tanstack/react-query';
import { listPrintingsOfCard, type PrintingOption } from '../services/catalogue/printingQueries';
import { printings } from '../services/database/schema/catalogue';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePrintingsOfCard(oracleId: string): UseQueryResult<PrintingOption[]> {
  return useDatabaseQuery({
    queryKey: ['printingsOfCard', oracleId],
    tables: [printings],
    queryFn: db => listPrintingsOfCard(db, oracleId),
  });
}
