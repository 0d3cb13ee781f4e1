import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

/** The part of an RTK Query result that decides between content, error and skeleton. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data if there is any, otherwise the error with Retry, otherwise `skeleton`. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
