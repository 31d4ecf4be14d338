import type { UseQueryResult } from '@tanstack/react-query';
import { getTrade, TRADE_TABLES, type Trade } from '../services/trade/tradeQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTrade(): UseQueryResult<Trade> {
  return useDatabaseQuery({ queryKey: ['trade'], tables: TRADE_TABLES, queryFn: getTrade });
}
