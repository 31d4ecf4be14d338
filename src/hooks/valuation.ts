import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useContext, useMemo } from 'react';
import { usePlatform } from '../context/PlatformContext';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import type { Finish } from '../domain/types/catalogue';
import {
  applyCurrentValue,
  findStaleEndDay,
  listPricePoints,
  selectPeriod,
  toDay,
  type HistoryPoint,
  type Period,
  type ValuePoint,
} from '../domain/valuation/history';
import type { Queryable } from '../services/database/database';
import { printings, sets } from '../services/database/schema/catalogue';
import { OWNED_ENTRY_SOURCE_TABLES } from '../services/database/schema/ownedEntries';
import { valuationResponses } from '../services/database/schema/valuation';
import { reportUnexpectedError } from '../services/reportUnexpectedError';
import { getInsights, type Insights } from '../services/valuation/insights';
import { readPriceChanges, type PriceChanges } from '../services/valuation/priceChanges';
import {
  buildPriceChangesRequest,
  buildPriceHistoryRequest,
  readCachedResponse,
  refreshCachedResponse,
  VALUE_HISTORY_REQUEST,
  type CachedRequest,
} from '../services/valuation/valuationCache';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline } from './useIsOnline';
import { useStore } from './useStore';

export interface CachedQuery<Data> {
  /** The last response, however old; undefined when there is none. */
  data: Data | undefined;
  /** Why `data` is undefined. */
  status: 'loading' | 'offline' | 'failed';
  retry(): void;
}

/**
 * Reads a response from SQLite. It is fetched again whenever the screen is shown, the device
 * reconnects, new prices arrive, or `refreshKey` changes.
 */
function useCachedQuery<Data>(
  request: CachedRequest<unknown>,
  readData: (db: Queryable) => Promise<Data | null>,
  refreshKey?: unknown,
): CachedQuery<Data> {
  const services = useServices();
  const { getTime, crashReporter } = usePlatform();
  const isOnline = useIsOnline();
  const isSignedIn = useStore(services.session.state).status === 'signedIn';
  const { pricesAsOf } = useStore(services.catalogue.state);
  const cacheQuery = useDatabaseQuery({
    queryKey: ['valuationResponse', request.key],
    tables: [valuationResponses, printings],
    queryFn: readData,
  });
  const refreshQuery = useQuery({
    queryKey: ['valuationRefresh', request.key, pricesAsOf, refreshKey],
    enabled: isOnline && isSignedIn,
    subscribed: useContext(ScreenFocusContext),
    queryFn: async () => {
      try {
        await refreshCachedResponse(services, request, getTime());
        return null;
      } catch (error) {
        reportUnexpectedError(crashReporter, error);
        throw error;
      }
    },
  });

  function getStatus(): CachedQuery<Data>['status'] {
    if (cacheQuery.isPending || refreshQuery.isFetching) {
      return 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    return cacheQuery.isError || refreshQuery.isError || !isSignedIn ? 'failed' : 'loading';
  }

  return {
    data: cacheQuery.data ?? undefined,
    status: getStatus(),
    retry: () => void Promise.all([cacheQuery.refetch(), refreshQuery.refetch()]),
  };
}

/** Charts end on this day, so that they agree with the prices beside them. */
function usePriceDay(): string | null {
  const { pricesAsOf } = useStore(useServices().catalogue.state);
  return pricesAsOf === null ? null : toDay(pricesAsOf);
}

/** `data` keeps its identity between renders, so that scrubbing does not rebuild the chart's path. */
export interface HistoryQuery<Point> extends CachedQuery<Point[]> {
  /** The last day of a chart that is older than the device's prices and could not be refreshed. */
  staleEndDay: string | null;
}

function buildHistoryQuery<Point extends HistoryPoint>(
  query: CachedQuery<unknown>,
  points: Point[] | undefined,
  priceDay: string | null,
): HistoryQuery<Point> {
  const hasRefreshFailed = query.status === 'offline' || query.status === 'failed';
  return {
    ...query,
    data: points,
    staleEndDay: points && hasRefreshFailed ? findStaleEndDay(points, priceDay) : null,
  };
}

/** The collection's daily values in `period`. The last one is `totalCents`, the device's total. */
export function useValueHistory(period: Period, totalCents: number): HistoryQuery<ValuePoint> {
  const { catalogue, sync } = useServices();
  const { isComplete } = useStore(catalogue.state);
  const { isFirstPullComplete } = useStore(sync.state);
  const day = usePriceDay();
  const query = useCachedQuery(VALUE_HISTORY_REQUEST, db =>
    readCachedResponse(db, VALUE_HISTORY_REQUEST),
  );
  const history = query.data;
  const points = useMemo(() => {
    // Until both downloads have ended the total is partial, and no change relates to it.
    if (!history || day === null || !isComplete || !isFirstPullComplete) {
      return undefined;
    }
    const recordedPoints = selectPeriod(history.points, period, day);
    return applyCurrentValue(recordedPoints, { day, valueCents: totalCents });
  }, [history, period, day, isComplete, isFirstPullComplete, totalCents]);
  return buildHistoryQuery(query, points, day);
}

export function usePriceHistory(
  cardId: string,
  finish: Finish,
  period: Period,
): HistoryQuery<HistoryPoint> {
  const day = usePriceDay();
  const request = buildPriceHistoryRequest(cardId);
  const query = useCachedQuery(request, db => readCachedResponse(db, request));
  const history = query.data;
  const points = useMemo(
    () => history && selectPeriod(listPricePoints(history, finish), period, day),
    [history, finish, period, day],
  );
  return buildHistoryQuery(query, points, day);
}

export function usePriceChanges(period: Period): CachedQuery<PriceChanges> {
  // The server ranks its own copy of the entries, which is current once the outbox is empty.
  const isSynced = useStore(useServices().sync.state).pendingCount === 0;
  return useCachedQuery(
    buildPriceChangesRequest(period),
    db => readPriceChanges(db, period),
    isSynced,
  );
}

export function useInsights(): UseQueryResult<Insights> {
  return useDatabaseQuery({
    queryKey: ['insights'],
    tables: [...OWNED_ENTRY_SOURCE_TABLES, sets],
    queryFn: getInsights,
  });
}
