import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasStatusCode } from '../api/errors';
import { describeError } from '../hooks/error-message';
import { EmptyState, LoadingState } from './empty-state';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a server query's data, or its loading, offline or error state. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  // Cached data stays in view when a refetch fails, unless the server has withdrawn it.
  const isRefused = hasStatusCode(query.error, 403, 404);
  if (query.data !== undefined && !isRefused) return children(query.data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="access-point-off"
        title="You are offline"
        message="This needs a connection. It will load as soon as you have a signal."
      />
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <EmptyState
      icon="compass-off-outline"
      title={isRefused ? 'Not available' : "Couldn't load this"}
      message={describeError(query.error)}
      action={isRefused ? undefined : { label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
