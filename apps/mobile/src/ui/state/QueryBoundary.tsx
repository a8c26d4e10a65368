import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isNotFoundError } from '@/api';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { NotFoundState } from './NotFoundState';

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isPaused' | 'isPlaceholderData' | 'isStale' | 'refetch'
>;

/** Cached data stays through a failed refetch, unless the record is gone or is another key's. */
export function getDisplayData<Data>(query: QueryState<Data>): Data | undefined {
  if (isNotFoundError(query.error)) return undefined;
  if (query.isPlaceholderData && query.isPaused) return undefined;
  return query.data;
}

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
}

/** What a query without data shows. */
export function QueryFallback<Data>({ query, skeleton }: QueryFallbackProps<Data>): ReactNode {
  if (isNotFoundError(query.error)) return <NotFoundState />;
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="antenna"
        title="Not saved for offline"
        message="This will load as soon as you’re connected."
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or its loading, offline, error or not-found state. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const data = getDisplayData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
