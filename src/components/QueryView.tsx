import type { ReactNode } from 'react';
import { ErrorState } from './EmptyState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch(): unknown };
  /** The title of the error state: "Couldn't load your decks". */
  errorTitle: string;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, error state or data. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.isError) {
    return <ErrorState title={errorTitle} onRetry={() => query.refetch()} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}
