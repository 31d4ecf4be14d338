import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import type { Database } from '../services/database/database';

export function createQueryClient(onQueryError: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (query.meta?.tableNames) {
          onQueryError(error);
        }
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Invalidates the queries that read a table after each write to it. Returns the unsubscribe function. */
export function invalidateQueriesOnWrite(queryClient: QueryClient, database: Database): () => void {
  const deferredQueries = new Set<Query>();

  async function invalidateQuery(query: Query): Promise<void> {
    // A running fetch may have read the table before the write. It completes first, because
    // cancelling it on each write would starve it during a catalogue download.
    if (query.state.fetchStatus === 'fetching') {
      deferredQueries.add(query);
      await Promise.allSettled([query.promise]);
      deferredQueries.delete(query);
    }
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  return database.subscribe(writtenTableNames => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const tableNames = (query.meta?.tableNames ?? []) as string[];
      if (tableNames.some(name => writtenTableNames.has(name)) && !deferredQueries.has(query)) {
        void invalidateQuery(query);
      }
    }
  });
}
