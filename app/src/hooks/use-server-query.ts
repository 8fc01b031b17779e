import type { Route, RouteInput, RouteResponse } from '@boat-logging/core/api/route';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { ApiError } from '../api/errors';
import { useAccount } from './use-account';

const MAX_RETRY_COUNT = 3;

export function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.body.statusCode < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

/**
 * Reads server data that sync does not replicate. It is fetched again when the screen gains focus,
 * the app comes to the foreground or the connection returns. The query key is `[route.url, input]`.
 * Nothing is fetched while `input` is null.
 */
export function useServerQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
): UseQueryResult<RouteResponse<R>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [route.url, input],
    queryFn: input === null ? skipToken : () => api.sendRequest(route, input),
    retry: shouldRetry,
    subscribed: useIsFocused(),
  });
}
