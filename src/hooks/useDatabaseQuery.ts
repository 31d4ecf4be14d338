import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useContext } from 'react';
import { ScreenFocusContext } from '../context/ScreenFocusContext';
import { useServices } from '../context/ServicesContext';
import type { PageRange, Queryable } from '../services/database/database';

const UNUSED_QUERY_LIFETIME_MS = 30_000;

interface CommonOptions {
  /** Must contain every value that `queryFn` depends on. */
  queryKey: QueryKey;
  /** The query reruns after a write to one of these. For a trigger-maintained table, list its sources. */
  tables: readonly Table[];
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads, for searches and filters. */
  keepsPreviousData?: boolean;
}

interface SharedQueryOptions {
  queryKey: QueryKey;
  enabled?: boolean;
  subscribed: boolean;
  staleTime: number;
  gcTime: number;
  meta: { tableNames: string[] };
  placeholderData?: typeof keepPreviousData;
}

/** A covered screen does not rerun its queries; it catches up when it is shown again. */
function useSharedOptions({
  queryKey,
  tables,
  enabled,
  keepsPreviousData,
}: CommonOptions): SharedQueryOptions {
  return {
    queryKey,
    enabled,
    subscribed: useContext(ScreenFocusContext),
    staleTime: Infinity,
    gcTime: UNUSED_QUERY_LIFETIME_MS,
    meta: { tableNames: tables.map(getTableName) },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

/** Reads SQLite and stays current. `queryFn` returns null, not undefined, for an absent row. */
export function useDatabaseQuery<Data>(
  options: CommonOptions & { queryFn(db: Queryable): Promise<Data> },
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    ...useSharedOptions(options),
    queryFn: () => options.queryFn(database.reader),
  });
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}

/** Reads a long list in pages. `data` holds the rows of all loaded pages. */
export function usePagedDatabaseQuery<Row>(
  options: CommonOptions & {
    pageSize: number;
    queryFn(db: Queryable, range: PageRange): Promise<Row[]>;
  },
): UseInfiniteQueryResult<Row[]> {
  const { database } = useServices();
  const { pageSize } = options;
  return useInfiniteQuery({
    ...useSharedOptions(options),
    initialPageParam: 0,
    queryFn: ({ pageParam }) =>
      options.queryFn(database.reader, { offset: pageParam, limit: pageSize }),
    getNextPageParam: (lastPage: Row[], _pages, lastOffset) =>
      lastPage.length < pageSize ? undefined : lastOffset + pageSize,
    select: flattenPages<Row>,
  });
}
